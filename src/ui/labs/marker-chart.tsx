import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { useFormatter } from '@/hooks/use-session';
import { createMarkerChartGeometry, findNearestPoint } from '@/models/marker-chart-geometry';
import { describeSeries } from '@/models/marker-chart-text';
import { formatSeriesCaption, type MarkerSeries } from '@/models/marker-series';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { GUTTER, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { ChartTooltip } from './chart-tooltip';
import { MarkerChartDrawing } from './marker-chart-drawing';

const HEIGHT = 260;
const FONT_SIZE = 12;

/** One series in a card. Touching or dragging inspects the nearest point. */
export function MarkerChart({ series }: { series: MarkerSeries }): ReactElement {
  const formatter = useFormatter();
  const window = useWindowDimensions();
  const fontSize = FONT_SIZE * Math.min(window.fontScale, COMPACT_MAX_SCALE);
  const estimatedWidth = window.width - 2 * (GUTTER + SPACING.lg);
  const [{ width }, onLayout] = useLayoutSize({ width: estimatedWidth, height: HEIGHT });
  const [selectedId, setSelectedId] = useState<string>();
  const geometry = useMemo(
    () => createMarkerChartGeometry(series, { width, height: HEIGHT, fontSize, formatter }),
    [series, width, fontSize, formatter],
  );
  const selectedPoint = geometry.points.find(({ source }) => source.labValue.id === selectedId);
  const hasLimitPoint = series.points.some(
    ({ labValue }) => labValue.comparator !== null && !labValue.belowDetection,
  );

  function selectPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = findNearestPoint(geometry.points, nativeEvent.locationX, nativeEvent.locationY);
    setSelectedId(point?.source.labValue.id);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {formatSeriesCaption(series)}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={describeSeries(series, formatter)}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        onResponderTerminate={() => setSelectedId(undefined)}
        style={styles.frame}
      >
        <View style={styles.content}>
          <MarkerChartDrawing
            geometry={geometry}
            width={width}
            height={HEIGHT}
            fontSize={fontSize}
            selectedPoint={selectedPoint}
          />
          {selectedPoint && (
            <ChartTooltip
              point={selectedPoint}
              unit={series.unit}
              chartWidth={width}
              chartHeight={HEIGHT}
            />
          )}
        </View>
      </View>
      {hasLimitPoint && (
        <AppText variant="caption" color="textMuted">
          {'A hollow point is a limit that the lab gave with < or >.'}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  frame: { height: HEIGHT },
  // Touch coordinates are relative to the touched view, so only the frame may receive touches.
  content: { position: 'absolute', pointerEvents: 'none' },
});
