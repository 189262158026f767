import type { Formatter } from './formatter';
import { createAxisFromZero, createLinearScale } from './linear-scale';
import { fromDayNumber } from './local-date';
import type { MarkerSeries } from './marker-series';

export interface ValueTick {
  /** 0 at the bottom of the axis and 1 at its top. */
  fraction: number;
  /** `50`, or `10` on a log axis. */
  label: string;
  /** The power of ten on a log axis, to be drawn raised after `label`. Otherwise null. */
  exponent: string | null;
}

export interface ValueAxis {
  ticks: ValueTick[];
  /** Maps a value to its position, from 0 at the bottom to 1 at the top. */
  getFraction: (value: number) => number;
}

export interface TimeLabel {
  x: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

const LINEAR_TICK_COUNT = 3;
const MAX_LOG_INTERVAL_COUNT = 4;
const MIN_LOG_INTERVAL_COUNT = 2;
/** The axis of a series that is entirely below detection spans these values. */
const DEFAULT_LOG_VALUES = [10, 1000];
const MAX_TIME_LABEL_COUNT = 4;
/** From this span on, the evenly spaced labels fall in different months. */
const MONTH_LABEL_MIN_DAY_COUNT = 120;
/** An upper bound on the mean glyph width of a label, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * GLYPH_WIDTH_RATIO;
}

function createLinearAxis(values: number[], formatter: Formatter): ValueAxis {
  const { limit, tickValues } = createAxisFromZero(Math.max(0, ...values) || 1, LINEAR_TICK_COUNT);
  const scale = createLinearScale([0, limit], [0, 1]);
  return {
    getFraction: scale,
    ticks: tickValues.map((value) => ({
      fraction: scale(value),
      label: formatter.formatNumber(value),
      exponent: null,
    })),
  };
}

function createLogAxis(values: number[]): ValueAxis {
  const exponents = (values.length > 0 ? values : DEFAULT_LOG_VALUES).map(Math.log10);
  const minExponent = Math.floor(Math.min(...exponents));
  const span = Math.max(MIN_LOG_INTERVAL_COUNT, Math.ceil(Math.max(...exponents)) - minExponent);
  const step = Math.ceil(span / MAX_LOG_INTERVAL_COUNT);
  const intervalCount = Math.ceil(span / step);
  const scale = createLinearScale([minExponent, minExponent + step * intervalCount], [0, 1]);
  return {
    getFraction: (value) => (value > 0 ? Math.min(1, Math.max(0, scale(Math.log10(value)))) : 0),
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => ({
      fraction: index / intervalCount,
      label: '10',
      exponent: String(minExponent + index * step),
    })),
  };
}

/** Returns an axis that covers every value and reference limit. A linear axis starts at 0. */
export function createValueAxis({ scale, points }: MarkerSeries, formatter: Formatter): ValueAxis {
  const values = points
    .flatMap(({ value, refLow, refHigh }) => [value, refLow ?? 0, refHigh ?? 0])
    .filter((value) => value > 0);
  return scale === 'log' ? createLogAxis(values) : createLinearAxis(values, formatter);
}

interface TimeAxisOptions {
  firstDayNumber: number;
  lastDayNumber: number;
  getX: (dayNumber: number) => number;
  fontSize: number;
  formatter: Formatter;
}

/** Returns evenly spaced labels, from the first date to the last, as many as fit side by side. */
export function createTimeLabels(options: TimeAxisOptions): TimeLabel[] {
  const { firstDayNumber, lastDayNumber, getX, fontSize, formatter } = options;
  const dayCount = lastDayNumber - firstDayNumber;
  const hasMonthLabels = dayCount >= MONTH_LABEL_MIN_DAY_COUNT;
  const formatDate = hasMonthLabels ? formatter.formatShortMonthYear : formatter.formatDate;
  const createLabel = (dayNumber: number, anchor: TimeLabel['anchor']): TimeLabel => ({
    x: getX(dayNumber),
    text: formatDate(fromDayNumber(dayNumber)),
    anchor,
  });
  if (dayCount === 0) return [createLabel(lastDayNumber, 'middle')];

  const firstLabel = createLabel(firstDayNumber, 'start');
  const lastLabel = createLabel(lastDayNumber, 'end');
  const axisWidth = lastLabel.x - firstLabel.x;
  const labelWidth = Math.max(
    estimateTextWidth(firstLabel.text, fontSize),
    estimateTextWidth(lastLabel.text, fontSize),
  );
  if (axisWidth < 2 * labelWidth) return [lastLabel];
  if (!hasMonthLabels) return [firstLabel, lastLabel];

  // An end label extends a full width inwards, and its centred neighbour half a width outwards.
  const intervalCount = Math.min(
    MAX_TIME_LABEL_COUNT - 1,
    Math.floor(axisWidth / (1.5 * labelWidth + fontSize)),
  );
  const middleLabels = Array.from({ length: Math.max(0, intervalCount - 1) }, (_, index) =>
    createLabel(Math.round(firstDayNumber + (dayCount * (index + 1)) / intervalCount), 'middle'),
  );
  return [firstLabel, ...middleLabels, lastLabel];
}
