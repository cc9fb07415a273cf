import { db } from '../config/database.js';
import { selectPhotoUrl } from './media.model.js';
import { selectLastCallUrl, selectUpcomingMeetingCount } from './meeting.model.js';
import { selectIsMuted } from './projectMute.model.js';
import { getDatabaseTime, runLongStatement, runPreparedSql } from './query.js';
import { buildProjectAccessSql, whereVisibleTo } from './visibility.js';

const PROJECT_COLUMNS = [
  'id',
  'panelId',
  'workspaceId',
  'name',
  selectPhotoUrl('projects', 'coverUrl'),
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

function queryVisibleProjects(connection, membership) {
  return connection('projects').modify(whereVisibleTo, membership, 'projects', 'id');
}

export function listVisibleProjects(connection, membership, { workspaceId, archived }) {
  const query = queryVisibleProjects(connection, membership).where({ archived });
  if (workspaceId) query.where({ workspaceId });
  return query.select(...PROJECT_COLUMNS, selectIsMuted(membership)).orderBy('createdAt', 'desc');
}

export function findVisibleProject(connection, membership, projectId) {
  return queryVisibleProjects(connection, membership)
    .where('id', projectId)
    .first(
      ...PROJECT_COLUMNS,
      selectIsMuted(membership),
      selectUpcomingMeetingCount(membership),
      selectLastCallUrl(membership),
    );
}

/** Returns the user's stored `role` and the project's `archived` flag, if the user may read the project. */
export async function findProjectAccess(connection, { panelId, userId }, projectId) {
  const [access] = await runPreparedSql(
    connection,
    `select role, archived from projects join memberships using (panel_id)
    where projects.id = ? and panel_id = ? and user_id = ? and ${buildProjectAccessSql('projects.id')}`,
    [projectId, panelId, userId],
  );
  return access;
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
  await runPreparedSql(
    transaction,
    'update projects set open_count = open_count + ?, done_count = done_count + ? where id = ?',
    [openCount, doneCount, projectId],
  );
}

export async function replaceProjectClients(transaction, project, clientIds) {
  await transaction('projectClients').where('projectId', project.id).delete();
  if (clientIds.length === 0) return;
  await transaction('projectClients').insert(
    clientIds.map((userId) => ({ panelId: project.panelId, projectId: project.id, userId })),
  );
}

export async function deleteProject(transaction, projectId) {
  await runLongStatement(transaction, transaction('projects').where('id', projectId).delete());
}
