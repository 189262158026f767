import type { Attachment } from '@/models/attachment';
import { addDaysToDate, toInstant, type LocalDate } from '@/models/local-date';
import type { FileStore } from '@/platform/file-store';
import { getAttachmentUri } from '@/services/file-paths';

import { getSampleId } from './sample-id';
import type { SampleImage, SampleImageSource } from './sample-images';
import { createSamplePdf } from './sample-pdf';
import type { SampleAttachment } from './scenario';

const IMAGE_MAX_SIDE = 1600;
const THUMBNAIL_MAX_SIDE = 400;

type Content = { pdfBytes: Uint8Array } | { image: SampleImage; thumbnail: SampleImage };
type FileFields = Omit<Attachment, 'id' | 'takenAt' | 'ownerType' | 'ownerId' | 'caption'>;

async function createContent(
  kind: SampleAttachment['content'],
  getImage: SampleImageSource,
): Promise<Content> {
  if (kind === 'pdf') return { pdfBytes: await createSamplePdf() };
  return {
    image: await getImage(kind, IMAGE_MAX_SIDE),
    thumbnail: await getImage(kind, THUMBNAIL_MAX_SIDE),
  };
}

function writeContent(files: FileStore, id: string, content: Content): FileFields {
  function writeFile(fileName: string, bytes: Uint8Array): string {
    files.writeBytes(getAttachmentUri(files, fileName), bytes);
    return fileName;
  }
  if ('pdfBytes' in content) {
    return {
      fileUri: writeFile(`${id}.pdf`, content.pdfBytes),
      thumbnailUri: null,
      mime: 'application/pdf',
      sizeBytes: content.pdfBytes.length,
      width: null,
      height: null,
      originalName: 'lab-report.pdf',
    };
  }
  const { bytes, width, height } = content.image;
  return {
    fileUri: writeFile(`${id}.jpg`, bytes),
    thumbnailUri: writeFile(`${id}-thumbnail.jpg`, content.thumbnail.bytes),
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    width,
    height,
    originalName: null,
  };
}

/** Writes the files of `samples` and returns their rows. Each kind of content is created once. */
export async function writeAttachments(
  files: FileStore,
  samples: SampleAttachment[],
  today: LocalDate,
  getImage: SampleImageSource,
): Promise<Attachment[]> {
  const contents: Partial<Record<SampleAttachment['content'], Content>> = {};
  const rows: Attachment[] = [];
  for (const { daysAgo, content: kind, owner, caption } of samples) {
    const id = getSampleId('attachment', rows.length);
    const content = (contents[kind] ??= await createContent(kind, getImage));
    rows.push({
      id,
      ...writeContent(files, id, content),
      takenAt: toInstant(addDaysToDate(today, -daysAgo), '17:30'),
      ownerType: owner?.type ?? 'none',
      ownerId: owner ? getSampleId(owner.type, owner.index) : null,
      caption: caption ?? null,
    });
  }
  return rows;
}
