import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestTicket,
} from '../helpers/records.js';

const URGENCY_ORDER = [5, 3, 2, 1, 6, 4];

function listNumbers(tickets) {
  return tickets.map((ticket) => ticket.number);
}

function listQueue(member, filters) {
  return listItems(member, '/tickets', { sort: 'urgency', ...filters });
}

/** Ticket 2 is older than ticket 3, but its current wait is shorter. Tickets 1 and 6 await nobody. */
async function createQueue() {
  const { admin, client, project } = await createTestPanel();
  await createTestTicket(admin, project);
  const answeredTicket = await createTestTicket(client, project);
  await createTestTicket(client, project);
  await createTestTicket(client, project, { priority: 'low' });
  await createTestTicket(client, project, { priority: 'urgent' });
  await createTestTicket(admin, project);
  await createTestComment(admin, answeredTicket);
  await createTestComment(client, answeredTicket);
  return admin;
}

test('sort=urgency orders by priority, then by the longest wait, then by age', async () => {
  const admin = await createQueue();

  assert.deepEqual(listNumbers(await listQueue(admin)), URGENCY_ORDER);
});

test('sort=urgency pages in the same order', async () => {
  const admin = await createQueue();
  const tickets = [];
  let cursor;

  do {
    const page = await readBody(admin.get('/tickets').query({ sort: 'urgency', limit: 1, cursor }));
    tickets.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  assert.deepEqual(listNumbers(tickets), URGENCY_ORDER);
});

test('rejects a cursor whose rank is not a small integer', async () => {
  const { admin, ticket } = await createPanelWithTicket();
  const cursor = Buffer.from(`${ticket.createdAt} ${ticket.id} 1e99`).toString('base64url');

  const response = await admin.get('/tickets').query({ sort: 'urgency', cursor });

  assert.equal(response.body.code, 'invalid_input');
});

test('lastComment has the author and first line of the last public comment', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket, { text: 'Fixed' });
  await createTestComment(client, ticket, { text: 'Znów nie działa\r\nOn my phone' });
  await createTestComment(admin, ticket, { text: 'Their cache', isInternal: true });

  const [{ lastComment }] = await listQueue(admin);

  assert.deepEqual([lastComment.author.id, lastComment.text], [client.id, 'Znów nie działa']);
});

test('lastComment is null without a public comment, and absent in the other orders', async () => {
  const { admin } = await createPanelWithTicket();

  const [[queuedTicket], [listedTicket]] = [await listQueue(admin), await listItems(admin, '/tickets')];

  assert.deepEqual(queuedTicket, { ...listedTicket, lastComment: null });
  assert.ok(!('lastComment' in listedTicket));
});

test('a closed ticket is assignedToMe only while it awaits a reply', async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  await updateTestTicket(admin, ticket, { assigneeId: team.id, status: 'done' });
  assert.deepEqual(await listQueue(team, { assignedToMe: true }), []);

  await createTestComment(client, ticket);

  assert.deepEqual(listNumbers(await listQueue(team, { assignedToMe: true })), [1]);
});

test("an internal note changes neither a client's counters, queue nor unread targets", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket, { isQuestion: true });
  await readBody(client.post('/notifications/read-all'));
  const paths = ['/tickets/counts', '/tickets?sort=urgency', '/notifications/unread-targets'];
  const readResponses = () => Promise.all(paths.map((path) => readBody(client.get(path))));
  const expectedResponses = await readResponses();

  await createTestComment(admin, ticket, { text: 'They never pay', isInternal: true });

  assert.deepEqual(await readResponses(), expectedResponses);
});
