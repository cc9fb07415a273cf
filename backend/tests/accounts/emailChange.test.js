import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import {
  createTestInvite,
  getStatusAndCode,
  listMails,
  postInviteAcceptance,
  postSignIn,
} from '../helpers/accounts.js';
import { INVALID_CODE, postConfirmation, readLatestCode, signUpOwner } from '../helpers/confirmation.js';
import { createTestEmail } from '../helpers/emails.js';
import { createTestOwner, createTestPanel, TEST_PASSWORD as password } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

async function requestChangeCode(member, email) {
  await readBody(member.post('/me/email/request').send({ email, password }));
  return readLatestCode({ email });
}

async function changeEmail(member, email = createTestEmail()) {
  const { user } = await readBody(postConfirmation(member, await requestChangeCode(member, email)));
  return user;
}

test('changes the address only once its code is confirmed', async () => {
  const owner = await createTestOwner();
  const email = createTestEmail();

  const code = await requestChangeCode(owner, email);
  await postSignIn({ email }).expect(401);
  await postConfirmation(owner, code).expect(200);

  await postSignIn({ email }).expect(200);
  await postSignIn(owner).expect(401);
});

test('mails a new address no code without the right password', async () => {
  const owner = await createTestOwner();
  const email = createTestEmail();

  await owner.post('/me/email/request').send({ email }).expect(400);
  await owner.post('/me/email/request').send({ email, password: 'wrong password' }).expect(401);

  assert.deepEqual(await listMails({ email }), []);
});

test('tells a confirmed old address of the change', async () => {
  const owner = await createTestOwner();

  const user = await changeEmail(owner);

  const [mail] = await listMails(owner);
  assert.ok(mail.text.includes(`you sign in with ${user.email}`));
});

test('tells an unconfirmed old address nothing', async () => {
  const owner = await signUpOwner();
  const expectedMails = await listMails(owner);

  assert.equal((await changeEmail(owner)).isEmailVerified, true);

  assert.deepEqual(await listMails(owner), expectedMails);
});

test('returns 409 at confirmation for a taken address', async () => {
  const { admin, team } = await createTestPanel();

  const response = await postConfirmation(admin, await requestChangeCode(admin, team.email));

  assert.deepEqual(getStatusAndCode(response), [409, 'email_taken']);
});

test("refuses another account's code for the same new address", async () => {
  const { admin, team } = await createTestPanel();
  const email = createTestEmail();
  await requestChangeCode(team, email);

  const response = await postConfirmation(team, await requestChangeCode(admin, email));

  assert.deepEqual(getStatusAndCode(response), INVALID_CODE);
});

test('gives an address to one of two accounts that confirm it concurrently', async () => {
  const { admin, team } = await createTestPanel();
  const email = createTestEmail();
  const adminCode = await requestChangeCode(admin, email);
  const teamCode = await requestChangeCode(team, email);

  const responses = await Promise.all([postConfirmation(admin, adminCode), postConfirmation(team, teamCode)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('tells the old address once after two concurrent confirmations', async () => {
  const owner = await createTestOwner();
  const code = await requestChangeCode(owner, createTestEmail());

  await Promise.all(range(2).map(() => postConfirmation(owner, code)));

  assert.equal((await listMails(owner)).length, 1);
});

test('refuses a reset code that was mailed to the old address', async () => {
  const owner = await createTestOwner();
  const { email } = owner;
  await readBody(owner.post('/auth/reset/request').send({ email }));
  const code = await readLatestCode(owner);

  await changeEmail(owner);

  const response = await owner.post('/auth/reset/confirm').send({ email, code, password });
  assert.deepEqual(getStatusAndCode(response), INVALID_CODE);
});

test('limits the requests of an account across new addresses', async () => {
  const owner = await createTestOwner();
  const postRequest = () => owner.post('/me/email/request').send({ email: createTestEmail(), password });
  await Promise.all(range(5).map(() => postRequest().expect(204)));

  assert.deepEqual(getStatusAndCode(await postRequest()), [429, 'rate_limited']);
});

test('returns 409 for an invite to the address that a member has changed to', async () => {
  const { admin, team } = await createTestPanel();
  const invite = await createTestInvite(admin, { role: 'admin' });
  await listMails(invite);
  await changeEmail(team, invite.email);

  assert.deepEqual(getStatusAndCode(await postInviteAcceptance(invite)), [409, 'already_member']);
});

test('ends a requested address change when the password changes', async () => {
  const owner = await createTestOwner();
  const code = await requestChangeCode(owner, createTestEmail());

  await owner.put('/me/password').send({ currentPassword: password, password }).expect(204);

  assert.deepEqual(getStatusAndCode(await postConfirmation(owner, code)), INVALID_CODE);
});

test("keepsValidCode mails no second code while the sign-up's is valid", async () => {
  const owner = await signUpOwner();
  const code = await readLatestCode(owner);

  await owner.post('/me/email/request').send({ keepsValidCode: true }).expect(204);

  assert.equal((await listMails(owner)).length, 1);
  await postConfirmation(owner, code).expect(200);
});

for (const [cause, invalidateCode] of Object.entries({
  'an abandoned address change': (owner) => requestChangeCode(owner, createTestEmail()),
  'a password change': (owner) => owner.put('/me/password').send({ currentPassword: password, password }),
  'the expiry': ({ email }) =>
    db('emailCodes')
      .where({ email })
      .update({ expiresAt: new Date(0) }),
})) {
  test(`keepsValidCode mails a new code after ${cause}`, async () => {
    const owner = await signUpOwner();
    await readLatestCode(owner);
    await invalidateCode(owner);

    await owner.post('/me/email/request').send({ keepsValidCode: true }).expect(204);

    const { user } = await readBody(postConfirmation(owner, await readLatestCode(owner)));
    assert.deepEqual([user.email, user.isEmailVerified], [owner.email, true]);
  });
}
