import { compact, difference, isEqual, sortBy } from 'es-toolkit';
import { createUniqueFileName } from '../media/fileNames.js';
import { toMediaId } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as usageModel from '../models/usage.model.js';
import { assertValidField } from '../utils/errors.js';

/**
 * Makes `urls` the attachments of a record that has `previousUrls`: it attaches the caller's uploads, deletes
 * the attachments that are left out, and stores the order. `owner` is `{projectId}` with the record's
 * `ticketId`, `commentId`, `messageId` or `releaseId`. Returns `{id, name, size}` for each attached upload.
 */
export async function replaceAttachments(transaction, membership, options) {
  const { field, previousUrls = [], urls = previousUrls, owner, mediaType = 'photo' } = options;
  if (isEqual(urls, previousUrls)) return [];

  const mediaIds = difference(urls, previousUrls).map(toMediaId);
  const uploads = await mediaModel.attachUploads(transaction, membership, { mediaIds, mediaType, owner });
  assertValidField(uploads.length === mediaIds.length, field, 'unavailable');

  await mediaModel.deleteMedia(transaction, difference(previousUrls, urls).map(toMediaId));
  await mediaModel.setPositions(transaction, urls.map(toMediaId));
  return sortBy(uploads, [({ id }) => mediaIds.indexOf(id)]);
}

/** Does the same for files. An added file gets a name that no other file of the record has. */
export async function replaceFiles(transaction, membership, { urls, previousFiles = [], owner }) {
  const uploads = await replaceAttachments(transaction, membership, {
    field: 'files',
    urls,
    previousUrls: previousFiles.map(({ url }) => url),
    owner,
    mediaType: 'file',
  });

  const files = previousFiles.filter(({ url }) => urls.includes(url));
  for (const upload of uploads) {
    const name = createUniqueFileName(upload.name, files);
    await mediaModel.renameMedia(transaction, upload.id, name);
    files.push({ name });
  }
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
