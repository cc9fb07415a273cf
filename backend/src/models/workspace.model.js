import { isStaff } from '@kwitek/common';
import { db } from '../config/database.js';
import { whereVisibleTo } from './visibility.js';

function selectVisibleWorkspaces(connection, membership) {
  const query = connection('workspaces')
    .where('panelId', membership.panelId)
    .select('id', 'panelId', 'name', 'order');
  if (!isStaff(membership)) {
    query.whereIn(
      'id',
      db('projects').modify(whereVisibleTo, membership, 'projects', 'id').select('workspaceId'),
    );
  }
  return query;
}

export function listVisibleWorkspaces(connection, membership) {
  return selectVisibleWorkspaces(connection, membership).orderBy('order');
}

export function findVisibleWorkspace(connection, membership, workspaceId) {
  return selectVisibleWorkspaces(connection, membership).where('id', workspaceId).first();
}

/** Appends the workspace after the panel's others. */
export async function insertWorkspace(transaction, workspace) {
  const nextOrder = db('workspaces')
    .where('panelId', workspace.panelId)
    .select(db.raw('coalesce(max("order") + 1, 0)'));
  await transaction('workspaces').insert({ ...workspace, order: nextOrder });
}

export async function renameWorkspace(transaction, workspaceId, name) {
  await transaction('workspaces').where('id', workspaceId).update({ name });
}

/** Gives the workspace `order`, and numbers the panel's other workspaces from 0 around it. */
export async function moveWorkspace(transaction, { id: workspaceId, panelId }, order) {
  await transaction.raw(
    `update workspaces set "order" = others.index + (others.index >= :order)::integer
    from (
      select id, row_number() over (order by "order") - 1 as index
      from workspaces where panel_id = :panelId and id <> :workspaceId
    ) as others
    where workspaces.id = others.id`,
    { panelId, workspaceId, order },
  );
  await transaction('workspaces').where('id', workspaceId).update({ order });
}

export async function hasProjects(connection, workspace) {
  const project = await connection('projects')
    .where({ panelId: workspace.panelId, workspaceId: workspace.id })
    .first('id');
  return Boolean(project);
}

export async function deleteWorkspace(transaction, workspaceId) {
  await transaction('workspaces').where('id', workspaceId).delete();
}

export async function listWorkspaceClientIds(connection, workspace) {
  const clients = await connection('projectClients')
    .whereIn(
      'projectId',
      db('projects').where({ panelId: workspace.panelId, workspaceId: workspace.id }).select('id'),
    )
    .distinct('userId');
  return clients.map(({ userId }) => userId);
}
