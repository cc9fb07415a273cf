// A project's lock is an advisory one, because PostgreSQL grants those in the order of the requests. It grants a
// shared row lock ahead of a waiting exclusive one, so overlapping comments could delay an archival forever.
import { db } from '../config/database.js';
import { prepareStatement } from './query.js';
import { whereVisibleTo } from './visibility.js';

const LOCK_KEY_SQL = 'hashtextextended(??::text, 0)';

/** Locks the project of the row `id` in `table` and returns `{projectId}`, if `membership` may read that row. */
export function lockProjectShared(transaction, membership, table, id) {
  const projectIdColumn = table === 'projects' ? 'id' : 'projectId';
  return transaction(table)
    .modify(whereVisibleTo, membership, table, projectIdColumn)
    .where({ id })
    .first(
      { projectId: projectIdColumn },
      db.raw(`pg_advisory_xact_lock_shared(${LOCK_KEY_SQL})`, [projectIdColumn]),
    )
    .modify(prepareStatement);
}

/** Also locks the rows of the projects that match `conditions`, which makes the reminder scan skip them. */
export async function lockProjectsExclusively(transaction, conditions) {
  const projects = transaction('projects').where(conditions).orderBy('id');
  await projects.clone().select(db.raw(`pg_advisory_xact_lock(${LOCK_KEY_SQL})`, ['id']));
  await projects.clone().select('id').forUpdate();
}

/** Makes concurrent writes count their participants' meetings one at a time. */
export async function lockMeetingCounts(transaction, panelId) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`meetings ${panelId}`]);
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
