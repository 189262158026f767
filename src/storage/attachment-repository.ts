import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import type { Attachment, DatedAttachment, LinkedEntry } from '@/models/attachment';
import { IMAGING_TYPE_LABELS } from '@/models/imaging-exam';
import { compareNewestFirst, type DateRange, type LocalDate } from '@/models/local-date';

import type { Database } from './database';
import { createRangeFilter } from './date-range-filter';
import { NO_LIMIT } from './query-options';
import { readRows } from './read-rows';
import { attachments, imagingExams, labResults } from './schema/records';

/** The row id breaks ties, so that pages picked together keep their order. */
const ADDED_ORDER = [attachments.takenAt, sql`rowid`];

/** Returns every lab result and imaging exam, or those with `ids`, newest first. */
export function listLinkableEntries(database: Database, ids?: string[]): LinkedEntry[] {
  const labEntries = database
    .select({ id: labResults.id, date: labResults.date, labName: labResults.labName })
    .from(labResults)
    .where(ids && inArray(labResults.id, ids))
    .orderBy(desc(labResults.date), desc(labResults.createdAt))
    .all()
    .map((row): LinkedEntry => ({ ...row, type: 'lab', title: 'Lab result' }));
  const imagingEntries = database
    .select({ id: imagingExams.id, date: imagingExams.date, imagingType: imagingExams.type })
    .from(imagingExams)
    .where(ids && inArray(imagingExams.id, ids))
    .orderBy(desc(imagingExams.date), desc(imagingExams.createdAt))
    .all()
    .map(({ imagingType, ...row }): LinkedEntry => ({
      ...row,
      type: 'imaging',
      title: IMAGING_TYPE_LABELS[imagingType],
      labName: null,
    }));
  return [...labEntries, ...imagingEntries].sort(compareNewestFirst);
}

/** The date of the linked entry, or else the local date on which the file was added. */
const attachmentDate = sql<LocalDate>`coalesce(
  (select ${labResults.date} from ${labResults} where ${labResults.id} = ${attachments.ownerId}),
  (select ${imagingExams.date} from ${imagingExams} where ${imagingExams.id} = ${attachments.ownerId}),
  date(${attachments.takenAt} / 1000, 'unixepoch', 'localtime')
)`;

function selectDatedAttachments(
  database: Database,
  filter: SQL | undefined,
  limit: number,
): DatedAttachment[] {
  const rows = database
    .select({ ...getTableColumns(attachments), date: attachmentDate })
    .from(attachments)
    .where(filter)
    .orderBy(desc(attachmentDate), ...ADDED_ORDER)
    .limit(limit)
    .all();
  const ownerIds = [...new Set(rows.flatMap(({ ownerId }) => ownerId ?? []))];
  const entries = listLinkableEntries(database, ownerIds);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return rows.map((row) => ({ ...row, entry: entriesById.get(row.ownerId ?? '') ?? null }));
}

/** Returns the attachments whose `date` is in `range`: newest date first, then in the order added. */
export function listAttachments(
  database: Database,
  range?: DateRange,
  limit = NO_LIMIT,
): DatedAttachment[] {
  return selectDatedAttachments(database, createRangeFilter(attachmentDate, range), limit);
}

export function findFirstAttachmentDate(database: Database): LocalDate | null {
  const row = database
    .select({ date: attachmentDate })
    .from(attachments)
    .orderBy(attachmentDate)
    .limit(1)
    .get();
  return row?.date ?? null;
}

export function findAttachment(database: Database, id: string): DatedAttachment | undefined {
  return selectDatedAttachments(database, eq(attachments.id, id), 1)[0];
}

/** Returns the attachments of the given entries in the order added. */
export function listEntryAttachments(database: Database, ownerIds: string[]): Attachment[] {
  const query = database
    .select()
    .from(attachments)
    .where(inArray(attachments.ownerId, ownerIds))
    .orderBy(...ADDED_ORDER);
  return readRows(attachments, query);
}

export function insertAttachment(database: Database, attachment: Attachment): void {
  database.insert(attachments).values(attachment).run();
}

export function updateAttachmentRow(
  database: Database,
  id: string,
  values: Partial<Attachment>,
): void {
  database.update(attachments).set(values).where(eq(attachments.id, id)).run();
}

export function unlinkEntryAttachments(database: Database, ownerId: string): void {
  database
    .update(attachments)
    .set({ ownerType: 'none', ownerId: null })
    .where(eq(attachments.ownerId, ownerId))
    .run();
}

export function deleteAttachmentRow(database: Database, id: string): void {
  database.delete(attachments).where(eq(attachments.id, id)).run();
}
