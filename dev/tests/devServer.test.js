import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { migrateDatabase } from '@kwitek/backend/src/config/database.js';
import { createTestEnvironment } from '@kwitek/backend/tests/helpers/testEnvironment.js';

import { startDevServer } from '../server/devServer.js';
import { EPHEMERAL_ADDRESS } from '../server/environment.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const environment = await createTestEnvironment();
Object.assign(process.env, environment.settings, EPHEMERAL_ADDRESS);
await migrateDatabase();
const server = await startDevServer({ corsOrigin: PREVIEW_ORIGIN, components: ['web'] });

after(async () => {
  await server.stopServer();
  await environment.destroyEnvironment();
});

test("accepts the preview's preflight request for an authenticated route", async () => {
  const { status, headers } = await fetch(`${server.apiUrl}/me`, {
    method: 'OPTIONS',
    headers: { Origin: PREVIEW_ORIGIN, 'Access-Control-Request-Method': 'PATCH' },
  });

  assert.deepEqual([status, headers.get('Access-Control-Allow-Origin')], [204, PREVIEW_ORIGIN]);
});
