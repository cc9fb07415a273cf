import { TEXT_RULES } from '@kwitek/common';
import { param } from 'express-validator';
import { checkFiles, checkId, checkMediaUrl, checkNullableText } from './fields.js';
import { readOptionalField } from './optionalFields.js';
import { idempotencyKeyRule, mentionedUserIdsRule, pageRules, projectIdRules } from './shared.validation.js';

export const messageIdRules = [checkId(param('messageId'))];

export const listMessagesRules = [...projectIdRules, ...pageRules];

export const createMessageRules = [
  ...projectIdRules,
  checkNullableText('text', TEXT_RULES.message),
  checkMediaUrl(readOptionalField('photoUrl')),
  checkFiles(readOptionalField('files')),
  mentionedUserIdsRule,
  idempotencyKeyRule,
];
