import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import { socketEventReceived } from '../../src/store/appEvents';
import { languageChosen } from '../../src/store/settings/preferences.slice';
import { dispatchAndSettle } from '../helpers/deviceEvents';
import { buildNotification } from '../helpers/records';
import {
  buildMeeting,
  buildSeries,
  createSyncedPhone,
  mockMeetings,
  MOVED_INTERVAL,
  rejectNextCall,
} from './syncFixtures';

const SYNCED_MEETING = buildMeeting();
const UNSYNCED_MEETING = buildMeeting({ attendance: { syncToDevice: false } });
const REMINDER_DATE = new Date('2027-01-13T13:45:00Z');
const AFTER_REMINDER_DATE = new Date('2027-01-13T13:45:02Z');
const MOVED_REMINDER_DATE = new Date('2027-01-14T08:45:00Z');

describe('local reminders', () => {
  test('schedules a notification for a meeting without a device event', async () => {
    const { listScheduledReminders } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });

    expect(listScheduledReminders()).toMatchObject([
      {
        date: REMINDER_DATE,
        title: 'Weekly review',
        body: 'Starts in 15 minutes · Website',
        data: { type: 'meeting', template: 'meeting_reminder', panelId: 'panel-1', targetId: 'meeting-1' },
      },
    ]);
  });

  test.each([
    ['is cancelled', []],
    ['gets a device event', [SYNCED_MEETING]],
  ])('cancels the notification of a meeting that %s', async (description, meetings) => {
    const { listScheduledReminders, runSync } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });

    await runSync(meetings);

    expect(listScheduledReminders()).toEqual([]);
  });

  test('reminds of a moved meeting for its new time only', async () => {
    const { listScheduledReminders, runSync } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });

    await runSync([{ ...UNSYNCED_MEETING, ...MOVED_INTERVAL }]);

    expect(listScheduledReminders()).toMatchObject([{ date: MOVED_REMINDER_DATE }]);
  });

  test('cancels notifications when meetings are muted', async () => {
    const { listScheduledReminders, runSync } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });
    mockMeetings([UNSYNCED_MEETING], { areRemindersMuted: true });

    await runSync();

    expect(listScheduledReminders()).toEqual([]);
  });

  test('schedules only the nearest 60 reminders', async () => {
    const meetings = buildSeries(104, addDays, UNSYNCED_MEETING);

    const { listScheduledReminders } = await createSyncedPhone({ meetings: meetings.toReversed() });

    const expectedIds = meetings.slice(0, 60).map((meeting) => meeting.id);
    expect(listScheduledReminders().map(({ data }) => data.targetId)).toEqual(expectedIds);
  });

  test('rewrites notifications in a newly chosen language', async () => {
    const { store, listScheduledReminders } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });

    await dispatchAndSettle(store, languageChosen('pl'));

    expect(listScheduledReminders()).toMatchObject([{ body: 'Zaczyna się za 15 minut · Website' }]);
  });

  test.each(['listEventsWithin', 'updateEvent'])(
    'schedules a notification for a moved meeting when %s fails',
    async (methodName) => {
      const { deviceCalendar, listScheduledReminders, runSync } = await createSyncedPhone();
      rejectNextCall(deviceCalendar, methodName);

      await runSync([buildMeeting(MOVED_INTERVAL)]);

      expect(listScheduledReminders()).toMatchObject([{ date: MOVED_REMINDER_DATE }]);
    },
  );

  test('adds no notification to the remaining alarm after calendar permission is revoked', async () => {
    const { deviceCalendar, listScheduledReminders, runSync } = await createSyncedPhone();
    deviceCalendar.setPermission('blocked');

    await runSync();

    expect(listScheduledReminders()).toEqual([]);
  });

  test('keeps a due notification that the system has not delivered yet', async () => {
    const { listScheduledReminders, runSync } = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });

    jest.setSystemTime(AFTER_REMINDER_DATE);
    await runSync();

    expect(listScheduledReminders()).toHaveLength(1);
  });
});

describe("the server's reminder", () => {
  /** Resolves to the titles of all banners that the app has presented. */
  async function receiveServerReminder({ store, localNotifications }, startAt = SYNCED_MEETING.startAt) {
    const payload = buildNotification({
      type: 'meeting',
      template: 'meeting_reminder',
      targetId: 'meeting-1',
      text: 'Server reminder',
      params: { startAt, reminderMinutes: 15 },
    });
    await dispatchAndSettle(store, socketEventReceived({ event: 'notification.new', payload }));
    return localNotifications.getState().presented.map((notification) => notification.title);
  }

  test("shows no banner when the device event's alarm fires", async () => {
    const phone = await createSyncedPhone();
    jest.setSystemTime(REMINDER_DATE);

    expect(await receiveServerReminder(phone)).toEqual([]);
  });

  test('shows no second banner when a sync ran after the local notification', async () => {
    const phone = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });
    jest.setSystemTime(AFTER_REMINDER_DATE);
    phone.localNotifications.presentDue();
    await phone.runSync();

    expect(await receiveServerReminder(phone)).toEqual(['Weekly review']);
  });

  test('replaces a local notification that Android delays', async () => {
    const phone = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });
    phone.localNotifications.denyExactAlarms();
    jest.setSystemTime(AFTER_REMINDER_DATE);
    phone.localNotifications.presentDue();

    expect(await receiveServerReminder(phone)).toEqual(['Server reminder']);
    expect(phone.listScheduledReminders()).toEqual([]);
  });

  test('is not scheduled again on a phone whose clock is behind', async () => {
    const phone = await createSyncedPhone({ meetings: [UNSYNCED_MEETING] });
    jest.setSystemTime(subMinutes(REMINDER_DATE, 1));
    await receiveServerReminder(phone);

    await phone.runSync();

    expect(phone.listScheduledReminders()).toEqual([]);
  });

  test("shows a banner when the event was created after its alarm's time", async () => {
    jest.setSystemTime(AFTER_REMINDER_DATE);
    const phone = await createSyncedPhone();

    expect(await receiveServerReminder(phone)).toEqual(['Server reminder']);
  });

  test('shows a banner when the device event still has the previous time of the meeting', async () => {
    const phone = await createSyncedPhone();

    expect(await receiveServerReminder(phone, MOVED_INTERVAL.startAt)).toEqual(['Server reminder']);
  });

  test('shows a banner when scheduling the local notification failed', async () => {
    const phone = await createSyncedPhone({ meetings: [] });
    rejectNextCall(phone.localNotifications, 'schedule');
    await phone.runSync([UNSYNCED_MEETING]);

    expect(await receiveServerReminder(phone)).toEqual(['Server reminder']);
  });
});
