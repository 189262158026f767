import { strFromU8, unzipSync } from 'fflate';

import { exportBackup, shareBackup } from '@/services/backup/export-backup';
import { getAttachmentUri } from '@/services/file-paths';
import { JobCancelledError } from '@/services/job';
import { listAttachmentFiles } from '@/storage/backup-repository';
import { insertRows } from '@/storage/insert-rows';
import { attachments } from '@/storage/schema/records';

import {
  exportArchive,
  getEntry,
  hashBytes,
  importArchive,
  readManifest,
  stageArchive,
} from '../support/backup-archives';
import {
  addDocuments,
  createJobControl,
  createPdfBytes,
  createSourceServices,
  createTargetServices,
  SAMPLE_NOW,
} from '../support/backup-data';
import { queryRows, readStoredData } from '../support/stored-data';
import { parseDateTime, type TestServices } from '../support/test-services';

let services: TestServices;
beforeEach(async () => {
  services = await createSourceServices();
});

function listCacheFiles(): string[] {
  return services.files.listFileUris(services.files.cacheDirectory);
}

function removeFirstAttachmentFile(): void {
  const [attachment] = listAttachmentFiles(services.getDatabase());
  services.files.remove(getAttachmentUri(services.files, attachment?.fileUri ?? ''));
}

test('the archive is named after the local date', async () => {
  const { uri } = await exportBackup(services, createJobControl());
  expect(uri).toMatch(/\/Jadewell-backup-2027-01-21\.zip$/);
});

test('the manifest has the format version, the export time and the hash of every file', async () => {
  const entries = unzipSync(await exportArchive(services));
  const hashedPaths = Object.keys(entries).filter((path) => !path.startsWith('manifest.'));

  expect(hashedPaths).toHaveLength(5);
  expect(readManifest(entries)).toEqual({
    application: 'Jadewell',
    formatVersion: 1,
    appVersion: '1.0.0',
    exportedAt: new Date(parseDateTime(SAMPLE_NOW)).toISOString(),
    files: Object.fromEntries(
      hashedPaths.map((path) => [path, hashBytes(getEntry(entries, path))]),
    ),
    missingFiles: [],
  });
  expect(strFromU8(getEntry(entries, 'manifest.sha256'))).toBe(
    `${hashBytes(getEntry(entries, 'manifest.json'))}  manifest.json\n`,
  );
});

test('a large attachment is written in chunks of at most 256 KB', async () => {
  const pdfBytes = createPdfBytes('x'.repeat(1_000_000));
  await addDocuments(services, { name: 'large.pdf', bytes: pdfBytes });
  const chunkSizes: number[] = [];
  jest.spyOn(services.files, 'openWriter').mockImplementation((uri) => {
    services.files.writeBytes(uri, new Uint8Array());
    return { write: (bytes) => chunkSizes.push(bytes.length), close: () => undefined };
  });

  await exportBackup(services, createJobControl());

  expect(Math.max(...chunkSizes)).toBe(256 * 1024);
});

test('progress rises to 1 and never falls', async () => {
  const fractions: number[] = [];
  await exportBackup(services, {
    ...createJobControl(),
    onProgress: ({ fraction }) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('cancelling leaves no partial archive', async () => {
  const controller = new AbortController();
  const result = exportBackup(services, {
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Adding your documents' && controller.abort(),
  });
  await expect(result).rejects.toThrow(JobCancelledError);
  expect(listCacheFiles()).toEqual([]);
});

test('a full disk leaves no partial archive', async () => {
  let writeCount = 0;
  services.files.onOperation = (operation) => {
    if (operation === 'write' && (writeCount += 1) > 4) throw new Error('ENOSPC');
  };
  await expect(exportArchive(services)).rejects.toThrow('ENOSPC');
  expect(listCacheFiles()).toEqual([]);
});

test('a second export on one day keeps the archive that another app may be reading', async () => {
  await exportArchive(services);
  await exportArchive(services);
  expect(listCacheFiles()).toHaveLength(2);
});

test('the export time is recorded only once the share sheet has opened', async () => {
  const backup = await exportBackup(services, createJobControl());
  expect(services.settingsStore.getState().lastBackupAt).toBeNull();

  await shareBackup(services, backup);

  expect(services.sharer.sharedFiles).toEqual([{ uri: backup.uri, mimeType: 'application/zip' }]);
  expect(services.settingsStore.getState().lastBackupAt).toBe(parseDateTime(SAMPLE_NOW));
});

test('an attachment without its file is reported at the export and at the import', async () => {
  removeFirstAttachmentFile();
  const backup = await exportBackup(services, createJobControl());
  const { summary } = await stageArchive(services, services.files.getContent(backup.uri));
  expect([backup.missingAttachmentCount, summary.missingAttachmentCount]).toEqual([1, 1]);
});

test('an attachment without its file does not keep the rest from being restored', async () => {
  removeFirstAttachmentFile();
  const target = await createTargetServices();
  await importArchive(target, await exportArchive(services));
  expect(readStoredData(target)).toEqual(readStoredData(services));
});

test('more than 4 GB is refused before anything is written', async () => {
  jest.spyOn(services.files, 'getSize').mockReturnValue(1_400_000_000);
  await expect(exportArchive(services)).rejects.toThrow('limit of 4 GB');
  expect(listCacheFiles()).toEqual([]);
});

test('20,001 entries are refused, the manifest and its checksum included', async () => {
  const existingEntryCount = 7;
  const rows = Array.from({ length: 20_001 - existingEntryCount }, (_, index) => {
    const fileUri = `${index}.pdf`;
    services.files.writeBytes(getAttachmentUri(services.files, fileUri), new Uint8Array(1));
    const fields = {
      mime: 'application/pdf',
      sizeBytes: 1,
      takenAt: 0,
      ownerType: 'none',
    } as const;
    return { id: fileUri, fileUri, ...fields };
  });
  insertRows(services.getDatabase(), attachments, rows);
  await expect(exportArchive(services)).rejects.toThrow('limit of 20,000 files');
});

test('a row that an import would refuse stops the export', async () => {
  queryRows(services, "update lab_results set date = '2026-02-30'");
  await expect(exportArchive(services)).rejects.toThrow('Keep your earlier back-ups');
});
