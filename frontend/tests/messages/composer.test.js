import { screen } from '@testing-library/react-native';
import TicketDetailScreen from '../../src/screens/tickets/TicketDetailScreen';
import { navigationRef } from '../../src/utils/navigationRef';
import { advanceTime, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests } from '../helpers/mockApi';
import { buildComment } from '../helpers/records';
import { addGalleryPhoto, COMMENTS_URL, renderTicketDetail } from '../tickets/ticketFixtures';
import { mockMessageCreation } from './messageFixtures';

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

beforeEach(() => mockMessageCreation(COMMENTS_URL, buildComment));

test('sends trimmed text with its photos', async () => {
  await renderTicketDetail();
  await enterText('Write a comment', '  Fixed\n');
  await addGalleryPhoto();

  await pressButton('Send');

  expect(listRequests('POST', COMMENTS_URL)[0].body).toMatchObject({
    text: 'Fixed',
    photoUrls: ['/media/1'],
    isInternal: false,
  });
});

test('cannot send a text of invisible characters', async () => {
  await renderTicketDetail();

  await enterText('Write a comment', '\u200B');

  expect(getSendButton()).toBeDisabled();
});

test('leaves no draft after Send', async () => {
  const { restartApp } = await renderTicketDetail();
  await enterText('Write a comment', 'Fixed');
  await pressButton('Send');
  await advanceTime();

  await restartApp();

  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});

test.each([
  ['', 1],
  ['a', 0],
])('with the text "%s", shows %i placeholders', async (text, expectedCount) => {
  await renderTicketDetail();

  await enterText('Write a comment', text);

  expect(screen.queryAllByText('Write a comment', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

test('disables Send for blank text', async () => {
  await renderTicketDetail();

  await enterText('Write a comment', ' \n ');

  expect(getSendButton()).toBeDisabled();
});

test('accepts 3000 emoji', async () => {
  await renderTicketDetail();

  await enterText('Write a comment', '🎉'.repeat(3000));

  expect(getSendButton()).toBeEnabled();
});

test('keeps text over the limit and states the excess', async () => {
  const text = 'a'.repeat(3012);
  await renderTicketDetail();

  await enterText('Write a comment', text);

  expect(screen.getByText('Too long by 12 characters. The limit is 3000.')).toBeVisible();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(text);
  expect(getSendButton()).toBeDisabled();
});

test('disables Send while a photo is being resized', async () => {
  const { services } = await renderTicketDetail();
  jest.spyOn(services.photoPicker, 'convertImage').mockReturnValue(new Promise(() => {}));
  await enterText('Write a comment', 'See the photo');

  await addGalleryPhoto();

  expect(getSendButton()).toBeDisabled();
});

describe('failed upload', () => {
  beforeEach(async () => {
    await renderTicketDetail();
    await setConnectivity('offline');
    await enterText('Write a comment', 'See the photo');
    await addGalleryPhoto();
  });

  test('disables Send and states the reason', () => {
    expect(screen.getByText('A photo was not uploaded. Retry or remove it.')).toBeVisible();
    expect(getSendButton()).toBeDisabled();
  });

  test('enables Send once it is cancelled', async () => {
    await pressButton('Cancel upload');

    expect(getSendButton()).toBeEnabled();
  });
});

test('keeps a photo that is not uploaded across a restart', async () => {
  const { services, restartApp } = await renderTicketDetail();
  jest.spyOn(services.fileTransfer, 'uploadFile').mockRejectedValueOnce(new Error('Network request failed'));
  await addGalleryPhoto();
  await advanceTime();

  await restartApp();
  await pressButton('Retry upload');
  await pressButton('Send');

  expect(listRequests('POST', COMMENTS_URL)[0].body.photoUrls).toEqual(['/media/1']);
});

test('empties the composer of a second screen of the ticket after Send', async () => {
  await renderTicketDetail({ routes: { TicketDetail: TicketDetailScreen } });
  await enterText('Write a comment', 'Fixed');
  await runAndSettle(() => navigationRef.navigate('TicketDetail', { ticketId: 'ticket-1' }));

  await pressButton('Send');
  await runAndSettle(() => navigationRef.goBack());

  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});
