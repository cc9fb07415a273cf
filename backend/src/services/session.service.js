import { createSecretKey } from 'node:crypto';
import { attempt, once } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { db } from '../config/database.js';
import { getEnvironment } from '../config/environment.js';
import * as sessionModel from '../models/session.model.js';
import { ApiError } from '../utils/errors.js';

// Given a string, jsonwebtoken would derive the key again on every call.
const getSigningKey = once(() => createSecretKey(getEnvironment().JWT_SECRET, 'utf8'));

/** Returns a token that names the new session row, so deleting the row revokes the token. */
export async function createSession(transaction, { panelId, userId }) {
  const session = await sessionModel.insertSession(transaction, { panelId, userId });
  return jwt.sign({ sessionId: session.id }, getSigningKey());
}

/** Returns `{id, panelId, userId, role, projectIds, sessionId}`. */
export async function getMembershipByToken(token) {
  const [, claims] = attempt(() => jwt.verify(token, getSigningKey(), { algorithms: ['HS256'] }));
  const membership = claims && (await sessionModel.findSessionMembership(db, claims.sessionId));
  if (!membership) throw new ApiError('unauthenticated');
  return membership;
}
