import assert from 'node:assert/strict';

import { testApp } from './support/test-app';

testApp('a tap on the scrim closes a sheet', { scenario: 'typical' }, async (app) => {
  await app.pressButton('Open past days');

  await app.page.mouse.click(20, 60);
  await app.waitUntilSettled();

  assert.equal(await app.page.getByRole('dialog').count(), 0);
});
