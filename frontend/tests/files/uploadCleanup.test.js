import { screen } from '@testing-library/react-native';
import ProfileScreen from '../../src/screens/settings/ProfileScreen';
import { sessionExpired, signedOut } from '../../src/store/appEvents';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildComment } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { createTestRuntime } from '../helpers/testRuntime';
import { mockMessageCreation } from '../messages/messageFixtures';
import { buildDocument, pickDocuments, renderNewRelease } from '../releases/releaseEditorSteps';
import { RELEASES_URL } from '../releases/releaseFixtures';
import {
  addGalleryPhoto,
  COMMENTS_URL,
  renderNewTicket,
  renderTicketDetail,
} from '../tickets/ticketFixtures';

async function listDeletedUrls() {
  await advanceTime(2000);
  return mockApi.history.delete.map(({ url }) => url);
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

test('deletes a photo that is removed from a draft', async () => {
  await renderNewTicket();
  await enterText('Title', 'With a photo');
  await addGalleryPhoto();

  await pressButton('Remove photo');

  expect(await listDeletedUrls()).toEqual(['/media/1']);
});

test('deletes the photo of a draft that is discarded after a restart', async () => {
  const { restartApp } = await renderNewTicket();
  await addGalleryPhoto();
  await advanceTime();
  await restartApp();

  await pressButtons('Close', 'Discard');

  expect(await listDeletedUrls()).toEqual(['/media/1']);
});

test('deletes a profile photo that is replaced before it is saved', async () => {
  await renderScreen(ProfileScreen);
  await pressButtons('Change photo', 'Choose from gallery');

  await pressButtons('Change photo', 'Choose from gallery');

  expect(await listDeletedUrls()).toEqual(['/media/1']);
});

test.each([
  [['Remove Build.zip'], ['/media/1']],
  [
    ['Close', 'Discard'],
    ['/media/1', '/media/2'],
  ],
])('deletes the uploads of a release after %j', async (buttonNames, expectedUrls) => {
  await pickDocuments(await renderNewRelease(), [buildDocument('Build.zip'), buildDocument('Fonts.zip')]);

  await pressButtons(...buttonNames);

  expect(await listDeletedUrls()).toEqual(expectedUrls);
});

test('keeps the file of a form that closes while its save is in flight', async () => {
  await pickDocuments(await renderNewRelease(), [buildDocument('Build.zip')]);
  mockApi.onPost(RELEASES_URL).reply(createDeferredReply().waitForReply);
  await pressButton('Publish release');

  screen.unmount();

  expect(await listDeletedUrls()).toEqual([]);
});

describe('a photo in the composer', () => {
  beforeEach(async () => {
    mockMessageCreation(COMMENTS_URL, buildComment);
    await renderTicketDetail();
    await addGalleryPhoto();
  });

  test('is kept with its draft when the screen closes', async () => {
    await pressButton('Back');

    expect(await listDeletedUrls()).toEqual([]);
  });

  test('is kept once it is sent', async () => {
    await pressButtons('Send', 'Back');

    expect(await listDeletedUrls()).toEqual([]);
  });

  test('is kept while its comment waits in the queue', async () => {
    mockApi.onPost(COMMENTS_URL).networkError();
    await setConnectivity('unreachable');

    await pressButtons('Send', 'Back');

    expect(await listDeletedUrls()).toEqual([]);
  });
});

test.each([
  ['deletes', 'at sign-out', signedOut({ userId: 'user-1' }), 1],
  ['keeps', 'for the drafts when the token is revoked', sessionExpired(), 0],
])("%s the pickers' copies %s", async (verb, description, action, expectedCallCount) => {
  const { store, services } = await createTestRuntime();
  const deletePickedFiles = jest.spyOn(services.fileTransfer, 'deletePickedFiles');

  store.dispatch(action);

  expect(deletePickedFiles).toHaveBeenCalledTimes(expectedCallCount);
});
