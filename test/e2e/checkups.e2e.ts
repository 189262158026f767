import assert from 'node:assert/strict';

import { testApp } from './support/test-app';

testApp(
  'a new check-up is still listed after a relaunch',
  { scenario: 'empty', path: '/checkups' },
  async (app) => {
    await app.pressButton('Add check-up');
    await app.typeText('Title', 'Blood tests');
    await app.pressButton(/^Due date/);
    await app.pickValue('2027-01-31');
    await app.pressButton('Save check-up');

    await app.relaunch('/checkups');

    assert.ok(await app.page.getByRole('button', { name: 'Blood tests, In 10 days' }).isVisible());
  },
);

testApp(
  'the done date picked over the Mark done sheet sets the next due date',
  { scenario: 'typical', path: '/checkups' },
  async (app) => {
    await app.pressButton('Mark done: Ultrasound');
    await app.pressButton(/^Done on/);
    await app.pickValue('2027-01-19');
    await app.pressButton('Confirm');

    const nextCheckup = app.page.getByRole('button', { name: 'Ultrasound, Due 19 Jul 2027' });
    assert.ok(await nextCheckup.isVisible());
  },
);
