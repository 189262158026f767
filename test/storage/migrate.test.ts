import { openDatabase } from '@/storage/database';
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from '@/storage/migrate';
import bundledMigrations from '@/storage/migrations/bundle.json';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { createTestPlatform } from '../support/test-services';

async function openTestDatabase() {
  const { sqlite } = await createTestPlatform();
  return { sqlite, database: openDatabase(sqlite.openDatabase()) };
}

test('the bundle holds the statements of the migration files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/storage/migrations' });
  expect(bundledMigrations).toEqual(migrations.map(({ sql }) => sql.map((text) => text.trim())));
});

test('a new database gets the current schema version', async () => {
  const { database } = await openTestDatabase();
  expect(getSchemaVersion(database.connection)).toBe(SCHEMA_VERSION);
});

test('a migration that fails midway leaves the schema and its version unchanged', async () => {
  const { database } = await openTestDatabase();
  const failingMigration = ['DROP TABLE checkups', 'NOT SQL'];

  expect(() => migrateDatabase(database, [...bundledMigrations, failingMigration])).toThrow();

  expect(getSchemaVersion(database.connection)).toBe(SCHEMA_VERSION);
  expect(database.connection.executeQuery('SELECT count(*) FROM checkups').rows).toEqual([[0]]);
});

test('a database of a newer version is refused and keeps its data', async () => {
  const { sqlite, database } = await openTestDatabase();
  database.connection.executeQuery("INSERT INTO metadata VALUES ('key', 'value')");
  database.connection.executeQuery(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  expect(() => openDatabase(sqlite.openDatabase())).toThrow('exceeds the supported version');

  expect(sqlite.openDatabase().executeQuery('SELECT * FROM metadata').rows).toHaveLength(1);
});
