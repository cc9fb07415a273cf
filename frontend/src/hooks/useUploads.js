import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { uploadMedia } from '../api/media.api';
import { uploadsReleased } from '../services/files/uploads.listeners';
import { getMediaType } from '../utils/files/pickedFiles';
import { hideConnectionErrorToast, showErrorToast } from '../utils/toast';
import { useConnectivity } from './useConnectivity';

function createUpload(file) {
  return { id: randomUUID(), file, controller: new AbortController() };
}

/**
 * Uploads picked files and calls `onUploaded({url, name, size}, mediaType)`, which must not read render-time state.
 * `uploads` lists the running and failed ones. While it has any, or `isPreparing` is true,
 * `blockingReason` says why not to submit.
 * A draft stores `pendingFiles`; as `interruptedFiles` they are offered for a retry.
 * `releaseUpload(url)`, and unmounting, delete the uploads that no draft, queued message or record holds.
 */
export function useUploads(onUploaded, { interruptedFiles = [] } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useConnectivity() === 'online';
  const [uploads, setUploads] = useState(() =>
    interruptedFiles.map((file) => ({ ...createUpload(file), hasFailed: true })),
  );
  const [isPreparing, setIsPreparing] = useState(false);
  // One transfer at a time keeps the files in the order in which they were picked.
  const [enqueueTransfer] = useState(() => pLimit(1));
  const heldUrlsRef = useRef(new Set());

  function releaseUploads(urls) {
    urls.forEach((url) => heldUrlsRef.current.delete(url));
    if (urls.length > 0) dispatch(uploadsReleased(urls));
  }

  function updateUpload(uploadId, changes) {
    setUploads((current) =>
      current.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(uploadId) {
    setUploads((current) => current.filter(({ id }) => id !== uploadId));
  }

  async function sendUpload({ id, file, controller: { signal } }) {
    const mediaType = getMediaType(file);
    const onProgress = (progress) => updateUpload(id, { progress });
    updateUpload(id, { progress: 0, hasFailed: false, hasConnectionError: false });
    try {
      const media = await enqueueTransfer(() =>
        dispatch(uploadMedia({ file, mediaType, signal, onProgress })),
      );
      removeUpload(id);
      heldUrlsRef.current.add(media.url);
      if (signal.aborted) releaseUploads([media.url]);
      else onUploaded(media, mediaType);
    } catch (error) {
      updateUpload(id, { hasFailed: true, hasConnectionError: error.status === null });
      showErrorToast(error);
    }
  }

  function startUploads(files) {
    const newUploads = files.map(createUpload);
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(sendUpload);
  }

  function retryUpload(upload) {
    hideConnectionErrorToast();
    sendUpload(upload);
  }

  function cancelUpload({ id, controller }) {
    controller.abort();
    removeUpload(id);
  }

  function getBlockingReason() {
    if (uploads.length === 0) return isPreparing ? t('files.preparing') : null;
    const { file, hasFailed } = uploads.find((upload) => upload.hasFailed) ?? uploads[0];
    const keyPrefix = getMediaType(file) === 'photo' ? 'photos' : 'files';
    return hasFailed ? t(`${keyPrefix}.uploadFailed`) : t(`${keyPrefix}.uploadInProgress`);
  }

  const retryDisconnectedUploads = useEffectEvent(() =>
    uploads.filter(({ hasConnectionError }) => hasConnectionError).forEach(retryUpload),
  );
  useEffect(() => {
    if (isOnline) retryDisconnectedUploads();
  }, [isOnline]);

  const cleanUpUploads = useEffectEvent(() => {
    uploads.forEach(({ controller }) => controller.abort());
    releaseUploads([...heldUrlsRef.current]);
  });
  useEffect(() => () => cleanUpUploads(), []);

  return {
    uploads,
    pendingFiles: uploads.map(({ file }) => file),
    isPreparing,
    blockingReason: getBlockingReason(),
    setIsPreparing,
    startUploads,
    retryUpload,
    cancelUpload,
    releaseUpload: (url) => releaseUploads([url]),
  };
}
