import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthName } from '@/models/formatter';
import { splitDate, type LocalDate } from '@/models/local-date';
import { AppText } from '@/ui/components/app-text';
import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { MIN_TARGET_SIZE, RADII } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

interface Props {
  date: LocalDate;
  tint: Tint;
  isCompact: boolean;
}

export function DateTile({ date, tint, isCompact }: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TINTS[tint];
  const { month, day } = splitDate(date);
  const textProps = {
    weight: 'bold',
    color: foreground,
    maxFontSizeMultiplier: COMPACT_MAX_SCALE,
  } as const;
  return (
    <View
      style={[styles.tile, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      <AppText variant="caption" style={styles.month} {...textProps}>
        {getMonthName(month, 'short')}
      </AppText>
      <AppText variant={isCompact ? 'headline' : 'title'} {...textProps}>
        {day}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 54,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    borderRadius: RADII.field,
  },
  compact: { width: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, borderRadius: RADII.tile },
  month: { fontSize: 11, lineHeight: 13, letterSpacing: 0.4, textTransform: 'uppercase' },
});
