import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { createFakeDeviceCalendar } from '../../../dev/fakes/fakeDeviceCalendar';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { syncMeetings } from '../../src/services/sync/meetingSync.thunks';
import { calendarChosen } from '../../src/store/sync/meetingSync.slice';
import { setAppState } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { createTestRuntime } from '../helpers/testRuntime';

export const PLATFORMS = ['ios', 'android'];
export const MOVED_INTERVAL = { startAt: '2027-01-14T09:00:00.000Z', endAt: '2027-01-14T09:30:00.000Z' };

/** An item of `GET /me/meetings`. */
export function buildMeeting({ attendance, ...fields } = {}) {
  return {
    id: 'meeting-1',
    panelId: 'panel-1',
    projectId: 'project-1',
    projectName: 'Website',
    title: 'Weekly review',
    startAt: '2027-01-13T14:00:00.000Z',
    endAt: '2027-01-13T15:00:00.000Z',
    timeZone: 'Europe/Warsaw',
    location: null,
    callUrl: null,
    notes: null,
    attendance: { rsvpStatus: null, reminderMinutes: 15, syncToDevice: true, ...attendance },
    ...fields,
  };
}

/** A meeting that gets a device event, and one that gets a local reminder instead. */
export const SYNCED_AND_UNSYNCED_MEETINGS = [
  buildMeeting(),
  buildMeeting({ id: 'meeting-2', attendance: { syncToDevice: false } }),
];

/** `addSteps` is a date-fns function such as `addDays`. The ids run from `meeting-1`. */
export function buildSeries(occurrenceCount, addSteps, firstMeeting = buildMeeting()) {
  return range(occurrenceCount).map((index) => ({
    ...firstMeeting,
    id: `meeting-${index + 1}`,
    startAt: addSteps(firstMeeting.startAt, index).toISOString(),
    endAt: addSteps(firstMeeting.endAt, index).toISOString(),
  }));
}

/** A native event that Kwitek did not create, at the time of `buildMeeting()`. */
export function buildDeviceEvent(fields) {
  const { startAt, endAt } = buildMeeting();
  return { title: 'Dentist', startDate: startAt, endDate: endAt, ...fields };
}

/** Responds to `GET /me/meetings` as the server does, without meetings that ended over 30 days ago. */
export function mockMeetings(meetings, { areRemindersMuted = false } = {}) {
  mockApi.onGet('/me/meetings').reply(() => {
    const windowStart = subDays(new Date(), 30).toISOString();
    return [
      200,
      {
        ...buildPage(meetings.filter((meeting) => meeting.endAt > windowStart)),
        windowStart,
        areRemindersMuted,
      },
    ];
  });
}

export function createSyncServices({ platform, permission = 'granted', ...calendarState } = {}) {
  const deviceCalendar = createFakeDeviceCalendar({
    platform,
    initialState: { permission, ...calendarState },
  });
  return { ...createFakeServices(), deviceCalendar };
}

/** Signs in on a phone, chooses `calendarId` unless it is null, and syncs `meetings`. */
export async function createSyncedPhone({
  platform,
  services = createSyncServices({ platform }),
  calendarId = 'work',
  meetings = [buildMeeting()],
} = {}) {
  mockMeetings(meetings);
  const runtime = await createTestRuntime({ services });

  function runSync(serverMeetings) {
    if (serverMeetings) mockMeetings(serverMeetings);
    return runtime.store.dispatch(syncMeetings());
  }

  if (calendarId) runtime.store.dispatch(calendarChosen(calendarId));
  await runSync();

  return {
    ...runtime,
    ...services,
    runSync,
    listEvents: () => services.deviceCalendar.getState().events,
    listScheduledReminders: () => services.localNotifications.getState().scheduled,
  };
}

/** Calls `applyChange` while the app is in the background, to simulate a change in system settings. */
export async function changeInBackground(applyChange) {
  await setAppState('background');
  applyChange();
  await setAppState('active');
}

export function rejectNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

/** Returns a function that counts the calendar writes made since this call. */
export function trackWrites(deviceCalendar) {
  const spies = ['createEvent', 'updateEvent', 'deleteEvent'].map((name) =>
    jest.spyOn(deviceCalendar, name).mockClear(),
  );
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}
