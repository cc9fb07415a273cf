import { canDeleteMessage, ROLES } from '@kwitek/common';
import { compact } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as messageModel from '../models/message.model.js';
import * as notificationModel from '../models/notification.model.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { assertProjectVisible, lockWritableProject } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { publishRecordEvent, publishResourceChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { createNotifications } from './notification.service.js';

async function getVisibleMessage(membership, messageId) {
  return requireRecord(await messageModel.findVisibleMessage(db, membership, messageId));
}

async function notifyMessageCreated(transaction, message) {
  const { id: messageId, panelId, projectId, authorId: actorId } = message;
  const notifications = await createNotifications(transaction, [
    { template: 'chat', panelId, projectId, messageId, actorId, targetId: projectId, recipientRoles: ROLES },
  ]);
  const recipientIds = notifications.map((notification) => notification.userId);
  await notificationModel.deleteEarlierUnreadChatNotifications(transaction, message, recipientIds);
}

export async function listMessages(membership, projectId, page) {
  await assertProjectVisible(membership, projectId);
  return messageModel.listMessages(db, projectId, page);
}

export async function createMessage(
  membership,
  projectId,
  { text = null, photoUrl = null, idempotencyKey = null },
) {
  await assertProjectVisible(membership, projectId);
  assertValidField(text || photoUrl, 'text', 'required');
  const { panelId, userId: authorId } = membership;

  const messageId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableProject(transaction, projectId);

    const message = { id, panelId, projectId, authorId, text, photoUrl, idempotencyKey };
    await messageModel.insertMessage(transaction, message);
    await replaceAttachments(transaction, membership, {
      field: 'photoUrl',
      urls: compact([photoUrl]),
      owner: { projectId, messageId: id },
    });

    await publishRecordEvent(transaction, 'chat.message', message);
    await notifyMessageCreated(transaction, message);
  });
  return getVisibleMessage(membership, messageId);
}

export async function deleteMessage(membership, messageId) {
  const message = await getVisibleMessage(membership, messageId);
  assertAllowed(canDeleteMessage(membership, message));

  await runTransaction(async (transaction) => {
    await lockWritableProject(transaction, message.projectId);
    await messageModel.deleteMessage(transaction, messageId);
    await publishResourceChange(transaction, 'message', { ...message, panelId: membership.panelId });
  });
}
