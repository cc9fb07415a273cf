import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { db } from '../src/config/database.js';
import { pruneOldRecords } from '../src/services/retention.service.js';
import { createTestInvite, postInviteAcceptance } from './helpers/accounts.js';
import { createPanelWithTicket, createTestOwner } from './helpers/members.js';
import { listItems, readBody } from './helpers/records.js';
import { waitForJobs } from './helpers/testServer.js';

function pruneAfterDays(dayCount) {
  return pruneOldRecords(addDays(new Date(), dayCount));
}

for (const [description, read, ageDays, expectedCount] of [
  ['deletes a read notification after a year', true, 367, 0],
  ['keeps a read notification for a year', true, 364, 1],
  ['keeps an unread notification after a year', false, 367, 1],
]) {
  test(description, async () => {
    const { admin } = await createPanelWithTicket();
    const [notification] = await listItems(admin, '/notifications');
    await readBody(admin.patch(`/notifications/${notification.id}`).send({ read }));

    await pruneAfterDays(ageDays);

    assert.equal((await listItems(admin, '/notifications')).length, expectedCount);
  });
}

test('deletes more notifications than fit in one batch', async () => {
  const admin = await createTestOwner();
  await db.raw(
    `insert into notifications (panel_id, user_id, type, template, params, read)
    select ?, ?, 'chat', 'chat', '{}', true from generate_series(1, 5001)`,
    [admin.panelId, admin.id],
  );

  await pruneAfterDays(367);

  assert.deepEqual(await db('notifications').where('userId', admin.id), []);
});

for (const [description, daysSinceExpiry, expectedCount] of [
  ['deletes an invite a year after its expiry', 367, 0],
  ['keeps an expired invite for a year', 364, 1],
]) {
  test(description, async () => {
    const admin = await createTestOwner();
    const invite = await createTestInvite(admin);
    // Pruning skips a row while the mail job has it locked.
    await waitForJobs();

    await pruneOldRecords(addDays(invite.expiresAt, daysSinceExpiry));

    assert.equal((await listItems(admin, '/invites')).length, expectedCount);
  });
}

for (const [ageDays, expectedReason] of [
  [364, 'revoked'],
  [367, 'unknown'],
]) {
  test(`reports a revoked invite code as ${expectedReason} after ${ageDays} days`, async () => {
    const admin = await createTestOwner();
    const invite = await createTestInvite(admin);
    await readBody(admin.delete(`/invites/${invite.id}`));

    await pruneAfterDays(ageDays);

    assert.equal((await postInviteAcceptance(invite)).body.reason, expectedReason);
  });
}
