import cluster from 'node:cluster';
import { once } from 'es-toolkit';
import { assertDatabaseMigrated, assertDatabaseReachable, db } from './config/database.js';
import { getEnvironment } from './config/environment.js';
import { createSmtpTransport } from './config/mail.js';
import { startServer } from './startServer.js';
import { runCommand } from './utils/command.js';

function registerShutdownHandler(handleShutdown) {
  const handleSignal = once(handleShutdown);
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}

async function runServerProcess() {
  const { port, stopServer } = await startServer({
    mailTransport: createSmtpTransport(),
    requestLogStream: process.stdout,
  });
  registerShutdownHandler(async () => {
    await stopServer();
    process.exit(0);
  });
  console.log(`Kwitek is listening on port ${port}`);
}

function superviseServerProcesses(processCount) {
  let isStopping = false;

  function forkServerProcess() {
    const worker = cluster.fork();
    // A process that fails before it listens would fail again, so only a later exit is followed by a restart.
    worker.once('listening', () => worker.once('exit', () => isStopping || forkServerProcess()));
  }

  for (let index = 0; index < processCount; index += 1) forkServerProcess();

  process.exitCode = 1;
  registerShutdownHandler(() => {
    isStopping = true;
    process.exitCode = 0;
    for (const worker of Object.values(cluster.workers)) worker.process.kill('SIGTERM');
  });
}

await runCommand(async () => {
  if (cluster.isWorker) return runServerProcess();

  const { WEB_CONCURRENCY } = getEnvironment();
  await assertDatabaseReachable();
  await assertDatabaseMigrated();
  if (WEB_CONCURRENCY === 1) return runServerProcess();

  await db.destroy();
  superviseServerProcesses(WEB_CONCURRENCY);
});
