import { useListCalendarItemsQuery } from '../../api/calendar.api';
import { getMonthQueryRange, groupEntriesByDay } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';

const NO_ITEMS = [];

/** Loads the month grid around `date`. `projectId` filters on the phone, so it also works offline. */
export function useCalendarMonth(date, projectId) {
  const { weekStartsOn } = useDateFormat();
  const query = useListCalendarItemsQuery(getMonthQueryRange(date, weekStartsOn));

  return {
    query,
    isLoaded: query.currentData !== undefined,
    entriesByDay: groupEntriesByDay(query.currentData ?? NO_ITEMS, projectId),
  };
}
