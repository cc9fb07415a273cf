import { isSameDay } from 'date-fns/isSameDay';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { sortBy, takeWhile } from 'es-toolkit';

// A shorter block has no room for a line of text.
const MIN_BLOCK_MINUTES = 30;
const WORKDAY_START_MINUTE = 9 * minutesInHour;
const TOP_MARGIN_MINUTES = 30;

/** Reads the wall clock instead of the elapsed time, so that the hour labels hold on a clock change day. */
export function getMinuteOfDay(instant) {
  const date = new Date(instant);
  return date.getHours() * minutesInHour + date.getMinutes();
}

/**
 * Returns the minute at the top of a grid that has just opened: shortly before the next meeting, or else the
 * first one, of the selected day. A day without meetings uses those of the week.
 */
export function getInitialTopMinute({ entriesByDay, dayKeys, selectedDayKey, now }) {
  const weekEntries = dayKeys
    .flatMap((dayKey) => entriesByDay[dayKey] ?? [])
    .filter(({ item, isFirstDay }) => item.type === 'meeting' && isFirstDay);
  const dayEntries = weekEntries.filter(({ dayKey }) => dayKey === selectedDayKey);
  const meetings = (dayEntries.length > 0 ? dayEntries : weekEntries).map((entry) => entry.item);
  const meeting = meetings.find(({ endAt }) => new Date(endAt) > now) ?? meetings[0];
  return Math.max((meeting ? getMinuteOfDay(meeting.startAt) : WORKDAY_START_MINUTE) - TOP_MARGIN_MINUTES, 0);
}

function createBlock(entry) {
  const { item, isFirstDay, dayKey } = entry;
  const actualStartMinute = isFirstDay ? getMinuteOfDay(item.startAt) : 0;
  const actualEndMinute = isSameDay(item.endAt, dayKey) ? getMinuteOfDay(item.endAt) : minutesInDay;
  const startMinute = Math.min(actualStartMinute, minutesInDay - MIN_BLOCK_MINUTES);

  return { entry, startMinute, endMinute: Math.max(actualEndMinute, startMinute + MIN_BLOCK_MINUTES) };
}

function isColumnFree(column, block) {
  return column.every(
    (other) => other.endMinute <= block.startMinute || other.startMinute >= block.endMinute,
  );
}

/** Splits `sortedBlocks` into clusters of transitively overlapping blocks, each an array of columns. */
function createClusters(sortedBlocks) {
  const clusters = [];
  for (const block of sortedBlocks) {
    const columns = clusters.at(-1) ?? [];
    const freeColumns = columns.filter((column) => isColumnFree(column, block));

    if (freeColumns.length === columns.length) clusters.push([[block]]);
    else if (freeColumns.length > 0) freeColumns[0].push(block);
    else columns.push([block]);
  }
  return clusters;
}

function getColumnSpan(columns, columnIndex, block) {
  return 1 + takeWhile(columns.slice(columnIndex + 1), (column) => isColumnFree(column, block)).length;
}

/**
 * Positions one day's meeting entries on the time grid, overlapping ones side by side.
 * Returns blocks `{entry, startMinute, endMinute, columnIndex, columnSpan, columnCount}`.
 */
export function computeMeetingBlocks(meetingEntries) {
  const blocks = sortBy(meetingEntries.map(createBlock), ['startMinute', (block) => -block.endMinute]);

  return createClusters(blocks).flatMap((columns) =>
    columns.flatMap((column, columnIndex) =>
      column.map((block) => ({
        ...block,
        columnIndex,
        columnSpan: getColumnSpan(columns, columnIndex, block),
        columnCount: columns.length,
      })),
    ),
  );
}
