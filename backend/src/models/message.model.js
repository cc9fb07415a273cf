import { selectPhotoUrl } from './media.model.js';
import { fetchPage, selectPerson } from './query.js';
import { whereVisibleTo } from './visibility.js';

const MESSAGE_COLUMNS = [
  'id',
  'projectId',
  'authorId',
  'text',
  selectPhotoUrl('messages', 'photoUrl'),
  'idempotencyKey',
  'createdAt',
  selectPerson('messages.authorId', 'author'),
];

/** The caller must have checked that the project is visible. */
export function listMessages(connection, projectId, page) {
  const query = connection('messages').where({ projectId }).select(MESSAGE_COLUMNS);
  return fetchPage(query, page, { table: 'messages' });
}

export function findVisibleMessage(connection, membership, messageId) {
  return connection('messages')
    .modify(whereVisibleTo, membership, 'messages')
    .where('id', messageId)
    .first(MESSAGE_COLUMNS);
}

export async function insertMessage(transaction, message) {
  await transaction('messages').insert(message);
}

export async function deleteMessage(transaction, messageId) {
  await transaction('messages').where('id', messageId).delete();
}
