import assert from 'node:assert/strict';

import type { AppPage } from '../../dev/harness/app-page';
import { generateAndSharePdf } from './support/report-steps';
import { testApp } from './support/test-app';

const DOCUMENTS_PATH = '/records?segment=documents';
const THUMBNAIL_MAX_SIDE = 400;

/** Returns the longest side, in pixels, of each image that the page has decoded. */
function listImageSides(app: AppPage): Promise<number[]> {
  return app.page.evaluate(() =>
    [...document.images].map((image) => Math.max(image.naturalWidth, image.naturalHeight)),
  );
}

/** Runs in the browser. Noise is the content that JPEG compresses least. */
function createNoisePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2600, height: 1950 });
  const image = new ImageData(canvas.width, canvas.height);
  let state = 1;
  for (let index = 0; index < image.data.length; index += 1) {
    state = (state * 48_271) % 0x7fffffff;
    image.data[index] = index % 4 === 3 ? 255 : state % 256;
  }
  canvas.getContext('2d')?.putImageData(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95).split(',')[1] ?? '';
}

testApp(
  'the grid of 300 documents decodes only thumbnails, and only those near the screen',
  { scenario: 'heavy', path: DOCUMENTS_PATH },
  async (app) => {
    const sides = await listImageSides(app);
    assert.ok(sides.length > 0 && sides.length < 100, `${sides.length} images are mounted.`);
    assert.equal(Math.max(...sides), THUMBNAIL_MAX_SIDE);
  },
);

testApp(
  'a large noisy photo is stored within 2 MB and opens at 2400 px',
  { scenario: 'empty', path: DOCUMENTS_PATH },
  async (app) => {
    const base64 = await app.page.evaluate(createNoisePhoto);
    await app.callPreview('queueFiles', [{ name: 'noise.jpg', base64 }]);
    await app.pressButton('Add document');
    await app.pressButton(/^Choose photos/);
    await app.pressButton(/^Photo, not linked/);

    const sizes = await app.page.evaluate(() => {
      const { files } = window.preview.platform;
      return files.listFileUris().map((uri) => files.getSize(uri));
    });
    assert.equal(sizes.length, 2);
    assert.ok(Math.max(...sizes) <= 2_000_000, `The file sizes are ${sizes}.`);
    assert.equal(Math.max(...(await listImageSides(app))), 2400);
  },
);

testApp(
  'a whole sheet is typed with the Next key alone',
  { scenario: 'empty', path: '/records' },
  async (app) => {
    await app.pressButton('Add lab result');
    await app.page.getByLabel('HBV DNA value').focus();
    for (const text of ['<20', '44', '29', '14,2', '44', '28', '3.0']) {
      await app.page.keyboard.type(text);
      await app.page.keyboard.press('Enter');
    }
    await app.pressButton('Save result');
    await app.pressButton('21 Jan 2027, 7 values');

    for (const text of ['<20 IU/mL', '14.2 µmol/L', '3.0 ng/mL']) await app.waitForText(text);
  },
);

testApp(
  'a double tap zooms the photo in the viewer',
  { scenario: 'typical', path: DOCUMENTS_PATH },
  async (app) => {
    await app.pressButton(/^Lab sheet/);
    const photo = app.page.getByRole('img', { name: 'Lab sheet, full size' }).first();
    const getWidth = async (): Promise<number> => (await photo.boundingBox())?.width ?? NaN;
    const fittedWidth = await getWidth();

    await photo.dblclick({ delay: 30 });
    await app.waitUntilSettled();

    assert.ok((await getWidth()) > 2 * fittedWidth);
  },
);

async function enterLabResult(app: AppPage): Promise<void> {
  await app.pressButton('Add lab result');
  await app.pressButton(/^Date/);
  await app.pickValue('2026-12-14');
  await app.typeText('Lab', 'St Mary <East>');
  await app.typeText('HBV DNA value', '>1.7E8');
  await app.typeText('ALT value', '44');
  await app.pressButton('ALT: Add range');
  await app.typeText('ALT low limit (U/L)', '7');
  await app.typeText('ALT high limit (U/L)', '40');
  await app.typeText('Total bilirubin value', '1,0');
  await app.pressButton(/^Total bilirubin unit/);
  await app.pressControl('radio', 'mg/dL');
  await app.callPreview('queueSampleFiles', ['labSheet']);
  await app.pressButton('Add photo or file');
  await app.pressButton(/^Take a photo/);
  await app.page.getByRole('button', { name: 'Photo, document 1 of 1' }).waitFor();
  await app.pressButton('Save result');
}

async function enterElastography(app: AppPage): Promise<void> {
  await app.pressControl('radio', 'Imaging');
  await app.pressButton('Add examination');
  await app.pressControl('radio', 'Elastography');
  await app.typeText('Stiffness (kPa)', '6,4');
  await app.typeText('CAP (dB/m)', '231');
  await app.typeText('Key findings', 'IQR 12% & fasting');
  await app.pressButton('Save examination');
}

testApp(
  'entries made on the Records screens appear in the exported PDF',
  { scenario: 'empty', path: '/records' },
  async (app) => {
    await enterLabResult(app);
    await enterElastography(app);

    await app.relaunch('/export');
    const { text } = await generateAndSharePdf(app);

    assert.match(
      text,
      /All lab results.*mg\/dL.*14 Dec 2026 St Mary <East> >1\.7E8 44 ↑ 7–40 1\.0/,
    );
    assert.match(text, /21 Jan 2027 · Elastography · 6\.4 kPa · CAP 231 dB\/m IQR 12% & fasting/);
    assert.match(text, /Attachment 1 · Lab result · St Mary <East> · 14 Dec 2026/);
  },
);
