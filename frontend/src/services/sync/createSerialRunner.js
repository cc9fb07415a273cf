import pLimit from 'p-limit';

/** Returns a function that runs `task` after the current run. Calls made in the meantime share that one run. */
export function createSerialRunner(task) {
  const limitConcurrency = pLimit(1);
  let queuedRun = null;

  return function requestRun() {
    queuedRun ??= limitConcurrency(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
