import {
  fromDayNumber,
  getWeekday,
  toDayNumber,
  type LocalDate,
  type LocalTime,
} from './local-date';
import { EVERY_WEEKDAY, type MedicineInput } from './medicine';

// A medicine's row holds only its latest schedule. Earlier ones are inferred from its doses.

export type Schedule = Pick<MedicineInput, 'times' | 'weekdays'>;

/** The planned times of one medicine's doses on one date. */
export interface PlannedDay {
  date: LocalDate;
  /** Ascending. */
  times: LocalTime[];
}

/** A value that holds from the date `from` until the next period begins. */
interface Period<Value> {
  from: LocalDate;
  value: Value;
}

/** The day of an edit, pause or resume can mix two sets of times, so one day proves no schedule. */
const MIN_TIMES_DAY_COUNT = 2;
/** A pause or an untracked gap resembles a weekday selection, but does not repeat a week later. */
const MIN_WEEKDAYS_DAY_COUNT = 14;
/** How many days of doses on each side of a range confirm the schedules within it. */
export const SCHEDULE_CONTEXT_DAY_COUNT = 21;

function isSameList<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return (
    isSameList(first.times, second.times) &&
    EVERY_WEEKDAY.every((day) => first.weekdays.includes(day) === second.weekdays.includes(day))
  );
}

function listTimePeriods(days: PlannedDay[], latestTimes: LocalTime[]): Period<LocalTime[]>[] {
  const runs: (Period<LocalTime[]> & { dayCount: number })[] = [];
  for (const { date, times } of days) {
    const run = runs.at(-1);
    if (run && isSameList(run.value, times)) run.dayCount += 1;
    else runs.push({ from: date, value: times, dayCount: 1 });
  }
  return runs.filter(
    (run) =>
      run.dayCount >= MIN_TIMES_DAY_COUNT ||
      (run === runs.at(-1) && isSameList(run.value, latestTimes)),
  );
}

/** Consecutive days on which each weekday either always or never has doses. */
interface WeekdayRun {
  firstDayNumber: number;
  dayCount: number;
  hasDosesByWeekday: Map<number, boolean>;
}

function listWeekdayRuns(days: PlannedDay[]): WeekdayRun[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const runs: WeekdayRun[] = [];
  let dayNumber = toDayNumber(firstDay.date);
  let weekday = getWeekday(firstDay.date);

  function appendDay(hasDoses: boolean): void {
    let run = runs.at(-1);
    if (!run || run.hasDosesByWeekday.get(weekday) === !hasDoses) {
      run = { firstDayNumber: dayNumber, dayCount: 0, hasDosesByWeekday: new Map() };
      runs.push(run);
    }
    run.hasDosesByWeekday.set(weekday, hasDoses);
    run.dayCount += 1;
    dayNumber += 1;
    weekday = (weekday % 7) + 1;
  }

  for (const { date } of days) {
    const doseDayNumber = toDayNumber(date);
    while (dayNumber < doseDayNumber) appendDay(false);
    appendDay(true);
  }
  return runs;
}

function listWeekdayPeriods(days: PlannedDay[], latestWeekdays: number[]): Period<number[]>[] {
  const runs = listWeekdayRuns(days);
  return runs.flatMap((run) => {
    const from = fromDayNumber(run.firstDayNumber);
    const matchesLatest = [...run.hasDosesByWeekday].every(
      ([weekday, hasDoses]) => latestWeekdays.includes(weekday) === hasDoses,
    );
    if (run === runs.at(-1) && matchesLatest) return [{ from, value: latestWeekdays }];
    const weekdays = EVERY_WEEKDAY.filter((weekday) => run.hasDosesByWeekday.get(weekday));
    const isConfirmed = run.dayCount >= MIN_WEEKDAYS_DAY_COUNT && weekdays.length > 0;
    return isConfirmed ? [{ from, value: weekdays }] : [];
  });
}

/** Returns the value on `date`. The first period also covers the days before it. */
export function findPeriodValue<Value>(
  periods: Period<Value>[],
  date: LocalDate,
): Value | undefined {
  return (periods.filter(({ from }) => from <= date).at(-1) ?? periods[0])?.value;
}

/**
 * Returns each schedule that `days` confirm, oldest first; no two consecutive ones are equal.
 * `days` is chronological, and `latest` is the schedule in the medicine's row.
 */
export function listSchedulePeriods(days: PlannedDay[], latest: Schedule): Period<Schedule>[] {
  const timePeriods = listTimePeriods(days, latest.times);
  const weekdayPeriods = listWeekdayPeriods(days, latest.weekdays);
  const periods: Period<Schedule>[] = [];
  for (const from of [...timePeriods, ...weekdayPeriods].map((period) => period.from).sort()) {
    const value = {
      times: findPeriodValue(timePeriods, from) ?? latest.times,
      weekdays: findPeriodValue(weekdayPeriods, from) ?? latest.weekdays,
    };
    const previous = periods.at(-1);
    if (!previous || !isSameSchedule(previous.value, value)) periods.push({ from, value });
  }
  return periods;
}
