// Each limit is checked and counted in one statement, so it holds for concurrent requests in any process.
import { db } from '../config/database.js';

export async function deleteResetsRequestedBefore(connection, cutoff) {
  await connection('passwordResets').where('requestedAt', '<', cutoff).delete();
}

/** Invalidates the address's previous code. Returns `{requestId}`, or undefined at `maxRequestCount`. */
export async function recordRequest(transaction, { email, maxRequestCount }) {
  const [reset] = await transaction.raw(
    `insert into password_resets (email) values (:email)
    on conflict (email) do update set
      request_count = password_resets.request_count + 1,
      request_id = default, requested_at = default, attempt_count = default, code_hash = null, expires_at = null
    where password_resets.request_count < :maxRequestCount
    returning request_id`,
    { email, maxRequestCount },
  );
  return reset;
}

/** Returns `{email, language}`, or undefined if the request was superseded or its address has no account. */
export async function storeCode(connection, { requestId, codeHash, expiresAt }) {
  const [recipient] = await connection.raw(
    `update password_resets set code_hash = :codeHash, expires_at = :expiresAt
    from users where users.email = password_resets.email and request_id = :requestId
    returning users.email, users.language`,
    { requestId, codeHash, expiresAt },
  );
  return recipient;
}

/** Returns `{codeHash}`, or undefined if the code has expired or is at `maxAttemptCount`. */
export async function recordAttempt(connection, { email, maxAttemptCount }) {
  const [reset] = await connection('passwordResets')
    .where({ email })
    .where('expiresAt', '>', db.fn.now())
    .where('attemptCount', '<', maxAttemptCount)
    .increment('attemptCount')
    .returning('codeHash');
  return reset;
}

/** Returns false if a concurrent request has used or replaced the code. */
export async function consumeCode(transaction, { email, codeHash }) {
  const rowCount = await transaction('passwordResets')
    .where({ email, codeHash })
    .update({ codeHash: null, expiresAt: null });
  return rowCount > 0;
}
