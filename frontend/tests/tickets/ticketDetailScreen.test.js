import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { emitSocketEvent, setConnectivity } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification, buildPage } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { CURRENT_USER, renderTicketDetail, TEAM_MEMBER, TICKET_URL } from './ticketFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PAST_INSTANT = '2027-01-05T12:00:00.000Z';

function listEditableFields() {
  return ['Status', 'Priority', 'Category', 'Assignee', 'Due date'].filter((fieldName) =>
    screen.queryByRole('button', { name: new RegExp(`^${fieldName}:`) }),
  );
}

test.each([
  ['an admin', { role: 'admin' }, ['Status', 'Priority', 'Category', 'Assignee', 'Due date']],
  ['the assigned team member', { role: 'team', ticket: { assignee: CURRENT_USER } }, ['Status', 'Assignee']],
  ['another team member', { role: 'team', ticket: { assignee: TEAM_MEMBER } }, []],
  ['the client who wrote it', { role: 'client', ticket: { author: CURRENT_USER } }, []],
])('shows %s only the permitted controls', async (description, options, expectedFields) => {
  await renderTicketDetail(options);

  expect(screen.getByLabelText('Status: New')).toBeVisible();
  expect(listEditableFields()).toEqual(expectedFields);
});

test('is read-only in an archived project', async () => {
  await renderTicketDetail({ project: { archived: true } });

  expect(listEditableFields()).toEqual([]);
  expect(screen.queryByLabelText('Write a comment')).toBeNull();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

describe('status change', () => {
  async function selectDoneStatus() {
    await pressButton('Status: New');
    await pressControl('radio', 'Done');
  }

  beforeEach(async () => {
    await renderTicketDetail();
    // A completed refetch would restore the status without the rollback.
    mockApi.onGet(TICKET_URL).reply(createDeferredReply().waitForReply);
  });

  test('is shown before the response', async () => {
    mockApi.onPatch(TICKET_URL).reply(createDeferredReply().waitForReply);

    await selectDoneStatus();

    expect(screen.getByLabelText('Status: Done')).toBeVisible();
  });

  test('is reverted with the reason when the server rejects it', async () => {
    mockApi.onPatch(TICKET_URL).reply(403, { code: 'not_allowed' });

    await selectDoneStatus();

    expect(screen.getByLabelText('Status: New')).toBeVisible();
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  test('is reverted when offline', async () => {
    await setConnectivity('offline');

    await selectDoneStatus();

    expect(screen.getByLabelText('Status: New')).toBeVisible();
    expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  });
});

test.each([
  ['Priority: Normal', 'Urgent', { priority: 'urgent' }, { priority: 'normal' }],
  ['Category: Bug', 'Question', { category: 'question' }, { category: 'bug' }],
  ['Assignee: Olga Petrova', 'Marek Nowak', { assigneeId: TEAM_MEMBER.id }, { assigneeId: CURRENT_USER.id }],
  ['Assignee: Olga Petrova', 'Unassigned', { assigneeId: null }, { assigneeId: CURRENT_USER.id }],
])('sends one field when "%s" is set to "%s"', async (buttonName, optionName, changes, expectedValues) => {
  await renderTicketDetail({ ticket: { assignee: CURRENT_USER } });

  await pressButton(buttonName);
  await pressControl('radio', optionName);

  expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({ ...changes, expectedValues });
});

test('removes the due date', async () => {
  await renderTicketDetail({ ticket: { dueAt: PAST_INSTANT } });

  await pressButton(/^Due date:/);
  await pressButton('Remove due date');

  expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
    dueAt: null,
    expectedValues: { dueAt: PAST_INSTANT },
  });
});

test.each([
  ['on_hold', true],
  ['done', false],
  ['rejected', false],
])('marks a past due date of status %s as overdue: %s', async (status, expectedIsOverdue) => {
  await renderTicketDetail({ ticket: { status, dueAt: PAST_INSTANT } });

  expect(screen.queryByText(/Overdue/) !== null).toBe(expectedIsOverdue);
});

test.each([
  [PAST_INSTANT, 'Overdue · 5 Jan'],
  ['2027-01-12T06:30:00.000Z', 'Overdue · 07:30'],
])('labels the past due date %s as "%s"', async (dueAt, expectedLabel) => {
  await renderTicketDetail({ ticket: { dueAt } });

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('lists status changes', async () => {
  const statusChange = { id: 'change-1', from: 'new', to: 'done', by: TEAM_MEMBER, at: PAST_INSTANT };
  await renderTicketDetail({ statusChanges: [statusChange] });

  expect(screen.getByLabelText(/^Marek Nowak changed the status from New to Done/)).toBeVisible();
});

test('lets a client edit their own ticket but not delete it or plan a meeting', async () => {
  await renderTicketDetail({ role: 'client', ticket: { author: CURRENT_USER } });

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Edit ticket' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Move|Delete|Plan/ })).toBeNull();
});

describe('Copy link', () => {
  const expectedUrl = 'https://kwitek.test/open#ticket?panelId=panel-1&targetId=ticket-1';

  test('is in the menu', async () => {
    await renderTicketDetail();

    await pressButton('More actions');
    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(expectedUrl);
  });

  test('is the only action in an archived project', async () => {
    await renderTicketDetail({ project: { archived: true } });

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('Delete ticket', () => {
  beforeEach(async () => {
    mockApi.onDelete(TICKET_URL).reply(204);
    await renderTicketDetail();
    await pressButton('More actions');
    await pressButton('Delete ticket');
  });

  test('asks for confirmation before any request', () => {
    expect(screen.getByText('Delete ticket #1?')).toBeOnTheScreen();
    expect(listRequests('DELETE', TICKET_URL)).toHaveLength(0);
  });

  test('deletes the ticket and closes its screen once confirmed', async () => {
    await pressButton('Delete ticket');

    expect(listRequests('DELETE', TICKET_URL)).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

test('shows the deleted state when another user deletes the ticket', async () => {
  await renderTicketDetail();
  mockApi.onGet(TICKET_URL).reply(404, { code: 'not_found' });

  await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1', projectId: 'project-1' });

  expect(await screen.findByText('This ticket is gone')).toBeVisible();
});

test("marks the ticket's notifications read", async () => {
  mockApi.onGet('/notifications').reply(200, { ...buildPage([buildNotification()]), unreadCount: 1 });
  await renderTicketDetail();

  expect(listRequests('POST', '/notifications/read-all')[0].body).toEqual({ targetId: 'ticket-1' });
});
