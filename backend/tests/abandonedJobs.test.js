import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import { releaseAbandonedJobs } from '../src/jobs/worker.js';
import { setPushTransport } from '../src/services/push.service.js';
import { createPanelWithTicket } from './helpers/members.js';
import { createTestComment } from './helpers/records.js';
import { waitForJobs } from './helpers/testServer.js';
import { waitUntil } from './helpers/waitUntil.js';

test('runs a job again when it has been locked for over 10 minutes', async () => {
  const { admin, ticket } = await createPanelWithTicket();
  await waitForJobs();
  const attempts = [];
  setPushTransport({ sendPush: (push) => new Promise((resolve) => attempts.push({ push, resolve })) });
  await createTestComment(admin, ticket);
  await waitUntil(() => attempts.length === 1);

  await releaseAbandonedJobs(addMinutes(new Date(), 11));

  await waitUntil(() => attempts.length === 2).finally(() => attempts.forEach(({ resolve }) => resolve()));
  assert.deepEqual(attempts[1].push, attempts[0].push);
});
