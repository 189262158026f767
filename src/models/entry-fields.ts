import { z } from 'zod';

import type { Comparator } from './lab-result';
import type { LocalDate } from './local-date';
import { AMBIGUOUS_NUMBER_MESSAGE, resolveDraft, type NumericDraft } from './numeric-draft';

/** A number field after parsing. `value` is null if the field is blank or has an error. */
export interface ResolvedNumber {
  value: number | null;
  error?: string;
}

export function createEntryDateSchema(today: LocalDate): z.ZodType<LocalDate> {
  return z.string().refine((date) => date <= today, 'The date cannot be in the future.');
}

/** Too long a text is refused, not truncated, so that a paste loses nothing. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Resolves an optional number. Any comparator but `allowedComparator` is an error. */
export function resolveOptionalNumber(
  draft: NumericDraft,
  allowedComparator?: Comparator,
): ResolvedNumber {
  const input = resolveDraft(draft);
  if (input.kind === 'empty') return { value: null };
  if (input.kind === 'ambiguous') return { value: null, error: AMBIGUOUS_NUMBER_MESSAGE };
  if (input.kind === 'invalid' || (input.comparator && input.comparator !== allowedComparator)) {
    return { value: null, error: 'Enter one number, without its unit.' };
  }
  return { value: input.value };
}
