import { TEXT_RULES } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as userModel from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { hashPassword, verifyPassword } from '../utils/password.js';
import { limitPasswordFailures } from './passwordFailure.service.js';

function getDefaultName(email) {
  const [localPart] = email.split('@');
  return [...localPart].slice(0, TEXT_RULES.userName.maxLength).join('');
}

/**
 * Returns the credentials of the account that `conditions` (`{email}` or `{id}`) names if `password` is its
 * password, and null otherwise. `requester` is `{ipAddress, userId}`, with `userId` if it holds a valid token.
 */
export async function verifyCredentials(conditions, password, requester) {
  const credentials = await userModel.findCredentials(db, conditions);
  const attempt = { email: conditions.email, credentials, requester };
  const isVerified = await limitPasswordFailures(attempt, () => verifyPassword(credentials, password));
  return isVerified ? credentials : null;
}

/**
 * Calls `runWrites(transaction, userId)` with the account locked, or throws `error` if `verifyCredentials` gave
 * no `credentials`. That slow verification holds no connection, so the hash is compared again under the lock.
 */
export async function runWithVerifiedUser(credentials, error, runWrites) {
  if (!credentials) throw error;

  return runTransaction(async (transaction) => {
    const { passwordHash } = await userModel.lockUser(transaction, credentials.id);
    if (passwordHash !== credentials.passwordHash) throw error;
    return runWrites(transaction, credentials.id);
  });
}

/** Returns the caller's credentials. The code `wrong_password` tells the app that its token is still valid. */
export async function confirmPassword({ userId }, password) {
  const credentials = await verifyCredentials({ id: userId }, password, { userId });
  if (!credentials) throw new ApiError('wrong_password');
  return credentials;
}

export async function runWithConfirmedPassword(membership, password, runWrites) {
  const credentials = await confirmPassword(membership, password);
  return runWithVerifiedUser(credentials, new ApiError('wrong_password'), runWrites);
}

/** Creates an account and calls `runWrites(transaction, userId)`. Throws `error` if `email` is taken. */
export async function runWithNewUser({ email, password, name, language, timeZone }, error, runWrites) {
  const passwordHash = await hashPassword(password);

  return runTransaction(async (transaction) => {
    const user = await userModel.insertUser(transaction, {
      email,
      passwordHash,
      name: name ?? getDefaultName(email),
      language,
      timeZone,
    });
    if (!user) throw error;
    return runWrites(transaction, user.id);
  });
}
