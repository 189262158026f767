import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AppPage } from '../../dev/harness/app-page';
import { listDates, listDoses, type PlannedMedicine } from './support/dose-tally';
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

const ENTECAVIR: PlannedMedicine = {
  name: 'Entecavir',
  amount: '0.5',
  unit: 'mg',
  times: ['22:00'],
};

/** The clocks go forward on 28 March. */
const MARCH = listDoses([ENTECAVIR], listDates('2027-03-01', '2027-03-31'), {
  '2027-03-04': 'late',
  '2027-03-09': 'snoozed',
  '2027-03-13': 'missed',
  '2027-03-14': 'missed',
});
const SKIPPED_DAY = listDoses([ENTECAVIR], ['2027-04-01'], { '2027-04-01': 'skipped' });
const REST_OF_APRIL = listDoses([ENTECAVIR], listDates('2027-04-02', '2027-04-30'), {
  '2027-04-11': 'missed',
  '2027-04-20': 'late',
});
const ALL_DOSES = [...MARCH, ...SKIPPED_DAY, ...REST_OF_APRIL];

interface LabSheet {
  date: string;
  labName: string;
  /** The text that the sheet prints for each marker. */
  values: Record<string, string>;
  /** The units that differ from the prefilled ones. */
  units?: Record<string, string>;
  /** Typed for a lab's first sheet only. */
  altHighLimit?: string;
}

const LAB_SHEETS: LabSheet[] = [
  {
    date: '2019-03-12',
    labName: 'City Hospital',
    values: { 'HBV DNA': '>1.7E8', ALT: '312', 'Total bilirubin': '24,6' },
    altHighLimit: '40',
  },
  { date: '2020-03-09', labName: 'City Hospital', values: { 'HBV DNA': '2.4×10^3', ALT: '58' } },
  { date: '2021-04-20', labName: 'City Hospital', values: { 'HBV DNA': '1 250', ALT: '４０' } },
  {
    date: '2022-05-02',
    labName: 'North Clinic',
    values: { 'HBV DNA': '1.8', ALT: '0,85', 'Total bilirubin': '1.0' },
    units: { 'HBV DNA': 'log IU/mL', ALT: 'µkat/L', 'Total bilirubin': 'mg/dL' },
    altHighLimit: '0,75',
  },
  {
    date: '2023-06-15',
    labName: 'City Hospital',
    values: { 'HBV DNA': '<20', ALT: '41', AFP: '<2' },
  },
  { date: '2024-02-29', labName: 'City Hospital', values: { 'HBV DNA': '未检出', ALT: '28' } },
  { date: '2025-09-01', labName: 'North Clinic', values: { 'HBV DNA': 'TND', ALT: '0,42' } },
  {
    date: '2027-02-22',
    labName: 'City Hospital',
    values: { 'HBV DNA': 'Not detected', ALT: '24', 'Total bilirubin': '12,0' },
  },
];

async function enterLabSheet(app: AppPage, sheet: LabSheet): Promise<void> {
  await app.pressButton('Add lab result');
  await app.pressButton(/^Date/);
  await app.pickValue(sheet.date);
  await app.typeText('Lab', sheet.labName);
  for (const [marker, unit] of Object.entries(sheet.units ?? {})) {
    await app.pressButton(new RegExp(`^${marker} unit`));
    await app.pressControl('radio', unit);
  }
  for (const [marker, text] of Object.entries(sheet.values)) {
    await app.typeText(`${marker} value`, text);
  }
  if (sheet.altHighLimit) {
    await app.pressButton('ALT: Add range');
    await app.typeText(/^ALT high limit/, sheet.altHighLimit);
  }
  await app.pressButton('Save result');
}

/** The medicine's row and the lab table. Each ALT range after a lab's first sheet comes from the prefill. */
const EXPECTED_PDF_TEXTS = [
  'Entecavir 0.5 mg Started 1 Mar 2027 Every day, 22:00 55 2 3 1 2 doses 13 Mar 2027 93%',
  '22 Feb 2027 City Hospital Below detection 24 U/L up to 40 12.0 µmol/L —',
  '1 Sep 2025 North Clinic Below detection 0.42 µkat/L up to 0.75 — —',
  '29 Feb 2024 City Hospital Below detection 28 U/L up to 40 — —',
  '15 Jun 2023 City Hospital <20 IU/mL Below detection 41 U/L ↑ up to 40 — <2',
  '2 May 2022 North Clinic 1.8 log IU/mL 0.85 µkat/L ↑ up to 0.75 1.0 mg/dL —',
  '20 Apr 2021 City Hospital 1,250 IU/mL 40 U/L up to 40 — —',
  '9 Mar 2020 City Hospital 2,400 IU/mL 58 U/L ↑ up to 40 — —',
  '12 Mar 2019 City Hospital >1.7E8 IU/mL 312 U/L ↑ up to 40 24.6 µmol/L —',
];

async function assertLabRecords(app: AppPage): Promise<void> {
  await app.pressControl('tab', 'Records');
  await assertLabels(app, [
    'ALT chart, latest 24 U/L, 22 Feb 2027',
    'AFP chart, latest <2 ng/mL, 15 Jun 2023',
    'Total bilirubin chart, latest 12.0 µmol/L, 22 Feb 2027',
  ]);
  await app.pressButton('HBV DNA chart, latest Below detection, 22 Feb 2027');
  await assertLabels(app, [
    'HBV DNA chart, IU/mL, log scale. 8 points: >1.7E8 IU/mL on 12 Mar 2019 to Below detection on 22 Feb 2027.',
  ]);
  await app.pressButton('Back');
}

/** Checks Today, Trends, Records and the PDF, and returns the PDF's text. */
async function assertFigures(app: AppPage): Promise<string> {
  await assertToday(app, ALL_DOSES);
  await assertTrends(app, ALL_DOSES);
  await assertLabRecords(app);
  await openPdfExport(app);
  await app.pressControl('radio', 'All');
  const { text } = await generateAndSharePdf(app);
  assertPdf(text, ALL_DOSES, EXPECTED_PDF_TEXTS);
  await closePdfExport(app);
  return text;
}

void test('one antiviral and eight years of lab sheets keep their figures, also on a new phone', () =>
  runOnNewPhone({ now: '2027-03-01T18:00', timeZone: 'Europe/Berlin' }, async (app) => {
    await addMedicine(app, ENTECAVIR);
    await app.pressControl('tab', 'Records');
    for (const sheet of LAB_SHEETS) await enterLabSheet(app, sheet);

    await assertRemindedUntil(app, MARCH, '2027-03-31T23:30');
    await assertToday(app, MARCH);

    await app.callPreview('setClock', '2027-04-01T21:00');
    await app.pressButton(/^Entecavir, 22:00/);
    await app.pressButton('Mark as skipped');
    await assertRemindedUntil(app, REST_OF_APRIL, '2027-04-30T23:30');
    const pdfText = await assertFigures(app);

    await runOnNewPhone({ now: '2027-04-30T23:30', timeZone: 'Europe/Berlin' }, async (newApp) => {
      await transferBackup(app, newApp);
      assert.equal(await assertFigures(newApp), pdfText);
      await assertRemindedUntil(newApp, listDoses([ENTECAVIR], ['2027-05-01']), '2027-05-01T23:30');
    });
  }));
