// Statements that bring a panel's data in line with the current memberships and grants of `userIds`.
import { OPEN_TICKET_STATUSES, STAFF_ROLES } from '@kwitek/common';
import { db } from '../config/database.js';
import { getDatabaseTime } from './query.js';
import { buildProjectAccessSql } from './visibility.js';

export async function deleteInaccessibleNotifications(transaction, panelId, userIds) {
  await transaction.raw(
    `delete from notifications using memberships
    where (notifications.panel_id, notifications.user_id) = (memberships.panel_id, memberships.user_id)
      and memberships.panel_id = ? and memberships.user_id = any(?) and memberships.role = 'client'
      and (notifications.template = 'internal_note' or not ${buildProjectAccessSql('notifications.project_id')})`,
    [panelId, userIds],
  );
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
