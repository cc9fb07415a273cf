import { screen } from '@testing-library/react-native';
import ProjectEditorScreen from '../../src/screens/projects/ProjectEditorScreen';
import { setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildMember, buildPage, buildPerson, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProject, mockWorkspaces, PROJECT_URL } from './projectFixtures';

const MEMBERS = [
  buildMember(),
  buildMember({ user: buildPerson({ id: 'user-tomasz', name: 'Tomasz Wolski' }) }),
  buildMember({ user: buildPerson({ id: 'user-marek', name: 'Marek Nowak' }), role: 'team' }),
];

beforeEach(() => {
  mockWorkspaces();
  mockApi.onGet('/members').reply(200, buildPage(MEMBERS));
});

async function addClient(name) {
  await pressButton('Choose clients');
  await pressControl('checkbox', name);
  await pressButton('Done');
}

describe('new project', () => {
  beforeEach(async () => {
    mockApi.onPost('/projects').reply(201, buildProject());
    await renderScreen(ProjectEditorScreen);
    await enterText('Name', 'Website');
  });

  test('sends the name, cover, workspace and clients', async () => {
    await pressButton('Cover photo');
    await pressButton(/gallery/);
    await pressButton('Workspace: Clients');
    await pressControl('radio', 'Internal');
    await addClient('Anna Kowalska');

    await pressButton('Create project');

    expect(listRequests('POST', '/projects')[0].body).toEqual({
      name: 'Website',
      coverUrl: expect.stringMatching(/^\/media\//),
      workspaceId: 'workspace-2',
      clientIds: ['user-anna'],
      idempotencyKey: expect.any(String),
    });
  });

  test('opens the created project', async () => {
    await pressButton('Create project');

    expect(getCurrentRoute()).toMatchObject({ name: 'ProjectDetail', params: { projectId: 'project-1' } });
  });

  test('does not offer staff as clients', async () => {
    await pressButton('Choose clients');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('shows the plan limit when the server rejects the project', async () => {
    mockApi.onPost('/projects').reply(403, { code: 'project_limit_reached', limit: 5 });

    await pressButton('Create project');

    expect(screen.getByText(/Your plan allows 5 active projects/)).toBeOnTheScreen();
  });

  test('keeps the form when submitted offline', async () => {
    await setConnectivity('offline');

    await pressButton('Create project');

    expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Website');
  });
});

describe('existing project', () => {
  function renderEditor(projectFields) {
    mockProject(projectFields);
    return renderScreen(ProjectEditorScreen, { params: { projectId: 'project-1' } });
  }

  function getSentChanges() {
    return listRequests('PATCH', PROJECT_URL)[0].body;
  }

  test('sends only the changed fields', async () => {
    await renderEditor({ clientIds: ['user-anna'] });

    await enterText('Name', 'Shop');
    await pressButton('Save');

    expect(getSentChanges()).toEqual({ name: 'Shop', expectedValues: { name: 'Website' } });
  });

  test('closes after a save', async () => {
    await renderEditor();

    await enterText('Name', 'Shop');
    await pressButton('Save');

    expect(getCurrentRoute().name).toBe('Tabs');
  });

  test("lists the project's clients when the member list fails to load", async () => {
    mockApi.onGet('/members').networkError();

    await renderEditor({ clientIds: ['user-anna'], clients: [buildPerson()] });

    expect(screen.getByText('Anna Kowalska')).toBeOnTheScreen();
  });

  test('omits the workspace field when the workspaces fail to load', async () => {
    mockApi.onGet('/workspaces').networkError();

    await renderEditor();

    expect(screen.queryByText('Workspace')).toBeNull();
  });

  test('makes the fields of an archived project read-only', async () => {
    await renderEditor({ archived: true });

    expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('button', { name: /Cover|Choose clients|Invite/ })).toBeNull();
  });

  test('moves an archived project to another workspace', async () => {
    await renderEditor({ archived: true });

    await pressButton('Workspace: Clients');
    await pressControl('radio', 'Internal');
    await pressButton('Save');

    expect(getSentChanges()).toEqual({
      workspaceId: 'workspace-2',
      expectedValues: { workspaceId: 'workspace-1' },
    });
  });

  test('omits the Clients section of an archived project without clients', async () => {
    await renderEditor({ archived: true });

    expect(screen.queryByText('Restore the project to add clients.')).toBeNull();
  });

  test('removes a client from an archived project', async () => {
    await renderEditor({ archived: true, clientIds: ['user-anna', 'user-tomasz'] });

    await pressButton('Remove Anna Kowalska');
    await pressButton('Save');

    expect(getSentChanges()).toEqual({
      clientIds: ['user-tomasz'],
      expectedValues: { clientIds: ['user-anna', 'user-tomasz'] },
    });
  });

  test('deletes a project with unsaved changes without the discard dialog', async () => {
    mockApi.onDelete(PROJECT_URL).reply(204);
    await renderEditor();
    await enterText('Name', 'Shop');

    await pressButton('Delete project');
    await enterText('Type the project name', 'website');
    await pressButton('Delete project');

    expect(listRequests('DELETE', PROJECT_URL)[0].params).toEqual({ confirmName: 'website' });
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});
