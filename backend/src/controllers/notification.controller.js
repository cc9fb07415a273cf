import * as alertService from '../services/alert.service.js';
import * as notificationService from '../services/notification.service.js';
import * as unreadTargetService from '../services/unreadTarget.service.js';

export async function listNotifications({ membership, input }, response) {
  response.json(await notificationService.listNotifications(membership, input));
}

export async function listAlerts({ membership }, response) {
  response.json(await alertService.listAlerts(membership));
}

export async function listUnreadTargets({ membership }, response) {
  response.json(await unreadTargetService.listUnreadTargets(membership));
}

export async function updateNotification({ membership, input }, response) {
  const { notificationId, ...fields } = input;
  response.json(await notificationService.updateNotification(membership, notificationId, fields));
}

export async function markNotificationsRead({ membership, input }, response) {
  await notificationService.markNotificationsRead(membership, input);
  response.status(204).end();
}
