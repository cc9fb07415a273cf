import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sumBy } from 'es-toolkit';
import { api } from '../../src/api/baseApi';
import { cacheRecord } from '../../src/api/cacheUpdates';
import { MAX_CACHE_ENTRY_COUNT } from '../../src/services/offline/offlineCache';
import { CACHE_STORAGE_KEY } from '../../src/store/persistence';
import { advanceTime, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildAccount, buildComment, buildPage, buildTicket } from '../helpers/records';
import { signInAs, signOutUser } from '../helpers/sessionSteps';
import { createTestRuntime } from '../helpers/testRuntime';
import { COMMENTS_URL } from '../messages/fakeCommentServer';
import { listShownTexts, renderThread, sendTexts } from '../messages/threadProbe';

const ANDROID_MAX_ENTRY_BYTES = 2 * 1024 * 1024;

/** Stores a thread in the cache. Every later request for it stays pending. */
async function renderCachedThread() {
  mockApi.onGet(COMMENTS_URL).reply(200, buildPage([buildComment({ text: 'Cached' })]));
  const app = await renderThread();
  await advanceTime(1000);
  mockApi.onGet(COMMENTS_URL).reply(createDeferredReply().waitForReply);
  return app;
}

function listCachedTicketIds(store) {
  return api.util.selectCachedArgsForQuery(store.getState(), 'getTicket');
}

async function loadTicketList(store, filters, options) {
  await store.dispatch(api.endpoints.listTickets.initiate(filters, { subscribe: false, ...options }));
}

describe('stored cache', () => {
  test('shows a cached list at an offline cold start without awaiting a request', async () => {
    const { restartApp } = await renderCachedThread();
    await setConnectivity('offline');

    await restartApp();

    expect(listShownTexts()).toEqual(['Cached']);
  });

  test('keeps a list whose refetch failed for the next start', async () => {
    const firstRun = await renderCachedThread();
    mockApi.onGet(COMMENTS_URL).networkError();
    const secondRun = await firstRun.restartApp();
    await advanceTime(120_000);

    await secondRun.restartApp();

    expect(listShownTexts()).toEqual(['Cached']);
  });

  test.each([
    ['truncated JSON', (snapshot) => snapshot.slice(0, 100)],
    ['entries of a wrong type', (snapshot) => JSON.stringify({ ...JSON.parse(snapshot), entries: 7 })],
    ['another version', (snapshot) => JSON.stringify({ ...JSON.parse(snapshot), version: 0 })],
  ])(
    'starts with the queue and without the cache if the cache has %s',
    async (description, corruptSnapshot) => {
      const { restartApp } = await renderCachedThread();
      await setConnectivity('offline');
      await sendTexts('Unsent');
      await AsyncStorage.setItem(
        CACHE_STORAGE_KEY,
        corruptSnapshot(await AsyncStorage.getItem(CACHE_STORAGE_KEY)),
      );

      await restartApp();

      expect(listShownTexts()).toEqual(['Unsent (pending)']);
    },
  );

  test('deletes the cache to store the queue when storage is full', async () => {
    const { restartApp } = await renderCachedThread();
    await setConnectivity('offline');
    async function setItemUnlessCacheIsStored(key, value) {
      if (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) throw new Error('database or disk is full');
      await AsyncStorage.multiSet([[key, value]]);
    }

    await AsyncStorage.setItem.withImplementation(setItemUnlessCacheIsStored, () => sendTexts('Unsent'));
    await restartApp();

    expect(listShownTexts()).toEqual(['Unsent (pending)']);
  });

  test('deletes the stored cache at sign-out', async () => {
    const { store } = await renderCachedThread();

    await signOutUser(store);
    await advanceTime(2000);

    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
  });

  test('shows a second account nothing that the first has cached', async () => {
    const { store } = await renderCachedThread();
    await signOutUser(store);

    await signInAs(store, buildAccount({ user: { id: 'user-2' } }));

    expect(listShownTexts()).toEqual([]);
  });

  test("ignores a stored cache of another account's membership", async () => {
    const { store, restartApp } = await renderCachedThread();
    const firstAccountSnapshot = await AsyncStorage.getItem(CACHE_STORAGE_KEY);
    await signInAs(store, buildAccount({ user: { id: 'user-2' } }));
    await AsyncStorage.setItem(CACHE_STORAGE_KEY, firstAccountSnapshot);

    await restartApp();

    expect(listShownTexts()).toEqual([]);
  });

  test("stays within Android's size limit for one entry", async () => {
    const { store, flushStorage } = await createTestRuntime();
    for (const index of range(MAX_CACHE_ENTRY_COUNT)) {
      store.dispatch(
        cacheRecord('getTicket', buildTicket({ id: `ticket-${index}`, description: '語'.repeat(5000) })),
      );
    }

    await flushStorage();

    const storedBytes = Buffer.byteLength(await AsyncStorage.getItem(CACHE_STORAGE_KEY));
    expect(storedBytes).toBeGreaterThan(ANDROID_MAX_ENTRY_BYTES / 2);
    expect(storedBytes).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
  });
});

describe('entries without a mounted screen', () => {
  test('stay readable after their tag is invalidated', async () => {
    const { store } = await createTestRuntime();
    store.dispatch(cacheRecord('getTicket', buildTicket()));

    await runAndSettle(() => store.dispatch(api.util.invalidateTags(['Ticket'])));

    expect(listCachedTicketIds(store)).toEqual(['ticket-1']);
  });

  test('are evicted oldest first beyond the entry limit', async () => {
    const { store } = await createTestRuntime();
    const ticketIds = range(MAX_CACHE_ENTRY_COUNT + 2).map((index) => `ticket-${index}`);
    for (const id of ticketIds) {
      store.dispatch(cacheRecord('getTicket', buildTicket({ id })));
      jest.advanceTimersByTime(1);
    }

    await advanceTime(120_000);

    expect(listCachedTicketIds(store)).toEqual(ticketIds.slice(2));
  });

  test('keep only their first page', async () => {
    mockApi.onGet('/tickets').reply(200, buildPage([buildTicket()], 'cursor'));
    const { store } = await createTestRuntime();
    const countCachedItems = () =>
      sumBy(api.endpoints.listTickets.select({})(store.getState()).data.pages, ({ items }) => items.length);
    await loadTicketList(store, {});
    await loadTicketList(store, {}, { direction: 'forward' });
    expect(countCachedItems()).toBe(2);

    await advanceTime(120_000);

    expect(countCachedItems()).toBe(1);
  });

  test('are not kept for a search', async () => {
    const { store } = await createTestRuntime();
    await loadTicketList(store, { search: 'logo' });

    await advanceTime(120_000);

    expect(api.util.selectCachedArgsForQuery(store.getState(), 'listTickets')).toEqual([]);
  });

  test('are not kept for a check of meeting conflicts', async () => {
    const { store } = await createTestRuntime();
    const request = api.endpoints.listMeetingConflicts.initiate({ participantIds: [] }, { subscribe: false });
    await store.dispatch(request).unwrap();

    await advanceTime(120_000);

    expect(api.util.selectCachedArgsForQuery(store.getState(), 'listMeetingConflicts')).toEqual([]);
  });
});
