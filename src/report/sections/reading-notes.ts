import { MEDICAL_DISCLAIMER } from '@/models/disclaimer';
import type { ReportData } from '@/models/report-data';

import { renderNote, renderSection } from '../blocks';
import type { Html } from '../html';

/** Renders the full disclaimer, and the definitions that the printed sections need. */
export function renderReadingNotes({ adherence, labResults, charts }: ReportData): Html[] {
  const definitions = [
    adherence?.days.length &&
      'Adherence is the doses taken, on time or late, out of all doses taken, missed or skipped.',
    labResults?.length && '↑ and ↓ mark a value outside the range entered with that result.',
    charts?.length &&
      'In a chart, a hollow point is a limit reported by the lab and not a measured value.',
  ].filter(Boolean);
  return renderSection('About this report', [
    [renderNote(MEDICAL_DISCLAIMER), definitions.length > 0 && renderNote(definitions.join(' '))],
  ]);
}
