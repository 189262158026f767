import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { MarkerSeries } from '@/models/marker-series';
import { createSparklineGeometry } from '@/models/sparkline-geometry';
import { useColors } from '@/ui/theme';

const HEIGHT = 36;
const ESTIMATED_WIDTH = 140;

export function Sparkline({ series }: { series: MarkerSeries }): ReactElement {
  const colors = useColors();
  const [{ width }, onLayout] = useLayoutSize({ width: ESTIMATED_WIDTH, height: HEIGHT });
  const { path, endX, endY } = createSparklineGeometry(series, width, HEIGHT);
  const isEndHollow = series.points.at(-1)?.labValue.belowDetection;
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      <Svg width={width} height={HEIGHT} style={styles.drawing}>
        <Path
          d={path}
          stroke={colors.taken}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Circle
          cx={endX}
          cy={endY}
          r={3}
          stroke={colors.taken}
          strokeWidth={2}
          fill={isEndHollow ? colors.card : colors.taken}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, marginTop: 'auto' },
  drawing: { position: 'absolute' },
});
