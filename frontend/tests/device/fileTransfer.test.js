import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths, storedFiles } from 'expo-file-system';
import { activeTags } from 'expo-keep-awake';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { fileTransfer } from '../../src/services/device/fileTransfer';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../dev/fakes/fakeExpoFileSystem').createFakeExpoFileSystem(),
);
jest.mock('expo-document-picker', () => ({
  __esModule: true,
  ...jest
    .requireActual('../../../dev/fakes/fakeExpoDocumentPicker')
    .createFakeExpoDocumentPicker(jest.requireMock('expo-file-system')),
}));
jest.mock('expo-sharing', () => ({ __esModule: true, shareAsync: async () => {} }));
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    activeTags: tags,
    activateKeepAwakeAsync: async (tag) => tags.add(tag),
    deactivateKeepAwake: async (tag) => tags.delete(tag),
  };
});

function storeDownload(name, content = Buffer.from('content')) {
  const uri = `${Paths.cache.uri}/downloads/1/${name}`;
  storedFiles.set(uri, content);
  return { uri, name };
}

beforeEach(() => {
  storedFiles.clear();
  activeTags.clear();
  jest.restoreAllMocks();
  jest.spyOn(Sharing, 'shareAsync');
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, picks documents with copyToCacheDirectory %s', async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(DocumentPicker, 'getDocumentAsync').mockResolvedValue({ assets: null });

  await fileTransfer.pickDocuments();

  expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({ multiple: true, copyToCacheDirectory });
});

test('resolves the upload of a missing file to null', async () => {
  const file = { uri: `${Paths.cache.uri}/ImagePicker/1.jpg`, name: '1.jpg' };

  expect(await fileTransfer.uploadFile({ file })).toBeNull();
});

test.each([
  ['android', 'Unable to download a file: response has status: 404'],
  ['ios', 'Unable to download a file: response has status 404'],
])('on %s, resolves the download of a deleted file to null', async (platform, message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  expect(await fileTransfer.downloadFile({ fileName: 'Handbook.pdf' })).toBeNull();
});

test('rejects a download that fails with another status', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 502'));

  await expect(fileTransfer.downloadFile({ fileName: 'Handbook.pdf' })).rejects.toThrow('502');
});

test.each([
  ['openFile', File.prototype, 'preview', 'ERR_FILE_PREVIEW_IN_PROGRESS', undefined],
  ['shareFile', Sharing, 'shareAsync', 'ERR_SHARING_IN_PROGRESS', undefined],
  ['pickDocuments', DocumentPicker, 'getDocumentAsync', 'ERR_PICKING_IN_PROGRESS', []],
])('%s ignores the second call of a double tap', async (methodName, module, nativeName, code, expected) => {
  jest.spyOn(module, nativeName).mockRejectedValueOnce({ code });

  expect(await fileTransfer[methodName](storeDownload('Handbook.pdf'))).toEqual(expected);
});

test('keeps the screen awake until the last of two transfers has ended', async () => {
  let rejectUpload;
  jest.spyOn(File.prototype, 'upload').mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectUpload = reject;
    }),
  );
  const upload = fileTransfer.uploadFile({ file: storeDownload('Build.zip') });

  await fileTransfer.downloadFile({ fileName: 'Handbook.pdf' });
  expect(activeTags.size).toBe(1);

  rejectUpload(new Error('Connection reset'));
  await expect(upload).rejects.toThrow('Connection reset');
  expect(activeTags.size).toBe(0);
});

test('opens a file whose name has spaces and non-ASCII letters in a viewer', async () => {
  const preview = jest.spyOn(File.prototype, 'preview');

  await fileTransfer.openFile(storeDownload('Отчёт 1.PDF'));

  expect(preview).toHaveBeenCalledWith({ title: 'Отчёт 1.PDF', mimeType: 'application/pdf' });
});

test('shares a file that no viewer can open', async () => {
  const download = storeDownload('Logo.sketch');

  await fileTransfer.openFile(download);

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(download.uri, { dialogTitle: 'Logo.sketch' });
});

test.each([
  ['android', 'application/pdf'],
  ['ios', undefined],
])('on %s, shares a file with mimeType %s', async (platform, mimeType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const download = storeDownload('Report.PDF');

  await fileTransfer.shareFile(download);

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(download.uri, { dialogTitle: 'Report.PDF', mimeType });
});

test('saves a file whole, beside an existing file of the same name', async () => {
  const content = Buffer.alloc(2_500_000, 'abc');
  storedFiles.set('content://documents/Handbook.pdf', Buffer.from('older'));

  await fileTransfer.saveFile(storeDownload('Handbook.pdf', content));

  expect(storedFiles.get('content://documents/Handbook.pdf').toString()).toBe('older');
  expect(storedFiles.get('content://documents/Handbook (1).pdf').equals(content)).toBe(true);
});

test('resolves to false when the choice of a directory is cancelled', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });

  expect(await fileTransfer.saveFile(storeDownload('Handbook.pdf'))).toBe(false);
});

test('leaves no partial file when saving fails', async () => {
  await expect(fileTransfer.saveFile({ uri: 'file:///missing', name: 'a.pdf' })).rejects.toThrow('not exist');

  expect(storedFiles.size).toBe(0);
});

test.each(['android', 'ios'])("on %s, deletes the pickers' copies and nothing else", async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  for (const directoryName of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'fonts']) {
    storedFiles.set(`${Paths.cache.uri}/${directoryName}/1`, Buffer.from('x'));
  }
  storedFiles.set('file:///app/tmp/WebKit/1', Buffer.from('x'));

  await fileTransfer.deletePickedFiles();

  expect([...storedFiles.keys()]).toEqual([`${Paths.cache.uri}/fonts/1`, 'file:///app/tmp/WebKit/1']);
});

describe.each([
  ['an iOS build', 'file:///app/Library/Caches'],
  ['Expo Go on iOS', 'file:///app/Library/Caches/ExponentExperienceData/kwitek'],
])('in %s', (description, cacheUri) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.replaceProperty(Paths, 'cache', new Directory(cacheUri));
  });

  test("deletes the system's copy of a document that an earlier process picked", async () => {
    await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });

    await fileTransfer.deletePickedFiles();

    expect([...storedFiles.keys()]).toEqual([]);
  });

  test('deletes the request body of an upload during which the app ended', async () => {
    storedFiles.set('file:///app/Library/Caches/uploads/1', Buffer.from('x'));

    await fileTransfer.deletePickedFiles();

    expect([...storedFiles.keys()]).toEqual([]);
  });
});
