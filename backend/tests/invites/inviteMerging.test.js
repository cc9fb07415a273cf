import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { backdateInvite, createTestInvite, listMails, postInviteAcceptance } from '../helpers/accounts.js';
import { createTestPanel } from '../helpers/members.js';
import { createTestProject, listItems, readBody } from '../helpers/records.js';

/** Returns a first invite, and the fields of a client invite to the same address for a second project. */
async function createFirstInvite(role = 'client') {
  const { admin, project } = await createTestPanel();
  const secondProject = await createTestProject(admin);
  const invite = await createTestInvite(admin, { role, projectIds: [project.id] });
  const secondFields = { email: invite.email, role: 'client', projectIds: [secondProject.id] };
  return { admin, invite, secondFields, projectIds: [project.id, secondProject.id] };
}

test('lists one invite with both projects and the first code', async () => {
  const { admin, invite, secondFields, projectIds } = await createFirstInvite();

  await createTestInvite(admin, secondFields);

  const invites = await listItems(admin, '/invites');
  assert.deepEqual(
    invites.map((item) => pick(item, ['id', 'code', 'projectIds'])),
    [{ id: invite.id, code: invite.code, projectIds }],
  );
});

test('grants both projects for the first code, each once', async () => {
  const { admin, invite, secondFields, projectIds } = await createFirstInvite();
  await createTestInvite(admin, { ...secondFields, projectIds });

  const { membership } = await readBody(postInviteAcceptance(invite));

  assert.deepEqual(membership.projectIds, projectIds);
});

test('restarts the lifetime of the merged invite', async () => {
  const { admin, invite, secondFields } = await createFirstInvite();
  await backdateInvite(invite, '6 days');
  await createTestInvite(admin, secondFields);
  await backdateInvite(invite, '6 days');

  assert.equal((await postInviteAcceptance(invite)).status, 201);
});

test('returns the merged invite for a repeated idempotencyKey, without another mail', async () => {
  const { admin, invite, secondFields } = await createFirstInvite();
  const fields = { ...secondFields, idempotencyKey: randomUUID() };
  await createTestInvite(admin, fields);

  const { id } = await createTestInvite(admin, fields);

  assert.deepEqual([id, (await listMails(invite)).length], [invite.id, 2]);
});

for (const [firstRole, secondRole] of [
  ['client', 'admin'],
  ['admin', 'client'],
  ['team', 'team'],
]) {
  test(`revokes the code for ${firstRole} when the address is invited as ${secondRole}`, async () => {
    const { admin, invite, secondFields } = await createFirstInvite(firstRole);

    await createTestInvite(admin, { ...secondFields, role: secondRole });

    assert.equal((await postInviteAcceptance(invite)).body.reason, 'revoked');
  });
}

test('replaces an expired client invite, with its code and projects', async () => {
  const { admin, invite, secondFields } = await createFirstInvite();
  await backdateInvite(invite, '8 days');

  const { projectIds } = await createTestInvite(admin, secondFields);

  assert.deepEqual(projectIds, secondFields.projectIds);
  assert.equal((await postInviteAcceptance(invite)).body.reason, 'revoked');
});
