import { createFakeServices } from '../../../dev/fakes/fakeServices';
import ReleasesTab from '../../src/components/releases/ReleasesTab';
import { runAndSettle } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';

export const MEGABYTE = 1024 ** 2;
export const RELEASES_URL = '/projects/project-1/releases';

export function buildRelease(overrides) {
  return {
    id: 'release-1',
    projectId: 'project-1',
    title: 'Version 1.4',
    note: 'The new checkout',
    files: [{ name: 'Handbook.pdf', url: '/media/handbook', size: 48 * MEGABYTE }],
    links: ['https://staging.example.com/winter'],
    createdAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

export function mockReleases(releases) {
  mockApi.onGet(RELEASES_URL).reply(200, buildPage(releases));
}

export function renderReleasesTab({ releases = [buildRelease()], project, ...options } = {}) {
  mockReleases(releases);
  return renderComponent(<ReleasesTab project={buildProject(project)} />, options);
}

/** Returns services whose next call of `fileTransfer[methodName]` stays pending until it is completed or aborted. */
export function createPendingTransfer(methodName) {
  const services = createFakeServices();
  let transfer;
  jest.spyOn(services.fileTransfer, methodName).mockImplementationOnce(
    (options) =>
      new Promise((resolve, reject) => {
        transfer = { ...options, resolve };
        options.signal.addEventListener('abort', () => reject(new Error('Transfer aborted')));
      }),
  );

  return {
    services,
    isAborted: () => transfer.signal.aborted,
    reportProgress: (percentage) =>
      runAndSettle(() => transfer.onProgress({ loadedBytes: percentage, totalBytes: 100 })),
    completeTransfer: (result) => runAndSettle(() => transfer.resolve(result)),
  };
}
