import { addMonths } from 'date-fns/addMonths';
import {
  buildMeeting,
  buildSeries,
  createSyncedPhone,
  MOVED_INTERVAL,
  PLATFORMS,
  trackWrites,
} from './syncFixtures';

describe.each(PLATFORMS)('device event content on %s', (platform) => {
  test('writes the fields of the meeting and the personal reminder offset', async () => {
    const meeting = buildMeeting({
      location: 'Room 2',
      callUrl: 'https://call.example.com/review',
      notes: 'Zażółć Отчёт',
      attendance: { reminderMinutes: 30 },
    });

    const { listEvents } = await createSyncedPhone({ platform, meetings: [meeting] });

    expect(listEvents()).toMatchObject([
      {
        calendarId: 'work',
        title: 'Weekly review',
        startDate: meeting.startAt,
        endDate: meeting.endAt,
        timeZone: 'Europe/Warsaw',
        location: 'Room 2',
        notes: expect.stringContaining('Website\n\nhttps://call.example.com/review\n\nZażółć Отчёт'),
        alarms: [{ relativeOffset: -30, method: 'alert' }],
      },
    ]);
  });

  test('moves the existing event and keeps its alarm and time zone', async () => {
    const { listEvents, runSync } = await createSyncedPhone({ platform });
    const [event] = listEvents();

    await runSync([buildMeeting(MOVED_INTERVAL)]);

    expect(listEvents()).toEqual([
      { ...event, startDate: MOVED_INTERVAL.startAt, endDate: MOVED_INTERVAL.endAt },
    ]);
  });

  test('clears a removed location', async () => {
    const meetings = [buildMeeting({ location: 'Room 2' })];
    const { listEvents, runSync } = await createSyncedPhone({ platform, meetings });

    await runSync([buildMeeting({ location: null })]);

    expect(listEvents()).toMatchObject([{ location: '' }]);
  });

  test.each([
    ['is cancelled', []],
    ['is no longer synced', [buildMeeting({ attendance: { syncToDevice: false } })]],
  ])('deletes the event of a meeting that %s', async (description, meetings) => {
    const { listEvents, runSync } = await createSyncedPhone({ platform });

    await runSync(meetings);

    expect(listEvents()).toEqual([]);
  });

  test.each([
    ['a plain meeting', {}],
    ['a reminder offset of 0', { attendance: { reminderMinutes: 0 } }],
    ['a start with milliseconds', { startAt: '2027-01-13T14:00:00.500Z' }],
    ['notes that contain a pasted marker', { notes: '[kwitek:user-2:meeting-9:1]' }],
  ])('writes nothing when nothing changed, for %s', async (description, fields) => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({
      platform,
      meetings: [buildMeeting(fields)],
    });
    const getWriteCount = trackWrites(deviceCalendar);

    await runSync();

    expect(getWriteCount()).toBe(0);
    expect(listEvents()).toHaveLength(1);
  });

  test('writes nothing when the provider changed only line endings', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({ platform });
    const [{ id, notes }] = listEvents();
    deviceCalendar.editEvent(id, { notes: `${notes.replaceAll('\n', '\r\n')}\r\n` });
    const getWriteCount = trackWrites(deviceCalendar);

    await runSync();

    expect(getWriteCount()).toBe(0);
  });

  test('deletes every event of a cancelled series of 104 months', async () => {
    const meetings = buildSeries(104, addMonths);
    const { listEvents, runSync } = await createSyncedPhone({ platform, meetings });
    expect(listEvents()).toHaveLength(104);

    await runSync([]);

    expect(listEvents()).toEqual([]);
  });

  test('keeps the event of a meeting that ended before the window of the server list', async () => {
    const { listEvents, runSync } = await createSyncedPhone({ platform });
    const expectedEvents = listEvents();

    // The meeting ends exactly at `windowStart`.
    jest.setSystemTime(new Date('2027-02-12T15:00:00Z'));
    await runSync();

    expect(listEvents()).toEqual(expectedEvents);
  });
});
