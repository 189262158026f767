import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { getDayProgress, getDayStatus, type DayCounts } from '@/models/adherence';
import { getWeekdayName } from '@/models/formatter';
import {
  addDaysToDate,
  getWeekday,
  listDates,
  splitDate,
  type LocalDate,
} from '@/models/local-date';
import { ProgressRing } from '@/ui/charts/progress-ring';
import { AppText } from '@/ui/components/app-text';
import { Touchable } from '@/ui/components/touchable';
import { describeDay } from '@/ui/doses/day-description';
import { DAY_TEXT_COLORS, DaySwatch } from '@/ui/doses/day-swatch';
import { DoseStateMark } from '@/ui/doses/dose-state-mark';
import { useWeekRowMargin } from '@/ui/doses/use-week-row-margin';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

const MARK_SIZE = 36;

interface DayProps {
  date: LocalDate;
  counts: DayCounts | undefined;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DayMark({ date, counts, today }: Omit<DayProps, 'onSelect'>): ReactElement {
  const status = getDayStatus(counts, today);
  if (status === 'met') return <DoseStateMark state="taken" size={MARK_SIZE} />;

  const hasRing = status === 'inProgress' || status === 'partial';
  const dayNumber = (
    <AppText
      variant="caption"
      weight="semibold"
      color={hasRing ? 'text' : DAY_TEXT_COLORS[status]}
      maxFontSizeMultiplier={COMPACT_MAX_SCALE}
    >
      {splitDate(date).day}
    </AppText>
  );
  if (!hasRing) {
    return (
      <DaySwatch status={status} style={styles.swatch}>
        {dayNumber}
      </DaySwatch>
    );
  }
  const { taken, total } = getDayProgress(counts);
  return (
    <ProgressRing
      size={MARK_SIZE}
      thickness={4}
      fraction={taken / total}
      trackColor="outline"
      color={status === 'partial' ? 'late' : 'taken'}
    >
      {dayNumber}
    </ProgressRing>
  );
}

const WeekDay = memo(function WeekDay({ onSelect, ...markProps }: DayProps): ReactElement {
  const { date, counts, today } = markProps;
  const label = describeDay(date, getDayStatus(counts, today), counts, useFormatter());
  return (
    <Touchable aria-label={label} onPress={() => onSelect(date)} style={styles.day}>
      <AppText
        variant="caption"
        weight={date === today ? 'bold' : 'regular'}
        color={date === today ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_MAX_SCALE}
      >
        {getWeekdayName(getWeekday(date), 'short')}
      </AppText>
      <DayMark {...markProps} />
    </Touchable>
  );
});

interface Props extends Pick<DayProps, 'today' | 'onSelect'> {
  days: DayCounts[];
}

/** The seven days that end today. */
export function WeekStrip({ days, today, onSelect }: Props): ReactElement {
  const marginHorizontal = useWeekRowMargin(0);
  return (
    <View style={[styles.strip, { marginHorizontal }]}>
      {listDates({ from: addDaysToDate(today, -6), to: today }).map((date) => (
        <WeekDay
          key={date}
          date={date}
          counts={days.find((day) => day.date === date)}
          today={today}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  swatch: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: RADII.pill },
});
