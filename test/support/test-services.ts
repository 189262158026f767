import initSqlJs from 'sql.js';

import { toInstant } from '@/models/local-date';
import { createServices } from '@/services/create-services';
import type { Services } from '@/services/services';

import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../fakes/fake-platform';

export type TestServices = Services & FakePlatform;

/** A Thursday. */
const DEFAULT_NOW = '2027-01-21 07:00';

/** Parses `YYYY-MM-DD HH:mm` in the process's time zone. */
export function parseDateTime(dateTime: string): number {
  return toInstant(dateTime.slice(0, 10), dateTime.slice(11));
}

export async function createTestPlatform(
  now = DEFAULT_NOW,
  options: Partial<FakePlatformOptions> = {},
): Promise<FakePlatform> {
  return createFakePlatform(await initSqlJs(), { now: parseDateTime(now), ...options });
}

/** Starts a new process on `platform`, which keeps its database, files and notifications. */
export async function launchServices(platform: FakePlatform): Promise<TestServices> {
  const services = createServices(platform) as TestServices;
  await services.initialize();
  return services;
}

export async function createTestServices(
  now = DEFAULT_NOW,
  options: Partial<FakePlatformOptions> = {},
): Promise<TestServices> {
  return launchServices(await createTestPlatform(now, options));
}

/** Resolves once every queued job, such as the sync after a write, has finished. */
export async function waitUntilIdle(services: Services): Promise<void> {
  await services.runExclusive(async () => undefined);
}

/** Lets queued jobs finish, then moves the clock, which delivers the due notifications. */
export async function setClock(services: TestServices, dateTime: string): Promise<void> {
  await waitUntilIdle(services);
  services.clock.setTime(parseDateTime(dateTime));
  await waitUntilIdle(services);
}
