import { TEXT_RULES } from '@kwitek/common';
import { param } from 'express-validator';
import { checkFiles, checkId, checkMediaUrl, checkNullableText } from './fields.js';
import { selectOptionalBody } from './optionalFields.js';
import { idempotencyKeyRule, mentionedUserIdsRule, pageRules, projectIdRules } from './shared.validation.js';

export const messageIdRules = [checkId(param('messageId'))];

export const listMessagesRules = [...projectIdRules, ...pageRules];

export const createMessageRules = [
  ...projectIdRules,
  checkNullableText('text', TEXT_RULES.message),
  checkMediaUrl(selectOptionalBody('photoUrl')),
  checkFiles(selectOptionalBody('files')),
  mentionedUserIdsRule,
  idempotencyKeyRule,
];
