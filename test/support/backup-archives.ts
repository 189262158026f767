import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { Manifest } from '@/models/backup-format';
import { exportBackup } from '@/services/backup/export-backup';
import { importBackup } from '@/services/backup/import-backup';
import { pickBackupFile, stageBackup, type StagedBackup } from '@/services/backup/stage-backup';

import { createJobControl } from './backup-data';
import type { TestServices } from './test-services';

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function exportArchive(services: TestServices): Promise<Uint8Array> {
  const { uri } = await exportBackup(services, createJobControl());
  return services.files.getContent(uri);
}

export async function stageArchive(
  services: TestServices,
  bytes: Uint8Array,
  name = 'Jadewell-backup-2027-01-21.zip',
): Promise<StagedBackup> {
  services.mediaPicker.queueFiles({ name, bytes });
  const uri = await pickBackupFile(services);
  if (uri === null) throw new Error('The picker returned no file.');
  return stageBackup(services, uri, createJobControl());
}

export async function importArchive(
  services: TestServices,
  bytes: Uint8Array,
  name?: string,
): Promise<void> {
  await importBackup(services, await stageArchive(services, bytes, name), createJobControl());
}

export function getEntry(entries: Unzipped, path: string): Uint8Array {
  const bytes = entries[path];
  if (!bytes) throw new Error(`The archive has no entry ${path}.`);
  return bytes;
}

export function readManifest(entries: Unzipped): Manifest {
  return JSON.parse(strFromU8(getEntry(entries, 'manifest.json'))) as Manifest;
}

/** Changes the entries and leaves the manifest as it is. */
export function editEntries(archive: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

/** Changes the entries or the manifest, then recomputes every hash. */
export function editAndRehash(
  archive: Uint8Array,
  edit: (entries: Unzipped, manifest: Manifest) => void,
): Uint8Array {
  return editEntries(archive, (entries) => {
    const manifest = readManifest(entries);
    edit(entries, manifest);
    for (const path of Object.keys(manifest.files)) {
      manifest.files[path] = hashBytes(getEntry(entries, path));
    }
    const manifestBytes = strToU8(JSON.stringify(manifest));
    entries['manifest.json'] = manifestBytes;
    entries['manifest.sha256'] = strToU8(`${hashBytes(manifestBytes)}  manifest.json\n`);
  });
}

/** Runs `sql` on the archive's database, then recomputes every hash. */
export function editDatabase(services: TestServices, archive: Uint8Array, sql: string): Uint8Array {
  return editAndRehash(archive, (entries) => {
    const connection = services.sqlite.openSnapshot(getEntry(entries, 'database.sqlite'));
    connection.executeQuery(sql);
    entries['database.sqlite'] = new Uint8Array(connection.serialize());
    connection.close();
  });
}
