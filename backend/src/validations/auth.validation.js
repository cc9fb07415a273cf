import { LANGUAGES, normalizeCode, TEXT_RULES, validatePassword } from '@kwitek/common';
import { body } from 'express-validator';
import {
  checkEmail,
  checkEnum,
  checkNullableText,
  checkString,
  checkTimeZone,
  checkWithValidator,
} from './fields.js';

const emailRule = checkEmail(body('email'));
const codeRule = checkString(body('code')).customSanitizer(normalizeCode);

export const newPasswordRule = checkWithValidator(checkString(body('password')), validatePassword);

const newAccountRules = [
  newPasswordRule,
  checkNullableText(body('name'), { ...TEXT_RULES.userName, isRequired: false }),
  checkEnum(body('language').optional(), LANGUAGES),
  checkTimeZone(body('timeZone').optional()),
];

export const signUpRules = [
  emailRule,
  checkNullableText(body('panelName'), { ...TEXT_RULES.panelName, isRequired: false }),
  ...newAccountRules,
];
export const signInRules = [emailRule, checkString(body('password'))];
export const acceptInviteRules = [codeRule, checkEmail(body('email').optional()), ...newAccountRules];
export const requestResetRules = [emailRule];
export const confirmResetRules = [emailRule, codeRule, newPasswordRule];
