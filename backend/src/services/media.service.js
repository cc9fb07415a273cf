import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { v7 as createUuid } from 'uuid';
import { db, runTransaction } from '../config/database.js';
import { GIGABYTE, PLAN_LIMITS } from '../config/plans.js';
import { processPhoto } from '../media/photoProcessing.js';
import * as mediaStorage from '../media/storage.js';
import { toMediaId, toMediaUrl } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as usageModel from '../models/usage.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, requireRecord } from '../utils/errors.js';
import { createKeyedSemaphore } from '../utils/keyedSemaphore.js';
import { assertStorageWithinPlan } from './plan.service.js';

const UNATTACHED_UPLOAD_LIFETIME_DAYS = 7;
const PARTIAL_UPLOAD_LIFETIME_HOURS = 1;
// Holds the largest release, of 20 files of 100 MB.
const MAX_UNATTACHED_BYTES = 2 * GIGABYTE;

// One photo per user at a time, so that no user can fill the shared queues of `processPhoto`.
const acquirePhotoPermit = createKeyedSemaphore({ capacity: 1, maxCallerCount: 50, timeoutMs: 60_000 });

async function processUserPhoto(userId, filePath) {
  const releasePermit = await acquirePhotoPermit(userId);
  return processPhoto(filePath).finally(releasePermit);
}

/** Refuses an upload that could not be attached within the plan, or that exceeds its user's own allowance. */
export async function assertUploadFits(membership, size, connection = db) {
  await assertStorageWithinPlan(connection, membership, size);

  const { storageBytes } = PLAN_LIMITS[await usageModel.getPanelPlan(connection, membership.panelId)];
  const limit = Math.min(storageBytes, MAX_UNATTACHED_BYTES);
  const unattachedBytes = await usageModel.getUnattachedBytes(connection, membership.userId);
  if (unattachedBytes + size > limit) throw new ApiError('upload_limit_reached', { limit: limit / GIGABYTE });
}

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
async function storeMedia(membership, media, uploadPath) {
  await runTransaction(async (transaction) => {
    await userModel.lockUser(transaction, membership.userId);
    await assertUploadFits(membership, media.size, transaction);
    await mediaModel.insertMedia(transaction, media);
  });

  try {
    await moveUpload(media, uploadPath);
  } catch (error) {
    await mediaModel.deleteMedia(db, [media.id]);
    throw error;
  }
}

/** `upload` is `{path, size}` of a file in the upload directory. */
export async function createMedia(membership, upload, { name, mediaType }) {
  const { contentType, size } =
    mediaType === 'photo'
      ? await processUserPhoto(membership.userId, upload.path)
      : { contentType: 'application/octet-stream', size: upload.size };

  const id = createUuid();
  const { panelId, userId: uploaderId } = membership;
  await storeMedia(membership, { id, panelId, uploaderId, mediaType, contentType, name, size }, upload.path);
  return { url: toMediaUrl(id), name, size };
}

/** Stores a copy of a row of `listAttachments` as an unattached upload of the caller, and returns its row. */
export async function copyAttachment(membership, attachment) {
  const uploadPath = await mediaStorage.copyToUploadDirectory(mediaStorage.getMediaPath(attachment.id), {
    hasThumbnail: attachment.mediaType === 'photo',
  });
  const copy = {
    ...attachment,
    id: createUuid(),
    panelId: membership.panelId,
    uploaderId: membership.userId,
  };
  await storeMedia(membership, copy, uploadPath);
  return copy;
}

/** Reduces the caller's unattached photo to its thumbnail, because no plan bounds an avatar. Ignores any other `url`. */
export async function shrinkAvatarUpload(membership, url) {
  const mediaId = toMediaId(url);
  const upload = await mediaModel.findOwnUpload(db, membership, mediaId);
  if (upload?.mediaType !== 'photo') return;

  const size = await mediaStorage.replaceFileWithThumbnail(mediaStorage.getMediaPath(mediaId));
  await mediaModel.updateMedia(db, mediaId, { size });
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

export async function deleteUpload(membership, mediaId) {
  requireRecord(await mediaModel.deleteOwnUpload(db, membership, mediaId));
}

export async function deleteExpiredUploads(now) {
  await mediaModel.deleteUnattachedMedia(db, subDays(now, UNATTACHED_UPLOAD_LIFETIME_DAYS));
  await mediaStorage.deleteUploadsModifiedBefore(subHours(now, PARTIAL_UPLOAD_LIFETIME_HOURS));
}

export async function deleteMediaFiles({ mediaIds }) {
  for (const mediaId of mediaIds) {
    await mediaStorage.deleteFileWithThumbnail(mediaStorage.getMediaPath(mediaId));
  }
}
