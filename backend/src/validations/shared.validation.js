import { MAX_MENTION_COUNT } from '@kwitek/common';
import { isPlainObject, isUndefined, omitBy } from 'es-toolkit';
import { body, matchedData, param, validationResult } from 'express-validator';
import { decodeCursor } from '../utils/pagination.js';
import { allowNull, checkId, checkIds, checkOptionalQuery, checkPredicate, checkString } from './fields.js';
import { isInstant, isUuid } from './formats.js';

const MAX_PAGE_SIZE = 100;

function isPageSize(value) {
  return /^\d+$/.test(value) && Number(value) >= 1 && Number(value) <= MAX_PAGE_SIZE;
}

function isCursor(value) {
  const { instant, id, rank } = decodeCursor(value);
  return isInstant(instant) && isUuid(id) && /^\d{1,4}$/.test(rank);
}

/** Returns `values` as `fieldRules` sanitize them, or false if one of them is malformed. */
async function parseExpectedValues(values, fieldRules) {
  const request = { body: { ...values } };
  for (const rule of fieldRules) await rule.run(request);

  // A stored text can consist of invisible characters, and must remain editable.
  const isMalformed = validationResult(request)
    .array()
    .some(({ msg }) => msg.code !== 'required');
  if (isMalformed) return false;
  return omitBy(matchedData(request, { includeOptionals: true, onlyValidData: false }), isUndefined);
}

/** Returns an update's `fieldRules`, and the rule of `expectedValues`, whose fields follow `expectedRules`. */
export function addExpectedValuesRule(fieldRules, expectedRules = fieldRules) {
  const chain = checkPredicate(allowNull(body('expectedValues')), isPlainObject);
  chain.customSanitizer((values) => parseExpectedValues(values, expectedRules));
  return [...fieldRules, checkPredicate(chain, isPlainObject)];
}

export const pageRules = [
  checkOptionalQuery('limit', (chain) => checkPredicate(checkString(chain), isPageSize).toInt()),
  checkOptionalQuery('cursor', (chain) =>
    checkPredicate(checkString(chain), isCursor).customSanitizer(decodeCursor),
  ),
];

export const idempotencyKeyRule = checkId(body('idempotencyKey').optional());

export const projectIdRules = [checkId(param('projectId'))];
export const ticketIdRules = [checkId(param('ticketId'))];

export const mentionedUserIdsRule = checkIds(body('mentionedUserIds').optional(), MAX_MENTION_COUNT);
