import { canManagePanel, isStaff } from '@kwitek/common';
import { keyBy, sortBy, unionBy } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { createUniqueFileName, findFileByName } from '../media/fileNames.js';
import { getMediaPath } from '../media/storage.js';
import { toMediaId, toMediaUrl } from '../media/urls.js';
import * as releaseModel from '../models/release.model.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { assertProjectVisible, lockWritableProject } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { publishResourceChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { createNotifications } from './notification.service.js';
import { getVisibleProject } from './project.service.js';

function publishReleaseChange(transaction, { panelId }, release, roles) {
  return publishResourceChange(transaction, 'release', { ...release, panelId }, roles);
}

/** Returns `{name, url, size}` for each of `urls`. A file that the release already has keeps its name. */
async function replaceFiles(transaction, membership, release, urls) {
  const uploads = await replaceAttachments(transaction, membership, {
    field: 'files',
    urls,
    previousUrls: release.files.map((file) => file.url),
    owner: { projectId: release.projectId, releaseId: release.id },
    mediaType: 'file',
  });
  const uploadsByUrl = keyBy(uploads, (upload) => toMediaUrl(upload.id));

  const files = release.files.filter((file) => urls.includes(file.url));
  for (const url of urls) {
    const upload = uploadsByUrl[url];
    if (upload) files.push({ name: createUniqueFileName(upload.name, files), url, size: upload.size });
  }
  return sortBy(files, [(file) => urls.indexOf(file.url)]);
}

/** `fields.files` is an array of media URLs. */
async function saveRelease(transaction, membership, release, fields) {
  const files = fields.files
    ? await replaceFiles(transaction, membership, release, fields.files)
    : release.files;
  const updatedRelease = { ...release, ...fields, files };
  assertValidField(files.length + updatedRelease.links.length > 0, 'files', 'attachment_required');

  await releaseModel.updateRelease(transaction, updatedRelease);
  await publishReleaseChange(transaction, membership, release);
}

function recordDownload(membership, release, fileName) {
  return runTransaction(async (transaction) => {
    await releaseModel.insertDownload(transaction, {
      releaseId: release.id,
      userId: membership.userId,
      fileName,
    });
    await publishReleaseChange(transaction, membership, release, ['admin']);
  });
}

/** Appends to an admin's `downloaders` the project's clients who have not downloaded the release. */
function addPendingDownloaders(release, project) {
  const clientEntries = project.clients.map((user) => ({ user, fileNames: [], lastDownloadedAt: null }));
  return { ...release, downloaders: unionBy(release.downloaders, clientEntries, ({ user }) => user.id) };
}

async function getVisibleRelease(membership, releaseId) {
  return requireRecord(await releaseModel.findVisibleRelease(db, membership, releaseId));
}

export async function listReleases(membership, projectId, page) {
  await assertProjectVisible(membership, projectId);
  const releasePage = await releaseModel.listReleases(db, membership, projectId, page);
  if (!canManagePanel(membership)) return releasePage;

  const project = await getVisibleProject(membership, projectId);
  return { ...releasePage, items: releasePage.items.map((item) => addPendingDownloaders(item, project)) };
}

export async function getRelease(membership, releaseId) {
  const release = await getVisibleRelease(membership, releaseId);
  if (!canManagePanel(membership)) return release;

  return addPendingDownloaders(release, await getVisibleProject(membership, release.projectId));
}

export async function createRelease(membership, projectId, { idempotencyKey, ...fields }) {
  await assertProjectVisible(membership, projectId);
  assertAllowed(canManagePanel(membership));
  const { panelId, userId: actorId } = membership;

  const releaseId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProject(transaction, projectId);
    // The row must exist before uploads can reference it.
    await releaseModel.insertRelease(transaction, { id, panelId, projectId, title: fields.title });
    await saveRelease(transaction, membership, { id, projectId, files: [], links: [] }, fields);
    await createNotifications(transaction, [
      {
        template: 'release',
        panelId,
        projectId,
        actorId,
        releaseId: id,
        targetId: id,
        recipientRoles: ['client'],
      },
    ]);
  });
  return getRelease(membership, releaseId);
}

export async function updateRelease(membership, releaseId, fields) {
  const { projectId } = await getVisibleRelease(membership, releaseId);
  assertAllowed(canManagePanel(membership));

  await runTransaction(async (transaction) => {
    await lockWritableProject(transaction, projectId);
    const release = requireRecord(await releaseModel.findVisibleRelease(transaction, membership, releaseId));
    await saveRelease(transaction, membership, release, fields);
  });
  return getRelease(membership, releaseId);
}

export async function deleteRelease(membership, releaseId) {
  const release = await getVisibleRelease(membership, releaseId);
  assertAllowed(canManagePanel(membership));

  await runTransaction(async (transaction) => {
    await lockWritableProject(transaction, release.projectId);
    await releaseModel.deleteRelease(transaction, releaseId);
    await publishReleaseChange(transaction, membership, release);
  });
}

export async function listDownloads(membership, releaseId, page) {
  await getVisibleRelease(membership, releaseId);
  assertAllowed(canManagePanel(membership));
  return releaseModel.listDownloads(db, releaseId, page);
}

/** Returns the argument of `sendStoredFile`. A client's download is recorded before any content is sent. */
export async function startFileDownload(membership, { releaseId, fileName, includesContent }) {
  const release = await getVisibleRelease(membership, releaseId);
  const { name, url } = requireRecord(findFileByName(release.files, fileName));
  if (includesContent && !isStaff(membership)) await recordDownload(membership, release, name);

  return {
    path: getMediaPath(toMediaId(url)),
    name,
    contentType: 'application/octet-stream',
    isAttachment: true,
  };
}
