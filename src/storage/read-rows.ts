import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Runs a query that selects all columns of `table`, and no others. It maps the rows itself, because
 * Drizzle's `all()` inspects each column's class again for every value.
 */
export function readRows<Table extends SQLiteTable>(
  table: Table,
  query: { values(): unknown[][] },
): Table['$inferSelect'][] {
  const columns = Object.entries(getTableColumns(table));
  const valueRows = query.values();
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([key, column], index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}
