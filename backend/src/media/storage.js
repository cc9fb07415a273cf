import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getEnvironment } from '../config/environment.js';

/** Holds uploads until they have a record. It is inside `MEDIA_DIRECTORY`, so that a rename is atomic. */
export function getUploadDirectory() {
  return path.join(getEnvironment().MEDIA_DIRECTORY, 'uploads');
}

export async function createMediaDirectories() {
  await mkdir(getUploadDirectory(), { recursive: true }).catch((error) => {
    throw new Error(`MEDIA_DIRECTORY must be set to a writable directory (${error.message})`);
  });
}

export function getMediaPath(mediaId) {
  return path.join(getEnvironment().MEDIA_DIRECTORY, mediaId);
}

export function getThumbnailPath(filePath) {
  return `${filePath}.thumbnail`;
}

/** Flushes the file first, so that an acknowledged upload survives a power failure. */
export async function moveFile(sourcePath, targetPath) {
  const file = await open(sourcePath, 'r+');
  await file.sync().finally(() => file.close());
  await rename(sourcePath, targetPath);
}

/** Returns the path of the copy. */
export async function copyToUploadDirectory(filePath, { hasThumbnail }) {
  const copyPath = path.join(getUploadDirectory(), randomUUID());
  await copyFile(filePath, copyPath);
  if (hasThumbnail) await copyFile(getThumbnailPath(filePath), getThumbnailPath(copyPath));
  return copyPath;
}

/** Returns the file's new size. */
export async function replaceFileWithThumbnail(filePath) {
  const temporaryPath = path.join(getUploadDirectory(), randomUUID());
  await copyFile(getThumbnailPath(filePath), temporaryPath);
  const { size } = await stat(temporaryPath);
  await moveFile(temporaryPath, filePath);
  return size;
}

export async function deleteFileWithThumbnail(filePath) {
  await rm(filePath, { force: true });
  await rm(getThumbnailPath(filePath), { force: true });
}

/** Deletes the partial uploads that a killed process left behind. */
export async function deleteUploadsModifiedBefore(cutoff) {
  for (const fileName of await readdir(getUploadDirectory())) {
    const filePath = path.join(getUploadDirectory(), fileName);
    // An upload that finishes after the listing has already been moved away.
    const stats = await stat(filePath).catch(() => null);
    if (stats && stats.mtime < cutoff) await rm(filePath, { force: true });
  }
}
