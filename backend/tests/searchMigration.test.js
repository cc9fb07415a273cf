import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItems } from './helpers/records.js';
import { callers } from './helpers/upgradedServer.js';

const tickets = await listItems(callers.olga, '/tickets', { includeArchived: true });
const threads = await Promise.all(
  tickets.map(({ id }) => listItems(callers.olga, `/tickets/${id}/comments`)),
);
const comments = threads.flat().filter(({ text }) => text !== '');

async function isTicketFound(caller, search, ticketId) {
  const matches = await listItems(caller, '/tickets', { search, includeArchived: true });
  return matches.some(({ id }) => id === ticketId);
}

test('finds each ticket of 1.0.0 by its number, title and description', async () => {
  assert.ok(tickets.length > 0);
  for (const { id, number, title, description } of tickets) {
    assert.ok(await isTicketFound(callers.olga, `${number} ${title} ${description}`, id), title);
  }
});

test('finds each comment of 1.0.0', async () => {
  assert.ok(comments.length > 0);
  for (const { ticketId, text } of comments)
    assert.ok(await isTicketFound(callers.olga, text, ticketId), text);
});

test('does not match an internal note of 1.0.0 for a client', async () => {
  const { ticketId, text } = comments.find(({ isInternal }) => isInternal);

  assert.equal(await isTicketFound(callers.anna, undefined, ticketId), true);
  assert.equal(await isTicketFound(callers.anna, text, ticketId), false);
});
