import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildProject, buildTicket } from '../helpers/records';
import { renderEditor, selectOption } from './meetingFixtures';

beforeEach(async () => {
  mockApi.onGet('/projects/project-1').reply(200, buildProject());
  mockApi.onGet('/tickets/ticket-1').reply(200, buildTicket());
  await renderEditor({ projectId: 'project-1', ticketIds: ['ticket-1'] });
  await enterText('Title', 'Kickoff');
});

test('omits the agenda without a project', async () => {
  await selectOption('Project', /^No project/);

  expect(screen.queryByText('Agenda')).toBeNull();
});

test('restores the agenda when the project is changed back', async () => {
  await selectOption('Project', 'Shop');
  await selectOption('Project', 'Website');

  await pressButton('Save');

  expect(listRequests('POST', '/meetings')).toMatchObject([{ body: { ticketIds: ['ticket-1'] } }]);
});

test('marks the deleted ticket that fails the save', async () => {
  mockApi.onGet('/tickets/ticket-1').reply(404, { code: 'not_found' });
  mockApi.onPost('/meetings').reply(400, {
    code: 'invalid_input',
    fields: { ticketIds: { code: 'ticket_outside_project' } },
    unavailableTicketIds: ['ticket-1'],
  });

  await pressButton('Save');

  expect(await screen.findByText('This ticket was deleted')).toBeOnTheScreen();
  expect(screen.getByText('#1 The contact form sends nothing')).toBeOnTheScreen();
});
