import { inflateSync } from 'fflate';
import { unzipRaw } from 'unzipit';

import { MAX_ENTRY_BYTES } from '@/models/backup-format';
import { BACKUP_REFUSALS } from '@/models/backup-refusals';
import { UserError } from '@/models/user-error';
import type { FileReader } from '@/platform/file-store';

/** "PK", with which every ZIP record begins. */
const ZIP_SIGNATURE = [0x50, 0x4b];
/** Stored and deflate. */
const SUPPORTED_COMPRESSION_METHODS: unknown[] = [0, 8];
const EMPTY_DEFLATE_STREAM = Uint8Array.of(0x03, 0x00);

export interface ZipEntry {
  /** With forward slashes. */
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
  isCompressionSupported: boolean;
  /** Returns null if the entry is malformed. No checksum is verified. One call at a time. */
  readBytes(): Promise<Uint8Array | null>;
}

/** A failure of the file system, as opposed to a fault in the archive. */
class FileReadError extends Error {
  override name = 'FileReadError';
}

/** Resolves to null if `parse` finds the archive malformed. */
async function parseOrNull<Result>(parse: () => Promise<Result>): Promise<Result | null> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof FileReadError) throw error;
    return null;
  }
}

/** Reads the central directory. Entries are read from `file` on demand, so it must stay open. */
export async function listZipEntries(file: FileReader, fileSize: number): Promise<ZipEntry[]> {
  async function read(offset: number, length: number): Promise<Uint8Array> {
    if (offset < 0 || offset + length > fileSize || length > MAX_ENTRY_BYTES) {
      throw new RangeError(`Cannot read ${length} bytes at offset ${offset} of ${fileSize}.`);
    }
    try {
      return file.read(offset, length);
    } catch (cause) {
      throw new FileReadError(`Reading ${length} bytes at offset ${offset} failed.`, { cause });
    }
  }

  // unzipit's inflater never returns on some damaged streams. It fetches deflated data, and only
  // that, through `sliceAsBlob`, so this reader hands it an empty stream and fflate inflates.
  const deflatedStreams: Uint8Array[] = [];
  const reader = {
    getLength: async () => fileSize,
    read,
    async sliceAsBlob(offset: number, length: number) {
      deflatedStreams.push(await read(offset, length));
      return EMPTY_DEFLATE_STREAM;
    },
  };

  const zip = await parseOrNull(() => unzipRaw(reader));
  if (zip === null) {
    const firstBytes = await read(0, Math.min(ZIP_SIGNATURE.length, fileSize));
    const isZip = ZIP_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
    throw new UserError(isZip ? BACKUP_REFUSALS.truncated : BACKUP_REFUSALS.notZip);
  }

  return zip.entries.map((entry) => {
    // Windows PowerShell separates path segments with backslashes.
    const path = entry.name.replaceAll('\\', '/');
    return {
      path,
      sizeBytes: entry.size,
      isDirectory: path.endsWith('/'),
      isEncrypted: entry.encrypted,
      isCompressionSupported:
        'compressionMethod' in entry &&
        SUPPORTED_COMPRESSION_METHODS.includes(entry.compressionMethod),
      readBytes: () =>
        parseOrNull(async () => {
          const bytes = new Uint8Array(await entry.arrayBuffer());
          const deflatedStream = deflatedStreams.pop();
          return deflatedStream ? inflateSync(deflatedStream, { out: bytes }) : bytes;
        }),
    };
  });
}
