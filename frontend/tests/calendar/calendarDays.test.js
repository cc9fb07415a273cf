import { format } from 'date-fns/format';
import {
  getMonthQueryRange,
  groupEntriesByDay,
  listMonthWeeks,
  listWeekDayKeys,
} from '../../src/utils/calendar/calendarDays';
import { buildMeetingItem, buildTicketItem } from './calendarFixtures';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function formatDayKey(dayKey) {
  return format(Number(dayKey), 'yyyy-MM-dd');
}

function listOccupiedDays(item) {
  return Object.keys(groupEntriesByDay([item], null)).map(formatDayKey);
}

test.each([
  [MONDAY, '2026-12-28', '2027-01-31'],
  [SUNDAY, '2026-12-27', '2027-02-06'],
  [SATURDAY, '2026-12-26', '2027-02-05'],
])('with first weekday %i, the January grid spans %s to %s', (weekStartsOn, expectedFirst, expectedLast) => {
  const weeks = listMonthWeeks(new Date(2027, 0, 12), weekStartsOn);

  expect([weeks[0][0], weeks.at(-1)[6]].map(formatDayKey)).toEqual([expectedFirst, expectedLast]);
});

test('lists seven consecutive days in a week with a clock change', () => {
  const dayKeys = listWeekDayKeys(new Date(2027, 9, 31), SATURDAY);

  expect(dayKeys.map((dayKey) => new Date(dayKey).getDate())).toEqual([30, 31, 1, 2, 3, 4, 5]);
});

test('bounds the query range by local midnights on both sides of a clock change', () => {
  expect(getMonthQueryRange(new Date(2027, 2, 15), MONDAY)).toEqual({
    from: '2027-02-28T23:00:00.000Z',
    to: '2027-04-04T22:00:00.000Z',
  });
});

test.each(['00:00', '00:30', '23:30'])('puts a ticket due at %s on that local day', (time) => {
  expect(listOccupiedDays(buildTicketItem(`2027-01-12T${time}`))).toEqual(['2027-01-12']);
});

test.each([
  ['across midnight', '2027-01-12T23:00', '2027-01-13T01:00', ['2027-01-12', '2027-01-13']],
  ['that ends at midnight', '2027-01-12T23:00', '2027-01-13T00:00', ['2027-01-12']],
  ['over a 23-hour day', '2027-03-27T23:30', '2027-03-29T00:15', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['within a 25-hour day', '2027-10-31T00:00', '2027-10-31T23:45', ['2027-10-31']],
])('puts a meeting %s on each day that it occupies', (description, start, end, expectedDays) => {
  expect(listOccupiedDays(buildMeetingItem(start, end))).toEqual(expectedDays);
});
