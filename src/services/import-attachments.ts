import type { Attachment, EntryReference } from '@/models/attachment';
import type { AttachmentSource, ImportReport } from '@/models/attachment-import';
import { getUserMessage } from '@/models/user-error';
import type { PickedFile } from '@/platform/media-picker';
import { insertAttachment } from '@/storage/attachment-repository';

import { createOwnerFields } from './attachments';
import { commitWrite } from './changes';
import { discardAttachmentFiles, discardFiles } from './file-cleanup';
import { reportProgress, type JobControl } from './job';
import type { Services } from './services';
import { storePickedFile } from './store-picked-file';

const STORAGE_FAILURE_MESSAGE = 'The file could not be stored. Check the phone’s free space.';

async function createAttachment(
  services: Services,
  { uri, name }: PickedFile,
  source: AttachmentSource,
  entry: EntryReference | null,
): Promise<Attachment> {
  const id = services.crypto.createUuid();
  return {
    id,
    ...(await storePickedFile(services, uri, id, source)),
    ...createOwnerFields(entry),
    originalName: name,
    takenAt: services.clock.getTime(),
    caption: null,
  };
}

/**
 * Stores each acceptable file, commits all rows together, and reports the refused files. If the job
 * is cancelled or the commit fails, no row and no file stays. The picked copies are always removed.
 */
export async function importAttachments(
  services: Services,
  pickedFiles: readonly PickedFile[],
  source: AttachmentSource,
  entry: EntryReference | null,
  control: JobControl,
): Promise<ImportReport> {
  const report: ImportReport = { attachments: [], failures: [] };
  try {
    for (const [index, file] of pickedFiles.entries()) {
      const label = `Adding file ${index + 1} of ${pickedFiles.length}`;
      await reportProgress(control, { label, fraction: index / pickedFiles.length });
      try {
        report.attachments.push(await createAttachment(services, file, source, entry));
      } catch (error) {
        services.logger.logError('importAttachment', error);
        const message = getUserMessage(error, STORAGE_FAILURE_MESSAGE);
        report.failures.push({ fileName: file.name, message });
      }
    }
    await reportProgress(control, { label: 'Saving', fraction: 1 });
    commitWrite(services, 'records', (database) => {
      for (const attachment of report.attachments) insertAttachment(database, attachment);
    });
    return report;
  } catch (error) {
    for (const attachment of report.attachments) discardAttachmentFiles(services, attachment);
    throw error;
  } finally {
    const pickedUris = pickedFiles.map(({ uri }) => uri);
    discardFiles(services, pickedUris);
  }
}
