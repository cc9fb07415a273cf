import { db } from '../config/database.js';
import { getDatabaseTime } from './query.js';

// A staff comment ends a wait for staff, and a client's later comment starts a new one. No event before such a
// pair affects the result, so a replay may begin at the latest pair that stays in the thread.
const REPLAY_START_SQL = `
  select coalesce(max(created_at), '-infinity') from comments
  where ticket_id = :ticketId and id <> :commentId and not is_from_client and not is_internal and created_at < (
    select max(created_at) from comments
    where ticket_id = :ticketId and id <> :commentId and is_from_client and sign_off is distinct from 'accepted'
  )`;

const LIST_EVENTS_SQL = `
  select id, at, event, exists (
    select from approvals where ticket_id = :ticketId and tstzrange(created_at, decided_at) @> at
  ) as has_pending_approval
  from (
    select id, created_at as at, jsonb_build_object('isFromClient', is_from_client) as event
    from tickets where id = :ticketId
    union all
    select id, created_at, jsonb_build_object(
      'isFromClient', is_from_client, 'isComment', true, 'isQuestion', is_question, 'signOff', sign_off
    )
    from comments where ticket_id = :ticketId and not is_internal
    union all
    select id, created_at, jsonb_build_object('fromStatus', from_status, 'toStatus', to_status)
    from status_changes where ticket_id = :ticketId
    union all
    select id, created_at, jsonb_build_object('isQuestion', true) from approvals where ticket_id = :ticketId
    union all
    select id, decided_at,
      jsonb_build_object('isFromClient', status <> 'withdrawn', 'isWithdrawal', status = 'withdrawn')
    from approvals where ticket_id = :ticketId and status <> 'pending'
  ) as events
  where at > (select coalesce(checkpoint_at, '-infinity') from tickets where id = :ticketId)
    and at >= (${REPLAY_START_SQL})
  order by at`;

// A ticket or project that is locked for a write is left to the next scan.
const CLAIM_REMINDERS_SQL = `
  with due as (
    select id from tickets
    where awaiting_party = 'client' and (awaiting_reminded_at >= awaiting_since) is not true
      and awaiting_since <= :latestSince
      and exists (select from projects where id = tickets.project_id and not archived for key share skip locked)
    for no key update skip locked
  )
  update tickets set awaiting_reminded_at = clock_timestamp() where id in (select id from due)
  returning id, panel_id, project_id, (
    select user_id from project_clients where (project_id, user_id) = (tickets.project_id, tickets.requester_id)
  ) as requester_id`;

/** Call it after an event that `listReplayEvents` cannot list, so that no replay undoes that event. */
export async function saveCheckpoint(transaction, ticketId) {
  await transaction('tickets')
    .where('id', ticketId)
    .update({
      checkpointParty: db.ref('awaitingParty'),
      checkpointSince: db.ref('awaitingSince'),
      checkpointAt: getDatabaseTime(),
    });
}

export async function clearWaitsWithoutClient(transaction, panelId) {
  await transaction('tickets')
    .where({ panelId, awaitingParty: 'client' })
    .whereNotExists(db('projectClients').whereRaw('project_id = tickets.project_id'))
    .update({
      awaitingParty: null,
      awaitingSince: null,
      checkpointParty: null,
      checkpointSince: null,
      checkpointAt: getDatabaseTime(),
    });
}

export function findCheckpoint(connection, ticketId) {
  return connection('tickets')
    .where('id', ticketId)
    .first('checkpointParty as awaitingParty', 'checkpointSince as awaitingSince');
}

/** Returns the events that decide the wait both with and without `commentId`. Each has the `id` of its record. */
export async function listReplayEvents(connection, ticketId, commentId) {
  const rows = await connection.raw(LIST_EVENTS_SQL, { ticketId, commentId });
  return rows.map(({ event, ...columns }) => ({ ...columns, ...event }));
}

/**
 * Marks and returns the tickets that have awaited a client since `latestSince` or longer without a reminder.
 * `requesterId` is null unless the requester is still a client of the project.
 */
export function claimClientReminders(transaction, latestSince) {
  return transaction.raw(CLAIM_REMINDERS_SQL, { latestSince });
}
