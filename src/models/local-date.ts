import { addMonths } from 'date-fns/addMonths';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. String order is chronological order. */
export type LocalTime = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

export function createLocalTime(hour: number, minute: number): LocalTime {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

/** `month` runs from 1 to 12. */
export function splitDate(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function toLocalDate(instant: number): LocalDate {
  const date = new Date(instant);
  return createLocalDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function toLocalTime(instant: number): LocalTime {
  const date = new Date(instant);
  return createLocalTime(date.getHours(), date.getMinutes());
}

/**
 * Returns the epoch milliseconds of a wall-clock time in the current zone. A time that DST skips
 * moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: LocalTime): number {
  const { year, month, day } = splitDate(date);
  const { hour, minute } = splitTime(time);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** Returns a `Date` at local noon, which lies on `date` in every zone and season. */
export function toNoonDate(date: LocalDate): Date {
  return new Date(toInstant(date, '12:00'));
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  const date = new Date(dayNumber * DAY_MS);
  return createLocalDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the end of the target month: 31 August plus 6 months is 28 February. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toNoonDate(date), monthCount).getTime());
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(toDayNumber(date) * DAY_MS).getUTCDay() || 7;
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function compareOldestFirst(
  first: { date: LocalDate },
  second: { date: LocalDate },
): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

export function compareNewestFirst(
  first: { date: LocalDate },
  second: { date: LocalDate },
): number {
  return compareOldestFirst(second, first);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const firstDayNumber = toDayNumber(from);
  const length = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(firstDayNumber + index));
}

export function getMonthRange(date: LocalDate): DateRange {
  const { year, month } = splitDate(date);
  const from = createLocalDate(year, month, 1);
  return { from, to: addDaysToDate(addMonthsToDate(from, 1), -1) };
}

export function getYearRange(date: LocalDate): DateRange {
  const { year } = splitDate(date);
  return { from: createLocalDate(year, 1, 1), to: createLocalDate(year, 12, 31) };
}

/** Returns the `monthCount` months that end with `today`: 22 July to 21 January for 6. */
export function getRecentRange(today: LocalDate, monthCount: number): DateRange {
  return { from: addDaysToDate(addMonthsToDate(today, -monthCount), 1), to: today };
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && fromDayNumber(toDayNumber(text)) === text;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}
