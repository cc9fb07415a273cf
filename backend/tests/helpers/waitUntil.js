import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getResult}`);
}
