import { detectFileType } from '@/models/file-signature';
import { loadDocuments } from '@/services/attachments';
import { getAttachmentUri } from '@/services/file-paths';
import { JobCancelledError, type JobControl } from '@/services/job';
import { recoverInterruptedPick } from '@/services/pick-attachments';

import type { FileContent } from '../fakes/fake-media-picker';
import { importFiles, importPhoto } from '../support/import-files';
import { buildPdf, buildPhoto, buildTextFile } from '../support/record-builders';
import { createTestServices, type TestServices } from '../support/test-services';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function expectNothingStored(): void {
  expect(loadDocuments(services)).toEqual([]);
  expect(services.files.listFileUris()).toEqual([]);
}

test('a photo is reduced to 2400 px and leaves only itself and its thumbnail', async () => {
  const { id, width, height } = await importPhoto(services);
  expect([width, height]).toEqual([2400, 1800]);
  expect(services.files.listFileUris()).toEqual(
    [`${id}-thumbnail.jpg`, `${id}.jpg`].map((name) => getAttachmentUri(services.files, name)),
  );
});

test.each([0.6, 1, 3])('a photo of %d bytes per pixel is compressed to 2 MB', async (density) => {
  services.imageProcessor.bytesPerPixel = density;
  const { fileUri, sizeBytes } = await importPhoto(services);
  expect(sizeBytes).toBeLessThanOrEqual(2_000_000);
  expect(services.files.getSize(getAttachmentUri(services.files, fileUri))).toBe(sizeBytes);
  expect(services.files.listFileUris(services.files.cacheDirectory)).toEqual([]);
});

test('a PDF is identified by content and stored unchanged under its id', async () => {
  const pdf = buildPdf('../scan.jpg');
  const [attachment] = (await importFiles(services, [pdf])).attachments;
  expect(attachment).toMatchObject({ mime: 'application/pdf', originalName: '../scan.jpg' });
  const uri = getAttachmentUri(services.files, `${attachment?.id}.pdf`);
  expect(Array.from(services.files.getContent(uri))).toEqual(Array.from(pdf.bytes));
});

test('a file of exactly 20 MB is accepted', async () => {
  const { failures } = await importFiles(services, [buildPhoto(800, 600, TWENTY_MEGABYTES)]);
  expect(failures).toEqual([]);
});

test('a camera photo above 20 MB is accepted', async () => {
  const photo = buildPhoto(8000, 6000, TWENTY_MEGABYTES + 1);
  const { attachments } = await importFiles(services, [photo], { source: 'camera' });
  expect(attachments).toMatchObject([{ width: 2400, height: 1800 }]);
});

test.each<[string, FileContent]>([
  ['File too large', buildPhoto(800, 600, TWENTY_MEGABYTES + 1)],
  ['The file is empty', buildTextFile('empty.pdf', '')],
  ['This file type is not supported', buildTextFile('notes.pdf', 'Plain text')],
  ['The PDF is damaged or incomplete', buildTextFile('partial.pdf', '%PDF-1.7\n1 0 obj')],
  ['The image is damaged', buildPhoto(0, 0)],
])('a refusal says "%s" and leaves no row and no file', async (message, content) => {
  const { failures } = await importFiles(services, [content]);
  expect(failures).toEqual([{ fileName: content.name, message: expect.stringContaining(message) }]);
  expectNothingStored();
});

test.each([
  ['PNG', '\x89PNG\r\n\x1A\n'],
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['WebP', 'RIFF\n\0\0\0WEBPVP8 '],
  ['GIF', 'GIF89a'],
])('a %s header is an image', (_, header) => {
  expect(detectFileType(Buffer.from(header, 'latin1'))).toBe('image');
});

test('a video in the same container as HEIC is not an image', () => {
  expect(detectFileType(Buffer.from('\0\0\0\x18ftypmp42', 'latin1'))).toBeNull();
});

test('one refused file does not stop the others, which keep their order', async () => {
  await importFiles(services, [buildPdf('b.pdf'), buildTextFile('x', 'x'), buildPdf('a.pdf')]);
  expect(loadDocuments(services).map(({ originalName }) => originalName)).toEqual([
    'b.pdf',
    'a.pdf',
  ]);
});

test('cancelling after the first file leaves no row and no file', async () => {
  const controller = new AbortController();
  const control: JobControl = {
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Adding file 2 of 2' && controller.abort(),
  };
  await expect(importFiles(services, [buildPhoto(), buildPdf()], { control })).rejects.toThrow(
    JobCancelledError,
  );
  expectNothingStored();
});

test('a failed commit leaves no row and no file', async () => {
  services.sqlite.isWriteFailing = true;
  await expect(importFiles(services, [buildPhoto(), buildPdf()])).rejects.toThrow();
  expectNothingStored();
});

test('a failure to store the thumbnail also removes the image', async () => {
  let moveCount = 0;
  services.files.onOperation = (operation) => {
    if (operation === 'move' && (moveCount += 1) === 2) throw new Error('The disk is full.');
  };
  const { failures } = await importFiles(services, [buildPhoto()]);
  expect(failures[0]?.message).toContain('free space');
  expectNothingStored();
});

test('a finished pick leaves nothing to recover', async () => {
  await importPhoto(services);
  expect(await recoverInterruptedPick(services)).toBeNull();
});
