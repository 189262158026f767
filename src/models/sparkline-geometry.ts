import { line } from 'd3-shape';

import { createLinearScale } from './linear-scale';
import { toDayNumber } from './local-date';
import type { MarkerSeries, SeriesPoint } from './marker-series';

/** Keeps the end dot inside the drawing. */
const MARGIN = 5;

export interface SparklineGeometry {
  path: string;
  endX: number;
  endY: number;
}

/** Returns the height of a point. Below detection lies one power of ten under the lowest value. */
function createHeightAccessor({ scale, points }: MarkerSeries): (point: SeriesPoint) => number {
  if (scale === 'linear') return ({ value }) => value;
  const measuredValues = points.map(({ value }) => value).filter((value) => value > 0);
  const floorValue = measuredValues.length > 0 ? Math.min(...measuredValues) / 10 : 1;
  return ({ value }) => Math.log10(value || floorValue);
}

/** A linear series is drawn from 0, as in its chart, so that a small change looks small. */
export function createSparklineGeometry(
  series: MarkerSeries,
  width: number,
  height: number,
): SparklineGeometry {
  const dayNumbers = series.points.map(({ date }) => toDayNumber(date));
  const heights = series.points.map(createHeightAccessor(series));
  const minHeight = series.scale === 'linear' ? 0 : Math.min(...heights);
  const getX = createLinearScale(
    [Math.min(...dayNumbers), Math.max(...dayNumbers)],
    [MARGIN, width - MARGIN],
  );
  const getY = createLinearScale([minHeight, Math.max(...heights)], [height - MARGIN, MARGIN]);
  const coordinates = dayNumbers.map((dayNumber, index): [number, number] => [
    getX(dayNumber),
    getY(heights[index] ?? 0),
  ]);
  const [endX, endY] = coordinates.at(-1) ?? [0, 0];
  return { path: line().digits(1)(coordinates) ?? '', endX, endY };
}
