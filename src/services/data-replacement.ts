import type { Settings } from '@/models/settings';
import { compactDatabase, deleteBookkeeping } from '@/storage/backup-repository';
import { deleteMetadata, setMetadata } from '@/storage/bookkeeping-repository';
import type { Database } from '@/storage/database';
import { deleteRecords } from '@/storage/record-tables';

import { publishChange } from './changes';
import { removeUnreferencedAttachments } from './file-cleanup';
import type { Services } from './services';
import { getCommittedSettingsJson, storeSettingsJson } from './settings';
import { syncSchedule } from './sync-schedule';

/**
 * Brings everything outside the database in line with a committed replacement, if there is one.
 * Each step is idempotent, and a failed one is logged. The committed settings stay in the database
 * until every step has succeeded, so the next launch repeats the steps after a failure or a kill.
 */
export async function finishReplacement(services: Services): Promise<void> {
  const { keyValueStore, logger, notifier } = services;
  const database = services.getDatabase();
  const settingsJson = getCommittedSettingsJson(services);
  if (settingsJson === null) return;

  let hasFailed = false;
  async function runStep(operation: string, step: () => void | Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      logger.logError(operation, error);
      hasFailed = true;
    }
  }

  await runStep('replaceSettings', async () => {
    await keyValueStore.clear();
    await storeSettingsJson(services, settingsJson);
  });
  await runStep('cancelNotifications', () => notifier.cancelAll());
  await runStep('dismissNotifications', () => notifier.dismissAll());
  await runStep('compactDatabase', () => compactDatabase(database));
  if (hasFailed) return;
  await runStep('finishReplacement', () => deleteMetadata(database, 'importedSettings'));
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
      setMetadata(database, 'importedSettings', JSON.stringify(settings));
      insertRecords?.(database);
    });

    services.scheduledNotifications.clear();
    services.openRequestStore.setState({ target: null });
    services.settingsStore.setState(settings);
    publishChange(services, 'schedule', 'records', 'checkups');
    removeUnreferencedAttachments(services);
    await finishReplacement(services).catch((error: unknown) =>
      services.logger.logError('finishReplacement', error),
    );
  });
  await syncSchedule(services, 'full');
}
