import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/models/formatter';

/** Regions that write the month before the day. expo-localization reports no date order. */
const MONTH_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'MN', 'PH', 'PR', 'TW', 'US'];

export function readLocaleSettings(): LocaleSettings {
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    regionCode,
    dateOrder: MONTH_FIRST_REGIONS.includes(regionCode ?? '') ? 'monthFirst' : 'dayFirst',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers the weekdays from Sunday = 1.
    firstWeekday: firstWeekday === null ? 1 : firstWeekday - 1 || 7,
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? ',',
  };
}
