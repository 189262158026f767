import type { Formatter } from '@/models/formatter';
import type { LabValue, Marker } from '@/models/lab-result';
import { formatLabValue, formatLabValueWithUnit, getRangeArrow } from '@/models/lab-value-format';

/** The markers that page 1 shows as headline figures and charts. */
export const HEADLINE_MARKERS: Marker[] = ['HBV_DNA', 'ALT'];

/** `44 ↑` or `44 U/L ↑`. The arrow follows a no-break space. */
export function formatFlaggedValue(
  labValue: LabValue,
  style: 'bare' | 'withUnit',
  formatter: Formatter,
): string {
  const text = (style === 'bare' ? formatLabValue : formatLabValueWithUnit)(labValue, formatter);
  const arrow = getRangeArrow(labValue);
  return arrow === null ? text : `${text}\u00A0${arrow}`;
}

/** Returns the unit that all values have. If it is null, each value must print its own. */
export function findSharedUnit(labValues: LabValue[]): string | null {
  const [unit = null, ...otherUnits] = new Set(labValues.map((labValue) => labValue.unit));
  return otherUnits.length === 0 ? unit : null;
}
