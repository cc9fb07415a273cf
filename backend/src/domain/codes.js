import { createHmac, randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH, EMAIL_CODE_LENGTH } from '@kwitek/common';
import { getEnvironment } from '../config/environment.js';

// Omits 0, O, 1 and I, which are easily misread.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const EMAIL_CODE_ALPHABET = '0123456789';
const EMAIL_TOKEN_LENGTH = 26;
const BACKUP_CODE_LENGTH = 10;

function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateInviteCode() {
  return generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

export function generateEmailCode() {
  return generateCode(EMAIL_CODE_ALPHABET, EMAIL_CODE_LENGTH);
}

/** For a value that a reader of the database could guess from a plain hash, such as a six-digit code. */
export function hashWithSecret(text) {
  return createHmac('sha256', getEnvironment().JWT_SECRET).update(text).digest('hex');
}

/** `length` is at most 32, the hash's byte count. */
function deriveCode(text, length) {
  const bytes = Buffer.from(hashWithSecret(text), 'hex').subarray(0, length);
  return Array.from(bytes, (byte) => INVITE_CODE_ALPHABET[byte % INVITE_CODE_ALPHABET.length]).join('');
}

/** Has 50 bits, so it needs no limit of attempts. */
export function deriveBackupCode(requestId) {
  return deriveCode(`backup-code:${requestId}`, BACKUP_CODE_LENGTH);
}

/** Only the link in an invite's mail holds this token, so it proves access to the invited address. */
export function deriveInviteEmailToken({ code, email }) {
  return deriveCode(`invite-mail:${code}:${email}`, EMAIL_TOKEN_LENGTH);
}
