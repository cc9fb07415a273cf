// A project's lock is an advisory one, because PostgreSQL grants those in the order of the requests. It grants a
// shared row lock ahead of a waiting exclusive one, so overlapping comments could delay an archival forever.
import { db } from '../config/database.js';
import { prepareStatement } from './query.js';
import { whereVisibleTo } from './visibility.js';

const PROJECT_LOCK_KEY_SQL = 'hashtextextended(id::text, 0)';

/** Returns undefined, and locks nothing, if `membership` does not include the project. */
export function lockProjectShared(transaction, membership, projectId) {
  return transaction('projects')
    .modify(whereVisibleTo, membership, 'projects', 'id')
    .where('id', projectId)
    .first(db.raw(`pg_advisory_xact_lock_shared(${PROJECT_LOCK_KEY_SQL})`))
    .modify(prepareStatement);
}

/** Also locks the rows of the projects that match `conditions`, which makes the reminder scan skip them. */
export async function lockProjectsExclusively(transaction, conditions) {
  const projects = transaction('projects').where(conditions).orderBy('id');
  await projects.clone().select(db.raw(`pg_advisory_xact_lock(${PROJECT_LOCK_KEY_SQL})`));
  await projects.clone().select('id').forUpdate();
}

/** Makes concurrent writes count their participants' meetings one at a time. */
export async function lockMeetingCounts(transaction, panelId) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`meetings ${panelId}`]);
}

export function findRowProject(connection, membership, table, id) {
  return connection(table)
    .modify(whereVisibleTo, membership, table)
    .where({ id })
    .first('projectId')
    .modify(prepareStatement);
}

/** Read the record in a later statement: the subqueries of a statement that has waited see outdated rows. */
export async function lockRow(transaction, table, id) {
  await transaction(table).where({ id }).select('id').forNoKeyUpdate().modify(prepareStatement);
}

/** Like `lockRow`, but returns false and locks nothing if the row is not in the project. */
export async function lockProjectRow(transaction, table, { id, projectId }) {
  const rows = await transaction(table)
    .where({ id, projectId })
    .select('id')
    .forNoKeyUpdate()
    .modify(prepareStatement);
  return rows.length > 0;
}
