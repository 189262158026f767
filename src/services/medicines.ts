import { getGenerationHorizon, listOpenDaySlots } from '@/models/dose-slots';
import type { Medicine, MedicineInput } from '@/models/medicine';
import type { MedicinePlan } from '@/models/medicine-edit';
import type { Database } from '@/storage/database';
import { clearSnoozes, listMedicineDosesFrom } from '@/storage/dose-repository';
import {
  endOpenPause,
  findMedicine,
  insertMedicine,
  insertPause,
  listMedicines,
} from '@/storage/medicine-repository';

import { insertSlotDoses, replanMedicine } from './dose-generation';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { commitScheduleWrite } from './sync-schedule';

function getExistingMedicine(database: Database, id: string): Medicine {
  const medicine = findMedicine(database, id);
  if (!medicine || medicine.deletedAt !== null) throw new Error(`No medicine has the id ${id}.`);
  return medicine;
}

/** Returns the medicines that are not deleted, oldest first. */
export function loadMedicines(services: Services): Medicine[] {
  return listMedicines(services.getDatabase()).filter(({ deletedAt }) => deletedAt === null);
}

/** Returns a medicine with its doses from today on, or null if it is unknown or deleted. */
export function loadMedicinePlan(services: Services, id: string): MedicinePlan | null {
  const database = services.getDatabase();
  const medicine = findMedicine(database, id);
  if (!medicine || medicine.deletedAt !== null) return null;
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
    replanMedicine(services, { ...getExistingMedicine(database, id), ...input }, time);
  });
}

export function pauseMedicine(services: Services, id: string): void {
  commitScheduleWrite(services, (database, time) => {
    const medicine = getExistingMedicine(database, id);
    if (medicine.paused) return;
    replanMedicine(services, { ...medicine, paused: true }, time);
    clearSnoozes(database, id);
    insertPause(database, {
      id: services.crypto.createUuid(),
      medicineId: id,
      startedAt: time.now,
      endedAt: null,
    });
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
