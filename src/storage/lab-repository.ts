import { and, countDistinct, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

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
import { NO_LIMIT } from './query-options';
import { readRows } from './read-rows';
import { labResults, labValues } from './schema/records';

const NEWEST_FIRST = [desc(labResults.date), desc(labResults.createdAt)];

function compareByMarker(first: LabValue, second: LabValue): number {
  return MARKERS.indexOf(first.marker) - MARKERS.indexOf(second.marker);
}

function selectLabResults(database: Database, filter: SQL | undefined): LabResult[] {
  const valueQuery = database
    .select(getTableColumns(labValues))
    .from(labValues)
    .innerJoin(labResults, eq(labResults.id, labValues.labResultId))
    .where(filter);
  const valuesByResultId = groupBy(readRows(labValues, valueQuery), (value) => value.labResultId);
  const resultQuery = database
    .select()
    .from(labResults)
    .where(filter)
    .orderBy(...NEWEST_FIRST);
  return readRows(labResults, resultQuery).map((row) => ({
    ...row,
    values: (valuesByResultId.get(row.id) ?? []).sort(compareByMarker),
  }));
}

/** Returns the results newest first, each with its values in the order of `MARKERS`. */
export function listLabResults(database: Database, range?: DateRange): LabResult[] {
  return selectLabResults(database, createRangeFilter(labResults.date, range));
}

export function findLabResult(database: Database, id: string): LabResult | undefined {
  return selectLabResults(database, eq(labResults.id, id))[0];
}

/** Returns the `limit` newest results with their values. */
export function listRecentLabResults(database: Database, limit: number): LabResult[] {
  const recentIds = database
    .select({ id: labResults.id })
    .from(labResults)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return selectLabResults(database, inArray(labResults.id, recentIds));
}

/** Returns the results newest first, without reading their values. */
export function listLabSummaries(database: Database, limit = NO_LIMIT): LabResultSummary[] {
  const { id, date, labName } = labResults;
  const valueCount = database.$count(labValues, eq(labValues.labResultId, id));
  return database
    .select({ id, date, labName, valueCount })
    .from(labResults)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** Returns the values of `marker`, newest first. */
export function listReadings(
  database: Database,
  marker: Marker,
  limit = NO_LIMIT,
): MarkerReading[] {
  // CROSS JOIN fixes the join order: SQLite walks the date index and stops at `limit`.
  return database
    .select({ date: labResults.date, labName: labResults.labName, labValue: labValues })
    .from(labResults)
    .crossJoin(labValues)
    .where(and(eq(labValues.labResultId, labResults.id), eq(labValues.marker, marker)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

export function countMarkers(database: Database, range: DateRange): number {
  const row = database
    .select({ markerCount: countDistinct(labValues.marker) })
    .from(labResults)
    .innerJoin(labValues, eq(labValues.labResultId, labResults.id))
    .where(createRangeFilter(labResults.date, range))
    .get();
  return row?.markerCount ?? 0;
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
