import { selectUnsentCount } from '../../src/store/messages/unsent.selectors';
import {
  advanceTime,
  emitSocketEvent,
  openSocket,
  runAndSettle,
  setConnectivity,
} from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildComment } from '../helpers/records';
import { signInAs, signOutUser, switchToPanel } from '../helpers/sessionSteps';
import { COMMENTS_URL, installFakeCommentServer } from './fakeCommentServer';
import { getThread, listShownTexts, renderThread, sendTexts } from './threadProbe';

let server;

beforeEach(() => {
  server = installFakeCommentServer();
});

describe('delivery', () => {
  test('shows a comment as pending before the response', async () => {
    mockApi.onPost(COMMENTS_URL).reply(createDeferredReply().waitForReply);
    await renderThread();

    await sendTexts('Hello');

    expect(listShownTexts()).toEqual(['Hello (pending)']);
  });

  test('stores a comment once when its response is lost', async () => {
    server.faults.push('lostResponse');
    await renderThread();

    await sendTexts('Hello');
    await advanceTime(1000);

    expect(listRequests('POST', COMMENTS_URL)).toHaveLength(2);
    expect(server.listTexts()).toEqual(['Hello']);
    expect(listShownTexts()).toEqual(['Hello']);
  });

  test('shows a comment once when a refetch lists it before its retry', async () => {
    server.faults.push('lostResponse', 'lostRequest');
    await renderThread();
    await sendTexts('Hello');

    await openSocket();

    expect(listShownTexts()).toEqual(['Hello']);
  });

  test('delivers three comments queued offline in order after a restart', async () => {
    const { restartApp } = await renderThread();
    await setConnectivity('offline');
    await sendTexts('First', 'Second', 'Third');
    await restartApp();
    expect(listShownTexts()).toEqual(['First (pending)', 'Second (pending)', 'Third (pending)']);

    await setConnectivity('online');

    expect(server.listTexts()).toEqual(['First', 'Second', 'Third']);
    expect(listShownTexts()).toEqual(['First', 'Second', 'Third']);
  });

  test('keeps an internal note internal across a restart', async () => {
    const { restartApp } = await renderThread();
    await setConnectivity('offline');
    await runAndSettle(() => getThread().sendMessage({ text: 'Note', isInternal: true }));
    await restartApp();

    await setConnectivity('online');

    expect(server.comments).toMatchObject([{ text: 'Note', isInternal: true }]);
  });

  test('treats the socket event of a comment as its acknowledgement', async () => {
    mockApi.onPost(COMMENTS_URL).reply(createDeferredReply().waitForReply);
    const { store } = await renderThread();
    await sendTexts('Hello');

    await emitSocketEvent('comment.new', buildComment(listRequests('POST', COMMENTS_URL)[0].body));

    expect(listShownTexts()).toEqual(['Hello']);
    expect(selectUnsentCount(store.getState())).toBe(0);
  });

  test('loads a thread whose first load failed once its comment is delivered', async () => {
    mockApi.onGet(COMMENTS_URL).networkError();
    await renderThread();
    installFakeCommentServer();

    await sendTexts('Hello');

    expect(listShownTexts()).toEqual(['Hello']);
  });

  test.each([
    [429, { code: 'rate_limited' }],
    [500, { code: 'internal_error' }],
    [502, '<html>Bad Gateway</html>'],
    [200, '<html>Sign in to the hotel network</html>'],
  ])('keeps a comment pending, ahead of the next, after status %i with %j', async (status, body) => {
    mockApi.onPost(COMMENTS_URL).reply(status, body);
    await renderThread();

    await sendTexts('First', 'Second');

    expect(listShownTexts()).toEqual(['First (pending)', 'Second (pending)']);
    expect(listRequests('POST', COMMENTS_URL)).toMatchObject([{ body: { text: 'First' } }]);
  });

  test('doubles the delay between attempts', async () => {
    mockApi.onPost(COMMENTS_URL).networkError();
    await renderThread();
    await sendTexts('Hello');

    await advanceTime(1000 + 2000 + 4000);

    expect(listRequests('POST', COMMENTS_URL)).toHaveLength(4);
  });
});

describe('accounts', () => {
  async function queueCommentWithRevokedToken() {
    const { store } = await renderThread();
    mockApi.onPost(COMMENTS_URL).reply(401, { code: 'unauthenticated' });
    await sendTexts('Hello');
    server = installFakeCommentServer();
    return store;
  }

  test('sends the queue of a revoked token at the next sign-in of the same account', async () => {
    const store = await queueCommentWithRevokedToken();

    await signInAs(store, buildAccount());

    expect(server.listTexts()).toEqual(['Hello']);
  });

  test('neither shows nor sends the queue of another account', async () => {
    const store = await queueCommentWithRevokedToken();

    await signInAs(store, buildAccount({ user: { id: 'user-2' } }));
    await advanceTime(60_000);

    expect(listShownTexts()).toEqual([]);
    expect(server.listTexts()).toEqual([]);
  });

  test("pauses a panel's queue until the user switches back to it", async () => {
    server.faults.push('lostRequest');
    const { store } = await renderThread();
    await sendTexts('Hello');
    await switchToPanel(store, buildAccount({ panel: { id: 'panel-2' } }));
    await advanceTime(60_000);
    expect(server.listTexts()).toEqual([]);

    await switchToPanel(store, buildAccount());

    expect(server.listTexts()).toEqual(['Hello']);
  });

  test('discards the queue at sign-out', async () => {
    server.faults.push('lostRequest');
    const { store } = await renderThread();
    await sendTexts('Hello');

    await signOutUser(store);
    await signInAs(store, buildAccount());

    expect(listShownTexts()).toEqual([]);
  });
});
