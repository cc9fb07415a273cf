import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState } from 'react-native';
import { api } from '../../src/api/baseApi';
import { selectIsSignedIn } from '../../src/store/auth/session.slice';
import {
  advanceTime,
  closeSocket,
  emitSocketEvent,
  openSocket,
  runAndSettle,
  setAppState,
  setConnectivity,
} from '../helpers/deviceEvents';
import { getActiveSocket } from '../helpers/fakeWebSocket';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildComment, buildTicket } from '../helpers/records';
import { signOutUser } from '../helpers/sessionSteps';
import { TEST_TOKEN } from '../helpers/testRuntime';
import { COMMENTS_URL, installFakeCommentServer } from '../messages/fakeCommentServer';
import { getThread, listShownTexts, renderThread } from '../messages/threadProbe';

let server;

beforeEach(() => {
  server = installFakeCommentServer();
  server.storeComment({ text: 'First' });
});

describe('socket', () => {
  function expectSocketReplaced(previousSocket) {
    expect(getActiveSocket()).toBeDefined();
    expect(getActiveSocket()).not.toBe(previousSocket);
  }

  test('connects with the token', async () => {
    await renderThread();

    expect(getActiveSocket().url).toBe(`wss://kwitek.test/ws?token=${TEST_TOKEN}`);
  });

  test('reconnects after a delay and refetches missed comments', async () => {
    await renderThread();
    await closeSocket();
    expect(getActiveSocket()).toBeUndefined();
    server.storeComment({ text: 'Missed' });

    await advanceTime(3000);
    await openSocket();

    expect(listShownTexts()).toEqual(['First', 'Missed']);
  });

  test('is replaced when the app returns to the foreground', async () => {
    await renderThread();
    const previousSocket = getActiveSocket();
    await setAppState('background');

    await setAppState('active');

    expectSocketReplaced(previousSocket);
  });

  test('refetches missed comments when the app returns to the foreground', async () => {
    await renderThread();
    await setAppState('background');
    server.storeComment({ text: 'Missed' });

    await setAppState('active');

    expect(listShownTexts()).toEqual(['First', 'Missed']);
  });

  test('is replaced when an app that started in the background is opened', async () => {
    AppState.currentState = 'background';
    await renderThread();
    const previousSocket = getActiveSocket();

    await setAppState('active');

    expectSocketReplaced(previousSocket);
  });

  test('is replaced when the phone moves from Wi-Fi to cellular without going offline', async () => {
    await renderThread();
    const previousSocket = getActiveSocket();

    await setConnectivity('cellular');

    expectSocketReplaced(previousSocket);
  });

  test('is kept while a system prompt makes the app inactive', async () => {
    await renderThread();
    const previousSocket = getActiveSocket();

    await setAppState('inactive');
    await setAppState('active');

    expect(getActiveSocket()).toBe(previousSocket);
  });

  test('stays closed while offline', async () => {
    await renderThread();

    await setConnectivity('offline');
    await advanceTime(5000);

    expect(getActiveSocket()).toBeUndefined();
  });

  test('stays closed after sign-out', async () => {
    const { store } = await renderThread();

    await signOutUser(store);
    await advanceTime(5000);

    expect(getActiveSocket()).toBeUndefined();
  });

  test('ends the session on close code 4401', async () => {
    const { store } = await renderThread();

    await closeSocket(4401);

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('events', () => {
  test('adds an arriving comment without a refetch of the thread', async () => {
    await renderThread();

    await emitSocketEvent('comment.new', server.storeComment({ text: 'Second' }));

    expect(listShownTexts()).toEqual(['First', 'Second']);
    expect(listRequests('GET', COMMENTS_URL)).toHaveLength(1);
  });

  test('adds an arriving chat message', async () => {
    await renderThread({ threadType: 'chat' });

    await emitSocketEvent('chat.message', buildChatMessage({ text: 'Hello' }));

    expect(listShownTexts()).toEqual(['Hello']);
  });

  test('ignores a comment of another ticket', async () => {
    await renderThread();

    await emitSocketEvent('comment.new', buildComment({ ticketId: 'ticket-2' }));

    expect(listShownTexts()).toEqual(['First']);
  });

  test('keeps the identity of the other records when a comment arrives', async () => {
    await renderThread();
    const [firstComment] = getThread().messages;

    await emitSocketEvent('comment.new', server.storeComment({ text: 'Second' }));

    expect(getThread().messages[1]).toBe(firstComment);
  });

  test('orders comments by creation time when their events arrive out of order', async () => {
    await renderThread();
    const secondComment = server.storeComment({ text: 'Second' });

    await emitSocketEvent('comment.new', server.storeComment({ text: 'Third' }));
    await emitSocketEvent('comment.new', secondComment);

    expect(listShownTexts()).toEqual(['First', 'Second', 'Third']);
  });

  test('keeps a comment that arrives while an older response is in flight', async () => {
    server.readLatencyMs = 2000;
    await renderThread();

    await emitSocketEvent('comment.new', server.storeComment({ text: 'Second' }));
    await advanceTime(2000);

    expect(listShownTexts()).toEqual(['First', 'Second']);
  });

  test.each([0, 10, 50])('refetches a list 1 to 3 times for 100 events %i ms apart', async (intervalMs) => {
    const { store } = await renderThread();
    await runAndSettle(() => store.dispatch(api.endpoints.listTickets.initiate({})));
    mockApi.resetHistory();

    for (const index of range(100)) {
      const frame = { event: 'ticket.status', payload: buildTicket({ id: `ticket-${index}` }) };
      await act(async () => getActiveSocket().emitFrame(frame));
      await advanceTime(intervalMs);
    }
    await advanceTime();

    expect([1, 2, 3]).toContain(listRequests('GET', '/tickets').length);
  });
});
