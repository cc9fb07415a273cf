import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { db } from '../src/config/database.js';
import { getStatusAndCode, listMails, postSignIn } from './helpers/accounts.js';
import { createTestEmail, getResetCode, getWrongResetCode } from './helpers/emails.js';
import { createApiClient, createTestMember, createTestPanel, TEST_PASSWORD } from './helpers/members.js';
import { readBody } from './helpers/records.js';
import { connectTestSocket } from './helpers/sockets.js';

const NEW_PASSWORD = 'a brand new password';
const BACKUP_CODE_PATTERN = /^[A-Z\d]{10}$/m;
const INVALID_CODE_FAILURE = [403, 'reset_code_invalid'];

function postRequest({ email }) {
  return createApiClient().post('/auth/reset/request').send({ email });
}

function postConfirmation({ email }, code, password = NEW_PASSWORD) {
  return createApiClient().post('/auth/reset/confirm').send({ email, code, password });
}

async function requestCode(user) {
  await readBody(postRequest(user));
  const mails = await listMails(user);
  return getResetCode(mails.at(-1));
}

async function createUserWithCode() {
  const { client: user } = await createTestPanel();
  return { user, code: await requestCode(user) };
}

function sendWrongAttempts(user, code, attemptCount) {
  const wrongCode = getWrongResetCode(code);
  return Promise.all(range(attemptCount).map(() => postConfirmation(user, wrongCode)));
}

/** Subtracts `interval` from the timestamps of the address's `email_codes` row. */
async function backdateReset({ email }, interval) {
  await db('emailCodes')
    .where({ email })
    .update({
      requestedAt: db.raw('requested_at - ?::interval', [interval]),
      expiresAt: db.raw('expires_at - ?::interval', [interval]),
    });
}

async function countRequestStatuses(user, requestCount) {
  const responses = await Promise.all(range(requestCount).map(() => postRequest(user)));
  return countBy(responses, ({ status }) => status);
}

test('accepts only the new password after a reset', async () => {
  const { user, code } = await createUserWithCode();

  await readBody(postConfirmation(user, code));

  assert.equal((await postSignIn(user, NEW_PASSWORD)).status, 200);
  assert.equal((await postSignIn(user)).status, 401);
});

test('accepts a code with spaces and a dash', async () => {
  const { user, code } = await createUserWithCode();

  const response = await postConfirmation(user, ` ${code.slice(0, 3)}-${code.slice(3)} `);

  assert.equal(response.status, 204);
});

test("closes the account's sockets", async () => {
  const { user, code } = await createUserWithCode();
  const socket = await connectTestSocket(user);

  await readBody(postConfirmation(user, code));

  assert.equal(await socket.waitForCloseCode(), 4401);
});

test("revokes the account's tokens", async () => {
  const { user, code } = await createUserWithCode();

  await readBody(postConfirmation(user, code));

  assert.equal((await user.get('/me')).status, 401);
});

test('accepts one of two concurrent uses of a code', async () => {
  const { user, code } = await createUserWithCode();

  const responses = await Promise.all([postConfirmation(user, code), postConfirmation(user, code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
});

test('accepts the right code after 4 wrong attempts', async () => {
  const { user, code } = await createUserWithCode();

  await sendWrongAttempts(user, code, 4);

  assert.equal((await postConfirmation(user, code)).status, 204);
});

test('refuses the right code after 5 concurrent wrong attempts', async () => {
  const { user, code } = await createUserWithCode();

  await sendWrongAttempts(user, code, 5);

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE_FAILURE);
});

test('keeps the code valid when the new password is too short', async () => {
  const { user, code } = await createUserWithCode();

  assert.equal((await postConfirmation(user, code, 'short')).status, 400);
  assert.equal((await postConfirmation(user, code)).status, 204);
});

test('accepts a code after 14 minutes', async () => {
  const { user, code } = await createUserWithCode();

  await backdateReset(user, '14 minutes');

  assert.equal((await postConfirmation(user, code)).status, 204);
});

test('refuses a code after 15 minutes', async () => {
  const { user, code } = await createUserWithCode();

  await backdateReset(user, '15 minutes');

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE_FAILURE);
});

test('invalidates a code when a new one is requested', async () => {
  const { user, code: previousCode } = await createUserWithCode();

  const code = await requestCode(user);

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, previousCode)), INVALID_CODE_FAILURE);
  assert.equal((await postConfirmation(user, code)).status, 204);
});

test("refuses a code for another account's address", async () => {
  const { code } = await createUserWithCode();
  const { admin } = await createTestPanel();

  assert.deepEqual(getStatusAndCode(await postConfirmation(admin, code)), INVALID_CODE_FAILURE);
});

