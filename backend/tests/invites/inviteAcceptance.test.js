import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import {
  backdateInvite,
  createTestInvite,
  getStatusAndCode,
  postInviteAcceptance,
  postSignIn,
} from '../helpers/accounts.js';
import { createTestPanel } from '../helpers/members.js';
import { listItems, readBody } from '../helpers/records.js';

async function inviteExistingAccount() {
  const { admin } = await createTestPanel();
  const { client: user } = await createTestPanel();
  return { user, invite: await createTestInvite(admin, { email: user.email }) };
}

async function createUsedInvite() {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);
  const { user } = await readBody(postInviteAcceptance(invite));
  return { admin, invite, user };
}

test("joins with the invite's address, role and projects", async () => {
  const { admin, project, panelId } = await createTestPanel();
  const invite = await createTestInvite(admin, { role: 'client', projectIds: [project.id] });

  const { user, membership } = await readBody(postInviteAcceptance(invite));

  assert.deepEqual(pick(user, ['email', 'name']), { email: invite.email, name: 'Piotr' });
  assert.deepEqual(pick(membership, ['panelId', 'role', 'projectIds']), {
    panelId,
    role: 'client',
    projectIds: [project.id],
  });
});

test('accepts a code in lower case with spaces and a dash', async () => {
  const { admin } = await createTestPanel();
  const { code } = await createTestInvite(admin);

  const response = await postInviteAcceptance({
    code: ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
  });

  assert.equal(response.status, 201);
});

test('accepts an invite that is an hour short of 7 days old', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);

  await backdateInvite(invite, '167 hours');

  assert.equal((await postInviteAcceptance(invite)).status, 201);
});

test('refuses an invite that is 7 days old', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);
  await backdateInvite(invite, '168 hours');

  const response = await postInviteAcceptance(invite);

  assert.equal(response.status, 403);
  assert.equal(response.body.error, 'Invite expired, ask for a new one');
});

test('makes one member of two concurrent accepts by a new account', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);

  const responses = await Promise.all([postInviteAcceptance(invite), postInviteAcceptance(invite)]);

  const members = await listItems(admin, '/members');
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 201]);
  assert.equal(members.filter(({ user }) => user.email === invite.email).length, 1);
});

test('signs in both of two concurrent accepts by an existing account', async () => {
  const { invite } = await inviteExistingAccount();

  const responses = await Promise.all([postInviteAcceptance(invite), postInviteAcceptance(invite)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 201]);
});

test('signs in the member who repeats a used code with their password', async () => {
  const { invite, user } = await createUsedInvite();

  const { status, body } = await postInviteAcceptance(invite);

  assert.deepEqual([status, body.user?.id, body.panel?.id], [201, user.id, invite.panelId]);
});

test("opens the invite's panel when a used code is repeated from another panel", async () => {
  const { user, invite } = await inviteExistingAccount();
  await readBody(postInviteAcceptance(invite, { email: user.email }));
  await readBody(user.post('/auth/switch-panel').send({ panelId: user.panelId }));

  const { panel } = await readBody(postInviteAcceptance(invite, { email: user.email }));

  assert.equal(panel.id, invite.panelId);
});

for (const fields of [{ password: 'another password' }, { email: 'other@example.com' }]) {
  test(`refuses a used code with another ${Object.keys(fields)}`, async () => {
    const { invite } = await createUsedInvite();

    const response = await postInviteAcceptance(invite, fields);

    assert.deepEqual(getStatusAndCode(response), [403, 'invite_invalid']);
  });
}

test('refuses the used code of a removed member', async () => {
  const { admin, invite, user } = await createUsedInvite();
  await readBody(admin.delete(`/members/${user.id}`));

  const response = await postInviteAcceptance(invite);

  assert.deepEqual(getStatusAndCode(response), [403, 'invite_invalid']);
});

test('keeps the name of an existing account', async () => {
  const { user, invite } = await inviteExistingAccount();

  const account = await readBody(postInviteAcceptance(invite));

  assert.deepEqual(pick(account.user, ['id', 'name']), { id: user.id, name: 'Anna' });
});

test('adds a second panel to an existing account', async () => {
  const { user, invite } = await inviteExistingAccount();

  const account = await readBody(postInviteAcceptance(invite));

  assert.deepEqual(
    account.panels.map(({ id }) => id),
    [user.panelId, invite.panelId],
  );
});

test("does not replace an existing account's password", async () => {
  const { user, invite } = await inviteExistingAccount();

  const response = await postInviteAcceptance(invite, { password: 'another password' });

  assert.deepEqual(getStatusAndCode(response), [401, 'account_password_required']);
  assert.equal((await postSignIn(user, 'another password')).status, 401);
  assert.equal((await postInviteAcceptance(invite)).status, 201);
});

test('admits an account without a panel, which needs no name', async () => {
  const { admin, client } = await createTestPanel();
  await readBody(admin.delete(`/members/${client.id}`));
  const invite = await createTestInvite(admin, { email: client.email });

  const { user } = await readBody(postInviteAcceptance(invite, { name: undefined }));

  assert.equal(user.id, client.id);
});

test('requires a name for a new account', async () => {
  const { admin } = await createTestPanel();

  const response = await postInviteAcceptance(await createTestInvite(admin), { name: ' ' });

  assert.deepEqual(response.body.fields, { name: { code: 'required' } });
});

test('refuses a code that was sent to another address than email', async () => {
  const { admin } = await createTestPanel();

  const response = await postInviteAcceptance(await createTestInvite(admin), { email: 'anna@example.com' });

  assert.deepEqual(getStatusAndCode(response), [403, 'invite_invalid']);
});

test('returns wrong_password to a caller who sends their own email', async () => {
  const { user, invite } = await inviteExistingAccount();

  const response = await postInviteAcceptance(invite, { email: user.email, password: 'another password' });

  assert.deepEqual(getStatusAndCode(response), [401, 'wrong_password']);
});

test("treats an existing account's short password as a wrong one", async () => {
  const { user, invite } = await inviteExistingAccount();

  const response = await postInviteAcceptance(invite, { email: user.email, password: 'short' });

  assert.deepEqual(getStatusAndCode(response), [401, 'wrong_password']);
});

for (const [passwordLength, expectedError] of [
  [7, { code: 'too_short', limit: 8 }],
  [129, { code: 'too_long', limit: 128 }],
]) {
  test(`refuses a new account's password of ${passwordLength} characters`, async () => {
    const { admin } = await createTestPanel();
    const invite = await createTestInvite(admin);

    const response = await postInviteAcceptance(invite, { password: 'p'.repeat(passwordLength) });

    assert.deepEqual(response.body.fields, { password: expectedError });
  });
}
