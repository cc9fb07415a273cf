const DEFAULT_FILE_BYTES = 1024;

export function createFakeFileTransfer() {
  const uploads = [];
  const downloads = [];
  const sharedFiles = [];
  let nextDocuments = [];

  return {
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
      return { uri: `file:///cache/${encodeURIComponent(download.fileName)}` };
    },
    async deleteDownloads() {
      downloads.length = 0;
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },

    uploads,
    downloads,
    sharedFiles,
    setNextDocuments(documents) {
      nextDocuments = documents;
    },
  };
}
