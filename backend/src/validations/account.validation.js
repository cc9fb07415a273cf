import { LANGUAGES, NOTIFICATION_SETTINGS, TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import { newPasswordRule } from './auth.validation.js';
import {
  allowNull,
  checkBoolean,
  checkEnum,
  checkMediaUrl,
  checkPassword,
  checkString,
  checkText,
  checkTimeZone,
} from './fields.js';

export const updateAccountRules = [
  checkText(body('name').optional(), TEXT_RULES.userName),
  checkMediaUrl(allowNull(body('avatarUrl'))),
  checkEnum(body('language').optional(), LANGUAGES),
  checkEnum(allowNull(body('chosenLanguage')), LANGUAGES),
  checkTimeZone(body('timeZone').optional()),
  checkBoolean(body('syncAllMeetings').optional()),
];

export const deleteAccountRules = [
  checkPassword(body('password')),
  checkString(allowNull(body('confirmName'))),
];
export const changePasswordRules = [checkPassword(body('currentPassword')), newPasswordRule];
export const notificationSettingsRules = NOTIFICATION_SETTINGS.map((name) =>
  checkBoolean(body(name).optional()),
);
