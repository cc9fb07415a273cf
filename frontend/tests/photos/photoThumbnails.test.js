import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { pressButton } from '../helpers/interactions';
import { buildChatMessage, buildComment } from '../helpers/records';
import { API_URL } from '../helpers/testRuntime';
import { renderChat } from '../messages/messageFixtures';
import { renderTicketDetail } from '../tickets/ticketFixtures';

function listImagePaths() {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri.replace(API_URL, ''));
}

test('loads only thumbnails for a ticket and its comments', async () => {
  await renderTicketDetail({
    ticket: { photoUrls: ['/media/1'] },
    comments: [buildComment({ photoUrls: ['/media/2'] })],
  });

  expect(listImagePaths()).toEqual(['/media/1?variant=thumbnail', '/media/2?variant=thumbnail']);
});

test('loads only thumbnails in the chat', async () => {
  await renderChat({ messages: [buildChatMessage({ photoUrl: '/media/1' })] });

  expect(listImagePaths()).toEqual(['/media/1?variant=thumbnail']);
});

test('opens the original of a pressed thumbnail in the viewer', async () => {
  await renderTicketDetail({ ticket: { photoUrls: ['/media/1', '/media/2'] } });

  await pressButton('Open photo 2 of 2');

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(listImagePaths()).toContain('/media/2');
});

describe('original that fails to load', () => {
  const ERROR_TEXT = 'This photo could not be loaded';

  beforeEach(async () => {
    await renderTicketDetail({ ticket: { photoUrls: ['/media/1'] } });
    await pressButton('Open photo 1 of 1');
    const originalIndex = listImagePaths().indexOf('/media/1');
    fireEvent(screen.UNSAFE_getAllByType(Image)[originalIndex], 'error');
  });

  test('is reported', () => {
    expect(screen.getByText(ERROR_TEXT)).toBeVisible();
  });

  test('is loaded again on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(ERROR_TEXT)).toBeNull();
  });
});
