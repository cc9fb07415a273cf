import { CLOSED_TICKET_STATUSES, isStaff, OPEN_TICKET_STATUSES } from '@kwitek/common';

const STATUS_GROUPS = { open: OPEN_TICKET_STATUSES, closed: CLOSED_TICKET_STATUSES, all: [] };
export const NO_ASSIGNEE_FILTER = 'none';

/** `status` is a key of `STATUS_GROUPS` or one status; `assigneeId` is null for any assignee. */
export const DEFAULT_TICKET_FILTERS = { status: 'open', priority: [], category: [], assigneeId: null };

export function getFilterParameters(filters) {
  return { ...filters, status: STATUS_GROUPS[filters.status] ?? [filters.status] };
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
