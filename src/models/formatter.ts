import { lightFormat } from 'date-fns/lightFormat';

import { getWeekday, splitDate, toInstant, type LocalDate, type LocalTime } from './local-date';

/** The phone's regional settings. The app's words are English in every region. */
export interface LocaleSettings {
  /** ISO 3166 code, such as `GB`. */
  regionCode: string | null;
  dateOrder: 'dayFirst' | 'monthFirst';
  uses24HourClock: boolean;
  /** 1 for Monday through 7 for Sunday. */
  firstWeekday: number;
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface Formatter {
  readonly locale: LocaleSettings;
  /** `14 Dec 2026` */
  formatDate(date: LocalDate): string;
  /** `14 Dec` */
  formatDayMonth(date: LocalDate): string;
  /** `Monday 14 December` */
  formatWeekdayDate(date: LocalDate): string;
  /** `December 2026` */
  formatMonthYear(date: LocalDate): string;
  /** `Dec 2026` */
  formatShortMonthYear(date: LocalDate): string;
  /** `20:00` or `8:00 PM` */
  formatTime(time: LocalTime): string;
  /** `2,400.5`, with at most 6 fraction digits. */
  formatNumber(value: number): string;
  /** `1 dose`, `1,412 doses` */
  formatCount(count: number, singular: string, plural?: string): string;
}

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** `month` runs from 1 to 12. */
export function getMonthName(month: number, width: 'long' | 'short' = 'long'): string {
  return abbreviateName(MONTH_NAMES[month - 1] ?? '', width);
}

/** `weekday` runs from 1 (Monday) to 7. */
export function getWeekdayName(weekday: number, width: 'long' | 'short' = 'long'): string {
  return abbreviateName(WEEKDAY_NAMES[weekday - 1] ?? '', width);
}

function abbreviateName(name: string, width: 'long' | 'short'): string {
  return width === 'short' ? name.slice(0, 3) : name;
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/** Any date without a DST transition; it only carries a time to `lightFormat`. */
const TIME_CARRIER_DATE = '2001-01-15';

export function createFormatter(locale: LocaleSettings): Formatter {
  const isDayFirst = locale.dateOrder === 'dayFirst';
  const comma = isDayFirst ? '' : ',';

  function formatDayMonth(date: LocalDate, width: 'long' | 'short' = 'short'): string {
    const { month, day } = splitDate(date);
    const monthName = getMonthName(month, width);
    return isDayFirst ? `${day} ${monthName}` : `${monthName} ${day}`;
  }

  function formatMonthYear(date: LocalDate, width: 'long' | 'short'): string {
    const { year, month } = splitDate(date);
    return `${getMonthName(month, width)} ${year}`;
  }

  function formatNumber(value: number): string {
    return numberFormat
      .format(value)
      .replace(/[.,]/g, (mark) =>
        mark === '.' ? locale.decimalSeparator : locale.groupingSeparator,
      );
  }

  return {
    locale,
    formatDate: (date) => `${formatDayMonth(date)}${comma} ${splitDate(date).year}`,
    formatDayMonth: (date) => formatDayMonth(date),
    formatWeekdayDate: (date) =>
      `${getWeekdayName(getWeekday(date))}${comma} ${formatDayMonth(date, 'long')}`,
    formatMonthYear: (date) => formatMonthYear(date, 'long'),
    formatShortMonthYear: (date) => formatMonthYear(date, 'short'),
    formatTime: (time) =>
      locale.uses24HourClock ? time : lightFormat(toInstant(TIME_CARRIER_DATE, time), 'h:mm a'),
    formatNumber,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}
