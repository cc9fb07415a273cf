import { validatePassword } from '@kwitek/common';
import { db } from '../config/database.js';
import * as memberModel from '../models/member.model.js';
import * as removalModel from '../models/removal.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, assertNoFieldError, assertValidField } from '../utils/errors.js';
import { runWithNewUser, runWithVerifiedUser } from './credentials.service.js';
import { getOpenInvite, redeemInvite } from './invite.service.js';
import { createPanel } from './panel.service.js';
import { startSession } from './session.service.js';

/** An account that is left without a panel can sign up again with its password. */
export async function signUp({ panelName, ...fields }) {
  async function startSessionInNewPanel(transaction, userId) {
    const panelId = await createPanel(transaction, userId, panelName);
    return startSession(transaction, { panelId, userId });
  }

  const { email, password, name } = fields;
  const errorCode = 'email_taken';
  const credentials = await userModel.findCredentials(db, { email });
  if (!credentials) return runWithNewUser({ ...fields, errorCode }, startSessionInNewPanel);

  return runWithVerifiedUser({ credentials, password, errorCode }, async (transaction, userId) => {
    if (await memberModel.findLastUsedMembership(transaction, userId)) throw new ApiError(errorCode);
    if (name) await userModel.updateUser(transaction, userId, { name });
    return startSessionInNewPanel(transaction, userId);
  });
}

export async function signIn({ email, password }) {
  const credentials = await userModel.findCredentials(db, { email });

  return runWithVerifiedUser(
    { credentials, password, errorCode: 'invalid_credentials' },
    async (transaction, userId) => {
      const membership = await memberModel.findLastUsedMembership(transaction, userId);
      if (!membership) {
        throw new ApiError('no_panel', await removalModel.findRemovalOfUser(transaction, userId));
      }
      return startSession(transaction, membership);
    },
  );
}

/**
 * An existing account joins with its current password and keeps its profile. A signed-in app sends `email`,
 * so that a code for another address is refused.
 */
export async function acceptInvite({ code, email: expectedEmail, ...fields }) {
  const { email } = await getOpenInvite(db, code);
  if (expectedEmail && expectedEmail !== email) {
    throw new ApiError('invite_invalid', { reason: 'other_address' });
  }

  async function joinPanel(transaction, userId) {
    const panelId = await redeemInvite(transaction, code, userId);
    return startSession(transaction, { panelId, userId });
  }

  const credentials = await userModel.findCredentials(db, { email });
  if (credentials) {
    const errorCode = expectedEmail ? 'wrong_password' : 'account_password_required';
    return runWithVerifiedUser({ credentials, password: fields.password, errorCode }, joinPanel);
  }
  assertValidField(fields.name, 'name', 'required');
  assertNoFieldError('password', validatePassword(fields.password));
  // The address is taken by now if a concurrent request has accepted this invite.
  return runWithNewUser({ ...fields, email, errorCode: 'invite_invalid' }, joinPanel);
}
