import { createSecretKey } from 'node:crypto';
import { attempt, once } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { db, runTransaction } from '../config/database.js';
import { getEnvironment } from '../config/environment.js';
import * as memberModel from '../models/member.model.js';
import * as sessionModel from '../models/session.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, requireRecord } from '../utils/errors.js';
import { getAccount } from './account.service.js';

// Given a string, jsonwebtoken would derive the key again on every call.
const getSigningKey = once(() => createSecretKey(getEnvironment().JWT_SECRET, 'utf8'));

/** Returns a token that names the new session row, so deleting the row revokes the token. */
export async function createSession(transaction, { panelId, userId, pushToken }) {
  const session = await sessionModel.insertSession(transaction, { panelId, userId, pushToken });
  return jwt.sign({ sessionId: session.id }, getSigningKey());
}

/** Returns `{id, panelId, userId, role, projectIds, sessionId}`. */
export async function getMembershipByToken(token) {
  const [, claims] = attempt(() => jwt.verify(token, getSigningKey(), { algorithms: ['HS256'] }));
  const membership = claims && (await sessionModel.findSessionMembership(db, claims.sessionId));
  if (!membership) throw new ApiError('unauthenticated');
  return membership;
}

/** Signs the user in to the panel, which their next sign-in opens too. Returns the token and the account. */
export async function startSession(transaction, { panelId, userId, pushToken }) {
  requireRecord(await memberModel.markMembershipUsed(transaction, { panelId, userId }));
  const token = await createSession(transaction, { panelId, userId, pushToken });
  return { token, ...(await getAccount({ panelId, userId }, transaction)) };
}

export function switchPanel({ sessionId, userId }, panelId) {
  return runTransaction(async (transaction) => {
    // Without this lock, the new session could outlive a concurrent password change.
    await userModel.lockUser(transaction, userId);
    const previousSession = await sessionModel.deleteSession(transaction, sessionId);
    if (!previousSession) throw new ApiError('unauthenticated');
    return startSession(transaction, { panelId, userId, pushToken: previousSession.pushToken });
  });
}

export function endSession({ sessionId }) {
  return sessionModel.deleteSession(db, sessionId);
}

export function setPushToken({ sessionId }, pushToken) {
  return runTransaction((transaction) => sessionModel.assignPushToken(transaction, sessionId, pushToken));
}
