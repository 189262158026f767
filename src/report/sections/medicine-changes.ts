import type { Formatter } from '@/models/formatter';
import { compareOldestFirst } from '@/models/local-date';
import { formatDoseAmount, formatSchedule } from '@/models/medicine';
import { type DoseSnapshot, type MedicineEvent } from '@/models/medicine-history';
import type { ReportMedicine } from '@/models/report-data';

import { renderDetail, renderSection, renderTableBlocks, type Column } from '../blocks';
import { html, type Html, type HtmlContent } from '../html';

const BLOCK_ROW_COUNT = 8;

const COLUMNS: Column[] = [
  { heading: 'Date', width: 13 },
  { heading: 'Medicine', width: 32 },
  { heading: 'Change' },
];

const EVENT_LABELS = {
  started: 'Started',
  paused: 'Paused',
  resumed: 'Resumed',
  ended: 'Stopped on its end date',
  deleted: 'Stopped and deleted from the plan',
};

function renderEvent(event: MedicineEvent, formatter: Formatter): HtmlContent {
  if (event.type === 'scheduleChanged') {
    return [
      `Schedule changed to: ${formatSchedule(event.next, formatter)}`,
      renderDetail(`Before: ${formatSchedule(event.previous, formatter)}`),
    ];
  }
  if (event.type !== 'doseChanged') return EVENT_LABELS[event.type];
  if (!event.previous) return `Dose changed to ${formatDoseAmount(event.next, formatter)}`;

  const isRenamed = event.previous.medicineName !== event.next.medicineName;
  const formatSnapshot = (snapshot: DoseSnapshot): string =>
    (isRenamed ? `${snapshot.medicineName} ` : '') + formatDoseAmount(snapshot, formatter);
  const subject = isRenamed ? 'Changed' : 'Dose changed';
  return `${subject} from ${formatSnapshot(event.previous)} to ${formatSnapshot(event.next)}`;
}

/** Returns the name that the medicine had just before `event`. */
function getNameAtEvent({ events, plan }: ReportMedicine, event: MedicineEvent): string {
  const nextChange = events.slice(events.indexOf(event)).find(({ type }) => type === 'doseChanged');
  if (nextChange?.type !== 'doseChanged') return plan.medicineName;
  return (nextChange.previous ?? nextChange.next).medicineName;
}

export function renderMedicineChanges(medicines: ReportMedicine[], formatter: Formatter): Html[] {
  const rows = medicines
    .flatMap((medicine) => medicine.events.map((event) => ({ medicine, event })))
    .sort((first, second) => compareOldestFirst(first.event, second.event))
    .reverse()
    .map(({ medicine, event }) => ({
      cells: [
        formatter.formatDate(event.date),
        html`<b>${getNameAtEvent(medicine, event)}</b>`,
        renderEvent(event, formatter),
      ],
    }));
  return renderSection('Medicine changes', renderTableBlocks(COLUMNS, rows, BLOCK_ROW_COUNT));
}
