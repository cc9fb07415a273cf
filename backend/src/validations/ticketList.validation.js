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
import { selectOptionalQuery } from './optionalFields.js';
import { pageRules } from './shared.validation.js';

const UNASSIGNED = 'none';
const MAX_FILTER_PROJECT_COUNT = 50;

function checkEnumFilter(name, values) {
  return checkPredicate(splitCommaList(selectOptionalQuery(name)), (items) =>
    items.every((item) => values.includes(item)),
  );
}

const assigneeFilterRule = checkPredicate(
  selectOptionalQuery('assigneeId'),
  (value) => value === UNASSIGNED || isUuid(value),
).customSanitizer((value) => (value === UNASSIGNED ? null : value));

export const listTicketsRules = [
  checkIds(splitCommaList(selectOptionalQuery('projectId')), MAX_FILTER_PROJECT_COUNT),
  checkEnumFilter('status', TICKET_STATUSES),
  checkEnumFilter('priority', TICKET_PRIORITIES),
  checkEnumFilter('category', TICKET_CATEGORIES),
  assigneeFilterRule,
  checkId(selectOptionalQuery('authorId')),
  checkId(selectOptionalQuery('requesterId')),
  checkQueryBoolean(selectOptionalQuery('awaitingReply')),
  checkQueryBoolean(selectOptionalQuery('awaitingClient')),
  checkQueryBoolean(selectOptionalQuery('assignedToMe')),
  checkQueryBoolean(selectOptionalQuery('unassigned')),
  checkQueryBoolean(selectOptionalQuery('overdue')),
  checkQueryBoolean(selectOptionalQuery('includeArchived')),
  checkText(selectOptionalQuery('search'), TEXT_RULES.search),
  checkEnum(selectOptionalQuery('sort'), ['newest', 'oldest', 'urgency']),
  ...pageRules,
];
