import { toLocalDate } from '@/models/local-date';
import type { Services } from '@/services/services';
import { updateSettings } from '@/services/settings';
import { syncSchedule } from '@/services/sync-schedule';
import { insertRows } from '@/storage/insert-rows';
import { attachments } from '@/storage/schema/records';

import { buildHeavyScenario } from './heavy';
import { insertMedicines } from './insert-medicines';
import { insertRecords } from './insert-records';
import { createRandom } from './random';
import { getFakeSampleImage, type SampleImageSource } from './sample-images';
import { TYPICAL_SCENARIO } from './typical';
import { writeAttachments } from './write-attachments';

export const SCENARIO_NAMES = ['first-launch', 'empty', 'typical', 'heavy'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface SeedOptions {
  /** The default returns cheap bytes that only `FakeImageProcessor` decodes. */
  getImage?: SampleImageSource;
  /** Scales the lab results, examinations and attachments of `heavy`. */
  recordMultiplier?: number;
  /** Makes every past dose taken or late. */
  isStreakPerfect?: boolean;
  randomSeed?: number;
}

async function insertSampleData(
  services: Services,
  name: 'typical' | 'heavy',
  options: SeedOptions,
): Promise<void> {
  const { getImage = getFakeSampleImage, recordMultiplier = 1, isStreakPerfect = false } = options;
  const now = services.clock.getTime();
  const today = toLocalDate(now);
  const random = createRandom(options.randomSeed ?? 1);
  const scenario =
    name === 'typical' ? TYPICAL_SCENARIO : buildHeavyScenario(random, recordMultiplier);

  const rows = await writeAttachments(services.files, scenario.attachments, today, getImage);
  const database = services.getDatabase();
  database.transaction(() => {
    insertMedicines(database, scenario.medicines, { now, random, isStreakPerfect });
    insertRecords(database, scenario, today);
    insertRows(database, attachments, rows);
  });
}

/** Fills empty, initialized `services` with sample data relative to their clock, and syncs. */
export async function seedScenario(
  services: Services,
  name: ScenarioName,
  options: SeedOptions = {},
): Promise<void> {
  if (name === 'first-launch') return;
  if (name !== 'empty') await insertSampleData(services, name, options);
  await updateSettings(services, { disclaimerAccepted: true });
  await syncSchedule(services);
}
