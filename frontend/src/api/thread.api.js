// A thread is a ticket's comments or a project's chat. The offline queue creates the records of both.
import { createNextState, original } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { api } from './baseApi';
import { patchCache } from './cacheUpdates';
import { commentApi } from './comment.api';
import { sendRequest } from './httpClient';
import { findPageItem } from './lists';
import { messageApi } from './message.api';

export const THREAD_TYPES = {
  comment: {
    listEndpoint: commentApi.endpoints.listComments,
    threadIdField: 'ticketId',
    emptyContent: { text: '', photoUrls: [], isInternal: false },
    getUrl: (ticketId) => `/tickets/${ticketId}/comments`,
  },
  chat: {
    listEndpoint: messageApi.endpoints.listMessages,
    threadIdField: 'projectId',
    emptyContent: { text: null, photoUrl: null },
    getUrl: (projectId) => `/projects/${projectId}/messages`,
  },
};

export function createThreadMessage({ threadType, threadId, ...message }) {
  const { emptyContent, getUrl } = THREAD_TYPES[threadType];
  const data = pick(message, [...Object.keys(emptyContent), 'idempotencyKey']);
  return sendRequest({ method: 'POST', url: getUrl(threadId), data });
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

export function insertThreadMessage(threadType, record) {
  return async (dispatch, getState) => {
    const { listEndpoint, threadIdField } = THREAD_TYPES[threadType];
    const threadId = record[threadIdField];
    // Patching the draft itself would clone every record whose index shifts; this keeps their identity.
    const recipe = (draft) => createNextState(original(draft), (data) => insertRecord(data, record));
    const insertion = patchCache(listEndpoint.name, recipe, threadId);
    dispatch(insertion);

    // A response in flight may predate `record`, and replaces the cached pages when it arrives.
    const runningQuery = dispatch(api.util.getRunningQueryThunk(listEndpoint.name, threadId));
    if (runningQuery) {
      await runningQuery;
      dispatch(insertion);
    }

    // A thread whose first load failed has no page to insert into.
    const { data, isError } = listEndpoint.select(threadId)(getState());
    if (isError && !data) dispatch(listEndpoint.initiate(threadId, { subscribe: false, forceRefetch: true }));
  };
}
