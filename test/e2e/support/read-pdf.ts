/** A run of text. Lengths are in points, and `y` is the baseline's height above the page's bottom. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** True if the text runs from left to right. */
  isUpright: boolean;
}

export interface PdfPage {
  width: number;
  height: number;
  items: PdfText[];
  /** The items in drawing order, with single spaces between words and lines. */
  text: string;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: bytes.slice(), verbosity: VerbosityLevel.ERRORS })
    .promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const runs = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const items = runs
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform: [xScale, ySkew, , , x, y], ...run }) => ({
        text: str,
        x,
        y,
        width: run.width,
        height: run.height,
        isUpright: xScale > 0 && Math.abs(ySkew) < 0.001,
      }));
    const text = runs.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push({ width, height, items, text: text.replace(/\s+/g, ' ') });
  }
  await document.destroy();
  return pages;
}

export function joinPageTexts(pages: PdfPage[]): string {
  return pages.map(({ text }) => text).join(' ');
}
