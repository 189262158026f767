export interface RecordCounts {
  /** Without deleted medicines. */
  medicines: number;
  /** Without pending doses. */
  doses: number;
  labResults: number;
  imagingExams: number;
  attachments: number;
  checkups: number;
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
