import { MemoryFileStore } from '../../test/fakes/memory-file-store';

/** Fails to decode as an image, without a network request or a console error. */
const MISSING_IMAGE_URL = 'data:,';

export class BrowserFileStore extends MemoryFileStore {
  private blobUrlsByContent = new WeakMap<Uint8Array, string>();

  getBlobUrl(uri: string): string {
    const content = this.getContent(uri) as Uint8Array<ArrayBuffer>;
    const url = this.blobUrlsByContent.get(content) ?? URL.createObjectURL(new Blob([content]));
    this.blobUrlsByContent.set(content, url);
    return url;
  }

  override getImageUri(uri: string): string {
    return this.exists(uri) ? this.getBlobUrl(uri) : MISSING_IMAGE_URL;
  }
}
