import { selectMeetingSyncStatus } from '../../src/store/sync/meetingSync.selectors';
import { calendarChosen } from '../../src/store/sync/meetingSync.slice';
import { dispatchAndSettle } from '../helpers/deviceEvents';
import { buildMeeting, createSyncedPhone, MOVED_INTERVAL, PLATFORMS, rejectNextCall } from './syncFixtures';

function chooseCalendar(store, calendarId) {
  return dispatchAndSettle(store, calendarChosen(calendarId));
}

function getStatus(store) {
  return selectMeetingSyncStatus(store.getState(), buildMeeting());
}

describe.each(PLATFORMS)('the chosen calendar on %s', (platform) => {
  test('moves events to a newly chosen calendar', async () => {
    const { store, listEvents } = await createSyncedPhone({ platform });

    await chooseCalendar(store, 'personal');

    expect(listEvents()).toMatchObject([{ calendarId: 'personal', title: 'Weekly review' }]);
  });

  test('keeps the old event when its replacement cannot be written', async () => {
    const { store, deviceCalendar, listEvents } = await createSyncedPhone({ platform });
    rejectNextCall(deviceCalendar, 'createEvent');

    await chooseCalendar(store, 'personal');

    expect(listEvents()).toMatchObject([{ calendarId: 'work' }]);
  });

  test('completes a failed move in the next run', async () => {
    const { store, deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    rejectNextCall(deviceCalendar, 'createEvent');
    await chooseCalendar(store, 'personal');

    await runSync();

    expect(listEvents()).toMatchObject([{ calendarId: 'personal' }]);
  });

  test('updates an event in place after another phone moved it to its own calendar', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.editEvent(listEvents()[0].id, { id: 'moved', calendarId: 'personal' });

    await runSync([buildMeeting(MOVED_INTERVAL)]);

    expect(listEvents()).toMatchObject([{ calendarId: 'personal', startDate: MOVED_INTERVAL.startAt }]);
  });

  test('creates no event before a calendar is chosen', async () => {
    const { store, listEvents } = await createSyncedPhone({ platform, calendarId: null });

    expect(listEvents()).toEqual([]);
    expect(getStatus(store)).toBe('setupRequired');
  });

  test('reports a deleted calendar and writes to no other', async () => {
    const { store, deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.removeCalendar('work');

    await runSync();

    expect(listEvents()).toEqual([]);
    expect(getStatus(store)).toBe('calendarMissing');
  });

  test('reports a calendar that became read-only', async () => {
    const { store, deviceCalendar, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.editCalendar('work', { allowsModifications: false });

    await runSync();

    expect(getStatus(store)).toBe('calendarMissing');
  });

  test('applies missed changes when a revoked permission is granted again', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.setPermission('blocked');
    await runSync([buildMeeting(MOVED_INTERVAL)]);

    deviceCalendar.setPermission('granted');
    await runSync();

    expect(listEvents()).toMatchObject([{ startDate: MOVED_INTERVAL.startAt }]);
  });
});

describe('a hidden calendar on android', () => {
  async function createPhoneWithHiddenCalendar() {
    const phone = await createSyncedPhone({ platform: 'android' });
    phone.deviceCalendar.editCalendar('work', { isVisible: false });
    await phone.runSync();
    return phone;
  }

  test('is reported and gets no duplicate event', async () => {
    const { store, listEvents } = await createPhoneWithHiddenCalendar();

    expect(getStatus(store)).toBe('calendarMissing');
    expect(listEvents()).toHaveLength(1);
  });

  test('causes a local reminder, because its alarms do not fire', async () => {
    const { listScheduledReminders } = await createPhoneWithHiddenCalendar();

    expect(listScheduledReminders()).toHaveLength(1);
  });

  test('has its events moved to a newly chosen calendar', async () => {
    const { store, listEvents } = await createPhoneWithHiddenCalendar();

    await chooseCalendar(store, 'personal');

    expect(listEvents()).toMatchObject([{ calendarId: 'personal' }]);
  });
});
