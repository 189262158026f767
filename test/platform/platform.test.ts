import BlobUtil from 'react-native-blob-util';

import { createExpoPlatform } from '@/platform/expo/platform';

import { flushPromises, setPlatform } from './support/phone-state';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock(
  'expo-localization',
  () => jest.requireActual('./support/localization-mock').localizationMock,
);
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-permissions', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const { excludeFromBackupKey } = jest.mocked(BlobUtil.ios);

beforeEach(() => {
  jest.clearAllMocks();
});

test('a launch on ios excludes the database and the attachments from back-ups', async () => {
  setPlatform('ios');
  createExpoPlatform();
  await flushPromises();
  expect(excludeFromBackupKey.mock.calls).toEqual([
    ['/mock/document/SQLite'],
    ['/mock/document/attachments'],
  ]);
});

test('a launch on android leaves the back-up exclusion to the manifest', async () => {
  setPlatform('android');
  createExpoPlatform();
  await flushPromises();
  expect(excludeFromBackupKey).not.toHaveBeenCalled();
});
