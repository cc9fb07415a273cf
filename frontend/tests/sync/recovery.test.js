import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { selectHasDeviceEvent } from '../../src/store/sync/meetingSync.selectors';
import { runAndSettle } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import {
  buildDeviceEvent,
  buildMeeting,
  createSyncedPhone,
  MOVED_INTERVAL,
  PLATFORMS,
  rejectNextCall,
  SYNCED_AND_UNSYNCED_MEETINGS,
  trackWrites,
} from './syncFixtures';

describe.each(PLATFORMS)('sync recovery on %s', (platform) => {
  test('creates one event when a trigger arrives during a write', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform, meetings: [] });
    const { createEvent } = deviceCalendar;
    let overlappingRun;
    jest.spyOn(deviceCalendar, 'createEvent').mockImplementationOnce(async (...parameters) => {
      overlappingRun = runSync();
      await jest.advanceTimersByTimeAsync(100);
      return createEvent(...parameters);
    });

    await runSync([buildMeeting()]);
    await overlappingRun;

    expect(listEvents()).toHaveLength(1);
  });

  test('recreates an event that the user deleted, only once', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.removeEvent(listEvents()[0].id);

    await runSync();
    await runSync();

    expect(listEvents()).toMatchObject([{ title: 'Weekly review' }]);
  });

  test('leaves exactly one event when the user deletes it and the meeting is then edited', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.removeEvent(listEvents()[0].id);

    await runSync([buildMeeting(MOVED_INTERVAL)]);

    expect(listEvents()).toMatchObject([{ startDate: MOVED_INTERVAL.startAt }]);
  });

  test.each([
    ['title', { title: 'Lunch' }],
    ['location', { location: 'Home' }],
    ['alarm', { alarms: [] }],
    ['all-day flag', { allDay: true }],
    ['time', { startDate: '2031-05-01T08:00:00.000Z', endDate: '2031-05-01T09:00:00.000Z' }],
  ])('restores the %s that the user edited', async (fieldName, changes) => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    const [expectedEvent] = listEvents();
    deviceCalendar.editEvent(expectedEvent.id, changes);

    await runSync();

    expect(listEvents()).toEqual([expectedEvent]);
  });

  test('replaces an event that the user made recurring', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.editEvent(listEvents()[0].id, { recurrenceRule: { frequency: 'daily' } });

    await runSync();

    expect(listEvents()).toHaveLength(1);
    expect(listEvents()[0]).not.toHaveProperty('recurrenceRule');
  });

  test('adopts near and distant events by marker after a reinstall', async () => {
    const distantInterval = { startAt: '2035-06-01T08:00:00.000Z', endAt: '2035-06-01T09:00:00.000Z' };
    const meetings = [buildMeeting(), buildMeeting({ id: 'meeting-2', ...distantInterval })];
    const { services, deviceCalendar } = await createSyncedPhone({ platform, meetings });
    await AsyncStorage.clear();
    const getWriteCount = trackWrites(deviceCalendar);

    const { store } = await createSyncedPhone({ services, meetings });

    expect(getWriteCount()).toBe(0);
    expect(selectHasDeviceEvent(store.getState(), 'meeting-2')).toBe(true);
  });

  test('creates no duplicate after the app is killed before it stores an event id', async () => {
    const phone = await createSyncedPhone({ platform, meetings: [] });
    await phone.flushStorage();
    const { createEvent } = phone.deviceCalendar;
    jest.spyOn(phone.deviceCalendar, 'createEvent').mockImplementationOnce(async (...parameters) => {
      await createEvent(...parameters);
      // The killed process never receives the event's id.
      return new Promise(noop);
    });
    await runAndSettle(() => phone.runSync([buildMeeting()]));
    const [expectedEvent] = phone.listEvents();

    await createSyncedPhone({ services: phone.services, calendarId: null });

    expect(phone.listEvents()).toEqual([expectedEvent]);
  });

  test.each([
    [20, 100],
    [100, 20],
  ])('keeps the lower nonce when this phone wrote %i and another wrote %i', async (ownNonce, otherNonce) => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    deviceCalendar.editEvent(listEvents()[0].id, { notes: `[kwitek:user-1:meeting-1:${ownNonce}]` });
    deviceCalendar.addEvent(buildDeviceEvent({ notes: `[kwitek:user-1:meeting-1:${otherNonce}]` }));

    await runSync();

    expect(listEvents()).toMatchObject([{ notes: 'Website\n\n[kwitek:user-1:meeting-1:20]' }]);
  });

  test.each([
    ['a network error', (handler) => handler.networkError()],
    ['a 503', (handler) => handler.reply(503, { code: 'service_unavailable' })],
    ['the page of a captive portal', (handler) => handler.reply(200, '<html></html>')],
  ])('deletes nothing when the meetings request ends in %s', async (description, mockFailure) => {
    const meetings = SYNCED_AND_UNSYNCED_MEETINGS;
    const { listEvents, listScheduledReminders, runSync } = await createSyncedPhone({ platform, meetings });
    mockFailure(mockApi.onGet('/me/meetings'));

    await runSync();

    expect(listEvents()).toHaveLength(1);
    expect(listScheduledReminders()).toHaveLength(1);
  });

  test('syncs the other meetings when one write fails', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform, meetings: [] });
    rejectNextCall(deviceCalendar, 'createEvent');

    await runSync([buildMeeting(), buildMeeting({ id: 'meeting-2', title: 'Demo' })]);

    expect(listEvents()).toMatchObject([{ title: 'Demo' }]);
  });
});
