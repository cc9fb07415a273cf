import { db } from '../config/database.js';
import { getDatabaseTime, prepareStatement } from './query.js';
import { whereVisibleTo } from './visibility.js';

const PROJECT_COLUMNS = [
  'id',
  'panelId',
  'workspaceId',
  'name',
  'coverUrl',
  'archived',
  'openCount',
  'doneCount',
  'createdAt',
  db.raw(
    'array(select user_id from project_clients where project_id = projects.id order by position) as client_ids',
  ),
  db.raw(`to_json(array(
    select (select person from people where people.id = user_id)
    from project_clients where project_id = projects.id order by position
  )) as clients`),
];

// PostgreSQL grants a shared row lock ahead of a waiting exclusive one, so overlapping ticket writes could block
// a change of access indefinitely. These advisory locks on the panel are granted in order, before the row lock.
const SHARED_QUEUE_LOCK = db.raw('pg_advisory_xact_lock_shared(hashtext(panel_id::text))');
const EXCLUSIVE_QUEUE_LOCK = db.raw('pg_advisory_xact_lock(hashtext(panel_id::text))');

function queryVisibleProjects(connection, membership) {
  return connection('projects').modify(whereVisibleTo, membership, 'projects', 'id');
}

export function listVisibleProjects(connection, membership, { workspaceId, archived }) {
  const query = queryVisibleProjects(connection, membership).where({ archived });
  if (workspaceId) query.where({ workspaceId });
  return query.select(PROJECT_COLUMNS).orderBy('createdAt', 'desc').modify(prepareStatement);
}

export function findVisibleProject(connection, membership, projectId) {
  return queryVisibleProjects(connection, membership)
    .where('id', projectId)
    .first(PROJECT_COLUMNS)
    .modify(prepareStatement);
}

export function findVisibleProjectId(connection, membership, projectId) {
  return queryVisibleProjects(connection, membership)
    .where('id', projectId)
    .first('id')
    .modify(prepareStatement);
}

function queryArchivedFlag(transaction, projectId) {
  return transaction('projects').where('id', projectId).first('archived').modify(prepareStatement);
}

/** Conflicts only with an exclusive lock. `FOR SHARE` would deadlock two holders that update the counters. */
export function lockProjectShared(transaction, projectId) {
  return queryArchivedFlag(transaction, projectId).select(SHARED_QUEUE_LOCK).forKeyShare();
}

/** Conflicts with itself and with an exclusive lock. */
export function lockProject(transaction, projectId) {
  return queryArchivedFlag(transaction, projectId).forNoKeyUpdate();
}

/** Waits for every write to the projects that match `conditions`, and blocks new ones. */
export async function lockProjectsExclusively(transaction, conditions) {
  await transaction('projects')
    .where(conditions)
    .select('id', EXCLUSIVE_QUEUE_LOCK)
    .orderBy('id')
    .forUpdate();
}

export async function insertProject(transaction, project) {
  await transaction('projects').insert(project);
}

export async function updateProject(transaction, projectId, changes) {
  const row = { ...changes };
  if ('archived' in changes) row.archivedAt = changes.archived ? getDatabaseTime() : null;
  await transaction('projects').where('id', projectId).update(row);
}

export async function incrementTicketCounters(transaction, projectId, { openCount, doneCount }) {
  await transaction('projects')
    .where('id', projectId)
    .increment({ openCount, doneCount })
    .modify(prepareStatement);
}

export async function replaceProjectClients(transaction, project, clientIds) {
  await transaction('projectClients').where('projectId', project.id).delete();
  if (clientIds.length === 0) return;
  await transaction('projectClients').insert(
    clientIds.map((userId) => ({ panelId: project.panelId, projectId: project.id, userId })),
  );
}

export async function deleteProject(transaction, projectId) {
  await transaction('projects').where('id', projectId).delete();
}
