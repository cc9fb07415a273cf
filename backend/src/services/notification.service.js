import { db, runTransaction } from '../config/database.js';
import { renderNotification } from '../locales/notificationText.js';
import { enqueueJobs } from '../models/job.model.js';
import * as notificationModel from '../models/notification.model.js';
import { requireRecord } from '../utils/errors.js';
import { describeUserChange, publishChanges } from './event.service.js';
import { enqueuePushes } from './push.service.js';

const TYPE_BY_TEMPLATE = {
  ticket_new: 'ticket_new',
  comment: 'comment',
  internal_note: 'comment',
  assigned: 'assigned',
  status: 'status',
  chat: 'chat',
  release: 'release',
  ticket_due: 'deadline',
  goal_due: 'deadline',
  meeting_invited: 'meeting',
  meeting_moved: 'meeting',
  meeting_removed: 'meeting',
  meeting_cancelled: 'meeting',
  meeting_declined: 'meeting',
  meeting_reminder: 'meeting',
};

// Mailed without the digest's delay, because a closed app may still hold an alarm for the old time.
const IMMEDIATE_MAIL_TEMPLATES = ['meeting_moved', 'meeting_cancelled'];

async function enqueueImmediateMail(transaction, notifications) {
  const payloads = notifications
    .filter(({ template }) => IMMEDIATE_MAIL_TEMPLATES.includes(template))
    .map(({ id }) => ({ notificationId: id }));
  if (payloads.length > 0) await enqueueJobs(transaction, 'sendMeetingChangeMail', payloads);
}

function setReadFlags(membership, conditions, read) {
  return runTransaction(async (transaction) => {
    const rowCount = await notificationModel.setNotificationsRead(transaction, membership, conditions, read);
    if (rowCount > 0)
      await publishChanges(transaction, [describeUserChange('notification', membership.userId)]);
  });
}

/**
 * Stores, publishes and pushes each draft for its recipients, and returns `{id, userId}` of the stored rows.
 *
 * A draft has `template`, `panelId`, and optionally `projectId`, `targetId`, `actorId` and `params`. Its
 * recipients are the members with one of `recipientRoles` or `recipientIds`. It is deleted together with the
 * record in its `ticketId`, `commentId`, `messageId`, `goalId`, `meetingId` or `releaseId`.
 */
export async function createNotifications(transaction, drafts) {
  const typedDrafts = drafts.map((draft) => ({ ...draft, type: TYPE_BY_TEMPLATE[draft.template] }));
  const notifications = await notificationModel.insertNotifications(transaction, typedDrafts);
  if (notifications.length === 0) return notifications;

  await enqueuePushes(transaction, notifications);
  await enqueueImmediateMail(transaction, notifications);
  return notifications;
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

export function markNotificationsRead(membership, { targetId }) {
  return setReadFlags(membership, targetId ? { targetId } : {}, true);
}
