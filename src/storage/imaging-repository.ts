import { desc, eq } from 'drizzle-orm';

import type { ImagingExam } from '@/models/imaging-exam';
import type { DateRange } from '@/models/local-date';

import type { Database } from './database';
import { createRangeFilter } from './date-range-filter';
import { NO_LIMIT } from './query-options';
import { readRows } from './read-rows';
import { imagingExams } from './schema/records';

/** Returns the exams newest first. */
export function listImagingExams(
  database: Database,
  range?: DateRange,
  limit = NO_LIMIT,
): ImagingExam[] {
  const query = database
    .select()
    .from(imagingExams)
    .where(createRangeFilter(imagingExams.date, range))
    .orderBy(desc(imagingExams.date), desc(imagingExams.createdAt))
    .limit(limit);
  return readRows(imagingExams, query);
}

export function findImagingExam(database: Database, id: string): ImagingExam | undefined {
  return database.select().from(imagingExams).where(eq(imagingExams.id, id)).get();
}

/** Inserts the exam, or replaces the one with its id. */
export function upsertImagingExam(database: Database, exam: ImagingExam): void {
  database
    .insert(imagingExams)
    .values(exam)
    .onConflictDoUpdate({ target: imagingExams.id, set: exam })
    .run();
}

export function deleteImagingExamRow(database: Database, id: string): void {
  database.delete(imagingExams).where(eq(imagingExams.id, id)).run();
}
