import { screen } from '@testing-library/react-native';
import ProjectEditorScreen from '../../src/screens/projects/ProjectEditorScreen';
import ProfileScreen from '../../src/screens/settings/ProfileScreen';
import { setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProject } from '../projects/projectFixtures';
import { mockStalledUpload } from './photoFixtures';

async function pickPhoto() {
  await pressButton(/^(Cover|Change) photo$/);
  await pressButton('Choose from gallery');
}

function closeForm() {
  return pressButton(/^(Close|Back)$/);
}

describe.each([
  ['a new project', ProjectEditorScreen, {}],
  ['an existing project', ProjectEditorScreen, { projectId: 'project-1' }],
  ['the profile', ProfileScreen, {}],
])('the form of %s', (description, FormScreen, params) => {
  let services;

  beforeEach(async () => {
    mockProject();
    ({ services } = await renderScreen(FormScreen, { params }));
  });

  test('asks before it closes during an upload', async () => {
    mockStalledUpload(services);
    await pickPhoto();

    await closeForm();

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('asks before it closes after a failed upload', async () => {
    await setConnectivity('offline');
    await pickPhoto();

    await closeForm();

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('closes without a dialog after the upload is cancelled', async () => {
    mockStalledUpload(services);
    await pickPhoto();
    await pressButton(/^Cancel/);

    await closeForm();

    expect(getCurrentRoute().name).toBe('Tabs');
  });
});
