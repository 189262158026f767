import type { Download } from 'playwright-core';

import type { AppPage } from './app-page';

/** Exports from the open export screen. The preview's share sheet downloads the archive. */
export async function downloadBackup(app: AppPage): Promise<Download> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export back-up'),
  ]);
  await app.waitUntilSettled();
  return download;
}

/** Leads from a tab through delete-all and the first launch to an empty Today. */
export async function deleteAllData(app: AppPage): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete everything');
  await app.pressButton('I understand');
}

/** Leads from a tab to the review of the archive at `path`. */
export async function openImportReview(app: AppPage, path: string): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Import back-up');
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a file'),
  ]);
  await fileChooser.setFiles(path);
  await app.waitForText('Ready to import');
}
