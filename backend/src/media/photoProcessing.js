import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_EDGE_PX } from '@kwitek/common';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../utils/errors.js';
import { getThumbnailPath } from './storage.js';

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png'];
const MAX_PHOTO_MEGAPIXELS = 64;
const THUMBNAIL_EDGE_PX = 720;

// Each upload is read once, so libvips' cache would only hold on to memory and file handles.
sharp.cache(false);

function throwUnsupportedImage() {
  throw new ApiError('unsupported_image');
}

/** sharp keeps the input format and drops all metadata. */
function encodePhoto(input, edgePx) {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

/** Replaces the file with an upright, downscaled copy without metadata, and writes its thumbnail. */
export async function processPhoto(filePath) {
  const fileType = await fileTypeFromFile(filePath).catch(throwUnsupportedImage);
  if (!PHOTO_CONTENT_TYPES.includes(fileType?.mime)) throwUnsupportedImage();

  // `metadata` reads the header only, so an oversized image is refused before it is decoded.
  const header = await sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  if (header.width * header.height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new ApiError('image_too_large', { limit: MAX_PHOTO_MEGAPIXELS });
  }

  const photo = await encodePhoto(filePath, MAX_PHOTO_EDGE_PX).catch(throwUnsupportedImage);
  await writeFile(filePath, photo);
  await writeFile(getThumbnailPath(filePath), await encodePhoto(photo, THUMBNAIL_EDGE_PX));
  return { contentType: fileType.mime, size: photo.length };
}
