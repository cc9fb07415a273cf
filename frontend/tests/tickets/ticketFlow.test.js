import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildComment, buildPage } from '../helpers/records';
import { mockMessageCreation } from '../messages/messageFixtures';
import {
  CLIENT,
  COMMENTS_URL,
  CURRENT_USER,
  renderNewTicket,
  renderTicketDetail,
  TEAM_MEMBER,
  TICKET_URL,
} from './ticketFixtures';

const TODAY = '2027-01-12T06:30:00.000Z';
const YESTERDAY = '2027-01-11T12:00:00.000Z';
const LAST_WEEK = '2027-01-05T12:00:00.000Z';
const PROJECT_WITH_CLIENT = { clients: [CLIENT], clientIds: [CLIENT.id] };
const AWAITING_STAFF = { awaitingParty: 'staff', awaitingSince: TODAY };

describe('awaited party', () => {
  test.each([
    ['team', 'Needs a reply since 07:30', 'staff', TODAY],
    ['team', 'With the client since yesterday', 'client', YESTERDAY],
    ['client', 'Needs your answer since 5 Jan', 'client', LAST_WEEK],
    ['client', 'Awaiting a reply since 07:30', 'staff', TODAY],
  ])('shows the role %s "%s"', async (role, expectedText, awaitingParty, awaitingSince) => {
    await renderTicketDetail({ role, ticket: { awaitingParty, awaitingSince } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('is cleared by "No reply needed" before the response', async () => {
    mockApi.onPatch(TICKET_URL).reply(createDeferredReply().waitForReply);
    await renderTicketDetail({ role: 'team', ticket: AWAITING_STAFF });

    await pressButton('No reply needed');

    expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
      awaitingParty: null,
      expectedValues: { awaitingParty: 'staff', commentCount: 0 },
    });
    expect(screen.queryByText(/Needs a reply/)).toBeNull();
  });

  test('stays when "No reply needed" conflicts with a new comment', async () => {
    mockApi.onPatch(TICKET_URL).reply(409, { code: 'edit_conflict' });
    await renderTicketDetail({ role: 'team', ticket: AWAITING_STAFF });

    await pressButton('No reply needed');

    expect(screen.getByText('This ticket has just changed. Check its activity first.')).toBeOnTheScreen();
    expect(screen.getByText(/Needs a reply/)).toBeVisible();
  });
});

describe('Question mode', () => {
  test('sends one question and returns to Reply', async () => {
    mockMessageCreation(COMMENTS_URL, buildComment);
    await renderTicketDetail({ project: PROJECT_WITH_CLIENT });
    await pressControl('radio', 'Question');
    await enterText('Ask the client', 'Which page?');

    await pressButton('Send');

    expect(listRequests('POST', COMMENTS_URL)[0].body).toMatchObject({ isQuestion: true, isInternal: false });
    expect(screen.getByRole('radio', { name: 'Reply' })).toBeChecked();
  });

  test('is absent in a project without clients', async () => {
    await renderTicketDetail({ project: { clients: [], clientIds: [] } });

    expect(screen.queryByRole('radio', { name: 'Question' })).toBeNull();
  });
});

describe('assignment', () => {
  test('"Take it" assigns the user before the response', async () => {
    mockApi.onPatch(TICKET_URL).reply(createDeferredReply().waitForReply);
    await renderTicketDetail({ role: 'team' });

    await pressButton('Take it');

    const expectedBody = { assigneeId: CURRENT_USER.id, expectedValues: { assigneeId: null } };
    expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual(expectedBody);
    expect(screen.getByRole('button', { name: 'Assignee: Olga Petrova' })).toBeVisible();
  });

  test.each([
    ['Someone else has already taken this ticket', 409, 'edit_conflict'],
    ['Not allowed', 403, 'not_allowed'],
  ])('"Take it" shows "%s" after a %s', async (expectedText, status, code) => {
    mockApi.onPatch(TICKET_URL).reply(status, { code });
    await renderTicketDetail({ role: 'team' });

    await pressButton('Take it');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lets the assignee unassign the ticket', async () => {
    await renderTicketDetail({ role: 'team', ticket: { assignee: CURRENT_USER } });

    await pressButton('Assignee: Olga Petrova');
    await pressControl('radio', 'Give it back');

    expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
      assigneeId: null,
      expectedValues: { assigneeId: CURRENT_USER.id },
    });
  });
});

test.each([
  ['to a client', { role: 'client' }],
  ['in an archived project', { project: { archived: true } }],
])('offers neither "Take it" nor "No reply needed" %s', async (description, options) => {
  await renderTicketDetail({ ticket: AWAITING_STAFF, ...options });

  expect(screen.queryByRole('button', { name: /Take it|No reply needed/ })).toBeNull();
});

describe('requester', () => {
  test("is sent with a team member's new ticket", async () => {
    await renderNewTicket({ role: 'team', project: PROJECT_WITH_CLIENT });
    await enterText('Title', 'New opening hours');
    await pressButton(/Requested by/);
    await pressControl('radio', CLIENT.name);

    await pressButton('Create ticket');

    expect(listRequests('POST', '/tickets')[0].body.requesterId).toBe(CLIENT.id);
  });

  test('is named on a ticket that staff filed', async () => {
    await renderTicketDetail({ ticket: { author: TEAM_MEMBER, requester: CLIENT, requesterId: CLIENT.id } });

    expect(screen.getByText(`Requested by ${CLIENT.name}`)).toBeVisible();
  });
});

describe('history', () => {
  test.each([
    ['priority from Normal to High', { field: 'priority', from: 'normal', to: 'high' }],
    ['due date from 5 Jan, 13:00 to No due date', { field: 'dueAt', from: LAST_WEEK, to: null }],
    [
      'assignee from Unassigned to Olga Petrova',
      { field: 'assigneeId', fromUser: null, toUser: CURRENT_USER },
    ],
  ])('lists a change of the %s', async (expectedText, change) => {
    const fieldChange = { id: 'change-1', by: TEAM_MEMBER, at: TODAY, ...change };
    mockApi.onGet(`${TICKET_URL}/field-changes`).reply(200, buildPage([fieldChange]));

    await renderTicketDetail();

    expect(screen.getByLabelText(`Marek Nowak changed the ${expectedText}, 07:30`)).toBeVisible();
  });

  test('marks an edited description', async () => {
    await renderTicketDetail({ ticket: { descriptionEditedAt: TODAY } });

    expect(screen.getByText('Description edited · Today, 07:30')).toBeVisible();
  });
});

describe('status explanation', () => {
  test("is shown under a client's ticket", async () => {
    await renderTicketDetail({ role: 'client', ticket: { status: 'deferred' } });

    expect(screen.getByText('Deferred · Put off until a later stage')).toBeVisible();
  });

  test("is shown in staff's status sheet", async () => {
    await renderTicketDetail();

    await pressButton('Status: New');

    expect(screen.getByText('Put off until a later stage')).toBeOnTheScreen();
  });
});
