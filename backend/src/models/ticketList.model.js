import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { intersection } from 'es-toolkit';
import { db } from '../config/database.js';
import { buildSearchQuery } from '../domain/searchText.js';
import { fetchPage } from './query.js';
import { selectVisibleTickets } from './ticket.model.js';

/**
 * The planner expects `is not null` to hold for nearly every row, as it does here. With `not in` or `<> all`, it
 * would expect few matches, and sort the panel's whole history.
 */
function whereProjectActive(query, panelId) {
  const activeIds = db('projects').where({ panelId, archived: false }).select('id');
  query.whereRaw('array_position(array ?, project_id) is not null', [activeIds]);
}

function applyFilters(query, { panelId }, filters) {
  if (filters.projectIds) query.whereIn('projectId', filters.projectIds);
  else query.modify(whereProjectActive, panelId);

  if (filters.status) query.whereIn('status', filters.status);
  if (filters.priority) query.whereIn('priority', filters.priority);
  if (filters.category) query.whereIn('category', filters.category);
  if (filters.assigneeId !== undefined) query.where('assigneeId', filters.assigneeId);
  if (filters.authorId) query.where('authorId', filters.authorId);
  if (filters.requesterId) query.where('requesterId', filters.requesterId);
  if (filters.awaitingReply) query.where('awaitingParty', 'staff');
  if (filters.overdue) query.where('dueAt', '<', db.fn.now()).whereIn('status', OPEN_TICKET_STATUSES);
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
  return fetchPage(
    query,
    { limit, cursor },
    { table: 'tickets', direction: sort === 'oldest' ? 'asc' : 'desc' },
  );
}
