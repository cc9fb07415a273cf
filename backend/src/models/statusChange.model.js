import { runPreparedSql, selectPerson } from './query.js';

export function listStatusChanges(connection, ticketId) {
  return connection('statusChanges')
    .where({ ticketId })
    .select('id', 'ticketId', 'fromStatus as from', 'toStatus as to', 'byId', 'createdAt as at')
    .select(selectPerson('statusChanges.byId', 'by'))
    .orderBy('createdAt', 'desc');
}

/** Returns the instant of the change. */
export async function insertStatusChange(transaction, statusChange) {
  const [{ createdAt }] = await runPreparedSql(
    transaction,
    `insert into status_changes (ticket_id, from_status, to_status, by_id)
    values (:ticketId, :fromStatus, :toStatus, :byId) returning created_at`,
    statusChange,
  );
  return createdAt;
}
