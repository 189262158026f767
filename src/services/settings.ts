import { settingsSchema, type Settings } from '@/models/settings';

import { publishChange } from './changes';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

const SETTINGS_KEY = 'settings';

export async function loadSettings({ keyValueStore, settingsStore }: Services): Promise<void> {
  const storedJson = await keyValueStore.getItem(SETTINGS_KEY);
  settingsStore.setState(settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
}

/** Stores `changes` and applies them to the schedule. If storing fails, nothing changes. */
export async function updateSettings(
  services: Services,
  changes: Partial<Settings>,
): Promise<void> {
  await services.runExclusive(async () => {
    const settings = settingsSchema.parse({ ...services.settingsStore.getState(), ...changes });
    await services.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
    services.settingsStore.setState(settings);
  });
  publishChange(services, 'schedule');
  void syncSchedule(services, 'full');
}
