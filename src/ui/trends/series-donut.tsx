import { arc, pie } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import type { CountSeries } from './count-series';

const RADIUS = 70;
const THICKNESS = 18;

const createSlices = pie<CountSeries>()
  .value(({ count }) => count)
  .sort(null)
  .padAngle(0.025);
const createArcPath = arc();

interface Props {
  label: string;
  series: CountSeries[];
  children: ReactNode;
}

export function SeriesDonut({ label, series, children }: Props): ReactElement {
  const colors = useColors();
  const slices = createSlices(series.filter(({ count }) => count > 0));
  const radii = { innerRadius: RADIUS - THICKNESS, outerRadius: RADIUS };
  return (
    <View accessible role="img" aria-label={label} style={styles.donut}>
      <Svg
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        style={StyleSheet.absoluteFill}
      >
        {slices.length === 0 && (
          <Circle
            r={RADIUS - THICKNESS / 2}
            fill="none"
            stroke={colors.fill}
            strokeWidth={THICKNESS}
          />
        )}
        {slices.map((slice) => (
          <Path
            key={slice.data.state}
            d={createArcPath({ ...slice, ...radii }) ?? ''}
            fill={colors[slice.data.state]}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: 2 * RADIUS, height: 2 * RADIUS, alignItems: 'center', justifyContent: 'center' },
});
