import type { Clock } from './clock';
import type { CryptoProvider } from './crypto';
import type { Device } from './device';
import type { FileStore } from './file-store';
import type { ImageProcessor } from './image-processor';
import type { KeyValueStore } from './key-value-store';
import type { Logger } from './logger';
import type { MediaPicker } from './media-picker';
import type { Notifier } from './notifier';
import type { Printer } from './printer';
import type { Sharer } from './sharer';
import type { SqliteDriver } from './sqlite';

/** Everything the app needs from the phone, apart from UI. Each entry point supplies its own. */
export interface Platform {
  clock: Clock;
  crypto: CryptoProvider;
  device: Device;
  files: FileStore;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  logger: Logger;
  mediaPicker: MediaPicker;
  notifier: Notifier;
  printer: Printer;
  sharer: Sharer;
  sqlite: SqliteDriver;
}
