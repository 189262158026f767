import { PDFDocument } from '@cantoo/pdf-lib';

import { MAX_REPORT_IMAGE_COUNT } from '@/models/report-options';
import { getExportDirectory } from '@/services/file-paths';
import { JobCancelledError } from '@/services/job';
import { IMAGE_BATCH_SIZE } from '@/services/report/append-attachments';
import { findReportFile } from '@/services/report/report-files';

import { AMERICAN_LOCALE } from '../fakes/fake-device';
import { createFakeImage } from '../fakes/fake-image-processor';
import { storeAttachment } from '../support/report-records';
import { listSectionsExcept, runExport } from '../support/run-export';
import { createTestServices, type TestServices } from '../support/test-services';

const PDF_FIELDS = { mime: 'application/pdf', originalName: 'sheet.pdf' } as const;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function storeImages(count: number): void {
  for (let index = 0; index < count; index += 1) storeAttachment(services, createFakeImage(30, 40));
}

function listCacheFiles(): string[] {
  return services.files.listFileUris(services.files.cacheDirectory);
}

async function createOnePagePdf(): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  document.addPage().drawText('ALT 44');
  return document;
}

async function exportAndCountPages(): Promise<{ pageCount: number; unreadableCount: number }> {
  const { file, unreadableCount } = await runExport(services);
  const document = await PDFDocument.load(services.files.getContent(file.uri));
  return { pageCount: document.getPageCount(), unreadableCount };
}

describe('the file', () => {
  test('is named by its creation date and lies in the export directory', async () => {
    const { file } = await runExport(services);
    expect(services.files.listFileUris(getExportDirectory(services.files))).toEqual([file.uri]);
    expect(file.uri).toMatch(/\/Jadewell-report-2027-01-21\.pdf$/);
  });

  test('does not overwrite an earlier report of the same day', async () => {
    await runExport(services);
    await runExport(services);
    expect(listCacheFiles()).toHaveLength(2);
  });

  test('is found by its id', async () => {
    const { file } = await runExport(services);
    expect(findReportFile(services, file.id)).toEqual(file);
  });

  test('is not found by an id that is a path', async () => {
    const { file } = await runExport(services);
    expect(findReportFile(services, `${file.id}/..`)).toBeNull();
  });

  test('is A4 in Britain', async () => {
    await runExport(services);
    expect(services.printer.jobs[0]?.pageSize).toEqual({ width: 595, height: 842 });
  });

  test('is Letter in the United States', async () => {
    services.device.localeSettings = AMERICAN_LOCALE;
    await runExport(services);
    expect(services.printer.jobs[0]?.pageSize).toEqual({ width: 612, height: 792 });
  });
});

describe('refusal before printing', () => {
  afterEach(() => expect(services.printer.jobs).toEqual([]));

  test('of an inverted range', async () => {
    const range = { from: '2027-01-02', to: '2027-01-01' };
    await expect(runExport(services, { range })).rejects.toThrow('From date is after the To date');
  });

  test('of no section', async () => {
    await expect(runExport(services, { sections: [] })).rejects.toThrow('at least one section');
  });

  test('of one image more than the limit', async () => {
    storeImages(MAX_REPORT_IMAGE_COUNT + 1);
    await expect(runExport(services)).rejects.toThrow('up to 100 images, and this period has 101');
  });

  test('of attached PDFs above the size limit', async () => {
    storeAttachment(services, null, { ...PDF_FIELDS, sizeBytes: 50 * 1024 * 1024 + 1 });
    await expect(runExport(services)).rejects.toThrow('up to 50 MB of attached PDFs');
  });
});

describe('attachments', () => {
  test('the image limit does not apply when the section is off', async () => {
    storeImages(MAX_REPORT_IMAGE_COUNT + 1);
    await runExport(services, { sections: listSectionsExcept('attachments') });
    expect(services.printer.jobs).toHaveLength(1);
  });

  test('all images up to the limit are printed, one batch per HTML string', async () => {
    storeImages(MAX_REPORT_IMAGE_COUNT);
    await runExport(services);
    const imageCounts = services.printer.jobs.map(({ html }) => html.split('<img').length - 1);
    expect(Math.max(...imageCounts)).toBe(IMAGE_BATCH_SIZE);
    expect(imageCounts.reduce((sum, count) => sum + count)).toBe(MAX_REPORT_IMAGE_COUNT);
  });

  test.each([
    ['a missing image', null, {}],
    ['a corrupt image', new Uint8Array(64), {}],
    ['a missing PDF', null, PDF_FIELDS],
    ['a corrupt PDF', new TextEncoder().encode('%PDF-1.7 truncated'), PDF_FIELDS],
  ])('%s is listed as unreadable and adds no page', async (_, bytes, fields) => {
    storeAttachment(services, bytes, fields);
    expect(await exportAndCountPages()).toEqual({ pageCount: 1, unreadableCount: 1 });
    expect(services.printer.jobs[0]?.html).toContain('the file could not be read');
  });

  test('a PDF that needs a password is unreadable', async () => {
    const document = await createOnePagePdf();
    document.encrypt({ userPassword: 'user', ownerPassword: 'owner' });
    storeAttachment(services, await document.save(), PDF_FIELDS);
    expect(await exportAndCountPages()).toEqual({ pageCount: 1, unreadableCount: 1 });
  });

  test('a PDF with one undecodable page adds no page, and the next PDF is appended', async () => {
    const damaged = await createOnePagePdf();
    const stream = damaged.context.stream('not deflate data', { Filter: 'FlateDecode' });
    damaged.addPage().node.addContentStream(damaged.context.register(stream));
    storeAttachment(services, await damaged.save(), PDF_FIELDS);
    storeAttachment(services, await (await createOnePagePdf()).save(), PDF_FIELDS);
    expect(await exportAndCountPages()).toEqual({ pageCount: 2, unreadableCount: 1 });
  });
});

describe('intermediate files', () => {
  beforeEach(() => storeImages(IMAGE_BATCH_SIZE + 1));

  test('are removed on success', async () => {
    const { file } = await runExport(services);
    expect(listCacheFiles()).toEqual([file.uri]);
  });

  test('are removed when a later print fails', async () => {
    services.printer.onPrint = async () => {
      if (services.printer.jobs.length === 2) throw new Error('The web view crashed.');
    };
    await expect(runExport(services)).rejects.toThrow('The web view crashed.');
    expect(listCacheFiles()).toEqual([]);
  });

  test('are removed when the final write fails', async () => {
    services.files.onOperation = (operation, uri) => {
      if (operation === 'writeBytes' && uri.includes('Jadewell')) throw new Error('Disk full.');
    };
    await expect(runExport(services)).rejects.toThrow('Disk full.');
    expect(listCacheFiles()).toEqual([]);
    expect(services.files.listDirectory(getExportDirectory(services.files))).toEqual([]);
  });

  test.each(['Adding attachment 3 of 7', 'Laying out the pages', 'Saving the PDF'])(
    'are removed on a cancel at "%s"',
    async (cancelLabel) => {
      const controller = new AbortController();
      const onProgress = ({ label }: { label: string }): void => {
        if (label === cancelLabel) controller.abort();
      };
      const run = runExport(services, {}, { signal: controller.signal, onProgress });
      await expect(run).rejects.toThrow(JobCancelledError);
      expect(listCacheFiles()).toEqual([]);
    },
  );
});

test('progress rises from 0 to 1', async () => {
  storeImages(2);
  const fractions: number[] = [];
  await runExport(services, {}, { onProgress: ({ fraction }) => fractions.push(fraction) });
  expect(fractions).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});
