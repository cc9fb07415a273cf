import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildTicket } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { getLastListParameters, OPEN_STATUSES, renderTicketsTab } from './ticketFixtures';

test('requests the open tickets of the project first', async () => {
  await renderTicketsTab();

  expect(getLastListParameters()).toMatchObject({ projectId: 'project-1', status: OPEN_STATUSES });
});

test.each([
  [0, 'No tickets yet'],
  [3, 'No open tickets'],
])('titles the empty list of a project with %i done tickets "%s"', async (doneCount, expectedTitle) => {
  await renderTicketsTab({ project: { openCount: 0, doneCount } });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('shows number, title, status, priority and category in a row', async () => {
  const ticket = buildTicket({ number: 42, title: 'Checkout', status: 'on_hold', priority: 'urgent' });
  mockApi.onGet('/tickets').reply(200, buildPage([ticket]));
  await renderTicketsTab();

  expect(screen.getByRole('button', { name: /^#42/ })).toHaveTextContent(
    /#42.*Checkout.*On hold.*Urgent.*Bug/,
  );
});

test('opens the ticket of a pressed row', async () => {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket()]));
  await renderTicketsTab();

  await pressButton(/^#1/);

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
});

test('opens the editor for a client', async () => {
  await renderTicketsTab({ role: 'client' });

  await pressButton('New ticket');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketEditor', params: { projectId: 'project-1' } });
});

test('has no New ticket button in an archived project', async () => {
  await renderTicketsTab({ project: { archived: true } });

  expect(screen.queryByRole('button', { name: 'New ticket' })).toBeNull();
});
