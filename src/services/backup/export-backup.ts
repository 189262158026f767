import { strToU8 } from 'fflate';

import {
  assertWithinLimits,
  BACKUP_FORMAT_VERSION,
  DATABASE_PATH,
  formatManifestChecksum,
  getAttachmentPath,
  getBackupFileName,
  MANIFEST_CHECKSUM_PATH,
  MANIFEST_PATH,
  SETTINGS_PATH,
  type BackupSummary,
  type ExportedBackup,
  type Manifest,
} from '@/models/backup-format';
import { UserError } from '@/models/user-error';
import { listReferencedFileNames } from '@/storage/backup-repository';

import { discardFiles } from '../file-cleanup';
import { getAttachmentUri, getExportDirectory } from '../file-paths';
import { reportProgress, type JobControl } from '../job';
import type { Services } from '../services';
import { updateSettings } from '../settings';
import {
  openValidSnapshot,
  ROW_CHECK_PROGRESS,
  summarizeBackup,
  type PageListener,
} from './snapshot';
import { createZipWriter } from './zip-writer';

const INVALID_DATA_MESSAGE =
  'A record on this phone is damaged, so a new back-up could not be imported. Keep your earlier back-ups.';
/** Every SHA-256 has this length, so a manifest of these has the size of the final one. */
const PLACEHOLDER_HASH = '0'.repeat(64);

interface EntrySource {
  path: string;
  /** The progress label while the entry is written. */
  label: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

interface ExportPlan {
  sources: EntrySource[];
  /** Its `files` hold placeholder hashes. */
  manifest: Manifest;
  databaseBytes: Uint8Array;
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(`${JSON.stringify(value, null, 2)}\n`);
}

function createMemorySource(path: string, bytes: Uint8Array): EntrySource {
  return {
    path,
    label: 'Adding your records',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  };
}

/** Synchronous, so that no write comes between the snapshot, the settings and the file list. */
function planExport(services: Services, exportedAt: number): ExportPlan {
  const { device, files, settingsStore } = services;
  const database = services.getDatabase();
  const databaseBytes = database.connection.serialize();
  const settings = { ...settingsStore.getState(), lastBackupAt: exportedAt };
  const sources = [
    createMemorySource(SETTINGS_PATH, encodeJson(settings)),
    createMemorySource(DATABASE_PATH, databaseBytes),
  ];
  const missingFiles: string[] = [];
  for (const fileName of listReferencedFileNames(database)) {
    const path = getAttachmentPath(fileName);
    const uri = getAttachmentUri(files, fileName);
    if (files.exists(uri)) {
      const readBytes = (): Promise<Uint8Array> => files.readBytes(uri);
      sources.push({
        path,
        label: 'Adding your documents',
        sizeBytes: files.getSize(uri),
        readBytes,
      });
    } else {
      missingFiles.push(path);
    }
  }
  const manifest: Manifest = {
    application: 'Jadewell',
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion: device.appVersion,
    exportedAt: new Date(exportedAt).toISOString(),
    files: Object.fromEntries(sources.map(({ path }) => [path, PLACEHOLDER_HASH])),
    missingFiles,
  };
  return { sources, manifest, databaseBytes };
}

/** Applies the checks of an import, so that no archive is written that an import would refuse. */
async function checkPlan(
  services: Services,
  { sources, manifest, databaseBytes }: ExportPlan,
  onPage: PageListener,
): Promise<BackupSummary> {
  assertWithinLimits([
    ...sources.map(({ sizeBytes }) => sizeBytes),
    encodeJson(manifest).length,
    formatManifestChecksum(PLACEHOLDER_HASH).length,
  ]);
  const options = { appVersion: manifest.appVersion, onPage };
  const snapshot = await openValidSnapshot(services, databaseBytes, options).catch(
    (error: unknown) => {
      throw error instanceof UserError ? new UserError(INVALID_DATA_MESSAGE) : error;
    },
  );
  try {
    return summarizeBackup(snapshot, manifest);
  } finally {
    snapshot.connection.close();
  }
}

async function writeArchive(
  { crypto, files }: Services,
  uri: string,
  { sources, manifest }: ExportPlan,
  control: JobControl,
): Promise<void> {
  const totalBytes = sources.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  let writtenBytes = 0;
  const file = files.openWriter(uri);
  try {
    const zip = createZipWriter(file, Date.parse(manifest.exportedAt));
    const addEntry = (path: string, bytes: Uint8Array, label: string): Promise<void> =>
      zip.addEntry(path, bytes, (byteCount) => {
        writtenBytes += byteCount;
        const fraction =
          ROW_CHECK_PROGRESS + ((1 - ROW_CHECK_PROGRESS) * writtenBytes) / totalBytes;
        return reportProgress(control, { label, fraction: Math.min(1, fraction) });
      });

    const hashes: Manifest['files'] = {};
    for (const { path, label, readBytes } of sources) {
      const bytes = await readBytes();
      hashes[path] = await crypto.hashSha256(bytes);
      await addEntry(path, bytes, label);
    }
    const manifestBytes = encodeJson({ ...manifest, files: hashes });
    const checksum = formatManifestChecksum(await crypto.hashSha256(manifestBytes));
    await addEntry(MANIFEST_PATH, manifestBytes, 'Finishing');
    await addEntry(MANIFEST_CHECKSUM_PATH, strToU8(checksum), 'Finishing');
    zip.finish();
  } finally {
    file.close();
  }
}

/** Writes an archive to the export directory. After a failure or a cancellation, none is left. */
export async function exportBackup(
  services: Services,
  control: JobControl,
): Promise<ExportedBackup> {
  const { clock, crypto, files } = services;
  const reportChecking: PageListener = (fraction) =>
    reportProgress(control, {
      label: 'Checking your records',
      fraction: ROW_CHECK_PROGRESS * fraction,
    });
  await reportChecking(0);
  const plan = await services.runExclusive(async () => planExport(services, clock.getTime()));
  const summary = await checkPlan(services, plan, reportChecking);

  // Another app may still be reading an earlier archive of the same name.
  const directory = `${getExportDirectory(files)}/${crypto.createUuid()}`;
  const fileName = getBackupFileName(summary.exportedAt);
  const uri = `${directory}/${fileName}`;
  try {
    files.createDirectory(directory);
    await writeArchive(services, uri, plan, control);
    return { ...summary, uri, fileName, sizeBytes: files.getSize(uri) };
  } catch (error) {
    discardFiles(services, [directory]);
    throw error;
  }
}

/** Opens the share sheet, then records the export. The OS does not say whether the file was saved. */
export async function shareBackup(services: Services, backup: ExportedBackup): Promise<void> {
  await services.sharer.shareFile(backup.uri, 'application/zip');
  await updateSettings(services, { lastBackupAt: backup.exportedAt }).catch((error: unknown) =>
    services.logger.logError('recordBackupTime', error),
  );
}
