import { isStaff, MAX_MEETING_DAYS } from '@kwitek/common';
import { addHours } from 'date-fns/addHours';
import { pick } from 'es-toolkit';
import { db } from '../config/database.js';
import { selectFollowUpTickets } from './followUp.model.js';
import { selectPerson } from './query.js';
import { buildProjectAccessSql, whereVisibleTo } from './visibility.js';

const SUMMARY_EXCERPT_LENGTH = 300;

const EDITABLE_COLUMNS = [
  'projectId',
  'title',
  'startAt',
  'endAt',
  'timeZone',
  'reminderMinutes',
  'location',
  'callUrl',
  'notes',
  'summary',
];
const KEY_COLUMNS = ['id', 'panelId', 'organizerId', 'seriesId'];

const SHARED_COLUMNS = [
  ...KEY_COLUMNS,
  ...EDITABLE_COLUMNS,
  db.raw(`case when series_id is not null then json_build_object(
    'frequency', frequency, 'occurrenceCount', occurrence_count, 'occurrenceNumber', occurrence_number
  ) end as recurrence`),
  db.raw(`array(
    select user_id from meeting_participants where meeting_id = meetings.id order by position
  ) as participant_ids`),
  db.raw(`array(
    select ticket_id from meeting_tickets where meeting_id = meetings.id order by position
  ) as ticket_ids`),
];

const OCCURRENCE_COLUMNS = [...SHARED_COLUMNS, 'guestEmails'];

const STAFF_COLUMNS = [
  'guestEmails',
  db.raw(`to_json(array(
    select json_build_object('email', email, 'mailStatus', status) from guest_mails
    where meeting_id = meetings.id and email = any(guest_emails) order by array_position(guest_emails, email)
  )) as guests`),
];

const MEETING_COLUMNS = [
  ...SHARED_COLUMNS,
  db.raw('cardinality(guest_emails) as guest_count'),
  selectPerson('meetings.summaryAuthorId', 'summaryAuthor'),
  db.raw('(select name from projects where projects.id = meetings.project_id) as project_name'),
  db.raw(`to_json(array(
    select json_build_object('user', person, 'rsvpStatus', rsvp_status)
    from meeting_participants join people on people.id = user_id
    where meeting_id = meetings.id order by position
  )) as participants`),
  db.raw(`to_json(array(
    select json_build_object('id', tickets.id, 'number', number, 'title', tickets.title, 'status', status)
    from meeting_tickets join tickets on tickets.id = ticket_id
    where meeting_id = meetings.id order by position
  )) as tickets`),
];

// Both give the effective values for the `meeting_participants` and `meetings` rows in scope.
export const REMINDER_MINUTES_SQL =
  'coalesce(meeting_participants.reminder_minutes, meetings.reminder_minutes)';
export const ATTENDANCE_SQL = `json_build_object(
  'rsvpStatus', rsvp_status,
  'reminderMinutes', ${REMINDER_MINUTES_SQL},
  'syncToDevice', coalesce(
    sync_to_device, (select sync_all_meetings from users where users.id = meeting_participants.user_id)
  )
)`;

function queryOwnParticipation(membership) {
  return db('meetingParticipants').whereRaw('meeting_id = meetings.id').where('userId', membership.userId);
}

export function queryVisibleMeetings(connection, membership) {
  const query = connection('meetings').modify(whereVisibleTo, membership, 'meetings');
  return isStaff(membership) ? query : query.whereExists(queryOwnParticipation(membership));
}

/** `to` is exclusive. The limit on a meeting's duration bounds the index range on both sides. */
export function whereOverlaps(query, from, to) {
  query
    .where('meetings.startAt', '<', to)
    .where('meetings.endAt', '>', from)
    .where('meetings.endAt', '<', addHours(to, MAX_MEETING_DAYS * 24));
}

export function findVisibleMeeting(connection, membership, meetingId) {
  const attendance = queryOwnParticipation(membership).select(db.raw(ATTENDANCE_SQL)).as('attendance');
  const ownReminderMinutes = queryOwnParticipation(membership)
    .select('reminderMinutes')
    .as('ownReminderMinutes');
  const staffColumns = isStaff(membership) ? STAFF_COLUMNS : [];
  return queryVisibleMeetings(connection, membership)
    .where('id', meetingId)
    .first(
      ...MEETING_COLUMNS,
      ...staffColumns,
      attendance,
      ownReminderMinutes,
      selectFollowUpTickets(membership),
    );
}

