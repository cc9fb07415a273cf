import cluster from 'node:cluster';
import { once } from 'es-toolkit';
import { assertDatabaseMigrated, assertDatabaseReachable } from './config/database.js';
import { getEnvironment } from './config/environment.js';
import { findMailSettingsError } from './mail/settingsCheck.js';
import { createSmtpTransport } from './mail/transport.js';
import { startServer } from './startServer.js';
import { runCommand } from './utils/command.js';
import { startWebProcesses } from './webProcesses.js';

// Process managers commonly send SIGKILL 30 s after SIGTERM.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** PostgreSQL rolls an unfinished transaction back, and an unfinished job runs again. */
function abortShutdown() {
  console.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms; exiting with a job or statement unfinished`);
  process.exit(1);
}

/** In a cluster, the workers serve requests and the primary process does the background work. */
function selectComponents(processCount) {
  if (processCount === 1) return ['web', 'jobs', 'schedules'];
  return cluster.isPrimary ? ['jobs', 'schedules'] : ['web'];
}

await runCommand(async () => {
  const { WEB_CONCURRENCY } = getEnvironment();
  await assertDatabaseReachable();
  await assertDatabaseMigrated();

  const dependencies = { mailTransport: createSmtpTransport(), requestLogStream: process.stdout };
  const components = selectComponents(WEB_CONCURRENCY);
  const { port, stopServer } = await startServer(dependencies, components);
  const stopWebProcesses = components.includes('web') ? null : startWebProcesses(WEB_CONCURRENCY);

  const handleSignal = once(async () => {
    setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS);
    await stopWebProcesses?.();
    await stopServer();
    process.exit(0);
  });
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
  if (port) console.log(`Kwitek is listening on port ${port} (pid ${process.pid})`);

  // Runs last and only logs, because the server is usable without mail.
  const mailSettingsError = cluster.isPrimary && (await findMailSettingsError(getEnvironment()));
  if (mailSettingsError) console.error(mailSettingsError);
});
