import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInDays } from 'date-fns/differenceInDays';
import { noop, omit, sum } from 'es-toolkit';
import { buildMeeting, buildSeries, createSyncedPhone, PLATFORMS } from './syncFixtures';

const JUNE_MEETING = buildMeeting({ startAt: '2027-06-01T08:00:00.000Z', endAt: '2027-06-07T09:00:00.000Z' });
const DISTANT_MEETING = buildMeeting({
  startAt: '2030-06-10T08:00:00.000Z',
  endAt: '2030-06-10T09:00:00.000Z',
});

/** Resolves to the length, in days, of each calendar query of a run without changes. */
async function listQueryDayCounts(meetings) {
  const { deviceCalendar, runSync } = await createSyncedPhone({ platform: 'android', meetings });
  const listEventsWithin = jest.spyOn(deviceCalendar, 'listEventsWithin');
  await runSync();
  return listEventsWithin.mock.calls.map(([, startDate, endDate]) => differenceInDays(endDate, startDate));
}

test('reads only the next 15 days and the days of a nine-year series', async () => {
  const dayCounts = await listQueryDayCounts(buildSeries(104, addMonths));

  expect(sum(dayCounts)).toBe(15 + 103);
});

test('does not read the days of meetings that are not synced', async () => {
  const meetings = buildSeries(104, addMonths, buildMeeting({ attendance: { syncToDevice: false } }));

  expect(await listQueryDayCounts(meetings)).toEqual([15]);
});

test('reads at most 31 days in one query', async () => {
  const dayCounts = await listQueryDayCounts(buildSeries(104, addDays));

  expect(Math.max(...dayCounts)).toBe(31);
});

describe.each(PLATFORMS)('the event of a cancelled meeting on %s', (platform) => {
  async function reinstallAfterCancelling(meeting) {
    const { services } = await createSyncedPhone({ platform, meetings: [meeting] });
    await AsyncStorage.clear();
    return createSyncedPhone({ services, meetings: [] });
  }

  test('is deleted although its id has changed', async () => {
    const { deviceCalendar, listEvents, runSync } = await createSyncedPhone({
      platform,
      meetings: [JUNE_MEETING],
    });
    const [event] = listEvents();
    deviceCalendar.removeEvent(event.id);
    deviceCalendar.addEvent(omit(event, ['id']));

    await runSync([]);

    expect(listEvents()).toEqual([]);
  });

  test('is deleted although the app was ended before its id was stored', async () => {
    const { deviceCalendar, flushStorage, runSync, services } = await createSyncedPhone({
      platform,
      meetings: [],
    });
    const { createEvent } = deviceCalendar;
    await new Promise((resolve) => {
      jest.spyOn(deviceCalendar, 'createEvent').mockImplementationOnce((...parameters) => {
        resolve(createEvent(...parameters));
        return new Promise(noop);
      });
      runSync([DISTANT_MEETING]);
    });
    await flushStorage();

    const { listEvents } = await createSyncedPhone({ services, calendarId: null, meetings: [] });

    expect(listEvents()).toEqual([]);
  });

  test('is deleted by the first run after a reinstall', async () => {
    const { listEvents } = await reinstallAfterCancelling(JUNE_MEETING);

    expect(listEvents()).toEqual([]);
  });

  test('is deleted a week ahead if it was years away at the reinstall', async () => {
    const { listEvents, runSync } = await reinstallAfterCancelling(DISTANT_MEETING);

    jest.setSystemTime(new Date('2030-06-03T08:00:00Z'));
    await runSync();

    expect(listEvents()).toEqual([]);
  });
});
