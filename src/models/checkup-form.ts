import { z } from 'zod';

import { MAX_LEAD_DAYS, MAX_REPEAT_MONTHS, type Checkup, type CheckupInput } from './checkup';
import { collapseWhitespace } from './collapse-whitespace';
import { createTextSchema } from './entry-fields';

const MAX_TITLE_LENGTH = 60;
const MAX_ITEM_LENGTH = 60;
const DEFAULT_LEAD_DAYS = 7;

export const COMMON_ITEMS = [
  'HBV DNA',
  'ALT',
  'AST',
  'Bilirubin',
  'Albumin',
  'GGT',
  'AFP',
  'Ultrasound',
  'Elastography',
];

/** A comma before a digit belongs to a name, as in `1,25-dihydroxyvitamin D`. */
const ITEM_SEPARATOR_PATTERN = /[;；，、\n]|,(?!\d)/;

function splitItems(text: string): string[] {
  return text.split(ITEM_SEPARATOR_PATTERN).map(collapseWhitespace).filter(Boolean);
}

/** Lists the common items first. Duplicates are dropped, whatever their case. */
function mergeItems(items: string[]): string[] {
  const itemsByKey = new Map(items.map((item) => [item.toLowerCase(), item]));
  const commonItems = COMMON_ITEMS.filter((item) => itemsByKey.has(item.toLowerCase()));
  for (const item of commonItems) itemsByKey.delete(item.toLowerCase());
  return [...commonItems, ...itemsByKey.values()];
}

/** Validates the editor's values and converts them to the stored fields. */
export const checkupFormSchema = z
  .object({
    title: z
      .string()
      .transform(collapseWhitespace)
      .pipe(createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.')),
    dueDate: z
      .string()
      .nullable()
      .pipe(z.string({ message: 'Choose the due date.' })),
    commonItems: z.array(z.string()),
    otherItems: z
      .string()
      .transform(splitItems)
      .refine(
        (items) => items.every((item) => item.length <= MAX_ITEM_LENGTH),
        `Use at most ${MAX_ITEM_LENGTH} characters for each test, with commas between tests.`,
      ),
    leadDays: z.number().int().min(0).max(MAX_LEAD_DAYS),
    repeatMonths: z.number().int().min(1).max(MAX_REPEAT_MONTHS).nullable(),
    doneDate: z.string().nullable(),
  })
  .transform(({ commonItems, otherItems, ...fields }): CheckupEdits => ({
    ...fields,
    items: mergeItems([...commonItems, ...otherItems]),
  }));

export type CheckupEdits = CheckupInput & Pick<Checkup, 'doneDate'>;
export type CheckupFormValues = z.input<typeof checkupFormSchema>;

/** Pass null for a new check-up. */
export function createCheckupFormValues(checkup: Checkup | null): CheckupFormValues {
  const items = checkup?.items ?? [];
  return {
    title: checkup?.title ?? '',
    dueDate: checkup?.dueDate ?? null,
    commonItems: COMMON_ITEMS.filter((item) => items.includes(item)),
    otherItems: items.filter((item) => !COMMON_ITEMS.includes(item)).join(', '),
    leadDays: checkup?.leadDays ?? DEFAULT_LEAD_DAYS,
    repeatMonths: checkup?.repeatMonths ?? null,
    doneDate: checkup?.doneDate ?? null,
  };
}
