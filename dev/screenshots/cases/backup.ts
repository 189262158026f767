import type { AppPage } from '../../harness/app-page';
import { deleteAllData, downloadBackup, openImportReview } from '../../harness/backup-steps';
import type { ScreenshotCase } from '../screenshot-case';

const EXPORT_SCREEN = { scenario: 'typical', path: '/backup/export' } as const;
const IMPORT_SCREEN = { scenario: 'typical', path: '/backup/import' } as const;
const DELETE_SCREEN = { scenario: 'typical', path: '/delete-data' } as const;

/** Makes the running job wait forever at its `callNumber`th call of a file method. */
function stallFileMethod(
  app: AppPage,
  name: 'readBytes' | 'move',
  callNumber: number,
): Promise<void> {
  return app.page.evaluate(
    (stall) => {
      const { files } = window.preview.platform;
      const method = files[stall.name];
      let callCount = 0;
      Reflect.set(files, stall.name, (...args: unknown[]) =>
        (callCount += 1) < stall.callNumber
          ? Reflect.apply(method, files, args)
          : new Promise(() => {}),
      );
    },
    { name, callNumber },
  );
}

/** Exports from the export screen and returns to Today a month later. Returns the archive's path. */
async function exportMonthAgo(app: AppPage): Promise<string> {
  const archivePath = await (await downloadBackup(app)).path();
  await app.pressButton('Done');
  await app.callPreview('setClock', '2027-02-20T10:00');
  return archivePath;
}

async function reviewBackup(app: AppPage): Promise<void> {
  await openImportReview(app, await exportMonthAgo(app));
}

async function confirmReplacement(app: AppPage): Promise<void> {
  await app.pressButton('Replace my data');
  await app.pressButton('Replace everything');
}

export const cases: ScreenshotCase[] = [
  { name: 'backup-export', ...EXPORT_SCREEN },
  { name: 'backup-export-heavy', ...EXPORT_SCREEN, scenario: 'heavy', isFullHeight: true },
  { name: 'backup-export-empty', ...EXPORT_SCREEN, scenario: 'empty' },
  {
    name: 'backup-export-progress',
    ...EXPORT_SCREEN,
    async steps(app) {
      await stallFileMethod(app, 'readBytes', 4);
      await app.pressButton('Export back-up');
      await app.waitForText('Adding your documents');
    },
  },
  {
    name: 'backup-export-failed',
    ...EXPORT_SCREEN,
    async steps(app) {
      await app.callPreview('setFailure', 'read', true);
      await app.pressButton('Export back-up');
      await app.waitForText('could not be created');
    },
  },
  {
    name: 'backup-export-ready',
    ...EXPORT_SCREEN,
    steps: async (app) => void (await downloadBackup(app)),
  },
  {
    name: 'backup-export-missing-file',
    ...EXPORT_SCREEN,
    async steps(app) {
      await app.page.evaluate(() => {
        const { files } = window.preview.platform;
        files.remove(
          files.listFileUris(files.attachmentDirectory).find((uri) => uri.endsWith('.pdf')) ?? '',
        );
      });
      await downloadBackup(app);
    },
  },
  { name: 'backup-import', ...IMPORT_SCREEN },
  {
    name: 'backup-import-refused',
    ...IMPORT_SCREEN,
    async steps(app) {
      await app.callPreview('queueSampleFiles', ['pdf']);
      await app.pressButton('Choose a file');
      await app.waitForText('not a ZIP file');
    },
  },
  { name: 'backup-import-review', ...EXPORT_SCREEN, steps: reviewBackup, isFullHeight: true },
  {
    name: 'backup-import-review-new-phone',
    ...EXPORT_SCREEN,
    async steps(app) {
      const archivePath = await exportMonthAgo(app);
      await deleteAllData(app);
      await openImportReview(app, archivePath);
    },
  },
  {
    name: 'backup-import-confirmation',
    ...EXPORT_SCREEN,
    async steps(app) {
      await reviewBackup(app);
      await app.pressButton('Replace my data');
    },
  },
  {
    name: 'backup-import-progress',
    ...EXPORT_SCREEN,
    async steps(app) {
      await reviewBackup(app);
      await stallFileMethod(app, 'move', 8);
      await confirmReplacement(app);
    },
  },
  {
    name: 'backup-import-done',
    ...EXPORT_SCREEN,
    async steps(app) {
      await reviewBackup(app);
      await confirmReplacement(app);
      await app.waitForText('Back-up imported');
    },
  },
  { name: 'delete-data', ...DELETE_SCREEN },
  { name: 'delete-data-empty', ...DELETE_SCREEN, scenario: 'empty' },
  {
    name: 'delete-data-lower-case',
    ...DELETE_SCREEN,
    steps: (app) => app.typeText('Type DELETE to confirm', 'delete'),
  },
  {
    name: 'delete-data-failed',
    ...DELETE_SCREEN,
    async steps(app) {
      await app.typeText('Type DELETE to confirm', 'DELETE');
      await app.callPreview('setFailure', 'write', true);
      await app.pressButton('Delete everything');
    },
  },
];
