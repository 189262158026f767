import { calculateAdherence, sumDoseCounts } from '@/models/adherence';
import { addDaysToDate, type DateRange } from '@/models/local-date';
import type { ReportDoseCounts, ReportRecordCounts } from '@/models/report-counts';
import { findFirstDoseDate } from '@/storage/adherence-repository';
import { findFirstAttachmentDate, listAttachments } from '@/storage/attachment-repository';
import { countEntries } from '@/storage/entry-count-repository';
import { countMarkers } from '@/storage/lab-repository';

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
  const attachments = listAttachments(database, range);
  const pdfs = attachments.filter(({ mime }) => mime === 'application/pdf');
  const earlier = countEntries(database, 'lab', { from: '', to: addDaysToDate(range.from, -1) });
  const firstDates = [
    countEntries(database, 'lab').firstDate,
    countEntries(database, 'imaging').firstDate,
    findFirstAttachmentDate(database),
  ];
  return {
    labResultCount: countEntries(database, 'lab', range).count,
    markerCount: countMarkers(database, range),
    examCount: countEntries(database, 'imaging', range).count,
    imageCount: attachments.length - pdfs.length,
    pdfCount: pdfs.length,
    pdfSizeBytes: pdfs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    firstDate: firstDates.filter((date) => date !== null).sort()[0] ?? null,
    earlierLabResults:
      earlier.firstDate === null ? null : { count: earlier.count, firstDate: earlier.firstDate },
  };
}
