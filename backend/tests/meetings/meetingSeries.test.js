import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildInterval,
  createTestSeries,
  deleteTestMeeting,
  listOccurrences,
  postMeeting,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { listItems } from '../helpers/records.js';

/** Returns each start as `2090-01-09 10:00`. */
function formatStarts(meetings, timeZone = 'Europe/Warsaw') {
  const { format } = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return meetings.map((meeting) => format(new Date(meeting.startAt)));
}

async function createSeries(startAt, frequency, occurrenceCount) {
  return createTestSeries(await createTestPanel(), { startAt, recurrence: { frequency, occurrenceCount } });
}

for (const [frequency, expectedDates] of [
  ['daily', ['2090-01-12', '2090-01-13', '2090-01-14']],
  ['weekdays', ['2090-01-12', '2090-01-13', '2090-01-16']],
  ['weekly', ['2090-01-12', '2090-01-19', '2090-01-26']],
  ['biweekly', ['2090-01-12', '2090-01-26', '2090-02-09']],
  ['monthly', ['2090-01-12', '2090-02-12', '2090-03-12']],
]) {
  test(`repeats a Thursday meeting with the frequency ${frequency}`, async () => {
    const occurrences = await createSeries('2090-01-12T10:00:00+01:00', frequency, 3);

    assert.deepEqual(
      formatStarts(occurrences),
      expectedDates.map((date) => `${date} 10:00`),
    );
  });
}

test('keeps Mondays at 15:00 in Warsaw while New York changes its clocks first', async () => {
  const occurrences = await createSeries('2027-03-08T15:00:00+01:00', 'weekly', 4);

  assert.deepEqual(formatStarts(occurrences, 'America/New_York'), [
    '2027-03-08 09:00',
    '2027-03-15 10:00',
    '2027-03-22 10:00',
    '2027-03-29 09:00',
  ]);
});

test('repeats monthly from 30 January on 28 February and 30 March', async () => {
  const occurrences = await createSeries('2027-01-30T10:00:00+01:00', 'monthly', 3);

  assert.deepEqual(formatStarts(occurrences), ['2027-01-30 10:00', '2027-02-28 10:00', '2027-03-30 10:00']);
});

test('moves a daily 02:30 to 03:30 on the day that skips it', async () => {
  const occurrences = await createSeries('2027-03-27T02:30:00+01:00', 'daily', 3);

  assert.deepEqual(formatStarts(occurrences), ['2027-03-27 02:30', '2027-03-28 03:30', '2027-03-29 02:30']);
});

test('returns the number and UTC offset of each occurrence', async () => {
  const occurrences = await createSeries('2027-03-22T15:00:00+01:00', 'weekly', 2);

  assert.deepEqual(
    occurrences.map(({ recurrence, utcOffsetMinutes }) => ({ ...recurrence, utcOffsetMinutes })),
    [
      { frequency: 'weekly', occurrenceCount: 2, occurrenceNumber: 1, utcOffsetMinutes: 60 },
      { frequency: 'weekly', occurrenceCount: 2, occurrenceNumber: 2, utcOffsetMinutes: 120 },
    ],
  );
});

test('creates a series of 104 meetings', async () => {
  const { admin } = await createTestPanel();

  await postMeeting(admin, { recurrence: { frequency: 'weekly', occurrenceCount: 104 } });

  assert.equal((await listItems(admin, '/me/meetings')).length, 104);
});

for (const [scope, expectedTitles] of [
  ['this', ['Design review', 'Demo', 'Design review', 'Design review']],
  ['following', ['Design review', 'Demo', 'Demo', 'Demo']],
]) {
  test(`edits the occurrences in the scope ${scope}`, async () => {
    const panel = await createTestPanel();
    const [first, second] = await createTestSeries(panel);

    await updateTestMeeting(panel.admin, second, { title: 'Demo' }, scope);

    const titles = (await listOccurrences(panel.admin, first)).map((occurrence) => occurrence.title);
    assert.deepEqual(titles, expectedTitles);
  });
}

for (const [scope, expectedNumbers] of [
  ['this', [1, 3, 4]],
  ['following', [1]],
]) {
  test(`deletes the occurrences in the scope ${scope}`, async () => {
    const panel = await createTestPanel();
    const [first, second] = await createTestSeries(panel);

    await deleteTestMeeting(panel.admin, second, scope);

    const occurrences = await listOccurrences(panel.admin, first);
    const numbers = occurrences.map((occurrence) => occurrence.recurrence.occurrenceNumber);
    assert.deepEqual(numbers, expectedNumbers);
  });
}

test('leaves a deleted occurrence deleted when the series moves to another day', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel);
  await deleteTestMeeting(panel.admin, second);

  await updateTestMeeting(panel.admin, first, buildInterval('2090-01-10T12:00:00+01:00'), 'following');

  const starts = formatStarts(await listOccurrences(panel.admin, first));
  assert.deepEqual(starts, ['2090-01-10 12:00', '2090-01-24 12:00', '2090-01-31 12:00']);
});

test('applies all of a series edit but the time to an individually moved occurrence', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel);
  await updateTestMeeting(panel.admin, second, buildInterval('2090-01-18T08:00:00+01:00'));

  const fields = { title: 'Demo', ...buildInterval('2090-01-09T12:00:00+01:00') };
  await updateTestMeeting(panel.admin, first, fields, 'following');

  const [, moved, third] = await listOccurrences(panel.admin, first);
  assert.deepEqual(formatStarts([moved, third]), ['2090-01-18 08:00', '2090-01-23 12:00']);
  assert.equal(moved.title, 'Demo');
});

test('keeps the new wall-clock time of a moved series across a clock change', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel, { startAt: '2027-03-15T15:00:00+01:00' });

  await updateTestMeeting(panel.admin, first, buildInterval('2027-03-13T11:00:00+01:00'), 'following');

  const starts = formatStarts(await listOccurrences(panel.admin, first));
  assert.deepEqual(starts, ['2027-03-13 11:00', '2027-03-20 11:00', '2027-03-27 11:00', '2027-04-03 11:00']);
});

test('keeps the 31st when the hour of a monthly series changes on 28 February', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel, {
    startAt: '2027-01-31T10:00:00+01:00',
    recurrence: { frequency: 'monthly', occurrenceCount: 3 },
  });

  await updateTestMeeting(panel.admin, second, buildInterval('2027-02-28T14:00:00+01:00'), 'following');

  const starts = formatStarts(await listOccurrences(panel.admin, first));
  assert.deepEqual(starts, ['2027-01-31 10:00', '2027-02-28 14:00', '2027-03-31 14:00']);
});

test('gives the following occurrences a new duration and keeps their starts', async () => {
  const panel = await createTestPanel();
  const occurrences = await createTestSeries(panel);

  await updateTestMeeting(
    panel.admin,
    occurrences[0],
    buildInterval(occurrences[0].startAt, 90),
    'following',
  );

  assert.deepEqual(
    (await listOccurrences(panel.admin, occurrences[0])).map(({ startAt, endAt }) => ({ startAt, endAt })),
    occurrences.map(({ startAt }) => buildInterval(startAt, 90)),
  );
});

test('follows the clocks of the new timeZone after a series edit', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel, { startAt: '2027-03-08T15:00:00+01:00' });

  await updateTestMeeting(panel.admin, first, { timeZone: 'America/New_York' }, 'following');

  const starts = formatStarts(await listOccurrences(panel.admin, first), 'America/New_York');
  assert.deepEqual(starts, ['2027-03-08 09:00', '2027-03-15 09:00', '2027-03-22 09:00', '2027-03-29 09:00']);
});
