import type { CheckupInput } from '@/models/checkup';
import type { ImagingExam } from '@/models/imaging-exam';
import type { LabValue } from '@/models/lab-result';
import type { MedicineInput } from '@/models/medicine';

// A scenario gives each date as a number of days from today, so that it fits any clock.

export interface SampleMedicine extends Pick<
  MedicineInput,
  'name' | 'doseAmount' | 'doseUnit' | 'times' | 'notes' | 'followUpMinutes'
> {
  startDaysAgo: number;
  /** The probability that a dose is missed or skipped. */
  missRate: number;
  /** The first and the last day without doses. */
  pause?: { fromDaysAgo: number; toDaysAgo: number };
  /** The amount that applied before the day `changedDaysAgo`. */
  previousDose?: { doseAmount: number; changedDaysAgo: number };
}

export type SampleLabValue = Pick<LabValue, 'marker' | 'value' | 'unit'> &
  Partial<Omit<LabValue, 'id' | 'labResultId'>>;

export interface SampleLabResult {
  daysAgo: number;
  labName: string;
  notes?: string;
  values: SampleLabValue[];
}

export interface SampleImagingExam extends Pick<ImagingExam, 'type' | 'findings'> {
  daysAgo: number;
  stiffnessKpa?: number;
  capDbm?: number;
}

export type SampleImageKind = 'labSheet' | 'ultrasound' | 'elastography';

export interface SampleAttachment {
  daysAgo: number;
  content: SampleImageKind | 'pdf';
  /** `index` refers to the scenario's `labResults` or `imagingExams`. */
  owner?: { type: 'lab' | 'imaging'; index: number };
  caption?: string;
}

export interface SampleCheckup extends Omit<CheckupInput, 'dueDate'> {
  dueInDays: number;
  isDone: boolean;
}

export interface Scenario {
  medicines: SampleMedicine[];
  labResults: SampleLabResult[];
  imagingExams: SampleImagingExam[];
  attachments: SampleAttachment[];
  checkups: SampleCheckup[];
}
