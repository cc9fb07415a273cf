// Temporal's plain dates and times have no zone, so no result depends on the zone of the server.
import { range } from 'es-toolkit';
import { toZonedDateTime } from '../utils/timeZones.js';

const WEEKDAYS_PER_WEEK = 5;

/** A Saturday or Sunday counts as the Friday before it. */
function addWeekdays(date, weekdayCount) {
  const monday = date.subtract({ days: date.dayOfWeek - 1 });
  const weekdayIndex = Math.min(date.dayOfWeek, WEEKDAYS_PER_WEEK) - 1 + weekdayCount;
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

function moveSchedule({ startAt, endAt, timeZone }, newStartAt) {
  return { startAt: newStartAt, endAt: new Date(newStartAt.getTime() + (endAt - startAt)), timeZone };
}

/** A schedule is `{startAt, endAt, timeZone}`. Returns the one that is `stepCount` repeats after `schedule`. */
export function repeatSchedule(schedule, frequency, stepCount) {
  if (stepCount === 0) return moveSchedule(schedule, schedule.startAt);

  const { date, time } = getLocalStart(schedule);
  const repeatDate = DATE_ADDERS[frequency](date, stepCount);
  return moveSchedule(schedule, toInstant({ date: repeatDate, time, timeZone: schedule.timeZone }));
}

/** Returns the schedule of every occurrence of a series that starts with `schedule`. */
export function expandSchedule(schedule, { frequency, occurrenceCount }) {
  return range(occurrenceCount).map((stepCount) => repeatSchedule(schedule, frequency, stepCount));
}

/** Returns the schedule of `occurrence` once an earlier one of its series changes from `previous` to `updated`. */
export function followScheduleChange(occurrence, { previous, updated }) {
  const isSameStart =
    previous.startAt.getTime() === updated.startAt.getTime() && previous.timeZone === updated.timeZone;
  if (isSameStart) return moveSchedule(updated, occurrence.startAt);

  const { date, time } = getLocalStart(updated);
  if (date.equals(getLocalStart(previous).date)) {
    // Keeps the occurrence's own date: `date` may be a month's last day that stands in for a later one.
    const startAt = toInstant({ date: getLocalStart(occurrence).date, time, timeZone: updated.timeZone });
    return moveSchedule(updated, startAt);
  }

  const { frequency, occurrenceNumber } = occurrence.recurrence;
  return repeatSchedule(updated, frequency, occurrenceNumber - previous.recurrence.occurrenceNumber);
}
