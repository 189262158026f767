import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDoseDate, useFormatter } from '@/hooks/use-session';
import { isDayEditable } from '@/models/dose-state';
import { addDaysToDate, isLocalDate } from '@/models/local-date';
import { Card } from '@/ui/components/card';
import { PeriodPager } from '@/ui/components/period-pager';
import { StackScreen } from '@/ui/components/stack-screen';
import { DayDetail } from '@/ui/doses/day-detail';
import { SPACING } from '@/ui/tokens/layout';

export default function DayRoute(): ReactElement {
  const formatter = useFormatter();
  const today = useDoseDate();
  const params = useLocalSearchParams<{ date: string }>();
  const date = isLocalDate(params.date) ? params.date : today;

  return (
    <StackScreen title="Doses by day">
      <Card tint="primary" style={styles.pager}>
        <PeriodPager
          title={formatter.formatWeekdayDate(date)}
          unit="day"
          hasPrevious={isDayEditable(addDaysToDate(date, -1), today)}
          hasNext={date < today}
          onShift={(offset) => router.setParams({ date: addDaysToDate(date, offset) })}
        />
      </Card>
      <DayDetail date={date} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pager: { padding: SPACING.sm },
});
