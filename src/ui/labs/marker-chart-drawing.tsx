import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text, TSpan } from 'react-native-svg';

import { BELOW_DETECTION_LABEL } from '@/models/lab-value-format';
import type { ChartPoint, MarkerChartGeometry } from '@/models/marker-chart-geometry';
import { useColors } from '@/ui/theme';
import { FONT_FAMILIES } from '@/ui/tokens/typography';

/** Above this many points, smaller dots keep the line visible. */
const DENSE_POINT_COUNT = 24;

const DENSE_DOT_RADIUS = 1.75;

/** Returns the hollow or the solid points as one path, which mounts far faster than circles. */
function createDotsPath(points: ChartPoint[], isHollow: boolean): string {
  const arc = `a${DENSE_DOT_RADIUS} ${DENSE_DOT_RADIUS} 0 1 0`;
  const diameter = 2 * DENSE_DOT_RADIUS;
  return points
    .filter((point) => point.isHollow === isHollow)
    .map(({ x, y }) => `M${x - DENSE_DOT_RADIUS} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0`)
    .join('');
}

interface Props {
  geometry: MarkerChartGeometry;
  width: number;
  height: number;
  fontSize: number;
  selectedPoint?: ChartPoint;
}

export function MarkerChartDrawing(props: Props): ReactElement {
  const { geometry, width, height, fontSize, selectedPoint } = props;
  const colors = useColors();
  const { plot, strip, points } = geometry;
  const isDense = points.length > DENSE_POINT_COUNT;
  const lineProps = {
    stroke: colors.primary,
    strokeWidth: isDense ? 1.5 : 2.25,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  const textProps = { fontFamily: FONT_FAMILIES.regular, fontSize, fill: colors.textMuted };

  return (
    <Svg width={width} height={height}>
      {geometry.bands.map((band, index) => (
        <Rect key={index} {...band} fill={colors.primaryContainer} />
      ))}
      {geometry.yTicks.map(({ y, label, exponent, labelX, labelY }) => (
        <G key={y}>
          <Line x1={plot.x} x2={plot.x + plot.width} y1={y} y2={y} stroke={colors.outline} />
          <Text x={labelX} y={labelY} {...textProps}>
            {label}
            {exponent !== null && (
              <TSpan dy={-0.4 * fontSize} fontSize={0.8 * fontSize}>
                {exponent}
              </TSpan>
            )}
          </Text>
        </G>
      ))}
      {strip && (
        <G>
          <Rect
            x={strip.x}
            y={strip.y}
            width={strip.width}
            height={strip.height}
            rx={8}
            fill={colors.infoContainer}
          />
          <Text
            x={strip.labelX}
            y={strip.labelY}
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={fontSize}
            fill={colors.info}
          >
            {BELOW_DETECTION_LABEL}
          </Text>
        </G>
      )}
      {geometry.xLabels.map(({ x, y, text, anchor }) => (
        <Text key={x} x={x} y={y} textAnchor={anchor} {...textProps}>
          {text}
        </Text>
      ))}
      <Path d={geometry.solidPath} {...lineProps} />
      <Path d={geometry.dashedPath} {...lineProps} strokeDasharray="2 5" />
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={10}
          fill={colors.primary}
          opacity={0.22}
        />
      )}
      {isDense && (
        <>
          <Path d={createDotsPath(points, false)} fill={colors.primary} stroke={colors.primary} />
          <Path d={createDotsPath(points, true)} fill={colors.card} stroke={colors.primary} />
        </>
      )}
      {points
        .filter(({ source }) => !isDense || source === selectedPoint?.source)
        .map(({ x, y, isHollow, source }) => (
          <Circle
            key={source.labValue.id}
            cx={x}
            cy={y}
            r={4.5}
            stroke={colors.primary}
            strokeWidth={2}
            fill={isHollow ? colors.card : colors.primary}
          />
        ))}
    </Svg>
  );
}
