import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { getAttachmentUri } from '@/services/file-paths';

import expectedTables from '../fixtures/format-1/rows.json';
import { getEntry, importArchive } from '../support/backup-archives';
import { queryRows } from '../support/stored-data';
import { createTestServices, type TestServices } from '../support/test-services';

// Version 1.0.0 wrote these fixtures. Every later version must open them: never regenerate them.

const EXPORT_TIME = '2027-01-21 09:00';
/** The columns that an import assigns anew. */
const REASSIGNED_COLUMN_NAMES = [
  'file_uri',
  'thumbnail_uri',
  'notification_ids',
  'last_generated_date',
];

function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/format-1', name)));
}

/** rows.json omits the pending doses, which the app generates. */
function readTables(services: TestServices): Record<string, object[]> {
  return Object.fromEntries(
    Object.keys(expectedTables).map((name) => {
      const filter = name === 'doses' ? "where state <> 'pending'" : '';
      return [name, queryRows(services, `select * from ${name} ${filter} order by rowid`)];
    }),
  );
}

function omitReassignedColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => !REASSIGNED_COLUMN_NAMES.includes(name)),
  );
}

test('the database opens with every row', async () => {
  const databaseBytes = readFixture('database.sqlite');
  const services = await createTestServices(EXPORT_TIME, { databaseBytes });
  expect(readTables(services)).toMatchObject(expectedTables);
});

describe('the archive', () => {
  let services: TestServices;
  beforeAll(async () => {
    services = await createTestServices(EXPORT_TIME);
    await importArchive(services, readFixture('backup.zip'));
  });

  test.each(Object.entries(expectedTables))('restores the table %s', (name, rows) => {
    expect(readTables(services)[name]).toMatchObject(rows.map(omitReassignedColumns));
  });

  test('restores every attachment byte', () => {
    const entries = unzipSync(readFixture('backup.zip'));
    const listFileNames = (rows: Record<string, unknown>[]): string[] =>
      rows
        .flatMap((row) => [row.file_uri, row.thumbnail_uri])
        .filter((name) => typeof name === 'string');

    const restoredContents = listFileNames(queryRows(services, 'select * from attachments')).map(
      (name) => services.files.getContent(getAttachmentUri(services.files, name)),
    );

    expect(restoredContents).toEqual(
      listFileNames(expectedTables.attachments).map((name) =>
        getEntry(entries, `attachments/${name}`),
      ),
    );
  });

  test('restores the settings', () => {
    expect(services.settingsStore.getState()).toMatchObject({
      disclaimerAccepted: true,
      dayBoundaryHour: 4,
      reminderSound: false,
      namesInReminders: true,
      patientLabel: 'Patient 王 4471',
    });
  });
});
