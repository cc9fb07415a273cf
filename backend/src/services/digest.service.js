import { subHours, subMinutes } from 'date-fns';
import { orderBy } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { renderNotification } from '../locales/notificationText.js';
import { composeDigestMail, composeMeetingChangeMail } from '../mail/notificationMail.js';
import * as digestModel from '../models/digest.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as notificationModel from '../models/notification.model.js';

const MIN_UNREAD_MINUTES = 15;
const DIGEST_INTERVAL_HOURS = 1;
// Bounds the scan, which would otherwise grow with the unread notifications of users who get no digest.
const MAX_UNREAD_HOURS = 72;

export function enqueueDueDigests(now) {
  const period = {
    createdFrom: subHours(now, MAX_UNREAD_HOURS),
    createdTo: subMinutes(now, MIN_UNREAD_MINUTES),
  };
  const lastDigestTo = subHours(now, DIGEST_INTERVAL_HOURS);

  return runTransaction(async (transaction) => {
    const userIds = await digestModel.claimDueRecipients(transaction, { ...period, now, lastDigestTo });
    if (userIds.length === 0) return;

    const digests = await digestModel.claimDueNotifications(transaction, { ...period, userIds });
    await enqueueJobs(transaction, 'sendDigestMail', digests);
  });
}

/** Leaves out the notifications that were read or deleted while the job was queued. */
export async function prepareDigestMail({ userId, notificationIds }) {
  const recipient = await digestModel.findMailRecipient(db, userId);
  const rows = await notificationModel.listNotificationsByIds(db, notificationIds);
  const unreadRows = rows.filter((row) => !row.read);
  if (!recipient || unreadRows.length === 0) return null;
  return composeDigestMail(recipient, orderBy(unreadRows, ['createdAt'], ['desc']).map(renderNotification));
}

export async function prepareMeetingChangeMail({ notificationId }) {
  const [row] = await notificationModel.listNotificationsByIds(db, [notificationId]);
  const recipient = row && (await digestModel.findMailRecipient(db, row.userId));
  return recipient ? composeMeetingChangeMail(recipient, renderNotification(row)) : null;
}
