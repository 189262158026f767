import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '@/platform/file-store';
import type { Printer, PrintJob } from '@/platform/printer';

/** Records each job and writes a PDF with one empty page for it. */
export class FakePrinter implements Printer {
  readonly jobs: PrintJob[] = [];

  constructor(private files: FileStore) {}

  async printToFile(job: PrintJob): Promise<string> {
    this.jobs.push(job);
    const document = await PDFDocument.create();
    document.addPage([job.pageSize.width, job.pageSize.height]);
    const uri = `${this.files.cacheDirectory}/print-${this.jobs.length}.pdf`;
    this.files.writeBytes(uri, await document.save({ objectsPerTick: Infinity }));
    return uri;
  }
}
