import { db } from '../config/database.js';

/** Take it after the panel, project and record locks. */
export async function lockMailQuota(transaction, panelId) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`mail-quota:${panelId}`]);
}

export async function isOwnerEmailVerified(connection, panelId) {
  const owner = await connection('users')
    .where('id', db('panels').where('id', panelId).select('ownerId'))
    .first('isEmailVerified');
  return owner.isEmailVerified;
}

export function countReservationsSince(connection, { panelId, email }, cutoff) {
  return connection('mailReservations')
    .where({ panelId })
    .where('createdAt', '>', cutoff)
    .first(
      db.raw('count(*)::integer as panel_count'),
      db.raw('count(*) filter (where email = ?)::integer as address_count', [email]),
    );
}

export async function insertReservation(transaction, { panelId, email }) {
  await transaction('mailReservations').insert({ panelId, email });
}

export async function deleteReservationsBefore(connection, cutoff) {
  await connection('mailReservations').where('createdAt', '<=', cutoff).delete();
}
