import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import {
  addTestMembership,
  createPanelWithTicket,
  createTestMember,
  createTestPanel,
} from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import {
  createTestComment,
  createTestTicket,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

test('refuses a connection with an invalid token', async () => {
  await assert.rejects(connectTestSocket({ token: 'invalid' }), /401/);
});

test('sends comment.new with the record', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  const comment = await createTestComment(admin, ticket, { idempotencyKey: randomUUID() });

  assert.deepEqual(await socket.readPayloads('comment.new'), [comment]);
});

test('sends ticket.status with the ticket', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  const updatedTicket = await updateTestTicket(admin, ticket, { status: 'done' });

  assert.deepEqual(await socket.readPayloads('ticket.status'), [updatedTicket]);
});

test('sends notification.new with the list entry', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  await createTestComment(admin, ticket);

  assert.deepEqual(await socket.readPayloads('notification.new'), await listNotifications(client, 'comment'));
});

test('sends resource.changed for a new ticket', async () => {
  const { admin, client, project } = await createTestPanel();
  const socket = await connectTestSocket(client);

  const ticket = await createTestTicket(admin, project);

  assert.deepEqual(await socket.readPayloads('resource.changed'), [
    { resource: 'ticket', id: ticket.id, projectId: project.id },
  ]);
});

test('sends nothing for a write that is rolled back', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  await admin
    .patch(`/tickets/${ticket.id}`)
    .send({ status: 'done', photoUrls: [`/media/${randomUUID()}`] })
    .expect(400);

  assert.deepEqual(await socket.readFrames(), []);
});

test('sends an open socket only the access change once the client is taken off the project', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  const socket = await connectTestSocket(client);

  await updateTestProject(admin, project, { clientIds: [] });
  await createTestComment(admin, ticket);

  assert.deepEqual(await socket.readFrames(), [
    { event: 'resource.changed', payload: { resource: 'access', id: client.id, projectId: null } },
  ]);
});

test("sends only the notification to a socket in the user's other panel", async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const { panelId } = await createTestPanel();
  const socket = await connectTestSocket(await addTestMembership(client, { panelId, role: 'team' }));

  await createTestComment(admin, ticket);

  const frames = await socket.readFrames();
  assert.deepEqual(
    frames.map(({ event, payload }) => [event, payload.panelId]),
    [['notification.new', ticket.panelId]],
  );
});

test('notifies more recipients than fit in one NOTIFY payload', async () => {
  const { admin, project, panelId } = await createTestPanel();
  const members = await Promise.all(range(120).map(() => createTestMember(panelId, 'team')));
  const socket = await connectTestSocket(members.at(-1));

  await createTestTicket(admin, project);

  assert.equal((await socket.readPayloads('notification.new')).length, 1);
});

test('closes the socket with 4401 on sign-out', async () => {
  const { client } = await createTestPanel();
  const socket = await connectTestSocket(client);

  await readBody(client.post('/auth/logout'));

  assert.equal(await socket.waitForCloseCode(), 4401);
});
