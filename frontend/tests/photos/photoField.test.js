import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests } from '../helpers/mockApi';
import { addGalleryPhoto, renderNewTicket } from '../tickets/ticketFixtures';
import { mockStalledUpload } from './photoFixtures';

const CAMERA_ASSET = { uri: 'file:///camera/photo.jpg' };

/** Resolves to the request's body, or to undefined if the form sent none. */
async function submitTicket() {
  await enterText('Title', 'With photos');
  await pressButton('Create ticket');
  return listRequests('POST', '/tickets')[0]?.body;
}

describe('picking', () => {
  test('uploads a photo from the camera', async () => {
    await renderNewTicket();

    await pressButton('Attach a photo or file');
    await pressButton('Take a photo');

    expect(await submitTicket()).toMatchObject({ photoUrls: ['/media/1'] });
  });

  test('offers the gallery and no camera when camera permission is denied', async () => {
    const { services } = await renderNewTicket();
    services.photoPicker.setCameraPermission('denied');

    await pressButton('Attach a photo or file');

    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  test('takes the first five photos when the picker ignores its limit', async () => {
    const { services } = await renderNewTicket();
    const assets = range(7).map((index) => ({ uri: `file:///gallery/${index}.jpg` }));
    jest.spyOn(services.photoPicker, 'launchGallery').mockResolvedValue(assets);
    jest.spyOn(services.photoPicker, 'getImageSize').mockResolvedValue({ width: 800, height: 600 });

    await addGalleryPhoto();

    expect(services.fileTransfer.uploads.map(({ file }) => file)).toMatchObject(assets.slice(0, 5));
    expect(screen.getByText('Photos: 5 of 5 · Files: 0 of 5')).toBeVisible();
    expect(screen.getByText('Some photos were not added: the limit is 5.')).toBeOnTheScreen();
  });

  test('blocks the submit while a photo is being resized', async () => {
    const { services } = await renderNewTicket();
    jest.spyOn(services.photoPicker, 'convertImage').mockReturnValue(new Promise(() => {}));

    await addGalleryPhoto();

    expect(await submitTicket()).toBeUndefined();
  });

  test('attaches the readable photos and names the unreadable one', async () => {
    const { services } = await renderNewTicket();
    services.photoPicker.setNextAssets([
      { uri: 'file:///1' },
      { uri: 'file:///2', fileName: 'Broken.jpg', isCorrupt: true },
      { uri: 'file:///3' },
    ]);

    await addGalleryPhoto();

    expect(screen.getByText('Could not be opened: Broken.jpg')).toBeOnTheScreen();
    expect(await submitTicket()).toMatchObject({ photoUrls: ['/media/1', '/media/2'] });
  });

  test('names an unreadable photo by its position if it has no file name', async () => {
    const { services } = await renderNewTicket();
    services.photoPicker.setNextAssets([{ uri: 'file:///1', isCorrupt: true }]);

    await addGalleryPhoto();

    expect(screen.getByText('Could not be opened: photo 1')).toBeOnTheScreen();
  });

  test('recovers the result of a picker that Android interrupted', async () => {
    const { services, restartApp } = await renderNewTicket();
    jest.spyOn(services.photoPicker, 'launchCamera').mockReturnValue(new Promise(() => {}));
    await pressButton('Attach a photo or file');
    await pressButton('Take a photo');
    services.photoPicker.setPendingAssets([CAMERA_ASSET]);

    await restartApp();

    expect(await screen.findByText('Photos: 1 of 5 · Files: 0 of 5')).toBeVisible();
  });

  test('ignores the pending result of a picker that another form opened', async () => {
    const services = createFakeServices();
    services.photoPicker.setPendingAssets([CAMERA_ASSET]);

    await renderNewTicket({ services });
    await advanceTime();

    expect(screen.getByText('Photos: 0 of 5 · Files: 0 of 5')).toBeVisible();
  });
});

describe('uploading', () => {
  test('shows its progress', async () => {
    const { services } = await renderNewTicket();
    mockStalledUpload(services);

    await addGalleryPhoto();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('blocks the submit and states the reason', async () => {
    const { services } = await renderNewTicket();
    mockStalledUpload(services);
    await addGalleryPhoto();

    expect(await submitTicket()).toBeUndefined();
    expect(screen.getByText('A photo is still uploading. Try again in a moment.')).toBeVisible();
  });

  test('aborts a cancelled upload', async () => {
    const { services } = await renderNewTicket();
    const uploadFile = mockStalledUpload(services);
    await addGalleryPhoto();

    await pressButton('Cancel upload');

    expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
    expect(await submitTicket()).toMatchObject({ photoUrls: [] });
  });

  test('reports a photo picked offline', async () => {
    await renderNewTicket();
    await setConnectivity('offline');

    await addGalleryPhoto();

    // One is the banner and one is the toast.
    expect(screen.getAllByText("You're offline")).toHaveLength(2);
  });

  test('uploads a photo picked offline when the network returns', async () => {
    await renderNewTicket();
    await setConnectivity('offline');
    await addGalleryPhoto();

    await setConnectivity('online');

    expect(await submitTicket()).toMatchObject({ photoUrls: ['/media/1'] });
  });

  test('uploads a photo whose transfer was interrupted when the server is reachable again', async () => {
    const { services } = await renderNewTicket();
    jest.spyOn(services.fileTransfer, 'uploadFile').mockRejectedValueOnce(new Error('Connection reset'));
    await addGalleryPhoto();
    await setConnectivity('unreachable');

    await setConnectivity('online');

    expect(await submitTicket()).toMatchObject({ photoUrls: ['/media/1'] });
  });

  test('does not resend a rejected photo when the network returns', async () => {
    const { services } = await renderNewTicket();
    const uploadFile = jest
      .spyOn(services.fileTransfer, 'uploadFile')
      .mockResolvedValue({ status: 413, body: '{"code":"file_too_large"}' });
    await addGalleryPhoto();

    await setConnectivity('offline');
    await setConnectivity('online');

    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  test('keeps a photo that is not uploaded across a restart', async () => {
    const { services, restartApp } = await renderNewTicket();
    const uploadFile = mockStalledUpload(services);
    await addGalleryPhoto();
    await advanceTime();
    uploadFile.mockRestore();

    await restartApp();
    await pressButton('Retry upload');

    expect(await submitTicket()).toMatchObject({ photoUrls: ['/media/1'] });
  });

  test('opens an attached photo in the viewer', async () => {
    await renderNewTicket();
    await addGalleryPhoto();
    await addGalleryPhoto();

    await pressButton('Open photo 2 of 2');

    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  test('omits a removed photo', async () => {
    await renderNewTicket();
    await addGalleryPhoto();

    await pressButton('Remove photo');

    expect(await submitTicket()).toMatchObject({ photoUrls: [] });
  });
});
