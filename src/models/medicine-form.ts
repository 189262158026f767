import { z } from 'zod';

import { createTextSchema } from './entry-fields';
import type { Formatter } from './formatter';
import type { LocalDate } from './local-date';
import {
  DOSE_UNITS,
  EVERY_WEEKDAY,
  MAX_MEDICINE_NAME_LENGTH,
  MAX_TIMES_PER_DAY,
  type MedicineInput,
} from './medicine';
import {
  AMBIGUOUS_NUMBER_MESSAGE,
  createStoredDraft,
  createTypedDraft,
  numericDraftSchema,
  resolveDraft,
  type NumericDraft,
} from './numeric-draft';

const MIN_DOSE_AMOUNT = 0.001;
const MAX_DOSE_AMOUNT = 100_000;
const MAX_NOTES_LENGTH = 500;

function readDoseAmount(draft: NumericDraft, context: z.RefinementCtx): number {
  const reject = (message: string): never => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  const input = resolveDraft(draft);
  if (input.kind === 'empty') return reject('Enter the amount.');
  if (input.kind === 'ambiguous') return reject(AMBIGUOUS_NUMBER_MESSAGE);
  if (input.kind === 'invalid' || input.comparator || input.value === 0) {
    return reject('Enter a number above zero, without its unit.');
  }
  if (input.value < MIN_DOSE_AMOUNT) return reject('That amount is too small.');
  if (input.value > MAX_DOSE_AMOUNT) return reject('That amount is too large.');
  return input.value;
}

const DUPLICATE_TIME_MESSAGE = 'The same time is listed twice. Change or remove one.';

export function getDuplicateTimeError(times: string[]): string | undefined {
  return new Set(times).size < times.length ? DUPLICATE_TIME_MESSAGE : undefined;
}

export const medicineFormSchema = z
  .object({
    name: createTextSchema(MAX_MEDICINE_NAME_LENGTH).min(1, 'Enter the medicine’s name.'),
    doseAmount: numericDraftSchema.transform(readDoseAmount),
    doseUnit: z.enum(DOSE_UNITS),
    times: z
      .array(z.string())
      .min(1, 'Add at least one time.')
      .max(MAX_TIMES_PER_DAY)
      .refine((times) => !getDuplicateTimeError(times), DUPLICATE_TIME_MESSAGE),
    isEveryDay: z.boolean(),
    weekdays: z.array(z.number()),
    startDate: z.string(),
    endDate: z.string().nullable(),
    remindersOn: z.boolean(),
    followUpMinutes: z.number(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .refine(({ isEveryDay, weekdays }) => isEveryDay || weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Choose at least one day.',
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'The end cannot be before the start.',
  })
  .transform(({ isEveryDay, times, weekdays, notes, ...fields }): MedicineInput => ({
    ...fields,
    times: [...times].sort(),
    weekdays: isEveryDay ? EVERY_WEEKDAY : [...weekdays].sort(),
    notes: notes || null,
  }));

export type MedicineFormValues = z.input<typeof medicineFormSchema>;

export function createBlankMedicineValues(today: LocalDate): MedicineFormValues {
  return {
    name: '',
    doseAmount: createTypedDraft('1'),
    doseUnit: 'tablet',
    times: ['08:00'],
    isEveryDay: true,
    weekdays: [],
    startDate: today,
    endDate: null,
    remindersOn: true,
    followUpMinutes: 15,
    notes: '',
  };
}

export function createMedicineValues(
  medicine: MedicineInput,
  formatter: Formatter,
): MedicineFormValues {
  const { name, doseUnit, times, startDate, endDate, remindersOn, followUpMinutes } = medicine;
  const isEveryDay = medicine.weekdays.length === EVERY_WEEKDAY.length;
  return {
    name,
    doseAmount: createStoredDraft(medicine.doseAmount, formatter),
    doseUnit,
    times,
    isEveryDay,
    weekdays: isEveryDay ? [] : medicine.weekdays,
    startDate,
    endDate,
    remindersOn,
    followUpMinutes,
    notes: medicine.notes ?? '',
  };
}
