import type { AppPage } from '../../../dev/harness/app-page';
import { downloadBackup, openImportReview } from '../../../dev/harness/backup-steps';
import type { PlannedMedicine } from './dose-tally';
import { getHarness } from './test-app';

/** Calls `run` on a new phone at `now` in `timeZone`, after the first launch's notice. */
export async function runOnNewPhone(
  options: { now: string; timeZone: string },
  run: (app: AppPage) => Promise<void>,
): Promise<void> {
  const harness = await getHarness();
  await harness.runApp({ scenario: 'first-launch', ...options }, async (app) => {
    await app.pressButton('I understand');
    await run(app);
  });
}

/** Starts and ends on Today. */
export async function addMedicine(app: AppPage, medicine: PlannedMedicine): Promise<void> {
  await app.pressButton('Add a medicine');
  await app.typeText('Name', medicine.name);
  await app.typeText('Dose amount', medicine.amount);
  await app.pressControl('radio', medicine.unit);
  for (const time of medicine.times.filter((candidate) => candidate !== '08:00')) {
    await app.pressButton('Add time');
    await app.pickValue(time);
  }
  if (!medicine.times.includes('08:00')) await app.pressButton('Remove 08:00');
  await app.pressButton('Save medicine');
}

/** Leads from a tab to the export screen. */
export async function openPdfExport(app: AppPage): Promise<void> {
  await app.pressControl('tab', 'Check-ups');
  await app.pressButton('Export PDF');
}

/** Exports a back-up from a tab of `oldApp`, and imports it from a tab of `newApp`. */
export async function transferBackup(oldApp: AppPage, newApp: AppPage): Promise<void> {
  await oldApp.pressControl('tab', 'Settings');
  await oldApp.pressButton(/^Export back-up/);
  const download = await downloadBackup(oldApp);
  await oldApp.pressButton('Done');
  await openImportReview(newApp, await download.path());
  await newApp.pressButton('Import this back-up');
  await newApp.pressButton('Go to Today');
}

/** Leads from the PDF preview back to the tab on which the export began. */
export async function closePdfExport(app: AppPage): Promise<void> {
  await app.pressButton('Back');
  await app.pressButton('Close');
}
