// Each limit is checked and counted in one statement, so it holds for concurrent requests in any process.
import { db } from '../config/database.js';

export async function deleteCodesRequestedBefore(connection, cutoff) {
  await connection('emailCodes').where('requestedAt', '<', cutoff).delete();
}

export function findLastRequest(connection, { purpose, email }) {
  return connection('emailCodes').where({ purpose, email }).first('requestId', 'requestedAt');
}

/** Invalidates the previous code. Returns `{requestId}`, or undefined at `maxRequestCount`. */
export async function recordRequest(transaction, { purpose, email }, maxRequestCount) {
  const [request] = await transaction.raw(
    `insert into email_codes (email, purpose) values (:email, :purpose)
    on conflict (email, purpose) do update set
      request_count = email_codes.request_count + 1,
      request_id = default, requested_at = default, attempt_count = default, code_hash = null, expires_at = null
    where email_codes.request_count < :maxRequestCount
    returning request_id`,
    { purpose, email, maxRequestCount },
  );
  return request;
}

/** Returns `{email, requestCount}`, or undefined if the request was superseded. */
export async function storeCode(connection, { requestId, codeHash, expiresAt }) {
  const [request] = await connection('emailCodes')
    .where({ requestId })
    .update({ codeHash, expiresAt })
    .returning(['email', 'requestCount']);
  return request;
}

/** Returns `{attemptCount, isValid}`, or undefined if no code was requested. */
export async function recordAttempt(connection, { purpose, email, codeHash }) {
  const [attempt] = await connection('emailCodes')
    .where({ purpose, email })
    .increment('attemptCount')
    .returning(['attemptCount', db.raw('code_hash = ? and expires_at > now() as is_valid', [codeHash])]);
  return attempt;
}

/**
 * Invalidates the code that matches `conditions`, also one whose mail is still queued, and keeps its request
 * count. Returns whether there was one.
 */
export async function invalidateCode(transaction, conditions) {
  const rowCount = await transaction('emailCodes')
    .where(conditions)
    .update({ requestId: db.raw('default'), attemptCount: 0, codeHash: null, expiresAt: null });
  return rowCount > 0;
}
