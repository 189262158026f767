import type { FileStore } from '@/platform/file-store';
import type { Printer, PrintJob } from '@/platform/printer';

import { decodeBase64 } from './base64';
import { createFilePrinter } from './file-printer';

declare global {
  interface Window {
    /** Exposed by the test harness, whose pages make no network request. */
    printPdfToBase64?: (job: PrintJob) => Promise<string>;
  }
}

async function requestPdf(job: PrintJob): Promise<Uint8Array> {
  if (window.printPdfToBase64) return decodeBase64(await window.printPdfToBase64(job));
  const response = await fetch(String(process.env.EXPO_PUBLIC_PRINT_URL), {
    method: 'POST',
    body: JSON.stringify(job),
  });
  if (!response.ok) {
    throw new Error(`The print server answered ${response.status}: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Has headless Chromium print each job, since a page cannot print itself to a file. */
export class BrowserPrinter implements Printer {
  isFailing = false;
  /** While true, a new job never settles. */
  isHanging = false;

  private filePrinter: Printer;

  constructor(files: FileStore) {
    this.filePrinter = createFilePrinter(files, requestPdf);
  }

  async printToFile(job: PrintJob): Promise<string> {
    if (this.isFailing) throw new Error('Injected print failure.');
    if (this.isHanging) return new Promise(() => undefined);
    return this.filePrinter.printToFile(job);
  }
}
