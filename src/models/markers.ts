import type { Marker } from './lab-result';

export interface UnitDefinition {
  name: string;
  /**
   * How a value becomes one in the marker's base unit: a factor, or `log10` for 10 to its power.
   * Null if the factor depends on the assay, so that the unit has a chart series of its own.
   */
  conversion: number | 'log10' | null;
  /** In this unit. A value outside it suggests a typing or unit error; it is no reference range. */
  plausibleRange: [min: number, max: number];
  /** The limit of a unit that never converts, in this unit. */
  maxValue?: number;
}

export interface MarkerDefinition {
  label: string;
  /** For table columns and tiles. */
  shortLabel: string;
  /** The first is the base unit. */
  units: [UnitDefinition, ...UnitDefinition[]];
  /** The largest value that can be saved, in the base unit. */
  maxValue: number;
  /** A `log` marker charts in its base unit, and its values can be below detection. */
  scale: 'linear' | 'log';
}

const ENZYME_UNITS: MarkerDefinition['units'] = [
  { name: 'U/L', conversion: 1, plausibleRange: [3, 5000] },
  { name: 'µkat/L', conversion: 60, plausibleRange: [0.05, 15] },
];

export const MARKER_DEFINITIONS: Record<Marker, MarkerDefinition> = {
  HBV_DNA: {
    label: 'HBV DNA',
    shortLabel: 'HBV DNA',
    units: [
      { name: 'IU/mL', conversion: 1, plausibleRange: [10, 1e10] },
      { name: 'log IU/mL', conversion: 'log10', plausibleRange: [1, 10] },
      { name: 'copies/mL', conversion: null, plausibleRange: [12, 1e11], maxValue: 1e11 },
    ],
    maxValue: 1e10,
    scale: 'log',
  },
  ALT: { label: 'ALT', shortLabel: 'ALT', units: ENZYME_UNITS, maxValue: 5000, scale: 'linear' },
  AST: { label: 'AST', shortLabel: 'AST', units: ENZYME_UNITS, maxValue: 5000, scale: 'linear' },
  TBIL: {
    label: 'Total bilirubin',
    shortLabel: 'Bilirubin',
    units: [
      { name: 'µmol/L', conversion: 1, plausibleRange: [2, 1000] },
      { name: 'mg/dL', conversion: 17.1, plausibleRange: [0.1, 40] },
    ],
    maxValue: 100_000,
    scale: 'linear',
  },
  ALB: {
    label: 'Albumin',
    shortLabel: 'Albumin',
    units: [
      { name: 'g/L', conversion: 1, plausibleRange: [10, 70] },
      { name: 'g/dL', conversion: 10, plausibleRange: [1, 7] },
    ],
    maxValue: 100_000,
    scale: 'linear',
  },
  GGT: { label: 'GGT', shortLabel: 'GGT', units: ENZYME_UNITS, maxValue: 100_000, scale: 'linear' },
  AFP: {
    label: 'AFP',
    shortLabel: 'AFP',
    units: [
      { name: 'ng/mL', conversion: 1, plausibleRange: [0.1, 100_000] },
      { name: 'µg/L', conversion: 1, plausibleRange: [0.1, 100_000] },
      { name: 'IU/mL', conversion: null, plausibleRange: [0.1, 100_000], maxValue: 100_000 },
    ],
    maxValue: 100_000,
    scale: 'linear',
  },
};

/** Enough for any lab value, and few enough to drop the binary rounding error of a conversion. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** In IU/mL or copies/mL. */
const MAX_DETECTION_LIMIT = 10_000;

export function getBaseUnit(marker: Marker): string {
  return MARKER_DEFINITIONS[marker].units[0].name;
}

export function findUnit(marker: Marker, unit: string): UnitDefinition | undefined {
  return MARKER_DEFINITIONS[marker].units.find(({ name }) => name === unit);
}

/** False for a unit with its own series, and for one that the table does not list. */
export function isUnitConvertible(marker: Marker, unit: string): boolean {
  return (findUnit(marker, unit)?.conversion ?? null) !== null;
}

function getConversion(marker: Marker, unit: string): number | 'log10' {
  const conversion = findUnit(marker, unit)?.conversion ?? null;
  if (conversion === null) throw new Error(`The unit ${unit} of ${marker} has no conversion.`);
  return conversion;
}

/** Throws unless the units are equal or both convertible. */
export function convertValue(
  marker: Marker,
  value: number,
  sourceUnit: string,
  targetUnit: string,
): number {
  if (sourceUnit === targetUnit) return value;
  const source = getConversion(marker, sourceUnit);
  const target = getConversion(marker, targetUnit);
  const baseValue = source === 'log10' ? 10 ** value : value * source;
  const targetValue = target === 'log10' ? Math.log10(baseValue) : baseValue / target;
  return Number(targetValue.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns the largest value that can be saved in `unit`, and the unit in which it is defined. */
export function getValueLimit(marker: Marker, unit: string): { maxValue: number; unit: string } {
  const { maxValue } = MARKER_DEFINITIONS[marker];
  return isUnitConvertible(marker, unit)
    ? { maxValue, unit: getBaseUnit(marker) }
    : { maxValue: findUnit(marker, unit)?.maxValue ?? maxValue, unit };
}

export function isWithinLimit(marker: Marker, value: number, unit: string): boolean {
  const limit = getValueLimit(marker, unit);
  return convertValue(marker, value, unit, limit.unit) <= limit.maxValue;
}

export function isValuePlausible(marker: Marker, value: number, unit: string): boolean {
  const [min, max] = findUnit(marker, unit)?.plausibleRange ?? [0, Infinity];
  return value >= min && value <= max;
}

/** False for a limit such as `<1.7E8`, which is far above any assay's and suggests a mistyped `>`. */
export function isDetectionLimitPlausible(limit: number, unit: string): boolean {
  const isLogarithm = findUnit('HBV_DNA', unit)?.conversion === 'log10';
  return (isLogarithm ? 10 ** limit : limit) <= MAX_DETECTION_LIMIT;
}
