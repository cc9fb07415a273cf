import { milliseconds } from 'date-fns/milliseconds';
import i18n from '../../src/locales';
import { formatCountdown } from '../../src/utils/goals/countdown';

test.each([
  [{ days: 3, hours: 4, minutes: 59 }, '3 d 4 h'],
  [{ hours: 24 }, '1 d 0 h'],
  [{ hours: 23, minutes: 59, seconds: 59 }, '23 h 59 m'],
  [{ hours: 1, minutes: 59, seconds: 59 }, '1 h 59 m'],
  [{ minutes: 1 }, '0 h 1 m'],
  [{ seconds: 59 }, 'Under a minute'],
  [{ seconds: -1 }, 'Just overdue'],
  [{ hours: -2, minutes: -5, seconds: -59 }, 'Overdue by 2 h 5 m'],
  [{ days: -400, hours: -1 }, 'Overdue by 400 d 1 h'],
])('formats %j as "%s"', (duration, expectedText) => {
  expect(formatCountdown(milliseconds(duration), i18n.getFixedT('en'))).toBe(expectedText);
});

test.each([
  ['pl', 1, '1 dzień 0 godz.'],
  ['pl', 5, '5 dni 0 godz.'],
  ['ru', 2, '2 дня 0 ч'],
  ['ru', 5, '5 дней 0 ч'],
  ['ru', 21, '21 день 0 ч'],
])('uses the %s plural form for %i days', (language, days, expectedText) => {
  const text = formatCountdown(milliseconds({ days }), i18n.getFixedT(language));

  expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});
