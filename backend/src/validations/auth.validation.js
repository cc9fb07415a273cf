import { LANGUAGES, normalizeCode, TEXT_RULES, validatePassword } from '@kwitek/common';
import { body } from 'express-validator';
import {
  checkEmail,
  checkEnum,
  checkNullableText,
  checkPassword,
  checkString,
  checkTimeZone,
  checkWithValidator,
} from './fields.js';
import { selectOptionalBody } from './optionalFields.js';

const emailRule = checkEmail(body('email'));
const passwordRule = checkPassword(body('password'));

export const codeRule = checkString(body('code')).customSanitizer(normalizeCode);
export const newPasswordRule = checkWithValidator(checkPassword(body('password')), validatePassword);

const profileRules = [
  checkNullableText('name', { ...TEXT_RULES.userName, isRequired: false }),
  checkEnum(selectOptionalBody('language'), LANGUAGES),
  checkTimeZone(selectOptionalBody('timeZone')),
];

export const signUpRules = [
  emailRule,
  checkNullableText('panelName', { ...TEXT_RULES.panelName, isRequired: false }),
  newPasswordRule,
  ...profileRules,
];
export const signInRules = [emailRule, passwordRule];
// The service checks the length of `password`, because only a new account's password has to meet it.
export const acceptInviteRules = [
  codeRule,
  checkString(selectOptionalBody('emailToken')),
  checkEmail(selectOptionalBody('email')),
  passwordRule,
  ...profileRules,
];
export const requestResetRules = [emailRule];
export const confirmResetRules = [emailRule, codeRule, newPasswordRule];
