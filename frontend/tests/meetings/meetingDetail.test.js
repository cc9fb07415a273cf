import { screen } from '@testing-library/react-native';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification, buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import {
  MAREK,
  MEETING_URL,
  OLGA,
  PAST_INTERVAL,
  renderDetail,
  SERIES_FIELDS,
  SYNCED_ATTENDANCE,
} from './meetingFixtures';

const EDIT_ACTION_PATTERN = /^(Edit|Cancel) meeting$/;

test('shows the time, series position, location and notes', async () => {
  await renderDetail({ ...SERIES_FIELDS, location: 'Room 2', notes: 'Bring the mock-ups' });

  for (const text of [
    'Wednesday, 13 January ·',
    '10:00 – 11:30',
    'Weekly, 2 of 12',
    'Room 2',
    'Bring the mock-ups',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("names no planning zone that is the device's own", async () => {
  await renderDetail({ timeZone: 'Europe/Warsaw' });

  expect(screen.queryByText(/^Planned for/)).toBeNull();
});

test.each([
  ['America/New_York', -300, 'Planned for 04:00 in America/New York'],
  ['Asia/Kolkata', 330, 'Planned for 14:30 in Asia/Kolkata'],
])('names the planning zone %s', async (timeZone, utcOffsetMinutes, expectedText) => {
  await renderDetail({ timeZone, utcOffsetMinutes });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the RSVPs of an ended meeting in the past tense', async () => {
  await renderDetail(PAST_INTERVAL);

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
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

test.each([
  ["an admin for another member's meeting", 'admin', MAREK.id],
  ['the team member who is the organizer', 'team', OLGA.id],
])('offers Edit and Cancel to %s', async (description, role, organizerId) => {
  await renderDetail({ organizerId }, { role });

  await pressButton('More actions');

  expect(screen.getAllByText(EDIT_ACTION_PATTERN)).toHaveLength(2);
});

test.each(['team', 'client'])('offers no Edit or Cancel to a participant with role %s', async (role) => {
  await renderDetail({ organizerId: MAREK.id }, { role });

  await pressButton('More actions');

  expect(screen.queryByText(EDIT_ACTION_PATTERN)).toBeNull();
});

test('cancels this and the following meetings after a confirmation', async () => {
  await renderDetail(SERIES_FIELDS);
  await pressButton('More actions');
  await pressButton('Cancel meeting');
  await pressControl('radio', 'This and following');

  await pressButton('Cancel meetings');

  expect(listRequests('DELETE', MEETING_URL)).toMatchObject([{ params: { scope: 'following' } }]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

describe('in an archived project', () => {
  beforeEach(async () => {
    mockApi.onGet('/projects/project-1').reply(200, buildProject({ archived: true }));
    await renderDetail({ attendance: SYNCED_ATTENDANCE, callUrl: 'https://meet.example.com/review' });
    await screen.findByText(/^The project is archived/);
  });

  test('shows an upcoming meeting as cancelled, without Join call', () => {
    expect(screen.getByText(/this meeting is cancelled$/)).toBeOnTheScreen();
    expect(screen.queryByText('Join call')).toBeNull();
  });

  test('disables the RSVP', () => {
    expect(screen.getByRole('radio', { name: 'Yes' })).toBeDisabled();
  });

  test('shows the sync as off', () => {
    expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
  });

  test('offers no Edit or Cancel', async () => {
    await pressButton('More actions');

    expect(screen.queryByText(EDIT_ACTION_PATTERN)).toBeNull();
  });
});

test('shows the not-found state after another user cancels the meeting', async () => {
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
