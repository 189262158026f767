import type { LinkedEntry } from '@/models/attachment';
import { MARKERS } from '@/models/lab-result';
import { toLocalDate, type DateRange, type LocalDate } from '@/models/local-date';
import { buildMarkerSeries } from '@/models/marker-series';
import type { ReportAdherence, ReportAttachment, ReportData } from '@/models/report-data';
import type { ReportOptions, ReportSection } from '@/models/report-options';
import { findFirstDoseDate, listDayCounts } from '@/storage/adherence-repository';
import { listAttachments } from '@/storage/attachment-repository';
import type { Database } from '@/storage/database';
import { listImagingExams } from '@/storage/imaging-repository';
import { listLabResults } from '@/storage/lab-repository';

import { getScheduleTime } from '../schedule-time';
import type { Services } from '../services';
import { gatherMedicines } from './gather-medicines';

function gatherAdherence(database: Database, range: DateRange, today: LocalDate): ReportAdherence {
  const firstDate = findFirstDoseDate(database);
  return {
    days: listDayCounts(database, range),
    today,
    trackingStartDate: firstDate !== null && firstDate <= range.to ? firstDate : null,
  };
}

/** The lab's name belongs to the lab table and the exam's type to the imaging list. */
function redactEntry(entry: LinkedEntry, sections: readonly ReportSection[]): LinkedEntry {
  if (entry.type === 'lab') return sections.includes('labs') ? entry : { ...entry, labName: null };
  return sections.includes('imaging') ? entry : { ...entry, title: 'Imaging' };
}

function gatherAttachments(database: Database, options: ReportOptions): ReportAttachment[] {
  const attachments = listAttachments(database, options.range);
  return [
    ...attachments.filter(({ mime }) => mime === 'image/jpeg'),
    ...attachments.filter(({ mime }) => mime === 'application/pdf'),
  ].map(({ fileUri, mime, date, caption, originalName, entry }, index) => ({
    number: index + 1,
    fileUri,
    mime,
    date,
    caption,
    originalName,
    entry: entry && redactEntry(entry, options.sections),
  }));
}

/** Reads the chosen sections for the chosen range. It is synchronous, so the data is consistent. */
export function gatherReportData(services: Services, options: ReportOptions): ReportData {
  const { range, sections } = options;
  const database = services.getDatabase();
  const { now, today } = getScheduleTime(services);
  const gatherSection = <Data>(section: ReportSection, gather: () => Data): Data | null =>
    sections.includes(section) ? gather() : null;
  const labResults = listLabResults(database, range);

  return {
    range,
    createdDate: toLocalDate(now),
    patientLabel: services.settingsStore.getState().patientLabel,
    medicines: gatherSection('medicines', () => gatherMedicines(database, options, today)),
    adherence: gatherSection('adherence', () => gatherAdherence(database, range, today)),
    labResults: gatherSection('labs', () => labResults),
    charts: gatherSection('charts', () =>
      MARKERS.flatMap((marker) => buildMarkerSeries(labResults, marker)),
    ),
    imagingExams: gatherSection('imaging', () => listImagingExams(database, range)),
    attachments: gatherSection('attachments', () => gatherAttachments(database, options)),
  };
}
