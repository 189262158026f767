import { formatCountdown } from '@/models/dose-timing';
import { createFormatter, listWeekdays } from '@/models/formatter';
import { formatDoseAmount, formatSchedule } from '@/models/medicine';

import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../fakes/fake-device';
import { parseDateTime } from '../support/test-services';

const british = createFormatter(BRITISH_LOCALE);
const american = createFormatter(AMERICAN_LOCALE);

test('dates follow the region’s order', () => {
  expect([british.formatDate('2026-12-14'), american.formatDate('2026-12-14')]).toEqual([
    '14 Dec 2026',
    'Dec 14, 2026',
  ]);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:30', '8:30 PM'],
])('%s is %s on a 12-hour clock', (time, expectedText) => {
  expect(american.formatTime(time)).toBe(expectedText);
});

test('numbers use the phone’s separators', () => {
  const german = createFormatter({
    ...BRITISH_LOCALE,
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
  expect(german.formatNumber(1234567.5)).toBe('1.234.567,5');
});

test('the week starts on the phone’s first weekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test.each([
  [2, 'tablet', '2 tablets'],
  [0.5, 'tablet', '0.5 tablet'],
  [300, 'mg', '300 mg'],
] as const)('%d %s reads %s', (doseAmount, doseUnit, expectedText) => {
  expect(formatDoseAmount({ doseAmount, doseUnit }, british)).toBe(expectedText);
});

test('a schedule lists its days and times', () => {
  const schedule = { weekdays: [1, 3, 5], times: ['08:00', '20:00'] };
  expect(formatSchedule(schedule, british)).toBe('Mon, Wed and Fri, 08:00 and 20:00');
});

test.each([
  ['2027-01-19 07:00', 'in 2 days'],
  ['2027-01-20 20:06', 'in 11 h 54 min'],
  ['2027-01-21 06:00', 'in 2 h'],
  ['2027-01-21 07:59', 'in 1 min'],
  ['2027-01-21 08:00', 'Due now'],
  ['2027-01-21 09:01', 'Overdue'],
])('at %s the countdown to 21 January 08:00 reads %s', (now, expectedText) => {
  const dose = { plannedDate: '2027-01-21', scheduledAt: parseDateTime('2027-01-21 08:00') };
  expect(formatCountdown(dose as never, parseDateTime(now))).toBe(expectedText);
});
