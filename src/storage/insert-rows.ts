import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Keeps each statement far below SQLite's limit of 32,766 bound parameters. */
const BATCH_ROW_COUNT = 200;

export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    database
      .insert(table)
      .values(rows.slice(start, start + BATCH_ROW_COUNT))
      .run();
  }
}
