import { TEXT_RULES, TICKET_CATEGORIES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import {
  checkEnum,
  checkId,
  checkIds,
  checkOptionalQuery,
  checkPredicate,
  checkQueryBoolean,
  checkText,
  splitCommaList,
} from './fields.js';
import { isUuid } from './formats.js';
import { pageRules } from './shared.validation.js';

const UNASSIGNED = 'none';
const MAX_FILTER_PROJECT_COUNT = 50;

function checkEnumFilter(chain, values) {
  return checkPredicate(splitCommaList(chain), (items) => items.every((item) => values.includes(item)));
}

function checkAssigneeFilter(chain) {
  checkPredicate(chain, (value) => value === UNASSIGNED || isUuid(value));
  return chain.customSanitizer((value) => (value === UNASSIGNED ? null : value));
}

export const listTicketsRules = [
  checkOptionalQuery('projectId', (chain) => checkIds(splitCommaList(chain), MAX_FILTER_PROJECT_COUNT)),
  checkOptionalQuery('status', checkEnumFilter, TICKET_STATUSES),
  checkOptionalQuery('priority', checkEnumFilter, TICKET_PRIORITIES),
  checkOptionalQuery('category', checkEnumFilter, TICKET_CATEGORIES),
  checkOptionalQuery('assigneeId', checkAssigneeFilter),
  checkOptionalQuery('authorId', checkId),
  checkOptionalQuery('requesterId', checkId),
  checkOptionalQuery('awaitingReply', checkQueryBoolean),
  checkOptionalQuery('awaitingClient', checkQueryBoolean),
  checkOptionalQuery('assignedToMe', checkQueryBoolean),
  checkOptionalQuery('unassigned', checkQueryBoolean),
  checkOptionalQuery('overdue', checkQueryBoolean),
  checkOptionalQuery('includeArchived', checkQueryBoolean),
  checkOptionalQuery('search', checkText, TEXT_RULES.search),
  checkOptionalQuery('sort', checkEnum, ['newest', 'oldest', 'urgency']),
  ...pageRules,
];
