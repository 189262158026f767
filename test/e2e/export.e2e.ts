import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { AppPage } from '../../dev/harness/app-page';
import { joinPageTexts, readPdfPages, type PdfPage } from './support/read-pdf';
import { assertFooters } from './support/report-assertions';
import { testApp } from './support/test-app';

async function generateAndShare(app: AppPage): Promise<{ fileName: string; pages: PdfPage[] }> {
  await app.pressButton('Generate PDF');
  await app.waitForText(/Page 1 of \d+/);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);
  const bytes = new Uint8Array(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), pages: await readPdfPages(bytes) };
}

testApp(
  'acceptance check 11: the shared PDF has the adherence, labs, imaging and footer',
  { scenario: 'typical', path: '/checkups' },
  async (app) => {
    await app.pressButton('Export PDF');
    const percent = /\d+%/.exec(
      await app.page.getByRole('switch', { name: 'Adherence' }).innerText(),
    );
    const { fileName, pages } = await generateAndShare(app);

    const text = joinPageTexts(pages);
    assert.equal(fileName, 'Jadewell-report-2027-01-21.pdf');
    assert.match(text, new RegExp(`22 Jul 2026 – 21 Jan 2027.*Adherence ${percent}`));
    assert.match(text, /All lab results.*14 Dec 2026 City Hospital Below detection 44 ↑/);
    assert.match(text, /All imaging 14 Dec 2026 · Elastography · 6\.4 kPa/);
    assertFooters(pages);
  },
);

testApp(
  'the adherence in the PDF equals the figure in Trends for the same year',
  { scenario: 'typical', path: '/export' },
  async (app) => {
    await app.pressButton(/^From,/);
    await app.pickValue('2026-01-01');
    await app.pressButton(/^To,/);
    await app.pickValue('2026-12-31');
    await app.pressControl('switch', /^Attached images/);
    const { pages } = await generateAndShare(app);
    const [, percent, ratio] =
      /Adherence (\d+%) ([\d,]+ of [\d,]+) doses/.exec(joinPageTexts(pages)) ?? [];

    await app.relaunch('/trends');
    await app.pressControl('radio', 'Year');
    await app.pressButton('Previous year');

    assert.match(
      await app.page.locator('body').innerText(),
      new RegExp(`${ratio} doses taken\\s+${percent}`),
    );
  },
);
