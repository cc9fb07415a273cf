// Time zones are resolved in Node, which validated them. PostgreSQL reads `CET` as a fixed offset, and some
// installations lack older names that phones report, such as `Europe/Kiev`.
import { partition, sortBy } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';

function addWeekdays(dateTime, weekdayCount) {
  const weekendCount = Math.floor((Math.min(dateTime.dayOfWeek, 5) - 1 + weekdayCount) / 5);
  return dateTime.add({ days: weekdayCount + 2 * weekendCount - Math.max(dateTime.dayOfWeek - 5, 0) });
}

// The repeat rules of 1.0.0. `stepCount` can be negative.
const STEP_ADDERS = {
  daily: (dateTime, stepCount) => dateTime.add({ days: stepCount }),
  weekdays: addWeekdays,
  weekly: (dateTime, stepCount) => dateTime.add({ weeks: stepCount }),
  biweekly: (dateTime, stepCount) => dateTime.add({ weeks: 2 * stepCount }),
  monthly: (dateTime, stepCount) => dateTime.add({ months: stepCount }),
};

function toLocalDateTime(date, timeZone) {
  return Temporal.Instant.fromEpochMilliseconds(date.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime();
}

/**
 * Returns the nearest of `siblings`, preferably one that was not moved. In a monthly series, the last day of a
 * short month can stand in for a later day, so any other date is preferred too.
 */
function findNeighbour({ frequency, timeZone, occurrenceNumber }, siblings) {
  function isShortMonthEnd({ startAt }) {
    const { day, daysInMonth } = toLocalDateTime(startAt, timeZone);
    return day < 31 && day === daysInMonth;
  }

  return sortBy(siblings, [
    'isMovedIndividually',
    (sibling) => frequency === 'monthly' && isShortMonthEnd(sibling),
    (sibling) => Math.abs(sibling.occurrenceNumber - occurrenceNumber),
  ])[0];
}

/** Returns the start that `meeting` has when it is repeated from `neighbour`. */
function projectStart({ frequency, timeZone, occurrenceNumber, startAt }, neighbour) {
  const stepCount = occurrenceNumber - neighbour.occurrenceNumber;
  const localStart = STEP_ADDERS[frequency](toLocalDateTime(neighbour.startAt, timeZone), stepCount);
  const isException = !localStart.equals(toLocalDateTime(startAt, timeZone));
  return {
    isNeighbourMoved: neighbour.isMovedIndividually,
    isException,
    startAt: isException ? new Date(localStart.toZonedDateTime(timeZone).epochMilliseconds) : startAt,
  };
}

function deriveSeriesStart(meeting, siblings) {
  const projections = partition(
    siblings,
    ({ occurrenceNumber }) => occurrenceNumber < meeting.occurrenceNumber,
  )
    .filter((candidates) => candidates.length > 0)
    .map((candidates) => projectStart(meeting, findNeighbour(meeting, candidates)));
  return sortBy(projections, ['isNeighbourMoved', 'isException'])[0]?.startAt ?? meeting.startAt;
}

export async function up(knex) {
  await knex.raw(`
    -- The start that the series gives an occurrence. It is an exception while start_at differs.
    alter table meetings add series_start_at timestamptz(3);

    update meetings set series_start_at = start_at, occurrence_count = (
      select max(occurrence_number) from meetings as sibling where sibling.series_id = meetings.series_id
    )
    where series_id is not null;
  `);

  // is_moved_individually was also set by a new duration, and stayed set after a move back.
  for (const meeting of await knex('meetings').whereNotNull('seriesId').where('isMovedIndividually', true)) {
    const { id, seriesId } = meeting;
    const siblings = await knex('meetings')
      .where({ seriesId })
      .whereNot({ id })
      .select('startAt', 'occurrenceNumber', 'isMovedIndividually');
    await knex('meetings')
      .where({ id })
      .update({ seriesStartAt: deriveSeriesStart(meeting, siblings) });
  }

  await knex.raw(`
    alter table meetings drop is_moved_individually, add check ((series_id is null) = (series_start_at is null));
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
