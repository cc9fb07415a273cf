// Transfers are thunks and not mutations: a pending mutation would delay every tag invalidation.
import { MAX_FILE_BYTES } from '@kwitek/common';
import { attempt, debounce, noop } from 'es-toolkit';
import { connectionFailed } from '../store/appEvents';
import { selectIsOffline } from '../store/appStatus.slice';
import { selectToken } from '../store/auth/session.slice';
import { createClientError } from './apiError';
import { getAuthorizationHeaders, REQUEST_TIMEOUT_MS, unwrapResponse } from './httpClient';

const FILE_TOO_LARGE_ERROR = { status: 413, code: 'file_too_large', limit: MAX_FILE_BYTES / 1024 ** 2 };

/** Runs `startTransfer`, and aborts it on `signal` or after `REQUEST_TIMEOUT_MS` without progress. */
function runTransfer(startTransfer, { onProgress = noop, signal, failureCode }) {
  return async (dispatch, getState) => {
    if (signal?.aborted) throw createClientError('cancelled');
    if (selectIsOffline(getState())) throw createClientError('offline');

    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    const restartTimeout = debounce(abortTransfer, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortTransfer);
    restartTimeout();

    try {
      return await startTransfer({
        headers: getAuthorizationHeaders(selectToken(getState())),
        signal: controller.signal,
        onProgress({ loadedBytes, totalBytes }) {
          restartTimeout();
          onProgress(totalBytes > 0 ? loadedBytes / totalBytes : 0);
        },
      });
    } catch {
      if (signal?.aborted) throw createClientError('cancelled');
      if (selectIsOffline(getState())) throw createClientError('offline');
      dispatch(connectionFailed());
      throw createClientError(controller.signal.aborted ? 'timeout' : failureCode);
    } finally {
      restartTimeout.cancel();
      signal?.removeEventListener('abort', abortTransfer);
    }
  };
}

/** Resolves to `{url, name, size}`. `onProgress` receives a fraction from 0 to 1. */
export function uploadMedia({ file, mediaType = 'photo', onProgress, signal }) {
  return async (dispatch, getState, { apiUrl, fileTransfer }) => {
    if (file.size > MAX_FILE_BYTES) throw FILE_TOO_LARGE_ERROR;

    const token = selectToken(getState());
    const url = `${apiUrl}/media?mediaType=${mediaType}`;
    const startUpload = (options) => fileTransfer.uploadFile({ url, file, ...options });
    const { status, body } = await dispatch(
      runTransfer(startUpload, { onProgress, signal, failureCode: 'unreachable' }),
    );

    const [, parsedBody] = attempt(() => JSON.parse(body));
    return dispatch(unwrapResponse({ status, body: parsedBody ?? body, token }));
  };
}

/** Resolves to `{uri}` of the local copy. `onProgress` receives a fraction from 0 to 1. */
export function downloadReleaseFile({ releaseId, fileName, onProgress, signal }) {
  return (dispatch, getState, { apiUrl, fileTransfer }) => {
    const url = `${apiUrl}/releases/${releaseId}/files/${encodeURIComponent(fileName)}`;
    const startDownload = (options) => fileTransfer.downloadFile({ url, fileName, ...options });
    // The native download reports no HTTP status, so an HTTP error and a network failure share one code.
    return dispatch(runTransfer(startDownload, { onProgress, signal, failureCode: 'download_failed' }));
  };
}
