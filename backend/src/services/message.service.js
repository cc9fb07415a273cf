import { canDeleteMessage, ROLES, SOCKET_EVENTS } from '@kwitek/common';
import { compact } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as chatNotificationModel from '../models/chatNotification.model.js';
import { publishEvent } from '../models/event.model.js';
import * as lockModel from '../models/lock.model.js';
import * as messageModel from '../models/message.model.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { assertProjectVisible } from './access.service.js';
import { replaceAttachments, replaceFiles } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject } from './lock.service.js';
import { assertMentionable } from './mention.service.js';
import { createNotificationsWithMentions } from './notification.service.js';

async function getVisibleMessage(membership, messageId, connection = db) {
  return requireRecord(await messageModel.findVisibleMessage(connection, membership, messageId));
}

/** A chat's messages are created and deleted one at a time, because they share each reader's unread notification. */
async function lockWritableChat(transaction, membership, projectId) {
  await lockWritableProject(transaction, membership, projectId);
  await lockModel.lockRow(transaction, 'projects', projectId);
}

async function lockWritableMessage(transaction, membership, messageId) {
  const { projectId } = await getVisibleMessage(membership, messageId, transaction);
  await lockWritableChat(transaction, membership, projectId);
  const message = await getVisibleMessage(membership, messageId, transaction);
  return { ...message, panelId: membership.panelId };
}

async function notifyMessageCreated(transaction, message) {
  const { id: messageId, panelId, projectId, authorId: actorId } = message;
  const notifications = await createNotificationsWithMentions(
    transaction,
    { template: 'chat', panelId, projectId, messageId, actorId, targetId: projectId, recipientRoles: ROLES },
    { template: 'chat_mention', userIds: message.mentionedUserIds },
  );
  const recipientIds = notifications
    .filter(({ template }) => template === 'chat')
    .map(({ userId }) => userId);
  await chatNotificationModel.mergeUnreadNotifications(transaction, message, recipientIds);
}

export async function listMessages(membership, projectId, page) {
  await assertProjectVisible(membership, projectId);
  return messageModel.listMessages(db, membership, projectId, page);
}

export async function createMessage(membership, projectId, fields) {
  const { text, photoUrl, files = [], mentionedUserIds = [], idempotencyKey } = fields;
  const { panelId, userId: authorId } = membership;

  const messageId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    await lockWritableChat(transaction, membership, projectId);
    assertValidField(text || photoUrl || files.length > 0, 'text', 'required');
    await assertMentionable(transaction, { panelId, projectId, roles: ROLES }, mentionedUserIds);

    const message = { id, panelId, projectId, authorId, text, mentionedUserIds, idempotencyKey };
    await messageModel.insertMessage(transaction, message);
    const owner = { projectId, messageId: id };
    await replaceAttachments(transaction, membership, {
      field: 'photoUrl',
      urls: compact([photoUrl]),
      owner,
    });
    await replaceFiles(transaction, membership, { urls: files, owner });
    await notifyMessageCreated(transaction, message);
    await publishEvent(transaction, SOCKET_EVENTS.messageCreated, { id }, message);
  });
  return getVisibleMessage(membership, messageId);
}

export function deleteMessage(membership, messageId) {
  return runTransaction(async (transaction) => {
    const message = await lockWritableMessage(transaction, membership, messageId);
    assertAllowed(canDeleteMessage(membership, message));

    await chatNotificationModel.moveUnreadNotifications(transaction, message);
    await messageModel.deleteMessage(transaction, messageId);
    await publishChange(transaction, 'message', message);
  });
}
