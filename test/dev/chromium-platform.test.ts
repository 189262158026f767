import { PDFDocument } from '@cantoo/pdf-lib';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/server/chromium';
import {
  createChromiumImageProcessor,
  createChromiumImageSource,
  createChromiumPrinter,
} from '../../dev/server/chromium-platform';
import { MemoryFileStore } from '../fakes/memory-file-store';

const files = new MemoryFileStore();
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

test('the printer uses the page size of the job', async () => {
  const uri = await createChromiumPrinter(browser, files).printToFile({
    html: '<html><head></head><body>Text</body></html>',
    pageSize: { width: 612, height: 792 },
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
  const document = await PDFDocument.load(files.getContent(uri));
  expect(document.getPage(0).getSize()).toEqual({ width: 612, height: 792 });
});

test('the image processor scales the longest side down to the limit', async () => {
  const sourceUri = `${files.cacheDirectory}/source`;
  files.writeBytes(sourceUri, (await createChromiumImageSource(browser)('labSheet', 800)).bytes);
  const processor = createChromiumImageProcessor(browser, files);
  const image = await processor.encodeJpeg(sourceUri, { maxSide: 400, quality: 0.8 });
  expect(image).toMatchObject({ width: 300, height: 400 });
});
