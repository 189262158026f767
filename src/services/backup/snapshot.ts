import { getAttachmentPath, type BackupSummary, type Manifest } from '@/models/backup-format';
import { BACKUP_REFUSALS } from '@/models/backup-refusals';
import { UserError } from '@/models/user-error';
import type { SqlConnection } from '@/platform/sqlite';
import {
  countRecords,
  findOrphanTableName,
  listAttachmentFiles,
  passesIntegrityCheck,
} from '@/storage/backup-repository';
import { openDatabase, type Database } from '@/storage/database';
import { getSchemaVersion, SCHEMA_VERSION } from '@/storage/migrate';
import { countRecordRows, readRowPages, RECORD_TABLES } from '@/storage/record-tables';

import { JobCancelledError } from '../job';
import type { Services } from '../services';

/** The part of a job's progress bar that checking the rows takes. */
export const ROW_CHECK_PROGRESS = 0.25;

/** Awaited with the fraction of rows checked so far. It may throw a `JobCancelledError`. */
export type PageListener = (fraction: number) => Promise<void>;

interface SnapshotOptions {
  /** The version of the app that wrote the snapshot. */
  appVersion: string;
  onPage: PageListener;
}

/** Closes `connection` if it throws. */
function migrateSnapshot(connection: SqlConnection, appVersion: string): Database {
  try {
    const schemaVersion = getSchemaVersion(connection);
    if (schemaVersion > SCHEMA_VERSION) {
      throw new UserError(BACKUP_REFUSALS.newerVersion(appVersion));
    }
    // Migrating an empty file would turn it into a valid back-up of nothing.
    if (schemaVersion < 1 || !passesIntegrityCheck(connection)) {
      throw new UserError(BACKUP_REFUSALS.damagedDatabase);
    }
  } catch (error) {
    connection.close();
    throw error;
  }
  return openDatabase(connection);
}

async function assertValidRows(snapshot: Database, onPage: PageListener): Promise<void> {
  const orphanTableName = findOrphanTableName(snapshot);
  const totalRowCount = countRecordRows(snapshot);
  let checkedRowCount = 0;
  for (const table of RECORD_TABLES) {
    const refusal = new UserError(BACKUP_REFUSALS.invalidRecord(table.recordName));
    if (table.name === orphanTableName) throw refusal;
    for (const rows of readRowPages(snapshot, table)) {
      if (!rows.every(table.isValidRow)) throw refusal;
      checkedRowCount += rows.length;
      await onPage(checkedRowCount / totalRowCount);
    }
  }
}

/**
 * Opens a copy of `bytes` in memory, migrates it and checks every row. Throws a `UserError` to
 * refuse it. The caller closes the connection of the result.
 */
export async function openValidSnapshot(
  { sqlite, logger }: Services,
  bytes: Uint8Array,
  { appVersion, onPage }: SnapshotOptions,
): Promise<Database> {
  let snapshot: Database | undefined;
  try {
    snapshot = migrateSnapshot(sqlite.openSnapshot(bytes), appVersion);
    await assertValidRows(snapshot, onPage);
    return snapshot;
  } catch (error) {
    snapshot?.connection.close();
    if (error instanceof UserError || error instanceof JobCancelledError) throw error;
    logger.logError('openSnapshot', error);
    throw new UserError(BACKUP_REFUSALS.damagedDatabase);
  }
}

export function summarizeBackup(
  snapshot: Database,
  { exportedAt, missingFiles }: Pick<Manifest, 'exportedAt' | 'missingFiles'>,
): BackupSummary {
  const missingPaths = new Set(missingFiles);
  return {
    exportedAt: Date.parse(exportedAt),
    counts: countRecords(snapshot),
    missingAttachmentCount: listAttachmentFiles(snapshot).filter(({ fileUri }) =>
      missingPaths.has(getAttachmentPath(fileUri)),
    ).length,
  };
}
