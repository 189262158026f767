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

/** Picks the file at `path` on the open import screen. */
export async function chooseBackupFile(app: AppPage, path: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a file'),
  ]);
  await fileChooser.setFiles(path);
}
