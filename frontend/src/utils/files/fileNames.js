import { findKey } from 'es-toolkit';

const EXTENSIONS_BY_ICON = {
  'document-text-outline': ['pdf', 'doc', 'docx', 'odt', 'pages', 'rtf', 'txt', 'md'],
  'grid-outline': ['xls', 'xlsx', 'ods', 'numbers', 'csv'],
  'easel-outline': ['ppt', 'pptx', 'odp', 'key'],
  'image-outline': ['jpg', 'jpeg', 'png', 'gif', 'webp', 'heic', 'svg', 'tif', 'tiff'],
  'color-palette-outline': ['ai', 'eps', 'fig', 'indd', 'psd', 'sketch'],
  'film-outline': ['mp4', 'mov', 'webm', 'avi', 'mkv'],
  'musical-notes-outline': ['mp3', 'wav', 'm4a', 'flac'],
  'archive-outline': ['zip', 'rar', '7z', 'tar', 'gz'],
  'cube-outline': ['apk', 'aab', 'ipa', 'dmg', 'exe', 'msi'],
};

const MAX_SHOWN_LENGTH = 48;
const SHOWN_END_LENGTH = 14;

export function getFileIcon(fileName) {
  const extension = fileName.split('.').at(-1).toLowerCase();
  return findKey(EXTENSIONS_BY_ICON, (extensions) => extensions.includes(extension)) ?? 'document-outline';
}

/** Cuts the middle, which keeps the extension. Android's own `ellipsizeMode` can do that only on one line. */
export function shortenFileName(fileName) {
  const characters = [...fileName.normalize('NFC')];
  if (characters.length <= MAX_SHOWN_LENGTH) return fileName;

  const start = characters.slice(0, MAX_SHOWN_LENGTH - SHOWN_END_LENGTH - 1);
  return `${start.join('')}…${characters.slice(-SHOWN_END_LENGTH).join('')}`;
}
