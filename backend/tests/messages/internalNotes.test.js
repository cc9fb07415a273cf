import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket } from '../helpers/members.js';
import { listNotifications, listPushes } from '../helpers/notifications.js';
import {
  createTestComment,
  listItems,
  readBody,
  updateTestTicket,
  uploadTestPhoto,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

function createInternalNote(member, ticket, fields) {
  return createTestComment(member, ticket, { text: 'Unpaid invoice', isInternal: true, ...fields });
}

test('returns 403 when a client writes an internal note', async () => {
  const { client, ticket } = await createPanelWithTicket();

  const response = await client.post(`/tickets/${ticket.id}/comments`).send({ text: 'Hi', isInternal: true });

  assert.equal(response.status, 403);
});

test('lists an internal note for staff only', async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  const note = await createInternalNote(admin, ticket);

  const threads = await Promise.all(
    [team, client].map((member) => listItems(member, `/tickets/${ticket.id}/comments`)),
  );

  assert.deepEqual(threads, [[note], []]);
});

test("leaves a client's ticket record unchanged, commentCount and updatedAt included", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  await createInternalNote(admin, ticket);

  assert.deepEqual(await readBody(client.get(`/tickets/${ticket.id}`)), ticket);
});

test('counts an internal note for staff', async () => {
  const { admin, team, ticket } = await createPanelWithTicket();

  await createInternalNote(admin, ticket);

  assert.equal((await readBody(team.get(`/tickets/${ticket.id}`))).commentCount, 1);
});

test('gives a client no push and no notification', async () => {
  const { team, client, ticket } = await createPanelWithTicket();

  await createInternalNote(team, ticket);

  assert.deepEqual(
    [await listPushes(client, 'comment'), await listNotifications(client, 'comment')],
    [[], []],
  );
});

test('notifies an admin with the text for an internal note', async () => {
  const { admin, team, ticket } = await createPanelWithTicket();

  await createInternalNote(team, ticket);

  const [notification] = await listNotifications(admin, 'comment');
  assert.equal(notification.text, 'Marek left an internal note on #1 in Website');
});

test('sends a client no socket event for a create, an edit or a delete', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  const note = await createInternalNote(admin, ticket);
  await readBody(admin.patch(`/comments/${note.id}`).send({ text: 'Paid' }));
  await readBody(admin.delete(`/comments/${note.id}`));

  assert.deepEqual(await socket.readFrames(), []);
});

test("omits internal notes from the commentCount of a client's ticket.status event", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createInternalNote(admin, ticket);
  await connectTestSocket(admin);
  const socket = await connectTestSocket(client);

  await updateTestTicket(admin, ticket, { status: 'done' });

  const [payload] = await socket.readPayloads('ticket.status');
  assert.equal(payload.commentCount, 0);
});

test("returns 404 when a client reads an internal note's photo", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const { url } = await uploadTestPhoto(admin);
  await createInternalNote(admin, ticket, { photoUrls: [url] });

  const response = await client.get(url);

  assert.equal(response.status, 404);
});

test('returns 404 when a client deletes an internal note', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const note = await createInternalNote(admin, ticket);

  const response = await client.delete(`/comments/${note.id}`);

  assert.equal(response.status, 404);
});

for (const isInternal of [true, false]) {
  test(`returns 403 when an edit changes isInternal to ${isInternal}`, async () => {
    const { admin, ticket } = await createPanelWithTicket();
    const comment = await createTestComment(admin, ticket, { isInternal: !isInternal });

    const response = await admin.patch(`/comments/${comment.id}`).send({ text: 'Unpaid', isInternal });

    assert.equal(response.status, 403);
  });
}
