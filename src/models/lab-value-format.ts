import type { Formatter } from './formatter';
import type { LabValue } from './lab-result';
import { parseNumericInput } from './numeric-input';

export const BELOW_DETECTION_LABEL = 'Below detection';

export type RangeFlag = 'high' | 'low';

const RANGE_ARROWS: Record<RangeFlag, string> = { high: '↑', low: '↓' };

type ValueFields = Pick<
  LabValue,
  'value' | 'unit' | 'belowDetection' | 'comparator' | 'enteredText'
>;
type RangeFields = Pick<LabValue, 'refLow' | 'refHigh'>;

/** Returns how many fraction digits were typed, or 0 unless `text` is `value` as a plain decimal. */
function countTypedFractionDigits(text: string, value: number): number {
  const [, integer = '', fraction = ''] = /^(.*)[.,](\d+)$/.exec(text) ?? [];
  const isPlainDecimal = Number(`${integer.replace(/\D/g, '')}.${fraction}`) === value;
  return isPlainDecimal ? fraction.length : 0;
}

function formatWithTrailingZeros(value: number, digitCount: number, formatter: Formatter): string {
  const text = formatter.formatNumber(value);
  if (digitCount === 0) return text;
  const { decimalSeparator } = formatter.locale;
  const [integer, fraction = ''] = text.split(decimalSeparator);
  return `${integer}${decimalSeparator}${fraction.padEnd(digitCount, '0')}`;
}

/** False for a value that reads "Below detection" or `<LLOQ`, which takes no unit. */
export function hasNumericText({ belowDetection, comparator, enteredText }: ValueFields): boolean {
  return !belowDetection || (comparator !== null && /\d/.test(enteredText ?? ''));
}

/** `2,400`, `3.0`, `<20`, `>1.7E8` or `Below detection`, without the unit or the arrow. */
export function formatLabValue(labValue: ValueFields, formatter: Formatter): string {
  const { value, belowDetection, comparator, enteredText } = labValue;
  if (belowDetection) return (comparator && enteredText) ?? BELOW_DETECTION_LABEL;
  // Ambiguous text such as `2.500` is never printed: its reader cannot see which reading applies.
  const clearText = parseNumericInput(enteredText ?? '').kind === 'value' ? enteredText : null;
  if (comparator !== null) return clearText ?? `${comparator}${formatter.formatNumber(value)}`;
  const digitCount = countTypedFractionDigits(clearText ?? '', value);
  return formatWithTrailingZeros(value, digitCount, formatter);
}

/** `44 U/L`, `<20 IU/mL` or `Below detection`, without the arrow. */
export function formatLabValueWithUnit(labValue: ValueFields, formatter: Formatter): string {
  const text = formatLabValue(labValue, formatter);
  return hasNumericText(labValue) ? `${text} ${labValue.unit}` : text;
}

/** `7–40`, `up to 7` or `35 or more`. Null without a range. */
export function formatReferenceRange(
  { refLow, refHigh }: RangeFields,
  { formatNumber }: Formatter,
): string | null {
  if (refLow === null) return refHigh === null ? null : `up to ${formatNumber(refHigh)}`;
  if (refHigh === null) return `${formatNumber(refLow)} or more`;
  return `${formatNumber(refLow)}–${formatNumber(refHigh)}`;
}

/** Returns the side on which the value is certainly outside its own range, else null. */
export function getRangeFlag(labValue: ValueFields & RangeFields): RangeFlag | null {
  const { value, belowDetection, comparator, refLow, refHigh } = labValue;
  if (belowDetection) return null;
  if (comparator === '>') return refHigh !== null && value >= refHigh ? 'high' : null;
  if (comparator === '<') return refLow !== null && value <= refLow ? 'low' : null;
  if (refHigh !== null && value > refHigh) return 'high';
  return refLow !== null && value < refLow ? 'low' : null;
}

/** `↑`, `↓` or null. */
export function getRangeArrow(labValue: ValueFields & RangeFields): string | null {
  const flag = getRangeFlag(labValue);
  return flag && RANGE_ARROWS[flag];
}

/** `44 U/L ↑`, or `44 ↑` in the `bare` style. The arrow follows a no-break space. */
export function formatFlaggedValue(
  labValue: ValueFields & RangeFields,
  formatter: Formatter,
  style: 'bare' | 'withUnit' = 'withUnit',
): string {
  const text = (style === 'bare' ? formatLabValue : formatLabValueWithUnit)(labValue, formatter);
  const arrow = getRangeArrow(labValue);
  return arrow === null ? text : `${text}\u00A0${arrow}`;
}

/** `Below detection` for a value such as `<20`, else `Range 7–40`, else null. */
export function formatValueNote(
  labValue: ValueFields & RangeFields,
  formatter: Formatter,
): string | null {
  if (labValue.belowDetection && hasNumericText(labValue)) return BELOW_DETECTION_LABEL;
  const rangeText = formatReferenceRange(labValue, formatter);
  return rangeText && `Range ${rangeText}`;
}
