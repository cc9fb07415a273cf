import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { range } from 'es-toolkit';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildComment, buildTicket } from '../helpers/records';
import { API_URL } from '../helpers/testRuntime';
import { renderChat } from '../messages/messageFixtures';
import { renderTicketDetail, TICKET_URL } from '../tickets/ticketFixtures';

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

describe('open viewer whose ticket loses photos', () => {
  async function keepPhotos(photoUrls) {
    mockApi.onGet(TICKET_URL).reply(200, buildTicket({ photoUrls }));
    await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-1', projectId: 'project-1' });
    await advanceTime(1000);
  }

  beforeEach(async () => {
    await renderTicketDetail({ ticket: { photoUrls: range(1, 6).map((id) => `/media/${id}`) } });
    await pressButton('Open photo 5 of 5');
  });

  test('stays on the shown photo', async () => {
    await keepPhotos(['/media/1', '/media/5']);

    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  test('closes if the shown photo is removed', async () => {
    await keepPhotos(['/media/1', '/media/2']);

    expect(screen.queryByText(/^\d of \d$/)).toBeNull();
  });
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
