import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';
import { DURATIONS_MS } from '@/ui/tokens/layout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  size: number;
  thickness: number;
  /** From 0 to 1. */
  fraction: number;
  trackColor: ColorName;
  color?: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  size,
  thickness,
  fraction,
  trackColor,
  color = 'taken',
  children,
}: Props): ReactElement {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const shownFraction = useSharedValue(fraction);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: DURATIONS_MS.slow }));
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
    // A round cap would draw a dot for an arc of length zero.
    strokeOpacity: shownFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} strokeWidth={thickness} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // Starts the arc at twelve o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
