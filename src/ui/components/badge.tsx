import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export function Badge({ label, tint = 'primary', icon }: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
