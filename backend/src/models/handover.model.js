// Each statement moves the work of the member `{panelId, userId}` to `successorId`.
import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { db } from '../config/database.js';
import { getDatabaseTime } from './query.js';

function queryFutureMeetings(connection, panelId) {
  return connection('meetings').where({ panelId }).where('endAt', '>', db.fn.now());
}

/** Returns the number of tickets. `successorId` can be null. Their history names `actorId` as the author. */
export async function reassignOpenTickets(transaction, { panelId, userId }, successorId, actorId) {
  const reassignment = db('tickets')
    .where({ panelId, assigneeId: userId })
    .whereIn('status', OPEN_TICKET_STATUSES)
    .update({ assigneeId: successorId, updatedAt: getDatabaseTime() })
    .returning('id');
  const fieldChanges = await transaction.raw(
    `with reassigned as (?)
    insert into field_changes (ticket_id, field, from_value, to_value, by_id)
    select id, 'assigneeId', ?, ?, ? from reassigned
    returning id`,
    [reassignment, userId, successorId, actorId],
  );
  return fieldChanges.length;
}

export async function replaceOrganizer(transaction, { panelId, userId }, successorId) {
  await queryFutureMeetings(transaction, panelId)
    .where('organizerId', userId)
    .update({ organizerId: successorId });
}

/** Returns the number of meetings. Clears the successor's earlier decline, which would suppress the reminder. */
export async function copyParticipations(transaction, { panelId, userId }, successorId) {
  const participations = await transaction.raw(
    `insert into meeting_participants (meeting_id, user_id, position)
    select meeting_id, ?, position from meeting_participants where user_id = ? and meeting_id in ?
    on conflict (meeting_id, user_id)
      do update set rsvp_status = nullif(meeting_participants.rsvp_status, 'declined')
    returning meeting_id`,
    [successorId, userId, queryFutureMeetings(db, panelId).select('id')],
  );
  return participations.length;
}
