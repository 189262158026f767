import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { CARD_SHADOW, RADII, SPACING } from '@/ui/tokens/layout';

interface Props extends ViewProps {
  /** Makes the card a flat tinted panel. */
  tint?: Tint;
}

export function Card({ tint, style, ...viewProps }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const surface = tint
    ? [styles.panel, { backgroundColor: colors[TINTS[tint].background] }]
    : styles.raised;
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.md },
  raised: { borderRadius: RADII.card, backgroundColor: colors.card, boxShadow: CARD_SHADOW },
  panel: { borderRadius: RADII.panel },
}));
