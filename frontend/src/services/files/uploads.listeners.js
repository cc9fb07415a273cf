import { createAction, isAsyncThunkAction } from '@reduxjs/toolkit';
import { difference, noop, uniq } from 'es-toolkit';
import { deleteUpload } from '../../api/media.api';
import { signedOut } from '../../store/appEvents';
import { selectIsSignedIn } from '../../store/auth/session.slice';
import { draftCleared } from '../../store/drafts.slice';
import { messageDequeued } from '../../store/messages/offlineQueue.slice';

const MEDIA_URL_PATTERN = /\/media\/[\w-]+/g;
// An upload moves between a form, its draft, the queue and a request in separate steps.
const DELETION_DELAY_MS = 500;

/** Payload: the URLs of uploads that a form no longer holds. */
export const uploadsReleased = createAction('uploads/released');

/** Searches the JSON of `value`, because drafts, queued messages and records hold URLs under different keys. */
function listMediaUrls(value) {
  return uniq(JSON.stringify(value).match(MEDIA_URL_PATTERN) ?? []);
}

function listUnsentUrls({ drafts, offlineQueue }) {
  return listMediaUrls([drafts, offlineQueue]);
}

/** Returns the live set of pending request ids. The store forgets a pending mutation when its form unmounts. */
function trackPendingRequests(startListening) {
  const requestIds = new Set();
  startListening({
    matcher: isAsyncThunkAction(),
    effect({ meta: { requestId, requestStatus } }) {
      if (requestStatus === 'pending') requestIds.add(requestId);
      else requestIds.delete(requestId);
    },
  });
  return requestIds;
}

/**
 * Deletes the released uploads that no draft, queued message or cached record refers to. The server refuses
 * to delete an attached upload, and expires one whose deletion fails here.
 */
async function deleteUnusedUploads(urls, pendingRequestIds, { condition, delay, dispatch, getState }) {
  await delay(DELETION_DELAY_MS);
  // A pending request may be about to attach the uploads.
  if (pendingRequestIds.size > 0) await condition(() => pendingRequestIds.size === 0);

  const state = getState();
  if (!selectIsSignedIn(state)) return;

  const usedUrls = [...listUnsentUrls(state), ...listMediaUrls(state.api.queries)];
  for (const url of difference(urls, usedUrls)) dispatch(deleteUpload(url)).catch(noop);
}

function releaseDroppedUploads(action, { dispatch, getOriginalState, getState }) {
  const urls = difference(listUnsentUrls(getOriginalState()), listUnsentUrls(getState()));
  if (urls.length > 0) dispatch(uploadsReleased(urls));
}

export function registerUploadListeners(startListening) {
  const pendingRequestIds = trackPendingRequests(startListening);
  startListening({
    actionCreator: uploadsReleased,
    effect: ({ payload: urls }, listenerApi) => deleteUnusedUploads(urls, pendingRequestIds, listenerApi),
  });
  startListening({ actionCreator: draftCleared, effect: releaseDroppedUploads });
  startListening({ actionCreator: messageDequeued, effect: releaseDroppedUploads });
  // A revoked token keeps the drafts, and with them the picked files that they refer to.
  startListening({
    actionCreator: signedOut,
    effect: (action, { extra }) => extra.fileTransfer.deletePickedFiles(),
  });
}
