import { screen } from '@testing-library/react-native';
import WorkspacesScreen from '../../src/screens/workspaces/WorkspacesScreen';
import { setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildProject, buildWorkspace } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockProjectLists, mockWorkspaces } from '../projects/projectFixtures';

const INTERNAL_URL = '/workspaces/workspace-2';

function renderWorkspaces(workspaces) {
  mockWorkspaces(workspaces);
  return renderScreen(WorkspacesScreen);
}

function listWorkspaceNames() {
  return screen.getAllByText(/^(Clients|Internal)$/).map(({ props }) => props.children);
}

test('counts the active and archived projects of a workspace', async () => {
  mockProjectLists([buildProject(), buildProject({ id: 'project-2', archived: true })]);

  await renderWorkspaces();

  expect(screen.getByRole('button', { name: 'Clients' })).toHaveTextContent(/1 project · 1 archived/);
});

test('shows no project count when the projects fail to load', async () => {
  mockApi.onGet('/projects').networkError();

  await renderWorkspaces();

  expect(screen.queryAllByText('0 projects')).toEqual([]);
});

describe('saving a new workspace', () => {
  beforeEach(async () => {
    mockApi.onPost('/workspaces').reply(201, buildWorkspace());
    await renderWorkspaces();
    await pressButton('New workspace');
    await enterText('Name', 'Retainers');
    await pressButton('Save');
  });

  test('sends its name', () => {
    expect(listRequests('POST', '/workspaces')[0].body).toEqual({
      name: 'Retainers',
      idempotencyKey: expect.any(String),
    });
  });

  test('closes the form', () => {
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

test('renames a workspace', async () => {
  mockApi.onPatch(INTERNAL_URL).reply(200, buildWorkspace());
  await renderWorkspaces();

  await pressButton('Internal');
  await pressButton('Rename');
  await enterText('Name', 'Studio');
  await pressButton('Save');

  expect(listRequests('PATCH', INTERNAL_URL)[0].body).toEqual({ name: 'Studio' });
});

test('shows the new order before the response', async () => {
  mockApi.onPatch(INTERNAL_URL).reply(createDeferredReply().waitForReply);
  await renderWorkspaces();

  await pressButton('Reorder');
  await pressButton('Move Internal up');

  expect(listWorkspaceNames()).toEqual(['Internal', 'Clients']);
  expect(listRequests('PATCH', INTERNAL_URL)[0].body).toEqual({ order: 0 });
});

test('reverts the order when the move fails', async () => {
  await renderWorkspaces();
  mockApi.onGet('/workspaces').networkError();
  await setConnectivity('offline');

  await pressButton('Reorder');
  await pressButton('Move Clients down');

  expect(listWorkspaceNames()).toEqual(['Clients', 'Internal']);
});

test('sends no deletion before its confirmation', async () => {
  await renderWorkspaces();

  await pressButton('Internal');
  await pressButton('Delete');

  expect(listRequests('DELETE', INTERNAL_URL)).toEqual([]);
});

test('deletes an empty workspace after confirmation', async () => {
  mockApi.onDelete(INTERNAL_URL).reply(204);
  await renderWorkspaces();

  await pressButton('Internal');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(listRequests('DELETE', INTERNAL_URL)).toHaveLength(1);
});

test('disables deletion of a workspace that contains an archived project', async () => {
  mockProjectLists([buildProject({ archived: true })]);
  await renderWorkspaces();

  await pressButton('Clients');

  expect(screen.getByRole('button', { name: /Move or delete the projects/ })).toBeDisabled();
});

test('disables deletion of the last workspace', async () => {
  await renderWorkspaces([buildWorkspace()]);

  await pressButton('Clients');

  expect(screen.getByRole('button', { name: 'You need at least one workspace' })).toBeDisabled();
});
