import type { DayCounts, DoseCounts } from './adherence';
import type { DatedAttachment } from './attachment';
import type { ImagingExam } from './imaging-exam';
import type { LabResult } from './lab-result';
import type { DateRange, LocalDate } from './local-date';
import type { MarkerSeries } from './marker-series';
import type { MedicineHistory } from './medicine-history';
import type { UntakenRun } from './untaken-run';

export interface MedicineAdherence {
  counts: DoseCounts;
  longestUntakenRun: UntakenRun | null;
}

export interface ReportMedicine extends MedicineHistory {
  /** Null if the adherence section is off. */
  adherence: MedicineAdherence | null;
}

export interface ReportAdherence {
  /** One entry for each day in the range that has doses, in chronological order. */
  days: DayCounts[];
  /** The current dose day. */
  today: LocalDate;
  /** The first day with doses. Null if there is none up to the end of the range. */
  trackingStartDate: LocalDate | null;
}

export interface ReportAttachment extends Pick<
  DatedAttachment,
  'fileUri' | 'mime' | 'date' | 'caption' | 'originalName' | 'entry'
> {
  /** Starts at 1, in the order of printing. */
  number: number;
}

/** All that a report can print. A section that is off is null, so no template can print it. */
export interface ReportData {
  range: DateRange;
  createdDate: LocalDate;
  patientLabel: string | null;
  medicines: ReportMedicine[] | null;
  adherence: ReportAdherence | null;
  /** Newest first. */
  labResults: LabResult[] | null;
  /** In the order of `MARKERS`. */
  charts: MarkerSeries[] | null;
  /** Newest first. */
  imagingExams: ImagingExam[] | null;
  /** Images first, then PDFs. */
  attachments: ReportAttachment[] | null;
}
