import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import { pressButton } from '../helpers/interactions';
import { renderScreen } from '../helpers/renderScreen';
import { buildDocument, listBodies, pickDocuments, renderNewRelease } from './releaseEditorSteps';
import { createPendingTransfer, MEGABYTE, RELEASES_URL } from './releaseFixtures';

function listUploadedNames(services) {
  return services.fileTransfer.uploads.map((upload) => upload.file.name);
}

test('rejects a file of one byte over 100 MB before its upload, and uploads the others', async () => {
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

  test('does not publish', () => {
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

test('aborts a running upload when the form is discarded', async () => {
  const { services, isAborted } = createPendingTransfer('uploadFile');
  await renderScreen(ReleaseEditorScreen, { params: { projectId: 'project-1' }, services });
  await pickDocuments(services, [buildDocument('Build.zip')]);

  await pressButton('Close');
  await pressButton('Discard');

  expect(isAborted()).toBe(true);
});
