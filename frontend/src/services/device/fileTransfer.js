import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { getLocalFileName } from '../../utils/localFileName';

const DOWNLOADS_DIRECTORY_NAME = 'downloads';
// Expo's modules write their copies to these directories of the cache, and never delete them.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const COPY_CHUNK_BYTES = 1024 ** 2;
// The second call of a double tap rejects with one of these codes, while the first opens its system screen.
const IN_PROGRESS_CODES = [
  'ERR_PICKING_IN_PROGRESS',
  'ERR_FILE_PREVIEW_IN_PROGRESS',
  'ERR_SHARING_IN_PROGRESS',
];
// A failed download has its HTTP status only in the error's message.
const NOT_FOUND_PATTERN = /response has status:? 404/;

function isAndroid() {
  return Platform.OS === 'android';
}

/** iOS suspends a foreground transfer when the screen locks. Both calls reject while Android has no activity. */
function keepScreenAwakeDuring(transfer) {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(noop);
  return transfer.finally(() => deactivateKeepAwake(tag).catch(noop));
}

/** Android finds no extension in a name with a space or a non-ASCII letter, so the lookup uses a plain name. */
function getMimeType(fileName) {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  return new File(Paths.cache, `file${extension}`).type ?? undefined;
}

/** `File.copy` cannot write to a document that exists already: it deletes its target first. */
async function copyContent(sourceFile, targetFile) {
  const source = sourceFile.open(FileMode.ReadOnly);
  const target = targetFile.open(FileMode.WriteOnly);
  try {
    let chunk = await source.readBytes(COPY_CHUNK_BYTES);
    while (chunk.length > 0) {
      await target.writeBytes(chunk);
      chunk = await source.readBytes(COPY_CHUNK_BYTES);
    }
  } finally {
    source.close();
    target.close();
  }
}

function ignoreCancellation(error) {
  if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
}

function ignoreRepeatedCall(error) {
  if (!IN_PROGRESS_CODES.includes(error.code)) throw error;
}

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

/**
 * iOS copies each picked document to `tmp/<bundle id>-Inbox`, and an upload's request body stays in `uploads`
 * if the app ends meanwhile. `Paths` names neither, and in Expo Go `Paths.cache` lies below `Library/Caches`.
 */
function listIosCopyDirectories() {
  const [containerUri] = Paths.cache.uri.split('/Library/Caches');
  const inboxes = new Directory(containerUri, 'tmp').list().filter(({ name }) => name.endsWith('-Inbox'));
  return [...inboxes, new Directory(containerUri, 'Library/Caches/uploads')];
}

function shareFile({ uri, name }) {
  // iOS would share another copy, with the type's preferred extension appended: `photo.jpg.jpeg`.
  const mimeType = isAndroid() ? getMimeType(name) : undefined;
  return Sharing.shareAsync(uri, { dialogTitle: name, mimeType }).catch(ignoreRepeatedCall);
}

export const fileTransfer = {
  /** The share sheet of iOS saves files itself; Android's lists only apps. */
  canSaveFiles: isAndroid,
  /** Android reports the bytes written to the socket's buffer, so a slow upload reports them in rare bursts. */
  isUploadProgressBuffered: isAndroid,

  async pickDocuments() {
    // Android would copy a file of any size on the main thread. Its upload reads the `content:` URI instead.
    const result = await DocumentPicker.getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: !isAndroid(),
    }).catch(ignoreRepeatedCall);
    const assets = result?.assets ?? [];
    return assets.map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, size: size ?? 0 }));
  },

  /**
   * Streams the file from disk, and resolves to `{status, body}` for every HTTP status. Resolves to null if
   * the file is gone: the system can clear the cache, and a `content:` URI's permission ends with the app.
   */
  async uploadFile({ url, headers, file, onProgress, signal }) {
    const localFile = new File(file.uri);
    const upload = localFile.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: { name: file.name },
      headers,
      signal,
      // The default background session of iOS waits for a network instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.({ loadedBytes: bytesSent, totalBytes }),
    });
    return keepScreenAwakeDuring(upload).catch((error) => {
      if (localFile.exists) throw error;
      return null;
    });
  },

  /** Streams the response to the cache directory. Resolves to null on a 404, and rejects on another error. */
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    // A directory per download keeps equal file names apart.
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const download = File.downloadFileAsync(url, new File(directory, getLocalFileName(fileName)), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.({ loadedBytes: bytesWritten, totalBytes }),
      });
      const { uri } = await keepScreenAwakeDuring(download);
      return { uri };
    } catch (error) {
      // Android leaves a partial file.
      deleteDirectory(directory);
      if (NOT_FOUND_PATTERN.test(error.message)) return null;
      throw error;
    }
  },

  hasLocalFile: (uri) => new File(uri).exists,

  /** Opens Quick Look or Android's viewer, or the share sheet for a type that has no viewer. */
  async openFile({ uri, name }) {
    const file = new File(uri);
    const mimeType = getMimeType(name);
    const hasViewer = await file.canPreview({ mimeType });
    if (hasViewer) await file.preview({ title: name, mimeType }).catch(ignoreRepeatedCall);
    else await shareFile({ uri, name });
  },

  /**
   * Copies the file to a directory that the user picks, and resolves to false if they cancel. No Expo module
   * returns the URI of an `ACTION_CREATE_DOCUMENT`, which would also allow the root of Download.
   */
  async saveFile({ uri, name }) {
    const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
    if (!directory) return false;

    // The document provider adds a suffix to a name that is taken.
    const savedFile = directory.createFile(
      getLocalFileName(name),
      getMimeType(name) ?? 'application/octet-stream',
    );
    try {
      await copyContent(new File(uri), savedFile);
    } catch (error) {
      savedFile.delete();
      throw error;
    }
    return true;
  },

  shareFile,
  deleteDownloads: async () => deleteDirectory(new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME)),

  async deletePickedFiles() {
    PICKER_DIRECTORY_NAMES.forEach((name) => deleteDirectory(new Directory(Paths.cache, name)));
    if (!isAndroid()) listIosCopyDirectories().forEach(deleteDirectory);
  },
};
