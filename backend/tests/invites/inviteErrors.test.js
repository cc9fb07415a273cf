import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestInvite, postInviteAcceptance } from '../helpers/accounts.js';
import { createTestOwner } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

const admin = await createTestOwner();

function assertInvalidInvite({ status, body }, expectedReason, nextStepPattern) {
  assert.deepEqual([status, body.code, body.reason], [403, 'invite_invalid', expectedReason]);
  assert.match(body.error, nextStepPattern);
}

test('suggests a typo for an unknown code', async () => {
  assertInvalidInvite(await postInviteAcceptance({ code: 'AAAA2222' }), 'unknown', /typos/);
});

test('suggests signing in for a used code', async () => {
  const invite = await createTestInvite(admin);
  await readBody(postInviteAcceptance(invite));

  const response = await postInviteAcceptance(invite, { password: 'another password' });

  assertInvalidInvite(response, 'used', /sign in/);
});

test('suggests a new invite for a revoked code', async () => {
  const invite = await createTestInvite(admin);
  await readBody(admin.delete(`/invites/${invite.id}`));

  assertInvalidInvite(await postInviteAcceptance(invite), 'revoked', /ask for a new invite/);
});

test('suggests signing out for a code of another address, without naming that address', async () => {
  const invite = await createTestInvite(admin);

  const response = await postInviteAcceptance(invite, { email: 'anna@example.com' });

  assertInvalidInvite(response, 'other_address', /Sign out/);
  assert.ok(!response.text.includes(invite.email));
});
