import { addMonths, startOfMonth } from 'date-fns';
import { useDeferredValue, useEffect } from 'react';
import { calendarApi } from '../api/calendar.api';
import { getMonthQueryRange } from '../utils/calendarDays';
import { useDateFormat } from './useDateFormat';

/** Caches the months before and after that of `date`, so that a swipe waits for no request. */
export function useAdjacentMonthPrefetch(date) {
  const { weekStartsOn } = useDateFormat();
  const prefetchItems = calendarApi.usePrefetch('listCalendarItems');
  // The requests start after the month of `date` is painted.
  const monthTimestamp = useDeferredValue(startOfMonth(date).getTime());

  useEffect(() => {
    for (const monthOffset of [-1, 1]) {
      prefetchItems(getMonthQueryRange(addMonths(monthTimestamp, monthOffset), weekStartsOn));
    }
  }, [prefetchItems, monthTimestamp, weekStartsOn]);
}
