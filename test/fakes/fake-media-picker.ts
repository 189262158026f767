import type { FileStore } from '@/platform/file-store';
import type { MediaPicker, PickedFile, PickResult } from '@/platform/media-picker';

export interface FileContent {
  name: string | null;
  bytes: Uint8Array;
}

/** Answers each pick with the next queued result, and with a cancellation when none is queued. */
export class FakeMediaPicker implements MediaPicker {
  pendingPhotos: FileContent[] = [];

  private queue: (FileContent[] | 'denied')[] = [];
  private copyCount = 0;

  constructor(private files: FileStore) {}

  queueFiles(...contents: FileContent[]): void {
    this.queue.push(contents);
  }

  queueDenial(): void {
    this.queue.push('denied');
  }

  takePhoto = (): Promise<PickResult> => this.takeResult();
  pickPhotos = (): Promise<PickResult> => this.takeResult();
  pickDocuments = (): Promise<PickResult> => this.takeResult();
  pickFile = (): Promise<PickResult> => this.takeResult();

  async takePendingPhotos(): Promise<PickedFile[]> {
    return this.pendingPhotos.splice(0).map((content) => this.copyToCache(content));
  }

  private async takeResult(): Promise<PickResult> {
    const next = this.queue.shift();
    if (next === undefined) return { status: 'cancelled' };
    if (next === 'denied') return { status: 'denied' };
    return { status: 'picked', files: next.map((content) => this.copyToCache(content)) };
  }

  private copyToCache({ name, bytes }: FileContent): PickedFile {
    this.copyCount += 1;
    const uri = `${this.files.cacheDirectory}/picked-${this.copyCount}`;
    this.files.writeBytes(uri, bytes);
    return { uri, name };
  }
}
