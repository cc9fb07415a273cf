import cluster from 'node:cluster';
import { once } from 'node:events';

const RESTART_DELAY_MS = 1000;

/** Forks `processCount` cluster workers and replaces any that exit. Returns a function that stops them. */
export function startWebProcesses(processCount) {
  let hasListened = false;
  let isStopping = false;

  function forkProcess() {
    if (!isStopping) cluster.fork();
  }

  cluster.once('listening', () => (hasListened = true));
  cluster.on('exit', () => {
    // Until one process has listened, an exit indicates a wrong setting, which a restart would not fix.
    if (!hasListened && !isStopping) process.exit(1);
    setTimeout(forkProcess, RESTART_DELAY_MS);
  });
  for (let index = 0; index < processCount; index += 1) forkProcess();

  return function stopWebProcesses() {
    isStopping = true;
    const workers = Object.values(cluster.workers);
    for (const worker of workers) worker.process.kill('SIGTERM');
    return Promise.all(workers.filter((worker) => !worker.isDead()).map((worker) => once(worker, 'exit')));
  };
}
