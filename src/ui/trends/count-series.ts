import type { DoseCounts } from '@/models/adherence';
import { DOSE_STATE_LABELS, type FinalDoseState } from '@/models/dose';

export interface CountSeries {
  /** Also the name of the series' colour. */
  state: FinalDoseState;
  label: string;
  count: number;
}

export function listStateSeries(counts: DoseCounts): CountSeries[] {
  return (['taken', 'late', 'missed', 'skipped'] as const).map((state) => ({
    state,
    label: DOSE_STATE_LABELS[state],
    count: counts[state],
  }));
}

/** The three series of the year charts, in which skipped doses join the missed ones. */
export function listYearSeries({ taken, late, missed, skipped }: DoseCounts): CountSeries[] {
  return [
    { state: 'taken', label: 'Taken', count: taken },
    { state: 'late', label: 'Late', count: late },
    {
      state: 'missed',
      label: skipped > 0 ? 'Missed or skipped' : 'Missed',
      count: missed + skipped,
    },
  ];
}
