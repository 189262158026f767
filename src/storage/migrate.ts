import type { SqlConnection } from '@/platform/sqlite';

import type { Database } from './database';
import bundledMigrations from './migrations/bundle.json';

/** The `PRAGMA user_version` of a fully migrated database. */
export const SCHEMA_VERSION = bundledMigrations.length;

export function getSchemaVersion(connection: SqlConnection): number {
  return Number(connection.executeQuery('PRAGMA user_version').rows[0]?.[0]);
}

/** Applies each outstanding migration, with its version number, in one transaction. */
export function migrateDatabase(
  database: Database,
  migrations: string[][] = bundledMigrations,
): void {
  const { connection } = database;
  const storedVersion = getSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} exceeds the supported version ${migrations.length}.`,
    );
  }
  migrations.slice(storedVersion).forEach((statements, index) => {
    database.transaction(() => {
      for (const statement of statements) connection.executeQuery(statement);
      connection.executeQuery(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
