import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import { enqueueDueDigests } from '../../src/services/digest.service.js';
import {
  createTestInvite,
  getStatusAndCode,
  listMails,
  postInviteAcceptance,
  postSignIn,
} from '../helpers/accounts.js';
import { INVALID_CODE, postConfirmation, readLatestCode, signUpOwner } from '../helpers/confirmation.js';
import { getWrongResetCode } from '../helpers/emails.js';
import {
  createApiClient,
  createTestMember,
  createTestOwner,
  createTestPanel,
  TEST_PASSWORD as password,
} from '../helpers/members.js';
import { createTestTicket, listItems, readBody } from '../helpers/records.js';

async function readEmailToken(invite) {
  const [mail] = await listMails(invite);
  return mail.text.match(/emailToken=(\w+)/)[1];
}

async function requestResetCode({ email }) {
  await readBody(createApiClient().post('/auth/reset/request').send({ email }));
  return readLatestCode({ email });
}

function postReset({ email }, code) {
  return createApiClient().post('/auth/reset/confirm').send({ email, code, password });
}

test('confirms the address with the code that sign-up mails', async () => {
  const owner = await signUpOwner();

  const { user } = await readBody(postConfirmation(owner, await readLatestCode(owner)));

  assert.deepEqual([owner.isEmailVerified, user.isEmailVerified], [false, true]);
});

test('mails a new code for a request without a body', async () => {
  const owner = await signUpOwner();
  await listMails(owner);

  await owner.post('/me/email/request').expect(204);

  assert.equal((await listMails(owner)).length, 2);
  await postConfirmation(owner, await readLatestCode(owner)).expect(200);
});

test('refuses the right code after five wrong ones', async () => {
  const owner = await signUpOwner();
  const code = await readLatestCode(owner);
  await Promise.all(range(5).map(() => postConfirmation(owner, getWrongResetCode(code))));

  assert.deepEqual(getStatusAndCode(await postConfirmation(owner, code)), INVALID_CODE);
});

test('neither accepts nor invalidates a code of the other purpose', async () => {
  const owner = await signUpOwner();
  const confirmationCode = await readLatestCode(owner);
  const resetCode = await requestResetCode(owner);

  await postConfirmation(owner, resetCode).expect(403);
  await postReset(owner, confirmationCode).expect(403);
  await postConfirmation(owner, confirmationCode).expect(200);
  await postReset(owner, resetCode).expect(204);
});

test('confirms the address with a password reset', async () => {
  const owner = await signUpOwner();
  await listMails(owner);

  await postReset(owner, await requestResetCode(owner)).expect(204);

  assert.equal((await readBody(postSignIn(owner))).user.isEmailVerified, true);
});

test("confirms the address with the invite mail's emailToken, and mails no code", async () => {
  const invite = await createTestInvite(await createTestOwner());

  const { user } = await readBody(postInviteAcceptance(invite, { emailToken: await readEmailToken(invite) }));

  assert.equal(user.isEmailVerified, true);
  assert.equal((await listMails(invite)).length, 1);
});

test('mails a code after an invite is accepted with a typed code', async () => {
  const invite = await createTestInvite(await createTestOwner());
  await listMails(invite);

  const { user, token } = await readBody(postInviteAcceptance(invite));

  assert.equal(user.isEmailVerified, false);
  await postConfirmation(createApiClient(token), await readLatestCode(invite)).expect(200);
});

test("confirms nothing with another invite's emailToken", async () => {
  const owner = await createTestOwner();
  const emailToken = await readEmailToken(await createTestInvite(owner));

  const { user } = await readBody(postInviteAcceptance(await createTestInvite(owner), { emailToken }));

  assert.equal(user.isEmailVerified, false);
});

test('sends notification mail only to confirmed addresses', async () => {
  const { panelId, team, client, project } = await createTestPanel();
  const unconfirmedMember = await createTestMember(panelId, 'team', { isEmailVerified: false });
  await createTestTicket(client, project);

  await enqueueDueDigests(addHours(new Date(), 1));

  assert.equal((await listMails(team)).length, 1);
  assert.deepEqual(await listMails(unconfirmedMember), []);
});

test('shows only admins who is unconfirmed', async () => {
  const { panelId, admin, team } = await createTestPanel();
  const { id } = await createTestMember(panelId, 'team', { isEmailVerified: false });

  const lists = await Promise.all([admin, team].map((viewer) => listItems(viewer, '/members')));

  const flags = lists.map((members) => members.find(({ user }) => user.id === id).user.isEmailVerified);
  assert.deepEqual(flags, [false, undefined]);
});

test('mails 10 invites a day until the owner is confirmed', async () => {
  const owner = await signUpOwner();
  const createInvite = () => createTestInvite(owner, { role: 'client' });

  const invites = await Promise.all(range(11).map(createInvite));
  await readBody(postConfirmation(owner, await readLatestCode(owner)));

  assert.equal(invites.filter(({ mailStatus }) => mailStatus === 'rate_limited').length, 1);
  assert.equal((await listMails(await createInvite())).length, 1);
});
