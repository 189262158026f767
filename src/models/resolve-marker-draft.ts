import { collapseWhitespace } from './collapse-whitespace';
import { resolveOptionalNumber } from './entry-fields';
import type { Formatter } from './formatter';
import type { LabValueInput, Marker } from './lab-result';
import { formatLabValue, formatLabValueWithUnit } from './lab-value-format';
import type { MarkerDraft } from './marker-draft';
import {
  findUnit,
  getValueLimit,
  isDetectionLimitPlausible,
  isValuePlausible,
  isWithinLimit,
  MARKER_DEFINITIONS,
} from './markers';
import {
  AMBIGUOUS_NUMBER_MESSAGE,
  getDraftEcho,
  resolveDraft,
  type NumericDraft,
} from './numeric-draft';
import { parseNumericInput } from './numeric-input';

type Measurement = Omit<LabValueInput, 'refLow' | 'refHigh'>;

interface ResolvedValue {
  /** Null if the field is blank or has an error. */
  measurement: Measurement | null;
  valueError?: string;
  /** Asks for a check of a value that can still be saved. */
  warning?: string;
  /** Says what is stored where that differs from the typed text. */
  echo?: string;
}

interface ResolvedRange {
  range: Pick<LabValueInput, 'refLow' | 'refHigh'>;
  lowError?: string;
  highError?: string;
}

export type ResolvedMarkerDraft = ResolvedValue & ResolvedRange;

const NOT_DETECTED_PATTERN =
  /^((target )?not detect(ed|able)|undetect(ed|able)|below detection|<l?lod|t?nd|neg(ative)?|未[检檢]出|[阴陰]性|低[于於][检檢][测測]下?限)\.?$/i;
/** The virus may have been detected, so this text is listed as typed, like `<20`. */
const BELOW_QUANTIFICATION_PATTERN = /^<l?loq$/i;
const INCLUSIVE_COMPARATOR_PATTERN = /^([≤≥≦≧⩽⩾]|[<>] ?=)/;
/** No marker's unit is H or L. A lower-case letter needs a space, since `3.1l` may mean 3.11. */
const RANGE_FLAG_PATTERN = /([↑↓HLＨＬ]|\s[hl])\s*$/;

/** Replaces full-width characters and extra spaces. NFKC is avoided: it would turn 10⁴ into 104. */
function cleanEnteredText(text: string): string {
  const halfWidthText = text.replace(/[！-～]/g, (character) => character.normalize('NFKC'));
  return collapseWhitespace(halfWidthText).replace(/^([<>]) /, '$1');
}

/** Removes the lab's high or low flag after a number, as in `44↑` or `3.1 L`. */
export function removeRangeFlag(draft: NumericDraft): NumericDraft {
  const text = draft.text.replace(RANGE_FLAG_PATTERN, '');
  const { kind } = parseNumericInput(text);
  return kind === 'value' || kind === 'ambiguous' ? { ...draft, text } : draft;
}

function getLimitError(
  marker: Marker,
  value: number | null,
  unit: string,
  formatter: Formatter,
): string | undefined {
  if (value === null || isWithinLimit(marker, value, unit)) return undefined;
  const limit = getValueLimit(marker, unit);
  return `The most that can be saved is ${formatter.formatNumber(limit.maxValue)} ${limit.unit}.`;
}

function createBelowDetectionValue(measurement: Measurement, formatter: Formatter): ResolvedValue {
  const limit =
    measurement.comparator !== null ? ` (${formatLabValueWithUnit(measurement, formatter)})` : '';
  return { measurement, echo: `Saved as below detection${limit}` };
}

/** Echoes as `getDraftEcho` does, except that typed trailing zeros are kept, as in every list. */
function getValueEcho(
  draft: MarkerDraft,
  measurement: Measurement,
  formatter: Formatter,
): string | undefined {
  if (removeRangeFlag(draft.value).text !== draft.value.text) {
    return `Saved as ${formatLabValueWithUnit(measurement, formatter)}. Arrows come from the range.`;
  }
  const numberText = getDraftEcho(draft.value, formatter);
  if (numberText === null) return undefined;
  const isShownAsTyped =
    measurement.comparator === null &&
    parseNumericInput(draft.value.text).kind === 'value' &&
    formatLabValue(measurement, formatter) === draft.value.text.trim();
  return isShownAsTyped ? undefined : `Saved as ${numberText} ${draft.unit}`;
}

