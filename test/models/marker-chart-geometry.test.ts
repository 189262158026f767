import * as fc from 'fast-check';

import type { LabValue, Marker } from '@/models/lab-result';
import { addDaysToDate } from '@/models/local-date';
import { estimateTextWidth } from '@/models/marker-chart-axes';
import {
  createMarkerChartGeometry,
  findNearestPoint,
  type MarkerChartGeometry,
} from '@/models/marker-chart-geometry';
import { buildMarkerSeries, type MarkerSeries } from '@/models/marker-series';
import { createSparklineGeometry } from '@/models/sparkline-geometry';

import {
  BELOW_DETECTION,
  britishFormatter as formatter,
  buildLabResult,
  buildLabValue,
} from '../support/record-builders';

const OPTIONS = { width: 320, height: 240, fontSize: 12, formatter };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 150 };

type Reading = [dayIndex: number, value: number, fields?: Partial<LabValue>];

function buildSeries(marker: Marker, readings: Reading[]): MarkerSeries {
  const results = readings.map(([dayIndex, value, fields], createdAt) =>
    buildLabResult(addDaysToDate('2019-01-01', dayIndex), [buildLabValue(marker, value, fields)], {
      createdAt,
    }),
  );
  return buildMarkerSeries(results, marker)[0] as MarkerSeries;
}

function createGeometry(marker: Marker, ...readings: Reading[]): MarkerChartGeometry {
  return createMarkerChartGeometry(buildSeries(marker, readings), OPTIONS);
}

function getCoordinates(
  { points }: MarkerChartGeometry,
  axis: 'x' | 'y',
): [number, number, number] {
  return points.map((point) => point[axis]) as [number, number, number];
}

describe('lab values rule 6: chart layout', () => {
  test('the time axis is proportional', () => {
    const geometry = createGeometry('ALT', [0, 30], [100, 30], [400, 30]);
    const [first, second, third] = getCoordinates(geometry, 'x');
    expect((second - first) / (third - first)).toBeCloseTo(0.25);
  });

  test('one point lies in the middle, above its full date', () => {
    const { points, plot, xLabels } = createGeometry('ALT', [0, 30]);
    expect(points[0]?.x).toBeCloseTo(plot.x + plot.width / 2);
    expect(xLabels).toMatchObject([{ text: '1 Jan 2019', x: points[0]?.x }]);
  });

  test('two points on one date share x and can each be selected', () => {
    const { points } = createGeometry('ALT', [0, 30], [0, 90]);
    expect(points[0]?.x).toBe(points[1]?.x);
    expect(points.map(({ x, y }) => findNearestPoint(points, x, y))).toEqual(points);
  });

  test.each([0, 30])('equal values of %d lie on one level', (value) => {
    const [first, second] = getCoordinates(createGeometry('ALT', [0, value], [9, value]), 'y');
    expect(first).toBe(second);
    expect(first).not.toBeNaN();
  });

  test('a series entirely below detection keeps its log axis', () => {
    const { yTicks, solidPath } = createGeometry(
      'HBV_DNA',
      [0, 0, BELOW_DETECTION],
      [200, 0, BELOW_DETECTION],
    );
    expect(yTicks.map(({ exponent }) => exponent)).toEqual(['1', '2', '3']);
    expect(solidPath).toBe('');
  });
});

test('lab values rule 2: below detection is a hollow point in the strip under the axis', () => {
  const { points, plot, strip, dashedPath } = createGeometry(
    'HBV_DNA',
    [0, 20_000],
    [200, 0, BELOW_DETECTION],
  );
  expect(points.map(({ isHollow }) => isHollow)).toEqual([false, true]);
  expect(strip?.y).toBeGreaterThan(plot.y + plot.height);
  expect(points[1]?.y).toBeGreaterThan(strip?.y ?? Infinity);
  expect(dashedPath).toMatch(/^M.+L.+$/);
});

test('equal ratios of HBV DNA are equal distances', () => {
  const geometry = createGeometry('HBV_DNA', [0, 2e6], [1, 2e4], [2, 200]);
  const [first, second, third] = getCoordinates(geometry, 'y');
  expect(second - first).toBeGreaterThan(0);
  expect(third - second).toBeCloseTo(second - first);
});

test('each result has the band of its own range, and a result without a range has none', () => {
  const geometry = createGeometry(
    'ALT',
    [0, 40, { refLow: 7, refHigh: 40 }],
    [100, 35, { refHigh: 35 }],
    [200, 50],
  );
  const [firstX, secondX, thirdX] = getCoordinates(geometry, 'x');
  const [firstY, secondY] = getCoordinates(geometry, 'y');
  expect(geometry.bands.map(({ x, y, width }) => [y, x + width])).toEqual([
    [firstY, expect.closeTo((firstX + secondX) / 2)],
    [secondY, expect.closeTo((secondX + thirdX) / 2)],
  ]);
});

test('a range with only a low limit is shaded to the top of the axis', () => {
  const { bands, plot } = createGeometry('ALB', [0, 42, { refLow: 35 }]);
  expect(bands[0]?.y).toBe(plot.y);
});

const seriesArbitrary = fc
  .tuple(
    fc.constantFrom<Marker>('HBV_DNA', 'AFP'),
    fc.array(fc.tuple(fc.nat(4000), fc.nat(1e7), fc.option(fc.nat(500))), {
      minLength: 1,
      maxLength: 8,
    }),
  )
  .map(([marker, rows]) =>
    buildSeries(
      marker,
      rows.map(([dayIndex, hundredths, refHigh]) => [
        dayIndex,
        hundredths / 100,
        { refHigh, belowDetection: marker === 'HBV_DNA' && hundredths < 10 },
      ]),
    ),
  );

test('every point of a chart and the end of a sparkline lie inside the drawing', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const { width, height } = OPTIONS;
      const { endX, endY } = createSparklineGeometry(series, width, height);
      const points = [...createMarkerChartGeometry(series, OPTIONS).points, { x: endX, y: endY }];
      return points.every(({ x, y }) => x > 0 && x < width && y > 0 && y < height);
    }),
    PROPERTY_OPTIONS,
  );
});

test('time labels never overlap or repeat', () => {
  const anchorOffsets = { start: 0, middle: 0.5, end: 1 };
  fc.assert(
    fc.property(seriesArbitrary, fc.integer({ min: 160, max: 700 }), (series, width) => {
      const { xLabels } = createMarkerChartGeometry(series, { ...OPTIONS, width });
      const edges = xLabels.flatMap(({ x, text, anchor }) => {
        const textWidth = estimateTextWidth(text, OPTIONS.fontSize);
        const left = x - anchorOffsets[anchor] * textWidth;
        return [left, left + textWidth];
      });
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
      expect(new Set(xLabels.map(({ text }) => text)).size).toBe(xLabels.length);
    }),
    PROPERTY_OPTIONS,
  );
});
