import type { Formatter } from '@/models/formatter';
import { MARKERS, type LabResult } from '@/models/lab-result';
import { formatFlaggedValue, formatReferenceRange } from '@/models/lab-value-format';
import { listMarkerReadings, type MarkerReading } from '@/models/marker-series';
import { MARKER_DEFINITIONS } from '@/models/markers';

import { renderEmptySection, renderSection, renderTable, type Column } from '../blocks';
import { html, type Html, type HtmlContent } from '../html';
import { findSharedUnit } from '../lab-values';

const READING_COUNT = 3;

const LEADING_COLUMNS: Column[] = [
  { heading: 'Marker', width: 12 },
  { heading: 'Unit', width: 9.5 },
  { heading: 'Latest range', width: 13 },
];

/** One marker's latest readings, newest first. */
type Readings = [MarkerReading, ...MarkerReading[]];

/** A column of values. `findReading` returns a marker's reading in it, if it has one. */
interface ValueColumn {
  heading: string;
  findReading: (readings: Readings) => MarkerReading | undefined;
  isDateInCell: boolean;
}

/**
 * Returns one column per result when three results hold all the readings. Otherwise the markers
 * were tested on different days, and each cell carries its own date.
 */
function listValueColumns(
  results: LabResult[],
  readingsByMarker: Readings[],
  formatter: Formatter,
): ValueColumn[] {
  const resultIds = new Set(readingsByMarker.flat().map(({ labValue }) => labValue.labResultId));
  if (resultIds.size <= READING_COUNT) {
    return results
      .filter(({ id }) => resultIds.has(id))
      .map(({ id, date }): ValueColumn => ({
        heading: formatter.formatDate(date),
        findReading: (readings) => readings.find(({ labValue }) => labValue.labResultId === id),
        isDateInCell: false,
      }))
      .reverse();
  }
  return ['Latest', 'Previous', 'Earlier']
    .map((heading, index): ValueColumn => ({
      heading,
      findReading: (readings) => readings[index],
      isDateInCell: true,
    }))
    .reverse();
}

function renderCells(
  readings: Readings,
  columns: ValueColumn[],
  formatter: Formatter,
): HtmlContent[] {
  const [latest] = readings;
  const sharedUnit = findSharedUnit(readings.map(({ labValue }) => labValue));
  const range = formatReferenceRange(latest.labValue, formatter);
  const valueCells = columns.map(({ findReading, isDateInCell }) => {
    const reading = findReading(readings);
    if (!reading) return '—';
    const text = formatFlaggedValue(reading.labValue, formatter, sharedUnit ? 'bare' : 'withUnit');
    return [
      reading === latest ? html`<b>${text}</b>` : text,
      isDateInCell && [
        ' ',
        html`<small class="cell-date">(${formatter.formatDate(reading.date)})</small>`,
      ],
    ];
  });
  return [
    MARKER_DEFINITIONS[latest.labValue.marker].label,
    sharedUnit,
    range && (sharedUnit ? range : `${range} ${latest.labValue.unit}`),
    ...valueCells,
  ];
}

/** Renders the latest three values of each marker, oldest on the left. */
export function renderLatestLabs(results: LabResult[], formatter: Formatter): Html[] {
  if (results.length === 0)
    return renderEmptySection('Lab results', 'No lab results in this period.');
  const readingsByMarker = MARKERS.flatMap((marker): Readings[] => {
    const [latest, ...earlier] = listMarkerReadings(results, marker).slice(0, READING_COUNT);
    return latest ? [[latest, ...earlier]] : [];
  });
  const valueColumns = listValueColumns(results, readingsByMarker, formatter);
  // With fewer value columns, equal widths keep each value near its marker.
  const isFull = valueColumns.length === READING_COUNT;
  const columns: Column[] = [
    ...LEADING_COLUMNS.map((column) => (isFull ? column : { heading: column.heading })),
    ...valueColumns.map(({ heading }): Column => ({ heading, align: 'right' })),
  ];
  const rows = readingsByMarker.map((readings) => ({
    cells: renderCells(readings, valueColumns, formatter),
  }));
  return renderSection('Latest lab results', [renderTable(columns, rows)]);
}
