import type { Dose, DoseOutcome } from './dose';
import { getDoseDate, type ScheduleTime } from './dose-day';
import {
  addDaysToDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from './local-date';

/** A dose marked up to this long after its time is taken; after that it is late. */
export const ON_TIME_WINDOW_MS = HOUR_MS;
/** A dose can be taken up to this long after its time, even if its day has closed. */
const LATE_WINDOW_MS = 6 * HOUR_MS;
export const EDITABLE_DAY_COUNT = 30;

export const PENDING_OUTCOME: DoseOutcome = { state: 'pending', takenAt: null, recordedAt: null };

/** True until the dose's day has closed and its on-time window has passed. */
export function isDoseOpen(dose: Dose, { now, today }: ScheduleTime): boolean {
  return dose.doseDate >= today || now <= dose.scheduledAt + ON_TIME_WINDOW_MS;
}

/** True until the dose's day has closed and `LATE_WINDOW_MS` has passed. */
export function canStillBeTaken(dose: Dose, { now, today }: ScheduleTime): boolean {
  return dose.doseDate >= today || now <= dose.scheduledAt + LATE_WINDOW_MS;
}

export function isDayEditable(date: LocalDate, today: LocalDate): boolean {
  return date <= today && date >= addDaysToDate(today, -EDITABLE_DAY_COUNT);
}

export function createTakenOutcome(dose: Dose, takenAt: number, now: number): DoseOutcome {
  const state = takenAt <= dose.scheduledAt + ON_TIME_WINDOW_MS ? 'taken' : 'late';
  return { state, takenAt, recordedAt: now };
}

/**
 * Brings a dose that the user has not recorded up to date: it follows the wall clock and the day
 * boundary, and is pending or missed according to `time`. Returns `dose` itself when unchanged.
 */
export function advanceDose(dose: Dose, time: ScheduleTime): Dose {
  const groupedDate = getDoseDate(dose.plannedDate, dose.plannedTime, time.dayBoundaryHour);
  const current: Dose = {
    ...dose,
    scheduledAt: toInstant(dose.plannedDate, dose.plannedTime),
    doseDate: groupedDate >= time.today ? groupedDate : dose.doseDate,
    state: 'pending',
  };
  // After an eastward flight a dose can be past without its reminder ever having been due.
  if (dose.state === 'pending' && dose.scheduledAt > time.now && current.scheduledAt <= time.now) {
    current.snoozedUntil = time.now + MINUTE_MS;
  }
  if (!isDoseOpen(current, time)) {
    return dose.state === 'missed' ? dose : { ...current, state: 'missed' };
  }
  const isUnchanged =
    dose.state === 'pending' &&
    dose.scheduledAt === current.scheduledAt &&
    dose.doseDate === current.doseDate;
  return isUnchanged ? dose : current;
}

/** The offset between the zone in which the dose was recorded and the current zone. */
function getZoneShift(dose: Dose): number {
  return dose.scheduledAt - toInstant(dose.plannedDate, dose.plannedTime);
}

/** Equals `plannedTime` except where DST skips that time. */
export function getScheduledTime(dose: Dose): LocalTime {
  return toLocalTime(toInstant(dose.plannedDate, dose.plannedTime));
}

/** Returns the taken time on the clock of the zone in which the dose was scheduled. */
export function getTakenTime(dose: Dose): LocalTime | null {
  return dose.takenAt === null ? null : toLocalTime(dose.takenAt - getZoneShift(dose));
}

/**
 * Returns the instant that a picked taken time stands for: on the dose's day, or on the next day if
 * that is nearer to the dose, as 00:10 is to 23:50. The result can lie in the future.
 */
export function resolveTakenAt(dose: Dose, takenTime: LocalTime, time: ScheduleTime): number {
  const isAfterMidnight =
    getDoseDate(dose.doseDate, takenTime, time.dayBoundaryHour) < dose.doseDate;
  const getInstant = (dayOffset: number): number =>
    toInstant(addDaysToDate(dose.doseDate, dayOffset + Number(isAfterMidnight)), takenTime) +
    getZoneShift(dose);
  const sameDay = getInstant(0);
  const nextDay = getInstant(1);
  const isNextDayNearer = nextDay - dose.scheduledAt < dose.scheduledAt - sameDay;
  const isNextDayPlausible = nextDay <= Math.max(time.now, dose.scheduledAt + LATE_WINDOW_MS);
  return isNextDayNearer && isNextDayPlausible ? nextDay : sameDay;
}
