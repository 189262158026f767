import { FakeSharer } from '../../test/fakes/fake-sharer';
import type { BrowserFileStore } from './browser-file-store';

/** Downloads the file in place of opening a share sheet. */
export class DownloadSharer extends FakeSharer {
  constructor(private browserFiles: BrowserFileStore) {
    super(browserFiles);
  }

  override async shareFile(uri: string, mimeType: string): Promise<void> {
    await super.shareFile(uri, mimeType);
    const link = document.createElement('a');
    link.href = this.browserFiles.getBlobUrl(uri);
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
  }
}
