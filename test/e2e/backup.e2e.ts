import assert from 'node:assert/strict';

import type { AppPage } from '../../dev/harness/app-page';
import { deleteAllData, downloadBackup, openImportReview } from '../../dev/harness/backup-steps';
import { testApp } from './support/test-app';

function readRecordCounts(app: AppPage): Promise<string[]> {
  return app.page.getByRole('group').allInnerTexts();
}

testApp(
  'a downloaded archive restores the records after delete-all, without a request',
  { scenario: 'typical', path: '/backup/export' },
  async (app) => {
    const expectedCounts = await readRecordCounts(app);
    assert.equal(expectedCounts.length, 6);
    const download = await downloadBackup(app);
    assert.equal(download.suggestedFilename(), 'Jadewell-backup-2027-01-21.zip');
    await app.pressButton('Done');

    await deleteAllData(app);
    await openImportReview(app, await download.path());
    await app.pressButton('Import this back-up');
    await app.waitForText('Back-up imported');
    assert.deepEqual(app.requestUrls, []);

    await app.relaunch('/backup/export');
    assert.deepEqual(await readRecordCounts(app), expectedCounts);
    await app.waitForText('Last exported 21 Jan 2027 at 13:12');
  },
);
