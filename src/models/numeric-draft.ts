import { z } from 'zod';

import type { Formatter } from './formatter';
import { parseNumericInput, type NumericInput } from './numeric-input';

/** The state of a number field: its text, and the reading chosen if that text is ambiguous. */
export const numericDraftSchema = z.object({
  text: z.string(),
  chosenValue: z.number().nullable(),
});

export type NumericDraft = z.infer<typeof numericDraftSchema>;

export const AMBIGUOUS_NUMBER_MESSAGE = 'Choose which number you mean.';

/** Returns the draft of newly typed text, which discards any earlier choice. */
export function createTypedDraft(text: string): NumericDraft {
  return { text, chosenValue: null };
}

export function formatUngroupedNumber(value: number, { locale }: Formatter): string {
  return String(value).replace('.', locale.decimalSeparator);
}

/** Returns the draft that shows a stored number and resolves to it again. */
export function createStoredDraft(value: number | null, formatter: Formatter): NumericDraft {
  const text = value === null ? '' : formatUngroupedNumber(value, formatter);
  return { text, chosenValue: value };
}

/** Parses the draft. Ambiguous text stays ambiguous until one of its readings is chosen. */
export function resolveDraft({ text, chosenValue }: NumericDraft): NumericInput {
  const input = parseNumericInput(text);
  if (input.kind !== 'ambiguous') return input;
  const { candidates, comparator } = input;
  if (chosenValue === null || !candidates.includes(chosenValue)) return input;
  return { kind: 'value', value: chosenValue, ...(comparator && { comparator }) };
}

/** Returns the number as it will be stored if that reads differently from the text, else null. */
export function getDraftEcho(draft: NumericDraft, formatter: Formatter): string | null {
  const input = resolveDraft(draft);
  if (input.kind !== 'value') return null;
  const storedText = `${input.comparator ?? ''}${formatter.formatNumber(input.value)}`;
  const isPlain =
    draft.text.trim() === storedText && parseNumericInput(draft.text).kind === 'value';
  return isPlain ? null : storedText;
}
