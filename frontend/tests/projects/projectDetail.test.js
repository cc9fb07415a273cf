import { screen } from '@testing-library/react-native';
import ProjectDetailScreen from '../../src/screens/projects/ProjectDetailScreen';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';
import { mockProject, PROJECT_URL } from './projectFixtures';

const ARCHIVED_BANNER = 'Archived and read-only';

function renderDetail({ project, tab, role } = {}) {
  mockProject(project);
  return renderScreen(ProjectDetailScreen, { params: { projectId: 'project-1', tab }, role });
}

test('shows the name and the counters in the header', async () => {
  await renderDetail({ project: { openCount: 7, doneCount: 24 } });

  expect(screen.getByRole('heading', { name: 'Website' })).toBeOnTheScreen();
  expect(screen.getByText('7 open · 24 done')).toBeOnTheScreen();
});

test('opens on the tab of the route', async () => {
  await renderDetail({ tab: 'releases' });

  expect(screen.getByRole('tab', { name: 'Releases' })).toBeSelected();
});

test('does not load an unselected tab', async () => {
  await renderDetail();

  expect(listRequests('GET', `${PROJECT_URL}/goals`)).toHaveLength(0);
});

test('loads a tab when it is selected', async () => {
  await renderDetail();

  await pressControl('tab', 'Goals');

  expect(listRequests('GET', `${PROJECT_URL}/goals`)).toHaveLength(1);
});

test('shows a client no menu in an archived project', async () => {
  await renderDetail({ project: { archived: true }, role: 'client' });

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test.each([
  ['team', 'Plan a meeting'],
  ['client', 'Ask for a call'],
])('offers the role %s no management action', async (role, expectedAction) => {
  await renderDetail({ role });

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /project|Invite/ })).toBeNull();
});

describe('Archive project', () => {
  beforeEach(async () => {
    await renderDetail();
    await pressButton('More actions');
    await pressButton('Archive project');
  });

  test('sends no request before the confirmation', () => {
    expect(listRequests('PATCH', PROJECT_URL)).toEqual([]);
  });

  test('archives the project once confirmed', async () => {
    await pressButton('Archive project');

    expect(screen.getByText(ARCHIVED_BANNER)).toBeOnTheScreen();
  });
});

test.each(['Archive project', 'Delete project'])('"%s" counts the upcoming meetings', async (action) => {
  await renderDetail({ project: { upcomingMeetingCount: 3 } });
  await pressButton('More actions');

  await pressButton(action);

  expect(screen.getByText(/^3 upcoming meetings will be cancelled/)).toBeOnTheScreen();
});

test('restores an archived project from the banner', async () => {
  await renderDetail({ project: { archived: true } });

  await pressButton('Restore');

  expect(screen.queryByText(ARCHIVED_BANNER)).toBeNull();
});

test('shows the plan limit when a restore is rejected', async () => {
  await renderDetail({ project: { archived: true } });
  mockApi.onPatch(PROJECT_URL).reply(403, { code: 'project_limit_reached', limit: 5 });

  await pressButton('Restore');

  expect(screen.getByText(/Your plan allows 5 active projects/)).toBeOnTheScreen();
});

test('shows a client the archived banner without Restore', async () => {
  await renderDetail({ project: { archived: true }, role: 'client' });

  expect(screen.getByText(ARCHIVED_BANNER)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('shows the deleted state when the open project is deleted', async () => {
  await renderDetail();

  mockApi.onGet(PROJECT_URL).reply(404, { code: 'not_found' });
  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

  expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  expect(screen.queryByText('Website')).toBeNull();
});

test('keeps an unsent chat message readable after the project is deleted', async () => {
  await renderDetail({ tab: 'chat' });
  mockApi.onGet(PROJECT_URL).reply(404, { code: 'not_found' });

  await enterText('Message', 'See you on Monday');
  await pressButton('Send');
  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

  expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  expect(screen.getByText('See you on Monday')).toBeOnTheScreen();
});
