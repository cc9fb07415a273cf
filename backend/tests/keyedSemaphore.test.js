import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKeyedSemaphore } from '../src/utils/keyedSemaphore.js';

test('rejects a call that has waited for timeoutMs', async () => {
  const acquirePermit = createKeyedSemaphore({ capacity: 1, timeoutMs: 1 });
  await acquirePermit('key');

  await assert.rejects(acquirePermit('key'), /timeout exceeded/);
});

test('does not lose a permit to a call that timed out', async () => {
  const acquirePermit = createKeyedSemaphore({ capacity: 1, timeoutMs: 1 });
  const releasePermit = await acquirePermit('key');
  await assert.rejects(acquirePermit('key'));

  releasePermit();

  await assert.doesNotReject(acquirePermit('key'));
});
