/** The `LIMIT` with which SQLite returns every row. */
export const NO_LIMIT = -1;
