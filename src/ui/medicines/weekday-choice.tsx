import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { getWeekdayName, listWeekdays } from '@/models/formatter';
import { Chip, ChipRow } from '@/ui/components/chip';
import { SPACING } from '@/ui/tokens/layout';

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChoice({ weekdays, onChange }: Props): ReactElement {
  const { firstWeekday } = useFormatter().locale;
  return (
    <ChipRow style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            label={getWeekdayName(weekday, 'short')}
            aria-label={getWeekdayName(weekday)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday].sort())}
            style={styles.chip}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
