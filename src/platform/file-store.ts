export interface DirectoryEntry {
  name: string;
  uri: string;
}

export interface FileReader {
  /** Returns `length` bytes from `offset`, or fewer at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  /** Appends `bytes` to the file. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/**
 * The app's sandbox. Directory URIs have no trailing slash. Every method but `exists` and
 * `createDirectory` throws on a missing path, and a write needs its parent directory to exist.
 */
export interface FileStore {
  /** Persistent, and excluded from OS back-ups. It exists from launch on. */
  readonly attachmentDirectory: string;
  /** Holds exports, and the files that pickers, the image processor and the printer create. */
  readonly cacheDirectory: string;
  exists(uri: string): boolean;
  getSize(uri: string): number;
  listDirectory(uri: string): DirectoryEntry[];
  /** Creates the directory and its parents. An existing directory is left unchanged. */
  createDirectory(uri: string): void;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Creates or overwrites the file. Overwriting is not atomic. */
  writeBytes(uri: string, bytes: Uint8Array): void;
  openReader(uri: string): FileReader;
  /** Creates the file. Throws if it exists. */
  openWriter(uri: string): FileWriter;
  /** Moves a file. Rejects if `targetUri` exists. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. */
  remove(uri: string): void;
  /** Returns the URI under which an `Image` component can load the file. Never throws. */
  getImageUri(uri: string): string;
}
