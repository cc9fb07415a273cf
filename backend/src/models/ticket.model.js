import { canUseInternalNotes } from '@kwitek/common';
import { db } from '../config/database.js';
import { selectFiles, selectPhotoUrls } from './media.model.js';
import { getDatabaseTime, prepareStatement, selectPerson } from './query.js';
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

/** `assignTicketNumber` must follow in the same transaction. */
export async function insertTicket(transaction, ticket) {
  await transaction('tickets')
    .insert({
      ...ticket,
      dueSetAt: ticket.dueAt && getDatabaseTime(),
      awaitingSince: ticket.awaitingParty && getDatabaseTime(),
    })
    .modify(prepareStatement);
}

/**
 * Gives a new `ticket` the next number, and indexes it. The sequence stays locked until commit, so there is no gap.
 * The creation time is taken under that lock too, so that lists by time are also in the order of the numbers.
 */
export async function assignTicketNumber(transaction, ticket) {
  const [{ ticketSeq: number }] = await transaction('ticketSequences')
    .insert({ panelId: ticket.panelId, ticketSeq: 1 })
    .onConflict('panelId')
    .merge({ ticketSeq: db.raw('ticket_sequences.ticket_seq + 1') })
    .returning('ticketSeq')
    .modify(prepareStatement);

  const createdAt = db.raw('statement_timestamp()');
  await transaction('tickets')
    .where('id', ticket.id)
    .update({ number, createdAt, updatedAt: createdAt, awaitingSince: ticket.awaitingParty && createdAt })
    .modify(indexNewTicket, { ...ticket, number })
    .modify(prepareStatement);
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
