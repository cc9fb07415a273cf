import { sortBy } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { usePageSwipe } from './usePageSwipe';

const PAGE_OFFSETS = [-1, 0, 1];

/**
 * Returns the `pager` of a PeriodPager and its PageStrips, which are `horizontalInset` narrower than the
 * window. `periodIndex` increases by one from a month or week to the next. `getPageDayKey(offset)` returns
 * the day to select in the previous (-1), current (0) or next (1) period.
 */
export function usePeriodPager({ periodIndex, horizontalInset = 0, getPageDayKey, onSelectDay }) {
  const { width } = useWindowDimensions();
  const { swipeGesture, swipeStyle } = usePageSwipe(width - horizontalInset, shiftPeriod);

  function shiftPeriod(direction) {
    onSelectDay(getPageDayKey(direction));
  }

  // A period keeps its key across a shift, and the one that enters reuses the page of the one that leaves.
  const pages = PAGE_OFFSETS.map((offset, index) => ({
    key: (periodIndex + index) % PAGE_OFFSETS.length,
    periodIndex: periodIndex + offset,
    offset,
    dayKey: getPageDayKey(offset),
  }));

  // A fixed order keeps React from reinserting a page's native views.
  return { pages: sortBy(pages, ['key']), shiftPeriod, swipeGesture, swipeStyle };
}
