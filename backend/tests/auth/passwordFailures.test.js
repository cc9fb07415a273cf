import assert from 'node:assert/strict';
import { test } from 'node:test';
import argon2 from 'argon2';
import { countBy, range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import {
  createTestInvite,
  listMails,
  postInviteAcceptance,
  postSignIn,
  postSignUp,
} from '../helpers/accounts.js';
import { createTestEmail, getResetCode } from '../helpers/emails.js';
import { createApiClient, createTestOwner, createTestPanel, TEST_PASSWORD } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

const WRONG_PASSWORD = 'wrong password';
const OWNER_HEADERS = { 'X-Forwarded-For': '198.51.100.1' };

/** Sends `requestCount` concurrent requests, each forwarded for another IP address. */
async function countStatuses(requestCount, createRequest) {
  const responses = await Promise.all(
    range(requestCount).map((index) => createRequest().set('X-Forwarded-For', `203.0.113.${index}`)),
  );
  return countBy(responses, ({ status }) => status);
}

function sendWrongSignIns(user, requestCount) {
  return countStatuses(requestCount, () => postSignIn(user, WRONG_PASSWORD));
}

function putPassword(member, currentPassword) {
  return member.put('/me/password').send({ currentPassword, password: TEST_PASSWORD });
}

async function resetPasswordAsOwner({ email }) {
  await readBody(createApiClient().post('/auth/reset/request').send({ email }));
  const code = getResetCode((await listMails({ email })).at(-1));
  const request = createApiClient().post('/auth/reset/confirm').set(OWNER_HEADERS);
  await readBody(request.send({ email, code, password: TEST_PASSWORD }));
}

test('verifies 10 of 20 concurrent wrong passwords from different IP addresses', async (context) => {
  const owner = await createTestOwner();
  const { mock } = context.mock.method(argon2, 'verify');

  assert.deepEqual(await sendWrongSignIns(owner, 20), { 401: 10, 429: 10 });
  assert.equal(mock.callCount(), 10);
});

test('limits an unknown address like a known one', async () => {
  assert.deepEqual(await sendWrongSignIns({ email: createTestEmail() }, 20), { 401: 10, 429: 10 });
});

test('refuses the right password at the limit, and names the remaining minutes', async () => {
  const owner = await createTestOwner();
  await sendWrongSignIns(owner, 10);

  const { body } = await postSignIn(owner);

  assert.equal(body.error, 'Too many wrong passwords. Try again in 15 min, or reset your password.');
});

test('accepts the right password after 15 minutes', async () => {
  const owner = await createTestOwner();
  await sendWrongSignIns(owner, 11);

  await db('rateLimits').decrement('expire', 15 * 60_000);

  assert.equal((await postSignIn(owner)).status, 200);
});

test('neither counts a right password nor clears the failures for it', async () => {
  const owner = await createTestOwner();
  await sendWrongSignIns(owner, 9);

  await readBody(postSignIn(owner));

  assert.deepEqual(await sendWrongSignIns(owner, 2), { 401: 1, 429: 1 });
});

test('accepts 20 concurrent right passwords after 9 failures', async () => {
  const owner = await createTestOwner();
  await sendWrongSignIns(owner, 9);

  assert.deepEqual(await countStatuses(20, () => postSignIn(owner)), { 200: 20 });
});

test('shares one count between all routes that take no token', async () => {
  const { admin, client } = await createTestPanel();
  await readBody(admin.delete(`/members/${client.id}`));
  const invite = await createTestInvite(admin, { email: client.email });

  await countStatuses(3, () => postSignUp({ email: client.email, password: WRONG_PASSWORD }));
  await countStatuses(3, () =>
    createApiClient().post('/auth/account/delete').send({ email: client.email, password: WRONG_PASSWORD }),
  );
  await countStatuses(4, () => postInviteAcceptance(invite, { password: WRONG_PASSWORD }));

  assert.equal((await postSignIn(client)).status, 429);
});

test('limits the checks of a signed-in user, and hashes no new password for them', async (context) => {
  const owner = await createTestOwner();
  const { mock } = context.mock.method(argon2, 'hash');

  assert.deepEqual(await countStatuses(20, () => putPassword(owner, WRONG_PASSWORD)), { 401: 10, 429: 10 });
  assert.equal(mock.callCount(), 0);
});

test('accepts a password change while sign-in is at the limit', async () => {
  const owner = await createTestOwner();

  await sendWrongSignIns(owner, 10);

  assert.equal((await putPassword(owner, TEST_PASSWORD)).status, 204);
});

test("accepts an invite with the account's own token only, while sign-in is at the limit", async () => {
  const [owner, inviter] = [await createTestOwner(), await createTestOwner()];
  const { code } = await createTestInvite(inviter, { email: owner.email });
  const fields = { code, password: TEST_PASSWORD };

  await sendWrongSignIns(owner, 10);

  assert.equal((await inviter.post('/auth/invite/accept').send(fields)).status, 429);
  assert.equal((await owner.post('/auth/invite/accept').send(fields)).status, 201);
});

test('exempts only the IP address that confirmed a reset', async () => {
  const owner = await createTestOwner();
  await sendWrongSignIns(owner, 10);

  await resetPasswordAsOwner(owner);

  assert.deepEqual(await sendWrongSignIns(owner, 10), { 429: 10 });
  assert.equal((await postSignIn(owner).set(OWNER_HEADERS)).status, 200);
});

test('gives the exempt IP address a count of its own, which the next reset clears', async () => {
  const owner = await createTestOwner();
  await resetPasswordAsOwner(owner);
  await Promise.all(range(10).map(() => postSignIn(owner, WRONG_PASSWORD).set(OWNER_HEADERS)));
  assert.equal((await postSignIn(owner).set(OWNER_HEADERS)).status, 429);

  await resetPasswordAsOwner(owner);

  assert.equal((await postSignIn(owner).set(OWNER_HEADERS)).status, 200);
});
