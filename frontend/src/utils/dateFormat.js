import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { ru } from 'date-fns/locale/ru';
import { upperFirst } from 'es-toolkit';

const DATE_LOCALES = { en: enGB, pl, ru };
// Russian abbreviates weekdays to two letters.
const WEEKDAY_PATTERNS = { en: 'EEE', pl: 'EEE', ru: 'EEEEEE' };
const RELATIVE_DAY_KEYS = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** Every returned function takes a Date, a timestamp or an ISO string, and formats it in the local zone. */
export function createDateFormat({ language, uses24HourClock, weekStartsOn, t }) {
  function formatPattern(date, pattern) {
    return format(date, pattern, { locale: DATE_LOCALES[language], weekStartsOn });
  }

  function formatWithOptionalYear(date, pattern) {
    return formatPattern(date, isThisYear(date) ? pattern : `${pattern} yyyy`);
  }

  function formatTime(date) {
    // The Polish and Russian locales of date-fns have no idiomatic AM and PM markers.
    return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  function formatDate(date) {
    return formatWithOptionalYear(date, 'd MMM');
  }

  function formatLongDate(date) {
    return formatWithOptionalYear(date, 'd MMMM');
  }

  function formatShortDay(date) {
    return `${upperFirst(formatPattern(date, WEEKDAY_PATTERNS[language]))} ${formatDate(date)}`;
  }

  function formatLongDay(date) {
    return upperFirst(formatWithOptionalYear(date, 'cccc, d MMMM'));
  }

  function formatMonth(date) {
    return upperFirst(formatPattern(date, 'LLLL yyyy'));
  }

  function getRelativeDayName(date, now = new Date()) {
    const translationKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, now)];
    return translationKey ? t(translationKey) : null;
  }

  function formatRelativeDay(date, now) {
    return getRelativeDayName(date, now) ?? formatShortDay(date);
  }

  function formatDateTime(date, now) {
    return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
  }

  function formatDayRange(start, end) {
    if (!isSameMonth(start, end)) return `${formatDate(start)} – ${formatDate(end)}`;
    return `${formatPattern(start, 'd')} – ${formatLongDate(end)}`;
  }

  /** Returns the two halves of a range's text, between which a line may break. */
  function formatDateTimeRangeParts(start, end) {
    if (isSameDay(start, end))
      return [`${formatLongDay(start)} ·`, `${formatTime(start)} – ${formatTime(end)}`];
    return [`${formatShortDay(start)}, ${formatTime(start)} –`, `${formatShortDay(end)}, ${formatTime(end)}`];
  }

  function formatDateTimeRange(start, end) {
    return formatDateTimeRangeParts(start, end).join(' ');
  }

  return {
    uses24HourClock,
    weekStartsOn,
    formatTime,
    formatDate,
    formatLongDate,
    formatShortDay,
    formatLongDay,
    formatMonth,
    getRelativeDayName,
    formatRelativeDay,
    formatDateTime,
    formatDayRange,
    formatDateTimeRange,
    formatDateTimeRangeParts,
  };
}
