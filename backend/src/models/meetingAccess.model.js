import { db } from '../config/database.js';
import { buildProjectAccessSql } from './visibility.js';

/** Lists the upcoming meetings that the user takes part in but may not read. An archived project has none. */
export function listInaccessibleMeetings(connection, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildProjectAccessSql('meetings.project_id'));
  return connection('meetings')
    .join('meetingParticipants', 'meetingId', 'meetings.id')
    .leftJoin('projects', 'projects.id', 'meetings.projectId')
    .where({ 'meetings.panelId': panelId, userId })
    .where('endAt', '>', db.fn.now())
    .whereRaw('projects.archived is not true')
    .whereNotExists(readers)
    .select('meetings.id', 'seriesId', 'title', 'startAt', 'endAt')
    .orderBy(['startAt', 'meetings.id']);
}

/** Returns those of `meetingIds` that the user takes part in. */
export async function listJoinedMeetingIds(connection, userId, meetingIds) {
  const rows = await connection('meetingParticipants')
    .where({ userId })
    .whereIn('meetingId', meetingIds)
    .select('meetingId');
  return rows.map(({ meetingId }) => meetingId);
}
