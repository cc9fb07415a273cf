import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { getStatusAndCode, listMails, postSignIn } from '../helpers/accounts.js';
import { INVALID_CODE } from '../helpers/confirmation.js';
import { createTestEmail } from '../helpers/emails.js';
import { createTestMember, createTestPanel, TEST_PASSWORD } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';
import {
  backdateReset,
  countRequestStatuses,
  createUserWithCode,
  NEW_PASSWORD,
  postConfirmation,
  postRequest,
  requestCode,
  sendWrongAttempts,
} from '../helpers/passwordResets.js';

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

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE);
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

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE);
});

test('invalidates a code when a new one is requested', async () => {
  const { user, code: previousCode } = await createUserWithCode();

  const code = await requestCode(user);

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, previousCode)), INVALID_CODE);
  assert.equal((await postConfirmation(user, code)).status, 204);
});

test("refuses a code for another account's address", async () => {
  const { code } = await createUserWithCode();
  const { admin } = await createTestPanel();

  assert.deepEqual(getStatusAndCode(await postConfirmation(admin, code)), INVALID_CODE);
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

  assert.deepEqual(getStatusAndCode(await postConfirmation(user, code)), INVALID_CODE);
});
