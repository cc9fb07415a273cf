import { MAX_MEETING_DAYS } from '@kwitek/common';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { range, sortBy } from 'es-toolkit';
import { MAX_QUERY_DAYS } from '../device/deviceCalendar';

// From `windowStart`, 30 days ago, until a year from now.
const FULL_SEARCH_WEEK_COUNT = 57;

/** The intervals overlap, so that a meeting that starts in one of the weeks lies wholly inside an interval. */
function listWeekIntervals(startDate, weekCount) {
  return range(weekCount).map((index) => ({
    startAt: addWeeks(startDate, index),
    endAt: addDays(addWeeks(startDate, index + 1), MAX_MEETING_DAYS),
  }));
}

/** Covers the events of moved, cancelled and unsynced meetings. Only the end of an event is stored. */
function listOutdatedIntervals(storedEvents, meetings) {
  const endsByMeetingId = new Map(meetings.map(({ id, endAt }) => [id, endAt]));
  return storedEvents
    .filter(({ meetingId, endAt }) => endsByMeetingId.get(meetingId) !== endAt)
    .map(({ endAt }) => ({ startAt: subDays(endAt, MAX_MEETING_DAYS), endAt }));
}

/** Extends the intervals to whole days, and joins adjacent ones into ranges of at most `MAX_QUERY_DAYS`. */
function mergeIntoRanges(intervals) {
  const dayRanges = intervals.map(({ startAt, endAt }) => ({
    startDate: startOfDay(startAt),
    endDate: addDays(startOfDay(endAt), 1),
  }));
  const ranges = [];

  for (const { startDate, endDate } of sortBy(dayRanges, ['startDate'])) {
    const lastRange = ranges.at(-1);
    const canJoin =
      lastRange && startDate <= lastRange.endDate && endDate <= addDays(lastRange.startDate, MAX_QUERY_DAYS);
    if (canJoin) lastRange.endDate = max([lastRange.endDate, endDate]);
    else ranges.push({ startDate, endDate });
  }
  return ranges;
}

/**
 * Returns the `{startDate, endDate}` ranges in which the user's events can be. An event that neither the
 * server nor the stored state accounts for is found in its week at the latest, which is before its alarm.
 */
export function getSearchRanges({
  meetings,
  windowStart,
  storedEvents,
  unconfirmedIntervals,
  isMovePending,
  failedMeetingIds,
  pendingCleanup,
}) {
  const isFullSearch = isMovePending || failedMeetingIds.length > 0 || pendingCleanup !== null;
  const searchedMeetings = meetings.filter((meeting) => isFullSearch || meeting.attendance.syncToDevice);

  return mergeIntoRanges([
    ...searchedMeetings,
    ...unconfirmedIntervals,
    ...listOutdatedIntervals(storedEvents, searchedMeetings),
    ...(isFullSearch
      ? listWeekIntervals(windowStart, FULL_SEARCH_WEEK_COUNT)
      : listWeekIntervals(new Date(), 1)),
  ]);
}
