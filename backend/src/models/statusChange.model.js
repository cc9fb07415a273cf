import { prepareStatement, selectPerson } from './query.js';

export function listStatusChanges(connection, ticketId) {
  return connection('statusChanges')
    .where({ ticketId })
    .select('id', 'ticketId', 'fromStatus as from', 'toStatus as to', 'byId', 'createdAt as at')
    .select(selectPerson('statusChanges.byId', 'by'))
    .orderBy('createdAt', 'desc');
}

/** Returns the instant of the change. */
export async function insertStatusChange(transaction, statusChange) {
  const [{ createdAt }] = await transaction('statusChanges')
    .insert(statusChange)
    .returning('createdAt')
    .modify(prepareStatement);
  return createdAt;
}
