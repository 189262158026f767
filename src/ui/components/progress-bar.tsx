import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/ui/theme';
import { RADII } from '@/ui/tokens/layout';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: colors.outline },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.taken },
}));
