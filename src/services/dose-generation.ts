import { isDoseTaken, type Dose } from '@/models/dose';
import type { ScheduleTime } from '@/models/dose-day';
import { findPostponedSlots } from '@/models/dose-postponement';
import { replanDoses } from '@/models/dose-replan';
import {
  createDose,
  getGenerationHorizon,
  getMedicineSnapshot,
  listSlots,
  type DoseSlot,
} from '@/models/dose-slots';
import { advanceDose } from '@/models/dose-state';
import { addDaysToDate } from '@/models/local-date';
import { isMedicineActive, type Medicine } from '@/models/medicine';
import type { Database } from '@/storage/database';
import {
  deleteDose,
  insertDoses,
  listAutomaticMissesFrom,
  listMedicineDosesFrom,
  listPendingDoses,
  updateDose,
  updateDoseProgress,
} from '@/storage/dose-repository';
import { listMedicines, updateMedicineRow } from '@/storage/medicine-repository';

import type { Services } from './services';

// The functions in this file run inside the caller's transaction.

export function insertSlotDoses(
  services: Services,
  medicine: Medicine,
  slots: DoseSlot[],
  time: ScheduleTime,
): void {
  const createCurrentDose = (slot: DoseSlot): Dose =>
    advanceDose(createDose(services.crypto.createUuid(), medicine, slot), time);
  insertDoses(services.getDatabase(), slots.map(createCurrentDose));
}

/** Generates every day up to the horizon, closed days included. Returns true if it wrote. */
function generateDoses(services: Services, time: ScheduleTime): boolean {
  const database = services.getDatabase();
  const horizon = getGenerationHorizon(time);
  const outdatedMedicines = listMedicines(database).filter(
    (medicine) => isMedicineActive(medicine) && medicine.lastGeneratedDate < horizon,
  );
  for (const medicine of outdatedMedicines) {
    const range = { from: addDaysToDate(medicine.lastGeneratedDate, 1), to: horizon };
    insertSlotDoses(services, medicine, listSlots(medicine, range, time.dayBoundaryHour), time);
    updateMedicineRow(database, medicine.id, { lastGeneratedDate: horizon });
  }
  return outdatedMedicines.length > 0;
}

/**
 * A westward flight can return to a day that was over. If the medicine was taken again since, its
 * earlier miss stays missed: offering it as overdue could lead to a double dose.
 */
function isMissSuperseded(database: Database, dose: Dose, time: ScheduleTime): boolean {
  if (dose.state !== 'missed' || dose.scheduledAt > time.now) return false;
  return listMedicineDosesFrom(database, dose.medicineId, dose.plannedDate).some(
    (other) => other.doseDate > dose.doseDate && isDoseTaken(other),
  );
}

/** Closes, reopens, retimes and regroups the unrecorded doses. Returns true if it wrote. */
function advanceUnrecordedDoses(services: Services, time: ScheduleTime): boolean {
  const database = services.getDatabase();
  const unrecordedDoses = [
    ...listPendingDoses(database),
    ...listAutomaticMissesFrom(database, addDaysToDate(time.today, -1)),
  ];
  let hasWritten = false;
  for (const dose of unrecordedDoses) {
    const advancedDose = advanceDose(dose, time);
    if (advancedDose === dose) continue;
    if (isMissSuperseded(database, { ...advancedDose, state: dose.state }, time)) continue;
    updateDoseProgress(database, advancedDose);
    hasWritten = true;
  }
  return hasWritten;
}

/** Brings the stored doses up to `time`. Idempotent. Returns true if it wrote. */
export function advanceSchedule(services: Services, time: ScheduleTime): boolean {
  const hasAdvanced = advanceUnrecordedDoses(services, time);
  const hasGenerated = generateDoses(services, time);
  return hasAdvanced || hasGenerated;
}

/**
 * Stores `medicine` and fits its future doses to it, from `time` on. Days since its
 * `lastGeneratedDate` get no doses, so a resumed or imported medicine has no backlog.
 */
export function replanMedicine(services: Services, medicine: Medicine, time: ScheduleTime): void {
  const database = services.getDatabase();
  const horizon = getGenerationHorizon(time);
  // A clock that was set forward and back leaves doses beyond the horizon.
  const lastGeneratedDate =
    medicine.lastGeneratedDate > horizon ? medicine.lastGeneratedDate : horizon;
  const storedMedicine = { ...medicine, lastGeneratedDate };
  updateMedicineRow(database, medicine.id, storedMedicine);

  const doses = listMedicineDosesFrom(database, medicine.id, time.today);
  const replan = replanDoses(storedMedicine, doses, time);
  for (const dose of replan.removedDoses) deleteDose(database, dose.id);
  insertSlotDoses(services, storedMedicine, replan.addedSlots, time);

  const replannedDoses = listMedicineDosesFrom(database, medicine.id, time.today);
  const postponedIds = [...findPostponedSlots(storedMedicine, replannedDoses, time).keys()];
  for (const id of [...replan.keptDoses.map((dose) => dose.id), ...postponedIds]) {
    updateDose(database, id, getMedicineSnapshot(medicine));
  }
}
