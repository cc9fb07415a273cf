import { RESET_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { addMinutes, subMinutes } from 'date-fns';
import { db, runTransaction } from '../config/database.js';
import { generateResetCode, hashResetCode } from '../domain/codes.js';
import { composeResetMail } from '../mail/content.js';
import { enqueueJobs } from '../models/job.model.js';
import * as resetModel from '../models/passwordReset.model.js';
import * as sessionModel from '../models/session.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { hashPassword } from '../utils/password.js';
import { runWithConfirmedPassword } from './credentials.service.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_ADDRESS = 5;
// An address's request count is forgotten this long after its last accepted request.
const REQUEST_COUNT_LIFETIME_MINUTES = 60;

export async function changePassword(membership, { currentPassword, password }) {
  const passwordHash = await hashPassword(password);

  await runWithConfirmedPassword(membership, currentPassword, async (transaction, userId) => {
    await userModel.updateUser(transaction, userId, { passwordHash });
    await sessionModel.deleteUserSessions(transaction, userId, { exceptSessionId: membership.sessionId });
  });
}

/** Never reads `users`, so neither the response nor its duration shows whether `email` has an account. */
export async function requestPasswordReset({ email }) {
  await resetModel.deleteResetsRequestedBefore(db, subMinutes(new Date(), REQUEST_COUNT_LIFETIME_MINUTES));

  await runTransaction(async (transaction) => {
    const reset = await resetModel.recordRequest(transaction, {
      email,
      maxRequestCount: MAX_REQUESTS_PER_ADDRESS,
    });
    if (!reset) throw new ApiError('rate_limited');
    await enqueueJobs(transaction, 'sendResetMail', [{ requestId: reset.requestId }]);
  });
}

/** Generates the code at send time, so that it is never stored in a job payload. */
export async function prepareResetMail({ requestId }) {
  const code = generateResetCode();
  const expiresAt = addMinutes(new Date(), RESET_CODE_LIFETIME_MINUTES);
  const recipient = await resetModel.storeCode(db, { requestId, codeHash: hashResetCode(code), expiresAt });
  return recipient ? composeResetMail(recipient, code) : null;
}

export async function confirmPasswordReset({ email, code, password }) {
  const codeHash = hashResetCode(code);
  // Committed on its own, because a rollback would undo the count of a wrong attempt.
  const reset = await resetModel.recordAttempt(db, { email, maxAttemptCount: MAX_ATTEMPTS_PER_CODE });
  if (reset?.codeHash !== codeHash) throw new ApiError('reset_code_invalid');

  const passwordHash = await hashPassword(password);
  await runTransaction(async (transaction) => {
    const isConsumed = await resetModel.consumeCode(transaction, { email, codeHash });
    if (!isConsumed) throw new ApiError('reset_code_invalid');

    const { id: userId } = await userModel.findCredentials(transaction, { email });
    await userModel.updateUser(transaction, userId, { passwordHash });
    await sessionModel.deleteUserSessions(transaction, userId);
  });
}
