import type { Settings } from '@/models/settings';
import { compactDatabase, deleteBookkeeping } from '@/storage/backup-repository';
import { deleteMetadata, getMetadata, setMetadata } from '@/storage/bookkeeping-repository';
import type { Database } from '@/storage/database';
import { deleteRecords } from '@/storage/record-tables';

import { publishChange } from './changes';
import { removeUnreferencedAttachments } from './file-cleanup';
import type { Services } from './services';
import { getCommittedSettingsJson, storeSettingsJson } from './settings';
import { syncSchedule } from './sync-schedule';

/** Resolves to false if `step` fails, and logs the error. */
async function runStep(
  { logger }: Services,
  operation: string,
  step: () => void | Promise<void>,
): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    logger.logError(operation, error);
    return false;
  }
}

async function replaceExternalState(services: Services, settingsJson: string): Promise<void> {
  const { keyValueStore, notifier } = services;
  const stepResults = [
    await runStep(services, 'replaceSettings', async () => {
      await keyValueStore.clear();
      await storeSettingsJson(services, settingsJson);
    }),
    await runStep(services, 'cancelNotifications', () => notifier.cancelAll()),
    await runStep(services, 'dismissNotifications', () => notifier.dismissAll()),
  ];
  if (stepResults.includes(false)) return;
  await runStep(services, 'deleteCommittedSettings', () =>
    deleteMetadata(services.getDatabase(), 'committedSettings'),
  );
}

/**
 * Finishes a committed replacement, if there is one. Each part is idempotent and keeps its metadata
 * key until it succeeds, so the next launch repeats it after a failure or a kill. Compaction has a
 * key of its own, because it fails at every launch while the disk is nearly full.
 */
export async function finishReplacement(services: Services): Promise<void> {
  const database = services.getDatabase();
  const settingsJson = getCommittedSettingsJson(services);
  if (settingsJson !== null) await replaceExternalState(services, settingsJson);
  if (getMetadata(database, 'pendingCompaction') === null) return;
  await runStep(services, 'compactDatabase', () => {
    compactDatabase(database);
    deleteMetadata(database, 'pendingCompaction');
  });
}

/**
 * Replaces every record with those that `insertRecords` writes, and the settings with `settings`.
 * One SQLite commit decides between the old data and the new: a rejection means the old.
 */
export async function replaceData(
  services: Services,
  settings: Settings,
  insertRecords?: (database: Database) => void,
): Promise<void> {
  await services.runExclusive(async () => {
    const database = services.getDatabase();
    database.transaction(() => {
      deleteRecords(database);
      deleteBookkeeping(database);
      setMetadata(database, 'committedSettings', JSON.stringify(settings));
      setMetadata(database, 'pendingCompaction', 'true');
      insertRecords?.(database);
    });

    services.scheduledNotifications.clear();
    services.openRequestStore.setState({ target: null });
    services.settingsStore.setState(settings);
    publishChange(services, 'schedule', 'records', 'checkups');
    removeUnreferencedAttachments(services);
    await runStep(services, 'finishReplacement', () => finishReplacement(services));
  });
  await syncSchedule(services, 'full');
}
