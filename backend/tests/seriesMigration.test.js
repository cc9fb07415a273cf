import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as runMigration } from '../migrations/023_series_starts.js';
import { runTransaction } from '../src/config/database.js';
import { listItems, readBody } from './helpers/records.js';
import { callers } from './helpers/upgradedServer.js';

/**
 * Migrates one series of 1.0.0 in a temporary table that shadows `meetings`. `starts` are Warsaw times by
 * occurrence number, with a trailing `*` where `is_moved_individually` is set.
 */
function migrateSeries(frequency, starts, timeZone = 'Europe/Warsaw') {
  return runTransaction(async (transaction) => {
    await transaction.raw(`create temporary table meetings (
      id serial, series_id integer default 1, time_zone text, frequency text,
      occurrence_count integer default 7, occurrence_number integer, start_at timestamptz,
      is_moved_individually boolean
    ) on commit drop`);
    await transaction('meetings').insert(
      Object.entries(starts).map(([occurrenceNumber, start]) => ({
        frequency,
        timeZone,
        occurrenceNumber,
        startAt: `2027-${start.replace('*', '')} Europe/Warsaw`,
        isMovedIndividually: start.endsWith('*'),
      })),
    );
    await runMigration(transaction);
    return transaction.raw(`
      select occurrence_count,
        to_char(series_start_at at time zone 'Europe/Warsaw', 'MM-DD HH24:MI') as series_start
      from meetings order by occurrence_number`);
  });
}

for (const [description, frequency, starts, expectedStart] of [
  ['was only lengthened', 'daily', { 1: '03-01 10:00', 2: '03-02 10:00*' }, '03-02 10:00'],
  ['was moved, after a clock change', 'weekly', { 1: '03-22 10:00', 2: '03-30 12:00*' }, '03-29 10:00'],
  ['was moved, after a deleted one', 'biweekly', { 1: '02-01 10:00', 3: '03-02 12:00*' }, '03-01 10:00'],
  ['was moved, after a weekend', 'weekdays', { 1: '03-05 10:00', 2: '03-08 12:00*' }, '03-08 10:00'],
  ['was moved, after a Saturday', 'weekdays', { 1: '03-06 10:00', 2: '03-08 12:00*' }, '03-08 10:00'],
  [
    'was moved, as the first was',
    'weekdays',
    { 1: '03-04 08:00*', 2: '03-05 12:00*', 3: '03-08 10:00' },
    '03-05 10:00',
  ],
  [
    'was lengthened, after a series move',
    'weekly',
    { 1: '03-01 10:00', 2: '03-10 12:00*', 3: '03-17 12:00' },
    '03-10 12:00',
  ],
  ['was lengthened, as all were', 'weekly', { 1: '03-01 10:00*', 2: '03-08 10:00*' }, '03-08 10:00'],
  [
    'was lengthened, between short months',
    'monthly',
    { 2: '02-28 10:00', 3: '03-31 10:00*', 4: '04-30 10:00', 5: '05-31 10:00' },
    '03-31 10:00',
  ],
]) {
  test(`derives the series start of a second occurrence that ${description}`, async () => {
    const [, second] = await migrateSeries(frequency, starts);

    assert.equal(second.seriesStart, expectedStart);
  });
}

test('follows the clock change of CET, which PostgreSQL reads as a fixed offset', async () => {
  const [, second] = await migrateSeries('weekly', { 1: '03-22 10:00', 2: '03-30 12:00*' }, 'CET');

  assert.equal(second.seriesStart, '03-29 10:00');
});

test('ends a series at the last occurrence that was not cancelled', async () => {
  const [, second] = await migrateSeries('daily', { 1: '03-01 10:00', 2: '03-02 10:00' });

  assert.equal(second.occurrenceCount, 2);
});

test("moves the series of 1.0.0's database without its moved and its deleted occurrence", async () => {
  const listSeries = async () =>
    (await listItems(callers.olga, '/me/meetings')).filter(({ seriesId }) => seriesId);
  const [first] = await listSeries();
  const interval = { startAt: '2090-01-11T09:00:00.000Z', endAt: '2090-01-11T10:00:00.000Z' };

  await readBody(callers.olga.patch(`/meetings/${first.id}?scope=following`).send(interval));

  assert.deepEqual(
    (await listSeries()).map(({ startAt }) => startAt),
    [interval.startAt, '2090-01-17T13:00:00.000Z', '2090-02-01T09:00:00.000Z'],
  );
});
