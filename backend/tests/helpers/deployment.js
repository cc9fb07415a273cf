// Runs the production entry point in child processes, on a database and a media directory of their own.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startSmtpSink } from './smtpSink.js';
import { createTestEnvironment } from './testEnvironment.js';
import { waitUntil } from './waitUntil.js';

const SERVER_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));
const MIGRATE_PATH = fileURLToPath(new URL('../../src/scripts/migrate.js', import.meta.url));
const LISTENING_PATTERN = /listening on port (\d+)/g;
const START_TIMEOUT_MS = 60_000;

/** `maxFileBlocks` is the argument of `ulimit -f`. */
export function spawnServer(settings, { maxFileBlocks = 'unlimited' } = {}) {
  const child = spawn(
    'sh',
    ['-c', `ulimit -f ${maxFileBlocks} && exec "$0" "$1"`, process.execPath, SERVER_PATH],
    {
      env: { PATH: process.env.PATH, ...settings },
      // Keeps the checkout's .env from filling in a setting that a test leaves out.
      cwd: tmpdir(),
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  return {
    pid: child.pid,
    getOutput: () => output,
    waitForExitCode: () => exitCodePromise,
    stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

export async function createDeployment() {
  const smtpSink = await startSmtpSink();
  const environment = await createTestEnvironment(smtpSink.url);
  await promisify(execFile)(process.execPath, [MIGRATE_PATH], { env: environment.settings });
  const servers = [];

  async function startServer(settings = {}, options = {}) {
    const server = spawnServer({ ...environment.settings, ...settings }, options);
    servers.push(server);
    const processIndex = Number(settings.WEB_CONCURRENCY ?? 1) - 1;
    const [, port] = await waitUntil(
      () => [...server.getOutput().matchAll(LISTENING_PATTERN)][processIndex],
      START_TIMEOUT_MS,
    );
    return { ...server, port, url: `http://127.0.0.1:${port}` };
  }

  async function destroyDeployment() {
    await Promise.all(servers.map((server) => server.stopServer()));
    await smtpSink.stopSink();
    await environment.destroyEnvironment();
  }

  return { ...environment, smtpSink, startServer, destroyDeployment };
}
