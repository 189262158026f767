import { checkDeleteConfirmation } from '@/models/delete-confirmation';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { deleteAllData } from '@/services/delete-all-data';
import { recordHandledResponse } from '@/storage/bookkeeping-repository';

import { exportArchive } from '../support/backup-archives';
import { createSourceServices, PATIENT_LABEL } from '../support/backup-data';
import { injectFault, queryRows, readStoredData, relaunchApp } from '../support/stored-data';
import { createTestServices, setClock, type TestServices } from '../support/test-services';

const PRIVATE_TEXTS = ['Entecavir', 'Ursodiol', 'Lamivudine', 'City Hospital', PATIENT_LABEL];

/** Returns services that also have an archive, a picker copy, a draft and a delivered reminder. */
async function createPopulatedServices(): Promise<TestServices> {
  const services = await createSourceServices();
  await exportArchive(services);
  const pickerDirectory = `${services.files.cacheDirectory}/DocumentPicker`;
  services.files.createDirectory(pickerDirectory);
  services.files.writeBytes(`${pickerDirectory}/report.pdf`, new Uint8Array(1));
  await services.keyValueStore.setItem('openPickTarget', 'City Hospital');
  await setClock(services, '2027-01-21 20:00');
  return services;
}

function listRemnants(services: TestServices): string[] {
  const { files, keyValueStore, notifier } = services;
  const databaseBytes = Buffer.from(services.getDatabase().connection.serialize());
  const storedValues = [...keyValueStore.items.values()].join();
  return [
    ...PRIVATE_TEXTS.filter((text) => databaseBytes.includes(text) || storedValues.includes(text)),
    ...files.listFileUris(),
    ...notifier.tray.keys(),
    ...notifier.scheduled.map(({ id }) => id),
  ];
}

test('delete-all leaves the data and settings of a fresh install', async () => {
  const services = await createPopulatedServices();
  await deleteAllData(services);
  expect(readStoredData(services)).toEqual(readStoredData(await createTestServices()));
  expect((await relaunchApp(services)).settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
});

test('no name remains in the database bytes, the settings, the files or the notifications', async () => {
  const services = await createPopulatedServices();
  expect(listRemnants(services)).toEqual(expect.arrayContaining(PRIVATE_TEXTS));
  await deleteAllData(services);
  expect(listRemnants(services)).toEqual([]);
});

test('the write-ahead log is truncated after the vacuum', async () => {
  const services = await createPopulatedServices();
  const statements: string[] = [];
  services.sqlite.onQuery = (sql) => statements.push(sql);
  await deleteAllData(services);
  expect(statements[statements.indexOf('VACUUM') + 1]).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
});

describe('when the vacuum fails', () => {
  let services: TestServices;
  beforeEach(async () => {
    services = await createPopulatedServices();
    services.sqlite.onQuery = (sql) => {
      if (sql === 'VACUUM') throw new Error('database or disk is full');
    };
    await deleteAllData(services);
  });

  test('a relaunch does not clear the key-value store or the notifications again', async () => {
    await services.keyValueStore.setItem('laterKey', 'later value');
    const dismissAll = jest.spyOn(services.notifier, 'dismissAll');
    await relaunchApp(services);
    expect(await services.keyValueStore.getItem('laterKey')).toBe('later value');
    expect(dismissAll).not.toHaveBeenCalled();
  });

  test('a relaunch repeats it', async () => {
    const statements: string[] = [];
    services.sqlite.onQuery = (sql) => statements.push(sql);
    await relaunchApp(services);
    expect(statements).toContain('VACUUM');
  });
});

test('bookkeeping rows and in-memory state are cleared', async () => {
  const services = await createPopulatedServices();
  recordHandledResponse(services.getDatabase(), 'response', services.clock.getTime());
  services.openRequestStore.setState({ target: { type: 'day', date: '2027-01-20' } });

  await deleteAllData(services);

  expect(
    queryRows(services, 'select key from handled_responses union select key from metadata'),
  ).toEqual([]);
  expect(services.openRequestStore.getState().target).toBeNull();
  expect(services.scheduledNotifications.size).toBe(0);
});

test('a failed write keeps the records, the files and the reminders', async () => {
  const services = await createSourceServices();
  const expected = [readStoredData(services), services.notifier.scheduled];
  services.sqlite.isWriteFailing = true;
  await expect(deleteAllData(services)).rejects.toThrow();
  expect([readStoredData(services), services.notifier.scheduled]).toEqual(expected);
});

test('a relaunch after a kill at any step finds everything up to the commit, then nothing', async () => {
  const reference = await createPopulatedServices();
  const { operations } = injectFault(reference, Infinity, 'kill');
  await deleteAllData(reference);
  const commitIndex = operations.indexOf('commit');

  for (const faultIndex of operations.keys()) {
    const services = await createPopulatedServices();
    const oldData = readStoredData(services);
    const injection = injectFault(services, faultIndex, 'kill');
    await deleteAllData(services).catch(() => undefined);
    injection.stop();

    const relaunched = await relaunchApp(services);

    if (faultIndex <= commitIndex) expect(readStoredData(relaunched)).toEqual(oldData);
    else
      expect({ faultIndex, remnants: listRemnants(relaunched) }).toEqual({
        faultIndex,
        remnants: [],
      });
  }
});

test.each([
  ['DELETE', 'confirmed'],
  [' DELETE ', 'confirmed'],
  ['ＤＥＬＥＴＥ', 'confirmed'],
  ['Delete', 'wrongCase'],
  ['DELET', 'unconfirmed'],
  ['', 'unconfirmed'],
])('the confirmation %j is %s', (text, expected) => {
  expect(checkDeleteConfirmation(text)).toBe(expected);
});
