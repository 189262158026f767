import type { ReactElement } from 'react';

import { createStylesHook } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';
import { CARD_SHADOW, MIN_TARGET_SIZE, RADII } from '@/ui/tokens/layout';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  variant?: 'raised' | 'filled' | 'plain';
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color} size={variant === 'plain' ? 24 : 22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: CARD_SHADOW },
  filled: { backgroundColor: colors.fill },
  plain: {},
}));
