import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';

import { migrateDatabase } from './migrate';

export type Database = ExpoSQLiteDatabase & { readonly connection: SqlConnection };

/** SQLite stores none of these in the file but the journal mode, so each open sets them. */
const CONNECTION_PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  'foreign_keys = ON',
  'secure_delete = ON',
];

/**
 * Returns the subset of expo-sqlite's client that Drizzle calls. Drizzle never finalizes the
 * statements it prepares, so each one is prepared only when it runs, by `executeQuery`.
 */
function createDrizzleClient(connection: SqlConnection): SQLiteDatabase {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[]) => {
        const { columnNames, rows, changeCount } = connection.executeQuery(sql, params);
        const toObject = (row: SqlValue[]): object =>
          Object.fromEntries(columnNames.map((name, index) => [name, row[index]]));
        return {
          changes: changeCount,
          getAllSync: () => rows.map(toObject),
          getFirstSync: () => rows[0] && toObject(rows[0]),
        };
      },
      executeForRawResultSync: (params: SqlValue[]) => ({
        getAllSync: () => connection.executeQuery(sql, params).rows,
      }),
    }),
  };
  return client as unknown as SQLiteDatabase;
}

/** Configures and migrates `connection`. On failure it closes the connection and keeps the data. */
export function openDatabase(connection: SqlConnection): Database {
  try {
    for (const pragma of CONNECTION_PRAGMAS) connection.executeQuery(`PRAGMA ${pragma}`);
    const database = Object.assign(drizzle(createDrizzleClient(connection)), { connection });
    migrateDatabase(database);
    return database;
  } catch (error) {
    connection.close();
    throw error;
  }
}
