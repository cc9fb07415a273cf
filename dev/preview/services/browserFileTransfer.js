import axios from 'axios';
import * as DocumentPicker from 'expo-document-picker';

const downloadedUris = [];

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

export const browserFileTransfer = {
  async pickDocuments() {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true, base64: false });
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
    const onDownloadProgress = createProgressHandler(onProgress);
    const { data } = await sendRequest({ url, headers, signal, responseType: 'blob', onDownloadProgress });
    const uri = URL.createObjectURL(data);
    downloadedUris.push(uri);
    return { uri };
  },

  async deleteDownloads() {
    downloadedUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
