import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildPerson } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { buildRelease, mockReleases, renderReleasesTab } from './releaseFixtures';

const ANNA_DOWNLOADED = {
  user: buildPerson(),
  fileNames: ['Handbook.pdf', 'Logo.svg'],
  lastDownloadedAt: '2027-01-11T14:12:00+01:00',
};

function buildPendingDownloader(name) {
  return { user: buildPerson({ id: name, name }), fileNames: [], lastDownloadedAt: null };
}

test('shows the title, date, note and file size of a release', async () => {
  await renderReleasesTab({ role: 'client' });

  for (const text of ['Version 1.4', '5 Jan', 'The new checkout', '48 MB']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe.each([
  ['many characters', 'Fixed the checkout. '.repeat(30)],
  ['many lines', 'Fixed the checkout.\n'.repeat(10)],
])('a note with %s', (description, note) => {
  beforeEach(() => renderReleasesTab({ releases: [buildRelease({ note })] }));

  test('is collapsed', () => {
    expect(screen.getByText(/^Fixed the checkout/)).toHaveProp('numberOfLines', 4);
  });

  test('expands on request', async () => {
    await pressButton('Read more');

    expect(screen.getByText(/^Fixed the checkout/).props.numberOfLines).toBeUndefined();
  });
});

test('opens a link in the in-app browser', async () => {
  const { services } = await renderReleasesTab({ role: 'client' });

  await pressControl('link', /staging.example.com/);

  expect(services.systemActions.openedLinks).toEqual(['https://staging.example.com/winter']);
});

test.each([
  ['https://www.example.com/', 'example.com'],
  ['https://bank.example@other.example/pay', 'other.example'],
  ['http://пример.рф:8080?to=a@b.example', 'пример.рф:8080'],
])('shows the link %s as %s', async (link, expectedHost) => {
  await renderReleasesTab({ releases: [buildRelease({ links: [link] })] });

  expect(screen.getByText(expectedHost)).toBeOnTheScreen();
});

test.each([
  ['a client', { role: 'client' }],
  ['a team member', { role: 'team' }],
  ['an admin of an archived project', { project: { archived: true } }],
])('offers %s the download as the only button', async (description, options) => {
  await renderReleasesTab(options);

  expect(screen.getByRole('button')).toHaveAccessibleName('Download Handbook.pdf, 48 MB');
});

test.each([
  ['the empty state', []],
  ['the floating button', [buildRelease()]],
])('opens the editor from %s', async (description, releases) => {
  await renderReleasesTab({ releases });

  await pressButton('New release');

  expect(getCurrentRoute()).toMatchObject({ name: 'ReleaseEditor', params: { projectId: 'project-1' } });
});

test('shows a client an empty state without an action', async () => {
  await renderReleasesTab({ releases: [], role: 'client' });

  expect(screen.getByText('No releases yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('opens the editor of a release from its menu', async () => {
  await renderReleasesTab();

  await pressButton('Actions for Version 1.4');
  await pressButton('Edit release');

  expect(getCurrentRoute().params).toEqual({ projectId: 'project-1', releaseId: 'release-1' });
});

test('sends no deletion before its confirmation', async () => {
  await renderReleasesTab();

  await pressButton('Actions for Version 1.4');
  await pressButton('Delete release');

  expect(listRequests('DELETE', '/releases/release-1')).toEqual([]);
});

test('deletes a release after confirmation', async () => {
  mockApi.onDelete('/releases/release-1').reply(204);
  await renderReleasesTab();
  await pressButton('Actions for Version 1.4');
  await pressButton('Delete release');

  mockReleases([]);
  await pressButton('Delete release');

  expect(await screen.findByText('No releases yet')).toBeOnTheScreen();
});

test('shows who downloaded which files and when', async () => {
  const project = { clients: [ANNA_DOWNLOADED.user] };

  await renderReleasesTab({ project, releases: [buildRelease({ downloaders: [ANNA_DOWNLOADED] })] });

  expect(screen.getByText('Anna Kowalska')).toBeOnTheScreen();
  expect(screen.getByText('Handbook.pdf, Logo.svg')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, 14:12')).toBeOnTheScreen();
});

describe('the count of clients who have downloaded', () => {
  const files = ANNA_DOWNLOADED.fileNames.map((name) => ({ name, url: `/media/${name}`, size: 1 }));
  const tomasz = buildPendingDownloader('Tomasz');
  const project = { clients: [ANNA_DOWNLOADED.user, tomasz.user] };

  function renderDownloaders(downloaders) {
    return renderReleasesTab({
      project,
      releases: [buildRelease({ files, downloaders, hasDownloads: true })],
    });
  }

  test('omits a former client', async () => {
    await renderDownloaders([
      ANNA_DOWNLOADED,
      { ...ANNA_DOWNLOADED, user: buildPerson({ id: 'former' }) },
      tomasz,
    ]);

    expect(screen.getByText('Downloaded by 1 of 2 clients')).toBeOnTheScreen();
    expect(screen.getByText('Former client · Handbook.pdf, Logo.svg')).toBeOnTheScreen();
  });

  test('omits a client who has only some of the files', async () => {
    await renderDownloaders([
      ANNA_DOWNLOADED,
      { ...ANNA_DOWNLOADED, user: tomasz.user, fileNames: ['Logo.svg'] },
    ]);

    expect(screen.getByText('Downloaded by 1 of 2 clients')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 files · Logo.svg')).toBeOnTheScreen();
  });

  test('is not "No downloads yet" after the downloaded files were replaced', async () => {
    await renderDownloaders([tomasz]);

    expect(screen.getByText('No client has all the files yet')).toBeOnTheScreen();
  });
});

test('offers the history of a release that was cached without hasDownloads', async () => {
  await renderReleasesTab({
    releases: [buildRelease({ downloaders: [ANNA_DOWNLOADED], hasDownloads: undefined })],
  });

  expect(screen.getByText('History')).toBeOnTheScreen();
});

test('shows a download that the socket reports', async () => {
  const project = { clients: [ANNA_DOWNLOADED.user] };
  await renderReleasesTab({
    project,
    releases: [buildRelease({ downloaders: [buildPendingDownloader('Anna')] })],
  });
  mockReleases([buildRelease({ downloaders: [ANNA_DOWNLOADED], hasDownloads: true })]);

  await emitSocketEvent('resource.changed', { resource: 'release', id: 'release-1', projectId: 'project-1' });

  expect(await screen.findByText('Downloaded by the client')).toBeOnTheScreen();
});

test('shortens a long file name in its middle', async () => {
  const name = `${'Brand guidelines '.repeat(10)}final v12.pdf`;

  await renderReleasesTab({ releases: [buildRelease({ files: [{ name, url: '/media/1', size: 1 }] })] });

  expect(screen.getByText(/^Brand guidelines.*….*v12\.pdf$/)).not.toHaveProp('numberOfLines');
});

test('shows no downloaders for a release without files', async () => {
  const release = buildRelease({ files: [], downloaders: [buildPendingDownloader('Anna')] });

  await renderReleasesTab({ releases: [release] });

  expect(screen.queryByText('Not yet')).toBeNull();
});

test('expands a long list of clients on request', async () => {
  const downloaders = range(6).map((index) => buildPendingDownloader(`Client ${index}`));
  await renderReleasesTab({ releases: [buildRelease({ downloaders })] });
  expect(screen.getAllByText('Not yet')).toHaveLength(4);

  await pressButton('Show all');

  expect(screen.getAllByText('Not yet')).toHaveLength(6);
});

test('pages through the download history', async () => {
  const download = {
    id: 'download-1',
    user: buildPerson(),
    fileName: 'Logo.svg',
    at: '2027-01-12T09:30:00+01:00',
  };
  mockApi
    .onGet('/releases/release-1/downloads')
    .reply(({ params }) => [
      200,
      params.cursor
        ? buildPage([{ ...download, id: 'download-2', fileName: 'Draft.pdf' }])
        : buildPage([download], 'next'),
    ]);
  await renderReleasesTab({
    releases: [buildRelease({ downloaders: [ANNA_DOWNLOADED], hasDownloads: true })],
  });

  await pressButton('History');
  await pressButton('Load more');

  expect(screen.getByText('Logo.svg')).toBeOnTheScreen();
  expect(screen.getByText('Draft.pdf')).toBeOnTheScreen();
});
