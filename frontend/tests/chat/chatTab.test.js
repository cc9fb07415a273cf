import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { emitSocketEvent, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildPage } from '../helpers/records';
import { MESSAGES_URL, mockMessageCreation, openMessageMenu, renderChat } from '../messages/messageFixtures';
import { addGalleryPhoto, CURRENT_USER } from '../tickets/ticketFixtures';

test('shows an empty state without messages', async () => {
  await renderChat();

  expect(screen.getByText('No messages yet')).toBeVisible();
});

test('shows an arriving message with its author', async () => {
  await renderChat();

  await emitSocketEvent('chat.message', buildChatMessage({ text: 'Good morning' }));

  expect(screen.getByText('Good morning')).toBeVisible();
  expect(screen.getByText('Anna Kowalska')).toBeVisible();
});

describe('scrolled to older messages', () => {
  beforeEach(async () => {
    await renderChat({ messages: [buildChatMessage()] });
    const size = { width: 390, height: 2000 };
    fireEvent.scroll(screen.getByText('Hello'), {
      nativeEvent: { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size },
    });
  });

  test('offers to scroll to the newest', () => {
    expect(screen.getByRole('button', { name: 'Scroll to the newest' })).toBeVisible();
  });

  test('shows the New messages button when a message arrives', async () => {
    await emitSocketEvent('chat.message', buildChatMessage());

    expect(screen.getByRole('button', { name: 'New messages' })).toBeVisible();
  });

  test("shows no New messages button for the user's own message", async () => {
    await emitSocketEvent('chat.message', buildChatMessage({ author: CURRENT_USER }));

    expect(screen.getByRole('button', { name: 'Scroll to the newest' })).toBeVisible();
  });
});

describe('an attached photo', () => {
  beforeEach(async () => {
    mockMessageCreation(MESSAGES_URL, buildChatMessage);
    await renderChat();
    await addGalleryPhoto();
  });

  test('leaves no room for a second photo', async () => {
    await addGalleryPhoto();

    expect(screen.getAllByRole('button', { name: 'Remove photo' })).toHaveLength(1);
    expect(screen.getByText('Some photos were not added: the limit is 1.')).toBeOnTheScreen();
  });

  test('is sent without text', async () => {
    await pressButton('Send');

    expect(listRequests('POST', MESSAGES_URL)[0].body).toMatchObject({ text: null, photoUrl: '/media/1' });
  });
});

test('shows a pending message in a chat that has never loaded', async () => {
  mockApi.onGet(MESSAGES_URL).networkError();
  await renderChat();
  await setConnectivity('offline');

  await enterText('Message', 'After the flight');
  await pressButton('Send');

  expect(screen.getByText('After the flight')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});

test('delivers a rejected message on Retry', async () => {
  mockApi.onPost(MESSAGES_URL).reply(409, { code: 'project_archived' });
  await renderChat();
  await enterText('Message', 'Too late');
  await pressButton('Send');
  mockMessageCreation(MESSAGES_URL, buildChatMessage);

  await pressButton('Retry');

  expect(screen.getByText('Too late')).toBeVisible();
  expect(screen.queryByText(/Not sent|Pending/)).toBeNull();
});

test('shows one separator per day', async () => {
  const olderMessage = buildChatMessage({ createdAt: subDays(new Date(), 1).toISOString() });
  await renderChat({ messages: [buildChatMessage(), buildChatMessage(), olderMessage] });

  expect(screen.getAllByText('Today')).toHaveLength(1);
  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

test('loads older messages at the end of the list', async () => {
  const newestPage = buildPage([buildChatMessage({ text: 'Newest' })], 'cursor-1');
  const oldestPage = buildPage([buildChatMessage({ text: 'Oldest' })]);
  mockApi.onGet(MESSAGES_URL).reply(({ params }) => [200, params.cursor ? oldestPage : newestPage]);
  await renderChat();

  fireEvent(screen.getByText('Newest'), 'endReached');

  expect(await screen.findByText('Oldest')).toBeVisible();
});

test("deletes a client's own message after a confirmation", async () => {
  mockApi.onDelete('/messages/message-1').reply(204);
  await renderChat({
    role: 'client',
    messages: [buildChatMessage({ id: 'message-1', author: CURRENT_USER })],
  });

  await openMessageMenu('Hello');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(listRequests('DELETE', '/messages/message-1')).toHaveLength(1);
});

test('deletes the stored record of a message that is delivered during the confirmation', async () => {
  mockMessageCreation(MESSAGES_URL, (fields) => {
    const message = buildChatMessage({ ...fields, id: 'message-1' });
    mockApi.onGet(MESSAGES_URL).reply(200, buildPage([message]));
    return message;
  });
  await renderChat();
  await setConnectivity('offline');
  await enterText('Message', 'Sent by mistake');
  await pressButton('Send');
  await openMessageMenu('Sent by mistake');
  await pressButton('Delete');

  await setConnectivity('online');
  await pressButton('Delete');

  expect(listRequests('DELETE', '/messages/message-1')).toHaveLength(1);
});

test('has no composer in an archived project', async () => {
  await renderChat({ project: { archived: true }, messages: [buildChatMessage()] });

  expect(screen.getByText('Hello')).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
