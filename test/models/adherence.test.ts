import { calculateAdherence, formatPercent, getDayStatus } from '@/models/adherence';
import { listYearSeries } from '@/ui/trends/count-series';

const buildCounts = (overrides) => ({
  pending: 0,
  taken: 0,
  late: 0,
  skipped: 0,
  missed: 0,
  ...overrides,
});

test.each([
  [{ taken: 23, missed: 17 }, '58%'],
  [{ taken: 20, late: 4, missed: 6 }, '80%'],
  [{ taken: 1, skipped: 1 }, '50%'],
  [{ taken: 1, pending: 9 }, '100%'],
  [{ missed: 2 }, '0%'],
  [{ pending: 3 }, '—'],
])('adherence of %j is %s', (counts, expectedText) => {
  expect(formatPercent(calculateAdherence(buildCounts(counts)))).toBe(expectedText);
});

test.each([
  [{ taken: 1, late: 1 }, 'met'],
  [{ late: 1, missed: 1 }, 'partial'],
  [{ taken: 1, skipped: 1 }, 'partial'],
  [{ skipped: 1, missed: 1 }, 'missed'],
  [{ skipped: 1, pending: 1 }, 'inProgress'],
  [{ pending: 1, date: '2027-01-22' }, 'future'],
])('a day with %j is %s', (counts, expectedStatus) => {
  expect(getDayStatus(buildCounts({ date: '2027-01-21', ...counts }), '2027-01-21')).toBe(
    expectedStatus,
  );
});

test.each([
  [{ missed: 2 }, { label: 'Missed', count: 2 }],
  [
    { missed: 2, skipped: 1 },
    { label: 'Missed or skipped', count: 3 },
  ],
])('the third year series of %j is %j', (counts, expectedSeries) => {
  expect(listYearSeries(buildCounts(counts))[2]).toMatchObject(expectedSeries);
});
