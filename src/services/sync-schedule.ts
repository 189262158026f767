import type { ScheduleTime } from '@/models/dose-day';
import type { Database } from '@/storage/database';

import { commitWrite, publishChange } from './changes';
import { advanceSchedule } from './dose-generation';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncNotifications, type SyncMode } from './sync-notifications';

function syncDoses(services: Services): boolean {
  const database = services.getDatabase();
  const hasWritten = database.transaction(() =>
    advanceSchedule(services, getScheduleTime(services)),
  );
  if (hasWritten) publishChange(services, 'schedule');
  return true;
}

async function runSyncStep(
  services: Services,
  operation: string,
  step: () => boolean | Promise<boolean>,
): Promise<boolean> {
  try {
    return await step();
  } catch (error) {
    services.logger.logError(operation, error);
    return false;
  }
}

/**
 * Generates doses, closes days and updates the notifications. Idempotent, and serialized with
 * other calls. It never rejects: a failure sets `hasSyncFailed`, and the next call retries.
 */
export function syncSchedule(services: Services, mode: SyncMode = 'diff'): Promise<void> {
  return services.runExclusive(async () => {
    const hasSyncedDoses = await runSyncStep(services, 'syncDoses', () => syncDoses(services));
    // Existing doses keep their reminders even when new ones could not be stored.
    const hasSyncedNotifications = await runSyncStep(services, 'syncNotifications', () =>
      syncNotifications(services, mode),
    );
    services.reminderStore.setState({ hasSyncFailed: !(hasSyncedDoses && hasSyncedNotifications) });
  });
}

/** Commits `write` against an up-to-date schedule, then syncs in the background. */
export function commitScheduleWrite<Result>(
  services: Services,
  write: (database: Database, time: ScheduleTime) => Result,
): Result {
  const time = getScheduleTime(services);
  const result = commitWrite(services, 'schedule', (database) => {
    advanceSchedule(services, time);
    return write(database, time);
  });
  void syncSchedule(services);
  return result;
}
