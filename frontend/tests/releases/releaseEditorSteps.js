import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';
import { buildRelease, MEGABYTE, RELEASES_URL } from './releaseFixtures';

export function buildDocument(name, size = 8 * MEGABYTE) {
  return { uri: `file:///${name}`, name, mimeType: 'application/zip', size };
}

export async function renderNewRelease(options) {
  mockApi.onPost(RELEASES_URL).reply(201, buildRelease());
  const { services } = await renderScreen(ReleaseEditorScreen, {
    params: { projectId: 'project-1' },
    ...options,
  });
  await enterText('Title', 'Version 2');
  return services;
}

export function pickDocuments(services, documents) {
  services.fileTransfer.setNextDocuments(documents);
  return pressButton('Add files');
}

export function listBodies(method, url) {
  return listRequests(method, url).map((request) => request.body);
}
