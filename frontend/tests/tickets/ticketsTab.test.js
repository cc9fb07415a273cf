import { screen } from '@testing-library/react-native';
import TicketsTab from '../../src/components/tickets/TicketsTab';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';
import { getLastListParameters, mockMembers, OPEN_STATUSES, TEAM_MEMBER } from './ticketFixtures';

function renderTicketsTab({ project, ...options } = {}) {
  mockMembers();
  return renderComponent(<TicketsTab project={buildProject({ doneCount: 3, ...project })} />, options);
}

test('requests the open tickets of the project first', async () => {
  await renderTicketsTab();

  expect(getLastListParameters()).toMatchObject({ projectId: 'project-1', status: OPEN_STATUSES });
  expect(screen.getByText('No open tickets')).toBeVisible();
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

test('offers no filters in a project without tickets', async () => {
  await renderTicketsTab({ project: { openCount: 0, doneCount: 0 } });

  expect(screen.getByText('No tickets yet')).toBeVisible();
  expect(screen.getByRole('button')).toHaveAccessibleName('New ticket');
});

test('lists a rejected ticket after one press, although no counter includes it', async () => {
  const ticket = buildTicket({ title: 'Out of scope', status: 'rejected' });
  mockApi
    .onGet('/tickets')
    .reply(({ params }) => [200, buildPage(params.status === OPEN_STATUSES ? [] : [ticket])]);
  await renderTicketsTab({ project: { openCount: 0, doneCount: 0 } });

  await pressButton('Show done and rejected');

  expect(screen.getByText('Out of scope')).toBeVisible();
});

test('offers done and rejected tickets below the last open one', async () => {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket()]));
  await renderTicketsTab();

  await pressButton('Show done and rejected');

  expect(getLastListParameters().status).toBe('done,rejected');
});

test('combines the four filters', async () => {
  await renderTicketsTab();

  await pressButton('Status: Open');
  await pressControl('radio', 'Unclear');
  await pressButton('Priority');
  await pressControl('checkbox', 'High');
  await pressControl('checkbox', 'Urgent');
  await pressButton('Done');
  await pressButton('Category');
  await pressControl('checkbox', 'Idea');
  await pressButton('Done');
  await pressButton('Assignee');
  await pressControl('radio', 'Marek Nowak');

  expect(getLastListParameters()).toMatchObject({
    status: 'unclear',
    priority: 'high,urgent',
    category: 'idea',
    assigneeId: TEAM_MEMBER.id,
  });
});

test('requests no members until the assignee filter is opened', async () => {
  await renderTicketsTab();

  expect(listRequests('GET', '/members')).toEqual([]);
});

test.each([
  ['Status: Open', 'All', 'Status: All'],
  ['Status: Open', 'On hold', 'Status: On hold'],
  ['Assignee', 'Marek Nowak', 'Assignee: Marek Nowak'],
  ['Assignee', 'Unassigned', 'Assignee: Unassigned'],
])('labels the filter "%s" with the selection "%s"', async (buttonName, optionName, expectedButtonName) => {
  await renderTicketsTab();

  await pressButton(buttonName);
  await pressControl('radio', optionName);

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeVisible();
});

test('offers to clear filters that match nothing', async () => {
  await renderTicketsTab();
  await pressButton('Assignee');
  await pressControl('radio', 'Unassigned');
  expect(screen.getByText('No tickets match')).toBeVisible();

  await pressButton('Clear filters');

  expect(screen.getByText('No open tickets')).toBeVisible();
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
