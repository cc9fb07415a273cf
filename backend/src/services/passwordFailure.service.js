// Anyone can use up an address's count of wrong passwords. So that a stranger cannot keep the owner out, two
// kinds of requester have a count of their own: the account's sessions, and the IP address of its last reset.
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { db } from '../config/database.js';
import { hashWithSecret } from '../domain/codes.js';
import { ApiError } from '../utils/errors.js';
import { createKeyedSemaphore } from '../utils/keyedSemaphore.js';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MINUTES = 15;

const limiter = new RateLimiterPostgres({
  storeClient: db,
  storeType: 'knex',
  tableName: 'rate_limits',
  tableCreated: true,
  keyPrefix: 'password',
  points: MAX_FAILURE_COUNT,
  duration: minutesToSeconds(WINDOW_MINUTES),
});

// A process runs a counter's attempts one at a time, so that a burst of right passwords does not fill it.
const acquirePermit = createKeyedSemaphore({ capacity: 1, timeoutMs: 60_000 });

export function hashIpAddress(ipAddress) {
  return hashWithSecret(`ip-address:${ipAddress}`);
}

/** Returns the counter's `key`, and the `reason` of its error. `credentials` is undefined for an unknown address. */
function selectCounter({ email, credentials, requester }) {
  if (credentials && credentials.id === requester.userId) {
    return { key: `session:${credentials.id}`, reason: 'password' };
  }
  if (credentials?.resetIpHash === hashIpAddress(requester.ipAddress)) {
    return { key: `reset:${credentials.id}`, reason: 'sign_in' };
  }
  return { key: hashWithSecret(`email:${email}`), reason: 'sign_in' };
}

/** An attempt counts as a failure until it is verified, so that several processes cannot exceed the limit. */
async function countAttempt({ key, reason }, verifyAttempt) {
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  if (consumedPoints > MAX_FAILURE_COUNT) {
    await limiter.reward(key);
    const retryAfterMinutes = Math.ceil(msBeforeNext / minutesToMilliseconds(1));
    throw new ApiError('rate_limited', { reason, retryAfterMinutes });
  }

  const isVerified = await verifyAttempt();
  if (isVerified) await limiter.reward(key);
  return isVerified;
}

/** Returns the result of `verifyAttempt()`, or throws `rate_limited` without calling it. */
export async function limitPasswordFailures(attempt, verifyAttempt) {
  const counter = selectCounter(attempt);
  const releasePermit = await acquirePermit(counter.key);
  return countAttempt(counter, verifyAttempt).finally(releasePermit);
}

export async function clearOwnFailures(userId) {
  await limiter.delete(`session:${userId}`);
  await limiter.delete(`reset:${userId}`);
}
