import type { FileStore } from '@/platform/file-store';
import type { MediaPicker, PickedFile, PickResult } from '@/platform/media-picker';

import { FakeMediaPicker, type FileContent } from '../../test/fakes/fake-media-picker';

type InputOptions = Pick<HTMLInputElement, 'accept' | 'multiple'>;

/** Resolves with no files if the user cancels the dialog. */
function chooseFiles(options: InputOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function readContent(file: File): Promise<FileContent> {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** Answers each pick with the next queued result, or else from the browser's file dialog. */
export class BrowserMediaPicker implements MediaPicker {
  private fakePicker: FakeMediaPicker;

  constructor(files: FileStore) {
    this.fakePicker = new FakeMediaPicker(files);
  }

  queueFiles(contents: FileContent[]): void {
    this.fakePicker.queueFiles(...contents);
  }

  queueDenial(): void {
    this.fakePicker.queueDenial();
  }

  takePhoto = (): Promise<PickResult> => this.pickFiles({ accept: 'image/*', multiple: false });
  pickPhotos = (): Promise<PickResult> => this.pickFiles({ accept: 'image/*', multiple: true });
  pickDocuments = (): Promise<PickResult> =>
    this.pickFiles({ accept: 'image/*,application/pdf', multiple: true });
  pickFile = (): Promise<PickResult> => this.pickFiles({ accept: '', multiple: false });
  takePendingPhotos = (): Promise<PickedFile[]> => this.fakePicker.takePendingPhotos();

  private async pickFiles(options: InputOptions): Promise<PickResult> {
    const queuedResult = await this.fakePicker.pickFile();
    if (queuedResult.status !== 'cancelled') return queuedResult;
    const chosenFiles = await chooseFiles(options);
    if (chosenFiles.length > 0) this.queueFiles(await Promise.all(chosenFiles.map(readContent)));
    return this.fakePicker.pickFile();
  }
}
