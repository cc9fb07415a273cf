import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import pg from 'pg';
import { deployTestPanel } from '../helpers/deployedPanel.js';
import { readBody } from '../helpers/records.js';
import { startStalledUpload } from '../helpers/transfers.js';
import { waitUntil } from '../helpers/waitUntil.js';

const FILE_CONTENT = Buffer.alloc(4 * 1024 * 1024);

async function getStorageState({ deployment, admin }) {
  const { usage } = await readBody(admin.get('/panel'));
  return { fileNames: await deployment.listStoredFileNames(), storageBytes: usage.storageBytes };
}

// `maxFileBlocks` simulates a full disk without root privileges: a write beyond the limit fails partway.
test('returns 503 and stores nothing when the disk refuses a write', async (context) => {
  const panel = await deployTestPanel(context, { maxFileBlocks: 1024 });

  const response = await panel.admin.post('/media?mediaType=file').attach('file', FILE_CONTENT, 'a.zip');

  assert.equal(response.status, 503);
  assert.deepEqual(await getStorageState(panel), { fileNames: [], storageBytes: 0 });
});

test('stores nothing of an aborted upload', async (context) => {
  const panel = await deployTestPanel(context);
  const request = startStalledUpload(panel.server.url, panel.admin, FILE_CONTENT.length);
  await waitUntil(async () => (await panel.deployment.listStoredFileNames()).length === 1);

  await once(request.destroy(), 'error');

  await waitUntil(async () => (await panel.deployment.listStoredFileNames()).length === 0);
  assert.deepEqual(await getStorageState(panel), { fileNames: [], storageBytes: 0 });
});

test('leaves no file outside the upload directory when the server is killed before the commit', async (context) => {
  const { deployment, server, admin } = await deployTestPanel(context);
  const connection = new pg.Client(deployment.settings.DATABASE_URL);
  await connection.connect();
  await connection.query('begin; lock table media in share mode');
  const uploadFailure = assert.rejects(
    admin.post('/media?mediaType=file').attach('file', FILE_CONTENT, 'a.zip'),
  );
  const blockedLocksSql = "select from pg_locks where relation = 'media'::regclass and not granted";
  await waitUntil(async () => (await connection.query(blockedLocksSql)).rowCount);

  await server.stopServer('SIGKILL');
  await Promise.all([uploadFailure, connection.end()]);

  assert.deepEqual(await readdir(deployment.settings.MEDIA_DIRECTORY), ['uploads']);
});
