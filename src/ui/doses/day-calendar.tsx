import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { getDayStatus, type DayCounts, type DayStatus } from '@/models/adherence';
import { getWeekdayName, listWeekdays } from '@/models/formatter';
import {
  getWeekday,
  listDates,
  splitDate,
  type DateRange,
  type LocalDate,
} from '@/models/local-date';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { Touchable } from '@/ui/components/touchable';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { describeDay } from './day-description';
import { DAY_TEXT_COLORS, DaySwatch } from './day-swatch';
import { useWeekRowMargin } from './use-week-row-margin';

const CARD_PADDING = 6;
const LEGEND: { status: DayStatus; label: string }[] = [
  { status: 'met', label: 'All taken' },
  { status: 'partial', label: 'Some' },
  { status: 'missed', label: 'Missed' },
  { status: 'none', label: 'No doses' },
];

interface CellProps {
  date: LocalDate;
  counts: DayCounts | undefined;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayCell = memo(function DayCell({
  date,
  counts,
  today,
  isSelected,
  onSelect,
}: CellProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const status = getDayStatus(counts, today);
  const shownStatus = date > today ? 'future' : status;
  return (
    <Touchable
      aria-label={describeDay(date, status, counts, formatter)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.column, styles.cell, isSelected && styles.selectedCell]}
    >
      <DaySwatch status={shownStatus} style={styles.swatch}>
        <AppText
          variant="label"
          color={DAY_TEXT_COLORS[shownStatus]}
          maxFontSizeMultiplier={COMPACT_MAX_SCALE}
        >
          {splitDate(date).day}
        </AppText>
      </DaySwatch>
    </Touchable>
  );
});

/** Returns rows of seven entries, with null before the first date and after the last. */
function arrangeWeeks(range: DateRange, weekdays: number[]): (LocalDate | null)[][] {
  const dates = listDates(range);
  const offset = weekdays.indexOf(getWeekday(range.from));
  return Array.from({ length: Math.ceil((offset + dates.length) / 7) }, (_, weekIndex) =>
    weekdays.map((__, dayIndex) => dates[weekIndex * 7 + dayIndex - offset] ?? null),
  );
}

interface Props extends Pick<CellProps, 'today' | 'onSelect'> {
  range: DateRange;
  days: DayCounts[];
  selectedDate: LocalDate | null;
  header?: ReactNode;
}

/** A card with the heat map of the days in `range`. */
export function DayCalendar({
  range,
  days,
  selectedDate,
  header,
  ...cellProps
}: Props): ReactElement {
  const styles = useStyles();
  const marginHorizontal = useWeekRowMargin(CARD_PADDING);
  const weekdays = listWeekdays(useFormatter().locale.firstWeekday);
  const countsByDate = new Map(days.map((day) => [day.date, day]));

  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      {header}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_SCALE}
            style={styles.column}
          >
            {getWeekdayName(weekday).charAt(0)}
          </AppText>
        ))}
      </View>
      {arrangeWeeks(range, weekdays).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.column} />
            ) : (
              <DayCell
                key={dayIndex}
                date={date}
                counts={countsByDate.get(date)}
                isSelected={date === selectedDate}
                {...cellProps}
              />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LEGEND.map(({ status, label }) => (
          <View key={status} style={styles.legendItem}>
            <DaySwatch status={status} style={styles.legendSwatch} />
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: CARD_PADDING },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { width: `${100 / 7}%` },
  cell: { height: 47, padding: 1.5, borderWidth: 2, borderColor: 'transparent', borderRadius: 15 },
  selectedCell: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: RADII.tile },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    padding: 10,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendSwatch: { width: 13, height: 13, borderRadius: 4 },
}));
