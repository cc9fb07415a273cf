import { canManagePanel, isStaff } from '@kwitek/common';
import { unionBy } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { findFileByName } from '../media/fileNames.js';
import { getMediaPath } from '../media/storage.js';
import { toMediaId } from '../media/urls.js';
import * as releaseModel from '../models/release.model.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { assertProjectVisible } from './access.service.js';
import { replaceFiles } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject, lockWritableRow } from './lock.service.js';
import { createNotifications } from './notification.service.js';
import { getVisibleProject } from './project.service.js';

function assertHasContent({ files = [], links = [] }) {
  assertValidField(files.length + links.length > 0, 'files', 'attachment_required');
}

function replaceReleaseFiles(transaction, membership, release, urls) {
  const owner = { projectId: release.projectId, releaseId: release.id };
  return replaceFiles(transaction, membership, { urls, previousFiles: release.files, owner });
}

function notifyClients(transaction, { userId: actorId }, { id, panelId, projectId }, template) {
  return createNotifications(transaction, [
    {
      template,
      panelId,
      projectId,
      actorId,
      releaseId: id,
      targetId: id,
      recipientRoles: ['client'],
    },
  ]);
}

async function recordClientDownload(membership, release, file) {
  if (isStaff(membership)) return;

  const { panelId, userId } = membership;
  const download = { releaseId: release.id, userId, mediaId: toMediaId(file.url), fileName: file.name };
  await runTransaction(async (transaction) => {
    await releaseModel.insertDownload(transaction, download);
    await publishChange(transaction, 'release', { ...release, panelId }, { roles: ['admin'] });
  });
}

/** Appends to an admin's `downloaders` the project's clients who have not downloaded the release. */
function addPendingDownloaders(release, project) {
  const clientEntries = project.clients.map((user) => ({ user, fileNames: [], lastDownloadedAt: null }));
  return { ...release, downloaders: unionBy(release.downloaders, clientEntries, ({ user }) => user.id) };
}

async function getVisibleRelease(membership, releaseId, connection = db) {
  return requireRecord(await releaseModel.findVisibleRelease(connection, membership, releaseId));
}

async function lockWritableRelease(transaction, membership, releaseId) {
  await lockWritableRow(transaction, membership, 'releases', releaseId);
  const release = await getVisibleRelease(membership, releaseId, transaction);
  return { ...release, panelId: membership.panelId };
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

export async function createRelease(membership, projectId, { idempotencyKey, files, ...fields }) {
  const releaseId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProject(transaction, membership, projectId);
    assertAllowed(canManagePanel(membership));
    assertHasContent({ ...fields, files });

    const release = { ...fields, id, panelId: membership.panelId, projectId };
    await releaseModel.insertRelease(transaction, release);
    await replaceReleaseFiles(transaction, membership, release, files);
    await notifyClients(transaction, membership, release, 'release');
    await publishChange(transaction, 'release', release);
  });
  return getRelease(membership, releaseId);
}

export async function updateRelease(membership, releaseId, { expectedValues, ...fields }) {
  await runTransaction(async (transaction) => {
    const release = await lockWritableRelease(transaction, membership, releaseId);
    assertAllowed(canManagePanel(membership));
    assertNoEditConflict(release, fields, expectedValues);
    const updatedRelease = { ...release, ...fields };
    assertHasContent(updatedRelease);

    await releaseModel.updateRelease(transaction, updatedRelease);
    const addedFiles = await replaceReleaseFiles(transaction, membership, release, fields.files);
    if (addedFiles.length > 0) await notifyClients(transaction, membership, release, 'release_updated');
    await publishChange(transaction, 'release', release);
  });
  return getRelease(membership, releaseId);
}

export function deleteRelease(membership, releaseId) {
  return runTransaction(async (transaction) => {
    const release = await lockWritableRelease(transaction, membership, releaseId);
    assertAllowed(canManagePanel(membership));

    await releaseModel.deleteRelease(transaction, releaseId);
    await publishChange(transaction, 'release', release);
  });
}

export async function listDownloads(membership, releaseId, page) {
  await getVisibleRelease(membership, releaseId);
  assertAllowed(canManagePanel(membership));
  return releaseModel.listDownloads(db, releaseId, page);
}

/** Returns the argument of `sendRecordedDownload`. */
export async function getFileDownload(membership, { releaseId, fileName }) {
  const release = await getVisibleRelease(membership, releaseId);
  const file = requireRecord(findFileByName(release.files, fileName));

  return {
    path: getMediaPath(toMediaId(file.url)),
    name: file.name,
    size: file.size,
    recordDownload: () => recordClientDownload(membership, release, file),
  };
}
