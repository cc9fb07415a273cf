import { useSelector } from 'react-redux';
import { useListCalendarItemsQuery } from '../../api/calendar.api';
import { selectIsCalendarOnlyMine } from '../../store/settings/preferences.slice';
import { getMonthQueryRange, groupEntriesByDay } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';

const NO_ITEMS = [];

/** Loads the month grid around `date`. The filters run on the phone, so they also work offline. */
export function useCalendarMonth(date, projectId) {
  const { weekStartsOn } = useDateFormat();
  const isOnlyMine = useSelector(selectIsCalendarOnlyMine);
  const query = useListCalendarItemsQuery(getMonthQueryRange(date, weekStartsOn));

  return {
    query,
    isLoaded: query.currentData !== undefined,
    entriesByDay: groupEntriesByDay(query.currentData ?? NO_ITEMS, projectId, isOnlyMine),
  };
}
