import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import {
  MEETING_URL,
  PAST_INTERVAL,
  renderDetail,
  selectOption,
  SERIES_FIELDS,
  SYNCED_ATTENDANCE,
} from './meetingFixtures';

const ATTENDANCE_URL = `${MEETING_URL}/attendance`;

test('shows an RSVP before the response', async () => {
  await renderDetail({}, { role: 'client' });
  mockApi.onPatch(ATTENDANCE_URL).reply(createDeferredReply().waitForReply);

  await pressControl('radio', 'No');

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(screen.getByText('Not going')).toBeOnTheScreen();
});

test('reverts an RSVP that the server rejects', async () => {
  await renderDetail();
  // A completed refetch would restore the RSVP without the rollback.
  mockApi.onGet(MEETING_URL).reply(createDeferredReply().waitForReply);
  mockApi.onPatch(ATTENDANCE_URL).reply(403, { code: 'not_allowed' });

  await pressControl('radio', 'Yes');

  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test.each([
  [{ rsvpStatus: 'tentative' }, () => pressControl('radio', 'Maybe')],
  [{ reminderMinutes: 0 }, () => selectOption('My reminder', 'At the start')],
  [{ syncToDevice: false }, () => pressControl('switch', 'Sync to device calendar')],
])('applies %j to the following meetings of a series', async (expectedBody, changeAttendance) => {
  await renderDetail({ ...SERIES_FIELDS, attendance: SYNCED_ATTENDANCE });
  await changeAttendance();

  await pressButton('This and following');

  expect(listRequests('PATCH', ATTENDANCE_URL)).toMatchObject([
    { body: expectedBody, params: { scope: 'following' } },
  ]);
});

test('shows no scope dialog for the last meeting of a series', async () => {
  await renderDetail({ ...SERIES_FIELDS, recurrence: { ...SERIES_FIELDS.recurrence, occurrenceNumber: 12 } });

  await pressControl('radio', 'Yes');

  expect(listRequests('PATCH', ATTENDANCE_URL)).toMatchObject([{ params: { scope: 'this' } }]);
});

test.each([
  ['the user does not attend', { attendance: null }],
  ['the meeting has ended', PAST_INTERVAL],
])('offers no RSVP when %s', async (description, fields) => {
  await renderDetail(fields);

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
  expect(screen.queryByText('Are you going?')).toBeNull();
});

test('shows the sync of a declined meeting as off, with no status line', async () => {
  await renderDetail({ attendance: { ...SYNCED_ATTENDANCE, rsvpStatus: 'declined' } });

  expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
  expect(screen.queryByText('Choose a calendar on this phone')).toBeNull();
});

test("returns to the meeting's reminder", async () => {
  await renderDetail({ ownReminderMinutes: 60, attendance: { ...SYNCED_ATTENDANCE, reminderMinutes: 60 } });
  mockApi.onPatch(ATTENDANCE_URL).reply(createDeferredReply().waitForReply);

  await selectOption('My reminder', /^Same as the meeting/);

  expect(listRequests('PATCH', ATTENDANCE_URL)).toMatchObject([{ body: { reminderMinutes: null } }]);
  expect(screen.getByRole('button', { name: 'My reminder' })).toHaveTextContent(/15 min before/);
});
