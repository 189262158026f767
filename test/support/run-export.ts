import type { DateRange } from '@/models/local-date';
import { REPORT_SECTIONS, type ReportOptions, type ReportSection } from '@/models/report-options';
import type { JobControl } from '@/services/job';
import { exportReport, type ExportedReport } from '@/services/report/export-report';
import type { Services } from '@/services/services';

/** The ten years that end on the date of `DEFAULT_NOW`. */
export const TEN_YEARS: DateRange = { from: '2017-01-22', to: '2027-01-21' };

export function listSectionsExcept(...excluded: ReportSection[]): ReportSection[] {
  return REPORT_SECTIONS.filter((section) => !excluded.includes(section));
}

/** The default is every section for `TEN_YEARS`. */
export function buildReportOptions(overrides: Partial<ReportOptions> = {}): ReportOptions {
  return { range: TEN_YEARS, sections: REPORT_SECTIONS, ...overrides };
}

export function runExport(
  services: Services,
  options: Partial<ReportOptions> = {},
  control: Partial<JobControl> = {},
): Promise<ExportedReport> {
  return exportReport(services, buildReportOptions(options), {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...control,
  });
}
