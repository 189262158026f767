import { desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Attachment, DatedAttachment, LinkedEntry } from '@/models/attachment';
import { IMAGING_TYPE_LABELS } from '@/models/imaging-exam';
import { toLocalDate, type DateRange } from '@/models/local-date';

import type { Database } from './database';
import { attachments, imagingExams, labResults } from './schema/records';

function compareNewestFirst(first: { date: string }, second: { date: string }): number {
  return Number(first.date < second.date) - Number(first.date > second.date);
}

/** Returns every lab result and imaging exam, or the one with `id`, newest first. */
export function listLinkableEntries(database: Database, id?: string): LinkedEntry[] {
  const labEntries = database
    .select({ id: labResults.id, date: labResults.date, labName: labResults.labName })
    .from(labResults)
    .where(id === undefined ? undefined : eq(labResults.id, id))
    .orderBy(desc(labResults.date), desc(labResults.createdAt))
    .all()
    .map((row): LinkedEntry => ({ ...row, type: 'lab', title: 'Lab result' }));
  const imagingEntries = database
    .select({ id: imagingExams.id, date: imagingExams.date, imagingType: imagingExams.type })
    .from(imagingExams)
    .where(id === undefined ? undefined : eq(imagingExams.id, id))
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

/** The row id breaks ties, so that pages picked together keep their order. */
function selectAttachments(database: Database, filter?: SQL): Attachment[] {
  return database
    .select()
    .from(attachments)
    .where(filter)
    .orderBy(attachments.takenAt, sql`rowid`)
    .all();
}

function addEntry(attachment: Attachment, entry: LinkedEntry | null = null): DatedAttachment {
  return { ...attachment, entry, date: entry?.date ?? toLocalDate(attachment.takenAt) };
}

/** Returns the attachments whose `date` is in `range`: newest date first, then in the order added. */
export function listAttachments(database: Database, range?: DateRange): DatedAttachment[] {
  const entriesById = new Map(listLinkableEntries(database).map((entry) => [entry.id, entry]));
  return selectAttachments(database)
    .map((attachment) => addEntry(attachment, entriesById.get(attachment.ownerId ?? '')))
    .filter(({ date }) => !range || (date >= range.from && date <= range.to))
    .sort(compareNewestFirst);
}

export function findAttachment(database: Database, id: string): DatedAttachment | undefined {
  const [attachment] = selectAttachments(database, eq(attachments.id, id));
  if (!attachment) return undefined;
  return addEntry(attachment, listLinkableEntries(database, attachment.ownerId ?? '')[0]);
}

/** Returns the attachments of one entry in the order added. */
export function listEntryAttachments(database: Database, ownerId: string): Attachment[] {
  return selectAttachments(database, eq(attachments.ownerId, ownerId));
}

/** Returns the attachments of all entries of one type in the order added. */
export function listAttachmentsByOwnerType(
  database: Database,
  ownerType: LinkedEntry['type'],
): Attachment[] {
  return selectAttachments(database, eq(attachments.ownerType, ownerType));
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
