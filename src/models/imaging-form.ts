import { z } from 'zod';

import {
  createEntryDateSchema,
  createTextSchema,
  resolveOptionalNumber,
  type ResolvedNumber,
} from './entry-fields';
import type { Formatter } from './formatter';
import { CAP_UNIT, IMAGING_TYPES, STIFFNESS_UNIT, type ImagingExamInput } from './imaging-exam';
import type { LocalDate } from './local-date';
import { createStoredDraft, numericDraftSchema, type NumericDraft } from './numeric-draft';

const MAX_FINDINGS_LENGTH = 4000;
const MAX_MEASUREMENT = 9999;

export const MEASUREMENT_NAMES = ['stiffness', 'cap'] as const;
type MeasurementName = (typeof MEASUREMENT_NAMES)[number];

/** A value outside `min` to `max`, the span that the devices report, prompts a check. */
export const MEASUREMENTS = {
  stiffness: { label: 'Stiffness', unit: STIFFNESS_UNIT, min: 1.5, max: 75, isInteger: false },
  cap: { label: 'CAP', unit: CAP_UNIT, min: 100, max: 400, isInteger: true },
} satisfies Record<MeasurementName, object>;

/** The shape of the form's state, valid or not. */
export const imagingFormShape = z.object({
  date: z.string(),
  type: z.enum(IMAGING_TYPES),
  findings: z.string(),
  stiffness: numericDraftSchema,
  cap: numericDraftSchema,
  /** Documents added in the form. Saving links them to the exam. */
  attachmentIds: z.array(z.string()),
});

export type ImagingFormValues = z.infer<typeof imagingFormShape>;

function resolveMeasurement(name: MeasurementName, draft: NumericDraft): ResolvedNumber {
  const resolved = resolveOptionalNumber(draft);
  if (resolved.value === null) return resolved;
  if (resolved.value > MAX_MEASUREMENT) {
    return { value: null, error: `The most that can be saved is ${MAX_MEASUREMENT}.` };
  }
  if (MEASUREMENTS[name].isInteger && !Number.isInteger(resolved.value)) {
    return { value: null, error: 'Enter a whole number.' };
  }
  return resolved;
}

function createMeasurementSchema(name: MeasurementName): z.ZodType<NumericDraft> {
  return numericDraftSchema.superRefine((draft, context) => {
    const { error } = resolveMeasurement(name, draft);
    if (error) context.addIssue({ code: 'custom', message: error });
  });
}

export function createImagingFormSchema(today: LocalDate): z.ZodType<ImagingFormValues> {
  return imagingFormShape.extend({
    date: createEntryDateSchema(today),
    findings: createTextSchema(MAX_FINDINGS_LENGTH),
    stiffness: createMeasurementSchema('stiffness'),
    cap: createMeasurementSchema('cap'),
  });
}

export function createImagingFormValues(
  { date, type, findings, stiffnessKpa, capDbm }: ImagingExamInput,
  formatter: Formatter,
): ImagingFormValues {
  const stiffness = createStoredDraft(stiffnessKpa, formatter);
  const cap = createStoredDraft(capDbm, formatter);
  return { date, type, findings, stiffness, cap, attachmentIds: [] };
}

export function hasMeasurementText(form: ImagingFormValues): boolean {
  return MEASUREMENT_NAMES.some((name) => form[name].text.trim() !== '');
}

export function listImagingWarnings(form: ImagingFormValues, formatter: Formatter): string[] {
  return MEASUREMENT_NAMES.flatMap((name) => {
    const { label, unit, min, max } = MEASUREMENTS[name];
    const { value } = resolveMeasurement(name, form[name]);
    if (value === null || (value >= min && value <= max)) return [];
    return [`Check the number for ${label}: ${formatter.formatNumber(value)} ${unit}.`];
  });
}

/** `form` must have passed `createImagingFormSchema`. */
export function toImagingExamInput(form: ImagingFormValues): ImagingExamInput {
  const getValue = (name: MeasurementName): number | null =>
    form.type === 'elastography' ? resolveMeasurement(name, form[name]).value : null;
  return {
    date: form.date,
    type: form.type,
    findings: form.findings.trim(),
    stiffnessKpa: getValue('stiffness'),
    capDbm: getValue('cap'),
  };
}
