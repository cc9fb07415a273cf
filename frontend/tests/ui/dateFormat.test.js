import { renderHook } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import DateFormatProvider from '../../src/components/DateFormatProvider';
import { useDateFormat } from '../../src/hooks/useDateFormat';
import i18n from '../../src/locales';
import { createDateFormat } from '../../src/utils/dateFormat';

const TUESDAY = new Date(2027, 0, 12, 15, 5);

function createTestFormat(language = 'en') {
  return createDateFormat({ language, uses24HourClock: true, weekStartsOn: 1, t: i18n.getFixedT(language) });
}

test.each([
  ['en', 'Tuesday, 12 January'],
  ['pl', 'Wtorek, 12 stycznia'],
  ['ru', 'Вторник, 12 января'],
])('formats a long day in %s with the month in the genitive case', (language, expectedText) => {
  expect(createTestFormat(language).formatLongDay(TUESDAY)).toBe(expectedText);
});

test.each([
  ['en', 'January 2027'],
  ['pl', 'Styczeń 2027'],
  ['ru', 'Январь 2027'],
])('formats a month title in %s in the nominative case', (language, expectedText) => {
  expect(createTestFormat(language).formatMonth(TUESDAY)).toBe(expectedText);
});

test.each([
  ['en', 'Tue 12 Jan'],
  ['pl', 'Wt. 12 sty'],
  ['ru', 'Вт 12 янв.'],
])('formats a short day in %s', (language, expectedText) => {
  expect(createTestFormat(language).formatShortDay(TUESDAY.toISOString())).toBe(expectedText);
});

test('adds the year to a date outside the current year', () => {
  expect(createTestFormat().formatDate(new Date(2026, 11, 18))).toBe('18 Dec 2026');
});

test.each([
  ['Yesterday, 23:59', new Date(2027, 0, 11, 23, 59)],
  ['Today, 00:00', new Date(2027, 0, 12, 0, 0)],
  ['Tomorrow, 09:30', new Date(2027, 0, 13, 9, 30)],
  ['Thu 14 Jan, 00:00', new Date(2027, 0, 14, 0, 0)],
])('formats a relative date and time as "%s"', (expectedText, date) => {
  expect(createTestFormat().formatDateTime(date, TUESDAY)).toBe(expectedText);
});

test.each([
  ['12 – 17 January', new Date(2027, 0, 17)],
  ['12 Jan – 2 Feb', new Date(2027, 1, 2)],
])('formats a range of days as "%s"', (expectedText, end) => {
  expect(createTestFormat().formatDayRange(TUESDAY, end)).toBe(expectedText);
});

test.each([
  ['Tuesday, 12 January · 15:05 – 16:00', new Date(2027, 0, 12, 16)],
  ['Tue 12 Jan, 15:05 – Wed 13 Jan, 01:00', new Date(2027, 0, 13, 1)],
])('formats a range of instants as "%s"', (expectedText, end) => {
  expect(createTestFormat().formatDateTimeRange(TUESDAY, end)).toBe(expectedText);
});

test("follows the device's 12-hour clock", () => {
  useCalendars.mockReturnValueOnce([{ uses24hourClock: false, firstWeekday: 2 }]);

  const { result } = renderHook(useDateFormat, { wrapper: DateFormatProvider });

  expect(result.current.formatTime(TUESDAY)).toBe('3:05 PM');
});

test("converts the device's first weekday to the numbering of date-fns", () => {
  useCalendars.mockReturnValueOnce([{ uses24hourClock: true, firstWeekday: 1 }]);

  const { result } = renderHook(useDateFormat, { wrapper: DateFormatProvider });

  expect(result.current.weekStartsOn).toBe(0);
});
