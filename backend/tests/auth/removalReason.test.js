import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postSignIn } from '../helpers/accounts.js';
import { createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

test("names the panel, as it was called at the removal, to a removed member's token", async () => {
  const { admin, team } = await createTestPanel();
  await readBody(admin.delete(`/members/${team.id}`));
  await readBody(admin.patch('/panel').send({ name: 'Renamed' }));

  const { body } = await team.get('/me').expect(401);

  assert.deepEqual(body, {
    error: 'You were removed from “Studio”',
    code: 'unauthenticated',
    reason: 'removed',
    panelName: 'Studio',
  });
});

test('names the panel at the sign-in of an account that has no other', async () => {
  const { admin, team } = await createTestPanel();
  await readBody(admin.delete(`/members/${team.id}`));

  const { body } = await postSignIn(team);

  assert.deepEqual([body.code, body.panelName], ['no_panel', 'Studio']);
});

test('names no panel to a wrong password', async () => {
  const { admin, team } = await createTestPanel();
  await readBody(admin.delete(`/members/${team.id}`));

  assert.doesNotMatch((await postSignIn(team, 'another password')).text, /Studio/);
});

test('names no panel to a token that was revoked before the removal', async () => {
  const { admin, team } = await createTestPanel();
  await readBody(team.post('/auth/logout'));
  await readBody(admin.delete(`/members/${team.id}`));

  assert.doesNotMatch((await team.get('/me')).text, /Studio/);
});
