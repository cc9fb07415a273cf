import { db } from '../config/database.js';
import { selectFiles, selectPhotoUrl } from './media.model.js';
import { selectMentionedUsers } from './mention.model.js';
import { fetchPage, selectPerson } from './query.js';
import { whereVisibleTo } from './visibility.js';

const MESSAGE_COLUMNS = [
  'id',
  'projectId',
  'authorId',
  'text',
  selectPhotoUrl('messages', 'photoUrl'),
  selectFiles('messages'),
  'mentionedUserIds',
  selectMentionedUsers('messages'),
  'idempotencyKey',
  'createdAt',
  selectPerson('messages.authorId', 'author'),
];

/** `ticketId` and `ticketNumber` are null if the message's ticket is in a project that `membership` cannot read. */
function selectMessages(connection, membership) {
  const selectTicketColumn = (column) =>
    db('tickets')
      .modify(whereVisibleTo, membership, 'tickets')
      .whereRaw('tickets.id = messages.ticket_id')
      .select(column);
  return connection('messages').select(
    ...MESSAGE_COLUMNS,
    selectTicketColumn('id').as('ticketId'),
    selectTicketColumn('number').as('ticketNumber'),
  );
}

/** The caller must have checked that the project is visible. */
export function listMessages(connection, membership, projectId, page) {
  const query = selectMessages(connection, membership).where({ projectId });
  return fetchPage(query, page, { table: 'messages' });
}

export function findVisibleMessage(connection, membership, messageId) {
  return selectMessages(connection, membership)
    .modify(whereVisibleTo, membership, 'messages')
    .where('id', messageId)
    .first();
}

export async function insertMessage(transaction, message) {
  await transaction('messages').insert(message);
}

/** Returns the number of changed rows, which is 0 if the message already has a ticket or was deleted. */
export function linkTicket(transaction, messageId, ticketId) {
  return transaction('messages').where({ id: messageId, ticketId: null }).update({ ticketId });
}

export function findSourceMessage(connection, ticketId) {
  return connection('messages').where({ ticketId }).first('id', 'panelId', 'projectId');
}

export async function deleteMessage(transaction, messageId) {
  await transaction('messages').where('id', messageId).delete();
}
