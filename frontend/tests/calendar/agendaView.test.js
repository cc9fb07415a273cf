import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import {
  buildGoalItem,
  buildMeetingItem,
  buildTicketItem,
  mockCalendarItems,
  pressByLabel,
  pressRetry,
  renderCalendar,
  renderCalendarWithServerError,
  selectView,
} from './calendarFixtures';

async function renderAgenda(items) {
  await renderCalendar(items);
  await selectView('Agenda');
}

async function scrollToEnd() {
  fireEvent(screen.getByText(/^Shown until/), 'endReached');
  await advanceTime();
}

test('groups items under their days, from today on', async () => {
  await renderAgenda([
    buildGoalItem('2027-01-11T18:00'),
    buildTicketItem('2027-01-13T15:00'),
    buildMeetingItem('2027-02-03T10:00', '2027-02-03T11:00'),
  ]);

  expect(screen.getAllByText(/January|February|Content freeze|Checkout button|Weekly review/)).toEqual(
    ['Tomorrow · Wednesday, 13 January', '#42 Checkout button', 'Wednesday, 3 February', 'Weekly review'].map(
      (text) => screen.getByText(text),
    ),
  );
});

test('shows three months at first', async () => {
  await renderAgenda([buildTicketItem('2027-03-10T15:00')]);

  expect(screen.getByText('Shown until 31 March')).toBeOnTheScreen();
});

test('loads later months at the end of the list', async () => {
  await renderAgenda([buildTicketItem('2027-03-10T15:00'), buildGoalItem('2027-05-20T18:00')]);

  await scrollToEnd();

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('requests no more months by itself after two empty ones', async () => {
  await renderAgenda([buildTicketItem('2027-01-13T15:00')]);
  const requestCount = listRequests('GET', '/calendar').length;

  await scrollToEnd();

  expect(listRequests('GET', '/calendar')).toHaveLength(requestCount);
});

test('lists once a day that two month grids share', async () => {
  await renderAgenda([buildGoalItem('2027-04-01T18:00')]);

  await pressByLabel('Look further ahead');

  expect(screen.getAllByText('Content freeze')).toHaveLength(1);
});

test('shows the empty state', async () => {
  await renderAgenda([]);

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test('loads every month with one Retry after a server error', async () => {
  await renderCalendarWithServerError();
  await selectView('Agenda');
  mockCalendarItems([buildGoalItem('2027-03-20T18:00')]);

  await pressRetry();

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('keeps the loaded months above the error of a later one', async () => {
  await renderAgenda([buildGoalItem('2027-01-20T18:00')]);
  mockApi.onGet('/calendar').reply(503, { code: 'service_unavailable' });

  await pressByLabel('Look further ahead');

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
});

test('reads what the month view cached, after a restart without a network', async () => {
  const { flushStorage, restartApp } = await renderCalendar([buildGoalItem('2027-02-10T18:00')]);
  await flushStorage();
  await advanceTime(5000);
  mockApi.onGet('/calendar').networkError();

  await restartApp();
  await selectView('Agenda');

  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});
