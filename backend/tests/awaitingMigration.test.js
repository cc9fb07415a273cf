import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendClientReminders } from '../src/services/awaiting.service.js';
import { listItems, readBody } from './helpers/records.js';
import { callers } from './helpers/upgradedServer.js';

const tickets = await listItems(callers.olga, '/tickets', { sort: 'oldest' });

test('gives each ticket of 1.0.0 its awaitingParty', () => {
  assert.deepEqual(Object.fromEntries(tickets.map(({ title, awaitingParty }) => [title, awaitingParty])), {
    'Contact form fails': 'staff',
    'Unclear, with a question from staff': 'client',
    'Unclear, with a reply from the client': 'staff',
    'Unclear and overdue, without a client': null,
    'New, from a deleted client': 'staff',
    Done: null,
    'Rejected, with a later reply from the client': 'staff',
  });
});

test('makes only a client author the requester', () => {
  const [clientTicket, , staffTicket] = tickets;

  assert.deepEqual([clientTicket.requesterId, staffTicket.requesterId], [clientTicket.authorId, null]);
});

test('sends no reminder of a migrated wait', async () => {
  const expectedNotifications = await listItems(callers.anna, '/notifications');

  await sendClientReminders(new Date('2090-01-01'));

  assert.deepEqual(await listItems(callers.anna, '/notifications'), expectedNotifications);
});

test('restores the previous party when a comment of 1.0.0 is deleted', async () => {
  const ticketPath = `/tickets/${tickets[2].id}`;
  const [clientReply] = await listItems(callers.olga, `${ticketPath}/comments`);

  await readBody(callers.olga.delete(`/comments/${clientReply.id}`));

  assert.equal((await readBody(callers.olga.get(ticketPath))).awaitingParty, 'client');
});
