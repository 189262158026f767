import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const A4_SIZE: [number, number] = [595, 842];
const COLUMN_OFFSETS = [56, 250, 350, 450];
const HEADER_ROW = ['Test', 'Result', 'Unit', 'Reference'];

const PAGES = [
  {
    title: 'Liver function',
    rows: [
      ['ALT', '39', 'U/L', '0 - 41'],
      ['AST', '32', 'U/L', '0 - 40'],
      ['AFP', '3.8', 'ng/mL', ''],
    ],
  },
  { title: 'Virology', rows: [['HBV DNA', '63', 'IU/mL', '']] },
];

/** Returns a two-page lab report. Equal calls yield equal bytes. */
export async function createSamplePdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const regularFont = document.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
  for (const { title, rows } of PAGES) {
    const page = document.addPage(A4_SIZE);
    page.setFont(regularFont);
    page.drawText('Riverside Lab', { x: 56, y: 770, size: 24, font: boldFont });
    page.drawText(title, { x: 56, y: 745, size: 14 });
    page.drawRectangle({ x: 48, y: 680, width: 499, height: 30, color: rgb(0.87, 0.91, 0.95) });
    [HEADER_ROW, ...rows].forEach((cells, rowIndex) => {
      const font = rowIndex === 0 ? boldFont : regularFont;
      cells.forEach((cell, columnIndex) =>
        page.drawText(cell, {
          x: COLUMN_OFFSETS[columnIndex],
          y: 690 - rowIndex * 36,
          size: 13,
          font,
        }),
      );
    });
    page.drawText('Sample document with synthetic values', { x: 56, y: 56, size: 10 });
  }
  return document.save({ objectsPerTick: Infinity });
}
