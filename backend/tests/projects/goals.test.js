import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestGoal, DEADLINE, updateTestGoal } from '../helpers/goals.js';
import { shiftInstant } from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { listItems, readBody } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

function listGoals(member, project) {
  return listItems(member, `/projects/${project.id}/goals`);
}

test('returns the created goal', async () => {
  const { admin, project } = await createTestPanel();

  const goal = await createTestGoal(admin, project, { description: ' ' });

  assert.deepEqual(goal, {
    id: goal.id,
    projectId: project.id,
    title: 'Public launch',
    description: null,
    deadline: DEADLINE,
    done: false,
  });
});

test('lists goals by deadline', async () => {
  const { admin, client, project } = await createTestPanel();
  const laterGoal = await createTestGoal(admin, project);
  const earlierGoal = await createTestGoal(admin, project, { deadline: shiftInstant(DEADLINE, -1) });

  assert.deepEqual(await listGoals(client, project), [earlierGoal, laterGoal]);
});

test('stores one goal for a repeated idempotencyKey', async () => {
  const { admin, project } = await createTestPanel();
  const idempotencyKey = randomUUID();
  const goal = await createTestGoal(admin, project, { idempotencyKey });

  await createTestGoal(admin, project, { idempotencyKey });

  assert.deepEqual(await listGoals(admin, project), [goal]);
});

test('lets a team member mark a goal done', async () => {
  const { admin, team, project } = await createTestPanel();
  const goal = await createTestGoal(admin, project);

  assert.deepEqual(await updateTestGoal(team, goal, { done: true }), { ...goal, done: true });
});

for (const [role, fields] of [
  ['team', { done: true, title: 'Beta' }],
  ['client', { done: true }],
]) {
  test(`returns 403 when the role ${role} updates ${Object.keys(fields).join(' and ')}`, async () => {
    const panel = await createTestPanel();
    const goal = await createTestGoal(panel.admin, panel.project);

    const response = await panel[role].patch(`/goals/${goal.id}`).send(fields);

    assert.equal(response.status, 403);
    assert.deepEqual(await listGoals(panel.admin, panel.project), [goal]);
  });
}

test('deletes a goal', async () => {
  const { admin, project } = await createTestPanel();
  const goal = await createTestGoal(admin, project);

  await readBody(admin.delete(`/goals/${goal.id}`));

  assert.deepEqual(await listGoals(admin, project), []);
});

test("publishes each write to the project's client", async () => {
  const { admin, client, project } = await createTestPanel();
  const socket = await connectTestSocket(client);

  const goal = await createTestGoal(admin, project);
  await updateTestGoal(admin, goal, { title: 'Beta' });
  await readBody(admin.delete(`/goals/${goal.id}`));

  const change = { resource: 'goal', id: goal.id, projectId: project.id };
  assert.deepEqual(await socket.readPayloads('resource.changed'), [change, change, change]);
});
