import assert from 'node:assert/strict';

import { assertFooters } from './support/report-assertions';
import { generateAndSharePdf } from './support/report-steps';
import { testApp } from './support/test-app';

testApp(
  'acceptance check 11: the shared PDF has the adherence, labs, imaging and footer',
  { scenario: 'typical', path: '/checkups' },
  async (app) => {
    await app.pressButton('Export PDF');
    const percent = /\d+%/.exec(
      await app.page.getByRole('switch', { name: 'Adherence' }).innerText(),
    );
    const { fileName, pages, text } = await generateAndSharePdf(app);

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
    const { text } = await generateAndSharePdf(app);
    const [, percent, ratio] = /Adherence (\d+%) ([\d,]+ of [\d,]+) doses/.exec(text) ?? [];

    await app.relaunch('/trends');
    await app.pressControl('radio', 'Year');
    await app.pressButton('Previous year');

    assert.match(
      await app.page.locator('body').innerText(),
      new RegExp(`${ratio} doses taken\\s+${percent}`),
    );
  },
);
