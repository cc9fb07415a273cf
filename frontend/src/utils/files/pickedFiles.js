// A picked file is `{uri, name, mimeType}`. One that is stored byte for byte also has `size` and `mediaType: 'file'`.
import { MAX_FILE_BYTES, TEXT_RULES, validateText } from '@kwitek/common';
import { compact, uniq } from 'es-toolkit';
import { formatFileSize } from '../fileSize';
import { shortenFileName } from './fileNames';

export function getMediaType(pickedFile) {
  return pickedFile.mediaType ?? 'photo';
}

export function filterUploads(uploads, mediaType) {
  return uploads.filter(({ file }) => getMediaType(file) === mediaType);
}

function getFileErrorText(t, { name, size }) {
  if (size > MAX_FILE_BYTES) {
    return t('files.fileTooLarge', { name: shortenFileName(name), maxSize: formatFileSize(MAX_FILE_BYTES) });
  }
  return validateText(name, TEXT_RULES.fileName) ? t('files.fileNameTooLong') : null;
}

/** Returns the first `limit` valid `pickedFiles`, and the `errorTexts` that explain the others. */
export function validatePickedFiles(t, pickedFiles, { limit, limitText }) {
  const validFiles = pickedFiles.filter((file) => !getFileErrorText(t, file));
  const errorTexts = uniq(compact(pickedFiles.map((file) => getFileErrorText(t, file))));
  if (validFiles.length > limit) errorTexts.push(limitText);
  return { acceptedFiles: validFiles.slice(0, limit), errorTexts };
}
