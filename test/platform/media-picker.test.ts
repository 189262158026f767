import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { mediaPicker } from '@/platform/expo/media-picker';

import { setPlatform } from './support/phone-state';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const getDocument = getDocumentAsync as jest.Mock;

const PHOTO_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.jpg' }] };
const PHOTO_FILES = [{ uri: 'file:///cache/photo.jpg', name: null }];

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a camera photo is returned as a file', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);
  expect(await mediaPicker.takePhoto()).toEqual({ status: 'picked', files: PHOTO_FILES });
});

test('a refused camera permission is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await mediaPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('a refused storage permission on Android 9 is denied', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await mediaPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('any other camera error is rethrown', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('Injected failure.'));
  await expect(mediaPicker.takePhoto()).rejects.toThrow('Injected failure.');
});

test('closing the photo library is a cancellation', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await mediaPicker.pickPhotos()).toEqual({ status: 'cancelled' });
});

test('on Android, documents are PDFs or images, copied to the cache', async () => {
  setPlatform('android');
  const file = { uri: 'file:///cache/1.pdf', name: 'Lab.pdf' };
  getDocument.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 3 }] });
  expect(await mediaPicker.pickDocuments()).toEqual({ status: 'picked', files: [file] });
  expect(getDocument).toHaveBeenCalledWith({
    type: ['application/pdf', 'image/*'],
    multiple: true,
    copyToCacheDirectory: true,
  });
});

test('on iOS, the system’s copy of a document is moved to the cache', async () => {
  setPlatform('ios');
  const systemCopy = new File(Paths.document, 'Lab.pdf');
  systemCopy.write('%PDF');
  const assets = [{ uri: systemCopy.uri, name: 'Lab.pdf' }];
  getDocument.mockResolvedValue({ canceled: false, assets });

  const result = await mediaPicker.pickDocuments();

  const cachedFile = new File(Paths.cache, 'uuid.pdf');
  expect(getDocument.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(result).toEqual({ status: 'picked', files: [{ uri: cachedFile.uri, name: 'Lab.pdf' }] });
  expect([systemCopy.exists, cachedFile.exists]).toEqual([false, true]);
});

test.each([
  [PHOTO_RESULT, PHOTO_FILES],
  [{ canceled: true, assets: null }, []],
  [{ code: 'ERR_FAILED', message: 'Injected failure.' }, []],
  [null, []],
])('the pending result %j yields %j', async (result, expectedFiles) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await mediaPicker.takePendingPhotos()).toEqual(expectedFiles);
});
