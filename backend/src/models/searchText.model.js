// `search_texts` has one row for each ticket and one for each comment, so that a write indexes only its own text.
import { db } from '../config/database.js';
import { buildTextVector, buildTicketVector } from '../domain/searchText.js';

/** Makes `query` index the ticket in the same statement. */
export function indexNewTicket(query, ticket) {
  const searchVector = buildTicketVector(ticket);
  query.with('searchText', db('searchTexts').insert({ ticketId: ticket.id, searchVector }));
}

/** Makes `query` index the comment in the same statement. */
export function indexNewComment(query, panelId, { id: commentId, ticketId, isInternal, text }) {
  const searchVector = buildTextVector(panelId, text);
  query.with('searchText', db('searchTexts').insert({ ticketId, commentId, isInternal, searchVector }));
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
