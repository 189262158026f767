import { DOSE_STATES, type DoseState } from './dose';
import type { Formatter } from './formatter';
import type { LocalDate } from './local-date';

export type DoseCounts = Record<DoseState, number>;

export interface DayCounts extends DoseCounts {
  date: LocalDate;
}

export interface MedicineCounts extends DoseCounts {
  medicineId: string;
}

export type DayStatus = 'met' | 'partial' | 'missed' | 'inProgress' | 'future' | 'none';

export interface Adherence {
  /** Doses taken on time or late. */
  takenCount: number;
  /** Doses that are no longer pending. */
  finalCount: number;
  /** Null when `finalCount` is 0. */
  percent: number | null;
}

export function sumDoseCounts(countsList: readonly DoseCounts[]): DoseCounts {
  const total: DoseCounts = { pending: 0, taken: 0, late: 0, skipped: 0, missed: 0 };
  for (const counts of countsList) {
    for (const state of DOSE_STATES) total[state] += counts[state];
  }
  return total;
}

export function calculateAdherence(counts: DoseCounts): Adherence {
  const takenCount = counts.taken + counts.late;
  const finalCount = takenCount + counts.missed + counts.skipped;
  const percent = finalCount === 0 ? null : Math.round((100 * takenCount) / finalCount);
  return { takenCount, finalCount, percent };
}

export function formatPercent({ percent }: Adherence): string {
  return percent === null ? '—' : `${percent}%`;
}

/** `counts` is undefined for a day without doses. */
export function getDayStatus(counts: DayCounts | undefined, today: LocalDate): DayStatus {
  if (counts === undefined) return 'none';
  if (counts.date > today) return 'future';
  if (counts.pending > 0) return 'inProgress';
  const { takenCount, finalCount } = calculateAdherence(counts);
  if (takenCount === finalCount) return 'met';
  return takenCount > 0 ? 'partial' : 'missed';
}

/** `81 of 87 doses` */
export function formatDoseRatio(
  { takenCount, finalCount }: Adherence,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(takenCount)} of ${formatter.formatCount(finalCount, 'dose')}`;
}

export function describeAdherence(adherence: Adherence, formatter: Formatter): string {
  if (adherence.percent === null) return 'Adherence: no doses recorded';
  return `Adherence ${formatPercent(adherence)}, ${formatDoseRatio(adherence, formatter)}`;
}

/** The doses of a day that were taken, and all its doses, pending ones included. */
export function getDayProgress(counts: DayCounts | undefined): { taken: number; total: number } {
  if (counts === undefined) return { taken: 0, total: 0 };
  const { takenCount, finalCount } = calculateAdherence(counts);
  return { taken: takenCount, total: finalCount + counts.pending };
}
