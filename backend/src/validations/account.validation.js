import { LANGUAGES, NOTIFICATION_SETTINGS, TEXT_RULES } from '@kwitek/common';
import { body } from 'express-validator';
import { codeRule, newPasswordRule } from './auth.validation.js';
import {
  checkBoolean,
  checkEmail,
  checkEnum,
  checkMediaUrl,
  checkPassword,
  checkString,
  checkText,
  checkTimeZone,
} from './fields.js';
import { selectNullableBody, selectOptionalBody } from './optionalFields.js';

export const updateAccountRules = [
  checkText(selectOptionalBody('name'), TEXT_RULES.userName),
  checkMediaUrl(selectNullableBody('avatarUrl')),
  checkEnum(selectOptionalBody('language'), LANGUAGES),
  checkEnum(selectNullableBody('chosenLanguage'), LANGUAGES),
  checkTimeZone(selectOptionalBody('timeZone')),
  checkBoolean(selectOptionalBody('syncAllMeetings')),
];

export const deleteAccountRules = [
  checkPassword(body('password')),
  checkString(selectNullableBody('confirmName')),
];
export const changePasswordRules = [checkPassword(body('currentPassword')), newPasswordRule];
export const requestConfirmationRules = [
  checkEmail(selectOptionalBody('email')),
  checkPassword(body('password').if(body('email').exists())),
  checkBoolean(selectOptionalBody('keepsValidCode')),
];
export const confirmEmailRules = [codeRule];
export const notificationSettingsRules = NOTIFICATION_SETTINGS.map((name) =>
  checkBoolean(selectOptionalBody(name)),
);
