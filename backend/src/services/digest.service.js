import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { db, runTransaction } from '../config/database.js';
import { listCurrentNotifications } from '../domain/currentNotifications.js';
import { composeDigestMail, composeMeetingChangeMail } from '../mail/notificationMail.js';
import * as digestModel from '../models/digest.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as mailContentModel from '../models/mailContent.model.js';

const PRIORITY_DELAY_MINUTES = 2;
const DIGEST_DELAY_MINUTES = 15;
const DIGEST_INTERVAL_HOURS = 1;
// Bounds the scan, which would otherwise grow with the unread notifications of users who get no digest.
const MAX_UNREAD_HOURS = 72;

function getDuePeriod(now, delayMinutes) {
  return { createdFrom: subHours(now, MAX_UNREAD_HOURS), createdTo: subMinutes(now, delayMinutes) };
}

async function claimPriorityMails(transaction, now) {
  const period = getDuePeriod(now, PRIORITY_DELAY_MINUTES);
  const userIds = await digestModel.lockPriorityRecipients(transaction, period);
  if (userIds.length === 0) return [];
  return digestModel.claimPriorityNotifications(transaction, { ...period, userIds });
}

async function claimHourlyMails(transaction, now) {
  const period = getDuePeriod(now, DIGEST_DELAY_MINUTES);
  const lastDigestTo = subHours(now, DIGEST_INTERVAL_HOURS);
  const userIds = await digestModel.claimDigestRecipients(transaction, { ...period, now, lastDigestTo });
  if (userIds.length === 0) return [];
  return digestModel.claimDigestNotifications(transaction, { ...period, userIds });
}

/** Returns one row per unread notification, and for a chat one per unread message. */
async function listUnreadRows({ userId, notificationIds, messageIds }) {
  const messages = await mailContentModel.listUnreadChatMessages(db, userId, messageIds);
  const chatNotificationIds = messages.map(({ notificationId }) => notificationId);
  const rows = await mailContentModel.listMailNotifications(db, [...notificationIds, ...chatNotificationIds]);

  return rows
    .filter((row) => !row.read)
    .flatMap((row) => {
      if (row.template !== 'chat') return [row];
      const rowMessages = messages.filter(({ notificationId }) => notificationId === row.id);
      return rowMessages.map((message) => ({ ...row, ...message }));
    });
}

export function enqueueDueDigests(now) {
  return runTransaction(async (transaction) => {
    const priorityMails = await claimPriorityMails(transaction, now);
    const hourlyMails = await claimHourlyMails(transaction, now);
    await enqueueJobs(transaction, 'sendDigestMail', [...priorityMails, ...hourlyMails]);
  });
}

/** Leaves out what was read, deleted or outdated while the job was queued. */
export async function prepareDigestMail(payload) {
  const recipient = await digestModel.findMailRecipient(db, payload.userId);
  const rows = listCurrentNotifications(await listUnreadRows(payload));
  return recipient && rows.length > 0 ? composeDigestMail(recipient, rows) : null;
}

export async function prepareMeetingChangeMail({ notificationId }) {
  const [row] = listCurrentNotifications(await mailContentModel.listMailNotifications(db, [notificationId]));
  const recipient = row && (await digestModel.findMailRecipient(db, row.userId));
  return recipient ? composeMeetingChangeMail(recipient, row) : null;
}
