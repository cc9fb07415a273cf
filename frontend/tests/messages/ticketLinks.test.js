import { screen } from '@testing-library/react-native';
import LinkedText from '../../src/components/messages/LinkedText';
import { splitUserText } from '../../src/utils/messages/textSegments';
import { pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildTicket } from '../helpers/records';
import { getCurrentRoute, renderComponent } from '../helpers/renderScreen';

test.each([
  ['Duplicate of #61.', [61]],
  ['(#4, #5/#6)\n#7', [4, 5, 6, 7]],
  ['#1a2b3c #000 C#7 &#39; https://example.com/#61', []],
])('finds the ticket numbers in %j', (text, expectedNumbers) => {
  expect(splitUserText(text).flatMap(({ ticketNumber }) => ticketNumber ?? [])).toEqual(expectedNumbers);
});

test('opens the ticket of a number, also in an archived project', async () => {
  mockApi.onGet('/tickets').reply(200, buildPage([buildTicket({ id: 'ticket-61', number: 61 })]));
  await renderComponent(<LinkedText text="Duplicate of #61" />);

  await pressControl('link', '#61');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-61' } });
  expect(listRequests('GET', '/tickets').at(-1).params).toEqual({ search: '#61', includeArchived: true });
});

test('shows an error for a ticket that the reader cannot see', async () => {
  await renderComponent(<LinkedText text="Duplicate of #61" />);

  await pressControl('link', '#61');

  expect(screen.getByText('Ticket #61 does not exist, or you have no access to it')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Tested');
});
