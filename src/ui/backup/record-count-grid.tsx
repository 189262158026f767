import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { RecordCounts } from '@/models/record-counts';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { SPACING } from '@/ui/tokens/layout';

import { RECORD_KINDS } from './backup-text';

export function RecordCountGrid({ counts }: { counts: RecordCounts }): ReactElement {
  const formatter = useFormatter();
  return (
    <Card style={styles.grid}>
      {RECORD_KINDS.map(({ key, singular, plural }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={formatter.formatCount(counts[key], singular, plural)}
          style={styles.cell}
        >
          <AppText variant="title" tabular>
            {formatter.formatNumber(counts[key])}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {counts[key] === 1 ? singular : plural}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // Three to a row, and fewer once large text makes the labels wider.
  cell: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
