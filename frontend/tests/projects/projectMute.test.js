import { screen } from '@testing-library/react-native';
import ProjectDetailScreen from '../../src/screens/projects/ProjectDetailScreen';
import ProjectsScreen from '../../src/screens/projects/ProjectsScreen';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockProject, mockProjectLists, mockWorkspaces, PROJECT_URL } from './projectFixtures';

async function openMenu({ isMuted, role }) {
  mockProject({ isMuted });
  mockApi.onPatch(`${PROJECT_URL}/notification-settings`).reply(({ data }) => {
    mockProject(JSON.parse(data));
    return [200, buildProject(JSON.parse(data))];
  });
  await renderScreen(ProjectDetailScreen, { params: { projectId: 'project-1' }, role });
  await pressButton('More actions');
}

test.each(['team', 'client'])('Mute marks the header for the role %s', async (role) => {
  await openMenu({ isMuted: false, role });

  await pressButton(/^Mute/);

  expect(screen.getByText(/^Muted · /)).toBeOnTheScreen();
});

test('Unmute removes the mark', async () => {
  await openMenu({ isMuted: true });

  await pressButton('Unmute');

  expect(screen.queryByText(/^Muted · /)).toBeNull();
});

test('the card of a muted project is labelled Muted', async () => {
  mockWorkspaces();
  mockProjectLists([buildProject({ isMuted: true })]);

  await renderScreen(ProjectsScreen);

  expect(screen.getByRole('button', { name: /^Website, Muted/ })).toBeOnTheScreen();
});
