import { settingsSchema, type Settings } from '@/models/settings';
import { getMetadata, setMetadata } from '@/storage/bookkeeping-repository';

import { publishChange } from './changes';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

const SETTINGS_KEY = 'settings';

/**
 * Returns the settings that an import or delete-all committed with its rows, as JSON. They take
 * precedence over the key-value store until `finishReplacement` has copied them there.
 */
export function getCommittedSettingsJson(services: Services): string | null {
  return getMetadata(services.getDatabase(), 'committedSettings');
}

export function storeSettingsJson({ keyValueStore }: Services, json: string): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, json);
}

export async function loadSettings(services: Services): Promise<void> {
  const storedJson =
    getCommittedSettingsJson(services) ?? (await services.keyValueStore.getItem(SETTINGS_KEY));
  services.settingsStore.setState(settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
}

/** Stores `changes` and applies them to the schedule. If storing fails, nothing changes. */
export async function updateSettings(
  services: Services,
  changes: Partial<Settings>,
): Promise<void> {
  await services.runExclusive(async () => {
    const settings = settingsSchema.parse({ ...services.settingsStore.getState(), ...changes });
    const json = JSON.stringify(settings);
    if (getCommittedSettingsJson(services) === null) await storeSettingsJson(services, json);
    else setMetadata(services.getDatabase(), 'committedSettings', json);
    services.settingsStore.setState(settings);
  });
  publishChange(services, 'schedule');
  void syncSchedule(services, 'full');
}
