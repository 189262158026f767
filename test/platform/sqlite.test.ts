import { deserializeDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { sqliteDriver } from '@/platform/expo/sqlite';

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(),
  deserializeDatabaseSync: jest.fn(),
}));

const statement = {
  executeForRawResultSync: jest.fn(() => ({ changes: 2, getAllSync: () => [[7, 'Entecavir']] })),
  getColumnNamesSync: () => ['id', 'name'],
  finalizeSync: jest.fn(),
};

function buildWalHeader(): Uint8Array {
  return new Uint8Array(100).fill(2, 18, 20);
}

beforeEach(() => {
  jest.clearAllMocks();
  (openDatabaseSync as jest.Mock).mockReturnValue({ prepareSync: () => statement });
});

test('the database gets a connection of its own', () => {
  sqliteDriver.openDatabase();
  expect(openDatabaseSync).toHaveBeenCalledWith('jadewell.db', { useNewConnection: true });
});

test('a query binds its parameters and returns columns, rows and changes', () => {
  const result = sqliteDriver.openDatabase().executeQuery('select ?', [7]);
  expect(statement.executeForRawResultSync).toHaveBeenCalledWith([7]);
  expect(result).toEqual({ columnNames: ['id', 'name'], rows: [[7, 'Entecavir']], changeCount: 2 });
});

test('a statement that fails is finalized', () => {
  statement.executeForRawResultSync.mockImplementationOnce(() => {
    throw new Error('Injected failure.');
  });
  expect(() => sqliteDriver.openDatabase().executeQuery('select 1')).toThrow('Injected failure.');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('a WAL snapshot is deserialized with a rollback journal header', () => {
  sqliteDriver.openSnapshot(buildWalHeader());
  expect(deserializeDatabaseSync).toHaveBeenCalledWith(new Uint8Array(100).fill(1, 18, 20));
});

test('opening a snapshot leaves the given bytes unchanged', () => {
  const bytes = buildWalHeader();
  sqliteDriver.openSnapshot(bytes);
  expect(bytes).toEqual(buildWalHeader());
});
