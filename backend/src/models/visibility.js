import { getCommentReaderRoles, isStaff } from '@kwitek/common';
import { db } from '../config/database.js';

const NOTE_READER_ROLES_SQL = `'{${getCommentReaderRoles({ isInternal: true })}}'`;

/** Limits `table` to the panel of `membership` and, for a client, to their projects. */
export function whereVisibleTo(query, membership, table, projectIdColumn = 'projectId') {
  query.where(`${table}.panelId`, membership.panelId);
  if (!isStaff(membership)) query.whereIn(`${table}.${projectIdColumn}`, membership.projectIds);
}

/** Limits `memberships` to the panel and, for a client, to staff and the clients of shared projects. */
export function whereMemberVisibleTo(query, membership) {
  query.where('memberships.panelId', membership.panelId);
  if (isStaff(membership)) return;

  const sharedProjectClientIds = db('projectClients')
    .modify(whereVisibleTo, membership, 'projectClients')
    .select('userId');
  query.where((member) =>
    member
      .whereNot('memberships.role', 'client')
      .orWhere('memberships.userId', membership.userId)
      .orWhereIn('memberships.userId', sharedProjectClientIds),
  );
}

/**
 * Returns the SQL condition that the `memberships` row in scope may read a project. `projectIdSql` is a
 * column name or a placeholder; when its value is null, only staff match.
 */
export function buildProjectAccessSql(projectIdSql) {
  return `(memberships.role <> 'client' or exists (
    select from project_clients
    where project_clients.user_id = memberships.user_id and project_clients.project_id = ${projectIdSql}
  ))`;
}

/** Returns the SQL condition that the role in `roleSql` may read the `comments` row in scope. */
export function buildCommentAccessSql(roleSql) {
  return `(not comments.is_internal or ${roleSql} = any(${NOTE_READER_ROLES_SQL}))`;
}

/** Returns the same condition for the comment that a row of `table` references. It holds if there is none. */
export function buildCommentReferenceAccessSql(table, roleSql) {
  return `coalesce((select ${buildCommentAccessSql(roleSql)} from comments where id = ${table}.comment_id), true)`;
}

/** Returns the SQL condition that the `memberships` row in scope may read what a row of `table` quotes. */
export function buildNotificationAccessSql(table) {
  // This template references no project, because it must stay readable after the project is deleted.
  const isProjectCancellationSql = `${table}.template = 'project_meetings_cancelled'`;
  return `(${isProjectCancellationSql} or ${buildProjectAccessSql(`${table}.project_id`)})
    and ${buildCommentReferenceAccessSql(table, 'memberships.role')}
    and (memberships.role <> 'client' or ${table}.meeting_id is null or exists (
      select from meeting_participants where (meeting_id, user_id) = (${table}.meeting_id, memberships.user_id)
    ))`;
}
