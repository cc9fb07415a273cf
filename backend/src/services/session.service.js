import { createSecretKey } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { attempt, once } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { db, runTransaction } from '../config/database.js';
import { getEnvironment } from '../config/environment.js';
import * as memberModel from '../models/member.model.js';
import * as removalModel from '../models/removal.model.js';
import * as sessionModel from '../models/session.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, requireRecord } from '../utils/errors.js';
import { getAccount } from './account.service.js';
import { lockAccount } from './lock.service.js';

const MAX_IDLE_HOURS = 180 * 24;
// A use is recorded at most this often, so that most requests write nothing to their session.
const USE_RECORD_INTERVAL_HOURS = 1;

// Given a string, jsonwebtoken would derive the key again on every call.
const getSigningKey = once(() => createSecretKey(getEnvironment().JWT_SECRET, 'utf8'));

function getExpiryCutoff(now) {
  return subHours(now, MAX_IDLE_HOURS);
}

/** Ends the session that a panel switch has replaced, and moves its push token to the new one. */
function completePanelSwitch({ sessionId, userId }, replacedSessionId) {
  return runTransaction(async (transaction) => {
    await userModel.lockUser(transaction, userId);
    await sessionModel.clearReplacedSession(transaction, sessionId);
    const pushToken = await sessionModel.deleteSession(transaction, replacedSessionId);
    if (pushToken) await sessionModel.assignPushToken(transaction, sessionId, pushToken);
  });
}

/** Returns a token that names the new session row, so deleting the row revokes the token. */
export async function createSession(transaction, { panelId, userId, replacedSessionId }) {
  const session = await sessionModel.insertSession(transaction, { panelId, userId, replacedSessionId });
  return jwt.sign({ sessionId: session.id }, getSigningKey());
}

/** Returns `{id, panelId, userId, role, projectIds, sessionId}`. */
export async function getMembershipByToken(token) {
  const [, claims] = attempt(() => jwt.verify(token, getSigningKey(), { algorithms: ['HS256'] }));
  if (!claims) throw new ApiError('unauthenticated');

  const session = await sessionModel.findSessionMembership(db, claims.sessionId);
  const now = new Date();
  if (!session || session.lastUsedAt < getExpiryCutoff(now)) {
    throw new ApiError('unauthenticated', await removalModel.findRemovalOfSession(db, claims.sessionId));
  }

  const { lastUsedAt, replacedSessionId, ...membership } = session;
  if (replacedSessionId) await completePanelSwitch(membership, replacedSessionId);
  if (lastUsedAt < subHours(now, USE_RECORD_INTERVAL_HOURS)) {
    await sessionModel.markSessionUsed(db, membership.sessionId);
  }
  return membership;
}

/** Signs the user in to the panel, which their next sign-in opens too. Returns the token and the account. */
export async function startSession(transaction, { panelId, userId, replacedSessionId }) {
  requireRecord(await memberModel.markMembershipUsed(transaction, { panelId, userId }));
  const token = await createSession(transaction, { panelId, userId, replacedSessionId });
  return { token, ...(await getAccount({ panelId, userId }, transaction)) };
}

/** The caller's token stays valid until the new one is used, because the response may be lost. */
export function switchPanel(membership, panelId) {
  const { userId, sessionId } = membership;

  return runTransaction(async (transaction) => {
    // Without this lock, the new session could outlive a concurrent password change.
    await lockAccount(transaction, membership);
    return startSession(transaction, { panelId, userId, replacedSessionId: sessionId });
  });
}

export function endSession({ sessionId }) {
  return sessionModel.deleteSession(db, sessionId);
}

export function setPushToken({ sessionId }, pushToken) {
  return runTransaction((transaction) => sessionModel.assignPushToken(transaction, sessionId, pushToken));
}

export function deleteExpiredSessions(now) {
  return sessionModel.deleteSessionsUsedBefore(db, getExpiryCutoff(now));
}
