import {
  defaultDatabaseDirectory,
  deserializeDatabaseSync,
  openDatabaseSync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqlConnection, SqliteDriver, SqlValue } from '../sqlite';

export const DATABASE_DIRECTORY_URI = `file://${defaultDatabaseDirectory}`;

const DATABASE_NAME = 'jadewell.db';

/** The header's write and read format versions: 1 for a rollback journal, 2 for WAL. */
const FORMAT_VERSION_OFFSETS = [18, 19];

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeQuery(sql, params = []) {
      const statement = database.prepareSync(sql);
      try {
        const result = statement.executeForRawResultSync<Record<string, SqlValue>>(params);
        return {
          rows: result.getAllSync(),
          columnNames: statement.getColumnNamesSync(),
          changeCount: result.changes,
        };
      } finally {
        statement.finalizeSync();
      }
    },
    serialize: () => database.serializeSync(),
    close: () => database.closeSync(),
  };
}

export const sqliteDriver: SqliteDriver = {
  openDatabase: () => createConnection(openDatabaseSync(DATABASE_NAME, { useNewConnection: true })),
  openSnapshot(bytes) {
    // SQLite cannot deserialize a WAL database: every query would fail with SQLITE_CANTOPEN.
    // The documentation of `sqlite3_deserialize` prescribes this change to the header.
    const snapshot = bytes.slice();
    for (const offset of FORMAT_VERSION_OFFSETS) snapshot[offset] = 1;
    return createConnection(deserializeDatabaseSync(snapshot));
  },
};
