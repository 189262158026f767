import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCheckupLists } from '@/hooks/use-checkups';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import { needsAttention } from '@/models/checkup';
import { Button } from '@/ui/components/button';
import { ListGroup } from '@/ui/components/list-group';
import { SectionHeading } from '@/ui/components/section-heading';
import { SPACING } from '@/ui/tokens/layout';

import { CheckupSummary } from './checkup-summary';

const MAX_ROW_COUNT = 2;

/** The check-ups that are overdue or within their lead days. Renders nothing without any. */
export function UpcomingCheckups(): ReactElement | null {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const planned = useCheckupLists().data?.planned ?? [];
  const checkups = planned.filter((checkup) => needsAttention(checkup, today));
  if (checkups.length === 0) return null;

  const hiddenCount = checkups.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionHeading title="Check-ups" />
      <ListGroup>
        {checkups.slice(0, MAX_ROW_COUNT).map((checkup) => (
          <View key={checkup.id} style={styles.row}>
            <CheckupSummary
              checkup={checkup}
              isCompact
              onPress={() => router.push(`/checkup/${checkup.id}`)}
            />
          </View>
        ))}
        {hiddenCount > 0 && (
          <Button
            label={formatter.formatCount(hiddenCount, 'more check-up')}
            variant="text"
            size="medium"
            onPress={() => router.navigate('/checkups')}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
});
