import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import {
  calculateAdherence,
  describeAdherence,
  formatDoseRatio,
  formatPercent,
  sumDoseCounts,
} from '@/models/adherence';
import { isDateInRange, type LocalDate } from '@/models/local-date';
import { getPeriodRange, type Trends } from '@/models/trends';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { DayCalendar } from '@/ui/doses/day-calendar';
import { DayDetail } from '@/ui/doses/day-detail';
import { SPACING } from '@/ui/tokens/layout';

import { listStateSeries } from './count-series';
import { SeriesLegend } from './series-legend';

interface Props {
  trends: Trends;
  today: LocalDate;
  pager: ReactNode;
  /** Called with the offset of a tapped day's list within the screen's content. */
  onDayListShown: (offsetY: number) => void;
}

export function MonthView({ trends, today, pager, onDayListShown }: Props): ReactElement {
  const formatter = useFormatter();
  const [tappedDate, setTappedDate] = useState<LocalDate | null>(null);
  const range = getPeriodRange(trends.period);
  const isInMonth = tappedDate !== null && isDateInRange(tappedDate, range);
  const selectedDate = isInMonth ? tappedDate : null;
  const counts = sumDoseCounts(trends.days);
  const adherence = calculateAdherence(counts);

  return (
    <>
      <Card tint="primary" style={styles.summary}>
        <View accessible aria-label={describeAdherence(adherence, formatter)} style={styles.figure}>
          <AppText variant="caption" color="textMuted">
            Adherence
          </AppText>
          <AppText variant="display" style={styles.percent}>
            {formatPercent(adherence)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDoseRatio(adherence, formatter)}
          </AppText>
        </View>
        <SeriesLegend series={listStateSeries(counts)} />
      </Card>
      <DayCalendar
        header={pager}
        range={range}
        days={trends.days}
        today={today}
        selectedDate={selectedDate}
        onSelect={setTappedDate}
      />
      {selectedDate !== null && (
        <>
          <AppText
            key={selectedDate}
            role="heading"
            variant="headline"
            onLayout={({ nativeEvent }) => onDayListShown(nativeEvent.layout.y)}
            style={styles.dayHeading}
          >
            {formatter.formatWeekdayDate(selectedDate)}
          </AppText>
          <DayDetail date={selectedDate} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  figure: { flexGrow: 1, minWidth: 110 },
  percent: { fontSize: 40, lineHeight: 46 },
  dayHeading: { marginBottom: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
