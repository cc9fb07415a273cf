import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheRecord } from '../../src/api/cacheUpdates';
import { SOCKET_WAIT_TIMEOUT_MS } from '../../src/services/offline/realtime.listeners';
import { runBackgroundTask } from '../../src/services/backgroundRun';
import {
  appForegrounded,
  appStarted,
  connectionRestored,
  meetingsChanged,
  socketEventReceived,
} from '../../src/store/appEvents';
import { advanceTime, dispatchAndSettle, runAndSettle } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildTicket } from '../helpers/records';
import { createTestRuntime } from '../helpers/testRuntime';
import { buildMeeting, createSyncedPhone, mockMeetings, MOVED_INTERVAL } from './syncFixtures';

describe('sync triggers', () => {
  test.each([
    appStarted(),
    appForegrounded(),
    connectionRestored(),
    meetingsChanged(),
    socketEventReceived({ event: 'resource.changed', payload: { resource: 'meeting', id: 'meeting-1' } }),
  ])('syncs after $type', async (action) => {
    const { store, listEvents } = await createSyncedPhone();
    mockMeetings([buildMeeting(MOVED_INTERVAL)]);

    await dispatchAndSettle(store, action);
    await advanceTime(SOCKET_WAIT_TIMEOUT_MS);

    expect(listEvents()).toMatchObject([{ startDate: MOVED_INTERVAL.startAt }]);
  });

  test('coalesces the triggers during a run into one more request', async () => {
    const { store } = await createSyncedPhone();
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onGet('/me/meetings').reply(waitForReply);
    mockApi.resetHistory();
    await dispatchAndSettle(store, meetingsChanged());

    await dispatchAndSettle(store, meetingsChanged());
    await dispatchAndSettle(store, appForegrounded());
    await dispatchAndSettle(store, connectionRestored());
    await runAndSettle(() => sendReply(200, { items: [], windowStart: new Date() }));

    expect(listRequests('GET', '/me/meetings')).toHaveLength(2);
  });

  test('syncs from the stored session and calendar in a background launch', async () => {
    const { services, flushStorage, listEvents } = await createSyncedPhone({ meetings: [] });
    await flushStorage();
    mockMeetings([buildMeeting()]);

    await runBackgroundTask(await createTestRuntime({ services, account: null }));

    expect(listEvents()).toMatchObject([{ calendarId: 'work', title: 'Weekly review' }]);
  });
});

test('a background run keeps nothing of a project that the user has lost', async () => {
  const { store, services, flushStorage, listEvents } = await createSyncedPhone();
  store.dispatch(cacheRecord('getTicket', buildTicket({ title: 'Confidential offer' })));
  await flushStorage();
  mockMeetings([]);
  mockApi.onGet('/me').reply(200, buildAccount({ role: 'client', projectIds: [] }));
  const backgroundRuntime = await createTestRuntime({ services, account: null });
  await advanceTime(1);

  await runBackgroundTask(backgroundRuntime);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/Confidential offer|Weekly review/);
  expect(listEvents()).toEqual([]);
});
