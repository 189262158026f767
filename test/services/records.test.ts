import type { EntryReference } from '@/models/attachment';
import { deleteAttachment, linkAttachment, loadDocuments } from '@/services/attachments';
import { deleteImagingExam, saveImagingExam } from '@/services/imaging-exams';
import {
  deleteLabResult,
  loadLabHistory,
  loadLabOverview,
  loadMarkerReadings,
  saveLabResult,
} from '@/services/lab-results';
import { listAttachments } from '@/storage/attachment-repository';
import { listImagingExams } from '@/storage/imaging-repository';
import { listLabResults } from '@/storage/lab-repository';

import { importPhoto } from '../support/import-files';
import { buildImagingInput, buildLabResult, buildLabValue } from '../support/record-builders';
import { createTestServices, type TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function addResult(date: string, altValue = 44): EntryReference {
  const input = buildLabResult(date, [buildLabValue('ALT', altValue)]);
  return { type: 'lab', id: saveLabResult(services, input) };
}

function addExam(date: string): EntryReference {
  return { type: 'imaging', id: saveImagingExam(services, buildImagingInput({ date })) };
}

test.each([
  ['a lab result', addResult, deleteLabResult],
  ['an imaging exam', addExam, deleteImagingExam],
])(
  'lab values rule 7: deleting %s unlinks its attachments and keeps them',
  async (_, addEntry, deleteEntry) => {
    const entry = addEntry('2026-12-14');
    await importPhoto(services, entry);

    deleteEntry(services, entry.id);

    expect(loadDocuments(services)).toMatchObject([{ ownerType: 'none', ownerId: null }]);
    expect(services.files.listFileUris()).toHaveLength(2);
  },
);

test('editing a result replaces its values and keeps its attachments', async () => {
  const entry = addResult('2026-12-14');
  await importPhoto(services, entry);

  const input = buildLabResult('2026-12-15', [buildLabValue('AST', 29)]);
  saveLabResult(services, input, { existingId: entry.id });

  expect(loadLabHistory(services)).toMatchObject([{ id: entry.id, values: [{ marker: 'AST' }] }]);
  expect(loadDocuments(services)).toMatchObject([{ ownerId: entry.id, date: '2026-12-15' }]);
});

test('the latest value is the one with the latest date, not the last entered', () => {
  addResult('2026-12-14', 44);
  addResult('2019-03-04', 142);
  expect(loadLabOverview(services).recentSeries[0]?.points.at(-1)?.value).toBe(44);
});

test('of two results on one date, the later entry is the latest', () => {
  addResult('2026-12-14', 44);
  services.clock.setTime(services.clock.getTime() + 1000);
  addResult('2026-12-14', 45);
  expect(loadMarkerReadings(services, 'ALT')[0]?.labValue.value).toBe(45);
});

test('a date range includes both ends, and dates an attachment by its entry', async () => {
  for (const date of ['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01']) {
    addExam(date);
    await importPhoto(services, addResult(date));
  }
  const range = { from: '2026-06-01', to: '2026-06-30' };
  for (const listRecords of [listLabResults, listImagingExams, listAttachments]) {
    const dates = listRecords(services.getDatabase(), range).map(({ date }) => date);
    expect(dates).toEqual(['2026-06-30', '2026-06-01']);
  }
});

test('saving a form does not take back a document that was linked elsewhere', async () => {
  const { id } = await importPhoto(services);
  const exam = addExam('2026-07-18');
  linkAttachment(services, id, exam);

  saveImagingExam(services, buildImagingInput(), { attachmentIds: [id] });

  expect(loadDocuments(services)[0]?.ownerId).toBe(exam.id);
});

test('a failed delete keeps the files of the attachment', async () => {
  const attachment = await importPhoto(services);
  services.sqlite.isWriteFailing = true;
  expect(() => deleteAttachment(services, attachment)).toThrow();
  expect(services.files.listFileUris()).toHaveLength(2);
});
