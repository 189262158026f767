import { count, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { listAttachmentFileNames, type Attachment } from '@/models/attachment';
import type { RecordCounts } from '@/models/record-counts';
import type { SqlConnection } from '@/platform/sqlite';

import type { Database } from './database';
import { handledResponses, metadata } from './schema/bookkeeping';
import { checkups } from './schema/checkups';
import { doses } from './schema/doses';
import { medicines } from './schema/medicines';
import { attachments, imagingExams, labResults } from './schema/records';

export function countRecords(database: Database): RecordCounts {
  const countRows = (table: SQLiteTable, condition?: SQL): number =>
    database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
  return {
    medicines: countRows(medicines, isNull(medicines.deletedAt)),
    doses: countRows(doses, ne(doses.state, 'pending')),
    labResults: countRows(labResults),
    imagingExams: countRows(imagingExams),
    attachments: countRows(attachments),
    checkups: countRows(checkups),
  };
}

export function listAttachmentFiles(
  database: Database,
): Pick<Attachment, 'id' | 'fileUri' | 'thumbnailUri'>[] {
  const { id, fileUri, thumbnailUri } = attachments;
  return database.select({ id, fileUri, thumbnailUri }).from(attachments).all();
}

/** Returns the name of every file in the attachment directory that a row references. */
export function listReferencedFileNames(database: Database): Set<string> {
  return new Set(listAttachmentFiles(database).flatMap(listAttachmentFileNames));
}

export function renameAttachmentFiles(
  database: Database,
  getNewName: (fileName: string) => string,
): void {
  for (const { id, fileUri, thumbnailUri } of listAttachmentFiles(database)) {
    database
      .update(attachments)
      .set({ fileUri: getNewName(fileUri), thumbnailUri: thumbnailUri && getNewName(thumbnailUri) })
      .where(eq(attachments.id, id))
      .run();
  }
}

export function deleteBookkeeping(database: Database): void {
  database.delete(handledResponses).run();
  database.delete(metadata).run();
}

export function passesIntegrityCheck(connection: SqlConnection): boolean {
  return connection.executeQuery('PRAGMA integrity_check(1)').rows[0]?.[0] === 'ok';
}

/** Returns the name of a table that has a row without its parent row, or null if none has. */
export function findOrphanTableName({ connection }: Database): string | null {
  const tableName = connection.executeQuery('PRAGMA foreign_key_check').rows[0]?.[0];
  return typeof tableName === 'string' ? tableName : null;
}

/** Removes deleted content from the database file and its write-ahead log. */
export function compactDatabase({ connection }: Database): void {
  connection.executeQuery('VACUUM');
  const isBusy = connection.executeQuery('PRAGMA wal_checkpoint(TRUNCATE)').rows[0]?.[0] === 1;
  if (isBusy) throw new Error('wal_checkpoint(TRUNCATE) was blocked by another connection.');
}
