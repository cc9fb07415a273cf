import { TEXT_RULES } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as userModel from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { hashPassword, verifyPassword } from '../utils/password.js';

function getDefaultName(email) {
  const [localPart] = email.split('@');
  return [...localPart].slice(0, TEXT_RULES.userName.maxLength).join('');
}

/**
 * Calls `runWrites(transaction, userId)` with the account locked if `password` matches `credentials`, and
 * throws `errorCode` otherwise. The slow verification runs before a connection is taken, so the hash is
 * compared again under the lock.
 */
export async function runWithVerifiedUser({ credentials, password, errorCode }, runWrites) {
  if (!(await verifyPassword(credentials, password))) throw new ApiError(errorCode);

  return runTransaction(async (transaction) => {
    const { passwordHash } = await userModel.lockUser(transaction, credentials.id);
    if (passwordHash !== credentials.passwordHash) throw new ApiError(errorCode);
    return runWrites(transaction, credentials.id);
  });
}

/** The code `wrong_password` tells the app that its token is still valid. */
export async function runWithConfirmedPassword(membership, password, runWrites) {
  const credentials = await userModel.findCredentials(db, { id: membership.userId });
  return runWithVerifiedUser({ credentials, password, errorCode: 'wrong_password' }, runWrites);
}

/** Creates an account and calls `runWrites(transaction, userId)`. Throws `errorCode` if `email` is taken. */
export async function runWithNewUser({ email, password, name, language, timeZone, errorCode }, runWrites) {
  const passwordHash = await hashPassword(password);

  return runTransaction(async (transaction) => {
    const user = await userModel.insertUser(transaction, {
      email,
      passwordHash,
      name: name ?? getDefaultName(email),
      language,
      timeZone,
    });
    if (!user) throw new ApiError(errorCode);
    return runWrites(transaction, user.id);
  });
}
