import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { joinPageTexts, readPdfPages } from './support/read-pdf';
import { assertFooters } from './support/report-assertions';
import { testApp } from './support/test-app';

testApp(
  'acceptance check 11: the shared PDF has the adherence, labs, imaging and footer',
  { scenario: 'typical', path: '/checkups' },
  async (app) => {
    await app.pressButton('Export PDF');
    const percent = /\d+%/.exec(
      await app.page.getByRole('switch', { name: 'Adherence' }).innerText(),
    );
    await app.pressButton('Generate PDF');
    await app.waitForText(/Page 1 of \d+/);
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.pressButton('Share PDF'),
    ]);

    const pages = await readPdfPages(new Uint8Array(await readFile(await download.path())));
    const text = joinPageTexts(pages);
    assert.equal(download.suggestedFilename(), 'Jadewell-report-2027-01-21.pdf');
    assert.match(text, new RegExp(`22 Jul 2026 – 21 Jan 2027.*Adherence ${percent}`));
    assert.match(text, /All lab results.*14 Dec 2026 City Hospital Below detection 44 ↑/);
    assert.match(text, /All imaging 14 Dec 2026 · Elastography · 6\.4 kPa/);
    assertFooters(pages);
  },
);
