import type { LabValue, Marker } from '@/models/lab-result';

/** The markers that page 1 shows as headline figures and charts. */
export const HEADLINE_MARKERS: Marker[] = ['HBV_DNA', 'ALT'];

/** Returns the unit that all values have. If it is null, each value must print its own. */
export function findSharedUnit(labValues: LabValue[]): string | null {
  const [unit = null, ...otherUnits] = new Set(labValues.map((labValue) => labValue.unit));
  return otherUnits.length === 0 ? unit : null;
}
