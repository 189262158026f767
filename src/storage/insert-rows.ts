import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/models/split-into-chunks';
import type { SqlValue } from '@/platform/sqlite';

import type { Database } from './database';

/** Keeps each statement far below SQLite's limit of 32,766 bound parameters. */
const BATCH_ROW_COUNT = 200;

/**
 * Inserts many rows. An omitted column is null. It writes the SQL itself, because Drizzle's query
 * builder takes several times longer per value than SQLite takes to store it.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  const columns = Object.entries(getTableColumns(table));
  const columnList = columns.map(([, column]) => `"${column.name}"`).join(', ');
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const getParams = (row: Record<string, unknown>): SqlValue[] =>
    columns.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
    });

  for (const batch of splitIntoChunks(rows, BATCH_ROW_COUNT)) {
    const placeholders = batch.map(() => rowPlaceholder).join(', ');
    database.connection.executeQuery(
      `insert into "${getTableName(table)}" (${columnList}) values ${placeholders}`,
      batch.flatMap(getParams),
    );
  }
}
