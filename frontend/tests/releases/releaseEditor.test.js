import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { SIGNED_IN_ROUTES } from '../../src/navigation/routes';
import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import { setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { buildDocument, listBodies, pickDocuments, renderNewRelease } from './releaseEditorSteps';
import { buildRelease, mockReleases, RELEASES_URL } from './releaseFixtures';

const RELEASE_URL = '/releases/release-1';

async function renderExistingRelease(releases = [buildRelease()]) {
  mockReleases(releases);
  mockApi.onPatch(RELEASE_URL).reply(200, buildRelease());
  const params = { projectId: 'project-1', releaseId: 'release-1' };
  return (await renderScreen(ReleaseEditorScreen, { params })).services;
}

async function addLinks(links) {
  for (const [index, link] of links.entries()) {
    await pressButton('Add link');
    await enterText(`Link ${index + 1}`, link);
  }
}

describe('Publish release', () => {
  beforeEach(async () => {
    const services = await renderNewRelease();
    await pickDocuments(services, [buildDocument('Build.zip'), buildDocument('Fonts.zip')]);
    await addLinks([' example.com ', ' ']);
    await pressButton('Publish release');
  });

  test('sends the uploaded files and the non-blank links', () => {
    expect(listBodies('POST', RELEASES_URL)).toEqual([
      {
        title: 'Version 2',
        note: '',
        files: [{ url: '/media/1' }, { url: '/media/2' }],
        links: ['example.com'],
        idempotencyKey: expect.any(String),
      },
    ]);
  });

  test('closes the editor', () => {
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

test('keeps the form when publishing offline', async () => {
  await renderNewRelease();
  await addLinks(['example.com']);
  await setConnectivity('offline');

  await pressButton('Publish release');

  expect(listBodies('POST', RELEASES_URL)).toEqual([]);
  expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('example.com');
});

test('rejects a javascript: link under its field', async () => {
  await renderNewRelease();
  await addLinks(['javascript:alert(1)']);

  await pressButton('Publish release');

  expect(screen.getByText('Enter a web address, such as example.com')).toBeOnTheScreen();
  expect(listBodies('POST', RELEASES_URL)).toEqual([]);
});

describe('the attachment_required error', () => {
  beforeEach(async () => {
    await renderNewRelease();
    const fields = { files: { code: 'attachment_required' } };
    mockApi.onPost(RELEASES_URL).reply(400, { code: 'invalid_input', fields });
    await pressButton('Publish release');
  });

  test('is shown in the form', () => {
    expect(screen.getByText('Add a file or a link')).toBeOnTheScreen();
  });

  test('is cleared when a link is added', async () => {
    await addLinks(['example.com']);

    expect(screen.queryByText('Add a file or a link')).toBeNull();
  });
});

test('dismisses the keyboard on submit', async () => {
  await renderNewRelease();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Publish release');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('removes the chosen link', async () => {
  await renderNewRelease();
  await addLinks(['first.example', 'second.example', 'third.example']);

  await pressButton('Remove link 2');
  await pressButton('Publish release');

  expect(listBodies('POST', RELEASES_URL)[0].links).toEqual(['first.example', 'third.example']);
});

test('sends only the changed fields of an edit', async () => {
  await renderExistingRelease();

  await enterText('Note', 'Final');
  await pressButton('Save');

  expect(listBodies('PATCH', RELEASE_URL)).toEqual([
    { note: 'Final', expectedValues: { note: 'The new checkout' } },
  ]);
});

test('replaces a file of a release', async () => {
  const services = await renderExistingRelease();

  await pickDocuments(services, [buildDocument('Build.zip')]);
  await pressButton('Remove Handbook.pdf');
  await pressButton('Save');

  expect(listBodies('PATCH', RELEASE_URL)).toEqual([
    { files: [{ url: '/media/1' }], expectedValues: { files: [{ url: '/media/handbook' }] } },
  ]);
});

test('shows no form to a team member', async () => {
  await renderScreen(SIGNED_IN_ROUTES.ReleaseEditor, { params: { projectId: 'project-1' }, role: 'team' });

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('shows the not-found state for a deleted release', async () => {
  await renderExistingRelease([]);

  expect(screen.getByText('This release is gone')).toBeOnTheScreen();
});
