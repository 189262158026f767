import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { RADII } from '@/ui/tokens/layout';

import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  tint?: Tint;
  size?: 'small' | 'large';
}

export function IconTile({ icon, tint = 'primary', size = 'small' }: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={size === 'large' ? 24 : 18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: RADII.tile },
  large: { width: 44, height: 44, borderRadius: RADII.field },
});
