import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface BannerProps {
  message: string;
  icon: IconName;
  tint?: Tint;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({ message, icon, tint = 'caution', onPress }: BannerProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TINTS[tint];
  const isNarrow = useIsLayoutNarrow();
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isNarrow && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="forward" size={18} color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tint === 'error' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  message: { flex: 1 },
});
