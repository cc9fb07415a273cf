import { Semaphore } from 'es-toolkit';
import { ApiError } from './errors.js';

/**
 * Returns `acquirePermit(key)`, which resolves to a function that releases the permit. Each key has `capacity`
 * permits of its own, granted in the order of the calls. A call that has waited for `timeoutMs` rejects.
 * A call rejects at once if its key has `maxCallerCount` callers that hold or await a permit.
 */
export function createKeyedSemaphore({ capacity, timeoutMs, maxCallerCount = Infinity }) {
  const entriesByKey = new Map();

  async function waitForPermit(key) {
    const entry = entriesByKey.get(key) ?? { semaphore: new Semaphore(capacity), callerCount: 0 };
    entriesByKey.set(key, entry);
    entry.callerCount += 1;
    await entry.semaphore.acquire();

    return function releasePermit() {
      entry.semaphore.release();
      entry.callerCount -= 1;
      if (entry.callerCount === 0) entriesByKey.delete(key);
    };
  }

  return async function acquirePermit(key) {
    if (entriesByKey.get(key)?.callerCount >= maxCallerCount) throw new ApiError('rate_limited');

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
