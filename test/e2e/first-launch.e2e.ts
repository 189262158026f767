import assert from 'node:assert/strict';

import { testApp } from './support/test-app';

testApp('accepting the notice leads to Today', { scenario: 'first-launch' }, async (app) => {
  await app.pressButton('I understand');
  assert.ok(await app.page.getByRole('heading', { name: 'Today' }).isVisible());
});

testApp('the notice stays accepted after a relaunch', { scenario: 'first-launch' }, async (app) => {
  await app.pressButton('I understand');
  await app.relaunch();
  assert.ok(await app.page.getByRole('heading', { name: 'Today' }).isVisible());
});
