import { buildLabResult } from './sample-lab-values';
import type { SampleCheckup, Scenario } from './scenario';

const ULTRASOUND_CHECKUP = {
  title: 'Ultrasound',
  items: ['Ultrasound', 'AFP'],
  leadDays: 7,
  repeatMonths: 6,
};

const BLOOD_TEST_CHECKUP = {
  title: 'Blood tests',
  items: ['HBV DNA', 'ALT', 'AST'],
  leadDays: 7,
  repeatMonths: null,
};

function buildDoneBloodTest(daysAgo: number): SampleCheckup {
  return { ...BLOOD_TEST_CHECKUP, dueInDays: -daysAgo, isDone: true };
}

/** Two medicines over about two years. Each list of records starts with the newest. */
export const TYPICAL_SCENARIO: Scenario = {
  medicines: [
    {
      name: 'Entecavir',
      doseAmount: 0.5,
      doseUnit: 'mg',
      times: ['08:00'],
      notes: 'Fasting',
      followUpMinutes: 15,
      startDaysAgo: 682,
      missRate: 0.015,
    },
    {
      name: 'Ursodiol',
      doseAmount: 1,
      doseUnit: 'capsule',
      times: ['13:00', '20:00'],
      notes: 'With food',
      followUpMinutes: 15,
      startDaysAgo: 374,
      missRate: 0.06,
      pause: { fromDaysAgo: 171, toDaysAgo: 162 },
      previousDose: { doseAmount: 2, changedDaysAgo: 112 },
    },
  ],
  labResults: [
    buildLabResult(38, 'City Hospital', {
      HBV_DNA: 'belowDetection',
      ALT: 44,
      AST: 29,
      TBIL: 14.2,
      ALB: 44,
      GGT: 28,
      AFP: 3.1,
    }),
    buildLabResult(226, 'City Hospital', {
      HBV_DNA: '<20',
      ALT: 33,
      AST: 27,
      TBIL: 15.8,
      ALB: 43,
      GGT: 31,
      AFP: 3,
    }),
    buildLabResult(405, 'Riverside Lab', { HBV_DNA: 63, ALT: 39, AST: 32, AFP: 3.8 }),
    buildLabResult(505, 'Riverside Lab', { HBV_DNA: 790, ALT: 58, AST: 41, AFP: 4.1 }),
    buildLabResult(611, 'Riverside Lab', { HBV_DNA: 20_000, ALT: 96, AST: 70, AFP: 6.2 }),
    {
      ...buildLabResult(688, 'Riverside Lab', { HBV_DNA: 2_500_000, ALT: 142, AST: 98, AFP: 7.9 }),
      notes: 'Before starting treatment.',
    },
  ],
  imagingExams: [
    {
      daysAgo: 38,
      type: 'elastography',
      findings: 'Ten valid readings, IQR 12%.',
      stiffnessKpa: 6.4,
      capDbm: 231,
    },
    {
      daysAgo: 187,
      type: 'ultrasound',
      findings: 'Mildly coarse texture. No focal lesion. Spleen of normal size.',
    },
    {
      daysAgo: 405,
      type: 'elastography',
      findings: 'Fasting for 4 hours.',
      stiffnessKpa: 8.1,
      capDbm: 244,
    },
    { daysAgo: 688, type: 'ultrasound', findings: 'Coarse texture. No focal lesion.' },
  ],
  attachments: [
    { daysAgo: 37, content: 'elastography', caption: 'Elastography printout' },
    { daysAgo: 38, content: 'labSheet', owner: { type: 'lab', index: 0 }, caption: 'Lab sheet' },
    {
      daysAgo: 187,
      content: 'ultrasound',
      owner: { type: 'imaging', index: 1 },
      caption: 'Right lobe',
    },
    { daysAgo: 187, content: 'ultrasound', owner: { type: 'imaging', index: 1 } },
    { daysAgo: 405, content: 'pdf', owner: { type: 'lab', index: 2 } },
    { daysAgo: 688, content: 'ultrasound' },
  ],
  checkups: [
    { ...ULTRASOUND_CHECKUP, dueInDays: -3, isDone: false },
    { ...BLOOD_TEST_CHECKUP, dueInDays: 12, isDone: false },
    buildDoneBloodTest(38),
    { ...ULTRASOUND_CHECKUP, dueInDays: -187, isDone: true },
    ...[226, 405, 505, 611].map(buildDoneBloodTest),
  ],
};
