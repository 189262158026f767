import { and, between, desc, eq, inArray, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Dose } from '@/models/dose';
import {
  addDaysToDate,
  compareOldestFirst,
  type DateRange,
  type LocalDate,
} from '@/models/local-date';
import type { MedicinePause } from '@/models/medicine';
import type { PlannedDay } from '@/models/schedule-history';
import type { UntakenDose } from '@/models/untaken-run';

import type { Database } from './database';
import { doses } from './schema/doses';
import { medicinePauses } from './schema/medicines';

const UNTAKEN_STATES = ['missed', 'skipped'] as const;

export function listPauses(database: Database, medicineId: string): MedicinePause[] {
  return database
    .select()
    .from(medicinePauses)
    .where(eq(medicinePauses.medicineId, medicineId))
    .orderBy(medicinePauses.startedAt)
    .all();
}

/** Returns the medicine's last dose whose `doseDate` is not after `date`. */
export function findLastDose(
  database: Database,
  medicineId: string,
  date: LocalDate,
): Dose | undefined {
  return database
    .select()
    .from(doses)
    .where(
      and(
        eq(doses.medicineId, medicineId),
        lte(doses.plannedDate, addDaysToDate(date, 1)),
        lte(doses.doseDate, date),
      ),
    )
    .orderBy(desc(doses.plannedDate), desc(doses.plannedTime))
    .limit(1)
    .get();
}

/**
 * Returns the medicine's first dose in the range, and each later one whose name, amount or unit
 * differs from the dose before it. Each query resumes the scan of `doses_identity` at the last hit.
 */
export function listSnapshotDoses(
  database: Database,
  medicineId: string,
  { from, to }: DateRange,
): Dose[] {
  const findFirstDose = (plannedFrom: LocalDate, condition?: SQL): Dose | undefined =>
    database
      .select()
      .from(doses)
      .where(
        and(
          eq(doses.medicineId, medicineId),
          between(doses.plannedDate, plannedFrom, addDaysToDate(to, 1)),
          condition,
          between(doses.doseDate, from, to),
        ),
      )
      .orderBy(doses.plannedDate, doses.plannedTime)
      .limit(1)
      .get();

  const snapshotDoses: Dose[] = [];
  let dose = findFirstDose(from);
  while (dose) {
    snapshotDoses.push(dose);
    const hasOtherSnapshot = or(
      ne(doses.medicineName, dose.medicineName),
      ne(doses.doseAmount, dose.doseAmount),
      ne(doses.doseUnit, dose.doseUnit),
    );
    const isLater = sql`(${doses.plannedDate} > ${dose.plannedDate} or ${doses.plannedTime} > ${dose.plannedTime})`;
    dose = findFirstDose(dose.plannedDate, and(hasOtherSnapshot, isLater));
  }
  return snapshotDoses;
}

/**
 * Returns the medicine's planned times on each date of the range, in chronological order. SQLite
 * returns one row per distinct set of times, not one per day.
 */
export function listPlannedDays(
  database: Database,
  medicineId: string,
  { from, to }: DateRange,
): PlannedDay[] {
  const days = database
    .select({
      date: doses.plannedDate,
      times: sql<string>`group_concat(${doses.plannedTime})`.as('times'),
    })
    .from(doses)
    .where(and(eq(doses.medicineId, medicineId), between(doses.plannedDate, from, to)))
    .groupBy(doses.plannedDate)
    .as('days');
  return database
    .select({ times: days.times, dates: sql<string>`group_concat(${days.date})` })
    .from(days)
    .groupBy(sql`${days.times}`)
    .all()
    .flatMap((group) => {
      const times = group.times.split(',').sort();
      return group.dates.split(',').map((date) => ({ date, times }));
    })
    .sort(compareOldestFirst);
}

/** Returns the medicine's missed and skipped doses in the range, in chronological order. */
export function listUntakenDoses(
  database: Database,
  medicineId: string,
  { from, to }: DateRange,
): UntakenDose[] {
  const earlier = alias(doses, 'earlier');
  const isPreviousUntaken = database
    .select({ isUntaken: inArray(earlier.state, UNTAKEN_STATES) })
    .from(earlier)
    .where(
      and(
        eq(earlier.medicineId, medicineId),
        sql`(${earlier.plannedDate}, ${earlier.plannedTime}) < (${doses.plannedDate}, ${doses.plannedTime})`,
      ),
    )
    .orderBy(desc(earlier.plannedDate), desc(earlier.plannedTime))
    .limit(1);
  return database
    .select({
      date: doses.doseDate,
      followsUntakenDose: sql`${isPreviousUntaken}`.mapWith(Boolean),
    })
    .from(doses)
    .where(
      and(
        eq(doses.medicineId, medicineId),
        inArray(doses.state, UNTAKEN_STATES),
        between(doses.doseDate, from, to),
      ),
    )
    .orderBy(doses.doseDate, doses.plannedDate, doses.plannedTime)
    .all();
}
