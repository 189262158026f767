import { IMAGING_TYPES } from '@/models/imaging-exam';

import { getRandomInteger, type Random } from './random';
import { buildLabResult, type Reading } from './sample-lab-values';
import type {
  SampleAttachment,
  SampleCheckup,
  SampleImagingExam,
  SampleLabResult,
  SampleMedicine,
  Scenario,
} from './scenario';
import { TYPICAL_SCENARIO } from './typical';

const DAY_COUNT = 3650;
const LAB_RESULT_COUNT = 120;
const IMAGING_EXAM_COUNT = 40;
const ATTACHMENT_COUNT = 300;
const DONE_CHECKUP_COUNT = 20;

const PLAN_DEFAULTS = {
  doseAmount: 1,
  doseUnit: 'tablet',
  notes: null,
  followUpMinutes: 15,
  startDaysAgo: DAY_COUNT - 1,
  missRate: 0.04,
} as const;

/** Twelve doses a day. One name has the maximum length of 60 characters. */
const MEDICINES: SampleMedicine[] = [
  {
    ...PLAN_DEFAULTS,
    name: 'Tenofovir alafenamide fumarate 25 mg film-coated tablet, TAF',
    times: ['08:00'],
    notes: 'With breakfast',
  },
  {
    ...PLAN_DEFAULTS,
    name: 'Ursodiol',
    doseUnit: 'capsule',
    times: ['08:00', '13:00', '20:00'],
    notes: 'With food',
  },
  {
    ...PLAN_DEFAULTS,
    name: 'Lactulose',
    doseAmount: 15,
    doseUnit: 'ml',
    times: ['07:00', '15:00', '22:00'],
  },
  {
    ...PLAN_DEFAULTS,
    name: 'Carvedilol',
    doseAmount: 6.25,
    doseUnit: 'mg',
    times: ['08:00', '20:00'],
  },
  { ...PLAN_DEFAULTS, name: 'Rifaximin', times: ['09:00', '21:00'] },
  { ...PLAN_DEFAULTS, name: 'Spironolactone', doseAmount: 2, times: ['09:00'] },
];

/** Builds `count` items that are spread evenly over the ten years, newest first. */
function buildSeries<Item>(count: number, build: (daysAgo: number, index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) =>
    build(1 + Math.floor((index * (DAY_COUNT - 2)) / count), index),
  );
}

/** Falls from about 1e8 IU/mL to below detection over the first four years. */
function getViralLoad(daysAgo: number, random: Random): Reading {
  const exponent = 8 - (DAY_COUNT - daysAgo) / 220 + random() * 0.4;
  if (exponent > 1.4) return Number((10 ** exponent).toPrecision(2));
  return random() < 0.3 ? '<20' : 'belowDetection';
}

function buildRandomLabResult(daysAgo: number, random: Random): SampleLabResult {
  const elevation = Math.round(130 * (daysAgo / DAY_COUNT) ** 4);
  return buildLabResult(daysAgo, daysAgo < DAY_COUNT / 2 ? 'City Hospital' : 'Riverside Lab', {
    HBV_DNA: getViralLoad(daysAgo, random),
    ALT: elevation + getRandomInteger(random, 24, 44),
    AST: Math.round(elevation * 0.7) + getRandomInteger(random, 20, 36),
    TBIL: getRandomInteger(random, 110, 225) / 10,
    ALB: getRandomInteger(random, 34, 45),
    GGT: getRandomInteger(random, 25, 64),
    AFP: getRandomInteger(random, 24, 74) / 10,
  });
}

function buildImagingExam(daysAgo: number, index: number, random: Random): SampleImagingExam {
  const type = IMAGING_TYPES[index % IMAGING_TYPES.length] ?? 'other';
  if (type !== 'elastography') {
    return { daysAgo, type, findings: 'Coarse texture. No focal lesion. Portal vein patent.' };
  }
  return {
    daysAgo,
    type,
    findings: `Ten valid readings, IQR ${getRandomInteger(random, 8, 22)}%.`,
    stiffnessKpa: getRandomInteger(random, 90, 160) / 10,
    capDbm: getRandomInteger(random, 210, 270),
  };
}

/** Of every ten attachments, four belong to a lab result, four to an examination and two to none. */
function buildAttachment(daysAgo: number, index: number, multiplier: number): SampleAttachment {
  const getOwnerIndex = (ownerCount: number): number =>
    Math.floor((index * ownerCount) / ATTACHMENT_COUNT);
  const groupIndex = index % 10;
  if (groupIndex < 4) {
    const owner = { type: 'lab', index: getOwnerIndex(LAB_RESULT_COUNT) } as const;
    return { daysAgo, owner, content: groupIndex === 3 ? 'pdf' : 'labSheet' };
  }
  if (groupIndex < 8) {
    const owner = { type: 'imaging', index: getOwnerIndex(IMAGING_EXAM_COUNT) } as const;
    return { daysAgo, owner, content: 'ultrasound' };
  }
  const caption = `Printout ${ATTACHMENT_COUNT * multiplier - index}`;
  return { daysAgo, content: 'elastography', caption };
}

function buildDoneCheckup(daysAgo: number): SampleCheckup {
  return {
    title: 'Liver clinic',
    items: ['HBV DNA', 'ALT', 'AST', 'AFP', 'Ultrasound'],
    leadDays: 7,
    repeatMonths: 6,
    dueInDays: -daysAgo,
    isDone: true,
  };
}

/** Ten years of data. `multiplier` scales the lab results, examinations and attachments. */
export function buildHeavyScenario(random: Random, multiplier: number): Scenario {
  return {
    medicines: MEDICINES,
    labResults: buildSeries(LAB_RESULT_COUNT * multiplier, (daysAgo) =>
      buildRandomLabResult(daysAgo, random),
    ),
    imagingExams: buildSeries(IMAGING_EXAM_COUNT * multiplier, (daysAgo, index) =>
      buildImagingExam(daysAgo, index, random),
    ),
    attachments: buildSeries(ATTACHMENT_COUNT * multiplier, (daysAgo, index) =>
      buildAttachment(daysAgo, index, multiplier),
    ),
    checkups: [
      ...TYPICAL_SCENARIO.checkups.filter((checkup) => !checkup.isDone),
      ...buildSeries(DONE_CHECKUP_COUNT, buildDoneCheckup),
    ],
  };
}
