import type { FileStore } from '@/platform/file-store';
import type { Printer, PrintJob } from '@/platform/printer';

/** Returns a `Printer` that stores the PDF bytes from `print` in the cache directory. */
export function createFilePrinter(
  files: FileStore,
  print: (job: PrintJob) => Promise<Uint8Array>,
): Printer {
  return {
    async printToFile(job) {
      const uri = `${files.cacheDirectory}/${crypto.randomUUID()}.pdf`;
      files.writeBytes(uri, await print(job));
      return uri;
    },
  };
}
