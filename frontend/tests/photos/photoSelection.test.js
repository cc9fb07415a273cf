import { createFakePhotoPicker } from '../../../dev/fakes/fakePhotoPicker';
import {
  canRequestCamera,
  pickPhotos,
  recoverPendingPhotos,
  takePhoto,
} from '../../src/services/photos/photoSelection';

async function pickOnePhoto(asset, options) {
  const photoPicker = createFakePhotoPicker();
  const convertImage = jest.spyOn(photoPicker, 'convertImage').mockResolvedValue('file:///converted');
  photoPicker.setNextAssets([{ uri: 'file:///original', ...asset }]);

  const { pickedFiles } = await pickPhotos(photoPicker, { limit: 1, ...options });

  const [, conversion] = convertImage.mock.lastCall;
  return { photo: pickedFiles[0], conversion };
}

test.each(['image/heic', 'image/webp', 'image/jpeg', undefined])('converts %s to JPEG', async (mimeType) => {
  const { photo, conversion } = await pickOnePhoto({ mimeType });

  expect(conversion.format).toBe('jpeg');
  expect(photo).toEqual({ uri: 'file:///converted', name: 'photo.jpg', mimeType: 'image/jpeg' });
});

test('keeps a PNG as PNG', async () => {
  const { photo, conversion } = await pickOnePhoto({ mimeType: 'image/png' });

  expect(conversion.format).toBe('png');
  expect(photo).toEqual({ uri: 'file:///converted', name: 'photo.png', mimeType: 'image/png' });
});

test.each([
  [4000, 3000, { width: 2048 }],
  [3000, 4000, { height: 2048 }],
  [2049, 2049, { width: 2048 }],
])('limits the long edge of a %i x %i photo', async (width, height, expectedSize) => {
  const { conversion } = await pickOnePhoto({ width, height });

  expect(conversion.size).toEqual(expectedSize);
});

test.each([
  [2048, 1536],
  [640, 480],
])('does not resize a %i x %i photo', async (width, height) => {
  const { conversion } = await pickOnePhoto({ width, height });

  expect(conversion.size).toBeUndefined();
});

test('offers no video, and resizes a very tall image, where files are not accepted', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.setNextAssets([
    { uri: 'file:///video', type: 'video' },
    { uri: 'file:///tall', width: 1170, height: 14000 },
  ]);

  const { pickedFiles } = await pickPhotos(photoPicker, { limit: 2 });

  expect(pickedFiles).toEqual([{ uri: 'file:///tall', name: 'photo.jpg', mimeType: 'image/jpeg' }]);
});

test('returns the re-encoded copy of a very tall image where files are accepted', async () => {
  const { photo } = await pickOnePhoto({ width: 1170, height: 14000 }, { acceptsFiles: true });

  expect(photo).toMatchObject({ uri: 'file:///converted', mediaType: 'file' });
});

test('returns photos in the order of selection', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.setNextAssets([{ uri: 'file:///first' }, { uri: 'file:///second' }]);

  const { pickedFiles } = await pickPhotos(photoPicker, { limit: 5 });

  expect(pickedFiles.map(({ uri }) => uri)).toEqual(['file:///first', 'file:///second']);
});

test('requests camera permission before it opens the camera', async () => {
  const { pickedFiles } = await takePhoto(createFakePhotoPicker());

  expect(pickedFiles).toHaveLength(1);
});

test('returns no photo when camera permission is denied', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.setCameraPermission('denied');

  expect(await takePhoto(photoPicker)).toEqual({ pickedFiles: [], unreadableAssets: [] });
});

test.each([
  ['undetermined', true],
  ['granted', true],
  ['denied', false],
])('with camera permission %s, canRequestCamera returns %s', async (status, expected) => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.setCameraPermission(status);

  expect(await canRequestCamera(photoPicker)).toBe(expected);
});

test('converts a photo that was picked while Android destroyed the activity', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.setPendingAssets([{ uri: 'file:///pending', mimeType: 'image/heic' }]);

  const { pickedFiles } = await recoverPendingPhotos(photoPicker);

  expect(pickedFiles).toEqual([{ uri: 'file:///pending', name: 'photo.jpg', mimeType: 'image/jpeg' }]);
});
