import { MAX_MEETING_DAYS, OPEN_TICKET_STATUSES, REMINDER_MINUTES } from '@kwitek/common';
import { addMinutes } from 'date-fns/addMinutes';
import { db } from '../config/database.js';
import { REMINDER_MINUTES_SQL, whereOverlaps } from './meeting.model.js';
import { queryAttendees } from './participant.model.js';
import { buildProjectAccessSql } from './visibility.js';

const DEADLINE_OFFSET_MINUTES = [60, 24 * 60];
const MAX_MEETING_MINUTES = MAX_MEETING_DAYS * 24 * 60;

// The key share locks keep every referenced row until commit, so no concurrent delete can fail the scan.
// They skip exclusively locked rows. The sort gives concurrent scans one lock order.
const CLAIM_REMINDERS_SQL = `
  with due as (
    select * from (:candidates) as candidates
    where event_at - make_interval(mins => offset_minutes) < :dueBefore
      and not exists (
        select from sent_reminders as sent
        where (sent.event_at, sent.target_id, sent.user_id)
            = (candidates.event_at, candidates.target_id, candidates.user_id)
          and sent.offset_minutes <= candidates.offset_minutes
      )
      and (project_id is null or exists (
        select from projects where id = candidates.project_id and not archived for key share skip locked
      ))
    for key share skip locked
  ), claimed as (
    insert into sent_reminders (event_at, target_id, user_id, offset_minutes)
    select event_at, target_id, user_id, offset_minutes from due order by target_id, user_id
    on conflict do nothing
    returning target_id, user_id
  )
  select panel_id, project_id, target_id, event_at, offset_minutes, params, array_agg(user_id) as user_ids
  from due
  -- "is true" makes this a hash lookup. Planned as a join, it is a nested loop that grows quadratically.
  where ((target_id, user_id) in (select * from claimed)) is true
  group by panel_id, project_id, target_id, event_at, offset_minutes, params`;

/**
 * Records and returns the due reminders that were not sent yet, grouped by target and offset. A sent reminder
 * suppresses those with a larger offset. `candidates` selects one row per target and user, with
 * `panel_id, project_id, target_id, user_id, event_at, offset_minutes, params`.
 */
function claimReminders(transaction, candidates, { dueBefore }) {
  return transaction.raw(CLAIM_REMINDERS_SQL, { candidates, dueBefore });
}

/** Selects the smallest due offset only, and none that had already passed when the deadline was set. */
function selectDeadlineCandidates(deadlines, { now, dueBefore }) {
  return db(deadlines.as('deadlines'))
    .joinRaw(
      `cross join lateral (
        select offset_minutes from unnest(?::integer[]) as offset_minutes
        where event_at - make_interval(mins => offset_minutes) >= set_at
          and event_at - make_interval(mins => offset_minutes) < ?
        order by offset_minutes limit 1
      ) as offsets`,
      [DEADLINE_OFFSET_MINUTES, dueBefore],
    )
    .join('memberships', 'memberships.panelId', 'deadlines.panelId')
    .whereRaw(buildProjectAccessSql('deadlines.project_id'))
    .where('eventAt', '>', now)
    .where('eventAt', '<', addMinutes(dueBefore, Math.max(...DEADLINE_OFFSET_MINUTES)))
    .select('deadlines.*', 'offsetMinutes', 'memberships.userId');
}

export function claimMeetingReminders(transaction, scan) {
  const candidates = queryAttendees(db)
    .modify(whereOverlaps, scan.now, addMinutes(scan.dueBefore, Math.max(...REMINDER_MINUTES)))
    .select(
      'meetings.panelId',
      'projectId',
      'meetingId as targetId',
      'memberships.userId',
      'startAt as eventAt',
    )
    .select(
      db.raw(`${REMINDER_MINUTES_SQL} as offset_minutes, jsonb_build_object('title', title) as params`),
    );
  return claimReminders(transaction, candidates, scan);
}

export function claimTicketReminders(transaction, scan) {
  const deadlines = db('tickets')
    .whereIn('status', OPEN_TICKET_STATUSES)
    .select('panelId', 'projectId', 'id as targetId', 'dueAt as eventAt', 'dueSetAt as setAt')
    .select(db.raw('null::jsonb as params'));
  return claimReminders(transaction, selectDeadlineCandidates(deadlines, scan), scan);
}

export function claimGoalReminders(transaction, scan) {
  const deadlines = db('goals')
    .whereRaw('not done')
    .select('panelId', 'projectId', 'id as targetId', 'deadline as eventAt', 'deadlineSetAt as setAt')
    .select(db.raw("jsonb_build_object('title', title) as params"));
  return claimReminders(transaction, selectDeadlineCandidates(deadlines, scan), scan);
}

/** Deletes the rows whose meeting has ended or whose deadline has passed. */
export async function deleteExpiredSentReminders(connection, now) {
  await connection('sentReminders').where('eventAt', '<', addMinutes(now, -MAX_MEETING_MINUTES)).delete();
}
