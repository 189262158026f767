import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { toLocalDate, toLocalTime } from '@/models/local-date';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { SPACING } from '@/ui/tokens/layout';

interface Props {
  /** Null if nothing lies beyond the scheduled reminders. */
  coveredUntil: number | null;
}

export function ReminderCoverageCard({ coveredUntil }: Props): ReactElement {
  const { formatWeekdayDate, formatTime } = useFormatter();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="calendar" size="large" />
        <View accessible style={styles.texts}>
          <AppText variant="caption" color="textMuted">
            {coveredUntil === null ? 'Scheduled' : 'Scheduled up to'}
          </AppText>
          <AppText variant="headline">
            {coveredUntil === null
              ? 'Every reminder you have set'
              : `${formatWeekdayDate(toLocalDate(coveredUntil))}, ${formatTime(toLocalTime(coveredUntil))}`}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {coveredUntil === null
          ? 'Reminders arrive even when Jadewell is closed, and need no internet connection.'
          : 'A phone holds only so many reminders at once. Jadewell schedules later doses and check-ups each time you open it, or tap Taken or Snooze on a reminder.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
