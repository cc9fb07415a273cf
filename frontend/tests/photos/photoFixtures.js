export function mockStalledUpload({ fileTransfer }) {
  return jest.spyOn(fileTransfer, 'uploadFile').mockImplementation(({ onProgress, signal }) => {
    onProgress({ loadedBytes: 40, totalBytes: 100 });
    return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  });
}
