import cluster from 'node:cluster';
import { once } from 'es-toolkit';
import { assertDatabaseMigrated, assertDatabaseReachable, db } from './config/database.js';
import { getEnvironment } from './config/environment.js';
import { createSmtpTransport } from './config/mail.js';
import { startServer } from './startServer.js';
import { runCommand } from './utils/command.js';

const RESTART_DELAY_MS = 1000;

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
  console.log(`Kwitek is listening on port ${port} (pid ${process.pid})`);
}

function superviseServerProcesses(processCount) {
  let isStopping = false;

  function restartServerProcess() {
    if (!isStopping) cluster.fork();
  }

  // Until one process has listened, an exit indicates a wrong setting, which a restart would not fix.
  cluster.once('listening', () =>
    cluster.on('exit', () => setTimeout(restartServerProcess, RESTART_DELAY_MS)),
  );
  for (let index = 0; index < processCount; index += 1) cluster.fork();

  process.exitCode = 1;
  registerShutdownHandler(() => {
    isStopping = true;
    process.exitCode = 0;
    for (const worker of Object.values(cluster.workers)) worker.process.kill('SIGTERM');
  });
}

await runCommand(async () => {
  const { WEB_CONCURRENCY } = getEnvironment();
  await assertDatabaseReachable();
  await assertDatabaseMigrated();
  if (cluster.isWorker || WEB_CONCURRENCY === 1) return runServerProcess();

  await db.destroy();
  superviseServerProcesses(WEB_CONCURRENCY);
});
