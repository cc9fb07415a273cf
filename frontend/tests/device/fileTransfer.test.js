import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, storedFiles } from 'expo-file-system';
import { activeTags } from 'expo-keep-awake';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { fileTransfer } from '../../src/services/device/fileTransfer';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../dev/fakes/fakeExpoFileSystem').createFakeExpoFileSystem(),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    activeTags: tags,
    activateKeepAwakeAsync: async (tag) => tags.add(tag),
    deactivateKeepAwake: async (tag) => tags.delete(tag),
  };
});

function storeDownload(name, content = Buffer.from('content')) {
  const uri = `file:///cache/downloads/1/${name}`;
  storedFiles.set(uri, content);
  return { uri, name };
}

beforeEach(() => {
  storedFiles.clear();
  activeTags.clear();
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, picks documents with copyToCacheDirectory %s', async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: null });

  await fileTransfer.pickDocuments();

  expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({ multiple: true, copyToCacheDirectory });
});

test('resolves the upload of a missing file to null', async () => {
  const file = { uri: 'file:///cache/ImagePicker/1.jpg', name: '1.jpg' };

  expect(await fileTransfer.uploadFile({ file })).toBeNull();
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

test("deletes the pickers' copies and nothing else", async () => {
  for (const directoryName of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'fonts']) {
    storedFiles.set(`file:///cache/${directoryName}/1`, Buffer.from('x'));
  }

  await fileTransfer.deletePickedFiles();

  expect([...storedFiles.keys()]).toEqual(['file:///cache/fonts/1']);
});
