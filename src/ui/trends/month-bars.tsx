import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { calculateAdherence } from '@/models/adherence';
import { getMonthName } from '@/models/formatter';
import { createAxisFromZero, createLinearScale } from '@/models/linear-scale';
import type { MonthCounts } from '@/models/trends';
import { AppText } from '@/ui/components/app-text';
import { createStylesHook, useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

import { listYearSeries } from './count-series';

const PLOT_HEIGHT = 180;
const AXIS_WIDTH = 34;
const TICK_COUNT = 3;
const TICK_LABEL_HEIGHT = 18;

function describeMonth(month: MonthCounts, index: number): string {
  const counts = listYearSeries(month).map(({ label, count }) => `${count} ${label.toLowerCase()}`);
  return `${getMonthName(index + 1)}: ${counts.join(', ')}`;
}

/** One stacked bar per month. */
export function MonthBars({ months }: { months: MonthCounts[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const totals = months.map((month) => calculateAdherence(month).finalCount);
  const { limit, tickValues } = createAxisFromZero(Math.max(TICK_COUNT, ...totals), TICK_COUNT);
  const getHeight = createLinearScale([0, limit], [0, PLOT_HEIGHT]);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.grid}>
        {tickValues.map((tick) => (
          <View
            key={tick}
            style={[styles.tick, { bottom: getHeight(tick) - TICK_LABEL_HEIGHT / 2 }]}
          >
            <AppText
              variant="caption"
              color="textMuted"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {formatNumber(tick)}
            </AppText>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      {months.map((month, index) => (
        <View
          key={month.firstDate}
          accessible
          role="img"
          aria-label={describeMonth(month, index)}
          style={styles.column}
        >
          <View style={styles.bar}>
            {listYearSeries(month).map(
              ({ state, count }) =>
                count > 0 && (
                  <View key={state} style={[styles.segment, { height: getHeight(count) }]}>
                    <View style={[styles.segmentFill, { backgroundColor: colors[state] }]} />
                  </View>
                ),
            )}
          </View>
          <AppText variant="caption" color="textMuted" align="center" allowFontScaling={false}>
            {getMonthName(index + 1).charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  grid: { position: 'absolute', left: 0, right: 0, height: PLOT_HEIGHT },
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  tickLabel: { width: AXIS_WIDTH, paddingRight: 6, fontSize: 11, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.outline },
  column: { flex: 1, gap: SPACING.xs },
  bar: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', paddingHorizontal: '14%' },
  // The minimum keeps a single dose visible among hundreds.
  segment: { minHeight: 3, paddingTop: 1 },
  segmentFill: { flex: 1, borderRadius: 3 },
}));
