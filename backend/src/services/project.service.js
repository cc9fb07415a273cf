import { canManagePanel, isSameName } from '@kwitek/common';
import { compact, difference, xor } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as accessModel from '../models/access.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import * as workspaceModel from '../models/workspace.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { ApiError, assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { applyAccessChange, lockMemberPanel } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { describeChange, describeMeetingChange, publishChanges } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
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

async function replaceClients(transaction, project, clientIds) {
  const { panelId } = project;
  const areClients = await memberModel.areMembersWithRole(transaction, {
    panelId,
    userIds: clientIds,
    roles: ['client'],
  });
  assertValidField(areClients, 'clientIds', 'unavailable');

  await projectModel.replaceProjectClients(transaction, project, clientIds);
  await applyAccessChange(transaction, panelId, xor(project.clientIds, clientIds));
}

/** Includes the project's meetings, because their device events contain its name and are deleted on archival. */
async function publishProjectChange(transaction, { id, panelId }) {
  const meetings = await accessModel.listFutureMeetingAudiences(transaction, { projectId: id });
  await publishChanges(transaction, [
    describeChange('project', { id, panelId, projectId: id }),
    ...meetings.map(describeMeetingChange),
  ]);
}

async function lockVisibleProject(transaction, membership, projectId) {
  await lockMemberPanel(transaction, membership);
  await projectModel.lockProjectsExclusively(transaction, { id: projectId });
  return requireRecord(await projectModel.findVisibleProject(transaction, membership, projectId));
}

/** An archived project accepts only a restore or the removal of clients. */
function assertProjectAcceptsChanges(project, { clientIds = [], ...changes }) {
  if (!project.archived || changes.archived === false) return;
  const addedClientIds = difference(clientIds, project.clientIds);
  if (hasAnyField(changes) || addedClientIds.length > 0) throw new ApiError('project_archived');
}

export async function listProjects(membership, { workspaceId, archived = false }) {
  return toSinglePage(await projectModel.listVisibleProjects(db, membership, { workspaceId, archived }));
}

export async function getVisibleProject(membership, projectId) {
  return requireRecord(await projectModel.findVisibleProject(db, membership, projectId));
}

export async function createProject(membership, { idempotencyKey, name, coverUrl, clientIds, ...fields }) {
  assertAllowed(canManagePanel(membership));
  const { panelId } = membership;

  const projectId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockMemberPanel(transaction, membership);
    const workspaceId = await resolveWorkspaceId(transaction, membership, fields.workspaceId);
    await projectModel.insertProject(transaction, { id, panelId, workspaceId, name, coverUrl });
    await assertWithinPlan(transaction, panelId, 'activeProjects');

    const emptyProject = { id, panelId, coverUrl: null, clientIds: [] };
    await replaceCover(transaction, membership, emptyProject, coverUrl);
    if (clientIds) await replaceClients(transaction, emptyProject, clientIds);
    await publishProjectChange(transaction, emptyProject);
  });
  return getVisibleProject(membership, projectId);
}

export async function updateProject(membership, projectId, fields) {
  await getVisibleProject(membership, projectId);
  assertAllowed(canManagePanel(membership));

  await runTransaction(async (transaction) => {
    const project = await lockVisibleProject(transaction, membership, projectId);
    const { clientIds, ...changes } = pickChangedFields(project, fields);
    assertProjectAcceptsChanges(project, { clientIds, ...changes });

    if (changes.workspaceId) await resolveWorkspaceId(transaction, membership, changes.workspaceId);
    if (hasAnyField(changes)) await projectModel.updateProject(transaction, projectId, changes);
    if (changes.archived === false) await assertWithinPlan(transaction, project.panelId, 'activeProjects');
    if ('coverUrl' in changes) await replaceCover(transaction, membership, project, changes.coverUrl);
    if (clientIds) await replaceClients(transaction, project, clientIds);
    await publishProjectChange(transaction, project);
  });
  return getVisibleProject(membership, projectId);
}

export async function deleteProject(membership, projectId, confirmName = '') {
  const { name } = await getVisibleProject(membership, projectId);
  assertAllowed(canManagePanel(membership));
  assertValidField(isSameName(confirmName, name), 'confirmName', 'name_mismatch');

  await runTransaction(async (transaction) => {
    const project = await lockVisibleProject(transaction, membership, projectId);
    await publishProjectChange(transaction, project);
    await projectModel.deleteProject(transaction, projectId);
    await applyAccessChange(transaction, project.panelId, project.clientIds);
  });
}
