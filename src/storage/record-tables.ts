import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ZodType } from 'zod';

import {
  attachmentRowSchema,
  checkupRowSchema,
  doseRowSchema,
  imagingExamRowSchema,
  labResultRowSchema,
  labValueRowSchema,
  medicinePauseRowSchema,
  medicineRowSchema,
} from '@/models/backup-rows';
import type { SqlValue } from '@/platform/sqlite';

import type { Database } from './database';
import { checkups } from './schema/checkups';
import { doses } from './schema/doses';
import { medicinePauses, medicines } from './schema/medicines';
import { attachments, imagingExams, labResults, labValues } from './schema/records';

/** Keeps an INSERT of one page far below SQLite's limit of 32,766 bound parameters. */
const PAGE_ROW_COUNT = 500;

export interface RecordTable {
  name: string;
  /** What the user calls one row. */
  recordName: string;
  columnNames: string[];
  /** `row` holds the stored values in the order of `columnNames`. */
  isValidRow(row: SqlValue[]): boolean;
}

/** The type of `rowSchema` makes a column without a check a compile error. */
function describeTable<Table extends SQLiteTable>(
  table: Table,
  recordName: string,
  rowSchema: ZodType<Table['$inferSelect']>,
): RecordTable {
  const columns = Object.entries(getTableColumns(table as SQLiteTable));

  function decodeRow(row: SqlValue[]): Record<string, unknown> {
    const record: Record<string, unknown> = {};
    columns.forEach(([key, column], index) => {
      record[key] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    });
    return record;
  }

  return {
    name: getTableName(table),
    recordName,
    columnNames: columns.map(([, column]) => column.name),
    isValidRow(row) {
      try {
        return rowSchema.safeParse(decodeRow(row)).success;
      } catch {
        // A JSON column does not hold JSON.
        return false;
      }
    },
  };
}

/**
 * The tables that a back-up restores, parents first. Triggers rebuild `dose_days`, and the
 * bookkeeping tables belong to the phone.
 */
export const RECORD_TABLES: readonly RecordTable[] = [
  describeTable(medicines, 'medicine', medicineRowSchema),
  describeTable(medicinePauses, 'medicine pause', medicinePauseRowSchema),
  describeTable(doses, 'dose', doseRowSchema),
  describeTable(labResults, 'lab result', labResultRowSchema),
  describeTable(labValues, 'lab value', labValueRowSchema),
  describeTable(imagingExams, 'imaging entry', imagingExamRowSchema),
  describeTable(attachments, 'document', attachmentRowSchema),
  describeTable(checkups, 'check-up', checkupRowSchema),
];

/** SQLite reads an unknown name in double quotes as a string; in backticks it is an error. */
function formatColumnList({ columnNames }: RecordTable): string {
  return columnNames.map((name) => `\`${name}\``).join(', ');
}

export function countRecordRows({ connection }: Database): number {
  const counts = RECORD_TABLES.map(({ name }) => `(select count(*) from ${name})`);
  return Number(connection.executeQuery(`select ${counts.join(' + ')}`).rows[0]?.[0]);
}

/** Yields the stored values of every row, in insertion order and in non-empty pages. */
export function* readRowPages(
  { connection }: Database,
  table: RecordTable,
): Generator<SqlValue[][]> {
  const select = `select ${formatColumnList(table)}, rowid from ${table.name}`;
  const limit = `order by rowid limit ${PAGE_ROW_COUNT}`;
  let { rows } = connection.executeQuery(`${select} ${limit}`);
  while (rows.length > 0) {
    const lastRowId = rows.at(-1)?.at(-1) ?? null;
    yield rows.map((row) => row.slice(0, -1));
    ({ rows } = connection.executeQuery(`${select} where rowid > ? ${limit}`, [lastRowId]));
  }
}

/** Copies the stored values without Drizzle's mapping, which costs more than the inserts. */
export function copyRecords(source: Database, target: Database): void {
  for (const table of RECORD_TABLES) {
    const insert = `insert into ${table.name} (${formatColumnList(table)}) values`;
    const placeholders = `(${table.columnNames.map(() => '?').join(',')})`;
    for (const rows of readRowPages(source, table)) {
      const sql = `${insert} ${rows.map(() => placeholders).join(',')}`;
      target.connection.executeQuery(sql, rows.flat());
    }
  }
}

export function deleteRecords({ connection }: Database): void {
  for (const { name } of [...RECORD_TABLES].reverse())
    connection.executeQuery(`delete from ${name}`);
}
