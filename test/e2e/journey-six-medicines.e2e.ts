import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AppPage } from '../../dev/harness/app-page';
import { answerRemindersUntil } from './support/background-days';
import {
  listDates,
  listDoses,
  type ExpectedDose,
  type PlannedMedicine,
} from './support/dose-tally';
import {
  addMedicine,
  closePdfExport,
  openPdfExport,
  runOnNewPhone,
  transferBackup,
} from './support/journey-steps';
import { generateAndSharePdf } from './support/report-steps';
import {
  assertLabels,
  assertPdf,
  assertRemindedUntil,
  assertToday,
  assertTrends,
} from './support/tally-assertions';

const FUROSEMIDE: PlannedMedicine = {
  name: 'Furosemide',
  amount: '40',
  unit: 'mg',
  times: ['08:00'],
};
const CARVEDILOL: PlannedMedicine = {
  name: 'Carvedilol',
  amount: '6.25',
  unit: 'mg',
  times: ['08:00'],
};
const UNCHANGED_MEDICINES: PlannedMedicine[] = [
  { name: 'Tenofovir', amount: '245', unit: 'mg', times: ['08:00'] },
  { name: 'Rifaximin', amount: '550', unit: 'mg', times: ['08:00', '20:00'] },
  { name: 'Ursodiol', amount: '250', unit: 'mg', times: ['08:00', '20:00'] },
  { name: 'Lactulose', amount: '15', unit: 'ml', times: ['08:00', '13:00', '20:00'] },
];
const FIRST_PLAN = [...UNCHANGED_MEDICINES, FUROSEMIDE, CARVEDILOL];
const PAUSED_PLAN = [...UNCHANGED_MEDICINES, { ...CARVEDILOL, amount: '12.5' }];
const FINAL_PLAN = [...PAUSED_PLAN, FUROSEMIDE];

const FIRST_WEEK = listDoses(FIRST_PLAN, listDates('2027-03-01', '2027-03-07'), {
  '2027-03-03 13:00': 'late',
  '2027-03-05 20:00': 'missed',
  '2027-03-06 08:00': 'snoozed',
});
const AFTER_DOSE_CHANGE = listDoses(FINAL_PLAN, listDates('2027-03-08', '2027-03-11'));
const DURING_PAUSE = listDoses(PAUSED_PLAN, listDates('2027-03-12', '2027-03-16'));
const BEFORE_FLIGHT = listDoses(FINAL_PLAN, listDates('2027-03-17', '2027-03-19'));
const FLIGHT_DAY = listDoses(FINAL_PLAN, ['2027-03-20'], { '2027-03-20 08:00': 'late' });
const AFTER_FLIGHT = listDoses(FINAL_PLAN, listDates('2027-03-21', '2027-03-31'));
const ABSENCE_WITH_ACTIONS = listDoses(FINAL_PLAN, listDates('2027-04-01', '2027-04-16'), {
  '2027-04-04': 'missed',
  '2027-04-09 20:00': 'late',
});
const ABSENCE_WITHOUT_ACTIONS = listDoses(FINAL_PLAN, listDates('2027-04-17', '2027-04-20')).map(
  (dose): ExpectedDose => ({ ...dose, outcome: 'missed' }),
);
const CORRECTED_DAY = listDoses(FINAL_PLAN, ['2027-04-21']);
const AFTER_ABSENCE = listDoses(FINAL_PLAN, listDates('2027-04-22', '2027-04-30'));
const ALL_DOSES = [
  FIRST_WEEK,
  AFTER_DOSE_CHANGE,
  DURING_PAUSE,
  BEFORE_FLIGHT,
  FLIGHT_DAY,
  AFTER_FLIGHT,
  ABSENCE_WITH_ACTIONS,
  ABSENCE_WITHOUT_ACTIONS,
  CORRECTED_DAY,
  AFTER_ABSENCE,
].flat();

/** A medicine's row ends with taken, late, missed, skipped, the longest gap and the adherence. */
const EXPECTED_PDF_TEXTS = [
  'Carvedilol 12.5 mg Started 1 Mar 2027 Changed 8 Mar 2027 Every day, 08:00 55 1 5 0 4 doses 17 Apr 2027 92%',
  'Furosemide 40 mg Started 1 Mar 2027 Every day, 08:00 Paused 12 Mar 2027 – 17 Mar 2027 50 1 5 0 4 doses 17 Apr 2027 91%',
  'Lactulose 15 ml Started 1 Mar 2027 Every day, 08:00, 13:00 and 20:00 164 3 16 0 12 doses 17 Apr 2027 91%',
  'Rifaximin 550 mg Started 1 Mar 2027 Every day, 08:00 and 20:00 109 2 11 0 8 doses 17 Apr 2027 91%',
  'Tenofovir 245 mg Started 1 Mar 2027 Every day, 08:00 55 1 5 0 4 doses 17 Apr 2027 92%',
  'Ursodiol 250 mg Started 1 Mar 2027 Every day, 08:00 and 20:00 109 2 11 0 8 doses 17 Apr 2027 91%',
  '8 Mar 2027 Carvedilol Dose changed from 6.25 mg to 12.5 mg',
];

