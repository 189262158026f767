import type { ImagingExam, ImagingExamInput } from '@/models/imaging-exam';
import type { WithAttachments } from '@/models/record-views';
import { listEntryAttachments, unlinkEntryAttachments } from '@/storage/attachment-repository';
import {
  deleteImagingExamRow,
  findImagingExam,
  listImagingExams,
  upsertImagingExam,
} from '@/storage/imaging-repository';

import { addEntryAttachments, linkStagedAttachments } from './attachments';
import { commitWrite } from './changes';
import type { Services } from './services';

/** Returns the exams newest first. */
export function loadImagingExams(
  services: Services,
  limit?: number,
): WithAttachments<ImagingExam>[] {
  const database = services.getDatabase();
  return addEntryAttachments(database, listImagingExams(database, undefined, limit));
}

export function loadImagingExam(
  services: Services,
  id: string,
): WithAttachments<ImagingExam> | null {
  const database = services.getDatabase();
  const exam = findImagingExam(database, id);
  return exam ? { ...exam, attachments: listEntryAttachments(database, [id]) } : null;
}

/** Replaces the exam `existingId`, or adds one. Returns its id. */
export function saveImagingExam(
  services: Services,
  input: ImagingExamInput,
  { existingId, attachmentIds = [] }: { existingId?: string; attachmentIds?: string[] } = {},
): string {
  return commitWrite(services, 'records', (database) => {
    const id = existingId ?? services.crypto.createUuid();
    const createdAt = findImagingExam(database, id)?.createdAt ?? services.clock.getTime();
    upsertImagingExam(database, { ...input, id, createdAt });
    linkStagedAttachments(database, attachmentIds, { type: 'imaging', id });
    return id;
  });
}

/** Deletes the exam. Its attachments stay, unlinked. */
export function deleteImagingExam(services: Services, id: string): void {
  commitWrite(services, 'records', (database) => {
    unlinkEntryAttachments(database, id);
    deleteImagingExamRow(database, id);
  });
}
