import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import {
  backdateInvite,
  createTestInvite,
  getStatusAndCode,
  listMails,
  postInvite,
  postInviteAcceptance,
} from '../helpers/accounts.js';
import { createTestEmail } from '../helpers/emails.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { deleteTestProject, listItems, readBody, updateTestProject } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';
import { waitForJobs } from '../helpers/testServer.js';

function resendInvite(admin, invite) {
  return readBody(admin.post(`/invites/${invite.id}/resend`));
}

test('generates an 8-character code without 0, O, 1 and I', async () => {
  const { admin } = await createTestPanel();

  const { code } = await createTestInvite(admin);

  assert.match(code, /^[A-HJ-NP-Z2-9]{8}$/);
});

test('mails the code to the invited address', async () => {
  const { admin } = await createTestPanel();

  const invite = await createTestInvite(admin);

  const [mail] = await listMails(invite);
  assert.equal(mail.subject, 'Olga invited you to Studio on Kwitek');
  assert.ok(mail.text.includes(invite.code));
});

test("writes to a new address in the inviter's language", async () => {
  const { panelId } = await createTestPanel();
  const admin = await createTestMember(panelId, 'admin', { language: 'pl' });

  const [mail] = await listMails(await createTestInvite(admin));

  assert.equal(mail.subject, 'Olga zaprasza Cię do panelu „Studio” w aplikacji Kwitek');
});

test('writes to an existing account in its own language', async () => {
  const { admin } = await createTestPanel();
  const { panelId: otherPanelId } = await createTestPanel();
  const { email } = await createTestMember(otherPanelId, 'client', { language: 'ru' });

  const [mail] = await listMails(await createTestInvite(admin, { email }));

  assert.equal(mail.subject, 'Olga приглашает вас в панель «Studio» в Kwitek');
});

test('creates and mails one invite for a repeated idempotencyKey', async () => {
  const { admin } = await createTestPanel();
  const fields = { email: createTestEmail(), idempotencyKey: randomUUID() };
  const invite = await createTestInvite(admin, fields);

  const repeatedInvite = await createTestInvite(admin, fields);

  assert.deepEqual(omit(repeatedInvite, ['mailStatus']), omit(invite, ['mailStatus']));
  assert.equal((await listMails(invite)).length, 1);
});

test('replaces an unused invite to the same address', async () => {
  const { admin } = await createTestPanel();
  const { email } = await createTestInvite(admin, { role: 'admin' });

  const invite = await createTestInvite(admin, { email, role: 'client' });

  await waitForJobs();
  assert.deepEqual(await listItems(admin, '/invites'), [{ ...invite, mailStatus: 'sent' }]);
});

test('returns 409 for the address of a member', async () => {
  const { admin, client } = await createTestPanel();

  assert.deepEqual(getStatusAndCode(await postInvite(admin, { email: client.email })), [
    409,
    'already_member',
  ]);
});

test("refuses another panel's project", async () => {
  const { admin } = await createTestPanel();
  const { project: foreignProject } = await createTestPanel();

  const response = await postInvite(admin, { role: 'client', projectIds: [foreignProject.id] });

  assert.deepEqual(response.body.fields, { projectIds: { code: 'unavailable' } });
});

test('returns 409 for an archived project', async () => {
  const { admin, project } = await createTestPanel();
  await updateTestProject(admin, project, { archived: true });

  const response = await postInvite(admin, { role: 'client', projectIds: [project.id] });

  assert.deepEqual(getStatusAndCode(response), [409, 'project_archived']);
});

test('does not grant a project that was archived after the invite', async () => {
  const { admin, project } = await createTestPanel();
  const invite = await createTestInvite(admin, { role: 'client', projectIds: [project.id] });
  await updateTestProject(admin, project, { archived: true });

  const { membership } = await readBody(postInviteAcceptance(invite));

  assert.deepEqual(membership.projectIds, []);
});

test('drops a deleted project from an invite', async () => {
  const { admin, project } = await createTestPanel();
  await createTestInvite(admin, { role: 'client', projectIds: [project.id] });

  await deleteTestProject(admin, project);

  const [invite] = await listItems(admin, '/invites');
  assert.deepEqual(invite.projectIds, []);
});

test('returns 403 when a team member lists or creates invites', async () => {
  const { team } = await createTestPanel();

  assert.equal((await team.get('/invites')).status, 403);
  assert.equal((await postInvite(team)).status, 403);
});

test('publishes an invite and its delivery to admins only', async () => {
  const { admin, team } = await createTestPanel();
  const [adminSocket, teamSocket] = await Promise.all([admin, team].map(connectTestSocket));

  const { id } = await createTestInvite(admin);

  await waitForJobs();
  const expectedPayload = { resource: 'invite', id, projectId: null };
  assert.deepEqual(await adminSocket.readPayloads('resource.changed'), [expectedPayload, expectedPayload]);
  assert.deepEqual(await teamSocket.readFrames(), []);
});

test('lists an expired invite and no used one', async () => {
  const { admin } = await createTestPanel();
  const expiredInvite = await createTestInvite(admin);
  await backdateInvite(expiredInvite, '8 days');
  await readBody(postInviteAcceptance(await createTestInvite(admin)));

  const invites = await listItems(admin, '/invites');

  assert.deepEqual(
    invites.map(({ id }) => id),
    [expiredInvite.id],
  );
});

test('mails the same code again when an open invite is resent', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);

  await resendInvite(admin, invite);

  const mails = await listMails(invite);
  assert.equal(mails.filter((mail) => mail.text.includes(invite.code)).length, 2);
});

test('issues a new code when an expired invite is resent', async () => {
  const { admin } = await createTestPanel();
  const expiredInvite = await createTestInvite(admin);
  await backdateInvite(expiredInvite, '8 days');

  const invite = await resendInvite(admin, expiredInvite);

  assert.equal((await postInviteAcceptance(expiredInvite)).status, 403);
  assert.equal((await postInviteAcceptance(invite)).status, 201);
});

test('refuses the code of a revoked invite', async () => {
  const { admin } = await createTestPanel();
  const invite = await createTestInvite(admin);

  await readBody(admin.delete(`/invites/${invite.id}`));

  assert.deepEqual(getStatusAndCode(await postInviteAcceptance(invite)), [403, 'invite_invalid']);
});

test("returns 404 for another panel's invite", async () => {
  const { admin } = await createTestPanel();
  const { admin: foreignAdmin } = await createTestPanel();
  const { id } = await createTestInvite(foreignAdmin);

  assert.equal((await admin.post(`/invites/${id}/resend`)).status, 404);
  assert.equal((await admin.delete(`/invites/${id}`)).status, 404);
});

for (const method of ['patch', 'delete']) {
  test(`expires every open invite when a ${method} ends a member's admin role`, async () => {
    const { admin: owner, panelId } = await createTestPanel();
    const admin = await createTestMember(panelId, 'admin');
    const invite = await createTestInvite(owner);

    await readBody(owner[method](`/members/${admin.id}`).send({ role: 'team' }));

    assert.deepEqual(getStatusAndCode(await postInviteAcceptance(invite)), [403, 'invite_expired']);
    assert.equal((await listItems(owner, '/invites'))[0].isExpired, true);
  });
}

test('keeps an invite open when a team member is removed', async () => {
  const { admin, team } = await createTestPanel();
  const invite = await createTestInvite(admin);

  await readBody(admin.delete(`/members/${team.id}`));

  assert.equal((await postInviteAcceptance(invite)).status, 201);
});
