import { strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_REFUSALS } from '@/models/backup-refusals';
import { UserError } from '@/models/user-error';

import {
  editAndRehash,
  editDatabase,
  editEntries,
  exportArchive,
  getEntry,
  importArchive,
} from '../support/backup-archives';
import { createSourceServices, createTargetServices } from '../support/backup-data';
import { readStoredData } from '../support/stored-data';
import type { TestServices } from '../support/test-services';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');
const FLAGS_OFFSET = 8;
const COMPRESSION_METHOD_OFFSET = 10;
const COMPRESSED_SIZE_OFFSET = 20;
const UNCOMPRESSED_SIZE_OFFSET = 24;

let source: TestServices;
let target: TestServices;
let archive: Uint8Array;
let attachmentPath: string;

beforeAll(async () => {
  source = await createSourceServices();
  archive = await exportArchive(source);
  attachmentPath = Object.keys(unzipSync(archive)).find((path) => path.endsWith('.pdf')) ?? '';
});
beforeEach(async () => {
  target = await createTargetServices();
});

function readPhoneState(): unknown[] {
  const { files, keyValueStore, notifier } = target;
  return [
    readStoredData(target),
    files.listFileUris(),
    [...keyValueStore.items],
    notifier.scheduled,
  ];
}

async function expectRefusal(bytes: Uint8Array, message: string): Promise<void> {
  const expectedState = readPhoneState();
  const result = importArchive(target, bytes);
  await expect(result).rejects.toBeInstanceOf(UserError);
  await expect(result).rejects.toThrow(message);
  expect(readPhoneState()).toEqual(expectedState);
}

function flipByte(bytes: Uint8Array, offset: number): Uint8Array {
  const copy = bytes.slice();
  copy[offset] = (copy[offset] ?? 0) ^ 1;
  return copy;
}

/** Overwrites the sizes that the central directory declares for its first `entryCount` entries. */
function declareSize(sizeBytes: number, entryCount: number): Uint8Array {
  const copy = Buffer.from(archive);
  let offset = 0;
  for (let index = 0; index < entryCount; index += 1) {
    offset = copy.indexOf(CENTRAL_HEADER_SIGNATURE, offset + 1);
    copy.writeUInt32LE(sizeBytes, offset + COMPRESSED_SIZE_OFFSET);
    copy.writeUInt32LE(sizeBytes, offset + UNCOMPRESSED_SIZE_OFFSET);
  }
  return copy;
}

test.each([
  ['a PDF', '%PDF-1.4\n%%EOF\n'],
  ['an empty file', ''],
])('%s is refused as not a ZIP', async (_, text) => {
  await expectRefusal(strToU8(text), BACKUP_REFUSALS.notZip);
});

test.each([
  ['without a manifest', { 'notes.txt': strToU8('notes') }],
  ['with the manifest of another app', { 'manifest.json': strToU8('{"name":"extension"}') }],
])('a ZIP %s is refused as not a back-up', async (_, entries) => {
  await expectRefusal(zipSync(entries), BACKUP_REFUSALS.notBackup);
});

test.each([1, 22, 100_000])(
  'an archive without its last %i bytes is refused',
  async (byteCount) => {
    await expectRefusal(archive.slice(0, -byteCount), BACKUP_REFUSALS.truncated);
  },
);

test.each([
  ['settings.json', '"dayBoundaryHour": 4'],
  ['database.sqlite', 'City Hospital'],
  ['manifest.json', '"exportedAt": "2027'],
])('one flipped byte in %s is refused', async (path, text) => {
  const offset = Buffer.from(archive).indexOf(text) + text.length - 1;
  await expectRefusal(flipByte(archive, offset), BACKUP_REFUSALS.damagedEntry(path));
});

test('one flipped byte in an attachment is refused', async () => {
  const offset = Buffer.from(archive).indexOf('sample report');
  await expectRefusal(flipByte(archive, offset), BACKUP_REFUSALS.damagedEntry(attachmentPath));
});

test('a missing attachment is refused', async () => {
  const bytes = editEntries(archive, (entries) => delete entries[attachmentPath]);
  await expectRefusal(bytes, BACKUP_REFUSALS.missingEntry(attachmentPath));
});

test('a newer format is refused with the version that made it', async () => {
  const bytes = editAndRehash(archive, (_, manifest) =>
    Object.assign(manifest, { formatVersion: 2, appVersion: '3.1.0', exportedAt: undefined }),
  );
  await expectRefusal(bytes, 'made by a newer Jadewell, version 3.1.0');
});

