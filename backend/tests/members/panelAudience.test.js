import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestMember, createTestOwner, createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';

async function fetchAudience(member) {
  const [{ hasTeam, hasClients }] = (await readBody(member.get('/me'))).panels;
  return { hasTeam, hasClients };
}

test("reports no team and no clients for a new panel, despite another panel's members", async () => {
  await createTestPanel();
  const owner = await createTestOwner();

  assert.deepEqual(await fetchAudience(owner), { hasTeam: false, hasClients: false });
});

for (const [role, expectedAudience] of [
  ['admin', { hasTeam: true, hasClients: false }],
  ['team', { hasTeam: true, hasClients: false }],
  ['client', { hasTeam: false, hasClients: true }],
]) {
  test(`reports the audience of a panel whose second member has the role ${role}`, async () => {
    const owner = await createTestOwner();
    await createTestMember(owner.panelId, role);

    assert.deepEqual(await fetchAudience(owner), expectedAudience);
  });
}

test('counts an invited client', async () => {
  const owner = await createTestOwner();

  await readBody(owner.post('/invites').send({ email: `invited-${owner.email}`, role: 'client' }));

  assert.deepEqual(await fetchAudience(owner), { hasTeam: false, hasClients: true });
});
