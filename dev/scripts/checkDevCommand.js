// Runs `npm run dev` on a temporary database and free ports. It edits frontend/App.js and restores it,
// so it is not a part of `npm test`.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestEnvironment } from '@kwitek/backend/tests/helpers/testEnvironment.js';
import { waitUntil } from '@kwitek/backend/tests/helpers/waitUntil.js';
import axios from 'axios';
import getPort from 'get-port';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EDITED_FILE_PATH = path.join(ROOT_DIRECTORY, 'frontend/App.js');
const START_TIMEOUT_MS = 180_000;
const REQUEST_TIMEOUT_MS = 600_000;
const EDIT_TIMEOUT_MS = 60_000;

// An interrupt rejects the pending request, so that the `finally` blocks still run.
const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());
const httpClient = axios.create({
  proxy: false,
  signal: abortController.signal,
  timeout: REQUEST_TIMEOUT_MS,
});

/** Returns a function that stops the command and its child processes, as Ctrl-C does. */
function startDevCommand(settings) {
  const devProcess = spawn('npm', ['run', 'dev'], {
    cwd: ROOT_DIRECTORY,
    // Metro watches no files while `CI` is set.
    env: { ...process.env, ...settings, CI: undefined },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  const exitPromise = once(devProcess, 'exit');
  devProcess.on('exit', (code) => abortController.abort(new Error(`npm run dev exited with code ${code}`)));

  return async function stopDevCommand() {
    if (devProcess.exitCode === null) process.kill(-devProcess.pid, 'SIGINT');
    await exitPromise;
  };
}

function waitForServer(url) {
  return waitUntil(
    () => httpClient.get(url).catch(() => abortController.signal.throwIfAborted()),
    START_TIMEOUT_MS,
  );
}

async function getPreviewBundleUrl(metroUrl) {
  const { data: html } = await httpClient.get(metroUrl, { headers: { Accept: 'text/html' } });
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);
  return new URL(scriptPath, metroUrl).href;
}

async function getPhoneBundleUrl(metroUrl) {
  const headers = { Accept: 'application/expo+json', 'Expo-Platform': 'android' };
  const { data: manifest } = await httpClient.get(metroUrl, { headers });
  return manifest.launchAsset.url;
}

async function fetchBundle(bundleUrl) {
  const { data: bundle } = await httpClient.get(bundleUrl, { responseType: 'text' });
  return bundle;
}

/** Expo builds the bundle for the first request, and serves the second from its cache. */
async function assertBundleIsServed(bundleUrl) {
  for (const requestNumber of [1, 2]) {
    const bundle = await fetchBundle(bundleUrl);
    assert.ok(bundle.includes('frontend/App.js'), `Response ${requestNumber} of ${bundleUrl} lacks the app`);
  }
}

async function assertEditIsServed(bundleUrls) {
  const originalSource = await readFile(EDITED_FILE_PATH);
  const editMarker = randomUUID();
  try {
    await appendFile(EDITED_FILE_PATH, `console.debug('${editMarker}');\n`);
    for (const bundleUrl of bundleUrls) {
      await waitUntil(async () => (await fetchBundle(bundleUrl)).includes(editMarker), EDIT_TIMEOUT_MS);
    }
  } finally {
    await writeFile(EDITED_FILE_PATH, originalSource);
  }
}

const environment = await createTestEnvironment();
const ports = { PORT: await getPort(), PUSH_GATEWAY_PORT: await getPort(), METRO_PORT: await getPort() };
const metroUrl = `http://127.0.0.1:${ports.METRO_PORT}`;
const stopDevCommand = startDevCommand({
  ...environment.settings,
  ...ports,
  REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1',
});

try {
  await waitForServer(`http://127.0.0.1:${ports.PORT}/health`);
  await waitForServer(`${metroUrl}/status`);

  const bundleUrls = [await getPreviewBundleUrl(metroUrl), await getPhoneBundleUrl(metroUrl)];
  for (const bundleUrl of bundleUrls) await assertBundleIsServed(bundleUrl);
  await assertEditIsServed(bundleUrls);
  console.log('npm run dev served the API, the preview, an Android bundle and an edit in frontend/');
} finally {
  await stopDevCommand();
  await environment.destroyEnvironment();
}
