import { intersection, mapValues } from 'es-toolkit';
import { db } from '../config/database.js';
import { buildSearchQuery } from '../domain/searchText.js';
import { fetchPage } from './query.js';
import { selectVisibleTickets } from './ticket.model.js';
import { fetchQueuePage, QUEUE_VIEW_CONDITIONS } from './ticketQueue.model.js';
import { whereVisibleTo } from './visibility.js';

/**
 * The planner expects `is not null` to hold for nearly every row, as it does here. With `not in` or `<> all`, it
 * would expect few matches, and sort the panel's whole history.
 */
function whereProjectActive(query, panelId) {
  const activeIds = db('projects').where({ panelId, archived: false }).select('id');
  query.whereRaw('array_position(array ?, project_id) is not null', [activeIds]);
}

function applyFilters(query, membership, filters) {
  const { panelId } = membership;
  if (filters.projectIds) query.whereIn('projectId', filters.projectIds);
  else query.modify(whereProjectActive, panelId);

  if (filters.status) query.whereIn('status', filters.status);
  if (filters.priority) query.whereIn('priority', filters.priority);
  if (filters.category) query.whereIn('category', filters.category);
  if (filters.assigneeId !== undefined) query.where('assigneeId', filters.assigneeId);
  if (filters.authorId) query.where('authorId', filters.authorId);
  if (filters.requesterId) query.where('requesterId', filters.requesterId);
  for (const [view, applyCondition] of Object.entries(QUEUE_VIEW_CONDITIONS)) {
    if (filters[view]) query.modify(applyCondition, membership);
  }
  if (filters.search)
    query.whereRaw('search_vector @@ ?::tsquery', [buildSearchQuery(panelId, filters.search)]);
}

export function listVisibleTickets(connection, membership, { sort, limit, cursor, ...filters }) {
  // With two different lists of projects, the planner would underestimate the matches and sort them all.
  const projectIds = intersection(membership.projectIds, filters.projectIds ?? membership.projectIds);
  const query = selectVisibleTickets(connection, { ...membership, projectIds }).modify(
    applyFilters,
    membership,
    filters,
  );
  if (sort === 'urgency') return fetchQueuePage(query, { limit, cursor });
  return fetchPage(
    query,
    { limit, cursor },
    { table: 'tickets', direction: sort === 'oldest' ? 'asc' : 'desc' },
  );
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
