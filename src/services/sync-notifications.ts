import type { Checkup } from '@/models/checkup';
import type { Dose } from '@/models/dose';
import { getGenerationHorizon } from '@/models/dose-slots';
import { canStillBeTaken } from '@/models/dose-state';
import { createFormatter } from '@/models/formatter';
import { groupBy } from '@/models/group-by';
import { addDaysToDate } from '@/models/local-date';
import { parseNotificationOwner } from '@/models/notification-id';
import { needsReminders, planNotifications } from '@/models/notification-plan';
import { listCheckups, updateCheckupRow } from '@/storage/checkup-repository';
import { listDoses, listDosesWithNotifications, updateDose } from '@/storage/dose-repository';
import { listMedicines } from '@/storage/medicine-repository';

import { applyNotificationPlan } from './apply-notification-plan';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';

/**
 * `full` rechecks the permission and schedules everything again, because Android can drop alarms
 * that it still lists. `diff` only sends what changed since this process last synced.
 */
export type SyncMode = 'full' | 'diff';

/** How far back a full sync looks for doses whose notifications may still be in the tray. */
const DISMISSAL_DAY_COUNT = 120;

/** A dose or a check-up, with the means to store its notification ids. */
interface Owner {
  record: Dose | Checkup;
  /** False once the record is marked, too late to act on, or its medicine no longer reminds. */
  isReminding: boolean;
  saveIds: (notificationIds: string[]) => void;
}

/** Stores the scheduled ids on their owners, and dismisses what finished owners left in the tray. */
async function updateOwners(services: Services, owners: Owner[]): Promise<void> {
  const scheduledIdsByOwner = groupBy(
    [...services.scheduledNotifications.keys()],
    (id) => parseNotificationOwner(id)?.id,
  );
  const obsoleteIds = owners.flatMap(({ record, isReminding }) =>
    isReminding ? [] : record.notificationIds,
  );
  for (const id of obsoleteIds) await services.notifier.dismiss(id);

  services.getDatabase().transaction(() => {
    for (const { record, isReminding, saveIds } of owners) {
      const scheduledIds = scheduledIdsByOwner.get(record.id) ?? [];
      const ids = isReminding ? [...new Set([...record.notificationIds, ...scheduledIds])] : [];
      if (ids.length !== record.notificationIds.length) saveIds(ids);
    }
  });
}

/** Makes the OS's notifications match the records. Returns false if a scheduling call failed. */
export async function syncNotifications(
  services: Services,
  requestedMode: SyncMode,
): Promise<boolean> {
  const { notifier, reminderStore } = services;
  const settings = services.settingsStore.getState();
  const knownStatus = reminderStore.getState().notifierStatus;
  const isFull = requestedMode === 'full' || knownStatus === null;
  const notifierStatus = isFull ? await notifier.getStatus(settings.reminderSound) : knownStatus;
  const listedIds = isFull ? await notifier.listScheduledIds() : null;
  reminderStore.setState({ notifierStatus });

  const database = services.getDatabase();
  const time = getScheduleTime(services);
  const doses = listDoses(database, {
    from: addDaysToDate(time.today, -1),
    to: getGenerationHorizon(time),
  });
  const earlierRange = {
    from: addDaysToDate(time.today, -DISMISSAL_DAY_COUNT),
    to: addDaysToDate(time.today, -2),
  };
  const earlierDoses = isFull ? listDosesWithNotifications(database, earlierRange) : [];
  const medicines = listMedicines(database);
  const checkups = listCheckups(database);
  const formatter = createFormatter(services.device.getLocaleSettings());
  const plan = planNotifications({
    time,
    doses,
    medicines,
    checkups,
    settings,
    formatter,
  });

  const canSchedule = notifierStatus.permission === 'granted';
  const hasSucceeded = await applyNotificationPlan(services, plan, { canSchedule, listedIds });
  reminderStore.setState({ coveredUntil: plan.coveredUntil });

  const remindingMedicineIds = new Set(medicines.filter(needsReminders).map(({ id }) => id));
  const isDoseReminding = (dose: Dose): boolean =>
    dose.recordedAt === null &&
    remindingMedicineIds.has(dose.medicineId) &&
    canStillBeTaken(dose, time);
  await updateOwners(services, [
    ...[...earlierDoses, ...doses].map((dose): Owner => ({
      record: dose,
      isReminding: isDoseReminding(dose),
      saveIds: (notificationIds) => updateDose(database, dose.id, { notificationIds }),
    })),
    ...checkups.map((checkup): Owner => ({
      record: checkup,
      isReminding: checkup.doneDate === null,
      saveIds: (notificationIds) => updateCheckupRow(database, checkup.id, { notificationIds }),
    })),
  ]);
  return hasSucceeded;
}
