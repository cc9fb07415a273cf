import { screen } from '@testing-library/react-native';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildProject, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { PROJECT_URL, renderTicketsTab } from './ticketFixtures';

test.each([
  ['team', ['user-anna'], 1],
  ['team', [], 0],
  ['client', ['user-1'], 0],
])(
  'for role %s and clientIds %j, shows %i notices that clients see the ticket',
  async (role, clientIds, noticeCount) => {
    mockApi.onGet(PROJECT_URL).reply(200, buildProject({ clientIds }));

    await renderScreen(TicketEditorScreen, { params: { projectId: 'project-1' }, role });

    expect(screen.queryAllByText("This project's clients will see this ticket.")).toHaveLength(noticeCount);
  },
);

test('switches from Closed to Open when a ticket is created', async () => {
  mockApi.onGet(PROJECT_URL).reply(200, buildProject());
  mockApi.onPost('/tickets').reply(201, buildTicket());
  await renderTicketsTab({ routes: { TicketEditor: TicketEditorScreen } });
  await pressControl('radio', 'Closed');
  await pressButton('New ticket');
  await enterText('Title', 'Broken link');

  await pressButton('Create ticket');

  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});
