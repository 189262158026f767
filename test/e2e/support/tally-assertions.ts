import assert from 'node:assert/strict';

import type { AppPage } from '../../../dev/harness/app-page';
import { answerRemindersUntil } from './background-days';
import {
  countOutcomes,
  countStreakDays,
  countTaken,
  filterByMonth,
  formatAdherence,
  groupDoses,
  listMonths,
  type ExpectedDose,
} from './dose-tally';

/** Asserts that each of `expectedLabels` is the spoken label of a visible element. */
export async function assertLabels(app: AppPage, expectedLabels: string[]): Promise<void> {
  const labels = await app.page
    .locator('[aria-label]:visible')
    .evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label')));
  const missingLabels = expectedLabels.filter((label) => !labels.includes(label));
  assert.deepEqual(
    missingLabels,
    [],
    `Missing: ${missingLabels.join('; ')}\nShown: ${labels.join('; ')}`,
  );
}

/** Passes the days of `doses`, and asserts that each had one reminder, on time and with its amount. */
export async function assertRemindedUntil(
  app: AppPage,
  doses: ExpectedDose[],
  endDateTime: string,
): Promise<void> {
  const reminders = await answerRemindersUntil(app, doses, endDateTime);
  assert.deepEqual(
    reminders.map(({ dateTime, body }) => `${dateTime} ${body.split(/ · |\n/)[0]}`).sort(),
    doses.map(({ date, time, amountText }) => `${date} ${time} ${amountText}`).sort(),
  );
}

/** `doses` ends with the doses of today, none of them pending. */
export async function assertToday(app: AppPage, doses: ExpectedDose[]): Promise<void> {
  const todayDoses = doses.filter(({ date }) => date === doses.at(-1)?.date);
  await app.pressControl('tab', 'Today');
  await assertLabels(app, [`${formatAdherence(todayDoses).ratio} taken`]);
  await app.waitForText(new RegExp(`^${countStreakDays(doses)}-day streak$`));
}

function formatAdherenceLabel(doses: ExpectedDose[]): string {
  const { percent, ratio } = formatAdherence(doses);
  return `Adherence ${percent}, ${ratio} doses`;
}

function listAdherenceLabels(doses: ExpectedDose[]): string[] {
  return [
    formatAdherenceLabel(doses),
    `Taken: ${countOutcomes(doses, 'taken', 'snoozed')}`,
    `Late: ${countOutcomes(doses, 'late')}`,
    ...groupDoses(doses, 'medicineName').map(
      ([name, medicineDoses]) => `${name}: ${formatAdherenceLabel(medicineDoses)}`,
    ),
  ];
}

function formatDayLabel([date, doses]: [string, ExpectedDose[]]): string {
  const day = new Date(date)
    .toLocaleDateString('en-GB', {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    })
    .replace(',', '');
  if (countTaken(doses) === doses.length) return `${day}, All taken`;
  if (countTaken(doses) === 0) return `${day}, None taken`;
  return `${day}, Some taken, ${formatAdherence(doses).ratio}`;
}

async function assertMonth(app: AppPage, doses: ExpectedDose[], month: string): Promise<void> {
  const monthDoses = filterByMonth(doses, month);
  await assertLabels(app, [
    ...listAdherenceLabels(monthDoses),
    `Missed: ${countOutcomes(monthDoses, 'missed')}`,
    `Skipped: ${countOutcomes(monthDoses, 'skipped')}`,
    ...groupDoses(monthDoses, 'date').map(formatDayLabel),
  ]);
}

/** Checks both months of `doses` and their year. Trends must be on the second month. */
export async function assertTrends(app: AppPage, doses: ExpectedDose[]): Promise<void> {
  const [firstMonth = '', secondMonth = ''] = listMonths(doses);
  await app.pressControl('tab', 'Trends');
  await assertMonth(app, doses, secondMonth);
  await app.pressButton('Previous month');
  await assertMonth(app, doses, firstMonth);
  await app.pressControl('radio', 'Year');
  await assertLabels(app, listAdherenceLabels(doses));
}

/** Asserts the overall and monthly adherence of `doses`, and each of `expectedTexts`. */
export function assertPdf(text: string, doses: ExpectedDose[], expectedTexts: string[]): void {
  const monthTexts = listMonths(doses)
    .map((month) => formatAdherence(filterByMonth(doses, month)))
    .map(({ percent, ratio }) => `${percent} ${ratio}`);
  const { percent, ratio } = formatAdherence(doses);
  for (const expected of [`Adherence ${percent} ${ratio} doses`, ...monthTexts, ...expectedTexts]) {
    // PDF.js returns the micro sign as a Greek mu, as NFKC does.
    assert.ok(
      text.includes(expected.normalize('NFKC')),
      `"${expected}" is not in the PDF: ${text}`,
    );
  }
}
