import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestInvite, listMails, postInvite, postInviteAcceptance } from '../helpers/accounts.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { createTestProject, readBody } from '../helpers/records.js';

test('mails a resend once per idempotencyKey', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);
  const fields = { idempotencyKey: randomUUID() };
  await readBody(admin.post(`/invites/${invite.id}/resend`).send(fields));

  await readBody(admin.post(`/invites/${invite.id}/resend`).send(fields));

  assert.equal((await listMails(invite)).length, 2);
});

test('revokes only projectIds of a merged invite, and keeps its code', async () => {
  const { admin, project } = await createTestPanel();
  const otherProject = await createTestProject(admin);
  const invite = await createTestInvite(admin, { role: 'client', projectIds: [project.id, otherProject.id] });

  await readBody(admin.delete(`/invites/${invite.id}`).query({ projectIds: otherProject.id }));

  const { membership } = await readBody(postInviteAcceptance(invite));
  assert.deepEqual(membership.projectIds, [project.id]);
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
