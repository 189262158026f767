import type { EntryReference } from '@/models/attachment';
import {
  importTargetSchema,
  type AttachmentSource,
  type ImportReport,
  type ImportTarget,
} from '@/models/attachment-import';
import type { PickResult } from '@/platform/media-picker';

import { deleteAttachment, loadStagedAttachments } from './attachments';
import { importAttachments } from './import-attachments';
import type { JobControl } from './job';
import type { Services } from './services';

/** Holds the `ImportTarget` while a picker is open, since Android may end the app behind it. */
const OPEN_PICK_KEY = 'openPickTarget';

const PICKER_METHODS = {
  camera: 'takePhoto',
  library: 'pickPhotos',
  file: 'pickDocuments',
} as const satisfies Record<AttachmentSource, string>;

export type PickOutcome =
  { status: 'imported'; report: ImportReport } | { status: 'cancelled' } | { status: 'denied' };

function getTargetEntry(target: ImportTarget): EntryReference | null {
  return target.kind === 'entry' ? target.entry : null;
}

async function openPicker(
  { keyValueStore, mediaPicker }: Services,
  source: AttachmentSource,
  target: ImportTarget,
): Promise<PickResult> {
  await keyValueStore.setItem(OPEN_PICK_KEY, JSON.stringify(target));
  try {
    return await mediaPicker[PICKER_METHODS[source]]();
  } finally {
    await keyValueStore.removeItem(OPEN_PICK_KEY);
  }
}

export async function pickAttachments(
  services: Services,
  source: AttachmentSource,
  target: ImportTarget,
  control: JobControl,
): Promise<PickOutcome> {
  const result = await openPicker(services, source, target);
  if (result.status !== 'picked') return result;
  const entry = getTargetEntry(target);
  const report = await importAttachments(services, result.files, source, entry, control);
  return { status: 'imported', report };
}

/** Finishes, once, a pick during which Android ended the app. Returns null if there was none. */
export async function recoverInterruptedPick(
  services: Services,
): Promise<{ target: ImportTarget; report: ImportReport } | null> {
  const targetJson = await services.keyValueStore.getItem(OPEN_PICK_KEY);
  if (targetJson === null) return null;
  await services.keyValueStore.removeItem(OPEN_PICK_KEY);
  const target = importTargetSchema.parse(JSON.parse(targetJson));
  const photos = await services.mediaPicker.takePendingPhotos();
  const control = { signal: new AbortController().signal, onProgress: () => undefined };
  // A pending result does not name its picker, so each photo counts as the camera's only copy.
  const report = await importAttachments(
    services,
    photos,
    'camera',
    getTargetEntry(target),
    control,
  );
  return { target, report };
}

/**
 * Deletes the staged attachments of a form that has closed. They are kept while a picker is open:
 * the form then closed because Android destroyed the activity, and it will be restored.
 */
export async function discardStagedAttachments(
  services: Services,
  ids: readonly string[],
): Promise<void> {
  if ((await services.keyValueStore.getItem(OPEN_PICK_KEY)) !== null) return;
  for (const attachment of loadStagedAttachments(services, ids)) {
    deleteAttachment(services, attachment);
  }
}
