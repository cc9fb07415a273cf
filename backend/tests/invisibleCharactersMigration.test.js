import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as runMigration } from '../migrations/014_invisible_characters.js';
import { db } from '../src/config/database.js';
import { createTestInvite, postInviteAcceptance, postSignIn } from './helpers/accounts.js';
import { postConfirmation, readLatestCode } from './helpers/confirmation.js';
import { createTestEmail } from './helpers/emails.js';
import { createTestOwner, createTestPanel, TEST_PASSWORD } from './helpers/members.js';
import { readBody } from './helpers/records.js';

const ZERO_WIDTH_SPACE = '\u200B';

/** Stores `email` with an invisible character in the row `id`, migrates, and returns the row's address. */
async function migrateAddress(table, { id, email }) {
  await db(table)
    .where({ id })
    .update({ email: ZERO_WIDTH_SPACE + email });
  await runMigration(db);
  return (await db(table).where({ id }).first()).email;
}

test('lets an account sign in with its clean address', async () => {
  const owner = await createTestOwner();

  await migrateAddress('users', owner);

  assert.equal((await postSignIn(owner)).status, 200);
});

test("keeps an address whose clean form is another account's", async () => {
  const { team, client } = await createTestPanel();

  const email = await migrateAddress('users', { id: client.id, email: team.email });

  assert.equal(email, ZERO_WIDTH_SPACE + team.email);
});

test('lets a signed-in account replace an address that it kept', async () => {
  const { team, client } = await createTestPanel();
  await migrateAddress('users', { id: client.id, email: team.email });
  const email = createTestEmail();

  await readBody(client.post('/me/email/request').send({ email, password: TEST_PASSWORD }));
  await readBody(postConfirmation(client, await readLatestCode({ email })));

  assert.equal((await readBody(postSignIn({ email }))).user.id, client.id);
});

test('gives the clean address to the account that an invite creates', async () => {
  const invite = await createTestInvite(await createTestOwner());

  await migrateAddress('invites', invite);

  assert.equal((await readBody(postInviteAcceptance(invite))).user.email, invite.email);
});

test("keeps an invite's address whose clean form is another invite's or a member's", async () => {
  const owner = await createTestOwner();
  const [invite, otherInvite] = [await createTestInvite(owner), await createTestInvite(owner)];

  for (const { email } of [otherInvite, owner]) {
    assert.equal(await migrateAddress('invites', { id: invite.id, email }), ZERO_WIDTH_SPACE + email);
  }
});

test('replaces the invisible names of a user and their panel with the local part', async () => {
  const owner = await createTestOwner();
  await db('users').where('id', owner.id).update({ name: ZERO_WIDTH_SPACE, email: 'olga@example.com' });
  await db('panels').where('id', owner.panelId).update({ name: ZERO_WIDTH_SPACE });

  await runMigration(db);

  const { user, panel } = await readBody(owner.get('/me'));
  assert.deepEqual([user.name, panel.name], ['olga', 'olga']);
});
