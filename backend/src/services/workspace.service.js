import { canManagePanel, STAFF_ROLES } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as workspaceModel from '../models/workspace.model.js';
import { ApiError, assertAllowed, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockPanel } from './lock.service.js';

async function getVisibleWorkspace(membership, workspaceId, connection = db) {
  return requireRecord(await workspaceModel.findVisibleWorkspace(connection, membership, workspaceId));
}

async function lockWorkspace(transaction, membership, workspaceId) {
  await lockPanel(transaction, membership);
  return getVisibleWorkspace(membership, workspaceId, transaction);
}

async function publishWorkspaceChange(transaction, workspace) {
  const userIds = await workspaceModel.listWorkspaceClientIds(transaction, workspace);
  await publishChange(transaction, 'workspace', workspace, { roles: STAFF_ROLES, userIds });
}

export async function listWorkspaces(membership) {
  return toSinglePage(await workspaceModel.listVisibleWorkspaces(db, membership));
}

export async function createWorkspace(membership, { idempotencyKey, name, order }) {
  const workspaceId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockPanel(transaction, membership);
    assertAllowed(canManagePanel(membership));

    const workspace = { id, panelId: membership.panelId, name };
    await workspaceModel.insertWorkspace(transaction, workspace);
    if (order !== undefined) await workspaceModel.moveWorkspace(transaction, workspace, order);
    await publishWorkspaceChange(transaction, workspace);
  });
  return getVisibleWorkspace(membership, workspaceId);
}

export async function updateWorkspace(membership, workspaceId, { name, order }) {
  await runTransaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, membership, workspaceId);
    assertAllowed(canManagePanel(membership));

    if (name !== undefined) await workspaceModel.renameWorkspace(transaction, workspaceId, name);
    if (order !== undefined) await workspaceModel.moveWorkspace(transaction, workspace, order);
    await publishWorkspaceChange(transaction, workspace);
  });
  return getVisibleWorkspace(membership, workspaceId);
}

export function deleteWorkspace(membership, workspaceId) {
  return runTransaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, membership, workspaceId);
    assertAllowed(canManagePanel(membership));
    const workspaces = await workspaceModel.listVisibleWorkspaces(transaction, membership);
    if (workspaces.length === 1) throw new ApiError('last_workspace');
    if (await workspaceModel.hasProjects(transaction, workspace)) throw new ApiError('workspace_not_empty');

    await workspaceModel.deleteWorkspace(transaction, workspaceId);
    await publishWorkspaceChange(transaction, workspace);
  });
}
