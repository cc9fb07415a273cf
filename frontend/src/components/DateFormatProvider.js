import { useCalendars, Weekday } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFormatContext } from '../hooks/useDateFormat';
import { createDateFormat } from '../utils/dateFormat';

/** Reads the device's clock and week settings once, because each `useCalendars` makes a native call. */
export default function DateFormatProvider({ children }) {
  const { t, i18n } = useTranslation();
  const [calendar] = useCalendars();
  const { language } = i18n;
  const { timeZone } = calendar;
  const uses24HourClock = calendar.uses24hourClock ?? true;
  // expo-localization numbers Sunday as 1, date-fns as 0.
  const weekStartsOn = (calendar.firstWeekday ?? Weekday.MONDAY) - 1;

  const dateFormat = useMemo(
    () => ({ timeZone, ...createDateFormat({ language, uses24HourClock, weekStartsOn, t }) }),
    [timeZone, language, uses24HourClock, weekStartsOn, t],
  );

  return <DateFormatContext value={dateFormat}>{children}</DateFormatContext>;
}
