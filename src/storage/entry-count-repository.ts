import { count, min } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/models/local-date';

import type { Database } from './database';
import { createRangeFilter } from './date-range-filter';
import { imagingExams, labResults } from './schema/records';

const ENTRY_TABLES = { lab: labResults, imaging: imagingExams };

/** Counts the lab results or imaging exams in `range`, and finds the oldest one's date. */
export function countEntries(
  database: Database,
  type: keyof typeof ENTRY_TABLES,
  range?: DateRange,
): { count: number; firstDate: LocalDate | null } {
  const table = ENTRY_TABLES[type];
  const row = database
    .select({ count: count(), firstDate: min(table.date) })
    .from(table)
    .where(createRangeFilter(table.date, range))
    .get();
  return row ?? { count: 0, firstDate: null };
}
