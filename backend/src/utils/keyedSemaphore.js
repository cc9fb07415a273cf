import { Semaphore } from 'es-toolkit';

/**
 * Returns `acquirePermit(key)`, which resolves to a function that releases the permit. Each key has `capacity`
 * permits of its own, granted in the order of the calls. A call that has waited for `timeoutMs` rejects.
 */
export function createKeyedSemaphore({ capacity, timeoutMs }) {
  const semaphoresByKey = new Map();

  async function waitForPermit(key) {
    const semaphore = semaphoresByKey.get(key) ?? new Semaphore(capacity);
    semaphoresByKey.set(key, semaphore);
    await semaphore.acquire();

    return function releasePermit() {
      semaphore.release();
      if (semaphore.available === capacity) semaphoresByKey.delete(key);
    };
  }

  return function acquirePermit(key) {
    const permitPromise = waitForPermit(key);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error(`Permit timeout exceeded after ${timeoutMs} ms`));
        permitPromise.then((releasePermit) => releasePermit());
      }, timeoutMs);
      permitPromise.then(resolve).then(() => clearTimeout(timer));
    });
  };
}
