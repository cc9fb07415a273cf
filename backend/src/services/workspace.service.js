import { canManagePanel, STAFF_ROLES } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as workspaceModel from '../models/workspace.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { lockMemberPanel } from './access.service.js';
import { describeChange, publishChanges } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';

async function getVisibleWorkspace(membership, workspaceId) {
  return requireRecord(await workspaceModel.findVisibleWorkspace(db, membership, workspaceId));
}

async function publishWorkspaceChange(transaction, workspace) {
  const clients = await workspaceModel.listWorkspaceClients(transaction, workspace);
  await publishChanges(transaction, [
    describeChange('workspace', workspace, STAFF_ROLES),
    ...clients.map(({ userId }) => ({ resource: 'workspace', id: workspace.id, userIds: [userId] })),
  ]);
}

export async function listWorkspaces(membership) {
  return toSinglePage(await workspaceModel.listVisibleWorkspaces(db, membership));
}

export async function createWorkspace(membership, { idempotencyKey, name, order }) {
  assertAllowed(canManagePanel(membership));
  const { panelId } = membership;

  const workspaceId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockMemberPanel(transaction, membership);
    await workspaceModel.insertWorkspace(transaction, { id, panelId, name });
    if (order !== undefined)
      await workspaceModel.moveWorkspace(transaction, { panelId, workspaceId: id, order });
    await publishWorkspaceChange(transaction, { id, panelId });
  });
  return getVisibleWorkspace(membership, workspaceId);
}

export async function updateWorkspace(membership, workspaceId, { name, order }) {
  const workspace = await getVisibleWorkspace(membership, workspaceId);
  assertAllowed(canManagePanel(membership));
  const { panelId } = membership;

  await runTransaction(async (transaction) => {
    await lockMemberPanel(transaction, membership);
    if (name !== undefined) await workspaceModel.renameWorkspace(transaction, workspaceId, name);
    if (order !== undefined) await workspaceModel.moveWorkspace(transaction, { panelId, workspaceId, order });
    await publishWorkspaceChange(transaction, workspace);
  });
  return getVisibleWorkspace(membership, workspaceId);
}

export async function deleteWorkspace(membership, workspaceId) {
  const workspace = await getVisibleWorkspace(membership, workspaceId);
  assertAllowed(canManagePanel(membership));

  await runTransaction(async (transaction) => {
    await lockMemberPanel(transaction, membership);
    const workspaces = await workspaceModel.listVisibleWorkspaces(transaction, membership);
    if (workspaces.length === 1) throw new ApiError('last_workspace');
    if (await workspaceModel.hasProjects(transaction, workspace)) throw new ApiError('workspace_not_empty');

    await workspaceModel.deleteWorkspace(transaction, workspaceId);
    await publishWorkspaceChange(transaction, workspace);
  });
}
