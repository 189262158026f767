import { updateSettings } from '@/services/settings';
import { listReferencedFileNames } from '@/storage/backup-repository';

import { exportArchive, importArchive } from '../support/backup-archives';
import { createSourceServices, createTargetServices, PATIENT_LABEL } from '../support/backup-data';
import {
  injectFault,
  queryRows,
  readStoredData,
  relaunchApp,
  type StoredData,
} from '../support/stored-data';
import { launchServices, type TestServices } from '../support/test-services';

let archive: Uint8Array;
let newData: StoredData;
let operations: string[];

beforeAll(async () => {
  const source = await createSourceServices();
  archive = await exportArchive(source);
  newData = readStoredData(source);

  const target = await createTargetServices();
  const injection = injectFault(target, Infinity, 'failure');
  await importArchive(target, archive);
  operations = injection.operations;
});

/** Skips the repeats of one statement: the sync updates every dose in the same way. */
function listFaultIndexes(): number[] {
  return [...operations.keys()].filter(
    (index) =>
      !operations[index]?.startsWith('update') || operations[index] !== operations[index - 1],
  );
}

async function tryImport(services: TestServices): Promise<boolean> {
  return importArchive(services, archive).then(
    () => true,
    () => false,
  );
}

function expectNoStrayFiles(services: TestServices): void {
  const { files } = services;
  const referencedUris = [...listReferencedFileNames(services.getDatabase())].map(
    (name) => `${files.attachmentDirectory}/${name}`,
  );
  expect(files.listFileUris(files.attachmentDirectory)).toEqual(referencedUris.sort());
  expect(files.listFileUris(`${files.cacheDirectory}/imports`)).toEqual([]);
}

test('the faults cover the file operations, the commit and the settings', () => {
  expect(operations).toEqual(
    expect.arrayContaining([
      'createDirectory',
      'openReader',
      'read',
      'writeBytes',
      'move',
      'remove',
      'commit',
      'keyValueStore',
      'VACUUM',
    ]),
  );
});

test('after a failure at any step, a rejection means the old data and a success the new', async () => {
  for (const faultIndex of listFaultIndexes()) {
    const target = await createTargetServices();
    const oldData = readStoredData(target);
    const injection = injectFault(target, faultIndex, 'failure');

    const expectedData = (await tryImport(target)) ? newData : oldData;

    injection.stop();
    expect({ faultIndex, ...readStoredData(target) }).toEqual({ faultIndex, ...expectedData });
    const relaunched = await relaunchApp(target);
    expect({ faultIndex, ...readStoredData(relaunched) }).toEqual({ faultIndex, ...expectedData });
    target.sqlite.dispose();
  }
});

test('a relaunch after a kill at any step finds the old data up to the commit, then the new', async () => {
  const commitIndex = operations.indexOf('commit');
  for (const faultIndex of listFaultIndexes()) {
    const target = await createTargetServices();
    const expectedData = faultIndex > commitIndex ? newData : readStoredData(target);
    const injection = injectFault(target, faultIndex, 'kill');
    await tryImport(target);
    injection.stop();

    const relaunched = await relaunchApp(target);

    expect({ faultIndex, ...readStoredData(relaunched) }).toEqual({ faultIndex, ...expectedData });
    expectNoStrayFiles(relaunched);
    target.sqlite.dispose();
  }
});

test('a disk that fills up during staging leaves the old data and frees the space', async () => {
  const target = await createTargetServices();
  const expected = [readStoredData(target), target.files.listFileUris()];
  let writeCount = 0;
  target.files.onOperation = (operation) => {
    if (operation === 'writeBytes' && (writeCount += 1) > 2) throw new Error('ENOSPC');
  };
  await expect(importArchive(target, archive)).rejects.toThrow('ENOSPC');
  expect([readStoredData(target), target.files.listFileUris()]).toEqual(expected);
});

test('SQLITE_FULL during the transaction leaves the old data and frees the space', async () => {
  const source = await createSourceServices();
  queryRows(source, 'update lab_results set notes = hex(zeroblob(50000))');
  const largeArchive = await exportArchive(source);
  const target = await createTargetServices();
  const expected = [readStoredData(target), target.files.listFileUris()];
  queryRows(target, 'PRAGMA max_page_count = 1');

  await expect(importArchive(target, largeArchive)).rejects.toThrow();

  expect([readStoredData(target), target.files.listFileUris()]).toEqual(expected);
});

test('the old files survive when both the commit and the rollback fail', async () => {
  const target = await createTargetServices();
  const oldData = readStoredData(target);
  target.sqlite.onQuery = (sql) => {
    if (sql === 'commit' || sql === 'rollback') throw new Error('SQLITE_IOERR');
  };
  expect(await tryImport(target)).toBe(false);
  target.sqlite.onQuery = () => undefined;
  expect(readStoredData(await relaunchApp(target))).toEqual(oldData);
});

describe('when the key-value store cannot be written during the import', () => {
  let target: TestServices;
  beforeEach(async () => {
    target = await createTargetServices();
    target.keyValueStore.onWrite = () => {
      throw new Error('ENOSPC');
    };
    await importArchive(target, archive);
  });

  test('a launch uses the imported settings while the store still fails', async () => {
    const relaunched = await launchServices(target);
    expect(relaunched.settingsStore.getState().patientLabel).toBe(PATIENT_LABEL);
  });

  test('a launch copies the settings to the store before any sync', async () => {
    target.keyValueStore.onWrite = () => undefined;
    const relaunched = await launchServices(target);
    expect(target.keyValueStore.items.get('settings')).toContain(PATIENT_LABEL);
    expect(queryRows(relaunched, 'select * from metadata')).toEqual([]);
  });

  test('a setting changed afterwards survives the launch', async () => {
    target.keyValueStore.onWrite = () => undefined;
    await updateSettings(target, { dayBoundaryHour: 2 });
    const relaunched = await relaunchApp(target);
    expect(relaunched.settingsStore.getState()).toMatchObject({
      dayBoundaryHour: 2,
      patientLabel: PATIENT_LABEL,
    });
  });
});
