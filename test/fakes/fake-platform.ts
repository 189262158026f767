import type { SqlJsStatic } from 'sql.js';

import type { Platform } from '@/platform/platform';

import { FakeClock } from './fake-clock';
import { FakeDevice } from './fake-device';
import { FakeImageProcessor } from './fake-image-processor';
import { FakeLogger } from './fake-logger';
import { FakeMediaPicker } from './fake-media-picker';
import { FakeNotifier } from './fake-notifier';
import { FakePrinter } from './fake-printer';
import { FakeSharer } from './fake-sharer';
import { MemoryFileStore } from './memory-file-store';
import { MemoryKeyValueStore } from './memory-key-value-store';
import { SqlJsDriver } from './sql-js-driver';
import { webCrypto } from './web-crypto';

export interface FakePlatform extends Platform {
  clock: FakeClock;
  device: FakeDevice;
  files: MemoryFileStore;
  imageProcessor: FakeImageProcessor;
  keyValueStore: MemoryKeyValueStore;
  logger: FakeLogger;
  mediaPicker: FakeMediaPicker;
  notifier: FakeNotifier;
  printer: FakePrinter;
  sharer: FakeSharer;
  sqlite: SqlJsDriver;
}

export interface FakePlatformOptions {
  now: number;
  sandboxUri?: string;
  databaseBytes?: Uint8Array;
}

export function createFakePlatform(sqlJs: SqlJsStatic, options: FakePlatformOptions): FakePlatform {
  const clock = new FakeClock(options.now);
  const files = new MemoryFileStore(options.sandboxUri);
  return {
    clock,
    crypto: webCrypto,
    device: new FakeDevice(),
    files,
    imageProcessor: new FakeImageProcessor(files),
    keyValueStore: new MemoryKeyValueStore(),
    logger: new FakeLogger(),
    mediaPicker: new FakeMediaPicker(files),
    notifier: new FakeNotifier(clock),
    printer: new FakePrinter(files),
    sharer: new FakeSharer(files),
    sqlite: new SqlJsDriver(sqlJs, options.databaseBytes),
  };
}
