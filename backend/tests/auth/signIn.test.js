import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { getStatusAndCode, postSignIn, postSignUp } from '../helpers/accounts.js';
import { createTestEmail } from '../helpers/emails.js';
import { createApiClient, createTestPanel } from '../helpers/members.js';
import { listItems, readBody } from '../helpers/records.js';

async function createUserWithoutPanel() {
  const { admin, client } = await createTestPanel();
  await readBody(admin.delete(`/members/${client.id}`));
  return client;
}

test('makes a new user the admin and owner of a free panel', async () => {
  const { status, body } = await postSignUp({ name: 'Olga' });

  assert.equal(status, 201);
  assert.deepEqual(body.panel, {
    id: body.membership.panelId,
    name: 'Olga',
    ownerId: body.user.id,
    plan: 'free',
  });
  assert.equal(body.membership.role, 'admin');
});

test('names the panel panelName', async () => {
  const { panel } = await readBody(postSignUp({ name: 'Olga', panelName: ' Northline ' }));

  assert.equal(panel.name, 'Northline');
});

test("creates one workspace, named in the user's language", async () => {
  const { token } = await readBody(postSignUp({ language: 'pl' }));

  const workspaces = await listItems(createApiClient(token), '/workspaces');

  assert.deepEqual(
    workspaces.map(({ name }) => name),
    ['Ogólne'],
  );
});

test('defaults a blank name to the local part of the address', async () => {
  const { user } = await readBody(
    postSignUp({ email: 'olga.petrova@example.com', name: ' ', timeZone: null }),
  );

  assert.deepEqual(pick(user, ['name', 'language', 'timeZone']), {
    name: 'olga.petrova',
    language: 'en',
    timeZone: 'UTC',
  });
});

test('signs in " User@Example.com " as user@example.com', async () => {
  await readBody(postSignUp({ email: 'user@example.com' }));

  const { user } = await readBody(postSignIn({ email: ' User@Example.com ' }));

  assert.equal(user.email, 'user@example.com');
});

test('returns 409 for the address of a member', async () => {
  const { client } = await createTestPanel();

  const response = await postSignUp({ email: client.email.toUpperCase() });

  assert.deepEqual(getStatusAndCode(response), [409, 'email_taken']);
});

test('creates one account for two concurrent sign-ups', async () => {
  const email = createTestEmail();

  const responses = await Promise.all([postSignUp({ email }), postSignUp({ email })]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('refuses a password of 7 characters', async () => {
  const response = await postSignUp({ password: '1234567' });

  assert.deepEqual(response.body.fields, { password: { code: 'too_short', limit: 8 } });
});

test('does not trim a password', async () => {
  const { user } = await readBody(postSignUp({ password: ' long enough ' }));

  assert.equal((await postSignIn(user, 'long enough')).status, 401);
  assert.equal((await postSignIn(user, ' long enough ')).status, 200);
});

test('compares the last character of a 128-character Cyrillic password', async () => {
  const prefix = 'я'.repeat(127);
  const { user } = await readBody(postSignUp({ password: `${prefix}а` }));

  assert.equal((await postSignIn(user, `${prefix}б`)).status, 401);
  assert.equal((await postSignIn(user, `${prefix}а`)).status, 200);
});

test('accepts a password in decomposed Unicode form', async () => {
  const { user } = await readBody(postSignUp({ password: 'zażółć gęślą' }));

  const response = await postSignIn(user, 'zażółć gęślą'.normalize('NFD'));

  assert.equal(response.status, 200);
});

test('returns the same 401 for a wrong password and an unknown address', async () => {
  const { admin } = await createTestPanel();

  const knownAddressResponse = await postSignIn(admin, 'wrong');
  const unknownAddressResponse = await postSignIn({ email: createTestEmail() });

  assert.deepEqual(getStatusAndCode(knownAddressResponse), [401, 'invalid_credentials']);
  assert.deepEqual(unknownAddressResponse.body, knownAddressResponse.body);
});

test('returns no_panel at sign-in for an account without a panel', async () => {
  const user = await createUserWithoutPanel();

  assert.deepEqual(getStatusAndCode(await postSignIn(user)), [403, 'no_panel']);
});

test('gives an account without a panel its own at sign-up', async () => {
  const { id, email } = await createUserWithoutPanel();

  const { panel } = await readBody(postSignUp({ email }));

  assert.equal(panel.ownerId, id);
});

test('returns 409 when an account without a panel signs up with another password', async () => {
  const { email } = await createUserWithoutPanel();

  const response = await postSignUp({ email, password: 'another password' });

  assert.deepEqual(getStatusAndCode(response), [409, 'email_taken']);
});

test('stores the clean address of a pasted one', async () => {
  const email = createTestEmail();

  await readBody(postSignUp({ email: `Anna <\u200B${email}>` }));

  assert.equal((await postSignIn({ email })).status, 200);
});

test('defaults an invisible name to the local part of the address', async () => {
  const { user } = await readBody(postSignUp({ email: 'anna.nowak@example.com', name: '\u200B' }));

  assert.equal(user.name, 'anna.nowak');
});
