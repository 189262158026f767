import type { Formatter } from '@/models/formatter';
import { formatFlaggedValue, BELOW_DETECTION_LABEL } from '@/models/lab-value-format';
import {
  createMarkerChartGeometry,
  type ChartRect,
  type MarkerChartGeometry,
} from '@/models/marker-chart-geometry';
import { formatSeriesCaption, type MarkerSeries } from '@/models/marker-series';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { splitIntoChunks } from '@/models/split-into-chunks';
import { LIGHT_COLORS as COLORS } from '@/ui/tokens/colors';

import { html, type Html } from '../html';

/** In view box units. */
const CHART_WIDTH = 330;
const FONT_SIZE = 9;
export const CHART_HEIGHTS = { regular: 150, dense: 124 };

/** Above this many points, full-size dots would merge into a band. */
const SPARSE_POINT_COUNT = 30;
/** Darker than the app's tints, which a greyscale printer drops. */
const BAND_COLOR = '#CFE8DC';
const STRIP_COLOR = '#DCE8F2';
const GRID_COLOR = '#D5D9D6';

function renderRect({ x, y, width, height }: ChartRect, fill: string): Html {
  return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" />`;
}

function renderAxes({ plot, yTicks, xLabels }: MarkerChartGeometry): Html {
  const ticks = yTicks.map(
    ({ y, label, exponent, labelX, labelY }) =>
      html`<path d="M${plot.x} ${y}h${plot.width}" stroke="${GRID_COLOR}" stroke-width="0.7" />
        <text x="${labelX}" y="${labelY}"
          >${label}<tspan dy="-3.5" font-size="7">${exponent}</tspan></text
        >`,
  );
  const labels = xLabels.map(
    ({ x, y, text, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`${ticks}${labels}`;
}

function renderLine({ points, solidPath, dashedPath }: MarkerChartGeometry): Html {
  const radius = points.length > SPARSE_POINT_COUNT ? 1.3 : 2.8;
  const dots = points.map(
    ({ x, y, isHollow }) =>
      html`<circle
        cx="${x}"
        cy="${y}"
        r="${radius}"
        fill="${isHollow ? COLORS.card : COLORS.primary}"
      />`,
  );
  return html`<g fill="none" stroke="${COLORS.primary}" stroke-width="${radius / 2}">
    <path d="${solidPath}" /><path d="${dashedPath}" stroke-dasharray="2.5 2.5" />${dots}
  </g>`;
}

function renderChart(series: MarkerSeries, height: number, formatter: Formatter): Html {
  const options = { width: CHART_WIDTH, height, fontSize: FONT_SIZE, formatter };
  const geometry = createMarkerChartGeometry(series, options);
  const { bands, strip } = geometry;
  const latest = series.points.at(-1);
  const latestText = latest && formatFlaggedValue(latest.labValue, formatter);
  return html`<div class="chart">
    <small class="chart-latest">Last point: ${latestText}</small>
    <b>${MARKER_DEFINITIONS[series.marker].label}</b> <small>${formatSeriesCaption(series)}</small>
    <svg viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="${FONT_SIZE}">
      ${bands.map((band) => renderRect(band, BAND_COLOR))}
      ${strip && [renderRect(strip, STRIP_COLOR), html`<text x="${strip.labelX}" y="${strip.labelY}">${BELOW_DETECTION_LABEL}</text>`]}
      ${renderAxes(geometry)}${renderLine(geometry)}
    </svg>
  </div>`;
}

/** Returns one block for each two series. */
export function renderChartRows(
  seriesList: MarkerSeries[],
  height: number,
  formatter: Formatter,
): Html[] {
  return splitIntoChunks(seriesList, 2).map(
    (pair) =>
      html`<div class="chart-row">
        ${pair.map((series) => renderChart(series, height, formatter))}
      </div>`,
  );
}
