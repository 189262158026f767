import { collapseWhitespace } from './collapse-whitespace';
import { groupBy } from './group-by';
import type { LabResult, LabValue, Marker } from './lab-result';
import { countDaysBetween, type LocalDate } from './local-date';
import type { MarkerPrefill } from './marker-draft';
import { getBaseUnit } from './markers';

const MAX_SUGGESTION_COUNT = 4;

/** Lab names that differ only in case, spacing or character width name the same lab. */
function normalizeLabName(labName: string | null): string {
  return collapseWhitespace((labName ?? '').normalize('NFKC')).toLowerCase();
}

function findFirstValue(results: readonly LabResult[], marker: Marker): LabValue | undefined {
  const hasMarker = (value: LabValue): boolean => value.marker === marker;
  return results.find(({ values }) => values.some(hasMarker))?.values.find(hasMarker);
}

/**
 * Returns a lookup of the unit and range that `labName` used nearest to `date`, which for a result
 * dated today is its latest. Without such a result it gives the latest unit of any lab and no
 * range. `history` is ordered newest first.
 */
export function createPrefillLookup(
  history: readonly LabResult[],
  labName: string,
  date: LocalDate,
): (marker: Marker) => MarkerPrefill {
  const labKey = normalizeLabName(labName);
  const getDistance = (result: LabResult): number => Math.abs(countDaysBetween(result.date, date));
  const labResults = history
    .filter((result) => labKey !== '' && normalizeLabName(result.labName) === labKey)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return (marker) =>
    findFirstValue(labResults, marker) ?? {
      unit: findFirstValue(history, marker)?.unit ?? getBaseUnit(marker),
      refLow: null,
      refHigh: null,
    };
}

/** Returns the latest lab names that contain `text`, and none once `text` is one of them. */
export function suggestLabNames(history: readonly LabResult[], text: string): string[] {
  const typedKey = normalizeLabName(text);
  const resultsByKey = groupBy(history, ({ labName }) => normalizeLabName(labName));
  if (typedKey !== '' && resultsByKey.has(typedKey)) return [];
  return [...resultsByKey]
    .filter(([key]) => key.includes(typedKey))
    .flatMap(([, results]) => results[0]?.labName ?? [])
    .slice(0, MAX_SUGGESTION_COUNT);
}
