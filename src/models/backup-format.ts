import { z } from 'zod';

import { BACKUP_REFUSALS } from './backup-refusals';
import { toLocalDate } from './local-date';
import type { RecordCounts } from './record-counts';
import { UserError } from './user-error';

/** The layout of the archive. The database inside it has its own schema version. */
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const MANIFEST_CHECKSUM_PATH = 'manifest.sha256';
export const SETTINGS_PATH = 'settings.json';
export const DATABASE_PATH = 'database.sqlite';

/** Decimal, so that an archive with its headers stays below the 2^32 bytes that need ZIP64. */
const MAX_TOTAL_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 20_000;
/** Each entry is hashed in memory. */
export const MAX_ENTRY_BYTES = 256_000_000;

/** The fields that every format version has. */
export const manifestHeaderSchema = z.object({
  application: z.literal('Jadewell'),
  formatVersion: z.number().int().min(1),
  appVersion: z.string().max(40),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: z.string().datetime(),
  /** The SHA-256 of each entry but the manifest and its checksum, by path. */
  files: z.record(z.string()),
  /** Paths that the database references, whose files were already absent at the export. */
  missingFiles: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface BackupSummary {
  exportedAt: number;
  counts: RecordCounts;
  /** The number of attachments that have a row but no file. */
  missingAttachmentCount: number;
}

export interface ExportedBackup extends BackupSummary {
  uri: string;
  fileName: string;
  sizeBytes: number;
}

export function getBackupFileName(exportedAt: number): string {
  return `Jadewell-backup-${toLocalDate(exportedAt)}.zip`;
}

export function getAttachmentPath(fileName: string): string {
  return `attachments/${fileName}`;
}

/** Returns the content of the manifest's checksum file, in the format of `sha256sum`. */
export function formatManifestChecksum(sha256: string): string {
  return `${sha256}  ${MANIFEST_PATH}\n`;
}

/** Throws a `UserError` unless entries of these uncompressed sizes fit into one archive. */
export function assertWithinLimits(entrySizes: readonly number[]): void {
  if (entrySizes.length > MAX_ENTRY_COUNT) throw new UserError(BACKUP_REFUSALS.tooManyEntries);
  if (entrySizes.reduce((total, size) => total + size, 0) > MAX_TOTAL_BYTES) {
    throw new UserError(BACKUP_REFUSALS.tooLarge);
  }
  if (entrySizes.some((size) => size > MAX_ENTRY_BYTES)) {
    throw new UserError(BACKUP_REFUSALS.entryTooLarge);
  }
}
