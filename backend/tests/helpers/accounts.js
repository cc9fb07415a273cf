import { db } from '../../src/config/database.js';
import { createTestEmail } from './emails.js';
import { createApiClient, TEST_PASSWORD } from './members.js';
import { readBody } from './records.js';
import { sentMails, waitForJobs } from './testServer.js';

export function postSignUp(fields) {
  return createApiClient()
    .post('/auth/signup')
    .send({ email: createTestEmail(), password: TEST_PASSWORD, ...fields });
}

export function postSignIn({ email }, password = TEST_PASSWORD) {
  return createApiClient().post('/auth/login').send({ email, password });
}

export function deleteAccount(member, fields) {
  return member.delete('/me').send({ password: TEST_PASSWORD, ...fields });
}

export function postInvite(admin, fields) {
  return admin.post('/invites').send({ email: createTestEmail(), role: 'team', ...fields });
}

export function createTestInvite(admin, fields) {
  return readBody(postInvite(admin, fields));
}

export function postInviteAcceptance({ code }, fields) {
  return createApiClient()
    .post('/auth/invite/accept')
    .send({ code, name: 'Piotr', password: TEST_PASSWORD, ...fields });
}

/** Subtracts `interval` from the invite's `expiresAt`. */
export async function backdateInvite(invite, interval) {
  await db('invites')
    .where('id', invite.id)
    .update({ expiresAt: db.raw('expires_at - ?::interval', [interval]) });
}

/** Returns the mails to `email`, oldest first, once all queued jobs have run. */
export async function listMails({ email }) {
  await waitForJobs();
  return sentMails.filter((mail) => mail.to === email);
}

/** Returns `[status, code]` of a response. */
export function getStatusAndCode(response) {
  return [response.status, response.body.code];
}
