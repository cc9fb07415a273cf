import { screen } from '@testing-library/react-native';
import CalendarScreen from '../../src/screens/calendar/CalendarScreen';
import NotificationSettingsScreen from '../../src/screens/settings/NotificationSettingsScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildAccount, buildComment, buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { renderScreen } from '../helpers/renderScreen';
import { mockProjectLists } from '../projects/projectFixtures';
import {
  getLastListParameters,
  longPressTicketRow,
  OPEN_STATUSES,
  renderNewTicket,
  renderTicketDetail,
  renderTicketsTab,
} from './ticketFixtures';

async function renderTriageSheet(options) {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket()]));
  mockApi.onGet('/tickets/ticket-1').reply(200, buildTicket());
  await renderTicketsTab(options);
  await longPressTicketRow();
}

describe.each([true, false])('with hasTeam %s', (hasTeam) => {
  test.each([
    ['a ticket', renderTicketDetail, 'Unassigned'],
    ['a ticket, to oneself', renderTicketDetail, 'Take it'],
    ['a new ticket', renderNewTicket, 'Assignee'],
    ['the filters', renderTicketsTab, 'Assignee'],
    ['the quick actions', renderTriageSheet, 'Unassigned'],
    ['the settings', (options) => renderScreen(NotificationSettingsScreen, options), 'Assigned to me'],
  ])(`${hasTeam ? 'offers' : 'omits'} assignment in %s`, async (description, renderSubject, label) => {
    await renderSubject({ account: buildAccount({ hasTeam }) });

    expect(screen.queryAllByText(label)).toHaveLength(hasTeam ? 1 : 0);
  });
});

describe('a panel without a team', () => {
  const account = buildAccount({ hasTeam: false });

  test('lists all open tickets by urgency in place of the views by assignee', async () => {
    mockProjectLists([buildProject({ openCount: 2 }), buildProject({ id: 'project-2', openCount: 3 })]);
    await renderApp({ account });

    await pressButton('Open: 5');

    expect(getLastListParameters()).toEqual({ status: OPEN_STATUSES, sort: 'urgency', cursor: null });
    expect(screen.queryByText(/^(Mine|Unassigned)/)).toBeNull();
  });

  test('names the author as the only reader of a note', async () => {
    await renderTicketDetail({ account });

    await pressControl('radio', 'Internal note');

    expect(screen.getByText('Only you will see this')).toBeVisible();
  });

  test('has no calendar filter for a single project', async () => {
    mockProjectLists([buildProject()]);

    await renderScreen(CalendarScreen, { account });

    expect(screen.queryByRole('button', { name: 'Filter' })).toBeNull();
  });
});

describe('a panel without clients', () => {
  const account = buildAccount({ hasClients: false });

  test('has no comment modes and no audience line', async () => {
    await renderTicketDetail({ account });

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText(/will see this/)).toBeNull();
  });

  test('continues in note mode after an existing note', async () => {
    await renderTicketDetail({ account, comments: [buildComment({ isInternal: true })] });

    expect(screen.getByRole('radio', { name: 'Internal note' })).toBeChecked();
  });
});
