import type { ScheduleTime } from '@/models/dose-day';
import { getGenerationHorizon, listOpenDaySlots } from '@/models/dose-slots';
import { addDaysToDate, toInstant } from '@/models/local-date';
import { hasMedicineEnded, type Medicine, type MedicineInput } from '@/models/medicine';
import type { MedicineWithDoses } from '@/models/medicine-edit';
import type { Database } from '@/storage/database';
import { clearSnoozes, listMedicineDosesFrom } from '@/storage/dose-repository';
import {
  endOpenPause,
  findMedicine,
  insertMedicine,
  insertPause,
  listMedicines,
} from '@/storage/medicine-repository';

import { commitWrite } from './changes';
import { advanceSchedule, insertSlotDoses, replanMedicine } from './dose-generation';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

/** Commits `write` against an up-to-date schedule, then syncs in the background. */
function commitScheduleWrite<Result>(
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

function findExistingMedicine(database: Database, id: string): Medicine | undefined {
  const medicine = findMedicine(database, id);
  return medicine?.deletedAt === null ? medicine : undefined;
}

function getExistingMedicine(database: Database, id: string): Medicine {
  const medicine = findExistingMedicine(database, id);
  if (!medicine) throw new Error(`No medicine has the id ${id}.`);
  return medicine;
}

function recordPause(
  services: Services,
  medicineId: string,
  startedAt: number,
  endedAt: number | null,
): void {
  const id = services.crypto.createUuid();
  insertPause(services.getDatabase(), { id, medicineId, startedAt, endedAt });
}

/** Returns the medicines that are not deleted, oldest first. */
export function loadMedicines(services: Services): Medicine[] {
  return listMedicines(services.getDatabase()).filter(({ deletedAt }) => deletedAt === null);
}

/** Returns a medicine with its doses from today on, or null if it is unknown or deleted. */
export function loadMedicineWithDoses(services: Services, id: string): MedicineWithDoses | null {
  const database = services.getDatabase();
  const medicine = findExistingMedicine(database, id);
  if (!medicine) return null;
  return { medicine, doses: listMedicineDosesFrom(database, id, getScheduleTime(services).today) };
}

/** Adds a medicine with all of today's doses, past times included. Returns its id. */
export function addMedicine(services: Services, input: MedicineInput): string {
  return commitScheduleWrite(services, (database, time) => {
    const medicine: Medicine = {
      ...input,
      id: services.crypto.createUuid(),
      paused: false,
      createdAt: time.now,
      lastGeneratedDate: getGenerationHorizon(time),
      deletedAt: null,
    };
    insertMedicine(database, medicine);
    insertSlotDoses(services, medicine, listOpenDaySlots(medicine, time), time);
    return medicine.id;
  });
}

export function editMedicine(services: Services, id: string, input: MedicineInput): void {
  commitScheduleWrite(services, (database, time) => {
    const medicine = getExistingMedicine(database, id);
    replanMedicine(services, { ...medicine, ...input }, time);
    if (medicine.endDate === null || medicine.paused || hasMedicineEnded(input, time.today)) return;
    // Restarting an ended medicine erases its end date, so the gap is kept as a pause for the PDF.
    const gapStart = addDaysToDate(medicine.endDate, 1);
    if (gapStart < time.today) recordPause(services, id, toInstant(gapStart, '00:00'), time.now);
  });
}

export function pauseMedicine(services: Services, id: string): void {
  commitScheduleWrite(services, (database, time) => {
    const medicine = getExistingMedicine(database, id);
    if (medicine.paused) return;
    replanMedicine(services, { ...medicine, paused: true }, time);
    clearSnoozes(database, id);
    recordPause(services, id, time.now, null);
  });
}

export function resumeMedicine(services: Services, id: string): void {
  commitScheduleWrite(services, (database, time) => {
    replanMedicine(services, { ...getExistingMedicine(database, id), paused: false }, time);
    endOpenPause(database, id, time.now);
  });
}

/** Stops the medicine for good. Its past doses stay in the history. */
export function deleteMedicine(services: Services, id: string): void {
  commitScheduleWrite(services, (database, time) => {
    replanMedicine(services, { ...getExistingMedicine(database, id), deletedAt: time.now }, time);
    endOpenPause(database, id, time.now);
  });
}
