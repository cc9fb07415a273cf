import { fireEvent, screen } from '@testing-library/react-native';
import AllTicketsScreen from '../../src/screens/tickets/AllTicketsScreen';
import { getDueDatePresets } from '../../src/utils/tickets/ticketDueDate';
import { APPROVALS_URL, buildApproval } from '../approvals/approvalFixtures';
import { advanceTime } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import {
  CURRENT_USER,
  longPressTicketRow,
  mockMembers,
  renderTicketsTab,
  TEAM_MEMBER,
  TICKET_URL,
} from './ticketFixtures';

/** Serves one ticket, which applies each PATCH and is listed until the first one. */
function mockTicket(fields) {
  const ticket = buildTicket(fields);
  mockMembers();
  mockApi.onGet('/tickets').reply(() => [200, buildPage(mockApi.history.patch.length > 0 ? [] : [ticket])]);
  mockApi.onGet(TICKET_URL).reply(() => [200, ticket]);
  mockApi.onPatch(TICKET_URL).reply(({ data }) => [200, Object.assign(ticket, JSON.parse(data))]);
}

async function openSheet({ role, ...fields } = {}) {
  mockTicket(fields);
  await renderScreen(AllTicketsScreen, { role });
  await longPressTicketRow();
}

function listFieldNames() {
  return ['Status', 'Due date', 'Assignee'].filter((name) => screen.queryByRole('heading', { name }));
}

test('saves each choice with one tap, also after the row has left the list', async () => {
  await openSheet();

  for (const name of ['Marek Nowak', 'Tomorrow', 'In progress']) {
    await pressControl('radio', name);
    await advanceTime();
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }

  expect(listRequests('PATCH', TICKET_URL).map(({ body }) => body)).toEqual([
    { assigneeId: TEAM_MEMBER.id, expectedValues: { assigneeId: null } },
    { dueAt: new Date(2027, 0, 13, 17).toISOString(), expectedValues: { dueAt: null } },
    { status: 'in_progress', expectedValues: { status: 'new' } },
  ]);
});

test('takes a ticket off the queue with "No reply needed"', async () => {
  await openSheet({ awaitingParty: 'staff', awaitingSince: new Date().toISOString() });

  await pressButton('No reply needed');

  expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
    awaitingParty: null,
    expectedValues: { awaitingParty: 'staff', commentCount: 0 },
  });
});

test('omits "No reply needed" while an approval awaits the client', async () => {
  mockApi.onGet(APPROVALS_URL).reply(200, buildPage([buildApproval()]));

  await openSheet({ awaitingParty: 'client', awaitingSince: new Date().toISOString() });

  expect(screen.getByText(/^With the client/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'No reply needed' })).toBeNull();
});

test.each([
  ['No reply needed', 'admin'],
  ['Take it', 'team'],
])('ignores a status that a double tap on "%s" hits', async (buttonName, role) => {
  await openSheet({ role, awaitingParty: 'staff', awaitingSince: new Date().toISOString() });

  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(100);
  await pressControl('radio', 'Rejected');

  expect(listRequests('PATCH', TICKET_URL)).toHaveLength(1);
});

test('says that the ticket has changed when a colleague set the same field first', async () => {
  await openSheet();
  mockApi.onPatch(TICKET_URL).reply(409, { code: 'edit_conflict' });

  await pressControl('radio', 'Marek Nowak');

  expect(screen.getByText('This ticket has just changed. Check its activity first.')).toBeOnTheScreen();
});

test('restores the previous choice when the server refuses', async () => {
  await openSheet();
  mockApi.onPatch(TICKET_URL).reply(403, { code: 'not_allowed' });

  await pressControl('radio', 'Done');

  expect(screen.getByRole('radio', { name: 'New' })).toBeChecked();
});

test('offers an assignee of the team the status and a handover, but no due date', async () => {
  await openSheet({ role: 'team', assignee: CURRENT_USER });

  expect(listFieldNames()).toEqual(['Status', 'Assignee']);
});

test('lets a team member take an unassigned ticket before changing it', async () => {
  await openSheet({ role: 'team' });
  expect(listFieldNames()).toEqual([]);

  await pressButton('Take it');
  await advanceTime();

  expect(listFieldNames()).toEqual(['Status', 'Assignee']);
});

test.each([
  ['a client', { role: 'client' }],
  ["a team member on a colleague's ticket", { role: 'team' }],
  ['an admin in an archived project', { project: { archived: true } }],
])('does not open for %s', async (description, options) => {
  mockTicket({ assignee: TEAM_MEMBER });
  await renderTicketsTab(options);

  await longPressTicketRow();

  expect(screen.queryByRole('button', { name: 'Back to the list' })).toBeNull();
});

test('offers no field of a ticket that was deleted meanwhile', async () => {
  mockTicket();
  await renderTicketsTab();
  mockApi.onGet(TICKET_URL).reply(404, { code: 'not_found' });

  await longPressTicketRow();

  expect(screen.getByText(/^It was deleted/)).toBeOnTheScreen();
  expect(listFieldNames()).toEqual([]);
});

test.each([
  [9, new Date(2027, 0, 12, 17)],
  [17, new Date(2027, 0, 12, 23, 59)],
])('offers only future due dates at hour %i', (hour, today) => {
  expect(getDueDatePresets(new Date(2027, 0, 12, hour))).toEqual({
    today,
    tomorrow: new Date(2027, 0, 13, 17),
    nextWeek: new Date(2027, 0, 19, 17),
  });
});
