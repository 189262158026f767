import { createTextSchema } from './entry-fields';
import type { Formatter } from './formatter';
import type { LocalDate } from './local-date';

export const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

export const ATTACHMENT_OWNER_TYPES = ['lab', 'imaging', 'none'] as const;
export type AttachmentOwnerType = (typeof ATTACHMENT_OWNER_TYPES)[number];

const MAX_CAPTION_LENGTH = 200;

export const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

export interface Attachment {
  id: string;
  /** A file name inside the attachment directory, whose absolute path changes on iOS. */
  fileUri: string;
  /** The file name of a small JPEG in the same directory. Null for a PDF. */
  thumbnailUri: string | null;
  mime: AttachmentMimeType;
  sizeBytes: number;
  /** In pixels. Null for a PDF. */
  width: number | null;
  height: number | null;
  /** The name of the picked file, for display only. */
  originalName: string | null;
  /** When the file was added, in epoch milliseconds. */
  takenAt: number;
  ownerType: AttachmentOwnerType;
  ownerId: string | null;
  caption: string | null;
}

/** A lab result or an imaging exam, as the target of an attachment's link. */
export interface LinkedEntry {
  type: Exclude<AttachmentOwnerType, 'none'>;
  id: string;
  date: LocalDate;
  /** `Lab result`, or the imaging type such as `Ultrasound`. */
  title: string;
  labName: string | null;
}

export type EntryReference = Pick<LinkedEntry, 'type' | 'id'>;

export interface DatedAttachment extends Attachment {
  /** The date of the linked entry. Without one, the date on which the file was added. */
  date: LocalDate;
  entry: LinkedEntry | null;
}

export function listAttachmentFileNames({
  fileUri,
  thumbnailUri,
}: Pick<Attachment, 'fileUri' | 'thumbnailUri'>): string[] {
  return thumbnailUri === null ? [fileUri] : [fileUri, thumbnailUri];
}

/** `Lab result · City Hospital`, `Ultrasound` */
export function formatEntryName({ title, labName }: LinkedEntry): string {
  return labName === null ? title : `${title} · ${labName}`;
}

/** `Photo` or `PDF` */
export function getAttachmentKind({ mime }: Attachment): string {
  return mime === 'application/pdf' ? 'PDF' : 'Photo';
}

/** The caption, else the file name of a PDF, else the kind. A photo's file name says nothing. */
export function getAttachmentTitle(attachment: Attachment): string {
  const fileName = attachment.mime === 'application/pdf' ? attachment.originalName : null;
  return attachment.caption ?? fileName ?? getAttachmentKind(attachment);
}

/** Returns `['2 photos', '1 PDF']`, without the kinds that are absent. */
export function formatAttachmentCounts(
  attachments: readonly Attachment[],
  { formatCount }: Formatter,
): string[] {
  const pdfCount = attachments.filter(({ mime }) => mime === 'application/pdf').length;
  const photoCount = attachments.length - pdfCount;
  return [
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
    ...(pdfCount > 0 ? [formatCount(pdfCount, 'PDF')] : []),
  ];
}
