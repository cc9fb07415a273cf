import { screen } from '@testing-library/react-native';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildComment } from '../helpers/records';
import { MESSAGES_URL, mockMessageCreation, openMessageMenu, renderChat } from '../messages/messageFixtures';
import { COMMENTS_URL, CURRENT_USER, renderTicketDetail } from '../tickets/ticketFixtures';
import { attachDocuments, STORED_FILE, UPLOADED_FILE } from './attachmentFixtures';

const files = [STORED_FILE];

test.each([
  ['a ticket', () => renderTicketDetail({ ticket: { files } })],
  ['a comment', () => renderTicketDetail({ comments: [buildComment({ files })] })],
  ['a message', () => renderChat({ messages: [buildChatMessage({ files })] })],
])('downloads and opens the file of %s', async (description, renderThread) => {
  const { services } = await renderThread();

  await pressButton(/^Download Offer.pdf/);

  expect(services.fileTransfer.downloads[0].url).toMatch(/\/media\/stored$/);
  expect(services.fileTransfer.openedFiles).toMatchObject([{ name: 'Offer.pdf' }]);
});

test.each([
  ['comment', renderTicketDetail, COMMENTS_URL, buildComment],
  ['message', renderChat, MESSAGES_URL, buildChatMessage],
])(
  'queues a %s that is only a file, and sends it after a restart',
  async (description, renderThread, url, buildRecord) => {
    mockMessageCreation(url, buildRecord);
    const { services, restartApp } = await renderThread();
    await attachDocuments(services);
    await setConnectivity('offline');
    await pressButton('Send');

    await restartApp();
    await setConnectivity('online');
    await advanceTime();

    expect(listRequests('POST', url)).toMatchObject([{ body: { files: [UPLOADED_FILE] } }]);
  },
);

test('replaces the file of a comment, whose menu opens with a long press on the file', async () => {
  const comment = buildComment({ author: CURRENT_USER, text: '', files });
  const commentUrl = `/comments/${comment.id}`;
  mockApi.onPatch(commentUrl).reply(200, comment);
  const { services } = await renderTicketDetail({ comments: [comment] });
  await openMessageMenu('Offer.pdf');
  await pressButton('Edit');

  await pressButton('Remove Offer.pdf');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await attachDocuments(services);
  await pressButton('Save');

  expect(listRequests('PATCH', commentUrl)[0].body).toEqual({
    files: [UPLOADED_FILE],
    expectedValues: { files },
  });
});
