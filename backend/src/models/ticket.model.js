import { canUseInternalNotes } from '@kwitek/common';
import { db } from '../config/database.js';
import { selectFiles, selectPhotoUrls } from './media.model.js';
import { getDatabaseTime, prepareStatement, runPreparedSql, selectPerson } from './query.js';
import { indexNewTicket, reindexTicket } from './searchText.model.js';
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
  'requesterId',
  'assigneeId',
  'dueAt',
  'awaitingParty',
  'awaitingSince',
  'signOff',
  'signOffs',
  'createdAt',
  'updatedAt',
  'descriptionEditedAt',
  selectPhotoUrls('tickets'),
  selectFiles('tickets'),
];

const DISPLAY_COLUMNS = [
  db.raw('(select name from projects where projects.id = tickets.project_id) as project_name'),
  selectPerson('tickets.authorId', 'author'),
  selectPerson('tickets.requesterId', 'requester'),
  selectPerson('tickets.assigneeId', 'assignee'),
];

const ASSIGN_NUMBER_SQL = `
  with sequence as (
    insert into ticket_sequences (panel_id, ticket_seq) values (:panelId, 1)
    on conflict (panel_id) do update set ticket_seq = ticket_sequences.ticket_seq + 1
    returning ticket_seq, clock_timestamp() as numbered_at
  )
  update tickets set number = ticket_seq, created_at = numbered_at, updated_at = numbered_at,
    awaiting_since = case when awaiting_party is not null then numbered_at end
  from sequence where id = :ticketId`;

function selectTicketColumns(connection, membership) {
  const commentCountSql = canUseInternalNotes(membership)
    ? 'public_comment_count + internal_note_count'
    : 'public_comment_count';
  return connection('tickets')
    .modify(whereVisibleTo, membership, 'tickets')
    .select(...TICKET_COLUMNS, db.raw(`${commentCountSql} as comment_count`));
}

export function selectVisibleTickets(connection, membership) {
  return selectTicketColumns(connection, membership).select(DISPLAY_COLUMNS);
}

export function findVisibleTicket(connection, membership, ticketId) {
  return selectVisibleTickets(connection, membership).where('id', ticketId).first().modify(prepareStatement);
}

/** Also selects `hasClient`, which says that the ticket's project has a client, and `hasPendingApproval`. */
export function findTicketForWrite(transaction, membership, ticketId) {
  return selectTicketColumns(transaction, membership)
    .where('id', ticketId)
    .first(
      db.raw('exists (select from project_clients where project_id = tickets.project_id) as has_client'),
      db.raw(
        `exists (select from approvals where ticket_id = tickets.id and status = 'pending') as has_pending_approval`,
      ),
    )
    .modify(prepareStatement);
}

/**
 * `assignTicketNumber` must follow in the same transaction. The words are indexed here, because a flush of the
 * search index under the sequence's lock would delay the panel's other creates.
 */
export async function insertTicket(transaction, ticket) {
  await transaction('tickets')
    .insert({
      ...ticket,
      dueSetAt: ticket.dueAt && getDatabaseTime(),
      awaitingSince: ticket.awaitingParty && getDatabaseTime(),
    })
    .modify(indexNewTicket, ticket)
    .modify(prepareStatement);
}

/**
 * Gives a new `ticket` the next number. The sequence stays locked until commit, so there is no gap.
 * The creation time is taken under that lock too, so that a higher number never has an earlier time.
 */
export async function assignTicketNumber(transaction, ticket) {
  await runPreparedSql(transaction, ASSIGN_NUMBER_SQL, { ticketId: ticket.id, panelId: ticket.panelId });
}

/** `changes` must hold only values that differ from `ticket`. */
export async function updateTicket(transaction, ticket, changes) {
  const row = { ...changes, updatedAt: getDatabaseTime() };
  if ('description' in changes) row.descriptionEditedAt = getDatabaseTime();
  if ('dueAt' in changes) row.dueSetAt = getDatabaseTime();
  await transaction('tickets').where('id', ticket.id).update(row).modify(prepareStatement);
  if ('title' in changes || 'description' in changes)
    await reindexTicket(transaction, { ...ticket, ...changes });
}

export async function deleteTicket(transaction, ticketId) {
  await transaction('tickets').where('id', ticketId).delete();
}
