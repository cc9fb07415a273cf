// Statements that bring a panel's data in line with the current membership and grants of one user.
import { db } from '../config/database.js';
import { buildNotificationAccessSql, buildProjectAccessSql } from './visibility.js';

export async function deleteInaccessibleNotifications(transaction, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildNotificationAccessSql('notifications'));
  await transaction('notifications').where({ panelId, userId }).whereNotExists(readers).delete();
}

export async function deleteInaccessibleParticipations(transaction, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildProjectAccessSql('meetings.project_id'));
  const meetingIds = db('meetings')
    .where({ panelId })
    .where('endAt', '>', db.fn.now())
    .whereNotExists(readers)
    .select('id');
  await transaction('meetingParticipants').where({ userId }).whereIn('meetingId', meetingIds).delete();
}
