import { useCalendars, Weekday } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormat } from '../utils/dateFormat';

/** Returns date formatters for the current language and the device's clock and week settings. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const [calendar] = useCalendars();
  const { language } = i18n;
  const { timeZone } = calendar;
  const uses24HourClock = calendar.uses24hourClock ?? true;
  // expo-localization numbers Sunday as 1, date-fns as 0.
  const weekStartsOn = (calendar.firstWeekday ?? Weekday.MONDAY) - 1;

  return useMemo(
    () => ({ timeZone, ...createDateFormat({ language, uses24HourClock, weekStartsOn, t }) }),
    [timeZone, language, uses24HourClock, weekStartsOn, t],
  );
}
