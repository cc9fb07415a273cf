import { compact, difference } from 'es-toolkit';
import { toMediaId } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as usageModel from '../models/usage.model.js';
import { assertValidField } from '../utils/errors.js';

/**
 * Attaches the caller's uploads in `urls` to a record, and deletes those of `previousUrls` that it no longer
 * has. `owner` is `{projectId}` with the record's `ticketId`, `commentId`, `messageId` or `releaseId`.
 * Returns `{id, name, size}` for each newly attached upload.
 */
export async function replaceAttachments(transaction, membership, options) {
  const { field, urls, previousUrls = [], owner, mediaType = 'photo' } = options;
  const removedIds = difference(previousUrls, urls).map(toMediaId);
  const mediaIds = difference(urls, previousUrls).map(toMediaId);

  if (removedIds.length > 0) await mediaModel.deleteMedia(transaction, removedIds);
  if (mediaIds.length === 0) return [];

  const attachedMedia = await mediaModel.attachUploads(transaction, membership, {
    mediaIds,
    mediaType,
    owner,
  });
  assertValidField(attachedMedia.length === mediaIds.length, field, 'unavailable');
  return attachedMedia;
}

/** An avatar belongs to the account, so its `panelId` is cleared and its size is subtracted from that panel. */
export async function replaceAvatar(transaction, membership, { avatarUrl, previousAvatarUrl }) {
  const [avatar] = await replaceAttachments(transaction, membership, {
    field: 'avatarUrl',
    urls: compact([avatarUrl]),
    previousUrls: compact([previousAvatarUrl]),
    owner: { panelId: null },
  });
  if (avatar) await usageModel.addStorageUsage(transaction, membership.panelId, -avatar.size);
}
