import { canManagePanel, isSameName } from '@kwitek/common';
import { compact, difference, omit, xor } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import * as lockModel from '../models/lock.model.js';
import * as memberModel from '../models/member.model.js';
import * as participantModel from '../models/participant.model.js';
import * as projectModel from '../models/project.model.js';
import * as projectMuteModel from '../models/projectMute.model.js';
import * as workspaceModel from '../models/workspace.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { ApiError, assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { applyAccessChange } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockPanel } from './lock.service.js';
import { propagateProjectState } from './meetingChange.service.js';
import { assertWithinPlan } from './plan.service.js';

/** Defaults to the panel's first workspace. */
async function resolveWorkspaceId(transaction, membership, workspaceId) {
  const workspaces = await workspaceModel.listVisibleWorkspaces(transaction, membership);
  const workspace = workspaceId ? workspaces.find(({ id }) => id === workspaceId) : workspaces[0];
  assertValidField(workspace, 'workspaceId', 'unavailable');
  return workspace.id;
}

function replaceCover(transaction, membership, project, coverUrl) {
  return replaceAttachments(transaction, membership, {
    field: 'coverUrl',
    urls: compact([coverUrl]),
    previousUrls: compact([project.coverUrl]),
    owner: { projectId: project.id },
  });
}

async function replaceClients(transaction, actor, project, clientIds) {
  const { panelId } = project;
  const areClients = await memberModel.areMembersWithRole(transaction, {
    panelId,
    userIds: clientIds,
    roles: ['client'],
  });
  assertValidField(areClients, 'clientIds', 'unavailable');

  await projectModel.replaceProjectClients(transaction, project, clientIds);
  for (const userId of xor(project.clientIds, clientIds)) {
    await applyAccessChange(transaction, actor, { panelId, userId });
  }
}

/** Also reaches attendees who are signed in to another panel, because their device events name the project. */
async function publishProjectChange(transaction, { id, panelId }, attendeeIds) {
  await publishChange(transaction, 'project', { id, panelId, projectId: id }, { userIds: attendeeIds });
}

/** Waits for the writes to the project's content, and blocks new ones. Only an admin may do that. */
async function lockManagedProject(transaction, membership, projectId) {
  await lockPanel(transaction, membership);
  const project = await getVisibleProject(membership, projectId, transaction);
  assertAllowed(canManagePanel(membership));
  await lockModel.lockProjectsExclusively(transaction, { id: projectId });
  return project;
}

/** An archived project accepts only a restore, a move to another workspace or the removal of clients. */
function assertProjectAcceptsChanges(project, { clientIds = [], ...changes }) {
  if (!project.archived || changes.archived === false) return;
  const addedClientIds = difference(clientIds, project.clientIds);
  if (hasAnyField(omit(changes, ['workspaceId'])) || addedClientIds.length > 0)
    throw new ApiError('project_archived');
}

export async function listProjects(membership, { workspaceId, archived = false }) {
  return toSinglePage(await projectModel.listVisibleProjects(db, membership, { workspaceId, archived }));
}

export async function getVisibleProject(membership, projectId, connection = db) {
  return requireRecord(await projectModel.findVisibleProject(connection, membership, projectId));
}

export async function createProject(membership, { idempotencyKey, name, coverUrl, clientIds, ...fields }) {
  const { panelId } = membership;

  const projectId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockPanel(transaction, membership);
    assertAllowed(canManagePanel(membership));
    const workspaceId = await resolveWorkspaceId(transaction, membership, fields.workspaceId);

    const project = { id, panelId, workspaceId, name };
    await projectModel.insertProject(transaction, project);
    await assertWithinPlan(transaction, panelId, 'activeProjects');
    if (clientIds) await replaceClients(transaction, membership, { ...project, clientIds: [] }, clientIds);
    await replaceCover(transaction, membership, project, coverUrl);
    await publishProjectChange(transaction, project);
  });
  return getVisibleProject(membership, projectId);
}

export async function updateProject(membership, projectId, { expectedValues, ...fields }) {
  await runTransaction(async (transaction) => {
    const project = await lockManagedProject(transaction, membership, projectId);
    const changes = pickChangedFields(project, fields);
    assertProjectAcceptsChanges(project, changes);
    assertNoEditConflict(project, fields, expectedValues);
    if (changes.workspaceId) await resolveWorkspaceId(transaction, membership, changes.workspaceId);
    const attendeeIds = await participantModel.listFutureAttendeeIds(transaction, projectId);

    const { clientIds, coverUrl, ...rowChanges } = changes;
    if (hasAnyField(rowChanges)) await projectModel.updateProject(transaction, projectId, rowChanges);
    if (changes.archived === false) await assertWithinPlan(transaction, project.panelId, 'activeProjects');
    // A client whom this edit removes is told of a cancellation, but not of a restore.
    if (changes.archived)
      await propagateProjectState(transaction, membership, projectId, { isActive: false });
    if (clientIds) await replaceClients(transaction, membership, project, clientIds);
    if (changes.archived === false)
      await propagateProjectState(transaction, membership, projectId, { isActive: true });
    if ('coverUrl' in changes) await replaceCover(transaction, membership, project, coverUrl);
    await publishProjectChange(transaction, project, attendeeIds);
  });
  return getVisibleProject(membership, projectId);
}

export async function updateNotificationSettings(membership, projectId, { isMuted }) {
  await runTransaction(async (transaction) => {
    await lockPanel(transaction, membership);
    requireRecord(await projectModel.findProjectAccess(transaction, membership, projectId));

    if (isMuted) await projectMuteModel.insertMute(transaction, membership, projectId);
    else await projectMuteModel.deleteMute(transaction, membership, projectId);
    await publishChange(transaction, 'project', { id: projectId }, { userIds: [membership.userId] });
  });
  return getVisibleProject(membership, projectId);
}

export function deleteProject(membership, projectId, confirmName = '') {
  return runTransaction(async (transaction) => {
    const project = await lockManagedProject(transaction, membership, projectId);
    assertValidField(isSameName(confirmName, project.name), 'confirmName', 'name_mismatch');
    const attendeeIds = await participantModel.listFutureAttendeeIds(transaction, projectId);

    if (!project.archived)
      await propagateProjectState(transaction, membership, projectId, { isActive: false });
    await projectModel.deleteProject(transaction, projectId);
    // This follows the deletion, because the clients would otherwise be mailed about the meetings twice.
    for (const userId of project.clientIds) {
      await applyAccessChange(transaction, membership, { panelId: project.panelId, userId });
    }
    await publishProjectChange(transaction, project, attendeeIds);
  });
}
