import { compact, difference, isEqual, sortBy, sumBy } from 'es-toolkit';
import { createUniqueFileName } from '../media/fileNames.js';
import { toMediaId } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as usageModel from '../models/usage.model.js';
import { assertValidField } from '../utils/errors.js';
import { assertStorageWithinPlan } from './plan.service.js';

async function setAttachments(transaction, membership, options) {
  const { field, previousUrls = [], urls = previousUrls, owner, mediaType = 'photo' } = options;
  if (isEqual(urls, previousUrls)) return [];

  const mediaIds = difference(urls, previousUrls).map(toMediaId);
  const uploads = await mediaModel.attachUploads(transaction, membership, { mediaIds, mediaType, owner });
  assertValidField(uploads.length === mediaIds.length, field, 'unavailable');

  await mediaModel.deleteMedia(transaction, difference(previousUrls, urls).map(toMediaId));
  await mediaModel.setPositions(transaction, urls.map(toMediaId));
  return sortBy(uploads, [({ id }) => mediaIds.indexOf(id)]);
}

/**
 * Makes `urls` the attachments of a record that has `previousUrls`: it attaches the caller's uploads, deletes
 * the attachments that are left out, stores the order, and counts the uploads in the plan. `owner` is
 * `{projectId}` with the record's `ticketId`, `commentId`, `messageId` or `releaseId`.
 * Returns `{id, name, size}` for each attached upload.
 */
export async function replaceAttachments(transaction, membership, options) {
  const uploads = await setAttachments(transaction, membership, options);
  if (uploads.length > 0) {
    const byteCount = sumBy(uploads, ({ size }) => size);
    await usageModel.addStorageUsage(transaction, membership.panelId, byteCount);
    await assertStorageWithinPlan(transaction, membership);
  }
  return uploads;
}

/** Does the same for files. An added file gets a name that no other file of the record has. */
export async function replaceFiles(transaction, membership, { urls, previousFiles = [], owner }) {
  if (!urls) return [];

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
    await mediaModel.updateMedia(transaction, upload.id, { name });
    files.push({ name });
  }
  return uploads;
}

/** Applies the `photoUrls` and `files` of `changes` to `record`, a ticket or a comment. */
export async function replacePhotosAndFiles(transaction, membership, { record, changes, owner }) {
  await replaceAttachments(transaction, membership, {
    field: 'photoUrls',
    urls: changes.photoUrls,
    previousUrls: record.photoUrls,
    owner,
  });
  await replaceFiles(transaction, membership, { urls: changes.files, previousFiles: record.files, owner });
}

/** Returns `record` with its `files` as URLs, so that it can be compared with a request's fields. */
export function toRequestFields(record) {
  return { ...record, files: record.files.map(({ url }) => url) };
}

/** An avatar belongs to the account, so its `panelId` is cleared and no plan counts it. */
export async function replaceAvatar(transaction, membership, { avatarUrl, previousAvatarUrl }) {
  await setAttachments(transaction, membership, {
    field: 'avatarUrl',
    urls: compact([avatarUrl]),
    previousUrls: compact([previousAvatarUrl]),
    owner: { panelId: null },
  });
}
