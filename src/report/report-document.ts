import { calculateAdherence, sumDoseCounts } from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import type { MarkerSeries } from '@/models/marker-series';
import type { ReportAttachment, ReportData, ReportMedicine } from '@/models/report-data';

import { renderEmptySection, renderSection, renderUnbroken } from './blocks';
import { renderDocument } from './document-shell';
import { html, type Html, type HtmlContent } from './html';
import { HEADLINE_MARKERS } from './lab-values';
import { renderAttachmentList } from './sections/attachments';
import { renderDoseGrid } from './sections/dose-grid';
import { renderHeadlineFigures } from './sections/headline-figures';
import { renderImagingList, renderLatestImaging } from './sections/imaging';
import { renderLabTable } from './sections/lab-table';
import { renderLatestLabs } from './sections/latest-labs';
import { CHART_HEIGHTS, renderChartRows } from './sections/marker-charts';
import { renderMasthead } from './sections/masthead';
import { renderMedicineChanges } from './sections/medicine-changes';
import { renderMedicineTable } from './sections/medicine-table';
import { renderReadingNotes } from './sections/reading-notes';

/** Page 1 has room for this many medicines. */
const SUMMARY_MEDICINE_COUNT = 6;
/** From this many medicines on, page 1 needs tighter spacing. */
const DENSE_MEDICINE_COUNT = 3;

/** The medicines and charts of page 1. The others follow on later pages. */
interface Summary {
  medicines: ReportMedicine[];
  charts: MarkerSeries[];
}

/** Page 1 lists every medicine still in the plan, and stopped ones as far as room remains. */
function selectSummary(data: ReportData): Summary {
  const medicines = data.medicines ?? [];
  const current = medicines.filter(({ status }) => status !== 'stopped');
  const stopped = medicines.filter(({ status }) => status === 'stopped').reverse();
  return {
    medicines: [...current, ...stopped].slice(0, Math.max(current.length, SUMMARY_MEDICINE_COUNT)),
    charts: HEADLINE_MARKERS.flatMap(
      (marker) => data.charts?.find((series) => series.marker === marker) ?? [],
    ),
  };
}

function renderSummary(data: ReportData, summary: Summary, formatter: Formatter): Html {
  const { medicines, adherence, labResults, charts, imagingExams, attachments } = data;
  const density = summary.medicines.length >= DENSE_MEDICINE_COUNT ? 'dense' : 'regular';
  const hasNoDoses =
    adherence && calculateAdherence(sumDoseCounts(adherence.days)).finalCount === 0;
  const content: HtmlContent = [
    renderMasthead(data, formatter),
    renderHeadlineFigures(data, formatter),
    medicines?.length === 0 && renderEmptySection('Medicines', 'No medicines in this period.'),
    renderMedicineTable(
      adherence ? 'Medicines and adherence' : 'Medicines',
      summary.medicines,
      formatter,
    ),
    hasNoDoses && renderEmptySection('Adherence', 'No doses recorded in this period.'),
    labResults && renderLatestLabs(labResults, formatter),
    charts?.length === 0 &&
      renderEmptySection('Marker charts', 'No values to chart in this period.'),
    renderChartRows(summary.charts, CHART_HEIGHTS[density], formatter).map(renderUnbroken),
    imagingExams && renderLatestImaging(imagingExams, formatter),
    attachments?.length === 0 &&
      renderEmptySection('Attachments', 'No attachments in this period.'),
  ];
  return html`<div class="summary ${density}">${content}</div>`;
}

function listDetailBlocks(data: ReportData, summary: Summary, formatter: Formatter): Html[] {
  const medicines = data.medicines ?? [];
  const otherMedicines = medicines.filter((medicine) => !summary.medicines.includes(medicine));
  const otherCharts = (data.charts ?? []).filter((series) => !summary.charts.includes(series));
  return [
    ...(data.adherence ? renderDoseGrid(data.adherence, data.range, formatter) : []),
    ...renderMedicineTable('Other stopped medicines', otherMedicines, formatter),
    ...renderMedicineChanges(medicines, formatter),
    ...renderLabTable(data.labResults ?? [], formatter),
    ...renderSection(
      'Marker charts',
      renderChartRows(otherCharts, CHART_HEIGHTS.regular, formatter),
    ),
    ...renderImagingList(data.imagingExams ?? [], formatter),
  ];
}

/** A page break after a summary that is very short, or overflows, would leave a page nearly empty. */
function fillsFirstPage({ labResults }: ReportData, { medicines }: Summary): boolean {
  const hasLabResults = labResults !== null && labResults.length > 0;
  return hasLabResults && medicines.length <= SUMMARY_MEDICINE_COUNT;
}

/** Returns the HTML of every page that precedes the attached images and PDFs. */
export function renderReportDocument(
  data: ReportData,
  unreadableAttachments: ReportAttachment[],
  formatter: Formatter,
): string {
  const summary = selectSummary(data);
  const blocks = [
    ...listDetailBlocks(data, summary, formatter),
    ...renderAttachmentList(data.attachments ?? [], unreadableAttachments, formatter),
  ];
  // The notes share a page with the last block, so that they never stand alone on one.
  const details = [blocks.slice(0, -1), renderUnbroken([blocks.at(-1), renderReadingNotes(data)])];
  const startsNewPage = blocks.length > 0 && fillsFirstPage(data, summary);
  return renderDocument([
    renderSummary(data, summary, formatter),
    html`<div class="${startsNewPage && 'new-page'}">${details}</div>`,
  ]);
}
