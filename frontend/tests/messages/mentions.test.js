import { fireEvent, screen } from '@testing-library/react-native';
import { setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildComment, buildMember, buildPage } from '../helpers/records';
import { COMMENTS_URL, CURRENT_USER, renderTicketDetail, TEAM_MEMBER } from '../tickets/ticketFixtures';
import { MESSAGES_URL, mockMessageCreation, renderChat } from './messageFixtures';

const MEMBERS = [
  buildMember({ user: CURRENT_USER, role: 'admin' }),
  buildMember({ user: TEAM_MEMBER, role: 'team' }),
  buildMember(),
  buildMember({ user: { id: 'user-tomasz', name: 'Tomasz Wolski' }, projectIds: ['project-2'] }),
];

function listSuggestedNames() {
  const suggestions = screen.queryAllByRole('button', { name: /^Mention / });
  return suggestions.map(({ props }) => props.accessibilityLabel.match(/^Mention (.+),/)[1]);
}

function listSentMentions(url) {
  return listRequests('POST', url).map(({ body }) => body.mentionedUserIds);
}

beforeEach(() => {
  mockApi.onGet('/members').reply(200, buildPage(MEMBERS));
});

test("offers the project's other members after an @", async () => {
  await renderChat();

  await enterText('Message', 'Hi @');

  expect(listSuggestedNames()).toEqual(['Marek Nowak', 'Anna Kowalska']);
});

test('inserts the chosen name at the cursor', async () => {
  await renderChat();
  await enterText('Message', 'Ask @now about it');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 8, end: 8 } },
  });

  await pressButton(/^Mention Marek/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ask @Marek Nowak about it');
  expect(listSuggestedNames()).toEqual([]);
});

test('sends no mention whose name was deleted from the text', async () => {
  mockMessageCreation(MESSAGES_URL, buildChatMessage);
  await renderChat();
  await enterText('Message', '@');
  await pressButton(/^Mention Marek/);

  await enterText('Message', 'Never mind');
  await pressButton('Send');

  expect(listSentMentions(MESSAGES_URL)).toEqual([undefined]);
});

test('sends a mention that was written offline', async () => {
  mockMessageCreation(MESSAGES_URL, buildChatMessage);
  await renderChat();
  await setConnectivity('offline');
  await enterText('Message', '@mar');
  await pressButton(/^Mention Marek/);
  await pressButton('Send');

  await setConnectivity('online');

  expect(listSentMentions(MESSAGES_URL)).toEqual([[TEAM_MEMBER.id]]);
});

test('sends a message without its mentions after one is rejected', async () => {
  mockApi.onPost(MESSAGES_URL).reply(400, { code: 'invalid_input', reason: 'mention' });
  await renderChat();
  await enterText('Message', '@marek hello');
  await pressButton('Send');

  await pressButton('Send without mentions');

  expect(listSentMentions(MESSAGES_URL)).toEqual([[TEAM_MEMBER.id], []]);
});

describe('an internal note', () => {
  beforeEach(async () => {
    mockMessageCreation(COMMENTS_URL, buildComment);
    await renderTicketDetail();
    await pressControl('radio', 'Internal note');
  });

  test('offers no client', async () => {
    await enterText('Write a note', '@');

    expect(listSuggestedNames()).toEqual(['Marek Nowak']);
  });

  test('mentions no client whose name is typed', async () => {
    await enterText('Write a note', '@Marek Nowak, call @Anna Kowalska');

    await pressButton('Add internal note');

    expect(listSentMentions(COMMENTS_URL)).toEqual([[TEAM_MEMBER.id]]);
  });
});
