import { createHmac, randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH, RESET_CODE_LENGTH } from '@kwitek/common';
import { getEnvironment } from '../config/environment.js';

// Omits 0, O, 1 and I, which are easily misread.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const RESET_CODE_ALPHABET = '0123456789';

function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateInviteCode() {
  return generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

export function generateResetCode() {
  return generateCode(RESET_CODE_ALPHABET, RESET_CODE_LENGTH);
}

/** The hash is keyed, because a reader of the database could try all six-digit codes against a plain one. */
export function hashResetCode(code) {
  return createHmac('sha256', getEnvironment().JWT_SECRET).update(`reset-code:${code}`).digest('hex');
}
