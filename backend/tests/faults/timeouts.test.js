// Each test waits for a real timeout of the server, so they all run at once.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, test } from 'node:test';
import { noop, range, uniq } from 'es-toolkit';
import pg from 'pg';
import { startDatabaseProxy } from '../helpers/databaseProxy.js';
import { createDeployedPanel, deployTestPanel } from '../helpers/deployedPanel.js';
import { createDeployment } from '../helpers/deployment.js';
import { createTestEmail } from '../helpers/emails.js';
import { createTestComment, createTestTicket, listItems } from '../helpers/records.js';
import { openSocket } from '../helpers/socketClient.js';
import { runQuery } from '../helpers/testDatabase.js';
import { waitUntil } from '../helpers/waitUntil.js';

const RECOVERY_TIMEOUT_MS = 60_000;
const EXIT_TIMEOUT_MS = 30_000;
const SLOW_TITLE = 'Slow';

// A server for each test would exceed PostgreSQL's default of 100 connections.
let sharedDeployment;
let sharedServer;

async function deployBehindProxy(context) {
  const deployment = await createDeployment();
  context.after(deployment.destroyDeployment);
  const proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  context.after(proxy.stopProxy);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  return { proxy, server, ...(await createDeployedPanel(server)) };
}

/** Makes each update or deletion of a ticket with `SLOW_TITLE` outlast the statement and response timeouts. */
function delayTicketWrites({ settings }) {
  return runQuery(
    settings.DATABASE_URL,
    `create function delay_write() returns trigger language plpgsql as 'begin perform pg_sleep(23); return null; end';
    create trigger delay_write after update of status or delete on tickets
      for each row when (old.title = '${SLOW_TITLE}') execute function delay_write()`,
  );
}

async function createPanelWithSlowTicket() {
  const { admin, project } = await createDeployedPanel(sharedServer, createTestEmail());
  return { admin, project, ticket: await createTestTicket(admin, project, { title: SLOW_TITLE }) };
}

async function terminateServer(server) {
  let result;
  server.stopServer('SIGTERM').then((exitCode) => (result = { exitCode }));
  return waitUntil(() => result, EXIT_TIMEOUT_MS).finally(() => server.stopServer('SIGKILL'));
}

describe('timeouts', { concurrency: true }, () => {
  before(async () => {
    sharedDeployment = await createDeployment();
    await delayTicketWrites(sharedDeployment);
    sharedServer = await sharedDeployment.startServer();
  });
  after(() => sharedDeployment.destroyDeployment());

  test('stores a retried comment once after its connection froze at COMMIT', async (context) => {
    const { proxy, admin, ticket } = await deployBehindProxy(context);
    const path = `/tickets/${ticket.id}/comments`;
    const fields = { text: 'Any news?', idempotencyKey: randomUUID() };
    const postComment = async () => (await admin.post(path).send(fields).timeout(RECOVERY_TIMEOUT_MS)).status;

    proxy.freezeAtCommitAfter(fields.idempotencyKey);
    const frozenStatusPromise = postComment();
    await waitUntil(proxy.hasFrozenConnection);
    const retryStatuses = await Promise.all(range(12).map(postComment));
    const frozenStatus = await frozenStatusPromise;
    // The pool reuses its newest connection first, which would be the frozen one if it had been kept.
    const comments = await listItems(admin, path);

    assert.deepEqual([frozenStatus, uniq(retryStatuses), comments.length], [503, [201], 1]);
  });

  test('delivers events again after the listener connection froze', async (context) => {
    const { proxy, server, admin, ticket } = await deployBehindProxy(context);
    const staleSocket = await openSocket(server.url, admin.token);

    proxy.freezeListener();

    assert.equal(await waitUntil(() => staleSocket.closeCode, RECOVERY_TIMEOUT_MS), 1012);
    const socket = await waitUntil(() => openSocket(server.url, admin.token).catch(() => null));
    const comment = await createTestComment(admin, ticket);
    assert.deepEqual(await waitUntil(() => socket.frames[0]), { event: 'comment.new', payload: comment });
  });

  test('returns 503 for a write whose lock is never released', async (context) => {
    const { admin, ticket } = await createDeployedPanel(sharedServer, createTestEmail());
    const lockHolder = new pg.Client(sharedDeployment.settings.DATABASE_URL);
    await lockHolder.connect();
    await lockHolder.query(`begin; select from tickets where id = '${ticket.id}' for update`);

    const response = await admin.patch(`/tickets/${ticket.id}`).send({ status: 'done' });
    await lockHolder.end();

    assert.equal(response.status, 503);
    await waitUntil(() => sharedServer.getOutput().includes('lock timeout'));
  });

  test('returns 503 for a statement that exceeds its timeout', async (context) => {
    const { admin, ticket } = await createPanelWithSlowTicket();

    const response = await admin.patch(`/tickets/${ticket.id}`).send({ status: 'done' });

    assert.equal(response.status, 503);
    await waitUntil(() => sharedServer.getOutput().includes('statement timeout'));
  });

  test('deletes a project whose deletion outlasts the statement timeout', async (context) => {
    const { admin, project } = await createPanelWithSlowTicket();

    const response = await admin.delete(`/projects/${project.id}`).query({ confirmName: project.name });

    assert.equal(response.status, 204);
  });

  test("deletes an account whose panel's deletion outlasts the statement timeout", async (context) => {
    const { admin } = await createPanelWithSlowTicket();
    const { panel } = (await admin.get('/me')).body;

    const response = await admin.delete('/me').send({ password: admin.password, confirmName: panel.name });

    assert.equal(response.status, 204);
  });

  test('exits with 0 within 30 s of SIGTERM while a request body is stalled', async (context) => {
    const { server, admin } = await deployTestPanel(context);
    const request = http.request(`${server.url}/media?mediaType=file`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${admin.token}`,
        'Content-Type': 'multipart/form-data; boundary=boundary',
        'Content-Length': 1_000_000,
        Expect: '100-continue',
      },
    });
    await once(request.on('error', noop), 'continue');

    assert.deepEqual(await terminateServer(server), { exitCode: 0 });
  });

  test('exits with 1 within 30 s of SIGTERM while a database connection is frozen', async (context) => {
    const { proxy, server } = await deployBehindProxy(context);
    proxy.freezeListener();

    assert.deepEqual(await terminateServer(server), { exitCode: 1 });
  });
});
