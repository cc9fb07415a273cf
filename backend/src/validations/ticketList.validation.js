import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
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
import { readOptionalQuery } from './optionalFields.js';
import { pageRules } from './shared.validation.js';

const UNASSIGNED = 'none';
const MAX_FILTER_PROJECT_COUNT = 50;

function checkEnumFilter(name, values) {
  return checkPredicate(splitCommaList(readOptionalQuery(name)), (items) =>
    items.every((item) => values.includes(item)),
  );
}

const assigneeFilterRule = checkPredicate(
  readOptionalQuery('assigneeId'),
  (value) => value === UNASSIGNED || isUuid(value),
).customSanitizer((value) => (value === UNASSIGNED ? null : value));

export const listTicketsRules = [
  checkIds(splitCommaList(readOptionalQuery('projectId')), MAX_FILTER_PROJECT_COUNT),
  checkEnumFilter('status', TICKET_STATUSES),
  checkEnumFilter('priority', TICKET_PRIORITIES),
  checkEnumFilter('category', TICKET_CATEGORIES),
  assigneeFilterRule,
  checkId(readOptionalQuery('authorId')),
  checkId(readOptionalQuery('requesterId')),
  checkQueryBoolean(readOptionalQuery('awaitingReply')),
  checkQueryBoolean(readOptionalQuery('awaitingClient')),
  checkQueryBoolean(readOptionalQuery('assignedToMe')),
  checkQueryBoolean(readOptionalQuery('unassigned')),
  checkQueryBoolean(readOptionalQuery('overdue')),
  checkQueryBoolean(readOptionalQuery('includeArchived')),
  checkText(readOptionalQuery('search'), TEXT_RULES.search),
  checkEnum(readOptionalQuery('sort'), ['newest', 'oldest', 'urgency']),
  ...pageRules,
];