test('a newer schema version is refused', async () => {
  const bytes = editDatabase(source, archive, 'PRAGMA user_version = 999');
  await expectRefusal(bytes, BACKUP_REFUSALS.newerVersion('1.0.0'));
});

test.each([
  ['medicine', `update medicines set times = '["25:00"]'`],
  ['medicine', `update medicines set times = '["08:00","08:00"]'`],
  ['medicine', "update medicines set weekdays = 'not JSON'"],
  ['dose', "update doses set state = 'forgotten'"],
  ['dose', "update doses set medicine_id = 'absent-' || medicine_id"],
  ['lab result', "update lab_results set date = '2026-02-30'"],
  ['lab value', "update lab_values set value = 'high'"],
  ['lab value', "update lab_values set unit = 'furlongs'"],
  ['imaging entry', "update imaging_exams set findings = x'00'"],
  ['document', "update attachments set file_uri = '../../SQLite/jadewell.db'"],
  ['document', "update attachments set thumbnail_uri = '..'"],
  ['check-up', 'update checkups set lead_days = -1'],
])('an invalid %s is refused: %s', async (recordName, sql) => {
  const bytes = editDatabase(source, archive, sql);
  await expectRefusal(bytes, BACKUP_REFUSALS.invalidRecord(recordName));
});

test('an invalid setting is refused', async () => {
  const bytes = editAndRehash(archive, (entries) => {
    entries['settings.json'] = strToU8('{"dayBoundaryHour":12}');
  });
  await expectRefusal(bytes, BACKUP_REFUSALS.invalidRecord('setting'));
});

test.each([
  ['empty', () => new Uint8Array()],
  ['not SQLite', () => strToU8('text'.repeat(1000))],
  ['corrupt', (bytes: Uint8Array) => bytes.slice().fill(0xff, 8192, 32_768)],
])('a database that is %s is refused although its hash matches', async (_, damage) => {
  const bytes = editAndRehash(archive, (entries) => {
    entries['database.sqlite'] = damage(getEntry(entries, 'database.sqlite'));
  });
  await expectRefusal(bytes, BACKUP_REFUSALS.damagedDatabase);
});

test('a database that lacks a column is refused', async () => {
  const bytes = editDatabase(source, archive, 'alter table lab_results drop column notes');
  await expectRefusal(bytes, BACKUP_REFUSALS.damagedDatabase);
});

test.each([
  '../outside.txt',
  'attachments/../../outside.txt',
  '/outside.txt',
  '..\\outside.txt',
  'C:\\outside.txt',
])('the entry path %s is refused', async (path) => {
  const bytes = editEntries(archive, (entries) => (entries[path] = strToU8('text')));
  await expectRefusal(bytes, BACKUP_REFUSALS.unsafePath);
});

test('declared sizes above 4 GB are refused', async () => {
  await expectRefusal(declareSize(2_100_000_000, 2), BACKUP_REFUSALS.tooLarge);
});

test('one declared size above 256 MB is refused', async () => {
  await expectRefusal(declareSize(256_000_001, 1), BACKUP_REFUSALS.entryTooLarge);
});

test('more than 20,000 entries are refused', async () => {
  const bytes = editEntries(archive, (entries) => {
    for (let index = 0; index < 20_000; index += 1) entries[`file-${index}`] = new Uint8Array();
  });
  await expectRefusal(bytes, BACKUP_REFUSALS.tooManyEntries);
});

test('two back-ups in one ZIP are refused', async () => {
  const entries = unzipSync(archive);
  await expectRefusal(
    zipSync({ january: entries, march: entries }),
    BACKUP_REFUSALS.severalBackups,
  );
});

test('a ZIP that holds the archive as a file is refused', async () => {
  await expectRefusal(zipSync({ 'Jadewell-backup.zip': archive }), BACKUP_REFUSALS.nestedZip);
});

test.each([
  ['a password', FLAGS_OFFSET, BACKUP_REFUSALS.encrypted],
  ['Deflate64 compression', COMPRESSION_METHOD_OFFSET, BACKUP_REFUSALS.unsupportedCompression],
])('a ZIP with %s is refused', async (_, fieldOffset, message) => {
  const bytes = zipSync(unzipSync(archive));
  const firstHeaderOffset = Buffer.from(bytes).indexOf(CENTRAL_HEADER_SIGNATURE);
  await expectRefusal(flipByte(bytes, firstHeaderOffset + fieldOffset), message);
});

test('a read error is not reported as a damaged archive', async () => {
  target.files.onOperation = (operation) => {
    if (operation === 'read') throw new Error('EIO');
  };
  await expect(importArchive(target, archive)).rejects.not.toBeInstanceOf(UserError);
});
