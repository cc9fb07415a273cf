import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import {
  buildGoalItem,
  buildMeetingItem,
  buildTicketItem,
  mockCalendarItems,
  pressByLabel,
  pressRetry,
  renderCalendar,
  renderCalendarWithServerError,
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

test.each([
  ['Wednesday, 13 January', '23:00 starts'],
  ['Thursday, 14 January', 'All day'],
  ['Friday, 15 January', '01:00 ends'],
])('lists a three-day meeting on %s as "%s"', async (day, expectedTime) => {
  await renderCalendar([buildMeetingItem('2027-01-13T23:00', '2027-01-15T01:00')]);

  await pressByLabel(`${day}, 1 meeting`);

  expect(screen.getByLabelText(`Weekly review, ${expectedTime}, Meeting, Website`)).toBeOnTheScreen();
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

test.each([
  ['Previous month', '2026-12-01T18:00'],
  ['Next month', '2027-02-01T18:00'],
])('shows prefetched items on "%s" without waiting for a response', async (buttonLabel, deadline) => {
  await renderCalendar([buildGoalItem(deadline)]);
  mockApi.onGet('/calendar').reply(createDeferredReply().waitForReply);

  await pressByLabel(buttonLabel);

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('shows an item that was created after its month was prefetched', async () => {
  await renderCalendar([]);
  mockCalendarItems([buildGoalItem('2027-02-01T18:00')]);

  await pressByLabel('Next month');

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('refetches only the visible month after a socket event', async () => {
  await renderCalendar([]);
  mockApi.resetHistory();

  await emitSocketEvent('resource.changed', { resource: 'meeting', id: MEETING.id });

  expect(listRequests('GET', '/calendar')).toMatchObject([{ params: { from: '2026-12-27T23:00:00.000Z' } }]);
});

test('lists more rows than fit below the grid after the selection moves', async () => {
  await renderCalendar(range(6).map(() => buildTicketItem('2027-01-15T15:00')));

  await pressByLabel(/^Friday, 15 January/);

  expect(screen.getAllByText('#42 Checkout button')).toHaveLength(6);
});

test('mounts no adjacent month', async () => {
  await renderCalendar([]);

  expect(screen.queryByLabelText('Monday, 15 February', { includeHiddenElements: true })).toBeNull();
});

test('changes the month when a day of the previous one is selected', async () => {
  await renderCalendar([]);

  await pressByLabel('Tuesday, 29 December 2026');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('selects the current day on a return to its month', async () => {
  await renderCalendar([]);
  await pressByLabel('Next month');

  await pressByLabel('Previous month');

  expect(screen.getByLabelText('Tuesday, 12 January')).toBeSelected();
});

test('returns to the current day on Today', async () => {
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

  await pressByLabel('Filter');
  fireEvent.press(screen.getByRole('radio', { name: 'Shop' }));
  await advanceTime();

  expect(screen.getByLabelText('Tuesday, 12 January, 1 goal')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly review')).toBeNull();
});

test('Only mine hides the items without isMine', async () => {
  await renderCalendar([{ ...MEETING, isMine: true }, GOAL]);

  await pressByLabel('Filter');
  await pressByLabel('Only mine');

  expect(screen.getByLabelText('Tuesday, 12 January, 1 meeting', { hidden: true })).toBeOnTheScreen();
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

test('offers a client without a project no way to plan', async () => {
  await renderCalendar([], { role: 'client' });

  expect(screen.getByText('Nothing planned for this day')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/New meeting|Plan a meeting|Ask for a call/)).toBeNull();
});

test('shows a meeting that another user creates', async () => {
  await renderCalendar([]);
  mockCalendarItems([MEETING]);

  await emitSocketEvent('resource.changed', { resource: 'meeting', id: MEETING.id });

  expect(await screen.findByText('Weekly review')).toBeOnTheScreen();
});

test('loads the month on Retry after an error', async () => {
  await renderCalendarWithServerError();
  mockCalendarItems([MEETING]);

  await pressRetry();

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
});

test('requests a month again if its prefetch failed', async () => {
  await renderCalendarWithServerError();
  await advanceTime();
  mockCalendarItems([buildGoalItem('2027-02-01T18:00')]);

  await pressByLabel('Next month');

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});
