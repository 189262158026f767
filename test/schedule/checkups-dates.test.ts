import { createNextInput, findLaterOccurrence, getCheckupState } from '@/models/checkup';
import { formatCheckupStatus, formatReminderDates } from '@/models/checkup-text';
import { createFormatter } from '@/models/formatter';

import { BRITISH_LOCALE } from '../fakes/fake-device';
import { buildCheckup } from '../support/checkup-builders';
import { parseDateTime } from '../support/test-services';

const formatter = createFormatter(BRITISH_LOCALE);
const checkup = buildCheckup({ dueDate: '2027-03-31', leadDays: 7 });

test.each([
  ['2027-01-29', 'planned', 'Due 31 Mar 2027'],
  ['2027-01-30', 'planned', 'In 60 days'],
  ['2027-03-23', 'planned', 'In 8 days'],
  ['2027-03-24', 'dueSoon', 'In 7 days'],
  ['2027-03-30', 'dueSoon', 'Due tomorrow'],
  ['2027-03-31', 'dueSoon', 'Due today'],
  ['2027-04-01', 'overdue', 'Overdue by 1 day'],
])('on %s a check-up due on 31 March is %s: "%s"', (today, expectedState, expectedStatus) => {
  expect(getCheckupState(checkup, today)).toBe(expectedState);
  expect(formatCheckupStatus(checkup, today, formatter)).toBe(expectedStatus);
});

test('a done check-up is never overdue', () => {
  expect(getCheckupState({ ...checkup, doneDate: '2027-04-05' }, '2027-06-01')).toBe('done');
});

test.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-01-31', 3, '2027-04-30'],
  ['2027-12-15', 1, '2028-01-15'],
  ['2028-02-29', 24, '2030-02-28'],
])('done on %s, the next in %i months is due on %s', (doneDate, repeatMonths, expectedDate) => {
  expect(createNextInput({ ...checkup, repeatMonths }, doneDate)?.dueDate).toBe(expectedDate);
});

test('a check-up that does not repeat has no next occurrence', () => {
  expect(createNextInput(checkup, '2027-03-31')).toBeNull();
});

test('a later check-up with other tests is not an occurrence of this one', () => {
  const other = { ...checkup, id: 'other', dueDate: '2027-09-30', items: ['ALT'] };
  expect(findLaterOccurrence(checkup, [checkup, other])).toBeUndefined();
});

test.each([
  ['2027-03-24 08:59', 'You will be reminded at 09:00 on 24 Mar and 31 Mar.'],
  ['2027-03-24 09:01', 'You will be reminded at 09:00 on 31 Mar.'],
  ['2027-03-31 09:01', 'The reminder time has passed, so no reminder will be sent.'],
])('at %s the editor says "%s"', (now, expectedText) => {
  expect(formatReminderDates(checkup, parseDateTime(now), formatter)).toBe(expectedText);
});
