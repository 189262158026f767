import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '@/platform/file-store';
import type { Printer, PrintJob } from '@/platform/printer';

/** Records each job and writes a PDF with one empty page for it. */
export class FakePrinter implements Printer {
  readonly jobs: PrintJob[] = [];
  /** Awaited before each job writes its file. It may reject or stall to inject a failure. */
  onPrint: () => Promise<void> = async () => undefined;

  constructor(private files: FileStore) {}

  async printToFile(job: PrintJob): Promise<string> {
    if (!job.html.includes('</head>') || job.html.includes('@page')) {
      throw new Error('job.html needs a </head> tag and must have no @page rule.');
    }
    const jobNumber = this.jobs.push(job);
    await this.onPrint();
    const document = await PDFDocument.create();
    document.addPage([job.pageSize.width, job.pageSize.height]);
    const uri = `${this.files.cacheDirectory}/print-${jobNumber}.pdf`;
    this.files.writeBytes(uri, await document.save({ objectsPerTick: Infinity }));
    return uri;
  }
}