/** Returns `meeting` and, for the scope `following`, the later occurrences of its series, in series order. */
export function listVisibleOccurrences(connection, membership, meeting, scope) {
  const query = queryVisibleMeetings(connection, membership).select(...OCCURRENCE_COLUMNS, 'seriesStartAt');
  if (scope === 'this' || !meeting.seriesId) return query.where('id', meeting.id);
  return query
    .where('seriesId', meeting.seriesId)
    .where('occurrenceNumber', '>=', meeting.recurrence.occurrenceNumber)
    .orderBy('occurrenceNumber');
}

/** Locks every occurrence of the meeting's series, because a write to one of them can concern the others. */
export async function lockSeries(transaction, { id, seriesId }) {
  await transaction('meetings')
    .where(seriesId ? { seriesId } : { id })
    .select('id')
    .orderBy('id')
    .forNoKeyUpdate();
}

/** Lists the meetings that have the ticket on their agenda or among their follow-up tickets. */
export function listTicketMeetings(connection, membership, { ticketId, includeEnded }) {
  const queryLinks = (table) => db(table).where({ ticketId }).select('meetingId');
  const query = queryVisibleMeetings(connection, membership)
    .whereIn('id', queryLinks('meetingTickets').unionAll(queryLinks('followUpTickets')))
    .select('id', 'title', 'startAt', 'endAt', 'seriesId')
    .orderBy(['startAt', 'id']);
  return includeEnded
    ? query.select(db.raw(`left(summary, ${SUMMARY_EXCERPT_LENGTH}) as summary_excerpt`))
    : query.where('endAt', '>', db.fn.now());
}

export function listUpcomingProjectMeetings(connection, projectId) {
  return connection('meetings')
    .where({ projectId })
    .where('endAt', '>', db.fn.now())
    .select(OCCURRENCE_COLUMNS)
    .orderBy(['startAt', 'id']);
}

/** Counts what `membership` may see of the `projects` row in scope. */
export function selectUpcomingMeetingCount(membership) {
  return queryVisibleMeetings(db, membership)
    .whereRaw('meetings.project_id = projects.id')
    .where('endAt', '>', db.fn.now())
    .select(db.raw('count(*)::integer'))
    .as('upcomingMeetingCount');
}

/** Selects the call link of the latest meeting that `membership` may see of the `projects` row in scope. */
export function selectLastCallUrl(membership) {
  return queryVisibleMeetings(db, membership)
    .whereRaw('meetings.project_id = projects.id')
    .whereNotNull('callUrl')
    .orderBy('endAt', 'desc')
    .limit(1)
    .select('callUrl')
    .as('lastCallUrl');
}

/** Inserts or updates all of `meetings` in one statement. */
export async function saveMeetings(transaction, meetings) {
  const updatedColumns = [...EDITABLE_COLUMNS, 'seriesStartAt', 'guestEmails'];
  const rows = meetings.map((meeting) => ({
    ...pick(meeting, [...KEY_COLUMNS, ...updatedColumns]),
    ...meeting.recurrence,
  }));
  await transaction('meetings').insert(rows).onConflict('id').merge(updatedColumns);
}

/** Points each invitation to `meeting` at the next upcoming occurrence that the recipient takes part in. */
export async function moveInvitationsToNextOccurrence(transaction, { id, seriesId, recurrence }) {
  await transaction.raw(
    `update notifications
    set meeting_id = next.id, target_id = next.id, project_id = next.project_id,
      params = jsonb_build_object(
        'title', next.title,
        'startAt', to_char(next.start_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      )
    from (
      select distinct on (user_id) user_id, meetings.id, project_id, title, start_at
      from meetings
      join meeting_participants on meeting_id = meetings.id
      join memberships using (panel_id, user_id)
      where series_id = ? and occurrence_number > ? and end_at > now()
        and ${buildProjectAccessSql('meetings.project_id')}
      order by user_id, occurrence_number
    ) as next
    where meeting_id = ? and template = 'meeting_invited' and notifications.user_id = next.user_id`,
    [seriesId, recurrence.occurrenceNumber, id],
  );
}

export async function deleteMeetings(transaction, meetingIds) {
  await transaction('meetings').whereIn('id', meetingIds).delete();
}

/** Ends the series at its last remaining occurrence. */
export async function updateOccurrenceCount(transaction, seriesId) {
  const lastNumber = db('meetings').where({ seriesId }).max('occurrenceNumber');
  await transaction('meetings')
    .where({ seriesId })
    .where('occurrenceCount', '>', lastNumber)
    .update({ occurrenceCount: lastNumber });
}

export async function moveNotificationsToProject(transaction, meetingIds, projectId) {
  if (meetingIds.length === 0) return;
  await transaction('notifications').whereIn('meetingId', meetingIds).update({ projectId });
}
