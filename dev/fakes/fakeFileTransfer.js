const DEFAULT_FILE_BYTES = 1024;

export function createFakeFileTransfer() {
  const uploads = [];
  const downloads = [];
  const openedFiles = [];
  const savedFiles = [];
  const sharedFiles = [];
  const localUris = new Set();
  const grantedUris = new Set();
  let platform = 'ios';
  let nextDocuments = [];

  return {
    canSaveFiles: () => platform === 'android',
    isUploadProgressBuffered: () => platform === 'android',
    async pickDocuments() {
      nextDocuments.forEach(({ uri }) => grantedUris.add(uri));
      return nextDocuments;
    },
    async uploadFile(upload) {
      const { uri, name, size = DEFAULT_FILE_BYTES } = upload.file;
      if (uri.startsWith('content:') && !grantedUris.has(uri)) return null;

      uploads.push(upload);
      upload.onProgress?.({ loadedBytes: size, totalBytes: size });
      return { status: 201, body: JSON.stringify({ url: `/media/${uploads.length}`, name, size }) };
    },
    async downloadFile(download) {
      downloads.push(download);
      download.onProgress?.({ loadedBytes: DEFAULT_FILE_BYTES, totalBytes: DEFAULT_FILE_BYTES });
      const uri = `file:///cache/${encodeURIComponent(download.fileName)}`;
      localUris.add(uri);
      return { uri };
    },
    hasLocalFile: (uri) => localUris.has(uri),
    async deleteDownloads() {
      localUris.clear();
    },
    async deletePickedFiles() {
      nextDocuments = [];
    },
    async openFile(file) {
      openedFiles.push(file);
    },
    async saveFile(file) {
      savedFiles.push(file);
      return true;
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },

    uploads,
    downloads,
    openedFiles,
    savedFiles,
    sharedFiles,
    setPlatform(name) {
      platform = name;
    },
    /** Android does this when the app's process ends. */
    revokeUriPermissions: () => grantedUris.clear(),
    setNextDocuments(documents) {
      nextDocuments = documents;
    },
  };
}
