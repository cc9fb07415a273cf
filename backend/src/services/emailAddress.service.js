// An account's confirmation code is stored under its current address, also if it is mailed to a new one. So it
// works only for that account, and the request limit holds however many addresses the account tries.
import { db, runTransaction } from '../config/database.js';
import { composeAddressChangeMail, composeConfirmationMail } from '../mail/accountMail.js';
import * as emailCodeModel from '../models/emailCode.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { getAccount, publishProfileChange } from './account.service.js';
import { runWithConfirmedPassword } from './credentials.service.js';
import { consumeCode, issueCode, requestCode, tryRequestCode, verifyCode } from './emailCode.service.js';
import { lockAccount } from './lock.service.js';

const CODE_PURPOSE = 'confirmation';

async function buildCodeRequest(transaction, userId, newEmail) {
  const { email } = await userModel.findCredentials(transaction, { id: userId });
  return { purpose: CODE_PURPOSE, email, recipientEmail: newEmail, mailTaskName: 'sendConfirmationMail' };
}

/** Mails a code unless the address is confirmed. The request limit skips the mail, and never fails a sign-up. */
export async function startConfirmation(transaction, userId) {
  const { isEmailVerified } = await userModel.findUser(transaction, userId);
  if (!isEmailVerified) await tryRequestCode(transaction, await buildCodeRequest(transaction, userId));
}

/** Call it once the user has shown access to the mailbox `email`. It does nothing if their address is another. */
export async function markEmailVerified(transaction, { userId, email }) {
  const isChanged = await userModel.markEmailVerified(transaction, { id: userId, email });
  if (isChanged) await publishProfileChange(transaction, userId, { isEmailVerified: true });
}

/**
 * Mails a code to the caller's address or, with their `password`, to the new address `email`. With
 * `keepsValidCode`, it does nothing if the account's current code went to that address and has not expired.
 */
export function requestConfirmation(membership, { email, password, keepsValidCode }) {
  async function recordRequest(transaction) {
    await lockAccount(transaction, membership);
    const request = await buildCodeRequest(transaction, membership.userId, email);
    if (keepsValidCode && (await emailCodeModel.hasUnexpiredCode(transaction, request))) return;
    await requestCode(transaction, request);
  }

  return email
    ? runWithConfirmedPassword(membership, password, recordRequest)
    : runTransaction(recordRequest);
}

async function changeEmail(transaction, user, newEmail) {
  const isChanged = await userModel.changeEmail(transaction, user, newEmail);
  if (!isChanged) throw new ApiError('email_taken');

  await emailCodeModel.deleteCodes(transaction, user.email);
  await publishProfileChange(transaction, user.id, { email: newEmail });
  // An unconfirmed address may be a stranger's.
  if (user.isEmailVerified) {
    const { email, language } = user;
    await enqueueJobs(transaction, 'sendAddressChangeMail', [{ email, language, newEmail }]);
  }
}

export async function confirmEmail(membership, { code }) {
  const { userId } = membership;
  const { email } = await userModel.findCredentials(db, { id: userId });
  const emailCode = { purpose: CODE_PURPOSE, email, code };
  await verifyCode(emailCode);

  return runTransaction(async (transaction) => {
    await lockAccount(transaction, membership);
    const recipientEmail = await consumeCode(transaction, emailCode);
    if (recipientEmail === email) await markEmailVerified(transaction, { userId, email });
    else await changeEmail(transaction, await userModel.findUser(transaction, userId), recipientEmail);
    return getAccount(membership, transaction);
  });
}

/** Returns null if the request was superseded. */
export async function prepareConfirmationMail({ requestId }) {
  const emailCode = await issueCode({ purpose: CODE_PURPOSE, requestId });
  const credentials = emailCode && (await userModel.findCredentials(db, { email: emailCode.email }));
  if (!credentials) return null;
  return composeConfirmationMail(emailCode, await userModel.findUser(db, credentials.id));
}

export function prepareAddressChangeMail({ newEmail, ...recipient }) {
  return composeAddressChangeMail(recipient, newEmail);
}
