import { screen } from '@testing-library/react-native';
import MeetingEditorScreen from '../../src/screens/meetings/MeetingEditorScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildPage, buildProject } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockMeeting, renderEditor, renderMeetingEditor, selectOption } from './meetingFixtures';

test.each([
  ['only staff without a project', null, ['Olga Petrova', 'Marek Nowak']],
  ["staff and the project's clients", 'project-1', ['Olga Petrova', 'Marek Nowak', 'Anna Kowalska']],
])('offers %s', async (description, projectId, expectedNames) => {
  await renderEditor({ projectId });

  await pressButton(/^Participants/);

  expect(screen.getAllByRole('checkbox')).toHaveLength(expectedNames.length);
  for (const name of expectedNames) expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
});

test('keeps the organizer among the participants', async () => {
  await renderEditor();

  await pressButton(/^Participants/);

  expect(screen.getByRole('checkbox', { name: 'Olga Petrova', checked: true })).toBeDisabled();
});

test('reports a client who may not join after the project changes', async () => {
  await renderMeetingEditor();
  await pressButton(/^Participants/);
  await pressControl('checkbox', 'Anna Kowalska');
  await pressButton('Done');

  await selectOption('Project', 'Shop');

  expect(screen.getByRole('alert')).toHaveTextContent('Clients can only join meetings of their own projects');
});

test('lists the projects on Retry after their request failed', async () => {
  mockApi.onGet('/projects').reply(503, { code: 'service_unavailable' });
  await renderScreen(MeetingEditorScreen);
  await pressButton('Project');
  mockApi.onGet('/projects').reply(200, buildPage([buildProject()]));

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: 'Website' })).toBeOnTheScreen();
});

test('names a selected project that is archived', async () => {
  const project = buildProject({ id: 'project-3', name: 'Old site', archived: true });
  mockApi.onGet('/projects/project-3').reply(200, project);

  await renderEditor({ projectId: 'project-3' });

  expect(screen.getByRole('button', { name: 'Project' })).toHaveTextContent(/Old site/);
});

describe('an edited meeting whose project and member requests fail', () => {
  beforeEach(async () => {
    mockMeeting();
    for (const url of ['/projects', '/projects/project-1', '/members']) mockApi.onGet(url).networkError();
    await renderScreen(MeetingEditorScreen, { params: { meetingId: 'meeting-1' } });
  });

  test('names its project', () => {
    expect(screen.getByRole('button', { name: 'Project' })).toHaveTextContent(/Website/);
  });

  test('names its participants', () => {
    expect(screen.getByRole('button', { name: 'Participants, Marek Nowak, Olga Petrova' })).toBeOnTheScreen();
  });
});

test("omits the participants for a panel's only member", async () => {
  await renderEditor({}, { account: buildAccount({ hasTeam: false, hasClients: false }) });

  expect(screen.getByText('Project')).toBeVisible();
  expect(screen.queryByText('Participants')).toBeNull();
});

test("chooses a new meeting's project and its only client with one tap", async () => {
  await renderEditor();

  await pressButton('Shop');

  expect(screen.getByText('Also visible to Jan Lis')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Website' })).toBeNull();
});
