import { and, between, desc, eq, lt, min, sql, type SQL } from 'drizzle-orm';

import type { DayCounts, MedicineCounts } from '@/models/adherence';
import type { DoseState } from '@/models/dose';
import type { DateRange, LocalDate } from '@/models/local-date';

import type { Database } from './database';
import { readRows } from './read-rows';
import { doseDays, doses } from './schema/doses';
import { medicines } from './schema/medicines';

// These match the partial indexes `dose_days_met` and `dose_days_unmet` term for term.
const isDayMet = sql`pending + skipped + missed = 0`;
const isDayUnmet = sql`pending = 0 and skipped + missed > 0`;

/** Returns one row for each day in the range that has doses, in chronological order. */
export function listDayCounts(database: Database, { from, to }: DateRange): DayCounts[] {
  const query = database
    .select()
    .from(doseDays)
    .where(between(doseDays.date, from, to))
    .orderBy(doseDays.date);
  return readRows(doseDays, query);
}

/** Returns one row for each medicine, deleted ones included, even if all its counts are 0. */
export function listMedicineCounts(database: Database, { from, to }: DateRange): MedicineCounts[] {
  const countDoses = (state: DoseState): SQL<number> =>
    database.$count(
      doses,
      and(
        eq(doses.medicineId, medicines.id),
        eq(doses.state, state),
        between(doses.doseDate, from, to),
      ),
    );
  return database
    .select({
      medicineId: medicines.id,
      pending: countDoses('pending'),
      taken: countDoses('taken'),
      late: countDoses('late'),
      skipped: countDoses('skipped'),
      missed: countDoses('missed'),
    })
    .from(medicines)
    .orderBy(medicines.createdAt, medicines.name)
    .all();
}

/** Returns the first day that has doses, or null if there is none. */
export function findFirstDoseDate(database: Database): LocalDate | null {
  return (
    database
      .select({ date: min(doseDays.date) })
      .from(doseDays)
      .get()?.date ?? null
  );
}

/** True once any dose is taken, late, skipped or missed. */
export function hasFinalDose(database: Database): boolean {
  const day = database
    .select({ date: doseDays.date })
    .from(doseDays)
    .where(sql`taken + late + skipped + missed > 0`)
    .limit(1)
    .get();
  return day !== undefined;
}

/**
 * Counts the met days since the last finished day before `today` that was not met. Days without
 * doses and days in progress neither add to the streak nor break it.
 */
export function countStreakDays(database: Database, today: LocalDate): number {
  const lastUnmetDay = database
    .select({ date: doseDays.date })
    .from(doseDays)
    .where(and(isDayUnmet, lt(doseDays.date, today)))
    .orderBy(desc(doseDays.date))
    .limit(1)
    .get();
  const streak = database
    .select({ dayCount: sql<number>`count(*)` })
    .from(doseDays)
    .where(and(isDayMet, between(doseDays.date, lastUnmetDay?.date ?? '', today)))
    .get();
  return streak?.dayCount ?? 0;
}
