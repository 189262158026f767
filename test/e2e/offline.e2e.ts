import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { AppPage } from '../../dev/harness/app-page';
import { downloadBackup } from '../../dev/harness/backup-steps';
import { performEveryWrite, type ScreenDriver } from '../support/write-actions';
import { generateAndSharePdf } from './support/report-steps';
import { testApp } from './support/test-app';

function createDriver(app: AppPage): ScreenDriver {
  const { page } = app;
  return {
    pressButton: (name) => app.pressButton(name),
    pressControl: (role, name) => app.pressControl(role, name),
    typeText: (label, text) => app.typeText(label, text),
    pickValue: (value) => app.pickValue(value),
    closeSheet: () => page.keyboard.press('Escape'),
    assertShown: (text) =>
      page
        .getByText(text, { exact: true })
        .or(page.getByLabel(text, { exact: true }))
        .filter({ visible: true })
        .first()
        .waitFor(),
    assertSwitch: (name, isOn) => page.getByRole('switch', { name, checked: isOn }).waitFor(),
    queuePhoto: () => app.callPreview('queueSampleFiles', ['labSheet']),
    sharePdf: async () => (await generateAndSharePdf(app)).text,
    async exportBackup() {
      const archive = await readFile(await (await downloadBackup(app)).path());
      return async () => {
        const base64 = archive.toString('base64');
        await app.callPreview('queueFiles', [{ name: 'backup.zip', base64 }]);
        await app.pressButton('Choose a file');
      };
    },
  };
}

testApp(
  'acceptance check 12: offline, every create, edit and delete succeeds without a request',
  { scenario: 'empty' },
  async (app) => {
    await app.page.context().setOffline(true);
    assert.equal(await app.page.evaluate(() => navigator.onLine), false);

    await performEveryWrite(createDriver(app));

    assert.deepEqual(app.requestUrls, []);
  },
);
