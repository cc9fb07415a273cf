import { MAX_PHOTO_EDGE_PX } from '@kwitek/common';

const PNG = { format: 'png', mimeType: 'image/png', name: 'photo.png' };
const JPEG = { format: 'jpeg', mimeType: 'image/jpeg', name: 'photo.jpg' };

/** Returns `undefined` for a photo within the limit, because the native resize also enlarges. */
function getTargetSize({ width, height }) {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return undefined;
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}

async function convertAsset(photoPicker, asset) {
  const { format, mimeType, name } = asset.mimeType === PNG.mimeType ? PNG : JPEG;
  // The picker's own dimensions can be 0.
  const size = getTargetSize(await photoPicker.getImageSize(asset.uri));
  const uri = await photoPicker.convertImage(asset.uri, { format, size });
  return { uri, name, mimeType };
}

/** Resolves to the converted `photos`, and `{fileName, index}` for each of the `unreadableAssets`. */
async function convertAssets(photoPicker, assets) {
  const photos = [];
  const unreadableAssets = [];
  // Sequential, because one decoded 48-megapixel photo takes about 200 MB of memory.
  for (const [index, asset] of assets.entries()) {
    try {
      photos.push(await convertAsset(photoPicker, asset));
    } catch {
      unreadableAssets.push({ fileName: asset.fileName, index });
    }
  }
  return { photos, unreadableAssets };
}

export async function canRequestCamera(photoPicker) {
  const { status } = await photoPicker.getCameraPermission();
  return status !== 'denied';
}

export async function pickPhotos(photoPicker, { limit }) {
  return convertAssets(photoPicker, await photoPicker.launchGallery({ limit }));
}

export async function takePhoto(photoPicker) {
  const { granted } = await photoPicker.requestCameraPermission();
  return convertAssets(photoPicker, granted ? await photoPicker.launchCamera() : []);
}

export async function recoverPendingPhotos(photoPicker) {
  return convertAssets(photoPicker, await photoPicker.getPendingAssets());
}
