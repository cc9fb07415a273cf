import { isStaff, OPEN_TICKET_STATUSES } from '@kwitek/common';
import { pickBy, sumBy } from 'es-toolkit';
import { ALL_TICKETS_FILTERS, getFilterParameters } from './ticketFilters';

// A ticket becomes overdue without a write, so no event reports it.
export const OVERDUE_POLLING_INTERVAL_MS = 30_000;

/** Maps each view of the queue to its filter of `GET /tickets`, which is also its key in the counts. */
const QUEUE_FILTER_NAMES = {
  awaitingReply: 'awaitingReply',
  awaitingClient: 'awaitingClient',
  assignedToMe: 'assignedToMe',
  overdue: 'overdue',
  unassigned: 'unassigned',
  awaitingMyAnswer: 'awaitingClient',
};

function listEnabledKeys(flags) {
  return Object.keys(pickBy(flags, Boolean));
}

/** A request can still await a reply after its client has left. */
function hasClientWork({ projects = [], counts }) {
  return projects.some(({ clientIds }) => clientIds.length > 0) || counts?.awaitingReply > 0;
}

/** Returns undefined until `counts` are loaded, and for a view outside the queue. */
export function getViewCount(view, { projects, counts }) {
  if (view === 'open') return sumBy(projects, ({ openCount }) => openCount);
  return counts?.[QUEUE_FILTER_NAMES[view]];
}

/** Lists the views whose counters staff see on Projects. Without a team, every open ticket is the user's. */
export function listCounterViews({ projects, counts, hasTeam }) {
  const hasClients = hasClientWork({ projects, counts });
  return listEnabledKeys({
    awaitingReply: hasClients,
    awaitingClient: hasClients,
    unassigned: hasTeam && !hasClients,
    assignedToMe: hasTeam,
    open: !hasTeam,
    overdue: true,
  });
}

/** Lists the views of All tickets. `selectedView` stays listed when its last ticket leaves it. */
export function listTicketViews(membership, { projects, counts, hasTeam, selectedView }) {
  if (!isStaff(membership)) {
    return listEnabledKeys({
      all: true,
      awaitingMyAnswer: counts?.awaitingClient > 0 || selectedView === 'awaitingMyAnswer',
      requestedByMe: true,
    });
  }

  const hasClients = hasClientWork({ projects, counts });
  return listEnabledKeys({
    all: true,
    awaitingReply: hasClients || selectedView === 'awaitingReply',
    awaitingClient: hasClients || selectedView === 'awaitingClient',
    assignedToMe: hasTeam,
    open: !hasTeam,
    overdue: true,
    unassigned: hasTeam,
  });
}

/** Returns the argument of the ticket list query for a view of All tickets. */
export function getViewParameters(view, { userId, filters = ALL_TICKETS_FILTERS, search = '' } = {}) {
  const parameters = { ...getFilterParameters(filters), projectId: filters.projectId, search };
  const includeArchived = search !== '';
  if (view === 'all') return { ...parameters, includeArchived };
  if (view === 'requestedByMe') return { ...parameters, includeArchived, requesterId: userId };
  if (view === 'open')
    return { ...parameters, status: parameters.status ?? OPEN_TICKET_STATUSES, sort: 'urgency' };
  return { ...parameters, [QUEUE_FILTER_NAMES[view]]: true, sort: 'urgency' };
}
