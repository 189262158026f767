export type SqlValue = string | number | null;

export interface SqlResult {
  columnNames: string[];
  rows: SqlValue[][];
  /** The number of rows that an INSERT, UPDATE or DELETE changed. */
  changeCount: number;
}

export interface SqlConnection {
  /** Prepares, runs and finalizes one statement. */
  executeQuery(sql: string, params?: SqlValue[]): SqlResult;
  /** Returns a consistent snapshot in the SQLite file format. */
  serialize(): Uint8Array;
  close(): void;
}

export interface SqliteDriver {
  /** Opens the app's database file, creating it if it is absent. */
  openDatabase(): SqlConnection;
  /** Opens a writable in-memory copy of the bytes that `SqlConnection.serialize` returned. */
  openSnapshot(bytes: Uint8Array): SqlConnection;
}
