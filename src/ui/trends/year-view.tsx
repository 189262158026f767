import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import {
  calculateAdherence,
  describeAdherence,
  formatDoseRatio,
  formatPercent,
  sumDoseCounts,
} from '@/models/adherence';
import { sumCountsByMonth, type Trends } from '@/models/trends';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { SPACING } from '@/ui/tokens/layout';

import { listYearSeries } from './count-series';
import { MonthBars } from './month-bars';
import { SeriesDonut } from './series-donut';
import { SeriesLegend } from './series-legend';

export function YearView({ trends, pager }: { trends: Trends; pager: ReactNode }): ReactElement {
  const formatter = useFormatter();
  const counts = sumDoseCounts(trends.days);
  const adherence = calculateAdherence(counts);
  const series = listYearSeries(counts);

  return (
    <>
      <Card style={styles.barCard}>
        {pager}
        <View style={styles.bars}>
          <MonthBars months={sumCountsByMonth(trends.days, trends.period.date)} />
        </View>
      </Card>
      <Card>
        <View>
          <AppText role="heading" variant="headline">
            The whole year
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDoseRatio(adherence, formatter)} taken
          </AppText>
        </View>
        <View style={styles.breakdown}>
          <SeriesDonut label={describeAdherence(adherence, formatter)} series={series}>
            <AppText variant="display" allowFontScaling={false}>
              {formatPercent(adherence)}
            </AppText>
            <AppText variant="caption" color="textMuted" allowFontScaling={false}>
              adherence
            </AppText>
          </SeriesDonut>
          <SeriesLegend series={series} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  barCard: { padding: 6 },
  bars: { paddingRight: 10, paddingBottom: SPACING.sm },
  breakdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
