import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { max } from 'date-fns/max';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range, takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { refetchCalendar, selectCalendarItems, useCalendarQueryState } from '../../api/calendar.api';
import { selectIsCalendarOnlyMine } from '../../store/settings/preferences.slice';
import { getMonthQueryRange, groupEntriesByDay, listDayKeys } from '../../utils/calendar/calendarDays';
import { useDateFormat } from '../useDateFormat';

const MONTHS_PER_PAGE = 3;

/**
 * Reads the cached months from `now` on as SectionList sections. The caller subscribes to each of
 * `queryRanges`. `query` is that of the first missing month, or else the last; it refetches every month.
 */
export function useAgenda(now, projectId) {
  const dispatch = useDispatch();
  const { weekStartsOn } = useDateFormat();
  const isOnlyMine = useSelector(selectIsCalendarOnlyMine);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const months = range(monthCount).map((monthOffset) => addMonths(startOfMonth(now), monthOffset));
  const queryRanges = months.map((month) => getMonthQueryRange(month, weekStartsOn));
  const itemLists = useSelector(
    (state) => queryRanges.map((queryRange) => selectCalendarItems(state, queryRange)),
    shallowEqual,
  );

  // The list stops at the first missing month, which would otherwise look like a month without items.
  const loadedItemLists = takeWhile(itemLists, Boolean);
  const sections = loadedItemLists.flatMap((items, index) => {
    const entriesByDay = groupEntriesByDay(items, projectId, isOnlyMine);
    return listDayKeys({ start: max([months[index], now]), end: endOfMonth(months[index]) })
      .filter((dayKey) => dayKey in entriesByDay)
      .map((dayKey) => ({ key: String(dayKey), dayKey, data: entriesByDay[dayKey] }));
  });
  const missingRange = queryRanges[loadedItemLists.length];
  const queryState = useCalendarQueryState(missingRange ?? queryRanges.at(-1));

  return {
    sections,
    queryRanges,
    query: { ...queryState, refetch: () => dispatch(refetchCalendar()) },
    isLoaded: !missingRange,
    lastDay: endOfMonth(months.at(-1)),
    // Two empty months end the automatic paging; a short list would otherwise request months forever.
    isAutoPaging: !missingRange && sections.some(({ dayKey }) => dayKey >= months.at(-2)),
    addPage: () => setMonthCount(monthCount + MONTHS_PER_PAGE),
  };
}
