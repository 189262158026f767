import type { DirectoryEntry, FileReader, FileStore, FileWriter } from '@/platform/file-store';

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export class MemoryFileStore implements FileStore {
  readonly attachmentDirectory: string;
  readonly cacheDirectory: string;
  /** Called before each read or write of a file. It may throw to inject a failure. */
  onOperation: (operation: string, uri: string) => void = () => undefined;

  private chunksByUri = new Map<string, Uint8Array[]>();
  private directories = new Set<string>();

  constructor(sandboxUri = 'file:///sandbox') {
    this.attachmentDirectory = `${sandboxUri}/documents/attachments`;
    this.cacheDirectory = `${sandboxUri}/cache`;
    this.directories.add(this.attachmentDirectory).add(this.cacheDirectory);
  }

  /** Returns the URI of every file at any depth below `directoryUri`. */
  listFileUris(directoryUri = 'file://'): string[] {
    return [...this.chunksByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`)).sort();
  }

  /** Returns a file's content without counting as an operation. */
  getContent(uri: string): Uint8Array {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`No file exists at ${uri}.`);
    if (chunks.length !== 1) chunks.splice(0, chunks.length, concatenateChunks(chunks));
    return chunks[0] as Uint8Array;
  }

  exists(uri: string): boolean {
    return this.chunksByUri.has(uri) || this.directories.has(uri);
  }

  getSize(uri: string): number {
    return this.getContent(uri).length;
  }

  listDirectory(directoryUri: string): DirectoryEntry[] {
    this.assertDirectory(directoryUri);
    return [...this.directories, ...this.chunksByUri.keys()]
      .filter((uri) => getParentUri(uri) === directoryUri)
      .map((uri) => ({
        name: uri.slice(directoryUri.length + 1),
        uri,
      }));
  }

  createDirectory(uri: string): void {
    this.onOperation('createDirectory', uri);
    for (let current = uri; current.includes('///'); current = getParentUri(current)) {
      this.directories.add(current);
    }
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    this.onOperation('readBytes', uri);
    return this.getContent(uri).slice();
  }

  async readBase64(uri: string): Promise<string> {
    this.onOperation('readBase64', uri);
    const bytes = this.getContent(uri);
    let binary = '';
    for (let offset = 0; offset < bytes.length; offset += 8192) {
      binary += String.fromCharCode(...bytes.subarray(offset, offset + 8192));
    }
    return btoa(binary);
  }

  writeBytes(uri: string, bytes: Uint8Array): void {
    this.onOperation('writeBytes', uri);
    this.assertDirectory(getParentUri(uri));
    this.chunksByUri.set(uri, [new Uint8Array(bytes)]);
  }

  openReader(uri: string): FileReader {
    this.onOperation('openReader', uri);
    const bytes = this.getContent(uri);
    return {
      read: (offset, length) => {
        this.onOperation('read', uri);
        return bytes.slice(offset, offset + length);
      },
      close: () => undefined,
    };
  }

  openWriter(uri: string): FileWriter {
    this.onOperation('openWriter', uri);
    this.assertNewFile(uri);
    const chunks: Uint8Array[] = [];
    this.chunksByUri.set(uri, chunks);
    return {
      write: (bytes) => {
        this.onOperation('write', uri);
        chunks.push(new Uint8Array(bytes));
      },
      close: () => undefined,
    };
  }

  async move(sourceUri: string, targetUri: string): Promise<void> {
    this.onOperation('move', sourceUri);
    this.assertNewFile(targetUri);
    this.chunksByUri.set(targetUri, [this.getContent(sourceUri)]);
    this.chunksByUri.delete(sourceUri);
  }

  remove(uri: string): void {
    this.onOperation('remove', uri);
    if (!this.exists(uri)) throw new Error(`No file or directory exists at ${uri}.`);
    for (const paths of [this.chunksByUri, this.directories]) {
      for (const path of [...paths.keys()]) {
        if (path === uri || path.startsWith(`${uri}/`)) paths.delete(path);
      }
    }
  }

  getImageUri(uri: string): string {
    return uri;
  }

  private assertDirectory(uri: string): void {
    if (!this.directories.has(uri)) throw new Error(`No directory exists at ${uri}.`);
  }

  private assertNewFile(uri: string): void {
    this.assertDirectory(getParentUri(uri));
    if (this.exists(uri)) throw new Error(`A file already exists at ${uri}.`);
  }
}
