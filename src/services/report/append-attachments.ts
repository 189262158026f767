import type { Formatter } from '@/models/formatter';
import type { ReportAttachment } from '@/models/report-data';
import { splitIntoChunks } from '@/models/split-into-chunks';
import type { JpegOptions } from '@/platform/image-processor';
import type { PageLayout } from '@/report/page-layout';
import type { ReportPdf } from '@/report/pdf/report-pdf';
import {
  formatStampLabel,
  renderImagesDocument,
  type EmbeddedImage,
} from '@/report/sections/attachments';

import { getAttachmentUri, removeIfExists } from '../file-paths';
import { reportProgress, type JobControl } from '../job';
import type { Services } from '../services';
import { printToBytes } from './print-queue';

/** Bounds the base64 that one HTML string holds, and the bitmaps that the web view decodes. */
export const IMAGE_BATCH_SIZE = 6;
const PRINT_JPEG_OPTIONS: JpegOptions = { maxSide: 1400, quality: 0.75 };

/** The state of one export. */
export interface ReportJob {
  services: Services;
  control: JobControl;
  formatter: Formatter;
  layout: PageLayout;
  pdf: ReportPdf;
}

/** Returns null if the file is missing or cannot be decoded. */
async function encodeImage(
  { files, imageProcessor, logger }: Services,
  attachment: ReportAttachment,
): Promise<EmbeddedImage | null> {
  const sourceUri = getAttachmentUri(files, attachment.fileUri);
  const image = await imageProcessor
    .encodeJpeg(sourceUri, PRINT_JPEG_OPTIONS)
    .catch((error: unknown) => logger.logError('encodeReportImage', error));
  if (!image) return null;
  try {
    const base64 = await files.readBase64(image.uri);
    return { attachment, base64, isLandscape: image.width > image.height };
  } finally {
    removeIfExists(files, image.uri);
  }
}

/** Returns false if the file is missing, is corrupt or needs a password. */
async function appendPdf(
  { services: { files, logger }, formatter, pdf }: ReportJob,
  attachment: ReportAttachment,
): Promise<boolean> {
  try {
    const bytes = await files.readBytes(getAttachmentUri(files, attachment.fileUri));
    await pdf.appendAttachedPages(bytes, formatStampLabel(attachment, formatter));
    return true;
  } catch (error) {
    logger.logError('appendReportPdf', error);
    return false;
  }
}

/**
 * Appends the images and then the PDFs, and returns those that could not be read. `getFraction`
 * maps an attachment's number to the progress of the export.
 */
export async function appendAttachments(
  job: ReportJob,
  attachments: ReportAttachment[],
  getFraction: (attachmentNumber: number) => number,
): Promise<ReportAttachment[]> {
  const { services, control, formatter, layout, pdf } = job;
  const unreadableAttachments: ReportAttachment[] = [];
  const reportStep = ({ number }: ReportAttachment): Promise<void> =>
    reportProgress(control, {
      label: `Adding attachment ${number} of ${attachments.length}`,
      fraction: getFraction(number),
    });

  const imageAttachments = attachments.filter(({ mime }) => mime === 'image/jpeg');
  for (const batch of splitIntoChunks(imageAttachments, IMAGE_BATCH_SIZE)) {
    const images: EmbeddedImage[] = [];
    for (const attachment of batch) {
      await reportStep(attachment);
      const image = await encodeImage(services, attachment);
      if (image) images.push(image);
      else unreadableAttachments.push(attachment);
    }
    if (images.length === 0) continue;
    const printJob = { ...layout, html: renderImagesDocument(images, formatter) };
    await pdf.addPrintedPages(await printToBytes(services, printJob, control.signal), 'end');
  }

  for (const attachment of attachments.filter(({ mime }) => mime === 'application/pdf')) {
    await reportStep(attachment);
    if (!(await appendPdf(job, attachment))) unreadableAttachments.push(attachment);
  }
  return unreadableAttachments;
}
