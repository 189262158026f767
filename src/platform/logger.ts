export interface Logger {
  /** Logs `operation` and the type of `error`. The message is omitted: it can hold health data. */
  logError(operation: string, error: unknown): void;
}
