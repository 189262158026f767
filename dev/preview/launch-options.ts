import { z } from 'zod';

import { isLocalDate, isLocalTime, toInstant, toLocalDate, toLocalTime } from '@/models/local-date';

import { SCENARIO_NAMES } from '../scenarios/seed-scenario';

const FAILURE_NAMES = ['open', 'read', 'write', 'scheduling', 'print', 'printHang'] as const;
export type FailureName = (typeof FAILURE_NAMES)[number];

/** Parses `YYYY-MM-DDTHH:mm` in the current time zone. */
export function parseDateTime(dateTime: string): number {
  const [date, time] = [dateTime.slice(0, 10), dateTime.slice(11)];
  if (isLocalDate(date) && isLocalTime(time)) return toInstant(date, time);
  throw new Error(`Expected a date and time as YYYY-MM-DDTHH:mm, received "${dateTime}".`);
}

export function formatDateTime(instant: number): string {
  return `${toLocalDate(instant)}T${toLocalTime(instant)}`;
}

const booleanSchema = z.enum(['true', 'false']).transform((text) => text === 'true');

/** The URL parameters of the preview. docs/development.md describes each. */
const launchOptionsSchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES),
    now: z.string(),
    recordMultiplier: z.coerce.number().int().min(1).max(10),
    isStreakPerfect: booleanSchema,
    randomSeed: z.coerce.number().int(),
    permission: z.enum(['granted', 'denied', 'undetermined']),
    promptAnswer: z.enum(['granted', 'denied']),
    canScheduleExactly: booleanSchema,
    failure: z.enum(FAILURE_NAMES),
    region: z.enum(['GB', 'US']),
    textScale: z.coerce.number().min(0.5).max(4),
    autosave: booleanSchema,
  })
  .partial();

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export const LAUNCH_OPTION_NAMES = launchOptionsSchema.keyof().options;

export function parseLaunchOptions(parameters: URLSearchParams): LaunchOptions {
  return launchOptionsSchema.parse(Object.fromEntries(parameters));
}

/** Returns `url` with the defined `options` added as parameters. */
export function addLaunchOptions(url: URL, options: LaunchOptions): URL {
  const launchUrl = new URL(url);
  for (const name of LAUNCH_OPTION_NAMES) {
    if (options[name] !== undefined) launchUrl.searchParams.set(name, String(options[name]));
  }
  return launchUrl;
}
