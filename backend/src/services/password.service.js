import { db, runTransaction } from '../config/database.js';
import { composeResetMail } from '../mail/accountMail.js';
import * as emailCodeModel from '../models/emailCode.model.js';
import * as sessionModel from '../models/session.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { hashPassword } from '../utils/password.js';
import { confirmPassword, runWithVerifiedUser } from './credentials.service.js';
import { markEmailVerified } from './emailAddress.service.js';
import { consumeCode, issueCode, requestCode, verifyCode } from './emailCode.service.js';
import { clearOwnFailures, hashIpAddress } from './passwordFailure.service.js';

const CODE_PURPOSE = 'reset';

export async function changePassword(membership, { currentPassword, password }) {
  const credentials = await confirmPassword(membership, currentPassword);
  const passwordHash = await hashPassword(password);

  await runWithVerifiedUser(credentials, new ApiError('wrong_password'), async (transaction, userId) => {
    await userModel.updateUser(transaction, userId, { passwordHash });
    // Also ends an address change that was requested with the old password.
    await emailCodeModel.invalidateCode(transaction, { email: credentials.email });
    await sessionModel.deleteUserSessions(transaction, userId, { exceptSessionId: membership.sessionId });
  });
}

export function requestPasswordReset({ email }) {
  return runTransaction((transaction) =>
    requestCode(transaction, { purpose: CODE_PURPOSE, email, mailTaskName: 'sendResetMail' }),
  );
}

/** Returns null if the request was superseded or its address has no account. */
export async function prepareResetMail({ requestId }) {
  const emailCode = await issueCode({ purpose: CODE_PURPOSE, requestId });
  const credentials = emailCode && (await userModel.findCredentials(db, { email: emailCode.email }));
  if (!credentials) return null;
  return composeResetMail(emailCode, await userModel.findUser(db, credentials.id));
}

export async function confirmPasswordReset({ email, code, password }, { ipAddress }) {
  const emailCode = { purpose: CODE_PURPOSE, email, code };
  await verifyCode(emailCode);
  const credentials = await userModel.findCredentials(db, { email });
  if (!credentials) throw new ApiError('reset_code_invalid');

  const userId = credentials.id;
  const passwordHash = await hashPassword(password);
  await clearOwnFailures(userId);
  await runTransaction(async (transaction) => {
    await userModel.lockUser(transaction, userId);
    await consumeCode(transaction, emailCode);
    await userModel.updateUser(transaction, userId, { passwordHash, resetIpHash: hashIpAddress(ipAddress) });
    await sessionModel.deleteUserSessions(transaction, userId);
    await markEmailVerified(transaction, { userId, email });
  });
}
