import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { formatFlaggedValue, formatValueNote } from '@/models/lab-value-format';
import type { ChartPoint } from '@/models/marker-chart-geometry';
import { formatConversionNote } from '@/models/marker-chart-text';
import { AppText } from '@/ui/components/app-text';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

const POINT_GAP = 14;

interface Props {
  point: ChartPoint;
  unit: string;
  chartWidth: number;
  chartHeight: number;
}

/** Lies above or below its point, whichever has more room, and always inside the chart. */
export function ChartTooltip({ point, unit, chartWidth, chartHeight }: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { x, y, source } = point;
  const details = [
    formatter.formatDate(source.date),
    formatValueNote(source.labValue, formatter),
    formatConversionNote(source, unit, formatter),
  ].filter(Boolean);
  const position =
    y > chartHeight / 2 ? { bottom: chartHeight - y + POINT_GAP } : { top: y + POINT_GAP };
  const textProps = { color: 'canvas', maxFontSizeMultiplier: COMPACT_MAX_SCALE } as const;
  // The spacers share the free width in the ratio of the point's distances to the two edges.
  return (
    <View style={[styles.track, position]}>
      <View style={{ flexGrow: x }} />
      <View style={styles.bubble}>
        <AppText variant="label" {...textProps}>
          {formatFlaggedValue(source.labValue, formatter)}
        </AppText>
        <AppText variant="caption" {...textProps}>
          {details.join('\n')}
        </AppText>
      </View>
      <View style={{ flexGrow: chartWidth - x }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.text,
  },
}));
