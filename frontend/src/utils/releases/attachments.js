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

// Skips a user name, so that `https://bank.example@other.example` shows the host that it opens.
const LINK_PATTERN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)(.*?)\/?$/;

export function getFileIcon(fileName) {
  const extension = fileName.split('.').at(-1).toLowerCase();
  return findKey(EXTENSIONS_BY_ICON, (extensions) => extensions.includes(extension)) ?? 'document-outline';
}

/** Splits an http or https `link` for display. Unlike `URL`, it leaves non-ASCII characters readable. */
export function splitLink(link) {
  const [, host, path] = link.match(LINK_PATTERN);
  return { host, path };
}
