import { useEffect } from 'react';
import { api } from '../../api/baseApi';
import { getMonthQueryRange } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';

/** Requests the month of `date` again if it failed to load while its page was hidden. */
export function useMonthRetry(date) {
  const { weekStartsOn } = useDateFormat();
  const { from, to } = getMonthQueryRange(date, weekStartsOn);
  // A prefetch skips a range that is loaded or loading.
  const prefetchItems = api.usePrefetch('listCalendarItems');

  useEffect(() => {
    prefetchItems({ from, to });
  }, [prefetchItems, from, to]);
}
