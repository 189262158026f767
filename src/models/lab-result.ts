import type { LocalDate } from './local-date';

export const MARKERS = ['HBV_DNA', 'ALT', 'AST', 'TBIL', 'ALB', 'GGT', 'AFP'] as const;
export type Marker = (typeof MARKERS)[number];

export const COMPARATORS = ['<', '>'] as const;
export type Comparator = (typeof COMPARATORS)[number];

export interface LabValue {
  id: string;
  labResultId: string;
  marker: Marker;
  /** In `unit`. 0 when `belowDetection` is true. */
  value: number;
  unit: string;
  belowDetection: boolean;
  comparator: Comparator | null;
  /** The text as typed, such as `<20`. Null when only the below-detection toggle was set. */
  enteredText: string | null;
  /** The reference limits of this result, in `unit`. Either may be absent. */
  refLow: number | null;
  refHigh: number | null;
}

export interface LabResult {
  id: string;
  date: LocalDate;
  labName: string | null;
  notes: string | null;
  createdAt: number;
  /** At least one, and at most one per marker. */
  values: LabValue[];
}

export type LabValueInput = Omit<LabValue, 'id' | 'labResultId'>;

/** The fields that the lab form sets. */
export interface LabResultInput extends Pick<LabResult, 'date' | 'labName' | 'notes'> {
  values: LabValueInput[];
}

export interface LabResultSummary extends Pick<LabResult, 'id' | 'date' | 'labName'> {
  valueCount: number;
}
