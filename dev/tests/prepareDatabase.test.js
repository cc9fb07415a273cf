import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { runMaintenanceQuery } from '@kwitek/backend/tests/helpers/testDatabase.js';
import { createTestEnvironment } from '@kwitek/backend/tests/helpers/testEnvironment.js';

const SCRIPT_PATH = path.resolve(import.meta.dirname, '../scripts/prepareDatabase.js');

async function createEnvironment(testContext) {
  const environment = await createTestEnvironment();
  testContext.after(environment.destroyEnvironment);
  return environment;
}

function runScript({ settings }) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env: { ...process.env, ...settings } });
}

test('creates and seeds a missing database on the first run only', async (context) => {
  const environment = await createEnvironment(context);
  await runMaintenanceQuery(`drop database ${environment.databaseName}`);

  const firstRun = await runScript(environment);
  const secondRun = await runScript(environment);

  assert.deepEqual([firstRun.stdout, secondRun.stdout], ['Seeding the database...\n', '']);
});

test('exits with one line that names DATABASE_URL when the database refuses connections', async (context) => {
  const environment = await createEnvironment(context);
  await runMaintenanceQuery(`alter database ${environment.databaseName} allow_connections false`);

  await assert.rejects(runScript(environment), { code: 1, stderr: /^Cannot connect .*DATABASE_URL.*\n$/ });
});
