// Each limit is checked and counted in one statement, so it holds for concurrent requests in any process.
import { db } from '../config/database.js';

/** Skips locked rows, so that requests for different addresses do not wait for each other. */
export async function deleteCodesRequestedBefore(transaction, cutoff) {
  const expiredKeys = db('emailCodes').where('requestedAt', '<', cutoff).select('email', 'purpose');
  await transaction('emailCodes')
    .whereIn(['email', 'purpose'], expiredKeys.forUpdate().skipLocked())
    .delete();
}

export async function deleteCodes(transaction, email) {
  await transaction('emailCodes').where({ email }).delete();
}

export function findLastRequest(connection, { purpose, email }) {
  return connection('emailCodes').where({ purpose, email }).first('requestId', 'requestedAt');
}

export async function hasUnexpiredCode(connection, { purpose, email, recipientEmail = email }) {
  const request = await connection('emailCodes')
    .where({ purpose, email, recipientEmail })
    .where('expiresAt', '>', db.fn.now())
    .first('requestId');
  return Boolean(request);
}

/** Invalidates the previous code. Returns `{requestId}`, or undefined at `maxRequestCount`. */
export async function recordRequest(transaction, { purpose, email, recipientEmail }, maxRequestCount) {
  const [request] = await transaction.raw(
    `insert into email_codes (email, purpose, recipient_email) values (:email, :purpose, :recipientEmail)
    on conflict (email, purpose) do update set
      request_count = email_codes.request_count + 1, recipient_email = :recipientEmail,
      request_id = default, requested_at = default, attempt_count = default, code_hash = null, expires_at = null
    where email_codes.request_count < :maxRequestCount
    returning request_id`,
    { purpose, email, recipientEmail, maxRequestCount },
  );
  return request;
}

/** Returns `{email, recipientEmail, requestCount}`, or undefined if the request was superseded. */
export async function storeCode(connection, { requestId, codeHash, expiresAt }) {
  const [request] = await connection('emailCodes')
    .where({ requestId })
    .update({ codeHash, expiresAt })
    .returning(['email', 'recipientEmail', 'requestCount']);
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
 * count. Returns `{recipientEmail}`, or undefined if none matches.
 */
export async function invalidateCode(transaction, conditions) {
  const [request] = await transaction('emailCodes')
    .where(conditions)
    .update({ requestId: db.raw('default'), attemptCount: 0, codeHash: null, expiresAt: null })
    .returning('recipientEmail');
  return request;
}
