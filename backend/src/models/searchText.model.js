// `search_texts` has one row for each ticket and one for each comment, so that a write indexes only its own text.
import { db } from '../config/database.js';
import { buildTextVector, buildTicketVector } from '../domain/searchText.js';

function addIndexInsert(insertQuery, row) {
  insertQuery.with('searchText', db('searchTexts').insert(row));
}

/** Makes `insertQuery`, which inserts `ticket`, index it in the same statement. */
export function indexNewTicket(insertQuery, ticket) {
  addIndexInsert(insertQuery, { ticketId: ticket.id, searchVector: buildTicketVector(ticket) });
}

/** Makes `insertQuery`, which inserts the comment, index it in the same statement. */
export function indexNewComment(insertQuery, panelId, { id: commentId, ticketId, isInternal, text }) {
  addIndexInsert(insertQuery, {
    ticketId,
    commentId,
    isInternal,
    searchVector: buildTextVector(panelId, text),
  });
}

export async function reindexTicket(transaction, ticket) {
  await transaction('searchTexts')
    .where({ ticketId: ticket.id, commentId: null })
    .update({ searchVector: buildTicketVector(ticket) });
}

export async function reindexComment(transaction, panelId, commentId, text) {
  await transaction('searchTexts')
    .where({ commentId })
    .update({ searchVector: buildTextVector(panelId, text) });
}