function resolveValue(marker: Marker, draft: MarkerDraft, formatter: Formatter): ResolvedValue {
  const { unit } = draft;
  const { label, scale } = MARKER_DEFINITIONS[marker];
  const valueDraft = removeRangeFlag(draft.value);
  const text = cleanEnteredText(valueDraft.text);
  const undetected = { marker, unit, value: 0, belowDetection: true, comparator: null };
  if (draft.belowDetection) return { measurement: { ...undetected, enteredText: null } };
  if (scale === 'log' && NOT_DETECTED_PATTERN.test(text)) {
    return createBelowDetectionValue({ ...undetected, enteredText: text }, formatter);
  }
  if (scale === 'log' && BELOW_QUANTIFICATION_PATTERN.test(text)) {
    return createBelowDetectionValue(
      { ...undetected, comparator: '<', enteredText: text },
      formatter,
    );
  }
  if (INCLUSIVE_COMPARATOR_PATTERN.test(text)) {
    return { measurement: null, valueError: '≤ and ≥ cannot be saved. Use < or > instead.' };
  }

  const input = resolveDraft(valueDraft);
  if (input.kind === 'empty') return { measurement: null };
  if (input.kind === 'ambiguous') {
    return { measurement: null, valueError: AMBIGUOUS_NUMBER_MESSAGE };
  }
  if (input.kind === 'invalid') {
    const examples = scale === 'log' ? '2400, 2.4E3 or <20' : '44 or <5';
    return { measurement: null, valueError: `Enter a number without its unit, like ${examples}.` };
  }
  const { value, comparator = null } = input;
  const valueError = getLimitError(marker, value, unit, formatter);
  if (valueError) return { measurement: null, valueError };

  // Ambiguous text is stored as the chosen reading.
  const enteredText =
    parseNumericInput(text).kind === 'value' ? text : `${comparator ?? ''}${value}`;
  // 0 log IU/mL is 1 IU/mL, which is a measurement.
  const isZero =
    value === 0 && comparator === null && findUnit(marker, unit)?.conversion !== 'log10';
  const measurement = { marker, unit, value, belowDetection: false, comparator, enteredText };
  const warning = `Check the number and unit of ${label}: ${formatLabValueWithUnit(measurement, formatter)}.`;
  if (scale === 'log' && (comparator === '<' || isZero)) {
    return {
      ...createBelowDetectionValue({ ...undetected, comparator, enteredText }, formatter),
      warning: isDetectionLimitPlausible(value, unit) ? undefined : warning,
    };
  }
  return {
    measurement,
    echo: getValueEcho(draft, measurement, formatter),
    warning: isValuePlausible(marker, value, unit) ? undefined : warning,
  };
}

function resolveRange(marker: Marker, draft: MarkerDraft, formatter: Formatter): ResolvedRange {
  const low = resolveOptionalNumber(draft.refLow, '>');
  const high = resolveOptionalNumber(draft.refHigh, '<');
  const isInverted = low.value !== null && high.value !== null && low.value > high.value;
  return {
    range: { refLow: low.value, refHigh: high.value },
    lowError: isInverted
      ? 'The low limit is above the high limit.'
      : (low.error ?? getLimitError(marker, low.value, draft.unit, formatter)),
    highError: high.error ?? getLimitError(marker, high.value, draft.unit, formatter),
  };
}

/** Applies every rule of a marker's fields. The form shows the messages and saves the numbers. */
export function resolveMarkerDraft(
  marker: Marker,
  draft: MarkerDraft,
  formatter: Formatter,
): ResolvedMarkerDraft {
  return { ...resolveValue(marker, draft, formatter), ...resolveRange(marker, draft, formatter) };
}
