import type { SqlJsStatic } from 'sql.js';

import type { Platform } from '@/platform/platform';

import { FakeDevice } from '../../test/fakes/fake-device';
import { FakeLogger } from '../../test/fakes/fake-logger';
import { FakeNotifier } from '../../test/fakes/fake-notifier';
import { MemoryKeyValueStore } from '../../test/fakes/memory-key-value-store';
import { SqlJsDriver } from '../../test/fakes/sql-js-driver';
import { webCrypto } from '../../test/fakes/web-crypto';
import { BrowserFileStore } from './browser-file-store';
import { BrowserMediaPicker } from './browser-media-picker';
import { BrowserPrinter } from './browser-printer';
import { createCanvasImageProcessor } from './canvas-images';
import { DownloadSharer } from './download-sharer';
import { encodeCanvasJpeg } from './encode-canvas-jpeg';
import type { PreviewClock } from './preview-clock';

class BrowserDevice extends FakeDevice {
  isSplashScreenHidden = false;

  override runAfterPaint(callback: () => void): void {
    requestAnimationFrame(() => setTimeout(callback));
  }

  override hideSplashScreen(): void {
    this.isSplashScreenHidden = true;
  }
}

class BrowserLogger extends FakeLogger {
  /** Logs at the info level: the app has handled the error, and tests fail on higher levels. */
  override logError(operation: string, error: unknown): void {
    super.logError(operation, error);
    console.info(`${operation} failed:`, error);
  }
}

export interface BrowserPlatform extends Platform {
  clock: PreviewClock;
  device: BrowserDevice;
  files: BrowserFileStore;
  keyValueStore: MemoryKeyValueStore;
  logger: BrowserLogger;
  mediaPicker: BrowserMediaPicker;
  notifier: FakeNotifier;
  printer: BrowserPrinter;
  sharer: DownloadSharer;
  sqlite: SqlJsDriver;
}

export function createBrowserPlatform(
  sqlJs: SqlJsStatic,
  clock: PreviewClock,
  databaseBytes?: Uint8Array,
): BrowserPlatform {
  const files = new BrowserFileStore();
  return {
    clock,
    crypto: webCrypto,
    device: new BrowserDevice(),
    files,
    imageProcessor: createCanvasImageProcessor(files, encodeCanvasJpeg),
    keyValueStore: new MemoryKeyValueStore(),
    logger: new BrowserLogger(),
    mediaPicker: new BrowserMediaPicker(files),
    notifier: new FakeNotifier(clock.systemClock),
    printer: new BrowserPrinter(files),
    sharer: new DownloadSharer(files),
    sqlite: new SqlJsDriver(sqlJs, databaseBytes),
  };
}
