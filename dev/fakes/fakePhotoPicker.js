import { createFakePermission } from './fakePermission';

const DEFAULT_ASSET = {
  type: 'image',
  uri: 'file:///gallery/photo.jpg',
  fileName: 'photo.jpg',
  mimeType: 'image/jpeg',
  width: 1200,
  height: 900,
};

export function createFakePhotoPicker() {
  const cameraPermission = createFakePermission();
  const assetsByUri = new Map();
  let nextAssets = [DEFAULT_ASSET];
  let pendingAssets = [];

  // The native picker can report dimensions of 0, so only `getImageSize` returns the actual size.
  // It reports a name or a byte count that the system does not provide as null.
  function deliverAssets(assets) {
    assets.forEach((asset) => assetsByUri.set(asset.uri, { ...DEFAULT_ASSET, ...asset }));
    return assets.map((asset) => ({
      type: 'image',
      fileName: null,
      fileSize: null,
      ...asset,
      width: 0,
      height: 0,
    }));
  }

  return {
    getCameraPermission: cameraPermission.getPermission,
    requestCameraPermission: cameraPermission.requestPermission,
    async launchCamera() {
      const status = cameraPermission.getPermissionStatus();
      if (status !== 'granted') throw new Error(`launchCamera needs camera permission, which is "${status}"`);
      return deliverAssets(nextAssets.slice(0, 1));
    },
    async launchGallery({ limit, includesVideos }) {
      const offeredAssets = nextAssets.filter(({ type }) => includesVideos || type !== 'video');
      return deliverAssets(offeredAssets.slice(0, limit));
    },
    getPendingAssets: async () => deliverAssets(pendingAssets.splice(0)),
    async getImageSize(uri) {
      // The native picker copies a file without decoding it, so a corrupt one fails only here.
      const { type, width, height, isCorrupt } = assetsByUri.get(uri);
      if (isCorrupt || type === 'video') throw new Error(`Could not decode ${uri}`);
      return { width, height };
    },
    getFileSize: async (uri) => assetsByUri.get(uri)?.fileSize ?? 0,
    convertImage: async (uri) => uri,

    setCameraPermission: cameraPermission.setPermission,
    setNextAssets(assets) {
      nextAssets = assets;
    },
    setPendingAssets(assets) {
      pendingAssets = [...assets];
    },
  };
}
