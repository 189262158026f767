import type { FileStore } from '@/platform/file-store';
import type { Sharer } from '@/platform/sharer';

export class FakeSharer implements Sharer {
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];

  constructor(private files: FileStore) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    if (!this.files.exists(uri)) throw new Error(`No file exists at ${uri}.`);
    this.sharedFiles.push({ uri, mimeType });
  }
}
