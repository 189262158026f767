import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Attachment, DatedAttachment, LinkedEntry } from '@/models/attachment';
import { IMAGING_TYPE_LABELS } from '@/models/imaging-exam';
import { toLocalDate, type DateRange, type LocalDate } from '@/models/local-date';

import type { Database } from './database';
import { createRangeFilter } from './date-range-filter';
import { NO_LIMIT } from './query-options';
import { readRows } from './read-rows';
import { attachments, imagingExams, labResults } from './schema/records';

/** The row id breaks ties, so that pages picked together keep their order. */
const ADDED_ORDER = [attachments.takenAt, sql`rowid`];

function compareNewestFirst(first: { date: string }, second: { date: string }): number {
  return Number(first.date < second.date) - Number(first.date > second.date);
}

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

function selectAttachments(database: Database, filter?: SQL): Attachment[] {
  const query = database
    .select()
    .from(attachments)
    .where(filter)
    .orderBy(...ADDED_ORDER);
  return readRows(attachments, query);
}

function addEntry(attachment: Attachment, entry: LinkedEntry | null = null): DatedAttachment {
  return { ...attachment, entry, date: entry?.date ?? toLocalDate(attachment.takenAt) };
}

/** The date of the linked entry, or else the local date on which the file was added. */
const attachmentDate = sql<LocalDate>`coalesce(
  (select ${labResults.date} from ${labResults} where ${labResults.id} = ${attachments.ownerId}),
  (select ${imagingExams.date} from ${imagingExams} where ${imagingExams.id} = ${attachments.ownerId}),
  date(${attachments.takenAt} / 1000, 'unixepoch', 'localtime')
)`;

/** Returns the attachments whose `date` is in `range`: newest date first, then in the order added. */
export function listAttachments(
  database: Database,
  range?: DateRange,
  limit = NO_LIMIT,
): DatedAttachment[] {
  const query = database
    .select()
    .from(attachments)
    .where(createRangeFilter(attachmentDate, range))
    .orderBy(desc(attachmentDate), ...ADDED_ORDER)
    .limit(limit);
  const rows = readRows(attachments, query);
  const ownerIds = [...new Set(rows.flatMap(({ ownerId }) => ownerId ?? []))];
  const entries = listLinkableEntries(database, ownerIds);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return rows.map((attachment) => addEntry(attachment, entriesById.get(attachment.ownerId ?? '')));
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
  const [attachment] = selectAttachments(database, eq(attachments.id, id));
  if (!attachment) return undefined;
  return addEntry(attachment, listLinkableEntries(database, [attachment.ownerId ?? ''])[0]);
}

/** Returns the attachments of the given entries in the order added. */
export function listEntryAttachments(database: Database, ownerIds: string[]): Attachment[] {
  return selectAttachments(database, inArray(attachments.ownerId, ownerIds));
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
