import { NOTIFICATION_TEMPLATES, SOCKET_EVENTS } from '@kwitek/common';
import { chunk } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { renderNotification } from '../locales/notificationText.js';
import { publishEvent } from '../models/event.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as notificationModel from '../models/notification.model.js';
import { requireRecord } from '../utils/errors.js';
import { publishUserChange } from './event.service.js';
import { enqueuePushes } from './push.service.js';

// This many pairs of ids keep an event under the 8,000-byte limit of NOTIFY.
const MAX_NOTIFICATIONS_PER_EVENT = 75;

async function enqueueImmediateMail(transaction, notifications) {
  const payloads = notifications
    .filter(({ template }) => NOTIFICATION_TEMPLATES[template].mailPolicy === 'immediate')
    .map(({ id }) => ({ notificationId: id }));
  await enqueueJobs(transaction, 'sendMeetingChangeMail', payloads);
}

async function publishNotifications(transaction, notifications) {
  for (const batch of chunk(notifications, MAX_NOTIFICATIONS_PER_EVENT)) {
    const ids = batch.map(({ id }) => id);
    const userIds = batch.map(({ userId }) => userId);
    await publishEvent(transaction, SOCKET_EVENTS.notificationCreated, { ids }, { userIds });
  }
}

function setReadFlags(membership, conditions, read) {
  return runTransaction(async (transaction) => {
    const rowCount = await notificationModel.setNotificationsRead(transaction, membership, conditions, read);
    if (rowCount > 0) await publishUserChange(transaction, 'notification', membership.userId);
  });
}

/**
 * Stores, publishes and pushes each draft for its recipients, and returns `{id, userId, template}` per row.
 *
 * A draft has `template`, `panelId`, and optionally `projectId`, `targetId`, `actorId` and `params`. Its
 * `ticketId`, `commentId`, `messageId`, `goalId`, `meetingId` or `releaseId` names the record that it quotes
 * and is deleted with. It goes to those members in `recipientRoles` or `recipientIds` who may read that record,
 * except for `excludedIds`. Clients get its `clientTemplate`, if it has one, which must be of the same type.
 */
export async function createNotifications(transaction, drafts) {
  const typedDrafts = drafts.map((draft) => ({
    ...draft,
    type: NOTIFICATION_TEMPLATES[draft.template].type,
  }));
  const notifications = await notificationModel.insertNotifications(transaction, typedDrafts);
  await enqueuePushes(transaction, notifications);
  await enqueueImmediateMail(transaction, notifications);
  await publishNotifications(transaction, notifications);
  return notifications;
}

/** Does the same for one draft, but gives `mention.userIds` the template `mention.template` instead. */
export function createNotificationsWithMentions(transaction, draft, mention) {
  const { template, userIds } = mention;
  const drafts = [{ ...draft, excludedIds: userIds }];
  if (userIds.length > 0)
    drafts.push({ ...draft, template, clientTemplate: null, recipientRoles: [], recipientIds: userIds });
  return createNotifications(transaction, drafts);
}

export async function listNotifications(membership, page) {
  const [{ items, nextCursor }, unreadCount] = await Promise.all([
    notificationModel.listOwnNotifications(db, membership, page),
    notificationModel.countUnreadNotifications(db, membership),
  ]);
  return { items: items.map(renderNotification), nextCursor, unreadCount };
}

export async function updateNotification(membership, notificationId, { read }) {
  await setReadFlags(membership, { id: notificationId }, read);
  return renderNotification(
    requireRecord(await notificationModel.findOwnNotification(db, membership, notificationId)),
  );
}

export function markNotificationsRead(membership, conditions) {
  return setReadFlags(membership, conditions, true);
}
