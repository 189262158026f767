import type { LocalDate, LocalTime } from './local-date';
import type { DoseUnit } from './medicine';

export const DOSE_STATES = ['pending', 'taken', 'late', 'skipped', 'missed'] as const;
export type DoseState = (typeof DOSE_STATES)[number];
export type FinalDoseState = Exclude<DoseState, 'pending'>;

export const DOSE_STATE_LABELS: Record<DoseState, string> = {
  pending: 'Pending',
  taken: 'Taken',
  late: 'Late',
  skipped: 'Skipped',
  missed: 'Missed',
};

/** The part of a dose that marking, skipping and undoing change. */
export interface DoseOutcome {
  state: DoseState;
  /** Null also for a dose of a past day that was marked without a time. */
  takenAt: number | null;
  /** When the user set `state`. Null for a pending dose and for an automatic miss. */
  recordedAt: number | null;
}

export interface Dose extends DoseOutcome {
  id: string;
  medicineId: string;
  /** With `medicineId` and `plannedTime`, the identity of the dose in every time zone. */
  plannedDate: LocalDate;
  plannedTime: LocalTime;
  /** The day the dose counts for: the day before `plannedDate` if it precedes the day boundary. */
  doseDate: LocalDate;
  scheduledAt: number;
  snoozedUntil: number | null;
  /** The name, amount and unit are copies, so that editing the medicine never rewrites history. */
  medicineName: string;
  doseAmount: number;
  doseUnit: DoseUnit;
  /** The notifications handed to the OS for this dose, whether pending or delivered. */
  notificationIds: string[];
}

export function isDoseTaken({ state }: Pick<Dose, 'state'>): boolean {
  return state === 'taken' || state === 'late';
}
