import { screen } from '@testing-library/react-native';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { getMessageTicketValues } from '../../src/utils/tickets/sourceMessage';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { openMessageMenu, renderChat } from '../messages/messageFixtures';
import { CURRENT_USER, PROJECT_URL } from '../tickets/ticketFixtures';

const MESSAGE = buildChatMessage({ text: 'Blurred logo\nOn every page' });
const TICKET_LINK = { ticketId: 'ticket-7', ticketNumber: 7 };

async function openTicketForm() {
  mockApi
    .onGet(PROJECT_URL)
    .reply(200, buildProject({ clientIds: [MESSAGE.authorId], clients: [MESSAGE.author] }));
  await renderChat({ messages: [MESSAGE], routes: { TicketEditor: TicketEditorScreen } });
  await openMessageMenu(MESSAGE.text);
  await pressButton('Make a ticket');
}

test("creates a ticket with the message's text and sender in three taps", async () => {
  mockApi.onPost('/tickets').reply(201, buildTicket());
  await openTicketForm();

  await pressButton('Create ticket');

  expect(listRequests('POST', '/tickets')[0].body).toMatchObject({
    messageId: MESSAGE.id,
    title: 'Blurred logo',
    description: MESSAGE.text,
    requesterId: MESSAGE.authorId,
  });
  expect(getCurrentRoute().name).toBe('Tested');
});

test('omits messageId from the next submit after the message was deleted', async () => {
  const fields = { messageId: { code: 'unavailable' } };
  mockApi.onPost('/tickets').reply(400, { code: 'invalid_input', reason: 'source_message', fields });
  await openTicketForm();
  await pressButton('Create ticket');

  await pressButton('Create ticket');

  expect(listRequests('POST', '/tickets').map(({ body }) => body.messageId)).toEqual([MESSAGE.id, undefined]);
});

test('keeps the draft readable when the project is deleted', async () => {
  await openTicketForm();
  await enterText('Title', 'Sharpen the logo');
  mockApi.onGet(PROJECT_URL).reply(404, { code: 'not_found' });

  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

  expect(screen.getByText(/^Sharpen the logo/)).toBeVisible();
});

test('offers the requester field once the sender has left the project', async () => {
  await openTicketForm();
  mockApi.onGet(PROJECT_URL).reply(200, buildProject({ clientIds: [], clients: [] }));

  await emitSocketEvent('resource.changed', { resource: 'member', id: MESSAGE.authorId });
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /Requested by/ })).toBeOnTheScreen();
});

test.each([
  ["a client's own message", 'client', { author: CURRENT_USER }, 1],
  ["a client on someone else's message", 'client', {}, 0],
  ['a message that has a ticket', 'admin', TICKET_LINK, 0],
])('decides whether to offer Make a ticket for %s', async (description, role, fields, expectedCount) => {
  await renderChat({ messages: [buildChatMessage(fields)], role });

  await openMessageMenu('Hello');

  expect(screen.queryAllByRole('button', { name: 'Make a ticket' })).toHaveLength(expectedCount);
});

test("opens the ticket from the message's link", async () => {
  await renderChat({ messages: [buildChatMessage(TICKET_LINK)] });

  await pressControl('link', 'Ticket #7');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-7' } });
});

test('cuts a long title after a word, and keeps the whole text as the description', () => {
  const text = 'żółty 😀 '.repeat(30).trim();

  const { title, description } = getMessageTicketValues({ text }, buildProject());

  expect([title, description]).toEqual([`${'żółty 😀 '.repeat(14)}żółty…`, text]);
});