async function openMedicine(app: AppPage, name: string): Promise<void> {
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Medicines, 6');
  await app.pressButton(new RegExp(`^${name}, `));
}

async function changeDose(app: AppPage, name: string, amount: string): Promise<void> {
  await openMedicine(app, name);
  await app.typeText('Dose amount', amount);
  await app.pressButton('Save medicine');
  await app.pressButton('Back');
}

async function togglePause(app: AppPage, name: string): Promise<void> {
  await openMedicine(app, name);
  await app.pressButton(/^(Pause|Resume) medicine$/);
  await app.pressButton('Close');
  await app.pressButton('Back');
}

/** The 08:00 doses have passed on the clock of the new zone, so they are marked on Today. */
async function passFlightDay(app: AppPage): Promise<void> {
  await assertLabels(app, ['0 of 10 taken']);
  for (const { name } of FINAL_PLAN) await app.pressButton(`Mark ${name} at 08:00 as taken`);
  const laterDoses = FLIGHT_DAY.filter(({ time }) => time !== '08:00');
  await assertRemindedUntil(app, laterDoses, '2027-03-20T22:00');
}

/** Each action refills the 60 notifications, which last three days with follow-ups. */
async function passThreeWeeksWithoutOpening(app: AppPage): Promise<void> {
  const reminders = await answerRemindersUntil(app, ABSENCE_WITH_ACTIONS, '2027-04-22T07:00');
  assert.equal(reminders.length, ABSENCE_WITH_ACTIONS.length + 3 * 10);
  assert.match(reminders.at(-1)?.body ?? '', /Open Jadewell to keep reminders coming/);

  await app.waitForText(/^0-day streak$/);
  await app.pressButton('Wednesday 21 April, None taken');
  await app.pressButton('Mark 10 doses as taken');
  await app.pressButton('Back');
}

/** Checks Today, Trends and the PDF against the tally, and returns the PDF's text. */
async function assertFigures(app: AppPage): Promise<string> {
  await assertToday(app, ALL_DOSES);
  await assertTrends(app, ALL_DOSES);
  await openPdfExport(app);
  const { text } = await generateAndSharePdf(app);
  assertPdf(text, ALL_DOSES, EXPECTED_PDF_TEXTS);
  await closePdfExport(app);
  return text;
}

void test('six medicines over two months keep their reminders and figures, also on a new phone', () =>
  runOnNewPhone({ now: '2027-03-01T07:00', timeZone: 'Europe/Berlin' }, async (app) => {
    for (const medicine of FIRST_PLAN) await addMedicine(app, medicine);
    await assertRemindedUntil(app, FIRST_WEEK, '2027-03-07T22:00');
    await assertToday(app, FIRST_WEEK);

    await changeDose(app, 'Carvedilol', '12.5');
    await assertRemindedUntil(app, AFTER_DOSE_CHANGE, '2027-03-11T22:00');

    await togglePause(app, 'Furosemide');
    await assertRemindedUntil(app, DURING_PAUSE, '2027-03-16T22:00');
    await togglePause(app, 'Furosemide');
    await assertRemindedUntil(app, BEFORE_FLIGHT, '2027-03-20T02:00');

    await app.setTimeZone('Asia/Tokyo');
    await app.relaunch();
    await passFlightDay(app);
    await assertRemindedUntil(app, AFTER_FLIGHT, '2027-03-31T22:00');

    await passThreeWeeksWithoutOpening(app);
    await assertRemindedUntil(app, AFTER_ABSENCE, '2027-04-30T22:00');
    const pdfText = await assertFigures(app);

    await runOnNewPhone({ now: '2027-04-30T22:00', timeZone: 'Asia/Tokyo' }, async (newApp) => {
      await transferBackup(app, newApp);
      assert.equal(await assertFigures(newApp), pdfText);
      await assertRemindedUntil(newApp, listDoses(FINAL_PLAN, ['2027-05-01']), '2027-05-01T22:00');
    });
  }));
