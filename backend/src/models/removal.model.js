import { db } from '../config/database.js';

/** Call it before deleting the membership, which cascades to the sessions. */
export async function saveRemoval(transaction, { panelId, userId }) {
  await transaction('memberRemovals')
    .insert({
      userId,
      panelId,
      panelName: db('panels').where('id', panelId).select('name'),
      sessionIds: db.raw('array?', [db('sessions').where({ panelId, userId }).select('id')]),
    })
    .onConflict('userId')
    .merge();
}

/** Selects the `details` of the error that reports the removal. */
function selectErrorDetails(connection) {
  return connection('memberRemovals').first(db.raw("'removed' as reason"), 'panelName');
}

export function findRemovalOfUser(connection, userId) {
  return selectErrorDetails(connection).where({ userId });
}

export function findRemovalOfSession(connection, sessionId) {
  return selectErrorDetails(connection).whereRaw('session_ids @> ?', [[sessionId]]);
}

export async function deleteRemoval(transaction, userId) {
  await transaction('memberRemovals').where({ userId }).delete();
}
