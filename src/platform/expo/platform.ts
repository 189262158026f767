import type { Platform } from '../platform';
import { excludeFromBackup } from './backup-exclusion';
import { clock } from './clock';
import { cryptoProvider } from './crypto';
import { createDevice } from './device';
import { createFileStore } from './file-store';
import { imageProcessor } from './image-processor';
import { keyValueStore } from './key-value-store';
import { logger } from './logger';
import { mediaPicker } from './media-picker';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { sharer } from './sharer';
import { DATABASE_DIRECTORY_URI, sqliteDriver } from './sqlite';

/** Call it once per runtime: it subscribes to OS events for good. */
export function createExpoPlatform(): Platform {
  const files = createFileStore();
  excludeFromBackup([DATABASE_DIRECTORY_URI, files.attachmentDirectory]).catch((error: unknown) =>
    logger.logError('excludeFromBackup', error),
  );
  return {
    clock,
    crypto: cryptoProvider,
    device: createDevice(),
    files,
    imageProcessor,
    keyValueStore,
    logger,
    mediaPicker,
    notifier: createNotifier(),
    printer,
    sharer,
    sqlite: sqliteDriver,
  };
}
