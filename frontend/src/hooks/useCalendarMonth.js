import { startOfMonth } from 'date-fns';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectCalendarItems, useListCalendarItemsQuery } from '../api/calendar.api';
import { getMonthQueryRange, groupEntriesByDay } from '../utils/calendarDays';
import { useDateFormat } from './useDateFormat';

const NO_ITEMS = [];

/** Loads the month grid around `date`. `projectId` filters on the phone, so it also works offline. */
export function useCalendarMonth(date, projectId) {
  const { weekStartsOn } = useDateFormat();
  const queryRange = getMonthQueryRange(date, weekStartsOn);
  const items = useSelector((state) => selectCalendarItems(state, queryRange));
  // A new month is painted from the cache before its request starts.
  const requestedMonth = useDeferredValue(startOfMonth(date).getTime());
  const query = useListCalendarItemsQuery(getMonthQueryRange(requestedMonth, weekStartsOn));

  return {
    query: { ...query, currentData: items },
    entriesByDay: groupEntriesByDay(items ?? NO_ITEMS, projectId),
  };
}
