import type { Settings } from '@/models/settings';
import { updateSettings } from '@/services/settings';

import { useWrite } from './use-write';

/** Returns a function that stores settings and shows a toast if that fails. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const runWrite = useWrite();
  return (changes) => void runWrite((services) => updateSettings(services, changes));
}
