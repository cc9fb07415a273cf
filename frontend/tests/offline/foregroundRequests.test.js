import { fireEvent, screen } from '@testing-library/react-native';
import { sendRequest } from '../../src/api/httpClient';
import { signedOut } from '../../src/store/appEvents';
import { navigationRef } from '../../src/utils/navigationRef';
import {
  advanceTime,
  dispatchAndSettle,
  emitAppState,
  openSocket,
  runAndSettle,
} from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';

// The card of a project without a client also needs the invites.
const PROJECT = buildProject({ clientIds: [] });
const ETAG = 'W/"1"';

let store;

function listRequestedUrls() {
  return mockApi.history.map(({ url }) => url).sort();
}

function mockActiveProjects(getReply) {
  mockApi
    .onGet('/projects')
    .reply((request) => (request.params?.archived ? [200, buildPage()] : getReply(request)));
}

async function showTab(tabName) {
  await runAndSettle(() => navigationRef.navigate(tabName));
  await advanceTime();
}

async function returnToForeground() {
  await emitAppState('background');
  mockApi.resetHistory();
  await emitAppState('active');
  await openSocket();
  await advanceTime(5000);
}

beforeEach(async () => {
  mockActiveProjects(({ headers }) =>
    headers['If-None-Match'] === ETAG ? [304] : [200, buildPage([PROJECT]), { etag: ETAG }],
  );
  ({ store } = await renderApp());
  await openSocket();
  for (const tabName of ['Calendar', 'Notifications', 'Settings', 'Projects']) await showTab(tabName);
});

test('requests only the data of the visible screen and one sync, each once', async () => {
  await returnToForeground();

  // The goal is at most 8.
  expect(listRequestedUrls()).toEqual([
    '/invites',
    '/me',
    '/me/meetings',
    '/notifications',
    '/notifications/unread-targets',
    '/projects',
    '/tickets/counts',
    '/workspaces',
  ]);
});

test('refetches a hidden screen when it is first shown', async () => {
  await returnToForeground();
  mockApi.resetHistory();

  for (const tabName of ['Calendar', 'Projects', 'Calendar']) await showTab(tabName);

  expect(listRequestedUrls()).toEqual(['/calendar', '/meeting-proposals']);
});

test('refetches the archive when it is first shown', async () => {
  await returnToForeground();
  mockApi.resetHistory();

  await runAndSettle(() => fireEvent.press(screen.getByRole('switch', { name: 'Archive' })));
  await advanceTime();

  expect(listRequests('GET', '/projects')).toMatchObject([{ params: { archived: true } }]);
});

test('repeats a request that was in flight when the socket opened', async () => {
  const { waitForReply, sendReply } = createDeferredReply();
  mockActiveProjects(waitForReply);
  await returnToForeground();
  await returnToForeground();
  mockActiveProjects(() => [200, buildPage([{ ...PROJECT, name: 'Renamed' }])]);

  await runAndSettle(() => sendReply(200, buildPage([PROJECT])));
  await advanceTime();

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('sends the ETag of a list, and resolves a 304 to its cached body', async () => {
  await returnToForeground();

  const page = await store.dispatch(sendRequest({ url: '/projects' }));

  const activeRequests = listRequests('GET', '/projects').filter(({ params }) => !params?.archived);
  expect(activeRequests.map(({ headers }) => headers['If-None-Match'])).toEqual([ETAG, ETAG]);
  expect(page).toEqual(buildPage([PROJECT]));
});

test('drops the cached responses at sign-out', async () => {
  await dispatchAndSettle(store, signedOut({ userId: 'user-1' }));

  await store.dispatch(sendRequest({ url: '/projects' }));

  expect(listRequests('GET', '/projects').at(-1).headers['If-None-Match']).toBeUndefined();
});
