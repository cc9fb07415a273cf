import Toast from 'react-native-toast-message';
import { selectUnsentCount } from '../../src/store/messages/unsent.selectors';
import { advanceTime, emitSocketEvent, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { signInAs, signOutUser } from '../helpers/sessionSteps';
import { COMMENT_URL_PATTERN, COMMENTS_URL, installFakeCommentServer } from './fakeCommentServer';
import { getThread, listShownTexts, renderThread, sendTexts } from './threadProbe';

let server;
let app;

function discardNewestMessage() {
  return runAndSettle(() => getThread().discardMessage(getThread().messages[0].id));
}

function expectDeletedEverywhere() {
  expect(server.listTexts()).toEqual([]);
  expect(listShownTexts()).toEqual([]);
  expect(app.store.getState().offlineQueue.messages).toEqual([]);
}

beforeEach(async () => {
  server = installFakeCommentServer();
  app = await renderThread();
});

test('never sends a comment that is discarded offline', async () => {
  await setConnectivity('offline');
  await sendTexts('Mistake');
  await discardNewestMessage();

  await setConnectivity('online');

  expect(listRequests('POST', COMMENTS_URL)).toEqual([]);
  expectDeletedEverywhere();
});

describe('a comment discarded while its request is in flight', () => {
  beforeEach(async () => {
    server.writeLatencyMs = 5000;
    await sendTexts('Mistake');
    await discardNewestMessage();
  });

  test('is deleted after the response', async () => {
    await advanceTime(5000);

    expectDeletedEverywhere();
  });

  test('stays hidden when its socket event arrives, and is then deleted', async () => {
    await emitSocketEvent('comment.new', server.comments[0]);
    expect(listShownTexts()).toEqual([]);

    await advanceTime(5000);

    expectDeletedEverywhere();
  });
});

describe('a comment discarded offline after a lost response', () => {
  beforeEach(async () => {
    server.faults.push('lostResponse');
    await sendTexts('Mistake');
    await setConnectivity('offline');
    await discardNewestMessage();
  });

  test('is not counted as unsent', () => {
    expect(selectUnsentCount(app.store.getState())).toBe(0);
  });

  test('is deleted after a restart, without being sent again', async () => {
    app = await app.restartApp();

    await setConnectivity('online');

    expectDeletedEverywhere();
    expect(listRequests('POST', COMMENTS_URL)).toHaveLength(1);
  });

  test('is deleted at the next sign-in after a sign-out', async () => {
    await signOutUser(app.store);
    await setConnectivity('online');

    await signInAs(app.store, buildAccount());

    expectDeletedEverywhere();
  });

  test('is shown again, with the reason, if the server refuses the deletion', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    mockApi.onDelete(COMMENT_URL_PATTERN).reply(409, { code: 'project_archived' });

    await setConnectivity('online');

    expect(listShownTexts()).toEqual(['Mistake']);
    expect(showToast.mock.lastCall[0].text1).toBe(
      "Your message was already delivered and couldn't be deleted.\nThis project is archived and read-only",
    );
  });
});
