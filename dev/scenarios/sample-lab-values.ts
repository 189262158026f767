import type { Marker } from '@/models/lab-result';

import type { SampleLabResult, SampleLabValue } from './scenario';

type LabName = 'City Hospital' | 'Riverside Lab';
type Ranges = Partial<Record<Marker, Pick<SampleLabValue, 'refLow' | 'refHigh'>>>;

/** `<20` is typed as on the lab sheet; `belowDetection` stands for the toggle. */
export type Reading = number | '<20' | 'belowDetection';

const UNITS: Record<Marker, string> = {
  HBV_DNA: 'IU/mL',
  ALT: 'U/L',
  AST: 'U/L',
  TBIL: 'µmol/L',
  ALB: 'g/L',
  GGT: 'U/L',
  AFP: 'ng/mL',
};

const RANGES_BY_LAB: Record<LabName, Ranges> = {
  'City Hospital': {
    ALT: { refLow: 7, refHigh: 40 },
    AST: { refLow: 13, refHigh: 35 },
    TBIL: { refLow: 3, refHigh: 21 },
    ALB: { refLow: 35, refHigh: 52 },
    GGT: { refLow: 10, refHigh: 60 },
    AFP: { refHigh: 7 },
  },
  'Riverside Lab': {
    ALT: { refLow: 0, refHigh: 41 },
    AST: { refLow: 0, refHigh: 40 },
    ALB: { refLow: 35 },
  },
};

function parseReading(reading: Reading): Omit<SampleLabValue, 'marker' | 'unit'> {
  if (reading === 'belowDetection') return { value: 0, belowDetection: true };
  if (reading === '<20') {
    return { value: 0, belowDetection: true, comparator: '<', enteredText: reading };
  }
  return { value: reading, enteredText: String(reading) };
}

/** Adds the unit and the reference range that `labName` prints to each reading. */
export function buildLabResult(
  daysAgo: number,
  labName: LabName,
  readings: Partial<Record<Marker, Reading>>,
): SampleLabResult {
  const values = (Object.entries(readings) as [Marker, Reading][]).map(([marker, reading]) => ({
    marker,
    unit: UNITS[marker],
    ...parseReading(reading),
    ...RANGES_BY_LAB[labName][marker],
  }));
  return { daysAgo, labName, values };
}
