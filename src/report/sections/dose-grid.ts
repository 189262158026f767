import {
  calculateAdherence,
  formatPercent,
  getDayStatus,
  sumDoseCounts,
  type DayCounts,
  type DayStatus,
} from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import { groupBy } from '@/models/group-by';
import {
  getMonthRange,
  isDateInRange,
  listDates,
  splitDate,
  type DateRange,
  type LocalDate,
} from '@/models/local-date';
import type { ReportAdherence } from '@/models/report-data';
import { LIGHT_COLORS as COLORS } from '@/ui/tokens/colors';

import { appendNote, renderNote, renderSection } from '../blocks';
import { html, type Html } from '../html';

const LABELLED_DAYS = [1, 5, 10, 15, 20, 25, 30];

/** In view box units. */
const GRID = { width: 690, left: 54, top: 18, step: 17.4, cellSize: 14.4, percentRight: 628 };

const LEGEND: [DayStatus, string][] = [
  ['met', 'All doses taken'],
  ['partial', 'Some taken'],
  ['missed', 'None taken'],
  ['inProgress', 'Day in progress'],
  ['none', 'No doses tracked'],
];
const LEGEND_STEP = 108;

/** Each status differs in shape, so that the grid reads in greyscale. */
function renderCellShape(status: DayStatus): Html {
  const size = GRID.cellSize;
  const renderOutline = (fill: string, stroke: string, dashes = 'none'): Html =>
    html`<rect
      x="0.5"
      y="0.5"
      width="${size - 1}"
      height="${size - 1}"
      rx="3"
      fill="${fill}"
      stroke="${stroke}"
      stroke-dasharray="${dashes}"
    />`;
  switch (status) {
    case 'met':
      return html`<rect width="${size}" height="${size}" rx="3.5" fill="${COLORS.taken}" />`;
    case 'partial':
      return html`${renderOutline(COLORS.card, COLORS.caution)}<path
          d="M1 7.2H13.4V11A2.4 2.4 0 0 1 11 13.4H3.4A2.4 2.4 0 0 1 1 11Z"
          fill="${COLORS.late}"
        />`;
    case 'missed':
      return html`${renderOutline(COLORS.errorContainer, COLORS.error)}<path
          d="M4.4 4.4L10 10M10 4.4L4.4 10"
          stroke="${COLORS.error}"
          stroke-width="1.5"
        />`;
    case 'inProgress':
    case 'future':
      return renderOutline(COLORS.card, COLORS.textMuted, '2 2');
    case 'none':
      return html`<circle cx="${size / 2}" cy="${size / 2}" r="1.3" fill="${COLORS.skipped}" />`;
  }
}

/** A decade has thousands of cells, so each shape is rendered once. */
const CELL_SHAPES: Record<DayStatus, Html> = {
  met: renderCellShape('met'),
  partial: renderCellShape('partial'),
  missed: renderCellShape('missed'),
  inProgress: renderCellShape('inProgress'),
  future: renderCellShape('future'),
  none: renderCellShape('none'),
};

function getCellX(day: number): number {
  return GRID.left + (day - 1) * GRID.step;
}

function renderCell(status: DayStatus, x: number): Html {
  return html`<g transform="translate(${x.toFixed(1)})">${CELL_SHAPES[status]}</g>`;
}

/** `days` are the days of one month that have doses. Days outside `range` stay empty. */
function renderMonthRow(
  days: DayCounts[],
  month: LocalDate,
  { range, today, formatter }: { range: DateRange; today: LocalDate; formatter: Formatter },
): Html {
  const countsByDate = new Map(days.map((counts) => [counts.date, counts]));
  const cells = listDates(getMonthRange(month))
    .filter((date) => isDateInRange(date, range))
    .map((date) =>
      renderCell(getDayStatus(countsByDate.get(date), today), getCellX(splitDate(date).day)),
    );
  const adherence = calculateAdherence(sumDoseCounts(days));
  const counts = [adherence.takenCount, adherence.finalCount].map(formatter.formatNumber);
  return html`<text y="10.5">${formatter.formatShortMonthYear(month)}</text>${cells}
    <text
      x="${GRID.percentRight}"
      y="10.5"
      text-anchor="end"
      font-weight="700"
      style="fill: ${COLORS.text}"
      >${formatPercent(adherence)}</text
    >
    <text x="${GRID.width - 1}" y="10.5" text-anchor="end">${counts.join(' of ')}</text>`;
}

function renderGrid(monthRows: Html[]): Html {
  const dayLabels = LABELLED_DAYS.map(
    (day) =>
      html`<text x="${getCellX(day) + GRID.cellSize / 2}" y="13" text-anchor="middle"
        >${day}</text
      >`,
  );
  const rows = monthRows.map(
    (row, index) => html`<g transform="translate(0 ${GRID.top + index * GRID.step})">${row}</g>`,
  );
  const height = GRID.top + monthRows.length * GRID.step + 4;
  return html`<svg viewBox="0 0 ${GRID.width} ${height}" font-size="9">${dayLabels}${rows}</svg>`;
}

function renderLegend(): Html {
  const entries = LEGEND.map(([status, label], index) => {
    const x = GRID.left + index * LEGEND_STEP;
    return html`${renderCell(status, x)}<text x="${x + GRID.step + 2}" y="10.5">${label}</text>`;
  });
  return html`<svg viewBox="0 -3 ${GRID.width} 19" font-size="9">${entries}</svg>`;
}

/** Renders one row for each month of `range` that has doses, in one block per year. */
export function renderDoseGrid(
  { days, today, trackingStartDate }: ReportAdherence,
  range: DateRange,
  formatter: Formatter,
): Html[] {
  if (trackingStartDate === null) return [];
  const months = [...groupBy(days, ({ date }) => `${date.slice(0, 7)}-01`)];
  const grids = [...groupBy(months, ([month]) => splitDate(month).year).values()].map(
    (yearMonths) =>
      renderGrid(
        yearMonths.map(([month, monthDays]) =>
          renderMonthRow(monthDays, month, { range, today, formatter }),
        ),
      ),
  );
  const total = sumDoseCounts(days);
  const { formatDate, formatNumber } = formatter;
  const notes = [
    `Taken on time: ${formatNumber(total.taken)}. Late: ${formatNumber(total.late)}. Missed: ${formatNumber(total.missed)}. Skipped: ${formatNumber(total.skipped)}.`,
    `Dose tracking began on ${formatDate(trackingStartDate)}.`,
    'Each month counts only its days within this period.',
  ];
  const note = renderNote(notes.join(' '));
  return renderSection('Doses day by day', appendNote(grids, [renderLegend(), note]));
}
