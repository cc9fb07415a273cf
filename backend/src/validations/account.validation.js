import { LANGUAGES, NOTIFICATION_SETTINGS, TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import { codeRule, newPasswordRule } from './auth.validation.js';
import {
  allowNull,
  checkBoolean,
  checkEmail,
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
export const requestConfirmationRules = [
  checkEmail(body('email').optional()),
  checkPassword(body('password').if(body('email').exists())),
  checkBoolean(body('keepsValidCode').optional()),
];
export const confirmEmailRules = [codeRule];
export const notificationSettingsRules = NOTIFICATION_SETTINGS.map((name) =>
  checkBoolean(body(name).optional()),
);
