import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Returns the sorted paths of the files in `directory` whose names end with `suffix` and contain
 * one of `filters`, if there are any. Throws if no file matches.
 */
export function listFiles(directory: string, suffix: string, filters: string[] = []): string[] {
  const names = readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .filter((name) => filters.length === 0 || filters.some((filter) => name.includes(filter)));
  if (names.length === 0) {
    throw new Error(`No *${suffix} file in ${directory} matches the filters [${filters}].`);
  }
  return names.sort().map((name) => join(directory, name));
}
