import { isStaff } from '@kwitek/common';
import { db } from '../config/database.js';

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
