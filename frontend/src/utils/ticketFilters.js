import { CLOSED_TICKET_STATUSES, isStaff, OPEN_TICKET_STATUSES } from '@kwitek/common';
import { describeTicketValue } from './ticketOptions';

const STATUS_GROUPS = { open: OPEN_TICKET_STATUSES, closed: CLOSED_TICKET_STATUSES, all: [] };
const NO_ASSIGNEE_FILTER = 'none';

/** `status` is a key of `STATUS_GROUPS` or one status; `assigneeId` is null for any assignee. */
export const DEFAULT_TICKET_FILTERS = {
  status: 'open',
  priority: [],
  category: [],
  assigneeId: null,
  assignee: null,
};
export const CLOSED_TICKET_FILTERS = { ...DEFAULT_TICKET_FILTERS, status: 'closed' };

export function getFilterParameters({ status, priority, category, assigneeId }) {
  return { status: STATUS_GROUPS[status] ?? [status], priority, category, assigneeId };
}

export function listStatusGroups(t) {
  return [
    { value: 'open', label: t('tickets.filters.open'), icon: 'radio-button-on' },
    { value: 'closed', label: t('tickets.filters.closed'), icon: 'checkmark-done' },
    { value: 'all', label: t('tickets.filters.all'), icon: 'albums-outline' },
  ];
}

export function listAssigneeGroups(t) {
  return [
    { value: null, label: t('tickets.filters.anyone'), icon: 'people-outline' },
    { value: NO_ASSIGNEE_FILTER, label: t('tickets.unassigned'), icon: 'person-outline' },
  ];
}

/** Returns the selection of the filter `field` as text, which is empty if that filter is not set. */
export function formatFilterSelection(t, field, filters) {
  const { status, assigneeId, assignee } = filters;
  switch (field) {
    case 'status':
      return t(status in STATUS_GROUPS ? `tickets.filters.${status}` : `ticketStatus.${status}`);
    case 'assignee':
      return assigneeId === NO_ASSIGNEE_FILTER ? t('tickets.unassigned') : (assignee?.name ?? '');
    default:
      return filters[field].map((value) => describeTicketValue(t, field, value).label).join(', ');
  }
}

/** Maps each view of All tickets that `membership` has to the query parameters of `GET /tickets`. */
export function getTicketViews(membership) {
  if (!isStaff(membership)) return { all: {}, createdByMe: { authorId: membership.userId } };

  return {
    all: {},
    assignedToMe: { assigneeId: membership.userId, status: OPEN_TICKET_STATUSES },
    awaitingReply: { awaitingReply: true },
    unassigned: { assigneeId: NO_ASSIGNEE_FILTER, status: OPEN_TICKET_STATUSES },
    overdue: { overdue: true },
  };
}
