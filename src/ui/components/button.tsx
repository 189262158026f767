import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'text', background: 'fill' },
  outline: { foreground: 'textMuted', border: 'outline' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, VariantColors>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const isNarrow = useIsLayoutNarrow();
  const { foreground, background, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        isNarrow && styles.narrow,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && !(isNarrow && size === 'large') && (
        <Icon name={icon} color={foreground} />
      )}
      <AppText
        variant={size === 'large' ? 'body' : 'label'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  medium: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  large: { minHeight: 52, paddingHorizontal: 24 },
  narrow: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
