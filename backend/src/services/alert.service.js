// The app's background task raises an alert up to hours after its notification, so the rules of mail apply.
import { PUSH_DATA_FIELDS } from '@kwitek/common';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { pick } from 'es-toolkit';
import { db } from '../config/database.js';
import { listCurrentNotifications } from '../domain/currentNotifications.js';
import { renderNotification } from '../locales/notificationText.js';
import { listAlertIds } from '../models/alert.model.js';
import { listMailNotifications } from '../models/mailContent.model.js';
import { toSinglePage } from '../utils/pagination.js';
import { canReceivePushes } from './push.service.js';

function renderAlert(row) {
  const params = { ...row.params };
  if ('remainingMinutes' in params) params.remainingMinutes = differenceInMinutes(params.dueAt, new Date());
  return pick(renderNotification({ ...row, params }), [...PUSH_DATA_FIELDS, 'text', 'preview']);
}

/** A session that receives pushes has already shown its notifications. */
export async function listAlerts({ sessionId, userId }) {
  if (await canReceivePushes(sessionId)) return toSinglePage([]);

  const rows = await listMailNotifications(db, await listAlertIds(db, userId));
  return toSinglePage(listCurrentNotifications(rows).map(renderAlert));
}
