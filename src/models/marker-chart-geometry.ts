import { line } from 'd3-shape';

import type { Formatter } from './formatter';
import { createLinearScale } from './linear-scale';
import { toDayNumber } from './local-date';
import {
  createTimeLabels,
  createValueAxis,
  estimateTextWidth,
  type TimeLabel,
  type ValueTick,
} from './marker-chart-axes';
import type { MarkerSeries, SeriesPoint } from './marker-series';

export interface ChartRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartPoint {
  x: number;
  y: number;
  /** True for a limit instead of a measurement: below detection, `<2` or `>1.7E8`. */
  isHollow: boolean;
  source: SeriesPoint;
}

/** SVG coordinates within the given width and height. The `y` of a text is its baseline. */
export interface MarkerChartGeometry {
  /** The area of the value axis. Grid lines span its width. */
  plot: ChartRect;
  /** Oldest first. */
  points: ChartPoint[];
  /** The segments between two measurements. Empty if there is none. */
  solidPath: string;
  /** The segments that touch a hollow point. Empty if there is none. */
  dashedPath: string;
  /** Each result's reference range, reaching halfway to its neighbours. */
  bands: ChartRect[];
  /** The below-detection strip and the start of its label. Null if no point lies in it. */
  strip: (ChartRect & { labelX: number; labelY: number }) | null;
  /** `y` is the grid line. The label starts at `labelX`. */
  yTicks: (ValueTick & { y: number; labelX: number; labelY: number })[];
  xLabels: (TimeLabel & { y: number })[];
}

export interface ChartOptions {
  width: number;
  height: number;
  /** The size of the axis labels, which sets every margin. */
  fontSize: number;
  formatter: Formatter;
}

/** Lengths as multiples of the font size. */
const LAYOUT = {
  topMargin: 1,
  timeAxisHeight: 2,
  tickGap: 0.7,
  pointInset: 0.9,
  stripGap: 0.9,
  stripHeight: 3.2,
  stripPointOffset: 1,
  stripLabelInset: 0.6,
  baselineOffset: 0.35,
};

const createLinePath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
).digits(2);

function createSegmentPaths(points: ChartPoint[]): { solidPath: string; dashedPath: string } {
  const paths = { solidPath: '', dashedPath: '' };
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous) return;
    const key = previous.isHollow || point.isHollow ? 'dashedPath' : 'solidPath';
    paths[key] += createLinePath([previous, point]);
  });
  return paths;
}

function createBands(
  points: ChartPoint[],
  plot: ChartRect,
  getY: (value: number) => number,
): ChartRect[] {
  const bands: ChartRect[] = [];
  let left = plot.x;
  points.forEach(({ x, source: { refLow, refHigh } }, index) => {
    const next = points[index + 1];
    // Neighbours with the same range share one rectangle, so that no seam shows between them.
    if (next?.source.refLow === refLow && next.source.refHigh === refHigh) return;
    const right = next ? (x + next.x) / 2 : plot.x + plot.width;
    if (refLow !== null || refHigh !== null) {
      const top = refHigh === null ? plot.y : getY(refHigh);
      bands.push({ x: left, y: top, width: right - left, height: getY(refLow ?? 0) - top });
    }
    left = right;
  });
  return bands;
}

/** Lays out one series for the screen chart and the PDF. Time is proportional on the x axis. */
export function createMarkerChartGeometry(
  series: MarkerSeries,
  { width, height, fontSize, formatter }: ChartOptions,
): MarkerChartGeometry {
  const axis = createValueAxis(series, formatter);
  const tickWidths = axis.ticks.map(({ label, exponent }) =>
    estimateTextWidth(label + (exponent ?? ''), fontSize),
  );
  const hasStrip = series.points.some(({ labValue }) => labValue.belowDetection);
  const left = Math.max(...tickWidths) + LAYOUT.tickGap * fontSize;
  const top = LAYOUT.topMargin * fontSize;
  const timeAxisTop = height - LAYOUT.timeAxisHeight * fontSize;
  const stripTop = timeAxisTop - LAYOUT.stripHeight * fontSize;
  const bottom = hasStrip ? stripTop - LAYOUT.stripGap * fontSize : timeAxisTop;
  const plot = { x: left, y: top, width: width - left, height: bottom - top };

  const dayNumbers = series.points.map(({ date }) => toDayNumber(date));
  const firstDayNumber = Math.min(...dayNumbers);
  const lastDayNumber = Math.max(...dayNumbers);
  const inset = LAYOUT.pointInset * fontSize;
  const getX = createLinearScale([firstDayNumber, lastDayNumber], [left + inset, width - inset]);
  const getFractionY = (fraction: number): number => bottom - fraction * plot.height;
  const getY = (value: number): number => getFractionY(axis.getFraction(value));

  const points = series.points.map((source) => {
    const { belowDetection, comparator } = source.labValue;
    return {
      x: getX(toDayNumber(source.date)),
      y: belowDetection ? stripTop + LAYOUT.stripPointOffset * fontSize : getY(source.value),
      isHollow: belowDetection || comparator !== null,
      source,
    };
  });
  const strip = {
    x: left,
    y: stripTop,
    width: plot.width,
    height: timeAxisTop - stripTop,
    labelX: left + LAYOUT.stripLabelInset * fontSize,
    labelY: timeAxisTop - LAYOUT.stripLabelInset * fontSize,
  };

  return {
    plot,
    points,
    ...createSegmentPaths(points),
    bands: createBands(points, plot, getY),
    strip: hasStrip ? strip : null,
    yTicks: axis.ticks.map((tick) => {
      const y = getFractionY(tick.fraction);
      return { ...tick, y, labelX: 0, labelY: y + LAYOUT.baselineOffset * fontSize };
    }),
    xLabels: createTimeLabels({ firstDayNumber, lastDayNumber, getX, fontSize, formatter }).map(
      (label) => ({ ...label, y: height - LAYOUT.baselineOffset * fontSize }),
    ),
  };
}

/** A touch selects by date first; height mostly separates points that share a date. */
const VERTICAL_DISTANCE_WEIGHT = 0.1;

export function findNearestPoint(
  points: readonly ChartPoint[],
  x: number,
  y: number,
): ChartPoint | undefined {
  const distances = points.map((point) =>
    Math.hypot(point.x - x, (point.y - y) * VERTICAL_DISTANCE_WEIGHT),
  );
  return points[distances.indexOf(Math.min(...distances))];
}
