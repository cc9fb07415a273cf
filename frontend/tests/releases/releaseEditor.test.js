import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import releaseRoutes from '../../src/navigation/routes/release.routes';
import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import { setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { buildRelease, createPendingTransfer, MEGABYTE, mockReleases, RELEASES_URL } from './releaseFixtures';

const RELEASE_URL = '/releases/release-1';

function buildDocument(name, size = 8 * MEGABYTE) {
  return { uri: `file:///${name}`, name, mimeType: 'application/zip', size };
}

async function renderNewRelease(options) {
  mockApi.onPost(RELEASES_URL).reply(201, buildRelease());
  const { services } = await renderScreen(ReleaseEditorScreen, {
    params: { projectId: 'project-1' },
    ...options,
  });
  await enterText('Title', 'Version 2');
  return services;
}

async function renderExistingRelease(releases = [buildRelease()]) {
  mockReleases(releases);
  mockApi.onPatch(RELEASE_URL).reply(200, buildRelease());
  const params = { projectId: 'project-1', releaseId: 'release-1' };
  return (await renderScreen(ReleaseEditorScreen, { params })).services;
}

function pickDocuments(services, documents) {
  services.fileTransfer.setNextDocuments(documents);
  return pressButton('Add files');
}

async function addLinks(links) {
  for (const [index, link] of links.entries()) {
    await pressButton('Add link');
    await enterText(`Link ${index + 1}`, link);
  }
}

function listBodies(method, url) {
  return listRequests(method, url).map((request) => request.body);
}

function listUploadedNames(services) {
  return services.fileTransfer.uploads.map((upload) => upload.file.name);
}

test('publishes uploaded files and non-blank links, then closes', async () => {
  const services = await renderNewRelease();
  await pickDocuments(services, [buildDocument('Build.zip'), buildDocument('Fonts.zip')]);
  await addLinks([' example.com ', ' ']);

  await pressButton('Publish release');

  expect(listBodies('POST', RELEASES_URL)).toEqual([
    {
      title: 'Version 2',
      note: '',
      files: [{ url: '/media/1' }, { url: '/media/2' }],
      links: ['example.com'],
      idempotencyKey: expect.any(String),
    },
  ]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('refuses a file of one byte over 100 MB before its upload, and uploads the others', async () => {
  const services = await renderNewRelease();

  await pickDocuments(services, [
    buildDocument('Film.mov', 100 * MEGABYTE + 1),
    buildDocument('Build.zip', 100 * MEGABYTE),
  ]);

  expect(screen.getByText('“Film.mov” is over 100 MB. Share it as a link instead.')).toBeOnTheScreen();
  expect(listUploadedNames(services)).toEqual(['Build.zip']);
});

test('uploads at most 20 files', async () => {
  const services = await renderNewRelease();

  await pickDocuments(
    services,
    range(22).map((index) => buildDocument(`${index}.zip`)),
  );

  expect(screen.getByText('A release holds up to 20 files, so the rest were not added.')).toBeOnTheScreen();
  expect(listUploadedNames(services)).toHaveLength(20);
});

test('shows the progress of an upload', async () => {
  const { services, reportProgress } = createPendingTransfer('uploadFile');
  await renderNewRelease({ services });
  await pickDocuments(services, [buildDocument('Build.zip')]);

  await reportProgress(50);

  expect(screen.getByText('4 MB of 8 MB')).toBeOnTheScreen();
});

test('does not publish during an upload', async () => {
  const { services } = createPendingTransfer('uploadFile');
  await renderNewRelease({ services });
  await pickDocuments(services, [buildDocument('Build.zip')]);

  await pressButton('Publish release');

  expect(screen.getByText(/still uploading/)).toBeOnTheScreen();
  expect(listBodies('POST', RELEASES_URL)).toEqual([]);
});

test('cancels one upload and continues with the next', async () => {
  const { services, isAborted } = createPendingTransfer('uploadFile');
  await renderNewRelease({ services });
  await pickDocuments(services, [buildDocument('Build.zip'), buildDocument('Fonts.zip')]);

  await pressButton('Cancel upload of Build.zip');

  expect(isAborted()).toBe(true);
  expect(screen.queryByText('Build.zip')).toBeNull();
  expect(screen.getByRole('button', { name: 'Remove Fonts.zip' })).toBeOnTheScreen();
});

describe('after a failed upload', () => {
  beforeEach(async () => {
    const services = await renderNewRelease();
    jest.spyOn(services.fileTransfer, 'uploadFile').mockRejectedValueOnce(new Error('Connection lost'));
    await pickDocuments(services, [buildDocument('Build.zip')]);
    await pressButton('Publish release');
  });

  test('refuses to publish', () => {
    expect(screen.getByText('A file was not uploaded. Retry or remove it.')).toBeOnTheScreen();
    expect(listBodies('POST', RELEASES_URL)).toEqual([]);
  });

  test('publishes the kept draft after a retry', async () => {
    await pressButton('Retry upload of Build.zip');
    await pressButton('Publish release');

    expect(listBodies('POST', RELEASES_URL)).toMatchObject([
      { title: 'Version 2', files: [{ url: '/media/1' }] },
    ]);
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

test('refuses a javascript: link under its field', async () => {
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

  expect(listBodies('PATCH', RELEASE_URL)).toEqual([{ note: 'Final' }]);
});

test('replaces a file of a release', async () => {
  const services = await renderExistingRelease();

  await pickDocuments(services, [buildDocument('Build.zip')]);
  await pressButton('Remove Handbook.pdf');
  await pressButton('Save');

  expect(listBodies('PATCH', RELEASE_URL)).toEqual([{ files: [{ url: '/media/1' }] }]);
});

test('aborts a running upload when the form is discarded', async () => {
  const { services, isAborted } = createPendingTransfer('uploadFile');
  await renderScreen(ReleaseEditorScreen, { params: { projectId: 'project-1' }, services });
  await pickDocuments(services, [buildDocument('Build.zip')]);

  await pressButton('Close');
  await pressButton('Discard');

  expect(isAborted()).toBe(true);
});

test('shows no form to a team member', async () => {
  await renderScreen(releaseRoutes.ReleaseEditor, { params: { projectId: 'project-1' }, role: 'team' });

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('shows the not-found state for a deleted release', async () => {
  await renderExistingRelease([]);

  expect(screen.getByText('This release was deleted')).toBeOnTheScreen();
});
