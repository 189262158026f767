import type { Attachment, DatedAttachment, EntryReference, LinkedEntry } from '@/models/attachment';
import { trimToNull } from '@/models/entry-fields';
import { groupBy } from '@/models/group-by';
import type { DocumentDetail, WithAttachments } from '@/models/record-views';
import {
  deleteAttachmentRow,
  findAttachment,
  listAttachments,
  listEntryAttachments,
  listLinkableEntries,
  updateAttachmentRow,
} from '@/storage/attachment-repository';
import type { Database } from '@/storage/database';

import { commitWrite } from './changes';
import { discardAttachmentFiles } from './file-cleanup';
import type { Services } from './services';

export function createOwnerFields(
  entry: EntryReference | null,
): Pick<Attachment, 'ownerType' | 'ownerId'> {
  return { ownerType: entry?.type ?? 'none', ownerId: entry?.id ?? null };
}

/** Returns `entries`, each with its attachments. */
export function addEntryAttachments<Entry extends { id: string }>(
  database: Database,
  entries: Entry[],
): WithAttachments<Entry>[] {
  const entryIds = entries.map(({ id }) => id);
  const groups = groupBy(listEntryAttachments(database, entryIds), ({ ownerId }) => ownerId);
  return entries.map((entry) => ({ ...entry, attachments: groups.get(entry.id) ?? [] }));
}

export function loadDocuments(services: Services, limit?: number): DatedAttachment[] {
  return listAttachments(services.getDatabase(), undefined, limit);
}

export function loadDocument(services: Services, id: string): DocumentDetail | null {
  const database = services.getDatabase();
  const document = findAttachment(database, id);
  if (!document) return null;
  const siblings = document.entry
    ? listEntryAttachments(database, [document.entry.id])
    : [document];
  return { document, siblingIds: siblings.map((sibling) => sibling.id) };
}

export function loadLinkableEntries(services: Services): LinkedEntry[] {
  return listLinkableEntries(services.getDatabase());
}

export function linkAttachment(services: Services, id: string, entry: EntryReference | null): void {
  commitWrite(services, 'records', (database) =>
    updateAttachmentRow(database, id, createOwnerFields(entry)),
  );
}

export function setAttachmentCaption(services: Services, id: string, caption: string): void {
  commitWrite(services, 'records', (database) =>
    updateAttachmentRow(database, id, { caption: trimToNull(caption) }),
  );
}

/** Deletes the row first, so that no failure leaves a row without its file. */
export function deleteAttachment(services: Services, attachment: Attachment): void {
  commitWrite(services, 'records', (database) => deleteAttachmentRow(database, attachment.id));
  discardAttachmentFiles(services, attachment);
}

/**
 * A staged attachment was added in the form of an entry that is not saved yet. It is stored
 * unlinked, so it survives a kill. Returns those of `ids` that were not deleted or linked since.
 */
function listStagedAttachments(database: Database, ids: readonly string[]): Attachment[] {
  return ids
    .flatMap((id) => findAttachment(database, id) ?? [])
    .filter(({ ownerId }) => ownerId === null);
}

export function loadStagedAttachments(services: Services, ids: readonly string[]): Attachment[] {
  return listStagedAttachments(services.getDatabase(), ids);
}

export function linkStagedAttachments(
  database: Database,
  ids: readonly string[],
  entry: EntryReference,
): void {
  for (const { id } of listStagedAttachments(database, ids)) {
    updateAttachmentRow(database, id, createOwnerFields(entry));
  }
}
