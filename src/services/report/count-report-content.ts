import { calculateAdherence, sumDoseCounts } from '@/models/adherence';
import type { DateRange, LocalDate } from '@/models/local-date';
import type { ReportDoseCounts, ReportRecordCounts } from '@/models/report-counts';
import { findFirstDoseDate } from '@/storage/adherence-repository';
import { listAttachments } from '@/storage/attachment-repository';
import { listImagingExams } from '@/storage/imaging-repository';
import { listLabResults } from '@/storage/lab-repository';

import type { Services } from '../services';
import { listMedicinesInRange } from './gather-medicines';

export function countReportDoses(services: Services, range: DateRange): ReportDoseCounts {
  const database = services.getDatabase();
  const medicines = listMedicinesInRange(database, range);
  return {
    medicineCount: medicines.length,
    adherence: calculateAdherence(sumDoseCounts(medicines.map(({ counts }) => counts))),
    firstDate: findFirstDoseDate(database),
  };
}

export function countReportRecords(services: Services, range: DateRange): ReportRecordCounts {
  const database = services.getDatabase();
  const allResults = listLabResults(database);
  const allExams = listImagingExams(database);
  const allAttachments = listAttachments(database);
  const isInRange = ({ date }: { date: LocalDate }): boolean =>
    date >= range.from && date <= range.to;

  const results = allResults.filter(isInRange);
  const markers = results.flatMap(({ values }) => values.map(({ marker }) => marker));
  const attachments = allAttachments.filter(isInRange);
  const pdfs = attachments.filter(({ mime }) => mime === 'application/pdf');
  const earlierResults = allResults.filter(({ date }) => date < range.from);
  const oldestResult = earlierResults.at(-1);
  const dates = [...allResults, ...allExams, ...allAttachments].map(({ date }) => date);
  return {
    labResultCount: results.length,
    markerCount: new Set(markers).size,
    examCount: allExams.filter(isInRange).length,
    imageCount: attachments.length - pdfs.length,
    pdfCount: pdfs.length,
    pdfSizeBytes: pdfs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    firstDate: dates.sort()[0] ?? null,
    earlierLabResults: oldestResult
      ? { count: earlierResults.length, firstDate: oldestResult.date }
      : null,
  };
}
