import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { DayStatus } from '@/models/adherence';
import { createStylesHook } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';

export const DAY_TEXT_COLORS: Record<DayStatus, ColorName> = {
  met: 'onPrimary',
  partial: 'caution',
  missed: 'error',
  inProgress: 'primary',
  future: 'textMuted',
  none: 'textMuted',
};

interface Props {
  status: DayStatus;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A day's status by shape as well as colour: solid, partly filled, outlined or plain. */
export function DaySwatch({ status, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, styles[status], style]}>
      {status === 'partial' && <View style={styles.partialLevel} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  swatch: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  met: { backgroundColor: colors.taken },
  partial: { backgroundColor: colors.cautionContainer },
  partialLevel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '26%',
    backgroundColor: colors.late,
  },
  missed: { backgroundColor: colors.errorContainer, borderWidth: 1.5, borderColor: colors.missed },
  inProgress: { backgroundColor: colors.primaryContainer },
  future: {},
  none: { backgroundColor: colors.fill },
}));
