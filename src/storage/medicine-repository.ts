import { and, eq, isNull } from 'drizzle-orm';

import type { Medicine, MedicinePause } from '@/models/medicine';

import type { Database } from './database';
import { medicinePauses, medicines } from './schema/medicines';

/** Returns every medicine, deleted ones included, oldest first. */
export function listMedicines(database: Database): Medicine[] {
  return database.select().from(medicines).orderBy(medicines.createdAt, medicines.name).all();
}

export function findMedicine(database: Database, id: string): Medicine | undefined {
  return database.select().from(medicines).where(eq(medicines.id, id)).get();
}

export function insertMedicine(database: Database, medicine: Medicine): void {
  database.insert(medicines).values(medicine).run();
}

export function updateMedicineRow(database: Database, id: string, values: Partial<Medicine>): void {
  database.update(medicines).set(values).where(eq(medicines.id, id)).run();
}

export function insertPause(database: Database, pause: MedicinePause): void {
  database.insert(medicinePauses).values(pause).run();
}

export function endOpenPause(database: Database, medicineId: string, endedAt: number): void {
  database
    .update(medicinePauses)
    .set({ endedAt })
    .where(and(eq(medicinePauses.medicineId, medicineId), isNull(medicinePauses.endedAt)))
    .run();
}
