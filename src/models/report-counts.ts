import type { Adherence } from './adherence';
import type { LocalDate } from './local-date';
import type { AttachmentTotals } from './report-options';

/** What the dose sections of a report would hold for one range. */
export interface ReportDoseCounts {
  medicineCount: number;
  adherence: Adherence;
  /** The first day with doses, whatever the range. */
  firstDate: LocalDate | null;
}

/** What the record sections of a report would hold for one range. */
export interface ReportRecordCounts extends AttachmentTotals {
  labResultCount: number;
  markerCount: number;
  examCount: number;
  /** The date of the oldest lab result, exam or attachment, whatever the range. */
  firstDate: LocalDate | null;
  /** The lab results before the range. Null if there is none. */
  earlierLabResults: { count: number; firstDate: LocalDate } | null;
}

export interface ReportCounts {
  doses: ReportDoseCounts;
  records: ReportRecordCounts;
}
