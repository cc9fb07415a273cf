import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/utils/navigationRef';
import {
  advanceTime,
  emitSocketEvent,
  openSocket,
  runAndSettle,
  setAppState,
  setConnectivity,
} from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { COMMENTS_URL, installFakeCommentServer } from '../messages/fakeCommentServer';
import { listShownTexts, renderThread } from '../messages/threadProbe';

function openRoute(name, params) {
  return runAndSettle(() => navigationRef.navigate(name, params));
}

describe('a cached thread that missed a comment', () => {
  let server;

  beforeEach(async () => {
    server = installFakeCommentServer();
    server.storeComment({ text: 'First' });
    await renderThread();
    server.storeComment({ text: 'Missed' });
    mockApi.onGet(COMMENTS_URL).networkError();
    await openSocket();
  });

  function restoreCommentList() {
    mockApi.onGet(COMMENTS_URL).reply(() => [200, buildPage(server.comments.toReversed())]);
  }

  function emitComment(text) {
    return emitSocketEvent('comment.new', server.storeComment({ text }));
  }

  test('does not list a later comment without the missed one', async () => {
    await emitComment('Later');

    expect(listShownTexts()).toEqual(['First']);
  });

  test('is refetched when a later comment arrives', async () => {
    restoreCommentList();

    await emitComment('Later');

    expect(listShownTexts()).toEqual(['First', 'Missed', 'Later']);
  });

  test('takes comments without a request once it is refetched', async () => {
    restoreCommentList();
    await emitComment('Later');
    mockApi.resetHistory();

    await emitComment('Last');

    expect(listShownTexts()).toContain('Last');
    expect(listRequests('GET', COMMENTS_URL)).toEqual([]);
  });
});

describe.each([
  ['ticket', '/tickets', buildTicket(), ['TicketDetail', { ticketId: 'ticket-1' }]],
  ['project', '/projects', buildProject(), ['ProjectDetail', { projectId: 'project-1' }]],
])('a listed %s that responded with 404', (resource, listUrl, record, route) => {
  let app;

  beforeEach(async () => {
    mockApi.onGet(listUrl).reply(200, buildPage([record]));
    app = await renderApp();
    await openRoute('AllTickets');
    await openRoute(...route);
    mockApi.onGet(listUrl).networkError();
    mockApi.onGet(`${listUrl}/${record.id}`).networkError();
    await setConnectivity('offline');
    await setAppState('background');
  });

  test('stays gone after a refetch fails offline', async () => {
    await setAppState('active');

    expect(screen.getByText(`This ${resource} is gone`)).toBeOnTheScreen();
  });

  test('is not shown from its list after an offline restart', async () => {
    await app.restartApp();

    await openRoute(...route);

    expect(screen.queryByText(/Website/)).toBeNull();
  });
});

describe('a list whose refetch fails with 500', () => {
  const BANNER_TEXT = "Couldn't load the latest changes";

  beforeEach(async () => {
    mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ title: 'Cached' })]));
    await renderApp();
    await openRoute('AllTickets');
    mockApi.onGet('/tickets').reply(500, { code: 'internal_error' });
    await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1' });
    await advanceTime(1000);
  });

  test('shows its cached rows under an error', () => {
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/Cached/)).toBeOnTheScreen();
  });

  test('shows the current rows and no error after Refresh', async () => {
    mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ title: 'Current' })]));

    await pressButton('Refresh');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(screen.getByText(/Current/)).toBeOnTheScreen();
  });

  test('leaves no error behind when it is closed', async () => {
    await pressButton('Back');
    await advanceTime(1000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
