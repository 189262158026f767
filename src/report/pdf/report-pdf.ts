import {
  degrees,
  ParseSpeeds,
  PDFDocument,
  rgb,
  StandardFonts,
  type Color,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { LIGHT_COLORS } from '@/ui/tokens/colors';

import type { PageLayout } from '../page-layout';
import { drawFittedPage } from './fit-page';

const FOOTER_DISCLAIMER =
  "Entered by the patient in Jadewell. It does not replace a doctor's diagnosis or treatment advice.";
const FOOTER_FONT_SIZE = 7.5;
const FOOTER_BASELINE = 27;
const FOOTER_RULE_HEIGHT = 40;
const LABEL_FONT_SIZE = 9;
const LABEL_HEIGHT = 18;

/** The empty password opens a PDF that is encrypted only to restrict editing. */
const LOAD_OPTIONS = { password: '', parseSpeed: ParseSpeeds.Fast, updateMetadata: false };

function parseHexColor(hex: string): Color {
  const readChannel = (offset: number): number => parseInt(hex.slice(offset, offset + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}

/** Assembles printed parts and attached PDFs into one document. All stamped text is ASCII. */
export class ReportPdf {
  private constructor(
    private readonly document: PDFDocument,
    private readonly font: PDFFont,
    private readonly layout: PageLayout,
  ) {}

  static async create(layout: PageLayout, createdAt: number): Promise<ReportPdf> {
    const document = await PDFDocument.create({ updateMetadata: false });
    document.setTitle('Clinic visit summary');
    document.setCreator('Jadewell');
    document.setLanguage('en');
    document.setCreationDate(new Date(createdAt));
    return new ReportPdf(document, await document.embedFont(StandardFonts.Helvetica), layout);
  }

  /** Adds the pages of a PDF that the printer made with this report's layout. */
  async addPrintedPages(bytes: Uint8Array, position: 'start' | 'end'): Promise<void> {
    const source = await PDFDocument.load(bytes, LOAD_OPTIONS);
    const pages = await this.copyPages(source, source.getPageIndices());
    const firstIndex = position === 'start' ? 0 : this.document.getPageCount();
    pages.forEach((page, index) => this.document.insertPage(firstIndex + index, page));
  }

  /**
   * Appends each page of an attached PDF below `label`, scaled to clear the footer. If the PDF is
   * corrupt or needs a password, it rejects and adds no page.
   */
  async appendAttachedPages(bytes: Uint8Array, label: string): Promise<void> {
    const { pageSize, margins } = this.layout;
    const area = {
      x: margins.left,
      y: margins.bottom,
      width: pageSize.width - margins.left - margins.right,
      height: pageSize.height - margins.top - margins.bottom - LABEL_HEIGHT,
    };
    // Fitted inside the source: a page that fails to embed would make every later save fail.
    const source = await PDFDocument.load(bytes, LOAD_OPTIONS);
    const sourcePages = [...source.getPages()];
    const hasContentFlags: boolean[] = [];
    for (const sourcePage of sourcePages) {
      const target = source.addPage([pageSize.width, pageSize.height]);
      target.setCropBox(0, 0, pageSize.width, pageSize.height);
      target.setRotation(degrees(0));
      hasContentFlags.push(await drawFittedPage(sourcePage, target, area));
    }

    const pages = await this.copyPages(source, source.getPageIndices().slice(sourcePages.length));
    pages.forEach((page, index) => {
      const blankNote = hasContentFlags[index] ? '' : ', blank in the original';
      this.document.addPage(page);
      page.drawText(`${label} (sheet ${index + 1} of ${pages.length}${blankNote})`, {
        x: margins.left,
        y: pageSize.height - margins.top - LABEL_FONT_SIZE,
        size: LABEL_FONT_SIZE,
        font: this.font,
        color: parseHexColor(LIGHT_COLORS.primary),
      });
    });
  }

  /** Stamps the disclaimer and the page number on every page, and returns the file's bytes. */
  finish(): Promise<Uint8Array> {
    const pages = this.document.getPages();
    pages.forEach((page, index) => this.stampFooter(page, `Page ${index + 1} of ${pages.length}`));
    // Object streams would be deflated in JavaScript, which is slow on Hermes.
    return this.document.save({ useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast });
  }

  private copyPages(source: PDFDocument, indices: number[]): Promise<PDFPage[]> {
    if (indices.length === 0) throw new Error('The PDF has no pages.');
    return this.document.copyPages(source, indices);
  }

  private stampFooter(page: PDFPage, pageLabel: string): void {
    const { left } = this.layout.margins;
    const right = page.getWidth() - this.layout.margins.right;
    const textOptions = {
      y: FOOTER_BASELINE,
      size: FOOTER_FONT_SIZE,
      color: parseHexColor(LIGHT_COLORS.textMuted),
    };
    page.drawLine({
      start: { x: left, y: FOOTER_RULE_HEIGHT },
      end: { x: right, y: FOOTER_RULE_HEIGHT },
      thickness: 0.5,
      color: parseHexColor(LIGHT_COLORS.skipped),
    });
    page.setFont(this.font);
    page.drawText(FOOTER_DISCLAIMER, { ...textOptions, x: left });
    page.drawText(pageLabel, {
      ...textOptions,
      x: right - this.font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE),
    });
  }
}
