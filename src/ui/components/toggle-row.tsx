import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/ui/theme';
import { DURATIONS_MS, RADII } from '@/ui/tokens/layout';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_TRAVEL = 20;

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint' | 'aria-label'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is a switch as a whole. */
export function ToggleRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const thumbOffset = useSharedValue(isOn ? THUMB_TRAVEL : 0);
  useEffect(() => {
    thumbOffset.set(withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }));
  }, [isOn, thumbOffset]);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.skipped },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
