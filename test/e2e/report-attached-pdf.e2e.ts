import assert from 'node:assert/strict';
import { test } from 'node:test';

import { degrees, PDFDocument, PDFName, PDFNumber, type PDFPage } from '@cantoo/pdf-lib';

import { getPageLayout } from '@/report/page-layout';
import { ReportPdf } from '@/report/pdf/report-pdf';

import { joinPageTexts, readPdfPages, type PdfPage } from './support/read-pdf';
import { assertCleanLayout, assertFooters } from './support/report-assertions';

/** Returns the pages of a report that holds only the PDF that `drawSource` fills. */
async function appendAndRead(drawSource: (page: PDFPage) => void): Promise<PdfPage[]> {
  const source = await PDFDocument.create();
  drawSource(source.addPage([400, 600]));
  const report = await ReportPdf.create(getPageLayout('GB'), 0);
  await report.appendAttachedPages(await source.save(), 'Attachment 1');
  return readPdfPages(await report.finish());
}

test('text on the bottom edge of an attached page clears the footer', async () => {
  const pages = await appendAndRead((page) => page.drawText('Bottom edge', { x: 1, y: 1 }));
  assert.match(joinPageTexts(pages), /Bottom edge/);
  assertCleanLayout(pages);
  assertFooters(pages);
});

// (x, y) is the point that a viewer shows 30 points from the top and the left edge.
for (const [angle, x, y] of [
  [0, 30, 570],
  [90, 30, 30],
  [180, 370, 30],
  [270, 370, 570],
  [-90, 370, 570],
] as const) {
  test(`a page rotated by ${angle} degrees is appended as a viewer shows it`, async () => {
    const [page] = await appendAndRead((source) => {
      source.setRotation(degrees(angle));
      source.drawText('Corner', { x, y, size: 10, rotate: degrees(angle) });
    });
    const item = page?.items.find(({ text }) => text === 'Corner');
    assert.ok(item?.isUpright);
    assert.ok(
      item.x > 38 && item.x < 100 && item.y > 740 && item.y < 788,
      `At ${item.x}, ${item.y}.`,
    );
  });
}

test('a rotation that pages inherit does not rotate the report page', async () => {
  const [page] = await appendAndRead((source) => {
    source.doc.catalog.Pages().set(PDFName.of('Rotate'), PDFNumber.of(90));
    source.drawText('ALT 44', { x: 30, y: 30, rotate: degrees(90) });
  });
  assert.deepEqual([page?.width, page?.height], [595, 842]);
});

test('the crop box of a page is scaled to the full width', async () => {
  const [page] = await appendAndRead((source) => {
    source.setCropBox(200, 300, 100, 100);
    source.drawText('Cropped', { x: 200, y: 380, size: 10 });
  });
  const item = page?.items.find(({ text }) => text === 'Cropped');
  assert.deepEqual(
    [item?.x, item?.height].map((length) => Math.round(length ?? 0)),
    [38, 52],
  );
});

test('a page without content is kept and labelled as blank', async () => {
  const pages = await appendAndRead((source) =>
    source.doc.addPage().drawText('Second', { x: 50, y: 50 }),
  );
  assert.match(pages[0]?.text ?? '', /sheet 1 of 2, blank in the original/);
  assert.match(pages[1]?.text ?? '', /Second/);
});

test('the value of a filled-in form field is kept', async () => {
  const pages = await appendAndRead((source) => {
    const field = source.doc.getForm().createTextField('alt');
    field.setText('ALT 44');
    field.addToPage(source, { x: 50, y: 500, width: 100, height: 20 });
  });
  const item = pages[0]?.items.find(({ text }) => text === 'ALT 44');
  assert.ok(item && item.y > 660 && item.y < 690, `At height ${item?.y}.`);
});

test('a PDF that is encrypted only against editing is appended', async () => {
  const pages = await appendAndRead((source) => {
    source.drawText('ALT 44', { x: 50, y: 500 });
    source.doc.encrypt({ ownerPassword: 'owner', permissions: { modifying: false } });
  });
  assert.match(joinPageTexts(pages), /ALT 44/);
});
