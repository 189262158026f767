import { z } from 'zod';

import type { Formatter } from './formatter';
import type { LabValue } from './lab-result';
import { createStoredDraft, createTypedDraft, numericDraftSchema } from './numeric-draft';

/** The state of one marker in the lab form. */
export const markerDraftSchema = z.object({
  value: numericDraftSchema,
  unit: z.string(),
  /** The toggle. While it is on, `value` is ignored. */
  belowDetection: z.boolean(),
  refLow: numericDraftSchema,
  refHigh: numericDraftSchema,
  /** True once the user has chosen the unit or typed a number in it. No prefill then changes it. */
  isUnitFixed: z.boolean(),
  /** True for a range that the user edited or saved earlier. No prefill then changes it. */
  isRangeFixed: z.boolean(),
  /** True if the range began as stored numbers, which hold for the current unit only. */
  isRangeInherited: z.boolean(),
});

export type MarkerDraft = z.infer<typeof markerDraftSchema>;

/** The unit and range that a lab used for one marker. */
export type MarkerPrefill = Pick<LabValue, 'unit' | 'refLow' | 'refHigh'>;

const EMPTY_RANGE = {
  refLow: createTypedDraft(''),
  refHigh: createTypedDraft(''),
  isRangeFixed: false,
  isRangeInherited: false,
};

function createInheritedRange(
  { refLow, refHigh }: MarkerPrefill,
  formatter: Formatter,
): Pick<MarkerDraft, 'refLow' | 'refHigh' | 'isRangeInherited'> {
  return {
    refLow: createStoredDraft(refLow, formatter),
    refHigh: createStoredDraft(refHigh, formatter),
    isRangeInherited: refLow !== null || refHigh !== null,
  };
}

export function createEmptyMarkerDraft(unit: string): MarkerDraft {
  const value = createTypedDraft('');
  return { value, unit, belowDetection: false, isUnitFixed: false, ...EMPTY_RANGE };
}

export function createStoredMarkerDraft(labValue: LabValue, formatter: Formatter): MarkerDraft {
  const { value, unit, belowDetection, comparator, enteredText } = labValue;
  const numberText = `${comparator ?? ''}${createStoredDraft(value, formatter).text}`;
  return {
    value: { text: enteredText ?? (belowDetection ? '' : numberText), chosenValue: value },
    unit,
    belowDetection: belowDetection && enteredText === null,
    isUnitFixed: true,
    isRangeFixed: true,
    ...createInheritedRange(labValue, formatter),
  };
}

/** Applies whatever the user has not fixed. The range applies only under its own unit. */
export function applyPrefill(
  draft: MarkerDraft,
  prefill: MarkerPrefill,
  formatter: Formatter,
): MarkerDraft {
  if (draft.isRangeFixed) return draft;
  const unit = draft.isUnitFixed ? draft.unit : prefill.unit;
  const range = unit === prefill.unit ? createInheritedRange(prefill, formatter) : EMPTY_RANGE;
  return { ...draft, unit, ...range };
}

/** Keeps the typed value, since the user is correcting its unit, and drops an inherited range. */
export function setDraftUnit(draft: MarkerDraft, unit: string): MarkerDraft {
  const isRangeStale = unit !== draft.unit && draft.isRangeInherited;
  return { ...draft, unit, isUnitFixed: true, ...(isRangeStale && EMPTY_RANGE) };
}

export function setDraftValue(draft: MarkerDraft, value: MarkerDraft['value']): MarkerDraft {
  return { ...draft, value, isUnitFixed: true };
}

export function setDraftRange(
  draft: MarkerDraft,
  limits: Partial<Pick<MarkerDraft, 'refLow' | 'refHigh'>>,
): MarkerDraft {
  return { ...draft, ...limits, isUnitFixed: true, isRangeFixed: true };
}

/** Turning the toggle off also clears text such as `<20`, if that is what had turned it on. */
export function setDraftBelowDetection(draft: MarkerDraft, belowDetection: boolean): MarkerDraft {
  const isSetByText = !belowDetection && !draft.belowDetection;
  return { ...draft, belowDetection, value: isSetByText ? createTypedDraft('') : draft.value };
}
