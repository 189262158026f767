import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqliteDriver, SqlResult, SqlValue } from '@/platform/sqlite';

/** sql.js reopens the database on export, which resets these. */
const CONNECTION_PRAGMA_PATTERN = /^PRAGMA (foreign_keys|secure_delete) =/;

function runStatement(database: SqlJsDatabase, sql: string, params: SqlValue[]): SqlResult {
  const statement = database.prepare(sql, params);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    const columnNames = statement.getColumnNames();
    return { columnNames, rows, changeCount: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

function createConnection(
  database: SqlJsDatabase,
  hooks: { beforeQuery?: (sql: string) => void; close: () => void },
): SqlConnection {
  const connectionPragmas = new Set<string>();
  return {
    executeQuery(sql, params = []) {
      hooks.beforeQuery?.(sql);
      if (CONNECTION_PRAGMA_PATTERN.test(sql)) connectionPragmas.add(sql);
      return runStatement(database, sql, params);
    },
    serialize() {
      const bytes = database.export();
      for (const pragma of connectionPragmas) database.run(pragma);
      return bytes;
    },
    close: hooks.close,
  };
}

/** Real SQLite in memory. The app's database outlives its connections, as a file would. */
export class SqlJsDriver implements SqliteDriver {
  isOpenFailing = false;
  isReadFailing = false;
  isWriteFailing = false;
  /** Called before each statement on the app's database. It may throw to inject a failure. */
  onQuery: (sql: string) => void = () => undefined;

  private database: SqlJsDatabase;

  constructor(
    private sqlJs: SqlJsStatic,
    bytes?: Uint8Array,
  ) {
    this.database = new sqlJs.Database(bytes?.slice());
  }

  openDatabase(): SqlConnection {
    if (this.isOpenFailing) throw new Error('Injected open failure.');
    // As with a file, what a killed process left uncommitted is lost. The savepoint opens a
    // transaction if there is none, so that the rollback cannot fail.
    this.database.run('SAVEPOINT reopen; ROLLBACK');
    return createConnection(this.database, {
      beforeQuery: (sql) => {
        if (this.isReadFailing && /^select/i.test(sql)) throw new Error('Injected read failure.');
        if (this.isWriteFailing && /^(insert|update|delete)/i.test(sql)) {
          throw new Error('Injected write failure.');
        }
        this.onQuery(sql);
      },
      close: () => undefined,
    });
  }

  openSnapshot(bytes: Uint8Array): SqlConnection {
    const database = new this.sqlJs.Database(bytes.slice());
    return createConnection(database, { close: () => database.close() });
  }

  /** Releases the WebAssembly memory of the app's database. */
  dispose(): void {
    this.database.close();
  }
}
