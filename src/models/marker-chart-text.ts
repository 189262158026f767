import type { Formatter } from './formatter';
import { formatFlaggedValue } from './lab-value-format';
import { formatSeriesCaption, type MarkerSeries, type SeriesPoint } from './marker-series';
import { MARKER_DEFINITIONS } from './markers';

/** A converted value is shown no more precisely than labs report. */
const CONVERTED_DIGIT_COUNT = 3;

/** The spoken label of a chart: its subject, its size, and its first and latest points. */
export function describeSeries(series: MarkerSeries, formatter: Formatter): string {
  const { marker, points } = series;
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const endTexts = endPoints.map(
    ({ labValue, date }) =>
      `${formatFlaggedValue(labValue, formatter)} on ${formatter.formatDate(date)}`,
  );
  const subject = `${MARKER_DEFINITIONS[marker].label} chart, ${formatSeriesCaption(series)}`;
  return `${subject}. ${formatter.formatCount(points.length, 'point')}: ${endTexts.join(' to ')}.`;
}

/** `Charted as 17.1 µmol/L`. Null if the point was entered in `unit` or is below detection. */
export function formatConversionNote(
  { value, labValue }: SeriesPoint,
  unit: string,
  formatter: Formatter,
): string | null {
  if (labValue.unit === unit || labValue.belowDetection) return null;
  const numberText = formatter.formatNumber(Number(value.toPrecision(CONVERTED_DIGIT_COUNT)));
  return `Charted as ${labValue.comparator ?? ''}${numberText} ${unit}`;
}
