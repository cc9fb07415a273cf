import { body, param, query } from 'express-validator';
import { decodeCursor } from '../utils/pagination.js';
import { checkId, checkString, checkPredicate } from './fields.js';
import { isInstant, isUuid } from './formats.js';

const MAX_PAGE_SIZE = 100;

function isPageSize(value) {
  return /^\d+$/.test(value) && Number(value) >= 1 && Number(value) <= MAX_PAGE_SIZE;
}

function isCursor(value) {
  const { instant, id } = decodeCursor(value);
  return isInstant(instant) && isUuid(id);
}

export const pageRules = [
  checkPredicate(checkString(query('limit').optional()), isPageSize).toInt(),
  checkPredicate(checkString(query('cursor').optional()), isCursor).customSanitizer(decodeCursor),
];

export const idempotencyKeyRule = checkId(body('idempotencyKey').optional());

export const projectIdRules = [checkId(param('projectId'))];
export const ticketIdRules = [checkId(param('ticketId'))];
