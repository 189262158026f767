import { calculateAdherence, formatPercent } from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import { formatDoseAmount, formatSchedule } from '@/models/medicine';
import type { MedicineEvent } from '@/models/medicine-history';
import type { MedicineAdherence, ReportMedicine } from '@/models/report-data';

import {
  appendNote,
  renderDetail,
  renderNote,
  renderSection,
  renderTableBlocks,
  type Column,
  type Row,
} from '../blocks';
import { html, type Html, type HtmlContent } from '../html';

const BLOCK_ROW_COUNT = 8;

const ADHERENCE_COLUMNS: Column[] = [
  { heading: 'Taken', width: 6.5, align: 'right' },
  { heading: 'Late', width: 5.5, align: 'right' },
  { heading: 'Missed', width: 6.5, align: 'right' },
  { heading: 'Skipped', width: 7, align: 'right' },
  { heading: 'Longest gap', width: 10.5, align: 'right' },
  { heading: 'Adherence', width: 9.5, align: 'right' },
];

const ADHERENCE_NOTE =
  'Late: over 60 minutes after the planned time. Missed includes doses never marked. Longest gap: most doses in a row not taken, and its start.';

function findLastEvent(
  { events }: ReportMedicine,
  ...types: MedicineEvent['type'][]
): MedicineEvent | undefined {
  return events.filter(({ type }) => types.includes(type)).at(-1);
}

/** `Stopped 3 Aug 2026`, `Paused since 3 Aug 2026`, or null for a medicine that is being taken. */
function formatStatus(medicine: ReportMedicine, { formatDate }: Formatter): string | null {
  if (medicine.status === 'active') return null;
  if (medicine.status === 'paused') {
    const pause = findLastEvent(medicine, 'paused');
    return pause ? `Paused since ${formatDate(pause.date)}` : 'Paused throughout';
  }
  const stop = findLastEvent(medicine, 'ended', 'deleted');
  return stop ? `Stopped ${formatDate(stop.date)}` : 'Stopped';
}

/** The start date must not read as the date since which the printed amount has been taken. */
function renderPlanDates(medicine: ReportMedicine, { formatDate }: Formatter): HtmlContent {
  const change = findLastEvent(medicine, 'doseChanged');
  return [
    renderDetail(`Started ${formatDate(medicine.startDate)}`),
    renderDetail(change && `Changed ${formatDate(change.date)}`),
  ];
}

/** `Paused 3 Aug 2026 – 12 Aug 2026` or `Paused 3 times`, for a medicine that has been resumed. */
function formatPastPauses(medicine: ReportMedicine, { formatDate }: Formatter): string | null {
  const resumptions = medicine.events.filter(({ type }) => type === 'resumed');
  const [resumption] = resumptions;
  if (!resumption) return null;
  if (resumptions.length > 1) return `Paused ${resumptions.length} times`;
  const pause = findLastEvent(medicine, 'paused');
  return `Paused ${pause ? `${formatDate(pause.date)} –` : 'until'} ${formatDate(resumption.date)}`;
}

function renderActiveSchedule(medicine: ReportMedicine, formatter: Formatter): HtmlContent {
  const change = findLastEvent(medicine, 'scheduleChanged');
  return [
    formatSchedule(medicine.plan, formatter),
    renderDetail(change && `Changed ${formatter.formatDate(change.date)}`),
    renderDetail(formatPastPauses(medicine, formatter)),
  ];
}

function renderPlanCells(medicine: ReportMedicine, formatter: Formatter): HtmlContent[] {
  const { plan } = medicine;
  const status = formatStatus(medicine, formatter);
  return [
    html`<b>${plan.medicineName}</b>
      <span class="nowrap">${formatDoseAmount(plan, formatter)}</span>
      ${renderPlanDates(medicine, formatter)}`,
    status === null
      ? renderActiveSchedule(medicine, formatter)
      : [html`<b>${status}</b>`, renderDetail(formatSchedule(plan, formatter))],
  ];
}

function renderAdherenceCells(
  { counts, longestUntakenRun: run }: MedicineAdherence,
  { formatNumber, formatCount, formatDate }: Formatter,
): HtmlContent[] {
  return [
    ...[counts.taken, counts.late, counts.missed, counts.skipped].map(formatNumber),
    run ? [formatCount(run.doseCount, 'dose'), renderDetail(formatDate(run.firstDate))] : '—',
    html`<b>${formatPercent(calculateAdherence(counts))}</b>`,
  ];
}

function createRow(medicine: ReportMedicine, formatter: Formatter): Row {
  const { adherence, upcomingPlan: next } = medicine;
  return {
    cells: [
      ...renderPlanCells(medicine, formatter),
      ...(adherence ? renderAdherenceCells(adherence, formatter) : []),
    ],
    notes:
      next &&
      `Changing to: ${next.medicineName} ${formatDoseAmount(next, formatter)}. ${formatSchedule(next, formatter)}`,
  };
}

export function renderMedicineTable(
  title: string,
  medicines: ReportMedicine[],
  formatter: Formatter,
): Html[] {
  const hasAdherence = medicines.some(({ adherence }) => adherence !== null);
  const columns: Column[] = hasAdherence
    ? [{ heading: 'Medicine', width: 27.5 }, { heading: 'Schedule' }, ...ADHERENCE_COLUMNS]
    : [{ heading: 'Medicine' }, { heading: 'Schedule' }];
  const rows = medicines.map((medicine) => createRow(medicine, formatter));
  const blocks = renderTableBlocks(columns, rows, BLOCK_ROW_COUNT);
  return renderSection(title, appendNote(blocks, hasAdherence && renderNote(ADHERENCE_NOTE)));
}
