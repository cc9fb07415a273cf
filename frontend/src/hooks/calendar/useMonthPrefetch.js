import { useEffect } from 'react';
import { api } from '../../api/baseApi';
import { getMonthQueryRange } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';

const MAX_AGE_SECONDS = 60;

/** Caches the month grid around `date` without subscribing to it, so socket events do not refetch it. */
export function useMonthPrefetch(date) {
  const { weekStartsOn } = useDateFormat();
  const { from, to } = getMonthQueryRange(date, weekStartsOn);
  const prefetchItems = api.usePrefetch('listCalendarItems', { ifOlderThan: MAX_AGE_SECONDS });

  useEffect(() => {
    prefetchItems({ from, to });
  }, [prefetchItems, from, to]);
}
