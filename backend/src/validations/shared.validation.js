import { MAX_MENTION_COUNT } from '@kwitek/common';
import { isPlainObject } from 'es-toolkit';
import { param } from 'express-validator';
import { decodeCursor } from '../utils/pagination.js';
import { checkId, checkIds, checkPredicate, checkString } from './fields.js';
import { isInstant, isUuid } from './formats.js';
import { selectNullableBody, selectOptionalBody, selectOptionalQuery } from './optionalFields.js';
import { runRules } from './runRules.js';

const MAX_PAGE_SIZE = 100;

function isPageSize(value) {
  return /^\d+$/.test(value) && Number(value) >= 1 && Number(value) <= MAX_PAGE_SIZE;
}

function isCursor(value) {
  const { instant, id, rank } = decodeCursor(value);
  return isInstant(instant) && isUuid(id) && /^\d{1,4}$/.test(rank);
}

/** Returns `expectedValues` as `fieldRules` sanitize them, or false if one of them is malformed. */
async function parseExpectedValues(expectedValues, fieldRules) {
  const { values, errors } = await runRules(fieldRules, { body: { ...expectedValues } });

  // A stored text can consist of invisible characters, and must remain editable.
  const isMalformed = errors.array().some(({ msg }) => msg.code !== 'required');
  return isMalformed ? false : values;
}

/** Returns an update's `fieldRules`, and the rule of `expectedValues`, whose fields follow `expectedRules`. */
export function addExpectedValuesRule(fieldRules, expectedRules = fieldRules) {
  const chain = checkPredicate(selectNullableBody('expectedValues'), isPlainObject);
  chain.customSanitizer((values) => parseExpectedValues(values, expectedRules));
  return [...fieldRules, checkPredicate(chain, isPlainObject)];
}

export const pageRules = [
  checkPredicate(checkString(selectOptionalQuery('limit')), isPageSize).toInt(),
  checkPredicate(checkString(selectOptionalQuery('cursor')), isCursor).customSanitizer(decodeCursor),
];

export const idempotencyKeyRule = checkId(selectOptionalBody('idempotencyKey'));

export const projectIdRules = [checkId(param('projectId'))];
export const ticketIdRules = [checkId(param('ticketId'))];

export const mentionedUserIdsRule = checkIds(selectOptionalBody('mentionedUserIds'), MAX_MENTION_COUNT);
