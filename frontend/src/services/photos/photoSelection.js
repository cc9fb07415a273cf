import { MAX_PHOTO_EDGE_PX } from '@kwitek/common';

const PNG = { format: 'png', mimeType: 'image/png', extension: 'png' };
const JPEG = { format: 'jpeg', mimeType: 'image/jpeg', extension: 'jpg' };
// A taller image, such as a full-page screenshot, would be unreadable at the size of a stored photo.
const MAX_HEIGHT_TO_WIDTH_RATIO = 3;

/** Returns `undefined` for a photo within the limit, because the native resize also enlarges. */
function getTargetSize({ width, height }) {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return undefined;
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}

/** The picker's `fileName` and `fileSize` can be null. Its copy of the asset always has an extension. */
function toOriginalFile({ type, uri, fileName, fileSize, mimeType }) {
  const name = fileName ?? `${type}.${uri.split('.').at(-1)}`;
  return { uri, name, mimeType, size: fileSize ?? 0, mediaType: 'file' };
}

/** Re-encodes the image at its full size, which removes its metadata, including the GPS position. */
async function convertToFile(photoPicker, asset, { format, mimeType, extension }) {
  const uri = await photoPicker.convertImage(asset.uri, { format });
  const baseName = asset.fileName?.replace(/\.[a-z]+$/i, '') || 'image';
  const size = await photoPicker.getFileSize(uri);
  return { uri, name: `${baseName}.${extension}`, mimeType, size, mediaType: 'file' };
}

async function convertAsset(photoPicker, asset, { acceptsFiles = false } = {}) {
  if (asset.type === 'video') return toOriginalFile(asset);
  // The picker's own dimensions can be 0.
  const { width, height } = await photoPicker.getImageSize(asset.uri);
  const encoding = asset.mimeType === PNG.mimeType ? PNG : JPEG;
  const isVeryTall = height > width * MAX_HEIGHT_TO_WIDTH_RATIO;
  if (acceptsFiles && isVeryTall) return convertToFile(photoPicker, asset, encoding);

  const { format, mimeType, extension } = encoding;
  const size = getTargetSize({ width, height });
  const uri = await photoPicker.convertImage(asset.uri, { format, size });
  return { uri, name: `photo.${extension}`, mimeType };
}

/** Resolves to the `pickedFiles`, and `{fileName, index}` for each of the `unreadableAssets`. */
async function convertAssets(photoPicker, assets, options) {
  const pickedFiles = [];
  const unreadableAssets = [];
  // Sequential, because one decoded 48-megapixel photo takes about 200 MB of memory.
  for (const [index, asset] of assets.entries()) {
    try {
      pickedFiles.push(await convertAsset(photoPicker, asset, options));
    } catch {
      unreadableAssets.push({ fileName: asset.fileName, index });
    }
  }
  return { pickedFiles, unreadableAssets };
}

export async function canRequestCamera(photoPicker) {
  const { status } = await photoPicker.getCameraPermission();
  return status !== 'denied';
}

/** With `acceptsFiles`, the gallery also offers videos. They and very tall images are picked as files. */
export async function pickPhotos(photoPicker, { limit, acceptsFiles }) {
  const assets = await photoPicker.launchGallery({ limit, includesVideos: acceptsFiles });
  return convertAssets(photoPicker, assets, { acceptsFiles });
}

export async function takePhoto(photoPicker) {
  const { granted } = await photoPicker.requestCameraPermission();
  return convertAssets(photoPicker, granted ? await photoPicker.launchCamera() : []);
}

export async function recoverPendingPhotos(photoPicker, options) {
  return convertAssets(photoPicker, await photoPicker.getPendingAssets(), options);
}
