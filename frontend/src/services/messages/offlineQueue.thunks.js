import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { isTemporaryError } from '../../api/apiError';
import { createThreadMessage, insertThreadMessage } from '../../api/thread.api';
import { selectAccount } from '../../store/auth/session.slice';
import {
  messageDequeued,
  messageQueued,
  messageRejected,
  selectQueuedMessages,
} from '../../store/messages/offlineQueue.slice';

/** Queues `content` in the shape of the record that it becomes, so that one row component shows both. */
export function queueMessage({ threadType, threadId, content }) {
  return (dispatch, getState) => {
    const { user, panel } = selectAccount(getState());
    const idempotencyKey = randomUUID();

    dispatch(
      messageQueued({
        ...content,
        id: idempotencyKey,
        idempotencyKey,
        threadType,
        threadId,
        panelId: panel.id,
        authorId: user.id,
        author: pick(user, ['id', 'name', 'avatarUrl']),
        createdAt: new Date().toISOString(),
        deliveryStatus: 'pending',
        error: null,
      }),
    );
  };
}

/** Adds a stored `record` to its thread, in place of the queued message with the same `idempotencyKey`. */
export function receiveMessage(threadType, record) {
  return (dispatch) => {
    dispatch(insertThreadMessage(threadType, record));
    dispatch(messageDequeued(record.idempotencyKey));
  };
}

/** Resolves to false if `message` stays pending and needs another attempt. */
export function deliverMessage(message) {
  return async (dispatch, getState) => {
    try {
      const record = await dispatch(createThreadMessage(message));
      // The socket may have acknowledged the message first, and it may have been deleted since.
      const isQueued = selectQueuedMessages(getState()).some(({ id }) => id === message.id);
      if (isQueued) dispatch(receiveMessage(message.threadType, { ...record, idempotencyKey: message.id }));
    } catch (error) {
      if (isTemporaryError(error)) return false;
      dispatch(messageRejected({ messageId: message.id, error }));
    }
    return true;
  };
}
