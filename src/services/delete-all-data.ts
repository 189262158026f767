import { DEFAULT_SETTINGS } from '@/models/settings';

import { replaceData } from './data-replacement';
import { clearCache } from './file-cleanup';
import type { Services } from './services';

/** Returns the app to its first launch. If it rejects, the records and settings are unchanged. */
export async function deleteAllData(services: Services): Promise<void> {
  // The cache goes first, because a launch after a kill does not clear all of it.
  clearCache(services);
  await replaceData(services, DEFAULT_SETTINGS);
}
