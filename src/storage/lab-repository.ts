import { count, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { groupBy } from '@/models/group-by';
import {
  MARKERS,
  type LabResult,
  type LabResultSummary,
  type LabValue,
  type Marker,
} from '@/models/lab-result';
import type { DateRange } from '@/models/local-date';
import type { MarkerReading } from '@/models/marker-series';

import type { Database } from './database';
import { createRangeFilter } from './date-range-filter';
import { insertRows } from './insert-rows';
import { labResults, labValues } from './schema/records';

const NEWEST_FIRST = [desc(labResults.date), desc(labResults.createdAt)];

function compareByMarker(first: LabValue, second: LabValue): number {
  return MARKERS.indexOf(first.marker) - MARKERS.indexOf(second.marker);
}

function selectLabResults(database: Database, filter: SQL | undefined): LabResult[] {
  const values = database
    .select(getTableColumns(labValues))
    .from(labValues)
    .innerJoin(labResults, eq(labResults.id, labValues.labResultId))
    .where(filter)
    .all();
  const valuesByResultId = groupBy(values, ({ labResultId }) => labResultId);
  return database
    .select()
    .from(labResults)
    .where(filter)
    .orderBy(...NEWEST_FIRST)
    .all()
    .map((row) => ({ ...row, values: (valuesByResultId.get(row.id) ?? []).sort(compareByMarker) }));
}

/** Returns the results newest first, each with its values in the order of `MARKERS`. */
export function listLabResults(database: Database, range?: DateRange): LabResult[] {
  return selectLabResults(database, createRangeFilter(labResults.date, range));
}

export function findLabResult(database: Database, id: string): LabResult | undefined {
  return selectLabResults(database, eq(labResults.id, id))[0];
}

/** Returns the results newest first, without reading their values. */
export function listLabSummaries(database: Database): LabResultSummary[] {
  const { id, date, labName } = labResults;
  return database
    .select({ id, date, labName, valueCount: count() })
    .from(labResults)
    .innerJoin(labValues, eq(labValues.labResultId, id))
    .groupBy(id)
    .orderBy(...NEWEST_FIRST)
    .all();
}

/** Returns the values of `marker`, newest first. A negative `limit` returns them all. */
export function listReadings(database: Database, marker: Marker, limit = -1): MarkerReading[] {
  return database
    .select({ date: labResults.date, labName: labResults.labName, labValue: labValues })
    .from(labResults)
    .innerJoin(labValues, eq(labValues.labResultId, labResults.id))
    .where(eq(labValues.marker, marker))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** Inserts the result, or replaces the one with its id. */
export function upsertLabResult(database: Database, { values, ...row }: LabResult): void {
  database
    .insert(labResults)
    .values(row)
    .onConflictDoUpdate({ target: labResults.id, set: row })
    .run();
  database.delete(labValues).where(eq(labValues.labResultId, row.id)).run();
  insertRows(database, labValues, values);
}

export function deleteLabResultRow(database: Database, id: string): void {
  database.delete(labResults).where(eq(labResults.id, id)).run();
}
