import { screen } from '@testing-library/react-native';
import ProjectDetailScreen from '../../src/screens/projects/ProjectDetailScreen';
import { signedOut } from '../../src/store/appEvents';
import { advanceTime, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildProject } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { API_URL } from '../helpers/testRuntime';
import { buildRelease, createPendingTransfer, mockReleases, renderReleasesTab } from './releaseFixtures';

const DOWNLOAD_BUTTON = 'Download Handbook.pdf, 48 MB';

describe('a download', () => {
  const name = 'Zażółć Отчёт #1.pdf';
  let services;

  beforeEach(async () => {
    const releases = [buildRelease({ files: [{ name, url: '/media/report', size: 10 }] })];
    ({ services } = await renderReleasesTab({ releases, role: 'client' }));
    await pressButton(/^Download/);
  });

  test('requests the file through the release route', () => {
    expect(services.fileTransfer.downloads).toMatchObject([
      { url: `${API_URL}/releases/release-1/files/${encodeURIComponent(name)}` },
    ]);
  });

  test('opens the file under its original name', () => {
    expect(services.fileTransfer.openedFiles).toMatchObject([{ name }]);
  });
});

test('shows the progress of a download', async () => {
  const { services, reportProgress } = createPendingTransfer('downloadFile');
  await renderReleasesTab({ services });
  await pressButton(DOWNLOAD_BUTTON);

  await reportProgress(25);

  expect(screen.getByText('12 MB of 48 MB')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Handbook.pdf' })).toHaveAccessibilityValue({ now: 25 });
});

test('cancels a download', async () => {
  const { services, isAborted } = createPendingTransfer('downloadFile');
  await renderReleasesTab({ services });
  await pressButton(DOWNLOAD_BUTTON);

  await pressButton('Cancel download of Handbook.pdf');

  expect(isAborted()).toBe(true);
  expect(screen.getByRole('button', { name: DOWNLOAD_BUTTON })).toBeOnTheScreen();
});

test('cancels a download at sign-out', async () => {
  const { services, isAborted } = createPendingTransfer('downloadFile');
  const { store } = await renderReleasesTab({ services });
  await pressButton(DOWNLOAD_BUTTON);
  screen.unmount();

  await runAndSettle(() => store.dispatch(signedOut({ userId: 'user-1' })));

  expect(isAborted()).toBe(true);
});

test('continues a download while another tab of the project is shown', async () => {
  const { services, completeTransfer } = createPendingTransfer('downloadFile');
  mockReleases([buildRelease()]);
  mockApi.onGet('/projects/project-1').reply(200, buildProject());
  await renderScreen(ProjectDetailScreen, { services, params: { projectId: 'project-1', tab: 'releases' } });
  await pressButton(DOWNLOAD_BUTTON);
  await pressControl('tab', 'Goals');

  await completeTransfer({ uri: 'file:///Handbook.pdf' });

  expect(services.fileTransfer.openedFiles).toEqual([{ uri: 'file:///Handbook.pdf', name: 'Handbook.pdf' }]);
});

test('retries a download that stalled for 15 s', async () => {
  const { services } = createPendingTransfer('downloadFile');
  await renderReleasesTab({ services });
  await pressButton(DOWNLOAD_BUTTON);
  await advanceTime(15_000);

  await pressButton('Retry download of Handbook.pdf');

  expect(services.fileTransfer.openedFiles).toHaveLength(1);
});

test('starts no download while offline', async () => {
  const { services } = await renderReleasesTab();
  await setConnectivity('offline');

  await pressButton(DOWNLOAD_BUTTON);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(services.fileTransfer.downloads).toEqual([]);
});

test('hides the error of a download when it is retried', async () => {
  const { services } = await renderReleasesTab();
  jest.spyOn(services.fileTransfer, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));
  await pressButton(DOWNLOAD_BUTTON);
  expect(screen.getByText(/couldn't be downloaded/)).toBeOnTheScreen();

  await pressButton('Retry download of Handbook.pdf');

  expect(screen.queryByText(/couldn't be downloaded/)).toBeNull();
});

test('says that a file no longer exists if it was deleted before its download', async () => {
  const { services } = await renderReleasesTab();
  jest.spyOn(services.fileTransfer, 'downloadFile').mockResolvedValue(null);

  await pressButton(DOWNLOAD_BUTTON);

  expect(screen.getByText(/^This no longer exists/)).toBeOnTheScreen();
});

describe('a downloaded file', () => {
  async function downloadOnPlatform(platform) {
    const { services } = await renderReleasesTab();
    services.fileTransfer.setPlatform(platform);
    await pressButton(DOWNLOAD_BUTTON);
    return services.fileTransfer;
  }

  test('opens again without a second download', async () => {
    const { downloads, openedFiles } = await downloadOnPlatform('ios');

    await pressButton('Open Handbook.pdf');

    expect([downloads.length, openedFiles.length]).toEqual([1, 2]);
  });

  test.each([
    ['ios', 'Save or share', 'sharedFiles'],
    ['android', 'Share', 'sharedFiles'],
    ['android', 'Save to a folder', 'savedFiles'],
  ])('on %s offers %s', async (platform, buttonName, listName) => {
    const fileTransfer = await downloadOnPlatform(platform);

    await pressButton('Save or share Handbook.pdf');
    await pressButton(buttonName);

    expect(fileTransfer[listName]).toMatchObject([{ name: 'Handbook.pdf' }]);
  });

  test('is downloaded again after the system has purged the cache', async () => {
    const fileTransfer = await downloadOnPlatform('ios');
    await fileTransfer.deleteDownloads();

    await pressButton('Open Handbook.pdf');

    expect(fileTransfer.downloads).toHaveLength(2);
  });
});
