import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler, Platform } from 'react-native';
import ProjectsScreen from '../../src/screens/projects/ProjectsScreen';
import { emitSocketEvent, runAndSettle } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildAccount, buildPerson, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProjectLists, mockWorkspaces, WORKSPACES } from './projectFixtures';

const WEBSITE = buildProject({ openCount: 7, doneCount: 24, coverUrl: '/media/cover' });
const HANDBOOK = buildProject({ id: 'project-2', name: 'Handbook', workspaceId: 'workspace-2' });
const OLD_SHOP = buildProject({ id: 'project-3', name: 'Old shop', archived: true });

function renderProjects(options) {
  mockWorkspaces();
  mockProjectLists([WEBSITE, HANDBOOK, OLD_SHOP]);
  return renderScreen(ProjectsScreen, options);
}

test.each([
  ['admin', 'Create your first project'],
  ['team', 'No projects yet'],
  ['client', 'No projects shared with you yet'],
])('shows the empty state of the %s role', async (role, expectedTitle) => {
  await renderScreen(ProjectsScreen, { role });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('mentions the archive when every project is archived', async () => {
  mockProjectLists([OLD_SHOP]);

  await renderScreen(ProjectsScreen);

  expect(screen.getByText('Earlier projects are in the archive.')).toBeOnTheScreen();
});

test('opens the archive from the empty state of a client whose projects are all archived', async () => {
  mockProjectLists([OLD_SHOP]);
  await renderScreen(ProjectsScreen, { role: 'client' });

  await pressButton('Open the archive');

  expect(screen.getByText('Old shop')).toBeOnTheScreen();
});

test('returns to the active projects from an empty archive', async () => {
  mockProjectLists([WEBSITE]);
  await renderScreen(ProjectsScreen);
  await pressControl('switch', 'Archive');

  await pressButton('Show active projects');

  expect(screen.getByText('Website')).toBeOnTheScreen();
});

test.each(['team', 'client'])('shows no management control to the %s role', async (role) => {
  await renderProjects({ role });

  expect(screen.queryByRole('button', { name: /Add project|Manage/ })).toBeNull();
});

test('opens a project from its card', async () => {
  await renderProjects();

  await pressButton('Website, 7 open · 24 done');

  expect(getCurrentRoute()).toMatchObject({ name: 'ProjectDetail', params: { projectId: 'project-1' } });
});

test('uses the Polish plural forms in the counters', async () => {
  await renderProjects({ language: 'pl' });

  expect(screen.getByText('7 otwartych')).toBeOnTheScreen();
  expect(screen.getByText('24 gotowe')).toBeOnTheScreen();
});

test('filters by workspace without a request', async () => {
  await renderProjects();
  mockApi.resetHistory();

  await pressControl('radio', 'Internal');

  expect(screen.getByText('Handbook')).toBeOnTheScreen();
  expect(screen.queryByText('Website')).toBeNull();
  expect(mockApi.history.get).toEqual([]);
});

test('shows all projects after the selected workspace is deleted', async () => {
  await renderProjects();
  await pressControl('radio', 'Internal');

  mockWorkspaces(WORKSPACES.slice(0, 1));
  await emitSocketEvent('resource.changed', { resource: 'workspace', id: 'workspace-2' });

  expect(screen.getByText('Website')).toBeOnTheScreen();
});

test('passes the selected workspace to the editor', async () => {
  await renderProjects();
  await pressControl('radio', 'Internal');

  await pressButton('Add project');

  expect(getCurrentRoute()).toMatchObject({ name: 'ProjectEditor', params: { workspaceId: 'workspace-2' } });
});

test('omits archived projects by default', async () => {
  await renderProjects();

  expect(screen.queryByText('Old shop')).toBeNull();
});

test('lists only archived projects under the Archive toggle', async () => {
  await renderProjects();

  await pressControl('switch', 'Archive');

  expect(screen.getByText('Old shop')).toBeOnTheScreen();
  expect(screen.queryByText('Website')).toBeNull();
});

test('names the workspace as the reason when its filter hides every archived project', async () => {
  await renderProjects();
  await pressControl('switch', 'Archive');

  await pressControl('radio', 'Internal');

  expect(screen.getByText('This workspace has no archived projects.')).toBeOnTheScreen();
});

test('consumes Android back to leave the archive', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderProjects();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('switch', 'Archive');
  platform.restore();
  const handleBackPress = jest.fn(addEventListener.mock.lastCall[1]);

  await runAndSettle(handleBackPress);

  expect(handleBackPress).toHaveReturnedWith(true);
  expect(screen.getByRole('switch', { name: 'Archive' })).not.toBeChecked();
});

test("names a client's only panel without offering a switch", async () => {
  await renderProjects({ role: 'client' });

  expect(screen.getByText('Northline Studio')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Northline Studio' })).toBeNull();
});

test("opens the panel switcher from the panel's name", async () => {
  const panels = ['panel-1', 'panel-2'].flatMap(
    (id) => buildAccount({ role: 'client', panel: { id } }).panels,
  );
  await renderProjects({ account: buildAccount({ role: 'client', panels }) });

  await pressButton('Northline Studio');

  expect(getCurrentRoute().name).toBe('Panels');
});

test("omits the panel's name when the user owns their only panel", async () => {
  await renderProjects();

  expect(screen.queryByText('Northline Studio')).toBeNull();
});

test("omits a client's own avatar from the card", async () => {
  const clients = [buildPerson({ id: 'user-1', name: 'Olga Petrova' }), buildPerson()];
  mockProjectLists([buildProject({ clients })]);

  await renderScreen(ProjectsScreen, { role: 'client' });

  expect(screen.getByText(/^(OP|AK)$/, { includeHiddenElements: true })).toHaveTextContent('AK');
});

test('loads the thumbnail variant of a cover', async () => {
  await renderProjects();

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/\/media\/cover\?variant=thumbnail$/);
});

test("updates a project's counters when one of its tickets changes", async () => {
  await renderProjects();

  mockProjectLists([{ ...WEBSITE, openCount: 8 }, HANDBOOK]);
  await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1', projectId: 'project-1' });

  expect(screen.getByRole('button', { name: 'Website, 8 open · 24 done' })).toBeOnTheScreen();
});

test('loads the workspaces together with the projects on Retry', async () => {
  mockApi.onGet('/projects').reply(500, { code: 'internal_error' });
  mockApi.onGet('/workspaces').reply(500, { code: 'internal_error' });
  await renderScreen(ProjectsScreen);
  mockWorkspaces();
  mockProjectLists([WEBSITE]);

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'Internal' })).toBeOnTheScreen();
});

test('shows cached projects after a restart before any response', async () => {
  const { flushStorage, restartApp } = await renderProjects();
  await flushStorage();
  mockApi.onGet('/projects').reply(createDeferredReply().waitForReply);

  await restartApp();

  expect(screen.getByText('Website')).toBeOnTheScreen();
});
