import { listWeekDayKeys } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';
import { useCalendarMonth } from './useCalendarMonth';

/** Adds the `dayKeys` of the week of `date` to `useCalendarMonth`, whose grid always contains that week. */
export function useCalendarWeek(date, projectId) {
  const { weekStartsOn } = useDateFormat();
  const calendarMonth = useCalendarMonth(date, projectId);

  return { ...calendarMonth, dayKeys: listWeekDayKeys(date, weekStartsOn) };
}
