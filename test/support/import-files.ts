import type { Attachment, EntryReference } from '@/models/attachment';
import type { AttachmentSource, ImportReport } from '@/models/attachment-import';
import type { JobControl } from '@/services/job';
import { pickAttachments } from '@/services/pick-attachments';

import type { FileContent } from '../fakes/fake-media-picker';
import { buildPhoto } from './record-builders';
import type { TestServices } from './test-services';

interface ImportOptions {
  source?: AttachmentSource;
  entry?: EntryReference;
  control?: JobControl;
}

/** Picks and imports `contents` as the Add sheet does. */
export async function importFiles(
  services: TestServices,
  contents: FileContent[],
  { source = 'file', entry, control }: ImportOptions = {},
): Promise<ImportReport> {
  services.mediaPicker.queueFiles(...contents);
  const outcome = await pickAttachments(
    services,
    source,
    entry ? { kind: 'entry', entry } : { kind: 'documents' },
    control ?? { signal: new AbortController().signal, onProgress: () => undefined },
  );
  if (outcome.status !== 'imported') throw new Error(`The pick ended as ${outcome.status}.`);
  return outcome.report;
}

export async function importPhoto(
  services: TestServices,
  entry?: EntryReference,
): Promise<Attachment> {
  const { attachments } = await importFiles(services, [buildPhoto()], { entry });
  return attachments[0] as Attachment;
}
