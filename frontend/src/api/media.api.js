// Transfers are thunks and not mutations: a pending mutation would delay every tag invalidation.
import { MAX_FILE_BYTES } from '@kwitek/common';
import { attempt, noop } from 'es-toolkit';
import { connectionFailed } from '../store/appEvents';
import { selectIsOffline } from '../store/appStatus.slice';
import { selectToken } from '../store/auth/session.slice';
import { createClientError } from './apiError';
import { getAuthorizationHeaders, REQUEST_TIMEOUT_MS, sendRequest, unwrapResponse } from './httpClient';

const FILE_TOO_LARGE_ERROR = { status: 413, code: 'file_too_large', limit: MAX_FILE_BYTES / 1024 ** 2 };
const FILE_MISSING_ERROR = { status: 400, code: 'file_missing' };
const NOT_FOUND_ERROR = { status: 404, code: 'not_found' };
// Equals the timeout of Android's own upload client.
const BUFFERED_UPLOAD_TIMEOUT_MS = 60_000;
// An upload is complete only when the server has responded.
const MAX_UPLOAD_PROGRESS = 0.95;

/** Runs `startTransfer`, and aborts it on `signal` or after `getTimeoutMs(progress)` without progress. */
function runTransfer(startTransfer, options) {
  const { onProgress, signal, failureCode, getTimeoutMs = () => REQUEST_TIMEOUT_MS } = options;

  return async (dispatch, getState) => {
    if (signal?.aborted) throw createClientError('cancelled');
    if (selectIsOffline(getState())) throw createClientError('offline');

    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let timer;
    function restartTimeout(progress) {
      clearTimeout(timer);
      timer = setTimeout(abortTransfer, getTimeoutMs(progress));
    }
    signal?.addEventListener('abort', abortTransfer);
    restartTimeout(0);

    try {
      return await startTransfer({
        headers: getAuthorizationHeaders(selectToken(getState())),
        signal: controller.signal,
        onProgress({ loadedBytes, totalBytes }) {
          const progress = totalBytes > 0 ? loadedBytes / totalBytes : 0;
          restartTimeout(progress);
          onProgress(progress);
        },
      });
    } catch {
      if (signal?.aborted) throw createClientError('cancelled');
      if (selectIsOffline(getState())) throw createClientError('offline');
      dispatch(connectionFailed());
      throw createClientError(controller.signal.aborted ? 'timeout' : failureCode);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortTransfer);
    }
  };
}

/** Resolves to `{url, name, size}`. `onProgress` receives a fraction from 0 to 1. */
export function uploadMedia({ file, mediaType = 'photo', onProgress = noop, signal }) {
  return async (dispatch, getState, { apiUrl, fileTransfer }) => {
    if (file.size > MAX_FILE_BYTES) throw FILE_TOO_LARGE_ERROR;

    const token = selectToken(getState());
    const url = `${apiUrl}/media?mediaType=${mediaType}`;
    const startUpload = (options) => fileTransfer.uploadFile({ url, file, ...options });
    // No progress is reported while the socket's buffer drains, or while the server processes the file.
    const getTimeoutMs = (progress) =>
      progress === 1 || fileTransfer.isUploadProgressBuffered()
        ? BUFFERED_UPLOAD_TIMEOUT_MS
        : REQUEST_TIMEOUT_MS;
    const response = await dispatch(
      runTransfer(startUpload, {
        onProgress: (progress) => onProgress(Math.min(progress, MAX_UPLOAD_PROGRESS)),
        signal,
        failureCode: 'unreachable',
        getTimeoutMs,
      }),
    );
    if (!response) throw FILE_MISSING_ERROR;

    const { status, body } = response;
    const [, parsedBody] = attempt(() => JSON.parse(body));
    return dispatch(unwrapResponse({ status, body: parsedBody ?? body, token }));
  };
}

export function deleteUpload(url) {
  return sendRequest({ method: 'DELETE', url });
}

/** Resolves to `{uri}` of the local copy. `onProgress` receives a fraction from 0 to 1. */
export function downloadFile({ path, fileName, onProgress = noop, signal }) {
  return async (dispatch, getState, { apiUrl, fileTransfer }) => {
    const url = apiUrl + path;
    const startDownload = (options) => fileTransfer.downloadFile({ url, fileName, ...options });
    const localFile = await dispatch(
      runTransfer(startDownload, { onProgress, signal, failureCode: 'download_failed' }),
    );
    if (!localFile) throw NOT_FOUND_ERROR;
    return localFile;
  };
}
