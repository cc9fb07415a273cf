import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, uniq } from 'es-toolkit';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { createTestComment, readBody } from '../helpers/records.js';
import { openSocket } from '../helpers/socketClient.js';
import { runMaintenanceQuery } from '../helpers/testDatabase.js';
import { waitUntil } from '../helpers/waitUntil.js';

const RESTART_TIMEOUT_MS = 60_000;

function dropConnections({ databaseName }) {
  return runMaintenanceQuery('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
}

function listListeningPids(server) {
  return Array.from(server.getOutput().matchAll(/\(pid (\d+)\)/g), ([, pid]) => Number(pid));
}

async function startOutage({ deployment, admin }) {
  await runMaintenanceQuery(`alter database ${deployment.databaseName} allow_connections false`);
  await dropConnections(deployment);
  await waitUntil(async () => !(await admin.get('/health')).ok);
}

async function endOutage({ deployment, admin }) {
  await runMaintenanceQuery(`alter database ${deployment.databaseName} allow_connections true`);
  await waitUntil(async () => (await admin.get('/health')).ok);
}

test('returns 503 while the database is unreachable', async (context) => {
  const panel = await deployTestPanel(context);

  await startOutage(panel);

  const responses = await Promise.all(['/health', '/tickets'].map((path) => panel.admin.get(path)));
  assert.deepEqual(
    responses.map((response) => response.status),
    [503, 503],
  );
});

test('returns 201 or 503 for a write whose connection drops during its transaction', async (context) => {
  const { deployment, admin, ticket } = await deployTestPanel(context);
  const statuses = [];
  const writes = range(150).map(async () => {
    statuses.push((await admin.post(`/tickets/${ticket.id}/comments`).send({ text: 'Any news?' })).status);
  });

  for (const responseCount of [5, 30, 60]) {
    await waitUntil(() => statuses.length >= responseCount);
    await dropConnections(deployment);
  }
  await Promise.all(writes);

  assert.deepEqual(uniq(statuses).sort(), [201, 503]);
});

test('closes sockets when the listener connection drops, so that clients refetch', async (context) => {
  const panel = await deployTestPanel(context);
  const socket = await openSocket(panel.server.url, panel.admin.token);

  await startOutage(panel);

  assert.equal(await waitUntil(() => socket.closeCode), 1012);
});

test('delivers events again after an outage', async (context) => {
  const panel = await deployTestPanel(context);
  await startOutage(panel);
  await endOutage(panel);
  const socket = await waitUntil(() => openSocket(panel.server.url, panel.admin.token).catch(() => null));

  const comment = await createTestComment(panel.admin, panel.ticket);

  assert.deepEqual(await waitUntil(() => socket.frames[0]), { event: 'comment.new', payload: comment });
});

test('runs jobs again after an outage', async (context) => {
  const panel = await deployTestPanel(context);
  await startOutage(panel);
  await endOutage(panel);

  await readBody(panel.admin.post('/invites').send({ email: 'marek@example.com', role: 'team' }));

  const mail = await waitUntil(() => panel.deployment.smtpSink.mails[0]);
  assert.equal(mail.to.text, 'marek@example.com');
});

test('replaces a server process that was killed during an outage', async (context) => {
  const panel = await deployTestPanel(context, { settings: { WEB_CONCURRENCY: '2' } });
  const { server } = panel;
  await startOutage(panel);
  process.kill(listListeningPids(server)[0], 'SIGKILL');
  await waitUntil(() => server.getOutput().includes('DATABASE_URL: cannot connect'), RESTART_TIMEOUT_MS);

  await endOutage(panel);

  assert.ok(await waitUntil(() => listListeningPids(server)[2], RESTART_TIMEOUT_MS));
});
