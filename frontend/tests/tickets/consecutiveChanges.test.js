import { screen } from '@testing-library/react-native';
import AllTicketsScreen from '../../src/screens/tickets/AllTicketsScreen';
import { advanceTime, runAndSettle } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildPage, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { longPressTicketRow, mockMembers, TICKET_URL } from './ticketFixtures';

let storedTicket;

function applyPatch({ data }) {
  const { expectedValues, ...changes } = JSON.parse(data);
  const hasConflict = Object.entries(expectedValues).some(([name, value]) => storedTicket[name] !== value);
  if (hasConflict) return [409, { code: 'edit_conflict' }];
  storedTicket = { ...storedTicket, ...changes };
  return [200, storedTicket];
}

/** The next PATCH reaches the server when the returned function is called. */
function deferNextPatch() {
  const { waitForReply, sendReply } = createDeferredReply();
  const applyDeferredPatch = (request) => waitForReply().then(() => applyPatch(request));
  mockApi.onPatch(TICKET_URL).reply(jest.fn(applyPatch).mockImplementationOnce(applyDeferredPatch));
  return () => runAndSettle(sendReply);
}

function deferTicketReplies() {
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onGet(TICKET_URL).reply(waitForReply);
  return sendReply;
}

async function selectOption(name) {
  await pressControl('radio', name);
  await advanceTime();
}

beforeEach(async () => {
  storedTicket = buildTicket();
  mockMembers();
  mockApi.onGet('/tickets').reply(() => [200, buildPage([storedTicket])]);
  mockApi.onGet(TICKET_URL).reply(() => [200, storedTicket]);
  mockApi.onPatch(TICKET_URL).reply(applyPatch);
  await renderScreen(AllTicketsScreen);
});

test('stores the second status when the PATCH of the first is slow', async () => {
  const deliverPatch = deferNextPatch();
  await longPressTicketRow();
  await selectOption('In progress');

  await selectOption('Done');
  await deliverPatch();

  expect(storedTicket.status).toBe('done');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('stores the second status after the response to a GET that predates the first', async () => {
  const sendStaleReply = deferTicketReplies();
  await longPressTicketRow();
  await selectOption('In progress');
  deferTicketReplies();
  await runAndSettle(() => sendStaleReply(200, buildTicket()));
  await advanceTime();

  await selectOption('Done');

  expect(storedTicket.status).toBe('done');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('stores the second status when the sheet is reopened during the PATCH of the first', async () => {
  const deliverPatch = deferNextPatch();
  await longPressTicketRow();
  await selectOption('In progress');
  await pressButton('Back to the list');
  await longPressTicketRow();

  await selectOption('Done');
  await deliverPatch();

  expect(storedTicket.status).toBe('done');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the assignee that a colleague set while the PATCH was queued', async () => {
  const deliverPatch = deferNextPatch();
  await longPressTicketRow();
  await selectOption('In progress');
  await selectOption('Marek Nowak');

  storedTicket = { ...storedTicket, assigneeId: 'user-colleague' };
  await deliverPatch();

  expect(storedTicket.assigneeId).toBe('user-colleague');
  expect(screen.getByText(/has just changed/)).toBeOnTheScreen();
});
