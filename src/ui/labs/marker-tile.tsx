import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import {
  formatFlaggedValue,
  formatLabValue,
  getRangeArrow,
  hasNumericText,
} from '@/models/lab-value-format';
import type { MarkerSeries } from '@/models/marker-series';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { AppText } from '@/ui/components/app-text';
import { Touchable } from '@/ui/components/touchable';
import { createStylesHook } from '@/ui/theme';
import { CARD_SHADOW, RADII, SPACING } from '@/ui/tokens/layout';

import { Sparkline } from './sparkline';

const MIN_WIDTH = 130;

interface Props {
  series: MarkerSeries;
  onPress: () => void;
}

export function MarkerTile({ series, onPress }: Props): ReactElement | null {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const latest = series.points.at(-1);
  if (!latest) return null;

  const { labValue } = latest;
  const { label } = MARKER_DEFINITIONS[series.marker];
  const dateText = formatter.formatDate(latest.date);
  const arrow = getRangeArrow(labValue);
  const isNumeric = hasNumericText(labValue);
  return (
    <Touchable
      aria-label={`${label} chart, latest ${formatFlaggedValue(labValue, formatter)}, ${dateText}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <AppText variant="caption" weight="semibold" color="textMuted">
        {label}
      </AppText>
      <AppText variant={isNumeric ? 'title' : 'headline'} weight="bold" style={styles.value}>
        {formatLabValue(labValue, formatter)}
        {arrow && ` ${arrow}`}
        {isNumeric && <AppText variant="caption" color="textMuted">{` ${labValue.unit}`}</AppText>}
      </AppText>
      <Sparkline series={series} />
      <AppText variant="caption" color="textMuted">
        {dateText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  value: { minHeight: 28, paddingTop: 2 },
}));
