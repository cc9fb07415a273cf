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
import { readNullableField, readOptionalField } from './optionalFields.js';

export const updateAccountRules = [
  checkText(readOptionalField('name'), TEXT_RULES.userName),
  checkMediaUrl(readNullableField('avatarUrl')),
  checkEnum(readOptionalField('language'), LANGUAGES),
  checkEnum(readNullableField('chosenLanguage'), LANGUAGES),
  checkTimeZone(readOptionalField('timeZone')),
  checkBoolean(readOptionalField('syncAllMeetings')),
];

export const deleteAccountRules = [
  checkPassword(body('password')),
  checkString(readNullableField('confirmName')),
];
export const changePasswordRules = [checkPassword(body('currentPassword')), newPasswordRule];
export const requestConfirmationRules = [
  checkEmail(readOptionalField('email')),
  checkPassword(body('password').if(body('email').exists())),
  checkBoolean(readOptionalField('keepsValidCode')),
];
export const confirmEmailRules = [codeRule];
export const notificationSettingsRules = NOTIFICATION_SETTINGS.map((name) =>
  checkBoolean(readOptionalField(name)),
);
