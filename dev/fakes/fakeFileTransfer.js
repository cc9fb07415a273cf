const DEFAULT_FILE_BYTES = 1024;

export function createFakeFileTransfer() {
  const uploads = [];
  const downloads = [];
  const openedFiles = [];
  const savedFiles = [];
  const sharedFiles = [];
  const localUris = new Set();
  let platform = 'ios';
  let nextDocuments = [];

  return {
    canSaveFiles: () => platform === 'android',
    isUploadProgressBuffered: () => platform === 'android',
    pickDocuments: async () => nextDocuments,
    async uploadFile(upload) {
      uploads.push(upload);
      const { name, size = DEFAULT_FILE_BYTES } = upload.file;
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
    setNextDocuments(documents) {
      nextDocuments = documents;
    },
  };
}
