import { TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import { checkFiles, checkId, checkMediaUrl, checkNullableText } from './fields.js';
import { idempotencyKeyRule, mentionedUserIdsRule, pageRules, projectIdRules } from './shared.validation.js';

export const messageIdRules = [checkId(param('messageId'))];

export const listMessagesRules = [...projectIdRules, ...pageRules];

export const createMessageRules = [
  ...projectIdRules,
  checkNullableText(body('text'), TEXT_RULES.message),
  checkMediaUrl(body('photoUrl').optional()),
  checkFiles(body('files').optional()),
  mentionedUserIdsRule,
  idempotencyKeyRule,
];
