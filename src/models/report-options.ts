import type { DateRange } from './local-date';

export const REPORT_SECTIONS = [
  'medicines',
  'adherence',
  'labs',
  'charts',
  'imaging',
  'attachments',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export interface ReportOptions {
  range: DateRange;
  sections: readonly ReportSection[];
}

/** The finished PDF is assembled in memory, so these two limits bound the memory of an export. */
export const MAX_REPORT_IMAGE_COUNT = 100;
const MAX_REPORT_PDF_MEGABYTES = 50;

export const DEFAULT_REPORT_MONTH_COUNT = 6;

export interface AttachmentTotals {
  imageCount: number;
  pdfCount: number;
  pdfSizeBytes: number;
}

function getRangeError({ from, to }: DateRange): string | null {
  return from > to ? 'The From date is after the To date. Change one of them.' : null;
}

function getAttachmentError({ imageCount, pdfSizeBytes }: AttachmentTotals): string | null {
  const remedy = 'Choose a shorter period, or turn off Attached images.';
  if (imageCount > MAX_REPORT_IMAGE_COUNT) {
    return `A report holds up to ${MAX_REPORT_IMAGE_COUNT} images, and this period has ${imageCount}. ${remedy}`;
  }
  if (pdfSizeBytes > MAX_REPORT_PDF_MEGABYTES * 1024 * 1024) {
    return `A report holds up to ${MAX_REPORT_PDF_MEGABYTES} MB of attached PDFs, and this period has more. ${remedy}`;
  }
  return null;
}

/** Returns why no report can be generated, in the user's words. `totals` covers the range. */
export function getOptionsError(
  { range, sections }: ReportOptions,
  totals: AttachmentTotals,
): string | null {
  if (sections.length === 0) return 'Turn on at least one section.';
  return (
    getRangeError(range) ?? (sections.includes('attachments') ? getAttachmentError(totals) : null)
  );
}
