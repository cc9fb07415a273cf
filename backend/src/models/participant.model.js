import { compact } from 'es-toolkit';
import { db } from '../config/database.js';
import { ATTENDANCE_SQL, whereOverlaps } from './meeting.model.js';
import { selectPerson } from './query.js';
import { buildProjectAccessSql, whereVisibleTo } from './visibility.js';

const WHOLE_NOTES_COUNT = 200;
const SHORTENED_NOTES_LENGTH = 300;

// Each occurrence of a series repeats its notes, so only the meetings nearest to now carry long ones whole.
const BOUNDED_NOTES_SQL = `case
  when row_number() over (order by abs(extract(epoch from start_at - now())), meetings.id) > ${WHOLE_NOTES_COUNT}
    and length(left(notes, ${SHORTENED_NOTES_LENGTH + 1})) > ${SHORTENED_NOTES_LENGTH}
  then left(notes, ${SHORTENED_NOTES_LENGTH}) || '…'
  else notes
end`;

const ATTENDED_MEETING_COLUMNS = [
  ...[
    'id',
    'panelId',
    'projectId',
    'title',
    'startAt',
    'endAt',
    'timeZone',
    'location',
    'callUrl',
    'seriesId',
    'reminderMinutes',
  ].map((column) => `meetings.${column}`),
  'projects.name as projectName',
  db.raw(`${BOUNDED_NOTES_SQL} as notes`),
  db.raw(`${ATTENDANCE_SQL} as attendance`),
];

/** One row per meeting and participant who has not declined it and may still see it. */
export function queryAttendees(connection) {
  return connection('meetings')
    .join('meetingParticipants', 'meetingParticipants.meetingId', 'meetings.id')
    .join('memberships', {
      'memberships.panelId': 'meetings.panelId',
      'memberships.userId': 'meetingParticipants.userId',
    })
    .whereRaw("rsvp_status is distinct from 'declined'")
    .whereRaw(buildProjectAccessSql('meetings.project_id'));
}

/** Covers all of the user's panels. An archived project keeps the meetings that ended before its archival. */
export function listAttendedMeetings(connection, userId, windowStart) {
  return queryAttendees(connection)
    .leftJoin('projects', 'projects.id', 'meetings.projectId')
    .where('memberships.userId', userId)
    .where('endAt', '>', windowStart)
    .whereRaw('(projects.archived is not true or end_at <= projects.archived_at)')
    .select(ATTENDED_MEETING_COLUMNS)
    .orderBy(['startAt', 'meetings.id']);
}

/** Returns `{userId, meetingCount}` for the panel's meetings that end after `windowStart`, declined or not. */
export function countMeetingsByUser(connection, { panelId, userIds, windowStart }) {
  return connection('meetings')
    .join('meetingParticipants', 'meetingId', 'meetings.id')
    .where({ panelId })
    .where('endAt', '>', windowStart)
    .whereIn('userId', userIds)
    .groupBy('userId')
    .select('userId', db.raw('count(*)::integer as meeting_count'));
}

export async function listFutureAttendeeIds(connection, projectId) {
  const attendees = await queryAttendees(connection)
    .where({ projectId })
    .where('endAt', '>', db.fn.now())
    .distinct('memberships.userId');
  return attendees.map(({ userId }) => userId);
}

/** `intervals` are in ascending order. The first one's start bounds the index range of a long series. */
function whereOverlapsAny(query, intervals) {
  query.where('meetings.endAt', '>', intervals[0].startAt).where((alternatives) => {
    for (const { startAt, endAt } of intervals) {
      alternatives.orWhere((group) => whereOverlaps(group, startAt, endAt));
    }
  });
}

/** A CTE of the few overlapping meetings shadows the table, so that no join reads the panel's history. */
export function listConflicts(connection, membership, { intervals, participantIds }) {
  const overlappingMeetings = db('meetings')
    .modify(whereVisibleTo, membership, 'meetings')
    .modify(whereOverlapsAny, intervals)
    .whereNotIn('id', compact(intervals.map((interval) => interval.meetingId)));

  return queryAttendees(connection)
    .withMaterialized('meetings', overlappingMeetings)
    .leftJoin('projects', 'projects.id', 'meetings.projectId')
    .whereIn('memberships.userId', participantIds)
    .whereRaw('projects.archived is not true')
    .select(selectPerson('memberships.userId', 'user'), 'meetingId', 'title', 'startAt', 'endAt')
    .orderBy(['startAt', 'meetingId', 'position']);
}

/** `userIds` must be distinct. Only staff may join when `projectId` is null. */
export async function haveProjectAccess(connection, { panelId, projectId }, userIds) {
  const members = await connection('memberships')
    .where({ panelId })
    .whereIn('userId', userIds)
    .whereRaw(buildProjectAccessSql('?'), [projectId])
    .select('id');
  return members.length === userIds.length;
}

/**
 * Stores the `participantIds` of each of `meetings`. Keeps the attendance of retained participants, and deletes
 * the notifications of removed ones.
 */
export async function replaceParticipants(transaction, meetings) {
  if (meetings.length === 0) return;

  const lists = db.raw('jsonb_to_recordset(?) as lists (id uuid, ids uuid[])', [
    JSON.stringify(meetings.map(({ id, participantIds }) => ({ id, ids: participantIds }))),
  ]);
  for (const table of ['meetingParticipants', 'notifications']) {
    await transaction.raw('delete from ?? using ? where meeting_id = lists.id and user_id <> all(ids)', [
      table,
      lists,
    ]);
  }
  await transaction.raw(
    `insert into meeting_participants (meeting_id, user_id, position)
    select lists.id, items.* from ?, unnest(ids) with ordinality as items
    on conflict (meeting_id, user_id) do update set position = excluded.position`,
    [lists],
  );
}

export async function updateAttendance(transaction, meetingIds, userId, changes) {
  await transaction('meetingParticipants').whereIn('meetingId', meetingIds).where({ userId }).update(changes);
}

export async function listDeclinedMeetingIds(connection, meetingIds, userId) {
  const rows = await connection('meetingParticipants')
    .whereIn('meetingId', meetingIds)
    .where({ userId, rsvpStatus: 'declined' })
    .select('meetingId');
  return rows.map((row) => row.meetingId);
}

export async function resetOtherRsvps(transaction, meetingIds, userId) {
  await transaction('meetingParticipants')
    .whereIn('meetingId', meetingIds)
    .whereNot({ userId })
    .update({ rsvpStatus: null });
}

/** Call it when the user turns `syncAllMeetings` on, so that the setting covers every meeting. */
export async function clearSyncOptOuts(transaction, userId) {
  await transaction('meetingParticipants')
    .where({ userId, syncToDevice: false })
    .update({ syncToDevice: null });
}
