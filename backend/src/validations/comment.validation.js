import { SIGN_OFFS, TEXT_RULES } from '@kwitek/common';
import { body, param } from 'express-validator';
import {
  allowNull,
  checkBoolean,
  checkEnum,
  checkFiles,
  checkId,
  checkOptionalText,
  checkPhotoUrls,
} from './fields.js';
import {
  addExpectedValuesRule,
  idempotencyKeyRule,
  mentionedUserIdsRule,
  pageRules,
  ticketIdRules,
} from './shared.validation.js';

const contentRules = [
  checkOptionalText(body('text'), TEXT_RULES.message),
  checkPhotoUrls(body('photoUrls').optional()),
  checkFiles(body('files').optional()),
  checkBoolean(body('isInternal').optional()),
];

export const commentIdRules = [checkId(param('commentId'))];

export const listCommentsRules = [...ticketIdRules, ...pageRules];

export const createCommentRules = [
  ...ticketIdRules,
  ...contentRules,
  checkBoolean(body('isQuestion').optional()),
  checkEnum(allowNull(body('signOff')), SIGN_OFFS),
  mentionedUserIdsRule,
  idempotencyKeyRule,
];

export const updateCommentRules = [...commentIdRules, ...addExpectedValuesRule([...contentRules])];
