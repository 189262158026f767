import {
  calculateAdherence,
  formatPercent,
  sumDoseCounts,
  formatDoseRatio,
} from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import { formatStiffness, type ImagingExam } from '@/models/imaging-exam';
import type { LabResult, Marker } from '@/models/lab-result';
import { formatFlaggedValue } from '@/models/lab-value-format';
import { listMarkerReadings } from '@/models/marker-series';
import { MARKER_DEFINITIONS } from '@/models/markers';
import type { ReportAdherence, ReportData } from '@/models/report-data';

import { renderDetail } from '../blocks';
import { html, type HtmlContent } from '../html';
import { HEADLINE_MARKERS } from '../lab-values';

interface Figure {
  label: string;
  value: string;
  detail: string;
}

function createAdherenceFigure({ days }: ReportAdherence, formatter: Formatter): Figure | null {
  const adherence = calculateAdherence(sumDoseCounts(days));
  if (adherence.percent === null) return null;
  return {
    label: 'Adherence',
    value: formatPercent(adherence),
    detail: formatDoseRatio(adherence, formatter),
  };
}

function createMarkerFigure(
  results: LabResult[],
  marker: Marker,
  formatter: Formatter,
): Figure | null {
  const [latest] = listMarkerReadings(results, marker);
  if (!latest) return null;
  return {
    label: MARKER_DEFINITIONS[marker].label,
    value: formatFlaggedValue(latest.labValue, formatter),
    detail: formatter.formatDate(latest.date),
  };
}

function createStiffnessFigure(exams: ImagingExam[], formatter: Formatter): Figure | null {
  for (const { stiffnessKpa, date } of exams) {
    if (stiffnessKpa === null) continue;
    const value = formatStiffness(stiffnessKpa, formatter);
    return { label: 'Stiffness', value, detail: formatter.formatDate(date) };
  }
  return null;
}

export function renderHeadlineFigures(data: ReportData, formatter: Formatter): HtmlContent {
  const figures = [
    data.adherence && createAdherenceFigure(data.adherence, formatter),
    ...HEADLINE_MARKERS.map((marker) =>
      createMarkerFigure(data.labResults ?? [], marker, formatter),
    ),
    createStiffnessFigure(data.imagingExams ?? [], formatter),
  ].filter((figure) => figure !== null);
  const tiles = figures.map(
    ({ label, value, detail }) =>
      html`<div class="figure">${renderDetail(label)}<b>${value}</b>${renderDetail(detail)}</div>`,
  );
  return tiles.length > 0 && html`<div class="figures">${tiles}</div>`;
}
