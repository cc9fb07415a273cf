import { timingSafeEqual } from 'node:crypto';
import { getEnvironment } from '../config/environment.js';
import { hashWithSecret } from './codes.js';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

const TOKEN_PATTERN = /^(?<userId>[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})\.[\da-f]{64}$/;

// The signature covers the address, so whoever reads a former address cannot change the account.
function createToken({ id, email }) {
  return `${id}.${hashWithSecret(`unsubscribe:${id}:${email}`)}`;
}

/** The token is in the query string, which the request log leaves out. */
export function buildUnsubscribeUrl(user) {
  return `${getEnvironment().PUBLIC_URL.replace(/\/$/, '')}${UNSUBSCRIBE_PATH}?token=${createToken(user)}`;
}

export function parseUnsubscribeUserId(token) {
  return TOKEN_PATTERN.exec(token)?.groups.userId;
}

/** `token` must have passed `parseUnsubscribeUserId`, which fixes its length. */
export function isUnsubscribeTokenValid(token, user) {
  return timingSafeEqual(Buffer.from(token), Buffer.from(createToken(user)));
}
