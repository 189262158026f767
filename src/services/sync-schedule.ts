import { publishChange } from './changes';
import { advanceSchedule } from './dose-generation';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncNotifications, type SyncMode } from './sync-notifications';

/** The synchronous half of `syncSchedule`. Returns false, after logging, if it failed. */
export function syncDoses(services: Services): boolean {
  try {
    const time = getScheduleTime(services);
    const hasWritten = services.getDatabase().transaction(() => advanceSchedule(services, time));
    if (hasWritten) publishChange(services, 'schedule');
    return true;
  } catch (error) {
    services.logger.logError('syncDoses', error);
    return false;
  }
}

/**
 * Generates doses, closes days and updates the notifications. Idempotent, and serialized with
 * other calls. It never rejects: a failure sets `hasSyncFailed`, and the next call retries.
 */
export function syncSchedule(services: Services, mode: SyncMode = 'diff'): Promise<void> {
  return services.runExclusive(async () => {
    const hasSyncedDoses = syncDoses(services);
    // Existing doses keep their reminders even when new ones could not be stored.
    const hasSyncedNotifications = await syncNotifications(services, mode).catch(
      (error: unknown) => {
        services.logger.logError('syncNotifications', error);
        return false;
      },
    );
    services.reminderStore.setState({ hasSyncFailed: !(hasSyncedDoses && hasSyncedNotifications) });
  });
}
