import { screen } from '@testing-library/react-native';
import { accountApi } from '../../src/api/account.api';
import AllTicketsScreen from '../../src/screens/tickets/AllTicketsScreen';
import { advanceTime, dispatchAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildPage, buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { mockProjectLists } from '../projects/projectFixtures';
import { CURRENT_USER, getLastListParameters, OPEN_STATUSES } from './ticketFixtures';

const PROJECTS = [
  buildProject({ clientIds: ['user-2'] }),
  buildProject({ id: 'project-2', name: 'Handbook' }),
];

test('names the project of each ticket', async () => {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ projectName: 'Online shop' })]));
  await renderScreen(AllTicketsScreen);

  expect(screen.getByText('Online shop')).toBeVisible();
});

test('includes Overdue in the accessible name of an overdue ticket only', async () => {
  const tickets = [
    buildTicket({ id: 'ticket-1', number: 1, dueAt: '2027-01-11T10:00:00.000Z' }),
    buildTicket({ id: 'ticket-2', number: 2, dueAt: '2027-01-13T10:00:00.000Z' }),
  ];
  mockApi.onGet('/tickets').reply(200, buildPage(tickets));

  await renderScreen(AllTicketsScreen);

  expect(screen.getByRole('button', { name: /Overdue/ })).toHaveAccessibleName(/^#1 /);
});

test.each([
  ['team', 'Mine', { assignedToMe: true, sort: 'urgency' }],
  ['team', 'Needs reply', { awaitingReply: true, sort: 'urgency' }],
  ['team', 'With client', { awaitingClient: true, sort: 'urgency' }],
  ['admin', 'Unassigned', { unassigned: true, sort: 'urgency' }],
  ['admin', 'Overdue', { overdue: true, sort: 'urgency' }],
  ['client', 'My requests', { requesterId: CURRENT_USER.id }],
])('requests the tickets of the %s view "%s"', async (role, viewName, expectedParameters) => {
  mockProjectLists(PROJECTS);
  await renderScreen(AllTicketsScreen, { role });

  await pressControl('radio', viewName);

  expect(getLastListParameters()).toEqual({ ...expectedParameters, cursor: null });
});

test('hides the staff views from a client', async () => {
  await renderScreen(AllTicketsScreen, { role: 'client' });

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('returns to all tickets when a change of role removes the selected view', async () => {
  const { store } = await renderScreen(AllTicketsScreen, { role: 'team' });
  await pressControl('radio', 'Overdue');
  mockApi.onGet('/me').reply(200, buildAccount({ role: 'client' }));

  await dispatchAndSettle(store, accountApi.endpoints.getAccount.initiate());

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('sends one trimmed search for consecutive keystrokes', async () => {
  await renderScreen(AllTicketsScreen);

  await enterText('Search tickets', ' #4');
  await enterText('Search tickets', ' #42 ');
  await screen.findByText('No tickets match');

  expect(listRequests('GET', '/tickets').map(({ params }) => params.search)).toEqual([undefined, '#42']);
});

test('labels a match in an archived project', async () => {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ isProjectArchived: true })]));
  await renderScreen(AllTicketsScreen);

  expect(screen.getByText('Archived')).toBeVisible();
});

test('shows the matching line, and opens the ticket at its comment', async () => {
  const searchMatch = { text: 'Only in Safari', start: 8, end: 14, commentId: 'comment-1', isInternal: true };
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ searchMatch })]));
  await renderScreen(AllTicketsScreen);
  expect(screen.getByText('Only in Safari')).toBeVisible();

  await pressButton(/Internal note, Only in Safari/);

  expect(getCurrentRoute().params).toEqual({
    ticketId: 'ticket-1',
    commentId: 'comment-1',
    isInternal: true,
  });
});

test('offers to extend a search without matches to all tickets', async () => {
  await renderScreen(AllTicketsScreen);
  await pressControl('radio', 'Overdue');
  await enterText('Search tickets', 'banner');
  await screen.findByText('No tickets match');

  await pressButton('Search all tickets');

  expect(getLastListParameters()).toEqual({ search: 'banner', includeArchived: true, cursor: null });
});

test('adds a ticket to the open Overdue view within a minute of its due time', async () => {
  await renderScreen(AllTicketsScreen);
  await pressControl('radio', 'Overdue');
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ dueAt: new Date().toISOString() })]));

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: /^#1 / })).toBeVisible();
});

async function filterOwnTickets() {
  mockProjectLists(PROJECTS);
  await renderScreen(AllTicketsScreen, { params: { view: 'assignedToMe' } });
  await pressControl('switch', 'Filters');
  await pressButton('Project');
  await pressControl('radio', 'Handbook');
  await pressControl('checkbox', 'Open');
}

test('combines a view with the project filter and the filters of a project list', async () => {
  await filterOwnTickets();

  expect(getLastListParameters()).toMatchObject({
    assignedToMe: true,
    projectId: 'project-2',
    status: OPEN_STATUSES,
  });
});

test.each([
  ['button', 'Clear filters'],
  ['switch', 'Filters'],
])('drops the filters and keeps the view on a press of the %s "%s"', async (role, name) => {
  await filterOwnTickets();

  await pressControl(role, name);

  expect(getLastListParameters()).toEqual({ assignedToMe: true, sort: 'urgency', cursor: null });
});

test("shows a view's count only while the list is not narrowed", async () => {
  mockApi.onGet('/tickets/counts').reply(200, { assignedToMe: 6 });
  await renderScreen(AllTicketsScreen);
  await pressControl('radio', 'Mine 6');

  await pressControl('switch', 'Filters');
  await pressControl('checkbox', 'Closed');

  expect(screen.getByRole('radio', { name: 'Mine' })).toBeChecked();
});
