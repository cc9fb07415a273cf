// Six-digit codes that prove access to a mailbox. An address has at most one per `purpose`, which neither
// serves as nor invalidates another purpose's. Nothing here reads `users`, so neither a response nor its
// duration shows whether an address has an account.
// Anyone can use up an address's requests and attempts. The last mail before the pause therefore also holds a
// backup code, which lasts as long as the pause and which no stranger can invalidate.
import { EMAIL_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { db } from '../config/database.js';
import { deriveBackupCode, generateEmailCode, hashWithSecret } from '../domain/codes.js';
import * as emailCodeModel from '../models/emailCode.model.js';
import { enqueueJobs } from '../models/job.model.js';
import { ApiError } from '../utils/errors.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_ADDRESS = 5;
// An address's request count is forgotten this long after its last accepted request.
const REQUEST_COUNT_LIFETIME_MINUTES = 60;

function hashCode(purpose, code) {
  return hashWithSecret(`${purpose}-code:${code}`);
}

function getRequestCutoff() {
  return subMinutes(new Date(), REQUEST_COUNT_LIFETIME_MINUTES);
}

/** Returns `{requestId}` if `code` is the address's valid backup code, and null otherwise. */
async function findBackupRequest(connection, { purpose, email, code }) {
  const { requestId, requestedAt } =
    (await emailCodeModel.findLastRequest(connection, { purpose, email })) ?? {};
  // Compares hashes, so that the duration reveals no prefix of the code.
  const isMatch = hashCode(purpose, code) === hashCode(purpose, deriveBackupCode(requestId));
  return isMatch && requestedAt > getRequestCutoff() ? { requestId } : null;
}

/**
 * Queues the job `mailTaskName` with `{requestId}`, for which that job calls `issueCode`. Returns false at the
 * request limit of `email`.
 */
export async function tryRequestCode(transaction, { purpose, email, recipientEmail = email, mailTaskName }) {
  await emailCodeModel.deleteCodesRequestedBefore(transaction, getRequestCutoff());
  const request = await emailCodeModel.recordRequest(
    transaction,
    { purpose, email, recipientEmail },
    MAX_REQUESTS_PER_ADDRESS,
  );
  if (request) await enqueueJobs(transaction, mailTaskName, [request]);
  return Boolean(request);
}

/** Like `tryRequestCode`, but throws at the request limit. */
export async function requestCode(transaction, request) {
  if (await tryRequestCode(transaction, request)) return;

  const { requestedAt } = await emailCodeModel.findLastRequest(transaction, request);
  const retryAfterMinutes = differenceInMinutes(requestedAt, getRequestCutoff(), { roundingMethod: 'ceil' });
  throw new ApiError('rate_limited', { reason: 'codes', retryAfterMinutes });
}

/**
 * Generates the code at send time, so that it is never stored in a job payload. Returns
 * `{email, recipientEmail, code, backupCode}`, or undefined if the request was superseded.
 */
export async function issueCode({ purpose, requestId }) {
  const code = generateEmailCode();
  const expiresAt = addMinutes(new Date(), EMAIL_CODE_LIFETIME_MINUTES);
  const request = await emailCodeModel.storeCode(db, {
    requestId,
    codeHash: hashCode(purpose, code),
    expiresAt,
  });
  const backupCode = request?.requestCount === MAX_REQUESTS_PER_ADDRESS ? deriveBackupCode(requestId) : null;
  return request && { email: request.email, recipientEmail: request.recipientEmail, code, backupCode };
}

/** Throws unless `code` is valid. It takes no transaction, because a rollback would undo the attempt's count. */
export async function verifyCode({ purpose, email, code }) {
  const attempt = await emailCodeModel.recordAttempt(db, {
    purpose,
    email,
    codeHash: hashCode(purpose, code),
  });
  if (attempt?.isValid && attempt.attemptCount <= MAX_ATTEMPTS_PER_CODE) return;
  if (await findBackupRequest(db, { purpose, email, code })) return;

  const isExhausted = attempt?.attemptCount >= MAX_ATTEMPTS_PER_CODE;
  throw new ApiError(
    'reset_code_invalid',
    isExhausted ? { reason: 'attempts', limit: MAX_ATTEMPTS_PER_CODE } : {},
  );
}

/** Uses up a verified code and returns its recipient's address. Throws if a concurrent request has used or replaced it. */
export async function consumeCode(transaction, { purpose, email, code }) {
  const backupRequest = await findBackupRequest(transaction, { purpose, email, code });
  const conditions = backupRequest ?? { purpose, email, codeHash: hashCode(purpose, code) };
  const request = await emailCodeModel.invalidateCode(transaction, conditions);
  if (!request) throw new ApiError('reset_code_invalid');
  return request.recipientEmail;
}
