import { getWeekdayName, listWeekdays, type Formatter } from './formatter';
import type { LocalDate, LocalTime } from './local-date';

export const DOSE_UNITS = ['tablet', 'capsule', 'mg', 'ml'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
export const FOLLOW_UP_MINUTE_OPTIONS = [0, 10, 15, 30, 60];
export const MAX_MEDICINE_NAME_LENGTH = 60;
export const MAX_TIMES_PER_DAY = 6;

/** The fields that the medicine editor sets. */
export interface MedicineInput {
  name: string;
  doseAmount: number;
  doseUnit: DoseUnit;
  /** Ascending, without duplicates. */
  times: LocalTime[];
  /** 1 is Monday. */
  weekdays: number[];
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
  remindersOn: boolean;
  /** 0 turns the follow-up off. */
  followUpMinutes: number;
  notes: string | null;
}

export interface Medicine extends MedicineInput {
  id: string;
  paused: boolean;
  createdAt: number;
  /** The last calendar date for which doses have been generated. */
  lastGeneratedDate: LocalDate;
  /** A deleted medicine keeps its row, so that its dose history stays attributable. */
  deletedAt: number | null;
}

export interface MedicinePause {
  id: string;
  medicineId: string;
  startedAt: number;
  endedAt: number | null;
}

export function isMedicineActive(medicine: Medicine): boolean {
  return !medicine.paused && medicine.deletedAt === null;
}

export function hasMedicineEnded(medicine: MedicineInput, today: LocalDate): boolean {
  return medicine.endDate !== null && medicine.endDate < today;
}

/** `0.5 mg`, `2 tablets` */
export function formatDoseAmount(
  { doseAmount, doseUnit }: { doseAmount: number; doseUnit: DoseUnit },
  formatter: Formatter,
): string {
  const isPlural = (doseUnit === 'tablet' || doseUnit === 'capsule') && doseAmount > 1;
  return `${formatter.formatNumber(doseAmount)} ${doseUnit}${isPlural ? 's' : ''}`;
}

/** `Every day, 13:00 and 20:00`, `Mon and Thu, 08:00` */
export function formatSchedule(
  { times, weekdays }: Pick<MedicineInput, 'times' | 'weekdays'>,
  formatter: Formatter,
): string {
  const dayNames = listWeekdays(formatter.locale.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'short'));
  const days = dayNames.length === EVERY_WEEKDAY.length ? 'Every day' : joinWithAnd(dayNames);
  return `${days}, ${joinWithAnd(times.map(formatter.formatTime))}`;
}

function joinWithAnd(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
