import { syncMeetingsInBackground } from '../../src/services/sync/meetingSync.thunks';
import {
  appForegrounded,
  appStarted,
  connectionRestored,
  meetingsChanged,
  socketEventReceived,
} from '../../src/store/appEvents';
import { dispatchAndSettle, runAndSettle } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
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

    await syncMeetingsInBackground(await createTestRuntime({ services, account: null }));

    expect(listEvents()).toMatchObject([{ calendarId: 'work', title: 'Weekly review' }]);
  });
});
