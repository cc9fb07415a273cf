import { validatePassword } from '@kwitek/common';
import { db } from '../config/database.js';
import { deriveInviteEmailToken } from '../domain/codes.js';
import * as inviteModel from '../models/invite.model.js';
import * as memberModel from '../models/member.model.js';
import * as removalModel from '../models/removal.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, assertNoFieldError, assertValidField } from '../utils/errors.js';
import { runWithNewUser, runWithVerifiedUser, verifyCredentials } from './credentials.service.js';
import { markEmailVerified, startConfirmation } from './emailAddress.service.js';
import { getOpenInvite, redeemInvite } from './invite.service.js';
import { createPanel } from './panel.service.js';
import { startSession } from './session.service.js';

/** An account that is left without a panel can sign up again with its password. */
export async function signUp({ panelName, ...fields }, requester) {
  async function startSessionInNewPanel(transaction, userId) {
    const panelId = await createPanel(transaction, userId, panelName);
    await startConfirmation(transaction, userId);
    return startSession(transaction, { panelId, userId });
  }

  const { email, password, name } = fields;
  const error = new ApiError('email_taken');
  const user = await userModel.findCredentials(db, { email });
  if (!user) return runWithNewUser(fields, error, startSessionInNewPanel);
  // A member's password is not verified, so that signing up by mistake counts as no wrong password.
  if (await memberModel.findLastUsedMembership(db, user.id)) throw error;

  const credentials = await verifyCredentials({ email }, password, requester);
  return runWithVerifiedUser(credentials, error, async (transaction, userId) => {
    if (await memberModel.findLastUsedMembership(transaction, userId)) throw error;
    if (name) await userModel.updateUser(transaction, userId, { name });
    return startSessionInNewPanel(transaction, userId);
  });
}

export async function signIn({ email, password }, requester) {
  const credentials = await verifyCredentials({ email }, password, requester);
  const error = new ApiError('invalid_credentials');

  return runWithVerifiedUser(credentials, error, async (transaction, userId) => {
    const membership = await memberModel.findLastUsedMembership(transaction, userId);
    if (!membership) {
      throw new ApiError('no_panel', await removalModel.findRemovalOfUser(transaction, userId));
    }
    return startSession(transaction, membership);
  });
}

/**
 * An existing account joins with its current password and keeps its profile. A signed-in app sends `email`,
 * so that a code for another address is refused. A code without the mail's `emailToken` confirms no address,
 * because an admin may have passed it on.
 */
async function acceptOpenInvite({ code, emailToken, email: expectedEmail, ...fields }, requester) {
  const { email } = await getOpenInvite(db, code);
  if (expectedEmail && expectedEmail !== email) {
    throw new ApiError('invite_invalid', { reason: 'other_address' });
  }

  async function joinPanel(transaction, userId) {
    const panelId = await redeemInvite(transaction, code, userId);
    const isFromMail = emailToken === deriveInviteEmailToken({ code, email });
    if (isFromMail) await markEmailVerified(transaction, { userId, email });
    else await startConfirmation(transaction, userId);
    return startSession(transaction, { panelId, userId });
  }

  if (await userModel.findCredentials(db, { email })) {
    const credentials = await verifyCredentials({ email }, fields.password, requester);
    const error = new ApiError(expectedEmail ? 'wrong_password' : 'account_password_required');
    return runWithVerifiedUser(credentials, error, joinPanel);
  }
  assertValidField(fields.name, 'name', 'required');
  assertNoFieldError('password', validatePassword(fields.password));
  // The address is taken by now if a concurrent request has accepted this invite.
  return runWithNewUser({ ...fields, email }, new ApiError('invite_invalid'), joinPanel);
}

/** Signs in the member who has used `code`, with their password. Throws `error` for anyone else. */
async function signInWithUsedInvite({ code, email: expectedEmail, password }, requester, error) {
  const member = await inviteModel.findMemberByUsedCode(db, code);
  if (!member || (expectedEmail && expectedEmail !== member.email)) throw error;

  const credentials = await verifyCredentials({ email: member.email }, password, requester);
  return runWithVerifiedUser(credentials, error, (transaction, userId) =>
    startSession(transaction, { panelId: member.panelId, userId }),
  );
}

/** A retry after a lost response gets the first request's result, also while that request still runs. */
export async function acceptInvite(fields, requester) {
  try {
    return await acceptOpenInvite(fields, requester);
  } catch (error) {
    if (error.code !== 'invite_invalid') throw error;
    return signInWithUsedInvite(fields, requester, error);
  }
}
