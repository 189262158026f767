import { createFormatter } from '@/models/formatter';
import { getOptionsError, type ReportOptions } from '@/models/report-options';
import { UserError } from '@/models/user-error';
import { getPageLayout } from '@/report/page-layout';
import { ReportPdf } from '@/report/pdf/report-pdf';
import { renderReportDocument } from '@/report/report-document';

import { reportProgress, type JobControl } from '../job';
import type { Services } from '../services';
import { appendAttachments } from './append-attachments';
import { countReportRecords } from './count-report-content';
import { gatherReportData } from './gather-report-data';
import { printToBytes } from './print-queue';
import { writeReportFile, type ReportFile } from './report-files';

// This module evaluates pdf-lib. Only the export route imports it, and a release build evaluates a
// route when it is first opened, so the launch does not pay for it.

export interface ExportedReport {
  file: ReportFile;
  /** The attachments that the report lists as unreadable instead of showing them. */
  unreadableCount: number;
}

/** Gathering, printing the records and finishing. Each attachment is one more step. */
const FIXED_STEP_COUNT = 3;

/** Writes the report into the export directory. A failed or cancelled run leaves no file. */
export async function exportReport(
  services: Services,
  options: ReportOptions,
  control: JobControl,
): Promise<ExportedReport> {
  const optionsError = getOptionsError(options, countReportRecords(services, options.range));
  if (optionsError !== null) throw new UserError(optionsError);

  await reportProgress(control, { label: 'Gathering your records', fraction: 0 });
  const data = gatherReportData(services, options);
  const attachments = data.attachments ?? [];
  const getFraction = (doneCount: number): number =>
    doneCount / (attachments.length + FIXED_STEP_COUNT);
  const locale = services.device.getLocaleSettings();
  const formatter = createFormatter(locale);
  const layout = getPageLayout(locale.regionCode);
  const pdf = await ReportPdf.create(layout, services.clock.getTime());

  // The first pages list the unreadable attachments, so they are printed last.
  const job = { services, control, formatter, layout, pdf };
  const unreadableAttachments = await appendAttachments(job, attachments, getFraction);
  await reportProgress(control, {
    label: 'Laying out the pages',
    fraction: getFraction(attachments.length + 1),
  });
  const html = renderReportDocument(data, unreadableAttachments, formatter);
  const printedBytes = await printToBytes(services, { ...layout, html }, control.signal);
  await pdf.addPrintedPages(printedBytes, 'start');

  await reportProgress(control, {
    label: 'Numbering the pages',
    fraction: getFraction(attachments.length + 2),
  });
  const bytes = await pdf.finish();
  await reportProgress(control, { label: 'Saving the PDF', fraction: 1 });
  return {
    file: writeReportFile(services, bytes, data.createdDate),
    unreadableCount: unreadableAttachments.length,
  };
}
