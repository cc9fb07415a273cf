import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { isTemporaryError } from '../../api/apiError';
import { createThreadMessage, insertThreadMessage, revokeThreadMessage } from '../../api/thread.api';
import i18n from '../../locales';
import { selectAccount } from '../../store/auth/session.slice';
import {
  isDiscarded,
  messageDequeued,
  messageQueued,
  messageRejected,
  selectQueuedMessage,
} from '../../store/messages/offlineQueue.slice';
import { getErrorText, showFailureToast } from '../../utils/toast';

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
  return (dispatch, getState) => {
    const queuedMessage = selectQueuedMessage(getState(), record.idempotencyKey);
    if (queuedMessage && isDiscarded(queuedMessage)) return;

    dispatch(insertThreadMessage(threadType, record, { isQueued: queuedMessage !== undefined }));
    dispatch(messageDequeued(record.idempotencyKey));
  };
}

/** Resolves to false if `message` stays pending and needs another attempt. */
export function deliverMessage(message) {
  return async (dispatch, getState) => {
    try {
      const record = await dispatch(createThreadMessage(message));
      // The socket may have acknowledged the message first, and it may have been deleted since.
      const isQueued = selectQueuedMessage(getState(), message.id) !== undefined;
      if (isQueued) dispatch(receiveMessage(message.threadType, { ...record, idempotencyKey: message.id }));
    } catch (error) {
      if (isTemporaryError(error)) return false;
      dispatch(messageRejected({ messageId: message.id, error }));
    }
    return true;
  };
}

/** Resolves to false if the deletion of the discarded `message` needs another attempt. */
export function deleteDiscardedMessage(message) {
  return async (dispatch, getState) => {
    try {
      await dispatch(revokeThreadMessage(message));
    } catch (error) {
      // After a panel switch, the record responds with 404 although it exists.
      if (isTemporaryError(error) || !selectQueuedMessage(getState(), message.id)) return false;
      if (error.status !== 404)
        showFailureToast(i18n.t('network.deletionRejected', { reason: getErrorText(error) }));
    }
    dispatch(messageDequeued(message.id));
    return true;
  };
}
