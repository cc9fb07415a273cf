import { screen } from '@testing-library/react-native';
import ProjectEditorScreen from '../../src/screens/projects/ProjectEditorScreen';
import ProjectsScreen from '../../src/screens/projects/ProjectsScreen';
import { buildProject, buildWorkspace } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockProjectLists, mockWorkspaces } from '../projects/projectFixtures';

test.each([
  ['Projects', ProjectsScreen],
  ['the project editor', ProjectEditorScreen],
])('omits the only workspace from %s', async (description, ScreenComponent) => {
  mockWorkspaces([buildWorkspace({ name: 'General' })]);
  mockProjectLists([buildProject()]);

  await renderScreen(ScreenComponent);

  expect(screen.queryByText('General')).toBeNull();
});
