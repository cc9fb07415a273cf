// Temporal's plain dates and times have no zone, so no result depends on the zone of the server.
import { range } from 'es-toolkit';
import { toZonedDateTime } from '../utils/timeZones.js';

const WEEKDAYS_PER_WEEK = 5;

/** A Saturday or Sunday counts as the Monday after it. */
function addWeekdays(date, weekdayCount) {
  const monday = date.subtract({ days: date.dayOfWeek - 1 });
  const weekdayIndex = Math.min(date.dayOfWeek - 1, WEEKDAYS_PER_WEEK) + weekdayCount;
  return monday.add({
    weeks: Math.floor(weekdayIndex / WEEKDAYS_PER_WEEK),
    days: weekdayIndex % WEEKDAYS_PER_WEEK,
  });
}

// Each counts from the first date, so a monthly series returns to the 30th after 28 February.
const DATE_ADDERS = {
  daily: (date, stepCount) => date.add({ days: stepCount }),
  weekdays: addWeekdays,
  weekly: (date, stepCount) => date.add({ weeks: stepCount }),
  biweekly: (date, stepCount) => date.add({ weeks: 2 * stepCount }),
  monthly: (date, stepCount) => date.add({ months: stepCount }),
};

function getLocalStart({ startAt, timeZone }) {
  const start = toZonedDateTime(startAt, timeZone);
  return { date: start.toPlainDate(), time: start.toPlainTime() };
}

/** A time that a clock change skips moves forward; one that it repeats is the earlier of the two. */
function toInstant({ date, time, timeZone }) {
  return new Date(date.toZonedDateTime({ plainTime: time, timeZone }).epochMilliseconds);
}

export function moveSchedule({ startAt, endAt, timeZone }, newStartAt) {
  return { startAt: newStartAt, endAt: new Date(newStartAt.getTime() + (endAt - startAt)), timeZone };
}

/** A schedule is `{startAt, endAt, timeZone}`. Returns the one that is `stepCount` repeats after `schedule`. */
export function repeatSchedule(schedule, frequency, stepCount) {
  const { date, time } = getLocalStart(schedule);
  const repeatDate = DATE_ADDERS[frequency](date, stepCount);
  if (repeatDate.equals(date)) return moveSchedule(schedule, schedule.startAt);
  return moveSchedule(schedule, toInstant({ date: repeatDate, time, timeZone: schedule.timeZone }));
}

/** Returns the schedule of every occurrence of a series that starts with `schedule`. */
export function expandSchedule(schedule, { frequency, occurrenceCount }) {
  return range(occurrenceCount).map((stepCount) => repeatSchedule(schedule, frequency, stepCount));
}

/** Returns the `seriesStartAt` of `occurrence` after its series is moved by the edit `{previous, updated}`. */
export function getMovedSeriesStart(occurrence, { previous, updated }) {
  const getPreviousDate = (startAt) => getLocalStart({ startAt, timeZone: previous.timeZone }).date;
  const { date, time } = getLocalStart(updated);
  const isNewDate = [previous.startAt, previous.seriesStartAt].every(
    (startAt) => !date.equals(getPreviousDate(startAt)),
  );
  if (isNewDate) {
    const { frequency, occurrenceNumber } = occurrence.recurrence;
    return repeatSchedule(updated, frequency, occurrenceNumber - previous.recurrence.occurrenceNumber)
      .startAt;
  }

  // The series keeps its dates: `date` may be an exception's, or a month's last day in place of a later one.
  const seriesDate = getPreviousDate(occurrence.seriesStartAt);
  return seriesDate.equals(date)
    ? updated.startAt
    : toInstant({ date: seriesDate, time, timeZone: updated.timeZone });
}
