import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { countBy, range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { deleteExpiredMailReservations } from '../../src/services/mailQuota.service.js';
import { createTestInvite, listMails, postInviteAcceptance } from '../helpers/accounts.js';
import { createTestOwner } from '../helpers/members.js';
import { listItems, readBody } from '../helpers/records.js';
import { sentMails, waitForJobs } from '../helpers/testServer.js';

async function exhaustAddressQuota() {
  const admin = await createTestOwner();
  const invite = await createTestInvite(admin);
  await Promise.all(range(5).map(() => readBody(admin.post(`/invites/${invite.id}/resend`))));
  await waitForJobs();
  return { admin, invite };
}

test('mails 100 invites of a panel in a day, and marks the rest', async () => {
  const admin = await createTestOwner();

  await Promise.all(range(102).map(() => createTestInvite(admin, { role: 'client' })));

  await waitForJobs();
  const invites = await listItems(admin, '/invites');
  assert.deepEqual(
    countBy(invites, ({ mailStatus }) => mailStatus),
    { sent: 100, rate_limited: 2 },
  );
  assert.equal(sentMails.filter((mail) => invites.some(({ email }) => email === mail.to)).length, 100);
});

test('mails one address 3 times in a day', async () => {
  const { admin, invite } = await exhaustAddressQuota();

  const [{ mailStatus }] = await listItems(admin, '/invites');

  assert.deepEqual([(await listMails(invite)).length, mailStatus], [3, 'rate_limited']);
});

test('keeps the count of an address when its invite is revoked', async () => {
  const { admin, invite } = await exhaustAddressQuota();
  await readBody(admin.delete(`/invites/${invite.id}`));

  const { mailStatus } = await createTestInvite(admin, { email: invite.email });

  assert.equal(mailStatus, 'rate_limited');
});

test('accepts the code of an invite whose mail was withheld', async () => {
  const { admin, invite } = await exhaustAddressQuota();
  const withheldInvite = await createTestInvite(admin, { email: invite.email });

  assert.equal((await postInviteAcceptance(withheldInvite)).status, 201);
});

test('counts each panel separately', async () => {
  const { invite } = await exhaustAddressQuota();

  await createTestInvite(await createTestOwner(), { email: invite.email });

  assert.equal((await listMails(invite)).length, 4);
});

test('mails the address again after 24 hours', async () => {
  const { admin, invite } = await exhaustAddressQuota();
  await db('mailReservations').update({ createdAt: db.raw("created_at - interval '24 hours'") });

  await readBody(admin.post(`/invites/${invite.id}/resend`));

  assert.equal((await listMails(invite)).length, 4);
});

for (const [hourCount, expectedRowCount] of [
  [23, 3],
  [24, 0],
]) {
  test(`keeps ${expectedRowCount} reservations after ${hourCount} hours`, async () => {
    const { invite } = await exhaustAddressQuota();

    await deleteExpiredMailReservations(addHours(new Date(), hourCount));

    assert.equal((await db('mailReservations').where('email', invite.email)).length, expectedRowCount);
  });
}
