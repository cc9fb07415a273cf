import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import { query } from 'express-validator';
import {
  checkEnum,
  checkId,
  checkIds,
  checkPredicate,
  checkQueryBoolean,
  checkText,
  splitCommaList,
} from './fields.js';
import { isUuid } from './formats.js';
import { pageRules } from './shared.validation.js';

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

export const listTicketsRules = [
  checkIds(splitCommaList(query('projectId').optional()), MAX_FILTER_PROJECT_COUNT),
  checkEnumFilter('status', TICKET_STATUSES),
  checkEnumFilter('priority', TICKET_PRIORITIES),
  checkEnumFilter('category', TICKET_CATEGORIES),
  assigneeFilterRule,
  checkId(query('authorId').optional()),
  checkId(query('requesterId').optional()),
  checkQueryBoolean(query('awaitingReply').optional()),
  checkQueryBoolean(query('awaitingClient').optional()),
  checkQueryBoolean(query('assignedToMe').optional()),
  checkQueryBoolean(query('unassigned').optional()),
  checkQueryBoolean(query('overdue').optional()),
  checkQueryBoolean(query('includeArchived').optional()),
  checkText(query('search').optional(), TEXT_RULES.search),
  checkEnum(query('sort').optional(), ['newest', 'oldest', 'urgency']),
  ...pageRules,
];
