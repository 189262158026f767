import type { Dose } from './dose';
import { getMedicineSnapshot } from './dose-slots';
import {
  compareOldestFirst,
  isDateInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './local-date';
import type { Medicine, MedicinePause } from './medicine';
import {
  findPeriodValue,
  isSameSchedule,
  listSchedulePeriods,
  type PlannedDay,
  type Schedule,
} from './schedule-history';

export type DoseSnapshot = Pick<Dose, 'medicineName' | 'doseAmount' | 'doseUnit'>;
type DatedSnapshot = DoseSnapshot & Pick<Dose, 'doseDate'>;
export type MedicinePlan = DoseSnapshot & Schedule;

export type MedicineEvent = { date: LocalDate } & (
  | { type: 'started' | 'paused' | 'resumed' | 'ended' | 'deleted' }
  /** `previous` is null if it held only before the range. */
  | { type: 'doseChanged'; previous: DoseSnapshot | null; next: DoseSnapshot }
  | { type: 'scheduleChanged'; previous: Schedule; next: Schedule }
);

/** One medicine as it stood within a date range. */
export interface MedicineHistory {
  medicineId: string;
  startDate: LocalDate;
  /** The plan of the last doses in the range. */
  plan: MedicinePlan;
  /** An edit that is saved but applies only after the range. Null unless the range reaches today. */
  upcomingPlan: MedicinePlan | null;
  /** The status at the end of the range. */
  status: 'active' | 'paused' | 'stopped';
  /** Chronological, and within the range. */
  events: MedicineEvent[];
}

export interface MedicineRecords {
  medicine: Medicine;
  /** Oldest first. */
  pauses: MedicinePause[];
  /** The last dose before the range. */
  baselineDose: DoseSnapshot | undefined;
  /** The first dose of the range and each one whose snapshot differs from the dose before it. */
  snapshotDoses: DatedSnapshot[];
  plannedDays: PlannedDay[];
}

/** Returns the end date or the deletion, whichever is earlier. */
function findStopEvent({ endDate, deletedAt }: Medicine): MedicineEvent | null {
  const deletedDate = deletedAt === null ? null : toLocalDate(deletedAt);
  if (endDate !== null && (deletedDate === null || endDate < deletedDate)) {
    return { type: 'ended', date: endDate };
  }
  return deletedDate === null ? null : { type: 'deleted', date: deletedDate };
}

/** True if the medicine was part of the plan, paused or not, on any day of `range`. */
export function isMedicinePlannedIn(medicine: Medicine, { from, to }: DateRange): boolean {
  const hasBegun = medicine.startDate <= to && toLocalDate(medicine.createdAt) <= to;
  const stopDate = findStopEvent(medicine)?.date ?? to;
  return hasBegun && stopDate >= from && stopDate >= medicine.startDate;
}

function listPauseEvents({ medicine, pauses }: MedicineRecords): MedicineEvent[] {
  return pauses.flatMap(({ startedAt, endedAt }): MedicineEvent[] => {
    const pauseEvent = { type: 'paused', date: toLocalDate(startedAt) } as const;
    // Deleting a paused medicine closes its pause without resuming it.
    if (endedAt === null || endedAt === medicine.deletedAt) return [pauseEvent];
    return [pauseEvent, { type: 'resumed', date: toLocalDate(endedAt) }];
  });
}

function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

function isSameAmount(first: DoseSnapshot, second: DoseSnapshot): boolean {
  return first.doseAmount === second.doseAmount && first.doseUnit === second.doseUnit;
}

function isSamePlan(first: MedicinePlan, second: MedicinePlan): boolean {
  return (
    first.medicineName === second.medicineName &&
    isSameAmount(first, second) &&
    isSameSchedule(first, second)
  );
}

function listDoseChanges({ baselineDose, snapshotDoses }: MedicineRecords): MedicineEvent[] {
  const createChange = (previous: DoseSnapshot | null, next: DatedSnapshot): MedicineEvent => ({
    type: 'doseChanged',
    date: next.doseDate,
    previous,
    next,
  });
  const [firstDose] = snapshotDoses;
  const isFirstDoseChanged = baselineDose && firstDose && !isSameAmount(baselineDose, firstDose);
  return [
    ...(isFirstDoseChanged ? [createChange(null, firstDose)] : []),
    ...listAdjacentPairs(snapshotDoses).map(([previous, next]) => createChange(previous, next)),
  ];
}

export function createMedicineHistory(
  records: MedicineRecords,
  range: DateRange,
  today: LocalDate,
): MedicineHistory {
  const { medicine, baselineDose, snapshotDoses, plannedDays } = records;
  const latestSchedule = { times: medicine.times, weekdays: medicine.weekdays };
  const latestPlan = { ...getMedicineSnapshot(medicine), ...latestSchedule };
  const schedulePeriods = listSchedulePeriods(plannedDays, latestSchedule);
  const { medicineName, doseAmount, doseUnit } = snapshotDoses.at(-1) ?? baselineDose ?? latestPlan;
  const schedule = findPeriodValue(schedulePeriods, range.to) ?? latestSchedule;
  const plan = { medicineName, doseAmount, doseUnit, ...schedule };

  const plannedStop = findStopEvent(medicine);
  // The end date is the last day with doses, so the medicine is still being taken on that day.
  const stopEvent = plannedStop?.type === 'ended' && plannedStop.date >= today ? null : plannedStop;
  const pauseEvents = listPauseEvents(records);
  const isStopped = stopEvent !== null && stopEvent.date <= range.to;
  const isPaused = pauseEvents.filter(({ date }) => date <= range.to).at(-1)?.type === 'paused';

  const events: MedicineEvent[] = [
    { type: 'started', date: medicine.startDate },
    ...pauseEvents,
    ...listDoseChanges(records),
    // A change on the first day would print a schedule that held only before the range.
    ...listAdjacentPairs(schedulePeriods)
      .filter(([, next]) => next.from > range.from)
      .map(
        ([{ value: previous }, { from: date, value: next }]) =>
          ({ type: 'scheduleChanged', date, previous, next }) as const,
      ),
    ...(stopEvent ? [stopEvent] : []),
  ];

  const hasUpcomingPlan = range.to >= today && !isStopped && !isSamePlan(plan, latestPlan);
  return {
    medicineId: medicine.id,
    startDate: medicine.startDate,
    plan,
    upcomingPlan: hasUpcomingPlan ? latestPlan : null,
    status: isStopped ? 'stopped' : isPaused ? 'paused' : 'active',
    events: events.filter(({ date }) => isDateInRange(date, range)).sort(compareOldestFirst),
  };
}
