import { countBy, range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { readLatestCode } from './confirmation.js';
import { getWrongResetCode } from './emails.js';
import { createApiClient, createTestPanel } from './members.js';
import { readBody } from './records.js';
import { waitForJobs } from './testServer.js';

export const NEW_PASSWORD = 'a brand new password';

export function postRequest({ email }) {
  return createApiClient().post('/auth/reset/request').send({ email });
}

export function postConfirmation({ email }, code, password = NEW_PASSWORD) {
  return createApiClient().post('/auth/reset/confirm').send({ email, code, password });
}

export async function requestCode(user) {
  await readBody(postRequest(user));
  return readLatestCode(user);
}

export async function createUserWithCode() {
  const { client: user } = await createTestPanel();
  return { user, code: await requestCode(user) };
}

export function sendWrongAttempts(user, code, attemptCount) {
  const wrongCode = getWrongResetCode(code);
  return Promise.all(range(attemptCount).map(() => postConfirmation(user, wrongCode)));
}

/** Subtracts `interval` from the timestamps of the address's `email_codes` row, once no job can write it. */
export async function backdateReset({ email }, interval) {
  await waitForJobs();
  await db('emailCodes')
    .where({ email })
    .update({
      requestedAt: db.raw('requested_at - ?::interval', [interval]),
      expiresAt: db.raw('expires_at - ?::interval', [interval]),
    });
}

export async function countRequestStatuses(user, requestCount) {
  const responses = await Promise.all(range(requestCount).map(() => postRequest(user)));
  return countBy(responses, ({ status }) => status);
}
