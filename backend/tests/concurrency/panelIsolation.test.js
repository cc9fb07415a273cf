import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { noop, range, uniq } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { publishEvent } from '../../src/models/event.model.js';
import { countBlockedConnections } from '../helpers/locks.js';
import { createProjectMeeting } from '../helpers/meetings.js';
import { createPanelWithTicket, createTestOwner, createTestPanel } from '../helpers/members.js';
import {
  createTestMessage,
  createTestWorkspace,
  updateTestProject,
  uploadTestFile,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';
import { serverUrl, waitForJobs } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const CONNECTION_QUOTA = 4;

/** Starts a request that stays open until the test ends. */
function startRequest(context, member, method, path, headers) {
  const request = http.request(serverUrl + path, {
    method,
    headers: { Authorization: `Bearer ${member.token}`, ...headers },
  });
  context.after(() => request.destroy());
  return request.on('error', noop);
}

test("serves another panel while 30 of a panel's writes wait for a lock", async () => {
  const { admin, ticket } = await createPanelWithTicket();
  const otherOwner = await createTestOwner();

  const { writes, result } = await db.transaction(async (transaction) => {
    await transaction('tickets').where('id', ticket.id).forUpdate();
    const pendingWrites = Promise.all(
      range(30).map(() => admin.post(`/tickets/${ticket.id}/comments`).send({ text: 'Any news?' })),
    );
    await waitUntil(async () => (await countBlockedConnections()) >= CONNECTION_QUOTA);
    const { status } = await otherOwner.get('/projects');
    return { writes: pendingWrites, result: { status, blockedCount: await countBlockedConnections() } };
  });
  await writes;

  assert.deepEqual(result, { status: 200, blockedCount: CONNECTION_QUOTA });
});

test('answers each of 200 simultaneous requests from one panel', async () => {
  const { admin } = await createPanelWithTicket();

  const responses = await Promise.all(range(200).map(() => admin.get('/tickets')));

  assert.deepEqual(uniq(responses.map(({ status }) => status)), [200]);
});

test('serves a panel while 8 of its uploads are stalled', async (context) => {
  const admin = await createTestOwner();
  const headers = {
    'Content-Type': 'multipart/form-data; boundary=boundary',
    'Content-Length': 1000,
    Expect: '100-continue',
  };

  await Promise.all(
    range(8).map(() => once(startRequest(context, admin, 'POST', '/media', headers), 'continue')),
  );

  assert.equal((await admin.get('/projects')).status, 200);
});

test('serves a panel while 8 of its downloads are stalled', async (context) => {
  const admin = await createTestOwner();
  const { url } = await uploadTestFile(admin, { content: Buffer.alloc(20_000_000) });

  await Promise.all(range(8).map(() => once(startRequest(context, admin, 'GET', url).end(), 'response')));

  assert.equal((await admin.get('/projects')).status, 200);
});

test("delivers another panel's event while a panel's delivery waits for a lock", async () => {
  const { admin, project } = await createTestPanel();
  const message = await createTestMessage(admin, project);
  const otherOwner = await createTestOwner();
  const [, otherSocket] = await Promise.all([admin, otherOwner].map(connectTestSocket));
  await waitForJobs();

  await db.transaction(async (transaction) => {
    await transaction.raw('lock table messages');
    await publishEvent(db, 'chat.message', { id: message.id }, { panelId: admin.panelId });
    await waitUntil(countBlockedConnections);

    const workspace = await createTestWorkspace(otherOwner, 'Internal');

    const [payload] = await otherSocket.readPayloads('resource.changed');
    assert.deepEqual([payload.id, await countBlockedConnections()], [workspace.id, 1]);
  });
});

test('sends one event when a project with 104 meetings is renamed', async () => {
  const panel = await createTestPanel();
  await createProjectMeeting(panel, { recurrence: { frequency: 'weekly', occurrenceCount: 104 } });
  const socket = await connectTestSocket(panel.client);

  await updateTestProject(panel.admin, panel.project, { name: 'Online shop' });

  assert.equal((await socket.readFrames()).length, 1);
});

test("refuses a user's 21st socket with 429", async () => {
  const admin = await createTestOwner();

  const results = await Promise.allSettled(range(21).map(() => connectTestSocket(admin)));

  const errorMessages = results.filter(({ reason }) => reason).map(({ reason }) => reason.message);
  assert.deepEqual(errorMessages, ['Unexpected server response: 429']);
});
