import { range } from 'es-toolkit';
import {
  appForegrounded,
  appStarted,
  connectionRestored,
  meetingsChanged,
  signedIn,
  socketEventReceived,
} from '../../src/store/appEvents';
import { syncMeetingsInBackground } from '../../src/store/meetingSync.thunks';
import { expireSession, signOut } from '../../src/store/session.thunks';
import { runAndSettle } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { createTestRuntime } from '../helpers/testRuntime';
import {
  buildDeviceEvent,
  buildMeeting,
  createSyncedPhone,
  mockMeetings,
  MOVED_INTERVAL,
} from './syncFixtures';

function dispatchAndSettle(store, action) {
  return runAndSettle(() => store.dispatch(action));
}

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

  test('serves 100 triggers during a run with one more request', async () => {
    const { store } = await createSyncedPhone();
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onGet('/me/meetings').reply(waitForReply);
    mockApi.resetHistory();

    for (const action of range(101).map(() => meetingsChanged())) await dispatchAndSettle(store, action);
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

describe('the end of a session', () => {
  const meetings = [buildMeeting(), buildMeeting({ id: 'meeting-2', attendance: { syncToDevice: false } })];

  test('a sign-out removes future events and reminders, and keeps past and foreign events', async () => {
    const pastInterval = { startAt: '2027-01-05T09:00:00.000Z', endAt: '2027-01-05T10:00:00.000Z' };
    const pastMeeting = buildMeeting({ id: 'meeting-3', title: 'Kick-off', ...pastInterval });
    const phone = await createSyncedPhone({ meetings: [...meetings, pastMeeting] });
    phone.deviceCalendar.addEvent(buildDeviceEvent());

    await dispatchAndSettle(phone.store, signOut());

    expect(phone.listEvents()).toMatchObject([{ title: 'Kick-off' }, { title: 'Dentist' }]);
    expect(phone.listScheduledReminders()).toEqual([]);
  });

  test('a response that arrives after the sign-out leaves nothing on the phone', async () => {
    const { store, listEvents, listScheduledReminders } = await createSyncedPhone({ meetings });
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onGet('/me/meetings').reply(waitForReply);
    await dispatchAndSettle(store, meetingsChanged());

    await dispatchAndSettle(store, signOut());
    await runAndSettle(() => sendReply(200, { items: meetings, windowStart: new Date() }));

    expect(listEvents()).toEqual([]);
    expect(listScheduledReminders()).toEqual([]);
  });

  test('a failed cleanup is repeated at the next start', async () => {
    const { store, deviceCalendar, listEvents } = await createSyncedPhone();
    jest.spyOn(deviceCalendar, 'deleteEvent').mockRejectedValueOnce(new Error('Delete failed'));
    await dispatchAndSettle(store, signOut());
    expect(listEvents()).toHaveLength(1);

    await dispatchAndSettle(store, appStarted());

    expect(listEvents()).toEqual([]);
  });

  test('the same user gets the events back in the chosen calendar after signing in again', async () => {
    const { store, listEvents } = await createSyncedPhone({ calendarId: 'personal' });
    await dispatchAndSettle(store, signOut());

    await dispatchAndSettle(store, signedIn({ token: 'second-token', account: buildAccount() }));

    expect(listEvents()).toMatchObject([{ calendarId: 'personal' }]);
  });

  test('a revoked token cancels local reminders and keeps events', async () => {
    const { store, listEvents, listScheduledReminders } = await createSyncedPhone({ meetings });

    await dispatchAndSettle(store, expireSession());

    expect(listEvents()).toHaveLength(1);
    expect(listScheduledReminders()).toEqual([]);
  });

  test('another user inherits neither the events nor the calendar of an expired session', async () => {
    const { store, listEvents } = await createSyncedPhone();
    await dispatchAndSettle(store, expireSession());

    const account = buildAccount({ user: { id: 'user-2' } });
    await dispatchAndSettle(store, signedIn({ token: 'second-token', account }));

    expect(listEvents()).toEqual([]);
  });
});
