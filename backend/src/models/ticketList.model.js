import { intersection, mapValues } from 'es-toolkit';
import { db } from '../config/database.js';
import { fetchPage } from './query.js';
import { selectVisibleTickets } from './ticket.model.js';
import { fetchQueuePage, QUEUE_VIEW_CONDITIONS } from './ticketQueue.model.js';
import { fetchSearchPage } from './ticketSearch.model.js';
import { whereVisibleTo } from './visibility.js';

const PAGE_FETCHERS = {
  newest: (query, page) => fetchPage(query, page, { table: 'tickets' }),
  oldest: (query, page) => fetchPage(query, page, { table: 'tickets', direction: 'asc' }),
  urgency: fetchQueuePage,
};

const PROJECT_ARCHIVED_COLUMN = db.raw(
  '(select archived from projects where projects.id = tickets.project_id) as is_project_archived',
);

/**
 * The planner expects `is not null` to hold for nearly every row, as it does here. With `not in` or `<> all`, it
 * would expect few matches, and sort the panel's whole history.
 */
function whereProjectActive(query, panelId) {
  const activeIds = db('projects').where({ panelId, archived: false }).select('id');
  query.whereRaw('array_position(array ?, project_id) is not null', [activeIds]);
}

function applyFilters(query, membership, filters) {
  if (filters.projectIds) query.whereIn('projectId', filters.projectIds);
  else if (!filters.includeArchived) query.modify(whereProjectActive, membership.panelId);

  if (filters.status) query.whereIn('status', filters.status);
  if (filters.priority) query.whereIn('priority', filters.priority);
  if (filters.category) query.whereIn('category', filters.category);
  if (filters.assigneeId !== undefined) query.where('assigneeId', filters.assigneeId);
  if (filters.authorId) query.where('authorId', filters.authorId);
  if (filters.requesterId) query.where('requesterId', filters.requesterId);
  for (const [view, applyCondition] of Object.entries(QUEUE_VIEW_CONDITIONS)) {
    if (filters[view]) query.modify(applyCondition, membership);
  }
}

export function listVisibleTickets(
  connection,
  membership,
  { sort = 'newest', search, limit, cursor, ...filters },
) {
  // With two different lists of projects, the planner would underestimate the matches and sort them all.
  const projectIds = intersection(membership.projectIds, filters.projectIds ?? membership.projectIds);
  const query = selectVisibleTickets(connection, { ...membership, projectIds }).modify(
    applyFilters,
    membership,
    filters,
  );
  if (filters.includeArchived) query.select(PROJECT_ARCHIVED_COLUMN);

  if (!search) return PAGE_FETCHERS[sort](query, { limit, cursor });
  return fetchSearchPage(query, { limit, cursor }, { membership, search, fetchSorted: PAGE_FETCHERS[sort] });
}

/** Returns the number of tickets in each view of the queue, from one statement. */
export function countQueueTickets(connection, membership) {
  const countQueries = mapValues(QUEUE_VIEW_CONDITIONS, (_applyCondition, view) =>
    db('tickets')
      .modify(whereVisibleTo, membership, 'tickets')
      .modify(applyFilters, membership, { [view]: true })
      .select(db.raw('count(*)::integer')),
  );
  return connection.first(countQueries);
}
