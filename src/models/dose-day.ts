import {
  addDaysToDate,
  splitTime,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from './local-date';

/** The current time, and the dose day that it lies in. */
export interface ScheduleTime {
  now: number;
  /** The current dose day. Earlier days are closed. */
  today: LocalDate;
  dayBoundaryHour: number;
}

/** Returns the dose day of a wall-clock time: the previous date if it precedes the boundary. */
export function getDoseDate(date: LocalDate, time: LocalTime, dayBoundaryHour: number): LocalDate {
  return splitTime(time).hour < dayBoundaryHour ? addDaysToDate(date, -1) : date;
}

export function createScheduleTime(now: number, dayBoundaryHour: number): ScheduleTime {
  const today = getDoseDate(toLocalDate(now), toLocalTime(now), dayBoundaryHour);
  return { now, today, dayBoundaryHour };
}
