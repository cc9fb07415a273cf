// Statements that bring a panel's data in line with the current membership and grants of one user.
import { db } from '../config/database.js';
import { buildNotificationAccessSql } from './visibility.js';

export async function deleteInaccessibleNotifications(transaction, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildNotificationAccessSql('notifications'));
  await transaction('notifications').where({ panelId, userId }).whereNotExists(readers).delete();
}
