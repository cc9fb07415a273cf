import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_OCCURRENCE_COUNT, RECURRENCE_FREQUENCIES } from '@kwitek/common';
import fc from 'fast-check';
import { repeatSchedule } from '../src/domain/recurrence.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 1000 };
// Includes zones with a DST transition at midnight, a DST shift of 30 minutes, and a UTC offset ending in :45.
const TIME_ZONES = [
  'UTC',
  'Europe/Warsaw',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];

const repeatArbitrary = fc.record({
  quarterHourIndex: fc.noBias(fc.nat(2 * 365 * 96)),
  durationMinutes: fc.integer({ min: 1, max: 7 * 24 * 60 }),
  timeZone: fc.constantFrom(...TIME_ZONES),
  frequency: fc.constantFrom(...RECURRENCE_FREQUENCIES),
  stepCount: fc.nat(MAX_OCCURRENCE_COUNT - 1),
});

function buildSchedule(startAt, timeZone, durationMinutes = 60) {
  const startMs = new Date(startAt).getTime();
  return { startAt: new Date(startMs), endAt: new Date(startMs + durationMinutes * MINUTE_MS), timeZone };
}

function assertForAllRepeats(assertRepeat) {
  const property = fc.property(repeatArbitrary, (input) => {
    const startAt = Date.UTC(2027, 0, 1) + input.quarterHourIndex * 15 * MINUTE_MS;
    const first = buildSchedule(startAt, input.timeZone, input.durationMinutes);
    assertRepeat({ ...input, first, repeated: repeatSchedule(first, input.frequency, input.stepCount) });
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

/** Returns the timestamp whose UTC date and time are those of `instant` in `timeZone`. */
function getWallClockMs(instant, timeZone) {
  return Date.parse(`${new Date(instant).toLocaleString('sv', { timeZone })}Z`);
}

function addExpectedSteps(wallClockMs, frequency, stepCount) {
  const date = new Date(wallClockMs);
  if (frequency === 'monthly') {
    const monthIndex = date.getUTCMonth() + stepCount;
    const lastDay = new Date(Date.UTC(date.getUTCFullYear(), monthIndex + 1, 0)).getUTCDate();
    return date.setUTCMonth(monthIndex, Math.min(date.getUTCDate(), lastDay));
  }
  if (frequency === 'weekdays') {
    const days = Array.from({ length: 2 * stepCount + 3 }, (_, index) => wallClockMs + index * DAY_MS);
    return days.filter((dayMs) => ![0, 6].includes(new Date(dayMs).getUTCDay()))[stepCount];
  }
  return wallClockMs + stepCount * { daily: 1, weekly: 7, biweekly: 14 }[frequency] * DAY_MS;
}

function getClockChangeMs(instant, timeZone) {
  return (
    getWallClockMs(instant, timeZone) - getWallClockMs(instant - 60 * MINUTE_MS, timeZone) - 60 * MINUTE_MS
  );
}

test('repeats on the expected date at the same wall-clock time, unless a clock change skips it', () => {
  assertForAllRepeats(({ first, repeated, timeZone, frequency, stepCount }) => {
    const expectedMs = addExpectedSteps(getWallClockMs(first.startAt, timeZone), frequency, stepCount);
    const delayMs = getWallClockMs(repeated.startAt, timeZone) - expectedMs;
    const skippedMs = Math.max(getClockChangeMs(repeated.startAt, timeZone), 0);
    assert.ok(
      [0, skippedMs].includes(delayMs),
      `startAt is ${delayMs} ms after the expected wall-clock time`,
    );
  });
});

test('keeps the duration in every repeat', () => {
  assertForAllRepeats(({ repeated, durationMinutes }) => {
    assert.equal(repeated.endAt - repeated.startAt, durationMinutes * MINUTE_MS);
  });
});

test('takes the earlier instant of a time that a clock change repeats', () => {
  const first = buildSchedule('2027-10-30T02:30:00+02:00', 'Europe/Warsaw');

  assert.deepEqual(repeatSchedule(first, 'daily', 1).startAt, new Date('2027-10-31T02:30:00+02:00'));
});

test('keeps a first occurrence that starts at the later instant of a repeated time', () => {
  const first = buildSchedule('2027-10-31T02:30:00+01:00', 'Europe/Warsaw');

  assert.deepEqual(repeatSchedule(first, 'daily', 0), first);
});

test("ignores a clock change of the server's own zone", () => {
  process.env.TZ = 'America/New_York';
  const first = buildSchedule('2027-03-13T02:30:00+01:00', 'Europe/Warsaw');

  assert.deepEqual(repeatSchedule(first, 'daily', 1).startAt, new Date('2027-03-14T02:30:00+01:00'));
});
