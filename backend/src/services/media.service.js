import { canManagePanel } from '@kwitek/common';
import { subDays } from 'date-fns';
import { v7 as createUuid } from 'uuid';
import { db, runTransaction } from '../config/database.js';
import { processPhoto } from '../media/photoProcessing.js';
import * as mediaStorage from '../media/storage.js';
import { toMediaUrl } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as usageModel from '../models/usage.model.js';
import { assertAllowed, requireRecord } from '../utils/errors.js';
import { assertWithinPlan } from './plan.service.js';

const UNATTACHED_UPLOAD_LIFETIME_DAYS = 7;

async function moveUpload(media, uploadPath) {
  const mediaPath = mediaStorage.getMediaPath(media.id);
  await mediaStorage.moveFile(uploadPath, mediaPath);
  if (media.mediaType === 'photo') {
    await mediaStorage.moveFile(
      mediaStorage.getThumbnailPath(uploadPath),
      mediaStorage.getThumbnailPath(mediaPath),
    );
  }
}

/**
 * Commits the row before it moves the file. A crash at any step then leaves an unattached row or a file in the
 * upload directory, and `deleteExpiredUploads` deletes both.
 */
async function storeMedia(media, uploadPath) {
  await runTransaction(async (transaction) => {
    await mediaModel.insertMedia(transaction, media);
    await usageModel.addStorageUsage(transaction, media.panelId, media.size);
    await assertWithinPlan(transaction, media.panelId, 'storageBytes');
  });

  try {
    await moveUpload(media, uploadPath);
  } catch (error) {
    await mediaModel.deleteMedia(db, [media.id]);
    throw error;
  }
}

export function assertCanUpload(membership, mediaType) {
  assertAllowed(mediaType === 'photo' || canManagePanel(membership));
}

/** `upload` is `{path, size}` of a file in the upload directory. */
export async function createMedia(membership, upload, { name, mediaType }) {
  const { contentType, size } =
    mediaType === 'photo'
      ? await processPhoto(upload.path)
      : { contentType: 'application/octet-stream', size: upload.size };

  const id = createUuid();
  const { panelId, userId: uploaderId } = membership;
  await storeMedia({ id, panelId, uploaderId, mediaType, contentType, name, size }, upload.path);
  return { url: toMediaUrl(id), name, size };
}

/** Returns `{path, name, contentType, isAttachment}` for `sendStoredFile`. */
export async function getVisibleMediaFile(membership, mediaId, variant) {
  const { mediaType, contentType, name } = requireRecord(
    await mediaModel.findVisibleMedia(db, membership, mediaId),
  );
  const mediaPath = mediaStorage.getMediaPath(mediaId);
  const isThumbnail = mediaType === 'photo' && variant === 'thumbnail';
  return {
    path: isThumbnail ? mediaStorage.getThumbnailPath(mediaPath) : mediaPath,
    name,
    contentType,
    isAttachment: mediaType === 'file',
  };
}

export async function deleteExpiredUploads(now) {
  const cutoff = subDays(now, UNATTACHED_UPLOAD_LIFETIME_DAYS);
  await mediaModel.deleteUnattachedMedia(db, cutoff);
  await mediaStorage.deleteUploadsModifiedBefore(cutoff);
}

export async function deleteMediaFiles({ mediaIds }) {
  for (const mediaId of mediaIds) {
    await mediaStorage.deleteFileWithThumbnail(mediaStorage.getMediaPath(mediaId));
  }
}
