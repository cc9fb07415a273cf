import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { getLocalFileName } from '../../utils/localFileName';

const DOWNLOADS_DIRECTORY_NAME = 'downloads';

export const fileTransfer = {
  async pickDocuments() {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, size }));
  },

  /** Streams the file from disk, and resolves to `{status, body}` for every HTTP status. */
  async uploadFile({ url, headers, file, onProgress, signal }) {
    return new File(file.uri).upload(url, {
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
  },

  /** Streams the response to the cache directory, and rejects on a non-2xx status. */
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    // A directory per download keeps equal file names apart.
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const { uri } = await File.downloadFileAsync(url, new File(directory, getLocalFileName(fileName)), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.({ loadedBytes: bytesWritten, totalBytes }),
      });
      return { uri };
    } catch (error) {
      // Android leaves a partial file.
      directory.delete();
      throw error;
    }
  },

  async deleteDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  shareFile: ({ uri, name }) => Sharing.shareAsync(uri, { dialogTitle: name }),
};
