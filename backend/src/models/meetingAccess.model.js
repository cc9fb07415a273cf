import { db } from '../config/database.js';
import { buildProjectAccessSql } from './visibility.js';

function queryInaccessibleUpcomingMeetings(connection, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildProjectAccessSql('meetings.project_id'));
  return connection('meetings')
    .where('meetings.panelId', panelId)
    .where('endAt', '>', db.fn.now())
    .whereNotExists(readers);
}

/** Lists the upcoming meetings that the user takes part in but may not read. An archived project has none. */
export function listInaccessibleMeetings(connection, member) {
  return queryInaccessibleUpcomingMeetings(connection, member)
    .join('meetingParticipants', 'meetingId', 'meetings.id')
    .leftJoin('projects', 'projects.id', 'meetings.projectId')
    .where('userId', member.userId)
    .whereRaw('projects.archived is not true')
    .select('meetings.id', 'seriesId', 'title', 'startAt', 'endAt')
    .orderBy(['startAt', 'meetings.id']);
}

export async function deleteInaccessibleParticipations(transaction, member) {
  const meetingIds = queryInaccessibleUpcomingMeetings(db, member).select('id');
  await transaction('meetingParticipants')
    .where('userId', member.userId)
    .whereIn('meetingId', meetingIds)
    .delete();
}

/** Returns those of `meetingIds` that the user takes part in. */
export function listParticipatingMeetingIds(connection, userId, meetingIds) {
  return connection('meetingParticipants')
    .where({ userId })
    .whereIn('meetingId', meetingIds)
    .pluck('meeting_id');
}
