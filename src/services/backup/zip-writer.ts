import { Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '@/platform/file-store';

const CHUNK_BYTES = 256 * 1024;

export interface ZipWriter {
  /** Awaits `onChunk` after each chunk of `bytes`. Await one entry before adding the next. */
  addEntry(
    path: string,
    bytes: Uint8Array,
    onChunk: (byteCount: number) => Promise<void>,
  ): Promise<void>;
  /** Writes the central directory. The caller closes the file. */
  finish(): void;
}

/** Streams a ZIP archive to `file`. Entries are not compressed: deflate is too slow on Hermes. */
export function createZipWriter(file: FileWriter, modifiedAt: number): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    file.write(chunk);
  });
  return {
    async addEntry(path, bytes, onChunk) {
      const entry = new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      zip.add(entry);
      let offset = 0;
      do {
        const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
        offset += chunk.length;
        entry.push(chunk, offset === bytes.length);
        await onChunk(chunk.length);
      } while (offset < bytes.length);
    },
    finish: () => zip.end(),
  };
}
