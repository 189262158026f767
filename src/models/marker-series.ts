import { groupBy } from './group-by';
import type { LabResult, LabValue, Marker } from './lab-result';
import { compareNewestFirst, type LocalDate } from './local-date';
import { convertValue, getBaseUnit, isUnitConvertible, MARKER_DEFINITIONS } from './markers';

/** A stored value with the date and lab of its result. */
export interface MarkerReading {
  date: LocalDate;
  labName: string | null;
  labValue: LabValue;
}

export interface SeriesPoint extends MarkerReading {
  /** In the series' unit. 0 when below detection. */
  value: number;
  /** In the series' unit. */
  refLow: number | null;
  refHigh: number | null;
}

export interface MarkerSeries {
  marker: Marker;
  unit: string;
  scale: 'linear' | 'log';
  /** Oldest first, and never empty. */
  points: SeriesPoint[];
}

/** Returns the values of `marker`, newest first. `results` may be in any order. */
export function listMarkerReadings(results: readonly LabResult[], marker: Marker): MarkerReading[] {
  return [...results].sort(compareResults).flatMap(({ date, labName, values }) => {
    const labValue = values.find((value) => value.marker === marker);
    return labValue ? [{ date, labName, labValue }] : [];
  });
}

function compareResults(first: LabResult, second: LabResult): number {
  return compareNewestFirst(first, second) || second.createdAt - first.createdAt;
}

function createPoint(reading: MarkerReading, unit: string): SeriesPoint {
  const { marker, value, belowDetection, refLow, refHigh, unit: sourceUnit } = reading.labValue;
  const convertNumber = (number: number): number => convertValue(marker, number, sourceUnit, unit);
  return {
    ...reading,
    value: belowDetection ? 0 : convertNumber(value),
    refLow: refLow === null ? null : convertNumber(refLow),
    refHigh: refHigh === null ? null : convertNumber(refHigh),
  };
}

/** Like `buildMarkerSeries`, for readings of `marker` that are ordered newest first. */
export function buildReadingSeries(
  readings: readonly MarkerReading[],
  marker: Marker,
): MarkerSeries[] {
  const { scale } = MARKER_DEFINITIONS[marker];
  const latestConvertible = readings.find(({ labValue }) =>
    isUnitConvertible(marker, labValue.unit),
  );
  const sharedUnit =
    scale === 'linear' && latestConvertible ? latestConvertible.labValue.unit : getBaseUnit(marker);
  const readingsByUnit = groupBy(readings, ({ labValue }) =>
    isUnitConvertible(marker, labValue.unit) ? sharedUnit : labValue.unit,
  );
  return [...readingsByUnit].map(([unit, group]) => ({
    marker,
    unit,
    scale,
    points: group.map((reading) => createPoint(reading, unit)).reverse(),
  }));
}

/**
 * Returns one series for all units that convert exactly, and one for each other unit. The series
 * with the latest value comes first. The list is empty if no result has `marker`.
 */
export function buildMarkerSeries(results: readonly LabResult[], marker: Marker): MarkerSeries[] {
  return buildReadingSeries(listMarkerReadings(results, marker), marker);
}

/** `IU/mL, log scale`, `U/L, reference range shaded` or `U/L`. */
export function formatSeriesCaption({ unit, scale, points }: MarkerSeries): string {
  const hasRange = points.some(({ refLow, refHigh }) => refLow !== null || refHigh !== null);
  return [unit, scale === 'log' && 'log scale', hasRange && 'reference range shaded']
    .filter(Boolean)
    .join(', ');
}
