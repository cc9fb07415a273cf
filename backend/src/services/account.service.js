import { NOTIFICATION_SETTING_BY_TYPE } from '@kwitek/common';
import { invert, mapValues, omit } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as participantModel from '../models/participant.model.js';
import * as userModel from '../models/user.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { ApiError } from '../utils/errors.js';
import { replaceAvatar } from './attachment.service.js';
import { publishUserChange } from './event.service.js';
import { lockAccount } from './lock.service.js';
import { shrinkAvatarUpload } from './media.service.js';
import { publishMemberChange } from './member.service.js';

const TYPE_BY_SETTING = invert(NOTIFICATION_SETTING_BY_TYPE);

export async function publishProfileChange(transaction, userId, changes) {
  await publishUserChange(transaction, 'account', userId);
  if (!hasAnyField(changes, ['name', 'avatarUrl', 'email', 'isEmailVerified'])) return;
  for (const member of await memberModel.listUserMemberships(transaction, userId)) {
    await publishMemberChange(transaction, member);
  }
}

export async function getAccount({ panelId, userId }, connection = db) {
  const user = await userModel.findUser(connection, userId);
  const panel = await panelModel.findPanel(connection, panelId);
  const panels = await panelModel.listUserPanels(connection, userId);
  const membership = await memberModel.findMembership(connection, { panelId, userId });
  if (!membership) throw new ApiError('unauthenticated');
  return { user, panel, membership, panels };
}

export async function updateAccount(membership, fields) {
  const { userId } = membership;
  if (fields.avatarUrl) await shrinkAvatarUpload(membership, fields.avatarUrl);

  await runTransaction(async (transaction) => {
    await lockAccount(transaction, membership);
    const user = await userModel.findUser(transaction, userId);
    const changes = pickChangedFields(user, fields);
    if (!hasAnyField(changes)) return;

    await userModel.updateUser(transaction, userId, omit(changes, ['avatarUrl']));
    if ('avatarUrl' in changes) {
      await replaceAvatar(transaction, membership, {
        avatarUrl: changes.avatarUrl,
        previousAvatarUrl: user.avatarUrl,
      });
    }
    if (changes.syncAllMeetings) await participantModel.clearSyncOptOuts(transaction, userId);
    await publishProfileChange(transaction, userId, changes);
  });
  return getAccount(membership);
}

export async function getNotificationSettings({ userId }, connection = db) {
  const { mutedNotificationTypes, emailDigest } = await userModel.findNotificationPreferences(
    connection,
    userId,
  );
  return { ...mapValues(TYPE_BY_SETTING, (type) => !mutedNotificationTypes.includes(type)), emailDigest };
}

export function updateNotificationSettings(membership, changes) {
  const { userId } = membership;

  return runTransaction(async (transaction) => {
    await lockAccount(transaction, membership);
    const settings = { ...(await getNotificationSettings(membership, transaction)), ...changes };
    const mutedNotificationTypes = Object.values(TYPE_BY_SETTING).filter(
      (type) => !settings[NOTIFICATION_SETTING_BY_TYPE[type]],
    );

    await userModel.updateUser(transaction, userId, {
      mutedNotificationTypes,
      emailDigest: settings.emailDigest,
    });
    await publishUserChange(transaction, 'account', userId);
    return settings;
  });
}
