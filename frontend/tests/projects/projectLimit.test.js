import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import ProjectsScreen from '../../src/screens/projects/ProjectsScreen';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProjectLists } from './projectFixtures';

async function pressNewProject({ projectCount, limit }) {
  mockApi.onGet('/panel').reply(200, { limits: { activeProjects: limit } });
  mockProjectLists(range(projectCount).map((index) => buildProject({ id: `project-${index}` })));
  await renderScreen(ProjectsScreen);
  await pressButton('Add project');
}

test('explains the limit and Pro instead of opening the form for a sixth project', async () => {
  await pressNewProject({ projectCount: 5, limit: 5 });
  expect(screen.getByText(/allows 5 active projects.*Pro plan/)).toBeOnTheScreen();

  await pressButton('See plans and usage');

  expect(getCurrentRoute().name).toBe('Plan');
});

test.each([
  { projectCount: 4, limit: 5 },
  { projectCount: 5, limit: null },
])('opens the form with $projectCount projects and the limit $limit', async (options) => {
  await pressNewProject(options);

  expect(getCurrentRoute().name).toBe('ProjectEditor');
});
