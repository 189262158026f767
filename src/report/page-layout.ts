import type { PrintJob } from '@/platform/printer';

/** All lengths are in PDF points. */
export type PageLayout = Omit<PrintJob, 'html'>;

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The bottom margin holds the stamped footer. */
const MARGINS = { top: 36, right: 38, bottom: 52, left: 38 };

export function getPageLayout(regionCode: string | null): PageLayout {
  const usesLetter = regionCode !== null && LETTER_REGION_CODES.includes(regionCode);
  return { pageSize: usesLetter ? LETTER_SIZE : A4_SIZE, margins: MARGINS };
}
