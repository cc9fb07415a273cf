import { PUSH_DATA_FIELDS } from '@kwitek/common';
import { pick } from 'es-toolkit';
import { db } from '../config/database.js';
import { renderNotification } from '../locales/notificationText.js';
import { enqueueJobs } from '../models/job.model.js';
import * as notificationModel from '../models/notification.model.js';
import * as sessionModel from '../models/session.model.js';

let pushTransport;

/** `transport` is `{sendPush({token, title, body, data})}`. Without one, no push job is queued. */
export function setPushTransport(transport) {
  pushTransport = transport;
}

export async function canReceivePushes(sessionId) {
  return Boolean(pushTransport && (await sessionModel.findPushToken(db, sessionId)));
}

export async function enqueuePushes(transaction, notifications) {
  if (!pushTransport) return;
  await enqueueJobs(
    transaction,
    'sendPush',
    notifications.map(({ id }) => ({ notificationId: id })),
  );
}

/** Reads the notification and the tokens at send time, so a deletion or a sign-out cancels a queued push. */
export async function sendPush({ notificationId }) {
  const [row] = await notificationModel.listNotificationsByIds(db, [notificationId]);
  if (!row) return;

  const notification = renderNotification(row);
  const push = {
    title: notification.text,
    body: notification.preview,
    data: pick(notification, PUSH_DATA_FIELDS),
  };
  const sessions = await sessionModel.listPushTokens(db, row.userId);
  await Promise.all(sessions.map(({ pushToken }) => pushTransport.sendPush({ token: pushToken, ...push })));
}
