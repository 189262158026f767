import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { UserError } from '@/models/user-error';

import { exportArchive, importArchive } from '../support/backup-archives';
import { createSourceServices, createTargetServices } from '../support/backup-data';
import { readStoredData, type StoredData } from '../support/stored-data';

let archive: Uint8Array;
let entries: Unzipped;
let sourceData: StoredData;

beforeAll(async () => {
  const source = await createSourceServices();
  archive = await exportArchive(source);
  entries = unzipSync(archive);
  sourceData = readStoredData(source);
});

function renameEntries(getPath: (path: string) => string): Unzipped {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [getPath(path), bytes]));
}

test.each<[string, () => Uint8Array]>([
  ['with deflate', () => zipSync(entries, { level: 9 })],
  ['with directory entries', () => zipSync({ 'attachments/': new Uint8Array(), ...entries })],
  ['inside a directory', () => zipSync({ 'Sicherung März (1)': entries })],
  ['with ./ before each path', () => zipSync(renameEntries((path) => `./${path}`))],
  [
    'with backslashes',
    () => zipSync(renameEntries((path) => `backup/${path}`.replaceAll('/', '\\'))),
  ],
  [
    'by macOS',
    () =>
      zipSync({
        backup: { ...entries, '.DS_Store': strToU8('Bud1') },
        __MACOSX: { backup: { '._manifest.json': strToU8('attributes') } },
      }),
  ],
])('an archive that was zipped again %s imports', async (_, createArchive) => {
  const target = await createTargetServices();
  await importArchive(target, createArchive());
  expect(readStoredData(target)).toEqual(sourceData);
});

// Some header fields, such as modification times, carry no data, so a change there is harmless.
test.each<[string, () => Uint8Array]>([
  ['stored', () => archive],
  ['deflated', () => zipSync(entries)],
])(
  'a changed byte in a %s archive is refused or does not affect the data',
  async (_, createArchive) => {
    const bytes = createArchive();
    const target = await createTargetServices();
    const lastOffset = bytes.length - 1;
    const offsets = fc.oneof(
      fc.nat(lastOffset),
      fc.integer({ min: lastOffset - 2000, max: lastOffset }),
    );
    await fc.assert(
      fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
        const damagedBytes = bytes.slice();
        damagedBytes[offset] = (bytes[offset] ?? 0) ^ mask;
        const oldData = readStoredData(target);

        const error = await importArchive(target, damagedBytes).catch((cause: unknown) => cause);

        expect(error === undefined || error instanceof UserError).toBe(true);
        expect(readStoredData(target)).toEqual(error ? oldData : sourceData);
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);
