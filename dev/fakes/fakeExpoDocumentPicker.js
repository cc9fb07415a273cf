import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { APP_CONTAINER_URI } from './fakeExpoFileSystem';

const DOCUMENT = { name: 'Contract.pdf', mimeType: 'application/pdf', size: 8 };

/** expo-document-picker on iOS. The system copies the document, and the module can copy that copy again. */
export function createFakeExpoDocumentPicker({ Paths, storedFiles }) {
  return {
    async getDocumentAsync({ copyToCacheDirectory }) {
      const copyUris = [`${APP_CONTAINER_URI}/tmp/app.kwitek.mobile-Inbox/${DOCUMENT.name}`];
      if (copyToCacheDirectory) copyUris.push(`${Paths.cache.uri}/DocumentPicker/${randomUUID()}.pdf`);
      copyUris.forEach((uri) => storedFiles.set(uri, Buffer.alloc(DOCUMENT.size)));
      return { assets: [{ ...DOCUMENT, uri: copyUris.at(-1) }] };
    },
  };
}
