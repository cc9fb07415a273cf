import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { getDayKey, groupEntriesByDay } from '../../src/utils/calendar/calendarDays';
import { computeMeetingBlocks } from '../../src/utils/calendar/weekLayout';
import { buildMeetingItem } from './calendarFixtures';

function computeDayBlocks(day, items) {
  return computeMeetingBlocks(groupEntriesByDay(items, null)[getDayKey(`${day}T12:00`)]);
}

/** Maps each of `timeRanges`, such as `09:00-10:00`, to its `[columnIndex, columnSpan, columnCount]`. */
function computeColumns(timeRanges) {
  const items = timeRanges.map((title) =>
    buildMeetingItem(...title.split('-').map((time) => `2027-01-12T${time}`), { title }),
  );
  return Object.fromEntries(
    computeDayBlocks('2027-01-12', items).map((block) => [
      block.entry.item.title,
      [block.columnIndex, block.columnSpan, block.columnCount],
    ]),
  );
}

/** Compares the top left corner of `block` with the bottom right corner of `otherBlock`. */
function isStartBeforeEnd(block, otherBlock) {
  const left = block.columnIndex / block.columnCount;
  const otherRight = (otherBlock.columnIndex + otherBlock.columnSpan) / otherBlock.columnCount;
  return block.startMinute < otherBlock.endMinute && left < otherRight;
}

function isOverlapping(block, otherBlock) {
  return isStartBeforeEnd(block, otherBlock) && isStartBeforeEnd(otherBlock, block);
}

test('gives consecutive meetings the full width', () => {
  expect(computeColumns(['09:00-10:00', '10:00-11:00'])).toEqual({
    '09:00-10:00': [0, 1, 1],
    '10:00-11:00': [0, 1, 1],
  });
});

test('puts overlapping meetings side by side and reuses a free column', () => {
  expect(computeColumns(['09:00-10:00', '09:30-11:00', '10:00-12:00'])).toEqual({
    '09:00-10:00': [0, 1, 2],
    '09:30-11:00': [1, 1, 2],
    '10:00-12:00': [0, 1, 2],
  });
});

test('widens a meeting over the free columns to its right', () => {
  const columns = computeColumns(['09:00-13:00', '09:00-10:00', '09:30-10:00', '11:00-12:00']);

  expect(columns['11:00-12:00']).toEqual([1, 2, 3]);
});

test('clips a meeting across midnight to each day', () => {
  const items = [buildMeetingItem('2027-01-12T23:00', '2027-01-13T01:00')];

  expect(computeDayBlocks('2027-01-12', items)).toMatchObject([{ startMinute: 1380, endMinute: 1440 }]);
  expect(computeDayBlocks('2027-01-13', items)).toMatchObject([{ startMinute: 0, endMinute: 60 }]);
});

test('keeps a short meeting before midnight inside the grid', () => {
  const items = [buildMeetingItem('2027-01-12T23:55', '2027-01-13T00:00')];

  expect(computeDayBlocks('2027-01-12', items)).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});

test.each(['2027-03-28', '2027-10-31'])(
  'aligns a meeting with its hour label on clock change day %s',
  (day) => {
    const items = [buildMeetingItem(`${day}T10:00`, `${day}T11:00`)];

    expect(computeDayBlocks(day, items)).toMatchObject([{ startMinute: 600, endMinute: 660 }]);
  },
);

test('gives a positive height to a meeting whose wall clock end precedes its start', () => {
  const items = [buildMeetingItem('2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00')];

  expect(computeDayBlocks('2027-10-31', items)).toMatchObject([{ startMinute: 165, endMinute: 195 }]);
});

test('positions every meeting without covering another', () => {
  const interval = fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 1, max: 300 }));

  fc.assert(
    fc.property(fc.array(interval, { minLength: 1, maxLength: 20 }), (intervals) => {
      const items = intervals.map(([startMinute, durationMinutes]) => {
        const start = addMinutes('2027-01-12T00:00', startMinute);
        return buildMeetingItem(start, addMinutes(start, durationMinutes));
      });

      const blocks = computeDayBlocks('2027-01-12', items);

      expect(blocks).toHaveLength(items.length);
      for (const block of blocks)
        expect(blocks.filter((other) => isOverlapping(block, other))).toEqual([block]);
    }),
    { seed: 1 },
  );
});
