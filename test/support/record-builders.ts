import { createFormatter } from '@/models/formatter';
import type { ImagingExamInput } from '@/models/imaging-exam';
import type { LabResult, LabResultInput, LabValue, Marker } from '@/models/lab-result';
import type { LocalDate } from '@/models/local-date';
import { getBaseUnit } from '@/models/markers';

import { BRITISH_LOCALE } from '../fakes/fake-device';
import { createFakeImage } from '../fakes/fake-image-processor';
import type { FileContent } from '../fakes/fake-media-picker';

export const britishFormatter = createFormatter(BRITISH_LOCALE);

export const BELOW_DETECTION = { belowDetection: true };

export function buildLabValue(
  marker: Marker,
  value: number,
  overrides: Partial<LabValue> = {},
): LabValue {
  return {
    id: 'value',
    labResultId: 'result',
    marker,
    value,
    unit: getBaseUnit(marker),
    belowDetection: false,
    comparator: null,
    enteredText: null,
    refLow: null,
    refHigh: null,
    ...overrides,
  };
}

/** It is also a valid `LabResultInput`. */
export function buildLabResult(
  date: LocalDate,
  values: LabValue[],
  overrides: Partial<LabResult> = {},
): LabResult & LabResultInput {
  return { id: date, date, labName: null, notes: null, createdAt: 0, values, ...overrides };
}

export function buildImagingInput(overrides: Partial<ImagingExamInput> = {}): ImagingExamInput {
  return {
    date: '2026-07-18',
    type: 'ultrasound',
    findings: 'No focal lesion.',
    stiffnessKpa: null,
    capDbm: null,
    ...overrides,
  };
}

export function buildPhoto(width = 4032, height = 3024, sizeBytes?: number): FileContent {
  return { name: 'IMG_0001.jpg', bytes: createFakeImage(width, height, sizeBytes) };
}

export function buildTextFile(name: string, text: string): FileContent {
  return { name, bytes: new TextEncoder().encode(text) };
}

export function buildPdf(name = 'report.pdf'): FileContent {
  return buildTextFile(name, '%PDF-1.7\n1 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF\n');
}
