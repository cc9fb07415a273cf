import { fireEvent, screen } from '@testing-library/react-native';
import UnsentScreen from '../../src/screens/settings/UnsentScreen';
import { discardUnsentItem } from '../../src/services/messages/unsent.thunks';
import { selectUnsentCount, selectUnsentItems } from '../../src/store/messages/unsent.selectors';
import { advanceTime, dispatchAndSettle, emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { CLIENT, CURRENT_USER, TICKET_URL } from '../tickets/ticketFixtures';
import { APPROVALS_URL, buildApproval, DECISION_URL, renderTicketWithApprovals } from './approvalFixtures';

/** A dialog repeats the label of the card's button that opened it. */
async function pressDialogButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

test.each([
  ['a client', 'pending', { role: 'client' }, ['Approve', 'Decline']],
  ['staff', 'pending', { role: 'team' }, ['Withdraw']],
  ['a client', 'approved', { role: 'client' }, []],
  ['staff', 'declined', { role: 'admin' }, []],
  ['a client of an archived project', 'pending', { role: 'client', project: { archived: true } }, []],
])('offers %s the permitted actions on a %s card', async (description, status, options, expectedNames) => {
  await renderTicketWithApprovals([buildApproval({ status })], options);

  expect(screen.getByText('PLN 2,400.50')).toBeVisible();
  expect(['Approve', 'Decline', 'Withdraw'].filter((name) => screen.queryByRole('button', { name }))).toEqual(
    expectedNames,
  );
});

test('approves after a confirmation that repeats the amount', async () => {
  await renderTicketWithApprovals([buildApproval()], { role: 'client' });
  mockApi.onPost(DECISION_URL).reply(200, buildApproval({ status: 'approved' }));
  mockApi.onGet(APPROVALS_URL).reply(createDeferredReply().waitForReply);

  await pressButton('Approve');
  expect(screen.getByText('Approve PLN 2,400.50?')).toBeOnTheScreen();
  await pressDialogButton('Approve');

  expect(listRequests('POST', DECISION_URL).map(({ body }) => body)).toEqual([{ status: 'approved' }]);
  expect(screen.getByText(`Approved by ${CLIENT.name}`)).toBeVisible();
});

test('declines with a reason', async () => {
  await renderTicketWithApprovals([buildApproval()], { role: 'client' });
  mockApi.onPost(DECISION_URL).reply(200, buildApproval({ status: 'declined' }));

  await pressButton('Decline');
  await enterText('Reason (optional)', 'Too much');
  await pressDialogButton('Decline');

  expect(listRequests('POST', DECISION_URL)[0].body).toEqual({ status: 'declined', reason: 'Too much' });
});

test.each([
  ['Approve', 'client'],
  ['Withdraw', 'team'],
])('a double tap on %s does not confirm its dialog', async (name, role) => {
  await renderTicketWithApprovals([buildApproval()], { role });

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
  await pressDialogButton(name);

  expect(listRequests('POST', DECISION_URL)).toEqual([]);
});

describe('a typed reason', () => {
  let app;

  beforeEach(async () => {
    app = await renderTicketWithApprovals([buildApproval()], { role: 'client' });
    await pressButton('Decline');
    await enterText('Reason (optional)', 'Too much');
    await advanceTime();
  });

  test('is restored after a restart', async () => {
    await app.restartApp();
    await advanceTime();

    await pressButton('Decline');

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Too much');
  });

  test('stays readable after its ticket is deleted', async () => {
    mockApi.onGet(TICKET_URL).reply(404, { code: 'not_found' });

    await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1' });
    await advanceTime(1000);

    expect(screen.getByText('Reason for declining')).toBeVisible();
    expect(screen.getByText('Too much')).toBeVisible();
  });

  test('leaves no draft once its author approves instead', async () => {
    const { store } = await app.restartApp();
    await advanceTime();
    mockApi.onPost(DECISION_URL).reply(200, buildApproval({ status: 'approved' }));

    await pressButton('Approve');
    await pressDialogButton('Approve');

    expect(selectUnsentCount(store.getState())).toBe(0);
  });

  test('does not prefill the next approval', async () => {
    const approvals = [buildApproval({ id: 'approval-2' }), buildApproval({ status: 'withdrawn' })];
    mockApi.onGet(APPROVALS_URL).reply(200, buildPage(approvals));
    await app.restartApp();
    await advanceTime();

    await pressButton('Decline');

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('');
  });

  test('opens its ticket from Unsent', async () => {
    screen.unmount();
    await renderScreen(UnsentScreen, { account: null, services: app.services });

    await pressButton('Open');

    expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
  });

  test('can be deleted as an unsent item', async () => {
    const [item] = selectUnsentItems(app.store.getState());

    await dispatchAndSettle(app.store, discardUnsentItem(item));

    expect(selectUnsentCount(app.store.getState())).toBe(0);
  });

  test('leaves no draft once it is sent', async () => {
    mockApi.onPost(DECISION_URL).reply(200, buildApproval({ status: 'declined' }));

    await pressDialogButton('Decline');

    expect(selectUnsentCount(app.store.getState())).toBe(0);
  });
});

test('shows the outcome when someone else decided first', async () => {
  await renderTicketWithApprovals([buildApproval()]);
  mockApi.onPost(DECISION_URL).reply(409, { code: 'approval_decided', reason: 'approved' });
  mockApi.onGet(APPROVALS_URL).reply(200, buildPage([buildApproval({ status: 'approved' })]));

  await pressButton('Withdraw');
  await pressDialogButton('Withdraw');
  await pressButton('Cancel');

  expect(screen.getByText('This request has already been approved')).toBeOnTheScreen();
  expect(screen.getByText(`Approved by ${CLIENT.name}`)).toBeVisible();
});

test.each([
  ['approved', true],
  ['declined', false],
])('the deletion dialog of a ticket with a card that is %s warns: %s', async (status, isExpected) => {
  await renderTicketWithApprovals([buildApproval({ status })]);

  await pressButton('More actions');
  await pressButton('Delete ticket');

  expect(screen.queryByText(/The client approved a request/) !== null).toBe(isExpected);
});

test.each([
  ['an admin', true, [buildApproval({ status: 'withdrawn' })], {}],
  ['the assignee', true, [], { role: 'team', ticket: { assignee: CURRENT_USER } }],
  ['another team member', false, [], { role: 'team' }],
  ['a ticket with a pending card', false, [buildApproval()], {}],
  ['a closed ticket', false, [], { ticket: { status: 'done' } }],
  ['a project without a client', false, [], { project: { clients: [] } }],
])('the menu for %s has "Ask for approval": %s', async (description, isExpected, approvals, options) => {
  await renderTicketWithApprovals(approvals, options);

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Ask for approval' }) !== null).toBe(isExpected);
});
