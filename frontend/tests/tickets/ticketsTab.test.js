import { screen } from '@testing-library/react-native';
import TicketsTab from '../../src/components/tickets/TicketsTab';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';
import { getLastListParameters, mockMembers, OPEN_STATUSES, TEAM_MEMBER } from './ticketFixtures';

function renderTicketsTab({ project, ...options } = {}) {
  mockMembers();
  return renderComponent(<TicketsTab project={buildProject(project)} />, options);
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

test('lists done and rejected tickets after one press', async () => {
  await renderTicketsTab({ project: { doneCount: 3 } });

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
