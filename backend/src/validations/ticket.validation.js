import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { body, query } from 'express-validator';
import {
  allowNull,
  checkEnum,
  checkId,
  checkIds,
  checkInstant,
  checkOptionalText,
  checkPhotoUrls,
  checkQueryBoolean,
  checkText,
  checkPredicate,
  splitCommaList,
} from './fields.js';
import { isUuid } from './formats.js';
import { addExpectedValuesRule, idempotencyKeyRule, pageRules, ticketIdRules } from './shared.validation.js';

const UNASSIGNED = 'none';
const MAX_FILTER_PROJECT_COUNT = 50;

function checkEnumFilter(name, values) {
  return checkPredicate(splitCommaList(query(name).optional()), (items) =>
    items.every((item) => values.includes(item)),
  );
}

const assigneeFilterRule = checkPredicate(
  query('assigneeId').optional(),
  (value) => value === UNASSIGNED || isUuid(value),
).customSanitizer((value) => (value === UNASSIGNED ? null : value));

const optionalFieldRules = [
  checkOptionalText(body('description'), TEXT_RULES.description),
  checkEnum(body('priority').optional(), TICKET_PRIORITIES),
  checkPhotoUrls(body('photoUrls').optional()),
  checkId(allowNull(body('assigneeId'))),
  checkInstant(allowNull(body('dueAt'))),
];

export const listTicketsRules = [
  checkIds(splitCommaList(query('projectId').optional()), MAX_FILTER_PROJECT_COUNT),
  checkEnumFilter('status', TICKET_STATUSES),
  checkEnumFilter('priority', TICKET_PRIORITIES),
  checkEnumFilter('category', TICKET_CATEGORIES),
  assigneeFilterRule,
  checkId(query('authorId').optional()),
  checkQueryBoolean(query('awaitingReply').optional()),
  checkQueryBoolean(query('overdue').optional()),
  checkText(query('search').optional(), TEXT_RULES.search),
  checkEnum(query('sort').optional(), ['newest', 'oldest']),
  ...pageRules,
];

export const createTicketRules = [
  checkId(body('projectId')),
  checkText(body('title'), TEXT_RULES.title),
  checkEnum(body('category'), TICKET_CATEGORIES),
  ...optionalFieldRules,
  idempotencyKeyRule,
];

export const updateTicketRules = [
  ...ticketIdRules,
  ...addExpectedValuesRule([
    checkText(body('title').optional(), TEXT_RULES.title),
    checkEnum(body('category').optional(), TICKET_CATEGORIES),
    checkEnum(body('status').optional(), TICKET_STATUSES),
    ...optionalFieldRules,
  ]),
];
