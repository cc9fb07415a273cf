// Statements that bring a panel's data in line with the current memberships and grants of `userIds`.
import { OPEN_TICKET_STATUSES, STAFF_ROLES } from '@kwitek/common';
import { db } from '../config/database.js';
import { getDatabaseTime } from './query.js';
import { buildProjectAccessSql } from './visibility.js';

// The predicate of `notifications_staff_only_idx`.
const IS_STAFF_ONLY_SQL = "(template = 'internal_note' or project_id is null)";

/** Two statements, so that each finds its rows by index and neither reads a client's whole history. */
export async function deleteInaccessibleNotifications(transaction, panelId, userIds) {
  const clients = db('memberships')
    .where({ 'memberships.panelId': panelId, role: 'client' })
    .whereIn('userId', userIds)
    .select('userId');
  const missingGrants = clients
    .clone()
    .join('projects', 'projects.panelId', 'memberships.panelId')
    .whereRaw(`not ${buildProjectAccessSql('projects.id')}`)
    .select('projects.id');

  await transaction('notifications').whereIn(['userId', 'projectId'], missingGrants).delete();
  await transaction('notifications')
    .where({ panelId })
    .whereIn('userId', clients)
    .whereRaw(IS_STAFF_ONLY_SQL)
    .delete();
}

export function unassignOpenTicketsOfNonStaff(transaction, panelId, userIds) {
  return transaction('tickets')
    .where({ panelId })
    .whereIn('status', OPEN_TICKET_STATUSES)
    .whereIn('assigneeId', userIds)
    .whereNotIn(
      'assigneeId',
      db('memberships').where({ panelId }).whereIn('role', STAFF_ROLES).select('userId'),
    )
    .update({ assigneeId: null, updatedAt: getDatabaseTime() })
    .returning(['id', 'panelId', 'projectId']);
}

export async function deleteInaccessibleParticipations(transaction, panelId, userIds) {
  const rows = await transaction.raw(
    `delete from meeting_participants using meetings
    where meetings.id = meeting_participants.meeting_id and meetings.end_at > now()
      and meetings.panel_id = ? and meeting_participants.user_id = any(?)
      and not exists (
        select from memberships
        where memberships.panel_id = meetings.panel_id and memberships.user_id = meeting_participants.user_id
          and ${buildProjectAccessSql('meetings.project_id')}
      )
    returning meetings.id`,
    [panelId, userIds],
  );
  return rows.map((row) => row.id);
}

/** Returns `{id, panelId, projectId, participantIds}` for the future meetings of a project, or with `meetingIds`. */
export function listFutureMeetingAudiences(connection, { projectId, meetingIds }) {
  const query = connection('meetings').where('endAt', '>', db.fn.now());
  if (projectId) query.where({ projectId });
  if (meetingIds) query.whereRaw('id = any(?)', [meetingIds]);
  return query
    .select('id', 'panelId', 'projectId')
    .select(
      db.raw(
        'array(select user_id from meeting_participants where meeting_id = meetings.id) as participant_ids',
      ),
    );
}
