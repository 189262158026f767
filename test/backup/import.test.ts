import { importBackup } from '@/services/backup/import-backup';
import { discardBackup } from '@/services/backup/stage-backup';
import { deleteAllData } from '@/services/delete-all-data';
import { JobCancelledError } from '@/services/job';
import { updateSettings } from '@/services/settings';

import {
  editDatabase,
  exportArchive,
  importArchive,
  stageArchive,
} from '../support/backup-archives';
import {
  addDocuments,
  createPdfBytes,
  createSourceServices,
  createTargetServices,
  SAMPLE_NOW,
} from '../support/backup-data';
import { queryRows, readStoredData, relaunchApp } from '../support/stored-data';
import { parseDateTime, setClock, type TestServices } from '../support/test-services';

let source: TestServices;
let target: TestServices;
let archive: Uint8Array;
beforeEach(async () => {
  source = await createSourceServices();
  target = await createTargetServices();
  archive = await exportArchive(source);
});

function listReminders({ notifier }: TestServices): object[] {
  return notifier.scheduled.map(({ fireAt, payload }) => ({ fireAt, payload }));
}

test('the sample data has a row in every table, so that no table can escape these tests', () => {
  const rowCounts = Object.values(readStoredData(source).tables).map((rows) => rows.length);
  expect(rowCounts).not.toContain(0);
});

test('export, delete all and import restore every record, attachment byte and setting', async () => {
  const expectedData = readStoredData(source);
  await deleteAllData(source);
  await importArchive(source, archive);
  expect(readStoredData(source)).toEqual(expectedData);
});

test('an import replaces the data of a phone with another sandbox path, also after a relaunch', async () => {
  await importArchive(target, archive);
  expect(readStoredData(target)).toEqual(readStoredData(source));
  expect(readStoredData(await relaunchApp(target))).toEqual(readStoredData(source));
});

test('an import over the same data keeps every attachment', async () => {
  const expectedData = readStoredData(source);
  await importArchive(source, archive);
  expect(readStoredData(source)).toEqual(expectedData);
});

test('rows beyond the first page are restored', async () => {
  queryRows(
    source,
    `with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 1200)
     insert into lab_results select 'result-' || n, '2020-01-01', null, null, n from numbers`,
  );
  await importArchive(target, await exportArchive(source));
  expect(queryRows(target, 'select * from lab_results')).toEqual(
    queryRows(source, 'select * from lab_results'),
  );
});

test('an archive above the 20 MB limit of a document imports', async () => {
  const bytes = createPdfBytes('x'.repeat(11_000_000));
  await addDocuments(source, { name: 'first.pdf', bytes }, { name: 'second.pdf', bytes });
  await importArchive(target, await exportArchive(source));
  expect(readStoredData(target)).toEqual(readStoredData(source));
});

test('a renamed archive imports', async () => {
  await importArchive(target, archive, 'my records (1).bin');
  expect(readStoredData(target)).toEqual(readStoredData(source));
});

test('an older schema version is migrated', async () => {
  const triggerNames = ['doses_after_insert', 'doses_after_delete', 'doses_after_update'];
  const olderArchive = [
    ...triggerNames.map((name) => `drop trigger ${name}`),
    'PRAGMA user_version = 1',
  ].reduce((bytes, sql) => editDatabase(source, bytes, sql), archive);
  await importArchive(target, olderArchive);
  expect(readStoredData(target)).toEqual(readStoredData(source));
});

test('the reminders of the archive replace those of the phone', async () => {
  await importArchive(target, archive);
  expect(listReminders(target)).toHaveLength(60);
  expect(listReminders(target)).toEqual(listReminders(source));
});

test('delivered notifications of the old data are dismissed', async () => {
  await setClock(target, '2027-01-21 12:00');
  expect(target.notifier.tray.size).toBe(1);
  await importArchive(target, archive);
  expect(target.notifier.tray.size).toBe(0);
});

test('only the imported attachment files remain', async () => {
  await importArchive(target, archive);
  expect(target.files.listFileUris(target.files.attachmentDirectory)).toHaveLength(3);
  expect(target.files.listFileUris(target.files.cacheDirectory)).toEqual([]);
});

test('the archive counts as the last back-up', async () => {
  await importArchive(target, archive);
  expect(target.settingsStore.getState().lastBackupAt).toBe(parseDateTime(SAMPLE_NOW));
});

test('an import never returns the app to its first launch', async () => {
  await updateSettings(source, { disclaimerAccepted: false });
  await importArchive(target, await exportArchive(source));
  expect(target.settingsStore.getState().disclaimerAccepted).toBe(true);
});

test('staging reports the date and counts of the archive', async () => {
  const { summary } = await stageArchive(target, archive);
  expect(summary).toEqual({
    exportedAt: parseDateTime(SAMPLE_NOW),
    counts: { medicines: 2, doses: 7, labResults: 1, imagingExams: 1, attachments: 2, checkups: 2 },
    missingAttachmentCount: 0,
  });
});

test('declining a staged archive changes nothing and leaves no file', async () => {
  const expected = [readStoredData(target), target.files.listFileUris()];
  discardBackup(target, await stageArchive(target, archive));
  expect([readStoredData(target), target.files.listFileUris()]).toEqual(expected);
});

test('cancelling after the files were moved changes nothing and leaves no file', async () => {
  const expected = [readStoredData(target), target.files.listFileUris()];
  const controller = new AbortController();
  const result = importBackup(target, await stageArchive(target, archive), {
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Restoring your records' && controller.abort(),
  });
  await expect(result).rejects.toThrow(JobCancelledError);
  expect([readStoredData(target), target.files.listFileUris()]).toEqual(expected);
});
