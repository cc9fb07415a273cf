import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { getPageItems } from '../../src/api/lists';
import { useListTicketsInfiniteQuery, useUpdateTicketMutation } from '../../src/api/ticket.api';
import { useTicket } from '../../src/hooks/tickets/useTicket';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

const FILTERS = { status: ['new', 'done'], priority: [], search: '', overdue: false };

function TicketProbe() {
  const [ticketId, setTicketId] = useState();
  const [listedTicket] = getPageItems(useListTicketsInfiniteQuery(FILTERS).currentData);
  const { currentData: ticket } = useTicket(ticketId);
  const [updateTicket] = useUpdateTicketMutation();

  return (
    <>
      <Text onPress={() => setTicketId(listedTicket.id)}>List: {listedTicket?.status}</Text>
      <Text onPress={() => updateTicket({ ticketId, status: 'done' })}>Detail: {ticket?.status}</Text>
    </>
  );
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

function expectStatusEverywhere(status) {
  expect(screen.getByText(`List: ${status}`)).toBeOnTheScreen();
  expect(screen.getByText(`Detail: ${status}`)).toBeOnTheScreen();
}

// After the list has loaded, every GET request stays pending.
beforeEach(async () => {
  mockApi.onGet('/tickets').replyOnce(200, buildPage([buildTicket()]));
  mockApi.onGet(/^\/tickets/).reply(createDeferredReply().waitForReply);
  await renderScreen(TicketProbe);
  await pressText(/List/);
});

test('joins array filters with commas and omits empty ones', () => {
  expect(listRequests('GET', '/tickets')[0].params).toEqual({ status: 'new,done', cursor: null });
});

test("opens a ticket with the list's record", () => {
  expectStatusEverywhere('new');
});

test('shows a status change before the response', async () => {
  mockApi.onPatch('/tickets/ticket-1').reply(createDeferredReply().waitForReply);

  await pressText(/Detail/);

  expectStatusEverywhere('done');
});

test('reverts a status change that the server rejects', async () => {
  mockApi.onPatch('/tickets/ticket-1').reply(403, { code: 'not_allowed' });

  await pressText(/Detail/);

  expectStatusEverywhere('new');
});

test("shows another member's status change while the refetch is pending", async () => {
  await emitSocketEvent('ticket.status', buildTicket({ status: 'on_hold' }));

  expectStatusEverywhere('on_hold');
});
