import { SIGN_OFFS, TEXT_RULES } from '@kwitek/common';
import { param } from 'express-validator';
import { checkBoolean, checkEnum, checkFiles, checkId, checkOptionalText, checkPhotoUrls } from './fields.js';
import { selectNullableBody, selectOptionalBody } from './optionalFields.js';
import {
  addExpectedValuesRule,
  idempotencyKeyRule,
  mentionedUserIdsRule,
  pageRules,
  ticketIdRules,
} from './shared.validation.js';

const contentRules = [
  checkOptionalText('text', TEXT_RULES.message),
  checkPhotoUrls(selectOptionalBody('photoUrls')),
  checkFiles(selectOptionalBody('files')),
  checkBoolean(selectOptionalBody('isInternal')),
];

export const commentIdRules = [checkId(param('commentId'))];

export const listCommentsRules = [...ticketIdRules, ...pageRules];

export const createCommentRules = [
  ...ticketIdRules,
  ...contentRules,
  checkBoolean(selectOptionalBody('isQuestion')),
  checkEnum(selectNullableBody('signOff'), SIGN_OFFS),
  mentionedUserIdsRule,
  idempotencyKeyRule,
];

export const updateCommentRules = [...commentIdRules, ...addExpectedValuesRule([...contentRules])];
