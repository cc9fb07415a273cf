import { canUseInternalNotes, OPEN_TICKET_STATUSES } from '@kwitek/common';
import { intersection } from 'es-toolkit';
import { db } from '../config/database.js';
import { buildSearchQuery, buildSearchVector } from '../domain/searchText.js';
import { selectPhotoUrls } from './media.model.js';
import { fetchPage, getDatabaseTime, prepareStatement, selectPerson } from './query.js';
import { whereVisibleTo } from './visibility.js';

const TICKET_COLUMNS = [
  'id',
  'panelId',
  'projectId',
  'number',
  'title',
  'description',
  'status',
  'priority',
  'category',
  'authorId',
  'assigneeId',
  'dueAt',
  selectPhotoUrls('tickets'),
  'createdAt',
  'updatedAt',
  db.raw('(select name from projects where projects.id = tickets.project_id) as project_name'),
  selectPerson('tickets.authorId', 'author'),
  selectPerson('tickets.assigneeId', 'assignee'),
];

function selectVisibleTickets(connection, membership) {
  const commentCountSql = canUseInternalNotes(membership)
    ? 'public_comment_count + internal_note_count'
    : 'public_comment_count';
  return connection('tickets')
    .modify(whereVisibleTo, membership, 'tickets')
    .select(...TICKET_COLUMNS, db.raw(`${commentCountSql} as comment_count`));
}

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
  if (filters.awaitingReply) query.where('isAwaitingReply', true);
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

export function findVisibleTicket(connection, membership, ticketId) {
  return selectVisibleTickets(connection, membership).where('id', ticketId).first().modify(prepareStatement);
}

/** Returns the next ticket number. The sequence stays locked until commit, so numbers have no gap. */
export async function incrementTicketSequence(transaction, panelId) {
  const [{ ticketSeq }] = await transaction('ticketSequences')
    .insert({ panelId, ticketSeq: 1 })
    .onConflict('panelId')
    .merge({ ticketSeq: db.raw('ticket_sequences.ticket_seq + 1') })
    .returning('ticketSeq')
    .modify(prepareStatement);
  return ticketSeq;
}

export async function insertTicket(transaction, ticket) {
  await transaction('tickets')
    .insert({
      ...ticket,
      searchVector: buildSearchVector(ticket),
      dueSetAt: ticket.dueAt ? getDatabaseTime() : null,
      lastClientTextAt: ticket.isFromClient ? getDatabaseTime() : null,
    })
    .modify(prepareStatement);
}

/** `changes` must hold only values that differ from `ticket`. */
export async function updateTicket(transaction, ticket, changes) {
  const row = { ...changes, updatedAt: getDatabaseTime() };
  if ('title' in changes || 'description' in changes)
    row.searchVector = buildSearchVector({ ...ticket, ...changes });
  if ('status' in changes) row.statusChangedAt = getDatabaseTime();
  if ('dueAt' in changes) row.dueSetAt = getDatabaseTime();
  await transaction('tickets').where('id', ticket.id).update(row).modify(prepareStatement);
}

export async function deleteTicket(transaction, ticketId) {
  await transaction('tickets').where('id', ticketId).delete();
}
