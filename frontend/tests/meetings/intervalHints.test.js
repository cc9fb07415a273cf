import { screen } from '@testing-library/react-native';
import {
  PAST_INTERVAL,
  pickDateTime,
  renderEditor,
  renderMeetingEditor,
  selectOption,
  SERIES_FIELDS,
} from './meetingFixtures';

const RESET_HINT = /resets the other participants’ answers/;

test.each([
  ['has ended', PAST_INTERVAL.startAt, /^This time has passed/],
  ['has started', '2027-01-12T09:20:00.000Z', 'The start has already passed.'],
])('warns of a new meeting that %s', async (description, startAt, expectedHint) => {
  await renderEditor({ startAt });

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('does not warn of the unchanged time of a past meeting', async () => {
  await renderMeetingEditor(PAST_INTERVAL);

  expect(screen.queryByText(/passed/)).toBeNull();
});

test.each([
  [1, 'start', /^Starts, time/],
  [0, 'end', /^Ends, time/],
])('shows %i hints about reset answers for a new %s', async (expectedCount, description, pillName) => {
  const { services } = await renderMeetingEditor();

  await pickDateTime(services, pillName, '2027-01-13T12:00');

  expect(screen.queryAllByText(RESET_HINT)).toHaveLength(expectedCount);
});

test('says that a series on weekdays from a Saturday starts on Monday', async () => {
  await renderEditor({ startAt: '2027-01-16T09:00:00.000Z' });

  await selectOption('Repeat', 'On weekdays');

  expect(screen.getByText(/will start on Monday/)).toBeOnTheScreen();
});

test('says that a series on weekdays that moves to a Saturday continues on Monday', async () => {
  const recurrence = { ...SERIES_FIELDS.recurrence, frequency: 'weekdays' };
  const { services } = await renderMeetingEditor({ ...SERIES_FIELDS, recurrence });

  await pickDateTime(services, /^Starts, date/, '2027-01-16T10:00');

  expect(screen.getByText(/will continue on Monday/)).toBeOnTheScreen();
});
