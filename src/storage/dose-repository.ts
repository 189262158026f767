import { and, between, eq, gte, isNotNull, isNull, ne, sql } from 'drizzle-orm';

import type { Dose } from '@/models/dose';
import type { DateRange, LocalDate } from '@/models/local-date';

import type { Database } from './database';
import { insertRows } from './insert-rows';
import { readRows } from './read-rows';
import { doses } from './schema/doses';

/** A literal, so that SQLite can use the partial index `doses_pending`. */
const isPending = sql`${doses.state} = 'pending'`;

const chronologicalOrder = [doses.plannedDate, doses.plannedTime, doses.medicineName, doses.id];

export function findDose(database: Database, id: string): Dose | undefined {
  return database.select().from(doses).where(eq(doses.id, id)).get();
}

/** Returns the doses whose `doseDate` lies in the range, in chronological order. */
export function listDoses(database: Database, { from, to }: DateRange): Dose[] {
  const query = database
    .select()
    .from(doses)
    .where(between(doses.doseDate, from, to))
    .orderBy(...chronologicalOrder);
  return readRows(doses, query);
}

export function listMedicineDosesFrom(
  database: Database,
  medicineId: string,
  plannedDate: LocalDate,
): Dose[] {
  const query = database
    .select()
    .from(doses)
    .where(and(eq(doses.medicineId, medicineId), gte(doses.plannedDate, plannedDate)))
    .orderBy(...chronologicalOrder);
  return readRows(doses, query);
}

export function listPendingDoses(database: Database): Dose[] {
  const query = database.select().from(doses).where(isPending);
  return readRows(doses, query);
}

export function findEarliestPendingDose(database: Database): Dose | undefined {
  return database.select().from(doses).where(isPending).orderBy(doses.scheduledAt).limit(1).get();
}

export function listAutomaticMissesFrom(database: Database, doseDate: LocalDate): Dose[] {
  const query = database
    .select()
    .from(doses)
    .where(and(gte(doses.doseDate, doseDate), eq(doses.state, 'missed'), isNull(doses.recordedAt)));
  return readRows(doses, query);
}

export function listDosesWithNotifications(database: Database, range: DateRange): Dose[] {
  const query = database
    .select()
    .from(doses)
    .where(and(between(doses.doseDate, range.from, range.to), ne(doses.notificationIds, [])));
  return readRows(doses, query);
}

export function insertDoses(database: Database, newDoses: Dose[]): void {
  insertRows(database, doses, newDoses);
}

export function updateDose(database: Database, id: string, values: Partial<Dose>): void {
  database.update(doses).set(values).where(eq(doses.id, id)).run();
}

/** Stores the fields that marking a dose and the passing of time change. */
export function updateDoseProgress(database: Database, dose: Dose): void {
  const { state, takenAt, recordedAt, scheduledAt, doseDate, snoozedUntil } = dose;
  updateDose(database, dose.id, {
    state,
    takenAt,
    recordedAt,
    scheduledAt,
    doseDate,
    snoozedUntil,
  });
}

export function deleteDose(database: Database, id: string): void {
  database.delete(doses).where(eq(doses.id, id)).run();
}

export function clearSnoozes(database: Database, medicineId: string): void {
  database
    .update(doses)
    .set({ snoozedUntil: null })
    .where(and(eq(doses.medicineId, medicineId), isNotNull(doses.snoozedUntil)))
    .run();
}
