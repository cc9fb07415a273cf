// A thread is a ticket's comments or a project's chat. The offline queue creates the records of both.
import { createNextState, original } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { selectConnectionTime } from '../store/appStatus.slice';
import { api } from './baseApi';
import { patchCache } from './cacheUpdates';
import { commentApi } from './comment.api';
import { sendRequest } from './httpClient';
import { findPageItem } from './lists';
import { messageApi } from './message.api';
import { createInfiniteQueryHook } from './queryHooks';

export const THREAD_TYPES = {
  comment: {
    listEndpoint: commentApi.endpoints.listComments,
    useListQuery: createInfiniteQueryHook(commentApi.endpoints.listComments),
    threadIdField: 'ticketId',
    emptyContent: {
      text: '',
      photoUrls: [],
      files: [],
      isInternal: false,
      isQuestion: false,
      signOff: undefined,
    },
    getUrl: (ticketId) => `/tickets/${ticketId}/comments`,
    deleteRecord: (commentId, ticketId) =>
      commentApi.endpoints.deleteComment.initiate({ commentId, ticketId }, { track: false }),
  },
  chat: {
    listEndpoint: messageApi.endpoints.listMessages,
    useListQuery: createInfiniteQueryHook(messageApi.endpoints.listMessages),
    threadIdField: 'projectId',
    emptyContent: { text: null, photoUrl: null, files: [] },
    getUrl: (projectId) => `/projects/${projectId}/messages`,
    deleteRecord: (messageId, projectId) =>
      messageApi.endpoints.deleteMessage.initiate({ messageId, projectId }, { track: false }),
  },
};

export function createThreadMessage({ threadType, threadId, ...message }) {
  const { emptyContent, getUrl } = THREAD_TYPES[threadType];
  const data = pick(message, [...Object.keys(emptyContent), 'mentionedUserIds', 'idempotencyKey']);
  return sendRequest({ method: 'POST', url: getUrl(threadId), data });
}

/** Deletes the record of a queued message if the server has stored it, and prevents its creation otherwise. */
export function revokeThreadMessage({ threadType, threadId, idempotencyKey }) {
  return async (dispatch) => {
    const { recordId } = await dispatch(
      sendRequest({ method: 'POST', url: '/idempotency-keys/revoke', data: { idempotencyKey } }),
    );
    if (recordId) await dispatch(THREAD_TYPES[threadType].deleteRecord(recordId, threadId)).unwrap();
  };
}

/**
 * Inserts `record` so that the pages stay ordered newest first. A record that is older than every loaded
 * page is skipped, because it is fetched with a later page.
 */
function insertRecord(draft, record) {
  if (findPageItem(draft, record.id)) return;

  const isOlder = (item) => item.createdAt <= record.createdAt;
  const page = draft.pages.find(({ items, nextCursor }) => nextCursor === null || items.some(isOlder));
  if (!page) return;

  const olderIndex = page.items.findIndex(isOlder);
  page.items.splice(olderIndex === -1 ? page.items.length : olderIndex, 0, record);
}

/** A cached thread has missed no event if it was fetched since the socket opened. */
function selectIsThreadComplete(state, listEndpoint, threadId) {
  const { startedTimeStamp, fulfilledTimeStamp } = listEndpoint.select(threadId)(state);
  return Math.min(startedTimeStamp, fulfilledTimeStamp) >= selectConnectionTime(state);
}

/**
 * Adds `record` to its cached thread. An incomplete thread is refetched instead, because `record` would hide
 * the gap before it. A record that `isQueued` is already shown, so it is inserted in both cases.
 */
export function insertThreadMessage(threadType, record, { isQueued }) {
  return async (dispatch, getState) => {
    const { listEndpoint, threadIdField } = THREAD_TYPES[threadType];
    const threadId = record[threadIdField];
    if (listEndpoint.select(threadId)(getState()).isUninitialized) return;

    const isComplete = () => selectIsThreadComplete(getState(), listEndpoint, threadId);
    // Patching the draft itself would clone every record whose index shifts; this keeps their identity.
    const buildPages = (draft) => createNextState(original(draft), (data) => insertRecord(data, record));
    function patchThread() {
      if (isQueued || isComplete()) dispatch(patchCache(listEndpoint.name, buildPages, threadId));
    }
    patchThread();

    // A response in flight may predate `record`, and replaces the cached pages when it arrives.
    const runningQuery = dispatch(api.util.getRunningQueryThunk(listEndpoint.name, threadId));
    if (runningQuery) {
      await runningQuery;
      patchThread();
    }

    if (!isComplete()) dispatch(listEndpoint.initiate(threadId, { subscribe: false, forceRefetch: true }));
  };
}
