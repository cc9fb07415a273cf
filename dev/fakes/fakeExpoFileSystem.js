import { Buffer } from 'node:buffer';
import { noop, uniq } from 'es-toolkit';

export const APP_CONTAINER_URI = 'file:///app';

/**
 * The part of expo-file-system that the app calls. It has the directories of iOS, and otherwise behaves as on
 * an Android phone whose only viewer opens PDFs.
 */
export function createFakeExpoFileSystem() {
  const storedFiles = new Map();
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const listFileUris = ({ uri }) => [...storedFiles.keys()].filter((key) => key.startsWith(`${uri}/`));

  class File {
    static async downloadFileAsync(url, file) {
      storedFiles.set(file.uri, Buffer.from('content'));
      return file;
    }

    constructor(...parts) {
      this.uri = joinPath(parts);
    }

    get exists() {
      return storedFiles.has(this.uri);
    }

    /** Android finds no extension in a name that has a space or a non-ASCII character. */
    get type() {
      return /\/[\w.()%-]+\.pdf$/i.test(this.uri) ? 'application/pdf' : null;
    }

    async canPreview({ mimeType }) {
      return storedFiles.has(this.uri) && (mimeType ?? this.type) === 'application/pdf';
    }

    async preview(options) {
      if (!(await this.canPreview(options))) throw new Error(`No app can preview ${this.uri}`);
    }

    async upload() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return { status: 201, body: '{}' };
    }

    open() {
      const { uri } = this;
      if (!storedFiles.has(uri)) throw new Error(`${uri} does not exist`);
      let offset = 0;
      return {
        async readBytes(length) {
          offset += length;
          return storedFiles.get(uri).subarray(offset - length, offset);
        },
        async writeBytes(bytes) {
          storedFiles.set(uri, Buffer.concat([storedFiles.get(uri), bytes]));
        },
        close: noop,
      };
    }

    delete() {
      storedFiles.delete(this.uri);
    }
  }

  class Directory {
    static async pickDirectoryAsync() {
      return new Directory('content://documents');
    }

    constructor(...parts) {
      this.uri = joinPath(parts);
      this.create = noop;
    }

    get exists() {
      return listFileUris(this).length > 0;
    }

    get name() {
      return this.uri.split('/').at(-1);
    }

    list() {
      const names = listFileUris(this).map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
      return uniq(names).map((name) =>
        storedFiles.has(joinPath([this, name])) ? new File(this, name) : new Directory(this, name),
      );
    }

    /** A document provider adds a suffix to a name that is taken. */
    createFile(name) {
      const isTaken = storedFiles.has(joinPath([this, name]));
      const file = new File(this, isTaken ? name.replace('.', ' (1).') : name);
      storedFiles.set(file.uri, Buffer.alloc(0));
      return file;
    }

    delete() {
      listFileUris(this).forEach((uri) => storedFiles.delete(uri));
    }
  }

  return {
    File,
    Directory,
    Paths: { cache: new Directory(APP_CONTAINER_URI, 'Library/Caches') },
    FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
    UploadType: { MULTIPART: 1 },
    storedFiles,
  };
}
