import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';

/** A `Directory` URI ends with a slash, and a `FileStore` URI does not. */
function getUri(entry: Directory | File): string {
  return entry.uri.replace(/\/$/, '');
}

function createDirectory(uri: string): void {
  new Directory(uri).create({ idempotent: true, intermediates: true });
}

export function createFileStore(): FileStore {
  const attachmentDirectory = getUri(new Directory(Paths.document, 'attachments'));
  createDirectory(attachmentDirectory);

  return {
    attachmentDirectory,
    cacheDirectory: getUri(Paths.cache),
    exists: (uri) => new File(uri).exists || new Directory(uri).exists,
    getSize(uri) {
      const file = new File(uri);
      // `size` does not throw for a missing file.
      if (!file.exists) throw new Error(`No file exists at ${uri}.`);
      return file.size;
    },
    listDirectory: (uri) =>
      new Directory(uri).list().map((entry) => ({
        name: entry.name,
        uri: getUri(entry),
      })),
    createDirectory,
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    writeBytes: (uri, bytes) => new File(uri).write(bytes),
    openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },
    openWriter(uri) {
      const file = new File(uri);
      // `create` throws if the file exists, and iOS cannot open a file that does not.
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    move: (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
    remove(uri) {
      const directory = new Directory(uri);
      (directory.exists ? directory : new File(uri)).delete();
    },
    getImageUri: (uri) => uri,
  };
}
