import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPanel } from '../helpers/members.js';
import {
  createTestProject,
  createTestWorkspace,
  deleteTestProject,
  listItems,
  readBody,
  updateTestProject,
} from '../helpers/records.js';

async function listNames(member) {
  return (await listItems(member, '/workspaces')).map((workspace) => workspace.name);
}

test('appends a new workspace', async () => {
  const { admin } = await createTestPanel();

  await createTestWorkspace(admin, 'Internal');

  assert.deepEqual(await listNames(admin), ['Clients', 'Internal']);
});

test('renames a workspace', async () => {
  const { admin, project } = await createTestPanel();

  await readBody(admin.patch(`/workspaces/${project.workspaceId}`).send({ name: ' Retainers ' }));

  assert.deepEqual(await listNames(admin), ['Retainers']);
});

for (const [order, expectedNames] of [
  [0, ['Internal', 'Clients', 'Retainers']],
  [2, ['Clients', 'Retainers', 'Internal']],
]) {
  test(`moves a workspace from index 1 to ${order}`, async () => {
    const { admin } = await createTestPanel();
    const workspace = await createTestWorkspace(admin, 'Internal');
    await createTestWorkspace(admin, 'Retainers');

    await readBody(admin.patch(`/workspaces/${workspace.id}`).send({ order }));

    assert.deepEqual(await listNames(admin), expectedNames);
  });
}

test("lists only the workspaces of a client's own projects", async () => {
  const { admin, client } = await createTestPanel();
  const workspace = await createTestWorkspace(admin, 'Internal');

  await createTestProject(admin, { workspaceId: workspace.id });

  assert.deepEqual(await listNames(client), ['Clients']);
});

test('deletes a workspace after its project has moved', async () => {
  const { admin, project } = await createTestPanel();
  const workspace = await createTestWorkspace(admin, 'Internal');
  await updateTestProject(admin, project, { workspaceId: workspace.id });

  await readBody(admin.delete(`/workspaces/${project.workspaceId}`));

  assert.deepEqual(await listNames(admin), ['Internal']);
});

test('refuses to delete a workspace that holds an archived project', async () => {
  const { admin, project } = await createTestPanel();
  await createTestWorkspace(admin, 'Internal');
  await updateTestProject(admin, project, { archived: true });

  const response = await admin.delete(`/workspaces/${project.workspaceId}`);

  assert.deepEqual([response.status, response.body.code], [409, 'workspace_not_empty']);
});

test('keeps one workspace when the last two are deleted concurrently', async () => {
  const { admin, project } = await createTestPanel();
  const workspace = await createTestWorkspace(admin, 'Internal');
  await deleteTestProject(admin, project);

  await Promise.all([project.workspaceId, workspace.id].map((id) => admin.delete(`/workspaces/${id}`)));

  assert.equal((await listNames(admin)).length, 1);
});
