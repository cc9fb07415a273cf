import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import CalendarScreen from '../../src/screens/calendar/CalendarScreen';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import {
  buildGoalItem,
  buildMeetingItem,
  buildTicketItem,
  mockCalendarItems,
  pressByLabel,
  renderCalendar,
} from './calendarFixtures';

const MEETING = buildMeetingItem('2027-01-12T12:00', '2027-01-12T13:00');
const TICKET = buildTicketItem('2027-01-12T15:00');
const GOAL = buildGoalItem('2027-01-12T18:00');

test("names a day's items by type", async () => {
  await renderCalendar([MEETING, TICKET, GOAL]);

  expect(screen.getByLabelText('Tuesday, 12 January, 1 meeting, 1 ticket, 1 goal')).toBeSelected();
});

test.each([
  ['Weekly review', { name: 'MeetingDetail', params: { meetingId: MEETING.id } }],
  ['#42 Checkout button', { name: 'TicketDetail', params: { ticketId: TICKET.id } }],
  ['Content freeze', { name: 'ProjectDetail', params: { projectId: 'project-1', tab: 'goals' } }],
])('opens "%s"', async (title, expectedRoute) => {
  await renderCalendar([MEETING, TICKET, GOAL]);

  fireEvent.press(screen.getByText(title));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('lists a meeting across midnight on both days', async () => {
  await renderCalendar([buildMeetingItem('2027-01-12T23:00', '2027-01-13T01:00')]);
  expect(screen.getByLabelText(/^Weekly review, 23:00 starts/)).toBeOnTheScreen();

  await pressByLabel('Wednesday, 13 January, 1 meeting');

  expect(screen.getByLabelText(/^Weekly review, 01:00 ends/)).toBeOnTheScreen();
});

test.each([
  ['Overdue', buildTicketItem('2027-01-12T08:00')],
  ['Closed', buildTicketItem('2027-01-12T08:00', { isDone: true })],
  ['Done', buildGoalItem('2027-01-12T08:00', { isDone: true })],
  ['Declined', { ...MEETING, rsvpStatus: 'declined' }],
  ['Repeats', { ...MEETING, seriesId: 'series-1' }],
])('marks an item with "%s"', async (expectedMark, item) => {
  await renderCalendar([item]);

  expect(screen.getByLabelText(new RegExp(`Website, ${expectedMark}$`))).toBeOnTheScreen();
});

test('shows the next month before its request is answered', async () => {
  await renderCalendar([buildGoalItem('2027-02-01T18:00')]);
  mockApi.onGet('/calendar').reply(createDeferredReply().waitForReply);

  await pressByLabel('Next month');

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('lists more rows than fit below the grid after the selection moves', async () => {
  await renderCalendar(range(6).map(() => buildTicketItem('2027-01-15T15:00')));

  await pressByLabel(/^Friday, 15 January/);

  expect(screen.getAllByText('#42 Checkout button')).toHaveLength(6);
});

test('returns to the current day', async () => {
  await renderCalendar([]);
  await pressByLabel('Previous month');

  await pressByLabel('Today');

  expect(screen.getByLabelText('Tuesday, 12 January')).toBeSelected();
});

test('filters by project', async () => {
  mockApi
    .onGet('/projects')
    .reply(200, buildPage([buildProject(), buildProject({ id: 'project-2', name: 'Shop' })]));
  await renderCalendar([MEETING, { ...GOAL, projectId: 'project-2' }]);

  await pressByLabel('Filter by project');
  fireEvent.press(screen.getByRole('radio', { name: 'Shop' }));
  await advanceTime();

  expect(screen.getByLabelText('Tuesday, 12 January, 1 goal')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly review')).toBeNull();
});

test('plans a meeting on the selected day', async () => {
  await renderCalendar([], { role: 'team' });
  await pressByLabel('Friday, 15 January');

  await pressByLabel('New meeting');

  expect(getCurrentRoute()).toMatchObject({
    name: 'MeetingEditor',
    params: { startAt: '2027-01-15T09:00:00.000Z' },
  });
});

test('offers a client no way to plan', async () => {
  await renderCalendar([], { role: 'client' });

  expect(screen.getByText('Nothing planned for this day')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/New meeting|Plan a meeting/)).toBeNull();
});

test('shows a meeting that another user creates', async () => {
  await renderCalendar([]);
  mockCalendarItems([MEETING]);

  await emitSocketEvent('resource.changed', { resource: 'meeting', id: MEETING.id });

  expect(await screen.findByText('Weekly review')).toBeOnTheScreen();
});

test('loads the month on Retry after an error', async () => {
  mockApi.onGet('/calendar').reply(503, { code: 'service_unavailable' });
  await renderScreen(CalendarScreen);
  mockCalendarItems([MEETING]);

  await pressByLabel('Retry');

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
});
