import { fireEvent, screen } from '@testing-library/react-native';
import TicketRow from '../../src/components/tickets/TicketRow';
import { attachDocuments } from '../attachments/attachmentFixtures';
import { advanceTime, emitSocketEvent, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildComment, buildTicket } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';
import { mockMessageCreation } from '../messages/messageFixtures';
import { COMMENTS_URL, CURRENT_USER, renderTicketDetail, TICKET_URL } from '../tickets/ticketFixtures';

const PROMPT = 'Is this what you needed?';

function buildSignOffFields(signOff, authorId) {
  return { status: 'done', signOff, signOffs: [{ commentId: 'comment-1', authorId, signOff }] };
}

function renderDoneTicket() {
  mockMessageCreation(COMMENTS_URL, buildComment);
  return renderTicketDetail({ role: 'client', ticket: { status: 'done' } });
}

test.each([
  ['a client', true, {}],
  ['a client after another client accepted', true, { ticket: buildSignOffFields('accepted', 'user-2') }],
  [
    'a client who disputed before it was done again',
    true,
    {
      ticket: { status: 'done', updatedAt: '2027-01-06T12:00:00.000Z' },
      comments: [
        buildComment({ author: CURRENT_USER, signOff: 'disputed', createdAt: '2027-01-05T12:00:00.000Z' }),
      ],
    },
  ],
  ['a client who has answered', false, { ticket: buildSignOffFields('disputed', CURRENT_USER.id) }],
  ['staff', false, { role: 'admin' }],
  ['a rejected ticket', false, { ticket: { status: 'rejected' } }],
  ['an archived project', false, { project: { archived: true } }],
])('the prompt is shown for %s: %s', async (description, isExpected, options) => {
  await renderTicketDetail({ role: 'client', ticket: { status: 'done' }, ...options });

  expect(screen.queryByText(PROMPT) !== null).toBe(isExpected);
});

test('queues "Looks good" offline and sends it once', async () => {
  await renderDoneTicket();
  await setConnectivity('offline');

  await pressButton('Looks good');
  expect(screen.queryByText(PROMPT)).toBeNull();
  await setConnectivity('online');
  await advanceTime();

  expect(listRequests('POST', COMMENTS_URL).map(({ body }) => body.signOff)).toEqual(['accepted']);
});

test('sends "Not fixed" with its description, and the next comment without a verdict', async () => {
  await renderDoneTicket();

  await pressButton('Not fixed');
  await enterText('What is wrong?', 'Still twice');
  await pressButton('Send');
  await enterText('Write a comment', 'In Safari');
  await pressButton('Send');

  expect(listRequests('POST', COMMENTS_URL).map(({ body }) => [body.text, body.signOff])).toEqual([
    ['Still twice', 'disputed'],
    ['In Safari', undefined],
  ]);
});

test('sends a draft of "Not fixed" as a dispute after a restart', async () => {
  const { restartApp } = await renderDoneTicket();
  await pressButton('Not fixed');
  await enterText('What is wrong?', 'Still twice');
  await advanceTime();
  await restartApp();
  await advanceTime();

  await pressButton('Send');

  expect(listRequests('POST', COMMENTS_URL)[0].body).toMatchObject({
    text: 'Still twice',
    signOff: 'disputed',
  });
});

test('asks again when a ticket is reopened during "Not fixed" and then done', async () => {
  await renderDoneTicket();
  await pressButton('Not fixed');

  for (const status of ['in_progress', 'done']) {
    mockApi.onGet(TICKET_URL).reply(200, buildTicket({ status }));
    await emitSocketEvent('ticket.status', buildTicket({ status }));
    await advanceTime(1000);
  }

  expect(screen.getByText(PROMPT)).toBeVisible();
});

test('sends "Not fixed" with a file alone', async () => {
  const { services } = await renderDoneTicket();
  await pressButton('Not fixed');

  await attachDocuments(services);
  await pressButton('Send');

  const [{ body }] = listRequests('POST', COMMENTS_URL);
  expect([body.signOff, body.files.length]).toEqual(['disputed', 1]);
});

test('names an unsent "Looks good" after its ticket is deleted', async () => {
  await renderDoneTicket();
  mockApi.onPost(COMMENTS_URL).reply(404, { code: 'not_found' });
  mockApi.onGet(TICKET_URL).reply(404, { code: 'not_found' });

  await pressButton('Looks good');
  await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1' });
  await advanceTime(1000);

  expect(screen.queryByText('Activity')).toBeNull();
  expect(screen.getByText('Looks good')).toBeVisible();
});

test('keeps the text when "Not fixed" is cancelled', async () => {
  await renderDoneTicket();
  await pressButton('Not fixed');
  await enterText('What is wrong?', 'Still twice');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Still twice');
  expect(screen.getByText(PROMPT)).toBeVisible();
});

test('staff reopen a disputed ticket in one tap', async () => {
  mockApi.onPatch(TICKET_URL).reply(createDeferredReply().waitForReply);
  await renderTicketDetail({ ticket: buildSignOffFields('disputed', 'user-2') });

  await pressButton('Reopen');

  expect(listRequests('PATCH', TICKET_URL)[0].body).toEqual({
    status: 'in_progress',
    expectedValues: { status: 'done' },
  });
  expect(screen.queryByText('Reported as not fixed')).toBeNull();
});

test('keeps the wait when a double tap on Reopen hits "No reply needed"', async () => {
  const wait = { awaitingParty: 'staff', awaitingSince: new Date().toISOString() };
  mockApi.onPatch(TICKET_URL).reply(createDeferredReply().waitForReply);
  await renderTicketDetail({ ticket: { ...buildSignOffFields('disputed', 'user-2'), ...wait } });

  fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  await advanceTime(100);
  await pressButton('No reply needed');

  expect(listRequests('PATCH', TICKET_URL)).toHaveLength(1);
});

test('the row of a disputed ticket says "Not fixed"', async () => {
  await renderComponent(<TicketRow ticket={buildTicket(buildSignOffFields('disputed', 'user-2'))} />);

  expect(screen.getByText('Not fixed')).toBeVisible();
});
