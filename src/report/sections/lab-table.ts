import type { Formatter } from '@/models/formatter';
import { MARKERS, type LabResult, type LabValue } from '@/models/lab-result';
import {
  formatFlaggedValue,
  BELOW_DETECTION_LABEL,
  formatReferenceRange,
  getRangeFlag,
  hasNumericText,
} from '@/models/lab-value-format';
import { MARKER_DEFINITIONS } from '@/models/markers';

import {
  appendNote,
  renderDetail,
  renderNote,
  renderSection,
  renderTableBlocks,
  type Column,
} from '../blocks';
import { html, type Html, type HtmlContent } from '../html';
import { findSharedUnit } from '../lab-values';

/** Three blocks of two-line rows fill a page. */
const BLOCK_ROW_COUNT = 7;

/** In percent. HBV DNA is always wide, to fit "Below detection". */
const WIDE_COLUMN_WIDTH = 15;
const NARROW_COLUMN_WIDTH = 11;
const MAX_WIDE_COLUMN_COUNT = 5;

const NOTE = 'The reference range from each lab sheet is printed below its value.';

function renderValue(labValue: LabValue, hasOwnUnit: boolean, formatter: Formatter): HtmlContent {
  const text = formatFlaggedValue(labValue, formatter, hasOwnUnit ? 'withUnit' : 'bare');
  const isLimit = labValue.belowDetection && hasNumericText(labValue);
  return [
    getRangeFlag(labValue) === null ? text : html`<b>${text}</b>`,
    isLimit && renderDetail(BELOW_DETECTION_LABEL),
    renderDetail(formatReferenceRange(labValue, formatter)),
  ];
}

/** Renders every result once, newest first, with a column for each marker that has a value. */
export function renderLabTable(results: LabResult[], formatter: Formatter): Html[] {
  const allValues = results.flatMap(({ values }) => values);
  const markerColumns = MARKERS.flatMap((marker) => {
    const values = allValues.filter((labValue) => labValue.marker === marker);
    return values.length > 0 ? [{ marker, sharedUnit: findSharedUnit(values) }] : [];
  });
  const valueColumnWidth =
    markerColumns.length > MAX_WIDE_COLUMN_COUNT ? NARROW_COLUMN_WIDTH : WIDE_COLUMN_WIDTH;
  const columns: Column[] = [
    { heading: 'Date and lab' },
    ...markerColumns.map(({ marker, sharedUnit }): Column => ({
      heading: [MARKER_DEFINITIONS[marker].shortLabel, renderDetail(sharedUnit ?? 'units vary')],
      width: marker === 'HBV_DNA' ? WIDE_COLUMN_WIDTH : valueColumnWidth,
      align: 'right',
    })),
  ];
  const rows = results.map(({ date, labName, notes, values }) => ({
    cells: [
      [formatter.formatDate(date), renderDetail(labName)],
      ...markerColumns.map(({ marker, sharedUnit }) => {
        const labValue = values.find((value) => value.marker === marker);
        return labValue ? renderValue(labValue, sharedUnit === null, formatter) : '—';
      }),
    ],
    notes,
  }));
  const blocks = renderTableBlocks(columns, rows, BLOCK_ROW_COUNT);
  return renderSection('All lab results', appendNote(blocks, renderNote(NOTE)));
}
