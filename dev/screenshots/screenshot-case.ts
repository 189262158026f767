import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AppPage } from '../harness/app-page';
import type { AppOptions } from '../harness/harness';
import { listFiles } from '../server/list-files';

/** One screen in one state. Each file in cases/ exports a `cases` array of them. */
export interface ScreenshotCase extends Omit<AppOptions, 'scheme' | 'size' | 'pixelRatio'> {
  /** Kebab-case and unique. It starts the file name. */
  name: string;
  /** Leads from the launched `path` to the state. */
  steps?: (app: AppPage) => Promise<void>;
  /** Makes the window as tall as the scrolling content. */
  isFullHeight?: boolean;
}

/** Returns the cases whose name or file name contains one of `filters`, or all without any. */
export async function loadScreenshotCases(filters: string[] = []): Promise<ScreenshotCase[]> {
  const matchesFilter = (text: string): boolean =>
    filters.length === 0 || filters.some((filter) => text.includes(filter));
  const matchingCases: ScreenshotCase[] = [];
  for (const path of listFiles(join(__dirname, 'cases'), '.ts')) {
    const { cases } = (await import(pathToFileURL(path).href)) as { cases: ScreenshotCase[] };
    const isFileMatching = matchesFilter(basename(path, '.ts'));
    matchingCases.push(...cases.filter(({ name }) => isFileMatching || matchesFilter(name)));
  }
  if (matchingCases.length === 0) throw new Error(`No case matches the filters [${filters}].`);
  return matchingCases;
}
