import { weakMapMemoize } from '@reduxjs/toolkit';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk, groupBy } from 'es-toolkit';

/** Identifies a local day by its first timestamp, which unlike a `Date` compares by value. */
export function getDayKey(date) {
  return startOfDay(date).getTime();
}

export function listDayKeys(interval) {
  return eachDayOfInterval(interval).map(getDayKey);
}

/** Spans the whole weeks that overlap the month of `date`. */
function getMonthGridInterval(date, weekStartsOn) {
  return {
    start: startOfWeek(startOfMonth(date), { weekStartsOn }),
    end: endOfWeek(endOfMonth(date), { weekStartsOn }),
  };
}

/** Every view requests whole month grids, so that all of them share one cache entry per month. */
export function getMonthQueryRange(date, weekStartsOn) {
  const { start, end } = getMonthGridInterval(date, weekStartsOn);
  return { from: start.toISOString(), to: addMilliseconds(end, 1).toISOString() };
}

/** Returns one array of seven day keys for each row of the month grid. */
export function listMonthWeeks(date, weekStartsOn) {
  return chunk(listDayKeys(getMonthGridInterval(date, weekStartsOn)), 7);
}

export function listWeekDayKeys(date, weekStartsOn) {
  return listDayKeys({ start: startOfWeek(date, { weekStartsOn }), end: endOfWeek(date, { weekStartsOn }) });
}

/** Returns one entry for each local day that the calendar `item` occupies. */
function createDayEntries(item) {
  const start = getDayKey(item.startAt);
  // `endAt` is exclusive: a meeting that ends at midnight does not occupy the next day.
  const end = item.endAt ? getDayKey(Date.parse(item.endAt) - 1) : start;
  const dayKeys = start === end ? [start] : listDayKeys({ start, end });

  return dayKeys.map((dayKey, index) => ({
    key: `${item.id}:${dayKey}`,
    dayKey,
    item,
    isFirstDay: index === 0,
    isLastDay: index === dayKeys.length - 1,
  }));
}

/**
 * Maps each day key to that day's entries, which keep the order of `items`. A null `projectId` keeps every
 * project. The result is memoized, so the views share it and their rows keep their identity.
 */
export const groupEntriesByDay = weakMapMemoize((items, projectId, isOnlyMine) => {
  const shownItems = items.filter(
    (item) => (!projectId || item.projectId === projectId) && (!isOnlyMine || item.isMine),
  );
  return groupBy(shownItems.flatMap(createDayEntries), (entry) => entry.dayKey);
});
