import type { Formatter } from '@/models/formatter';
import { formatMeasurements, IMAGING_TYPE_LABELS, type ImagingExam } from '@/models/imaging-exam';

import {
  renderEmptySection,
  renderMultiline,
  renderSection,
  renderTable,
  type Column,
} from '../blocks';
import { html, type Html } from '../html';

const LATEST_EXAM_COUNT = 2;
/** About two lines of Latin text. */
const SUMMARY_FINDINGS_LENGTH = 150;

const SUMMARY_COLUMNS: Column[] = [
  { heading: 'Date', width: 13 },
  { heading: 'Type', width: 14 },
  { heading: 'Findings' },
];

/** Part of a finding can say the opposite of the whole, so long findings are never shortened. */
function renderSummaryFindings({ findings }: ImagingExam): Html {
  return findings.length > SUMMARY_FINDINGS_LENGTH
    ? html`<span class="empty">The findings are in full under “All imaging”.</span>`
    : html`${findings}`;
}

/** Renders the latest exam of each of the two types that were done last. `exams` is newest first. */
export function renderLatestImaging(exams: ImagingExam[], formatter: Formatter): Html[] {
  if (exams.length === 0) return renderEmptySection('Imaging', 'No imaging in this period.');
  const rows = exams
    .filter((exam) => exam === exams.find(({ type }) => type === exam.type))
    .slice(0, LATEST_EXAM_COUNT)
    .map((exam) => {
      const measurements = formatMeasurements(exam, formatter);
      return {
        cells: [
          formatter.formatDate(exam.date),
          IMAGING_TYPE_LABELS[exam.type],
          [
            measurements !== '' && [html`<b>${measurements}.</b>`, ' '],
            renderSummaryFindings(exam),
          ],
        ],
      };
    });
  return renderSection('Latest imaging', [renderTable(SUMMARY_COLUMNS, rows)]);
}

export function renderImagingList(exams: ImagingExam[], formatter: Formatter): Html[] {
  const blocks = exams.map((exam) => {
    const title = [
      formatter.formatDate(exam.date),
      IMAGING_TYPE_LABELS[exam.type],
      formatMeasurements(exam, formatter),
    ];
    return html`<div class="exam">
      <p><b>${title.filter(Boolean).join(' · ')}</b></p>
      <p>${renderMultiline(exam.findings)}</p>
    </div>`;
  });
  return renderSection('All imaging', blocks);
}
