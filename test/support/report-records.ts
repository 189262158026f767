import type { Attachment } from '@/models/attachment';
import type { ImagingExam } from '@/models/imaging-exam';
import type { LabResult, LabValue } from '@/models/lab-result';
import { getBaseUnit } from '@/models/markers';
import { getAttachmentUri } from '@/services/file-paths';
import type { Services } from '@/services/services';
import { insertAttachment } from '@/storage/attachment-repository';
import { upsertImagingExam } from '@/storage/imaging-repository';
import { upsertLabResult } from '@/storage/lab-repository';

const DEFAULT_DATE = '2026-12-14';

type ValueFields = Pick<LabValue, 'marker' | 'value'> & Partial<LabValue>;

/** Returns the result's id. */
export function storeLabResult(
  { crypto, getDatabase }: Services,
  values: ValueFields[],
  overrides: Partial<LabResult> = {},
): string {
  const id = crypto.createUuid();
  upsertLabResult(getDatabase(), {
    id,
    date: DEFAULT_DATE,
    labName: null,
    notes: null,
    createdAt: 0,
    values: values.map((fields) => ({
      id: crypto.createUuid(),
      labResultId: id,
      unit: getBaseUnit(fields.marker),
      belowDetection: false,
      comparator: null,
      enteredText: null,
      refLow: null,
      refHigh: null,
      ...fields,
    })),
    ...overrides,
  });
  return id;
}

/** Returns the exam's id. */
export function storeExam(
  { crypto, getDatabase }: Services,
  overrides: Partial<ImagingExam> = {},
): string {
  const id = crypto.createUuid();
  upsertImagingExam(getDatabase(), {
    id,
    date: DEFAULT_DATE,
    type: 'ultrasound',
    findings: 'No focal lesion.',
    stiffnessKpa: null,
    capDbm: null,
    createdAt: 0,
    ...overrides,
  });
  return id;
}

/** Stores an unlinked image that was added just now. If `bytes` is null, its file is missing. */
export function storeAttachment(
  { clock, crypto, files, getDatabase }: Services,
  bytes: Uint8Array | null,
  overrides: Partial<Attachment> = {},
): void {
  const id = crypto.createUuid();
  if (bytes) files.writeBytes(getAttachmentUri(files, id), bytes);
  insertAttachment(getDatabase(), {
    id,
    fileUri: id,
    thumbnailUri: null,
    mime: 'image/jpeg',
    sizeBytes: bytes?.length ?? 0,
    width: null,
    height: null,
    originalName: null,
    takenAt: clock.getTime(),
    ownerType: 'none',
    ownerId: null,
    caption: null,
    ...overrides,
  });
}
