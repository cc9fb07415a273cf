import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { countBy, range } from 'es-toolkit';
import {
  backdateInvite,
  createTestInvite,
  getStatusAndCode,
  postInvite,
  postInviteAcceptance,
} from '../helpers/accounts.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';
import { createTestRelease } from '../helpers/releases.js';

const SET_PLAN_PATH = fileURLToPath(new URL('../../src/scripts/setPlan.js', import.meta.url));
const STAFF_LIMIT_FAILURE = [403, 'staff_limit_reached'];

function runSetPlan(...commandArguments) {
  return promisify(execFile)(process.execPath, [SET_PLAN_PATH, ...commandArguments]);
}

function addTeamMembers(panelId, memberCount) {
  return Promise.all(range(memberCount).map(() => createTestMember(panelId, 'team')));
}

test('shows limits and usage to an admin', async () => {
  const { admin, project } = await createTestPanel();
  await createTestInvite(admin);
  const { files } = await createTestRelease(admin, project);

  const { limits, usage } = await readBody(admin.get('/panel'));

  assert.deepEqual(limits, { activeProjects: 5, staff: 10, storageBytes: 1024 ** 3 });
  assert.deepEqual(usage, { activeProjects: 1, staff: 3, storageBytes: files[0].size });
});

test("shows the pro plan's limits to an admin of a free panel", async () => {
  const { admin } = await createTestPanel();

  const { proLimits } = await readBody(admin.get('/panel'));

  assert.deepEqual(proLimits, { activeProjects: null, staff: null, storageBytes: 100 * 1024 ** 3 });
});

test('limits only storage on the pro plan', async () => {
  const { admin } = await createTestPanel({ plan: 'pro' });

  const { limits } = await readBody(admin.get('/panel'));

  assert.deepEqual(limits, { activeProjects: null, staff: null, storageBytes: 100 * 1024 ** 3 });
});

test('omits limits and usage for a team member', async () => {
  const { admin, team, panelId } = await createTestPanel();

  assert.deepEqual(await readBody(team.get('/panel')), {
    id: panelId,
    name: 'Studio',
    ownerId: admin.id,
    plan: 'free',
  });
});

test('lets an admin rename the panel', async () => {
  const { admin } = await createTestPanel();

  const { name } = await readBody(admin.patch('/panel').send({ name: 'Northline' }));

  assert.equal(name, 'Northline');
});

test('ignores plan in an update of the panel', async () => {
  const { admin } = await createTestPanel();

  const { plan } = await readBody(admin.patch('/panel').send({ name: 'Northline', plan: 'pro' }));

  assert.equal(plan, 'free');
});

test('returns 403 when a team member renames the panel', async () => {
  const { team } = await createTestPanel();

  assert.equal((await team.patch('/panel').send({ name: 'Mine' })).status, 403);
});

test('stops concurrent invites at 10 staff on the free plan', async () => {
  const { admin } = await createTestPanel();

  const responses = await Promise.all(range(12).map(() => postInvite(admin)));

  assert.deepEqual(
    countBy(responses, ({ status }) => status),
    { 201: 8, 403: 4 },
  );
});

test('refuses a promotion beyond the limit, with a message that names it', async () => {
  const { admin, client, panelId } = await createTestPanel();
  await addTeamMembers(panelId, 8);

  const response = await admin.patch(`/members/${client.id}`).send({ role: 'team' });

  assert.deepEqual(getStatusAndCode(response), STAFF_LIMIT_FAILURE);
  assert.match(response.body.error, /allows 10 team members/);
});

test('refuses to resend an expired invite beyond the limit', async () => {
  const { admin, panelId } = await createTestPanel();
  const invite = await createTestInvite(admin);
  await backdateInvite(invite, '8 days');
  await addTeamMembers(panelId, 8);

  assert.deepEqual(getStatusAndCode(await admin.post(`/invites/${invite.id}/resend`)), STAFF_LIMIT_FAILURE);
});

test('allows what adds no staff in a panel that is over the limit', async () => {
  const { admin, team, panelId } = await createTestPanel();
  const invite = await createTestInvite(admin);
  await addTeamMembers(panelId, 10);

  assert.equal((await postInvite(admin, { role: 'client' })).status, 201);
  assert.equal((await postInviteAcceptance(invite)).status, 201);
  assert.equal((await admin.patch(`/members/${team.id}`).send({ role: 'admin' })).status, 200);
});

test('lifts the staff limit after set-plan pro', async () => {
  const { admin, panelId } = await createTestPanel();
  await addTeamMembers(panelId, 8);

  const { stdout } = await runSetPlan(admin.email.toUpperCase(), 'pro');

  assert.equal(stdout, 'Set the plan of "Studio" to pro\n');
  assert.equal((await postInvite(admin)).status, 201);
});

test('fails set-plan for an address that owns no panel', async () => {
  const { team } = await createTestPanel();

  await assert.rejects(runSetPlan(team.email, 'pro'), {
    code: 1,
    stderr: `No panel is owned by "${team.email}"\n`,
  });
});

test('prints the usage of set-plan for an unknown plan', async () => {
  await assert.rejects(runSetPlan('olga@example.com', 'gold'), { code: 1, stderr: /^Usage: .*<free\|pro>/ });
});
