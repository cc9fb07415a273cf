import { MAX_FILE_BYTES } from '@kwitek/common';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildChatMessage, buildProject, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { mockStalledUpload } from '../photos/photoFixtures';
import { addGalleryPhoto, PROJECT_URL, renderNewTicket, TICKET_URL } from '../tickets/ticketFixtures';
import { attachDocuments, DOCUMENT, STORED_FILE, UPLOADED_FILE } from './attachmentFixtures';

const VIDEO = { type: 'video', uri: 'file:///gallery/1.mp4', fileName: 'Recording.mov', fileSize: 9000 };
const SCREENSHOT = { uri: 'file:///gallery/2.png', fileName: 'Page.png', fileSize: 9000, width: 1170 };

/** Resolves to the request's body, or to undefined if the form sent none. */
async function createTicket() {
  await enterText('Title', 'Newsletter');
  await pressButton('Create ticket');
  return listRequests('POST', '/tickets')[0]?.body;
}

describe('a new ticket', () => {
  let services;
  let restartApp;

  beforeEach(async () => {
    ({ services, restartApp } = await renderNewTicket({ role: 'client' }));
  });

  test('sends a file beside a photo, also after a restart', async () => {
    await attachDocuments(services);
    await addGalleryPhoto();

    await restartApp();

    expect(await createTicket()).toMatchObject({ files: [UPLOADED_FILE], photoUrls: ['/media/2'] });
  });

  test.each([
    ['a video', VIDEO, 'Recording.mov'],
    ['a video without a name', { ...VIDEO, fileName: null }, 'video.mp4'],
  ])('takes %s from the gallery unchanged, as a file', async (description, asset, name) => {
    const convertImage = jest.spyOn(services.photoPicker, 'convertImage');
    services.photoPicker.setNextAssets([asset]);

    await addGalleryPhoto();

    expect(convertImage).not.toHaveBeenCalled();
    expect(services.fileTransfer.uploads[0].url).toMatch(/mediaType=file$/);
    expect(await createTicket()).toMatchObject({ files: [{ name, size: 9000 }], photoUrls: [] });
  });

  test.each([
    ['Page.png', 'Page.png', 'image/png', 'png'],
    ['Tower v1.2.HEIC', 'Tower v1.2.jpg', 'image/heic', 'jpeg'],
    ['Tower v1.2', 'Tower v1.2.jpg', 'image/jpeg', 'jpeg'],
    [null, 'image.jpg', 'image/jpeg', 'jpeg'],
  ])('re-encodes the very tall %s at full size, as the file %s', async (fileName, name, mimeType, format) => {
    const { photoPicker } = services;
    jest.spyOn(photoPicker, 'convertImage').mockResolvedValue('file:///converted');
    jest.spyOn(photoPicker, 'getFileSize').mockResolvedValue(7000);
    photoPicker.setNextAssets([{ ...SCREENSHOT, height: 14000, fileName, mimeType }]);

    await addGalleryPhoto();

    expect(photoPicker.convertImage).toHaveBeenCalledWith(SCREENSHOT.uri, { format });
    expect(photoPicker.getFileSize).toHaveBeenCalledWith('file:///converted');
    expect(await createTicket()).toMatchObject({ files: [{ name, size: 7000 }], photoUrls: [] });
  });

  test('takes an image that is exactly three times as tall as it is wide as a photo', async () => {
    services.photoPicker.setNextAssets([{ ...SCREENSHOT, height: 3510 }]);

    await addGalleryPhoto();

    expect(await createTicket()).toMatchObject({ files: [], photoUrls: ['/media/1'] });
  });

  test('names a video over 100 MB and does not upload it', async () => {
    services.photoPicker.setNextAssets([{ ...VIDEO, fileSize: MAX_FILE_BYTES + 1 }]);

    await addGalleryPhoto();

    expect(screen.getByText(/^“Recording.mov” is over 100\sMB/)).toBeOnTheScreen();
    expect(services.fileTransfer.uploads).toEqual([]);
  });

  test('takes the first five files and says so', async () => {
    await attachDocuments(
      services,
      range(6).map((index) => ({ ...DOCUMENT, name: `${index}.pdf` })),
    );

    expect(screen.getByText('Some files were not added: the limit is 5.')).toBeOnTheScreen();
    expect((await createTicket()).files).toHaveLength(5);
  });

  test('is not sent while a file is uploading', async () => {
    mockStalledUpload(services);
    await attachDocuments(services);

    expect(await createTicket()).toBeUndefined();
    expect(screen.getByText(/^A file is still uploading/)).toBeVisible();
  });

  test('hides the error of an upload that is sent when the network returns', async () => {
    await setConnectivity('offline');
    await attachDocuments(services);

    await setConnectivity('online');

    expect(services.fileTransfer.uploads).toHaveLength(1);
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('omits a removed file', async () => {
    await attachDocuments(services);

    await pressButton('Remove Brief.pdf');

    expect(await createTicket()).toMatchObject({ files: [] });
  });

  describe('whose upload a restart interrupted', () => {
    beforeEach(async () => {
      const uploadFile = mockStalledUpload(services);
      await attachDocuments(services);
      await advanceTime();
      uploadFile.mockRestore();
      await restartApp();
    });

    test('uploads it as a file on Retry', async () => {
      await pressButton('Retry upload of Brief.pdf');

      expect(await createTicket()).toMatchObject({ files: [UPLOADED_FILE], photoUrls: [] });
    });

    test("asks for the file again if Android has revoked its URI's permission", async () => {
      services.fileTransfer.revokeUriPermissions();

      await pressButton('Retry upload of Brief.pdf');

      expect(screen.getByText(/^The file is no longer available on this phone/)).toBeOnTheScreen();
    });
  });
});

test('a ticket made from a message shows its files and counts them in the limit', async () => {
  const sourceMessage = buildChatMessage({ files: [STORED_FILE] });

  await renderNewTicket({ params: { projectId: 'project-1', sourceMessage } });

  expect(screen.getByText('Offer.pdf')).toBeVisible();
  expect(screen.getByText('Photos: 0 of 5 · Files: 0 of 4')).toBeVisible();
});

test('an edit keeps a file that someone else added meanwhile', async () => {
  const conflict = { code: 'edit_conflict', fields: { files: {} }, currentValues: { files: [STORED_FILE] } };
  mockApi.onGet(PROJECT_URL).reply(200, buildProject());
  mockApi.onGet(TICKET_URL).reply(200, buildTicket({ files: [] }));
  mockApi.onPatch(TICKET_URL).replyOnce(409, conflict).onPatch(TICKET_URL).replyOnce(200, buildTicket());
  const { services } = await renderScreen(TicketEditorScreen, { params: { ticketId: 'ticket-1' } });
  await attachDocuments(services);

  await pressButton('Save');

  expect(listRequests('PATCH', TICKET_URL).map(({ body }) => body)).toEqual([
    { files: [UPLOADED_FILE], expectedValues: { files: [] } },
    { files: [STORED_FILE, UPLOADED_FILE], expectedValues: { files: [STORED_FILE] } },
  ]);
});
