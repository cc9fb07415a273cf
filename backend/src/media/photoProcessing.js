import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_EDGE_PX } from '@kwitek/common';
import { minBy } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../utils/errors.js';
import { getThumbnailPath } from './storage.js';

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png'];
const MAX_PHOTO_MEGAPIXELS = 64;
const MAX_DECODED_MEGABYTES = 256;
const LARGE_PHOTO_MEGABYTES = 32;
const THUMBNAIL_EDGE_PX = 720;

// Large photos never come from the app, and have their own queue so that they cannot delay its photos.
// The two queues leave one of Node's four pool threads to file access and password hashing.
const runInLargePhotoQueue = pLimit(1);
const runInSmallPhotoQueue = pLimit(2);

// Each upload is read once, so libvips' cache would only hold on to memory and file handles.
sharp.cache(false);

function throwUnsupportedImage() {
  throw new ApiError('unsupported_image');
}

/** The decoder of a progressive JPEG holds 16-bit coefficients for the whole image. */
function getBytesPerPixel({ channels, depth, format, isProgressive }) {
  const hasWideSamples = depth === 'ushort' || (format === 'jpeg' && isProgressive);
  return channels * (hasWideSamples ? 2 : 1);
}

/** Reads the header only, so an oversized image is refused before it is decoded. */
async function inspectPhoto(filePath) {
  const fileType = await fileTypeFromFile(filePath).catch(throwUnsupportedImage);
  if (!PHOTO_CONTENT_TYPES.includes(fileType?.mime)) throwUnsupportedImage();

  const header = await sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  const megapixels = (header.width * header.height) / 1_000_000;
  const bytesPerPixel = getBytesPerPixel(header);
  const limit = Math.min(MAX_PHOTO_MEGAPIXELS, Math.floor(MAX_DECODED_MEGABYTES / bytesPerPixel));
  if (megapixels > limit) throw new ApiError('image_too_large', { limit });

  return { contentType: fileType.mime, decodedMegabytes: megapixels * bytesPerPixel };
}

/** sharp keeps the input format and drops all metadata. */
function resizePhoto(input, edgePx) {
  return sharp(input, { autoOrient: true, failOn: 'error' }).resize(edgePx, edgePx, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** A PNG gets a palette, which bounds it at a byte per pixel. Resampling can still make it outgrow `photo`. */
async function encodeThumbnail(photo) {
  const image = resizePhoto(photo, THUMBNAIL_EDGE_PX).png({ palette: true, effort: 1, force: false });
  return minBy([await image.toBuffer(), photo], ({ length }) => length);
}

/** Replaces the file with an upright, downscaled copy without metadata, and writes its thumbnail. */
export async function processPhoto(filePath) {
  const { contentType, decodedMegabytes } = await inspectPhoto(filePath);
  const runInQueue = decodedMegabytes > LARGE_PHOTO_MEGABYTES ? runInLargePhotoQueue : runInSmallPhotoQueue;

  return runInQueue(async () => {
    const photo = await resizePhoto(filePath, MAX_PHOTO_EDGE_PX).toBuffer().catch(throwUnsupportedImage);
    await writeFile(filePath, photo);
    await writeFile(getThumbnailPath(filePath), await encodeThumbnail(photo));
    return { contentType, size: photo.length };
  });
}
