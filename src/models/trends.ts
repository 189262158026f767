import { sumDoseCounts, type DayCounts, type DoseCounts } from './adherence';
import { groupBy } from './group-by';
import {
  addMonthsToDate,
  getMonthRange,
  getYearRange,
  type DateRange,
  type LocalDate,
} from './local-date';
import type { Medicine } from './medicine';

export type TrendScale = 'month' | 'year';

/** The month or year that contains `date`. */
export interface TrendPeriod {
  scale: TrendScale;
  date: LocalDate;
}

export interface Trends {
  period: TrendPeriod;
  /** The first day with doses. */
  firstDate: LocalDate;
  days: DayCounts[];
  /** The medicines with a dose in the period that is no longer pending. */
  medicines: { medicine: Medicine; counts: DoseCounts }[];
}

export interface MonthCounts extends DoseCounts {
  firstDate: LocalDate;
}

export function getPeriodRange({ scale, date }: TrendPeriod): DateRange {
  return scale === 'month' ? getMonthRange(date) : getYearRange(date);
}

/** Returns the period `offset` months or years away, dated no later than `today`. */
export function shiftPeriod(period: TrendPeriod, offset: number, today: LocalDate): TrendPeriod {
  const date = addMonthsToDate(period.date, period.scale === 'month' ? offset : offset * 12);
  return { scale: period.scale, date: date < today ? date : today };
}

/** Returns the totals of each of the twelve months of the year that contains `date`. */
export function sumCountsByMonth(days: DayCounts[], date: LocalDate): MonthCounts[] {
  const getMonthKey = (day: LocalDate): string => day.slice(0, 'YYYY-MM'.length);
  const daysByMonth = groupBy(days, (day) => getMonthKey(day.date));
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const firstDate = addMonthsToDate(getYearRange(date).from, monthIndex);
    return { firstDate, ...sumDoseCounts(daysByMonth.get(getMonthKey(firstDate)) ?? []) };
  });
}
