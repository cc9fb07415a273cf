import { getPageItems } from '../../api/lists';
import { useListTicketsInfiniteQuery } from '../../api/ticket.api';
import { DEFAULT_TICKET_FILTERS, getFilterParameters } from '../../utils/tickets/ticketFilters';

const CLOSED_TICKET_FILTERS = { ...DEFAULT_TICKET_FILTERS, statusGroup: 'closed' };

/** Returns the `query` of the tickets that match `filters`, and whether `project` has no ticket at all. */
export function useProjectTickets({ id: projectId, openCount, doneCount }, filters) {
  const hasCountedTickets = openCount + doneCount > 0;
  // `openCount` and `doneCount` omit rejected tickets, so a project with both at 0 can still have some.
  const closedQuery = useListTicketsInfiniteQuery(
    { projectId, ...getFilterParameters(CLOSED_TICKET_FILTERS) },
    { skip: hasCountedTickets },
  );
  const query = useListTicketsInfiniteQuery({ projectId, ...getFilterParameters(filters) });
  const hasMatches = getPageItems(query.currentData).length > 0;
  const hasClosedTickets = getPageItems(closedQuery.currentData).length > 0;

  return { query, isProjectEmpty: !hasCountedTickets && !hasMatches && !hasClosedTickets };
}
