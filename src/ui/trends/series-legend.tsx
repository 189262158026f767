import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { AppText } from '@/ui/components/app-text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

import type { CountSeries } from './count-series';

/** One line per series, with its colour, name and count. */
export function SeriesLegend({ series }: { series: CountSeries[] }): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.legend}>
      {series.map(({ state, label, count }) => (
        <View key={state} accessible aria-label={`${label}: ${count}`} style={styles.line}>
          <View style={[styles.swatch, { backgroundColor: colors[state] }]} />
          <AppText variant="label" weight="regular" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" tabular>
            {formatNumber(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexBasis: 140, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1, flexShrink: 1 },
});
