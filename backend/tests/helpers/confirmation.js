import { listMails, postSignUp } from './accounts.js';
import { getResetCode } from './emails.js';
import { createApiClient } from './members.js';
import { readBody } from './records.js';

export const INVALID_CODE = [403, 'reset_code_invalid'];

export async function signUpOwner() {
  const { token, user } = await readBody(postSignUp());
  return { ...user, ...createApiClient(token) };
}

export async function readLatestCode(recipient) {
  return getResetCode((await listMails(recipient)).at(-1));
}

export function postConfirmation(member, code) {
  return member.post('/me/email/confirm').send({ code });
}
