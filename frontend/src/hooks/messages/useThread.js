import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { getPageItems } from '../../api/lists';
import { THREAD_TYPES } from '../../api/thread.api';
import { queueMessage } from '../../services/messages/offlineQueue.thunks';
import {
  isDiscarded,
  messageDiscarded,
  messageRetried,
  selectQueuedMessages,
} from '../../store/messages/offlineQueue.slice';

function collectKeys(messages) {
  return new Set(messages.map(({ idempotencyKey }) => idempotencyKey));
}

function mergeMessages(queuedMessages, storedMessages) {
  // After a lost response, a refetch can list a message that is still queued.
  const storedKeys = collectKeys(storedMessages);
  const unsentMessages = queuedMessages.filter(({ idempotencyKey }) => !storedKeys.has(idempotencyKey));
  const discardedKeys = collectKeys(queuedMessages.filter(isDiscarded));
  return [...unsentMessages.reverse(), ...storedMessages].filter(
    ({ idempotencyKey }) => !discardedKeys.has(idempotencyKey),
  );
}

/**
 * Returns a thread's `messages`, newest first; those still queued have a `deliveryStatus`.
 * `threadId` is a ticket id for the `threadType` `comment`, and a project id for `chat`.
 * Earlier pages are loaded until one of them has `targetMessageId`.
 */
export function useThread(threadType, threadId, { targetMessageId } = {}) {
  const dispatch = useDispatch();
  const { useListQuery, emptyContent } = THREAD_TYPES[threadType];
  const query = useListQuery(threadId);
  const storedMessages = getPageItems(query.currentData);
  const queuedMessages = useSelector(
    (state) => selectQueuedMessages(state).filter((message) => message.threadId === threadId),
    shallowEqual,
  );

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isTargetMissing =
    Boolean(targetMessageId) && !storedMessages.some(({ id }) => id === targetMessageId);
  const shouldFetchNextPage = isTargetMissing && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) fetchNextPage();
  }, [fetchNextPage, shouldFetchNextPage, storedMessages]);

  const messages = useMemo(
    () => mergeMessages(queuedMessages, storedMessages),
    [queuedMessages, storedMessages],
  );
  const actions = useMemo(
    () => ({
      sendMessage: (content) =>
        dispatch(queueMessage({ threadType, threadId, content: { ...emptyContent, ...content } })),
      retryMessage: (messageId) => dispatch(messageRetried(messageId)),
      discardMessage: (messageId) => dispatch(messageDiscarded(messageId)),
    }),
    [dispatch, emptyContent, threadId, threadType],
  );

  return { threadType, messages, query, ...actions };
}
