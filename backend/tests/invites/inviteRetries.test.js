import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestInvite, listMails, postInvite } from '../helpers/accounts.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

test('mails a resend once per idempotencyKey', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);
  const fields = { idempotencyKey: randomUUID() };
  await readBody(admin.post(`/invites/${invite.id}/resend`).send(fields));

  await readBody(admin.post(`/invites/${invite.id}/resend`).send(fields));

  assert.equal((await listMails(invite)).length, 2);
});

test('reports isMerged only for the idempotencyKey that extended an older invite', async () => {
  const { admin, project } = await createTestPanel();
  const fields = { role: 'client', projectIds: [project.id], idempotencyKey: randomUUID() };
  const { email } = await createTestInvite(admin, fields);
  const laterFields = { ...fields, email, idempotencyKey: randomUUID() };
  await createTestInvite(admin, laterFields);

  const firstRetry = await createTestInvite(admin, { ...fields, email });
  const laterRetry = await createTestInvite(admin, laterFields);

  assert.deepEqual([firstRetry.isMerged, laterRetry.isMerged], [false, true]);
});

test("returns 403 when a demoted admin repeats an invite's creation", async () => {
  const { admin, panelId } = await createTestPanel();
  const formerAdmin = await createTestMember(panelId, 'admin');
  const fields = { idempotencyKey: randomUUID() };
  await createTestInvite(formerAdmin, fields);
  await readBody(admin.patch(`/members/${formerAdmin.id}`).send({ role: 'team' }));

  const response = await postInvite(formerAdmin, fields);

  assert.equal(response.status, 403);
});
