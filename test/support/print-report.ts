import type { Browser } from 'playwright-core';

import type { ReportOptions } from '@/models/report-options';
import type { Services } from '@/services/services';

import {
  createChromiumImageProcessor,
  createChromiumPrinter,
} from '../../dev/server/chromium-platform';
import { runExport } from './run-export';

/** Exports a report with Chromium as the printer and image processor, and returns the PDF. */
export async function printReport(
  browser: Browser,
  services: Services,
  options: Partial<ReportOptions> = {},
): Promise<Uint8Array> {
  const printer = createChromiumPrinter(browser, services.files);
  const imageProcessor = createChromiumImageProcessor(browser, services.files);
  const { file } = await runExport({ ...services, printer, imageProcessor }, options);
  return services.files.readBytes(file.uri);
}
