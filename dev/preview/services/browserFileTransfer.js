import axios from 'axios';
import * as DocumentPicker from 'expo-document-picker';

const downloadedUris = [];
const pickedUris = [];

function createProgressHandler(onProgress) {
  return ({ loaded, total }) => onProgress?.({ loadedBytes: loaded, totalBytes: total ?? -1 });
}

async function sendRequest(config) {
  try {
    return await axios(config);
  } catch (error) {
    throw axios.isCancel(error) ? new DOMException('The transfer was aborted', 'AbortError') : error;
  }
}

async function revokeUris(uris) {
  uris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
}

/** A browser's own download stands in for the phone's viewer, directory picker and share sheet. */
async function downloadInBrowser({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return true;
}

export const browserFileTransfer = {
  canSaveFiles: () => true,
  isUploadProgressBuffered: () => false,

  async pickDocuments() {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true, base64: false });
    assets?.forEach(({ uri }) => pickedUris.push(uri));
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, size }));
  },

  async uploadFile({ url, headers, file, onProgress, signal }) {
    const fileResponse = await fetch(file.uri);
    const formData = new FormData();
    formData.append('name', file.name);
    formData.append('file', await fileResponse.blob());

    const { status, data } = await sendRequest({
      method: 'post',
      url,
      headers,
      signal,
      data: formData,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: createProgressHandler(onProgress),
    });
    return { status, body: data };
  },

  async downloadFile({ url, headers, onProgress, signal }) {
    const { status, data } = await sendRequest({
      url,
      headers,
      signal,
      responseType: 'blob',
      validateStatus: (statusCode) => statusCode === 200 || statusCode === 404,
      onDownloadProgress: createProgressHandler(onProgress),
    });
    if (status === 404) return null;

    const uri = URL.createObjectURL(data);
    downloadedUris.push(uri);
    return { uri };
  },

  hasLocalFile: (uri) => downloadedUris.includes(uri),
  openFile: downloadInBrowser,
  saveFile: downloadInBrowser,
  shareFile: downloadInBrowser,
  deleteDownloads: () => revokeUris(downloadedUris),
  deletePickedFiles: () => revokeUris(pickedUris),
};
