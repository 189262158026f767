import { createFileStore } from '@/platform/expo/file-store';

// jest-expo replaces the native side of expo-file-system with Expo's own in-memory file system.
const files = createFileStore();
const directoryUri = `${files.cacheDirectory}/test`;
const fileUri = `${directoryUri}/file.bin`;
const otherUri = `${directoryUri}/other.bin`;

beforeEach(() => {
  files.createDirectory(directoryUri);
  files.writeBytes(fileUri, Uint8Array.of(1, 2, 3));
});

afterEach(() => files.remove(directoryUri));

test('the attachment directory exists from the start', () => {
  expect(files.exists(files.attachmentDirectory)).toBe(true);
});

test('directory URIs have no trailing slash', () => {
  expect([files.attachmentDirectory, files.cacheDirectory]).toEqual([
    'file:///mock/document/attachments',
    'file:///mock/cache',
  ]);
});

test('creating an existing directory keeps its files', () => {
  files.createDirectory(directoryUri);
  expect(files.getSize(fileUri)).toBe(3);
});

test('a listing holds files and directories', () => {
  files.createDirectory(`${directoryUri}/nested`);
  expect(files.listDirectory(directoryUri)).toEqual([
    { name: 'file.bin', uri: fileUri },
    { name: 'nested', uri: `${directoryUri}/nested` },
  ]);
});

test('the size of a missing file is an error', () => {
  expect(() => files.getSize(otherUri)).toThrow(otherUri);
});

test('a writer appends its chunks', async () => {
  const writer = files.openWriter(otherUri);
  writer.write(Uint8Array.of(1, 2));
  writer.write(Uint8Array.of(3));
  writer.close();
  expect([...(await files.readBytes(otherUri))]).toEqual([1, 2, 3]);
});

test('a writer refuses an existing file', () => {
  expect(() => files.openWriter(fileUri)).toThrow('exists');
});

test('a reader reads from the offset to the end of the file', () => {
  const reader = files.openReader(fileUri);
  expect([...reader.read(1, 10)]).toEqual([2, 3]);
  reader.close();
});

test('a moved file exists only at its target', async () => {
  await files.move(fileUri, otherUri);
  expect([files.exists(fileUri), files.exists(otherUri)]).toEqual([false, true]);
});

test('a removed file no longer exists', () => {
  files.remove(fileUri);
  expect(files.exists(fileUri)).toBe(false);
});