test('stores a SHA-256 digest in place of the code', async () => {
  const { user, code } = await createUserWithCode();

  const row = await db('emailCodes').where('email', user.email).first();

  assert.match(row.codeHash, /^[\da-f]{64}$/);
  assert.ok(!Object.values(row).includes(code));
});

test('returns 204 and sends no mail for an unknown address', async () => {
  const unknownUser = { email: createTestEmail() };

  const response = await postRequest(unknownUser);

  assert.equal(response.status, 204);
  assert.deepEqual(await listMails(unknownUser), []);
});

test('accepts 5 of 8 concurrent requests for a known and for an unknown address', async () => {
  const { client } = await createTestPanel();

  assert.deepEqual(await countRequestStatuses(client, 8), { 204: 5, 429: 3 });
  assert.deepEqual(await countRequestStatuses({ email: createTestEmail() }, 8), { 204: 5, 429: 3 });
});

test('accepts requests again an hour after the limit was reached', async () => {
  const { client } = await createTestPanel();
  await countRequestStatuses(client, 5);

  await backdateReset(client, '61 minutes');

  assert.equal((await postRequest(client)).status, 204);
});

test("writes the mail in the recipient's language", async () => {
  const { panelId } = await createTestPanel();
  const user = await createTestMember(panelId, 'team', { language: 'ru' });

  await readBody(postRequest(user));

  const [mail] = await listMails(user);
  assert.equal(mail.subject, 'Сброс пароля в Kwitek');
});

test('names the remaining minutes of the pause after 5 codes', async () => {
  const { client } = await createTestPanel();
  await countRequestStatuses(client, 5);
  await backdateReset(client, '20 minutes 1 second');

  const { body } = await postRequest(client);

  assert.deepEqual(body, {
    error: 'Too many codes were requested. You can ask for a new one in 40 min.',
    code: 'rate_limited',
    reason: 'codes',
    retryAfterMinutes: 40,
  });
});

test('names the limit from the fifth wrong attempt, for a known and for an unknown address', async () => {
  const { user, code } = await createUserWithCode();
  const unknownUser = { email: createTestEmail() };
  await readBody(postRequest(unknownUser));

  for (const target of [user, unknownUser]) {
    const responses = await sendWrongAttempts(target, code, 6);

    assert.deepEqual(
      countBy(responses, ({ body }) => body.error),
      {
        'This code is wrong or has expired': 4,
        'After 5 wrong attempts this code no longer works. Ask for a new one.': 2,
      },
    );
  }
});

test('invalidates a code when the password is changed', async () => {
  const { user, code } = await createUserWithCode();

  await readBody(user.put('/me/password').send({ currentPassword: TEST_PASSWORD, password: NEW_PASSWORD }));

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE_FAILURE);
});

/** Uses up the address's requests and attempts, as a stranger can. */
async function createLockedOutUser() {
  const { client: user } = await createTestPanel();
  await countRequestStatuses(user, 4);
  await listMails(user);
  await sendWrongAttempts(user, await requestCode(user), 6);
  const [backupCode] = (await listMails(user)).at(-1).text.match(BACKUP_CODE_PATTERN);
  return { user, backupCode };
}

test('mails no backup code while further requests are accepted', async () => {
  const { user } = await createUserWithCode();

  assert.doesNotMatch((await listMails(user)).at(-1).text, BACKUP_CODE_PATTERN);
});

test('accepts the backup code after the requests and attempts are used up', async () => {
  const { user, backupCode } = await createLockedOutUser();

  await readBody(postConfirmation(user, backupCode.toLowerCase()));

  assert.equal((await postSignIn(user, NEW_PASSWORD)).status, 200);
});

test('accepts one of two concurrent uses of a backup code', async () => {
  const { user, backupCode } = await createLockedOutUser();

  const responses = await Promise.all(range(2).map(() => postConfirmation(user, backupCode)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
});

test("refuses another address's backup code", async () => {
  const { backupCode } = await createLockedOutUser();
  const { user } = await createLockedOutUser();

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, backupCode)), INVALID_CODE_FAILURE);
});

for (const [interval, expectedStatus] of [
  ['59 minutes', 204],
  ['61 minutes', 403],
]) {
  test(`returns ${expectedStatus} for a backup code after ${interval}`, async () => {
    const { user, backupCode } = await createLockedOutUser();

    await backdateReset(user, interval);

    assert.equal((await postConfirmation(user, backupCode)).status, expectedStatus);
  });
}
