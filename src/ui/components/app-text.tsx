import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/ui/tokens/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for times and values in columns. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight, weight: variantWeight, maxScale } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
