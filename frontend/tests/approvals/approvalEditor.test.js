import { screen } from '@testing-library/react-native';
import ApprovalEditorScreen from '../../src/screens/approvals/ApprovalEditorScreen';
import { selectLastCurrency } from '../../src/store/settings/preferences.slice';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { TICKET_URL } from '../tickets/ticketFixtures';
import { APPROVALS_URL, buildApproval, DECISION_URL } from './approvalFixtures';

async function fillEditor(amount, currency = 'PLN') {
  mockApi.onGet(TICKET_URL).reply(200, buildTicket());
  mockApi.onPost(APPROVALS_URL).reply(201, buildApproval({ currency }));
  const runtime = await renderScreen(ApprovalEditorScreen, { params: { ticketId: 'ticket-1' } });
  await enterText('What should the client approve?', 'Form and export');
  await enterText('Amount (optional)', amount);
  await pressButton(/^Currency:/);
  await enterText('Search all currencies', currency.toLowerCase());
  await pressControl('radio', new RegExp(currency));
  return runtime;
}

test('shows the formatted amount before it is sent', async () => {
  await fillEditor('2 400,5');

  expect(screen.getByText('The client will be asked for PLN 2,400.50')).toBeVisible();
});

test.each([
  ['2 400,50', 'PLN', { amountMinorUnits: 240050, currency: 'PLN' }],
  ['2400', 'JPY', { amountMinorUnits: 2400, currency: 'JPY' }],
  [' ', 'PLN', { amountMinorUnits: null, currency: null }],
])('sends "%s" %s in minor units', async (amount, currency, expectedFields) => {
  await fillEditor(amount, currency);

  await pressButton('Send to client');

  expect(listRequests('POST', APPROVALS_URL)[0].body).toMatchObject({
    text: 'Form and export',
    ...expectedFields,
  });
});

test('rejects decimals that the currency does not have', async () => {
  await fillEditor('2400.50', 'JPY');

  await pressButton('Send to client');

  expect(screen.getByText(/Enter an amount that this currency allows/)).toBeVisible();
  expect(listRequests('POST', APPROVALS_URL)).toEqual([]);
});

test('remembers the currency', async () => {
  const { store } = await fillEditor('2400', 'JPY');

  await pressButton('Send to client');

  expect(selectLastCurrency(store.getState())).toBe('JPY');
});

test('withdraws a stored request and asks again when its amount is corrected after a lost response', async () => {
  mockApi.onPost(APPROVALS_URL).timeoutOnce();
  mockApi.onPost(DECISION_URL).reply(200, buildApproval({ status: 'withdrawn' }));
  await fillEditor('2400.50');
  await pressButton('Send to client');

  await enterText('Amount (optional)', '1800');
  await pressButton('Send to client');

  const [firstBody, , lastBody] = listRequests('POST', APPROVALS_URL).map(({ body }) => body);
  expect(listRequests('POST', DECISION_URL)[0].body).toEqual({ status: 'withdrawn' });
  expect(lastBody.amountMinorUnits).toBe(180000);
  expect(lastBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});
