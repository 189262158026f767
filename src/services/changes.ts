import type { Database } from '@/storage/database';

import type { DataTopic, Services } from './services';

/** Makes every mounted screen reload the data of `topics`. */
export function publishChange(services: Services, ...topics: DataTopic[]): void {
  services.changeStore.setState({ topics });
}

/** Runs `write` in one transaction and publishes it. If it throws, the old data stays. */
export function commitWrite<Result>(
  services: Services,
  topic: DataTopic,
  write: (database: Database) => Result,
): Result {
  const database = services.getDatabase();
  const result = database.transaction(() => write(database));
  publishChange(services, topic);
  return result;
}
