import assert from 'node:assert/strict';

import type { AppPage } from '../../dev/harness/app-page';
import { testApp } from './support/test-app';

function getFontSize(app: AppPage, text: string): Promise<string> {
  return app.page
    .getByText(text, { exact: true })
    .evaluate((element) => getComputedStyle(element).fontSize);
}

testApp('the text scale enlarges body text', { textScale: 2 }, async (app) => {
  assert.equal(await getFontSize(app, 'I understand'), '32px');
});

testApp("the text scale stops at a text's own maximum", { textScale: 2 }, async (app) => {
  assert.equal(await getFontSize(app, 'Jadewell'), '41.6px');
});
