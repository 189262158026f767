import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AppPage } from '../harness/app-page';
import type { AppOptions } from '../harness/harness';
import { listFiles } from '../server/list-files';

/** One screen in one state. Each file in shots/ exports a `shots` array of them. */
export interface Shot extends Omit<AppOptions, 'scheme' | 'size' | 'pixelRatio'> {
  /** Kebab-case and unique. It starts the file name. */
  name: string;
  /** Leads from the launched `path` to the state. */
  steps?: (app: AppPage) => Promise<void>;
  /** Makes the window as tall as the scrolling content. */
  isFullHeight?: boolean;
}

/** Returns the shots whose name or file name contains one of `filters`, or all without any. */
export async function loadShots(filters: string[] = []): Promise<Shot[]> {
  const matchesFilter = (text: string): boolean =>
    filters.length === 0 || filters.some((filter) => text.includes(filter));
  const matchingShots: Shot[] = [];
  for (const path of listFiles(join(__dirname, 'shots'), '.ts')) {
    const { shots } = (await import(pathToFileURL(path).href)) as { shots: Shot[] };
    const isFileMatching = matchesFilter(basename(path, '.ts'));
    matchingShots.push(...shots.filter(({ name }) => isFileMatching || matchesFilter(name)));
  }
  if (matchingShots.length === 0) throw new Error(`No shot matches the filters [${filters}].`);
  return matchingShots;
}
