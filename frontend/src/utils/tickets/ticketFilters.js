import { CLOSED_TICKET_STATUSES, OPEN_TICKET_STATUSES } from '@kwitek/common';
import { describeTicketValue } from './ticketOptions';

const NO_ASSIGNEE_FILTER = 'none';

export const STATUS_GROUPS = { open: OPEN_TICKET_STATUSES, closed: CLOSED_TICKET_STATUSES };

/** `statusGroup` is a key of `STATUS_GROUPS`, and applies while `status` is empty. */
export const DEFAULT_TICKET_FILTERS = {
  statusGroup: 'open',
  status: [],
  priority: [],
  category: [],
  assigneeId: null,
  assignee: null,
};

/** The defaults of All tickets, which lists every status and can also filter by project. */
export const ALL_TICKETS_FILTERS = { ...DEFAULT_TICKET_FILTERS, statusGroup: null, projectId: null };

export function hasFieldFilter({ status, priority, category, assigneeId, projectId = null }) {
  return (
    status.length > 0 ||
    priority.length > 0 ||
    category.length > 0 ||
    assigneeId !== null ||
    projectId !== null
  );
}

export function getFilterParameters({ statusGroup, status, priority, category, assigneeId }) {
  return { status: status.length > 0 ? status : STATUS_GROUPS[statusGroup], priority, category, assigneeId };
}

export function matchesTicketFilters(ticket, filters) {
  const { assigneeId, ...valuesByField } = getFilterParameters(filters);
  if (assigneeId !== null && assigneeId !== (ticket.assigneeId ?? NO_ASSIGNEE_FILTER)) return false;
  return Object.entries(valuesByField).every(
    ([field, values]) => values.length === 0 || values.includes(ticket[field]),
  );
}

export function listAssigneeGroups(t) {
  return [
    { value: null, label: t('tickets.filters.anyone'), icon: 'people-outline' },
    { value: NO_ASSIGNEE_FILTER, label: t('tickets.unassigned'), icon: 'person-outline' },
  ];
}

/** Returns the selection of the filter `field` as text such as `High +1`, or '' if that filter is not set. */
export function formatFilterSelection(t, field, filters) {
  if (field === 'assignee') {
    return filters.assigneeId === NO_ASSIGNEE_FILTER
      ? t('tickets.unassigned')
      : (filters.assignee?.name ?? '');
  }

  const [firstValue, ...otherValues] = filters[field];
  if (!firstValue) return '';
  const { label } = describeTicketValue(t, field, firstValue);
  return otherValues.length > 0 ? `${label} +${otherValues.length}` : label;
}
