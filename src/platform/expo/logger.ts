import type { Logger } from '../logger';

export const logger: Logger = {
  logError(operation, error) {
    console.error(`${operation} failed with ${error instanceof Error ? error.name : typeof error}`);
  },
};
