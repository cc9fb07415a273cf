import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import pLimit from 'p-limit';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { createTestComment, createTestTicket, readBody } from '../helpers/records.js';
import { waitUntil } from '../helpers/waitUntil.js';

const WRITE_COUNT = 200;
const WRITES_PER_KILL = 50;
const RETRY_TIMEOUT_MS = 120_000;

async function listAllIds(member, path) {
  const ids = [];
  let cursor;
  do {
    const page = await readBody(member.get(path).query({ cursor }));
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** Retries each write until it is acknowledged, while the server is killed and restarted. Returns the ids. */
async function retryWritesAcrossRestarts({ deployment, server }, createRecord) {
  const acknowledgedIds = [];
  const writes = pLimit(8).map(range(WRITE_COUNT), async () => {
    const idempotencyKey = randomUUID();
    const record = await waitUntil(
      () => createRecord({ idempotencyKey }).catch(() => null),
      RETRY_TIMEOUT_MS,
    );
    acknowledgedIds.push(record.id);
  });

  let runningServer = server;
  for (const writeCount of range(WRITES_PER_KILL, WRITE_COUNT, WRITES_PER_KILL)) {
    await waitUntil(() => acknowledgedIds.length >= writeCount, RETRY_TIMEOUT_MS);
    await runningServer.stopServer('SIGKILL');
    runningServer = await deployment.startServer({ PORT: server.port });
  }
  await writes;
  return acknowledgedIds;
}

test('stores each of 200 retried comments once while the server is killed', async (context) => {
  const panel = await deployTestPanel(context);
  const { admin, ticket } = panel;

  const acknowledgedIds = await retryWritesAcrossRestarts(panel, (fields) =>
    createTestComment(admin, ticket, fields),
  );

  const storedIds = await listAllIds(admin, `/tickets/${ticket.id}/comments`);
  assert.deepEqual(storedIds.sort(), acknowledgedIds.sort());
});

test('stores and counts each of 200 retried tickets once while the server is killed', async (context) => {
  const panel = await deployTestPanel(context);
  const { admin, project, ticket } = panel;

  const acknowledgedIds = await retryWritesAcrossRestarts(panel, (fields) =>
    createTestTicket(admin, project, fields),
  );

  assert.deepEqual((await listAllIds(admin, '/tickets')).sort(), [ticket.id, ...acknowledgedIds].sort());
  assert.equal((await readBody(admin.get(`/projects/${project.id}`))).openCount, WRITE_COUNT + 1);
});

for (const processCount of ['1', '2']) {
  test(`finishes a request in flight on SIGTERM with WEB_CONCURRENCY=${processCount}`, async (context) => {
    const { server, admin, ticket } = await deployTestPanel(context, {
      settings: { WEB_CONCURRENCY: processCount },
    });
    const request = http.request(`${server.url}/tickets/${ticket.id}/comments`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${admin.token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCodePromise = server.stopServer('SIGTERM');
    await waitUntil(() =>
      admin
        .get('/health')
        .timeout(1000)
        .then(
          () => false,
          () => true,
        ),
    );
    const [response] = await once(request.end(JSON.stringify({ text: 'Any news?' })), 'response');

    assert.deepEqual([response.resume().statusCode, await exitCodePromise], [201, 0]);
  });
}
