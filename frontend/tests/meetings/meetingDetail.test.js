import { screen } from '@testing-library/react-native';
import MeetingDetailScreen from '../../src/screens/meetings/MeetingDetailScreen';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification, buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { MEETING_URL, mockMeeting, selectOption, SERIES_FIELDS } from './meetingFixtures';

const ATTENDANCE_URL = `${MEETING_URL}/attendance`;

function renderDetail(fields, options) {
  mockMeeting(fields);
  return renderScreen(MeetingDetailScreen, { params: { meetingId: 'meeting-1' }, ...options });
}

test('shows the time, series position, location and notes', async () => {
  await renderDetail({ ...SERIES_FIELDS, location: 'Room 2', notes: 'Bring the mock-ups' });

  for (const text of [
    'Wednesday, 13 January · 10:00 – 11:30',
    'Weekly, 2 of 12',
    'Room 2',
    'Bring the mock-ups',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/^Planned for/)).toBeNull();
});

test.each([
  ['America/New_York', -300, 'Planned for 04:00 in America/New York'],
  ['Asia/Kolkata', 330, 'Planned for 14:30 in Asia/Kolkata'],
])('names the planning zone %s', async (timeZone, utcOffsetMinutes, expectedText) => {
  await renderDetail({ timeZone, utcOffsetMinutes });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the call link', async () => {
  const { services } = await renderDetail({ callUrl: 'https://meet.example.com/review' });

  await pressButton('Join call');

  expect(services.systemActions.openedLinks).toEqual(['https://meet.example.com/review']);
});

test('opens an agenda ticket', async () => {
  await renderDetail({ tickets: [{ id: 'ticket-1', number: 42, title: 'Checkout', status: 'new' }] });

  await pressButton('#42 Checkout');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
});

test('shows an answer before the server confirms it', async () => {
  await renderDetail({}, { role: 'client' });
  mockApi.onPatch(ATTENDANCE_URL).reply(createDeferredReply().waitForReply);

  await pressControl('radio', 'No');

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(screen.getByText('Not going')).toBeOnTheScreen();
});

test('reverts an answer that the server refuses', async () => {
  await renderDetail();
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
  await renderDetail({
    ...SERIES_FIELDS,
    attendance: { rsvpStatus: null, reminderMinutes: 15, syncToDevice: true },
  });
  await changeAttendance();

  await pressButton('This and following');

  expect(listRequests('PATCH', ATTENDANCE_URL)).toMatchObject([
    { body: expectedBody, params: { scope: 'following' } },
  ]);
});

test('asks no scope for the last meeting of a series', async () => {
  await renderDetail({ ...SERIES_FIELDS, recurrence: { ...SERIES_FIELDS.recurrence, occurrenceNumber: 12 } });

  await pressControl('radio', 'Yes');

  expect(listRequests('PATCH', ATTENDANCE_URL)).toMatchObject([{ params: { scope: 'this' } }]);
});

test.each([
  ['the user does not attend', { attendance: null }],
  ['the meeting has ended', { startAt: '2027-01-11T09:00:00.000Z', endAt: '2027-01-11T10:00:00.000Z' }],
])('asks for no answer when %s', async (description, fields) => {
  await renderDetail(fields);

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
  expect(screen.queryByText('Are you going?')).toBeNull();
});

test.each([
  ['admin', 'user-marek', 2],
  ['team', 'user-1', 2],
  ['team', 'user-marek', 0],
  ['client', 'user-marek', 0],
])(
  'gives role %s with organizer %s %i of the actions edit and cancel',
  async (role, organizerId, expectedCount) => {
    await renderDetail({ organizerId }, { role });

    await pressButton('More actions');

    expect(screen.queryAllByText(/^(Edit|Cancel) meeting$/)).toHaveLength(expectedCount);
  },
);

test('cancels this and the following meetings after a confirmation', async () => {
  await renderDetail(SERIES_FIELDS);
  await pressButton('More actions');
  await pressButton('Cancel meeting');
  await pressControl('radio', 'This and following');

  await pressButton('Cancel meeting');

  expect(listRequests('DELETE', MEETING_URL)).toMatchObject([{ params: { scope: 'following' } }]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('is read-only in an archived project', async () => {
  mockApi.onGet('/projects/project-1').reply(200, buildProject({ archived: true }));
  await renderDetail();

  expect(await screen.findByText(/^The project is archived/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeDisabled();
  await pressButton('More actions');
  expect(screen.queryByText(/^(Edit|Cancel) meeting$/)).toBeNull();
});

test('replaces a meeting that another user cancels', async () => {
  await renderDetail();
  mockApi.onGet(MEETING_URL).reply(404, { code: 'not_found' });

  await emitSocketEvent('resource.changed', { resource: 'meeting', id: 'meeting-1' });

  expect(await screen.findByText('This meeting is no longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

test("marks the meeting's notifications read", async () => {
  const notification = buildNotification({ type: 'meeting', targetId: 'meeting-1' });
  mockApi.onGet('/notifications').reply(200, { ...buildPage([notification]), unreadCount: 1 });

  await renderDetail();

  expect(listRequests('POST', '/notifications/read-all')[0].body).toEqual({ targetId: 'meeting-1' });
});
