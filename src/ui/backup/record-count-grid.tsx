import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useFormatter } from '@/hooks/use-session';
import type { RecordCounts } from '@/models/record-counts';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { SPACING } from '@/ui/tokens/layout';

import { RECORD_KINDS } from './backup-text';

export function RecordCountGrid({ counts }: { counts: RecordCounts }): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsLayoutNarrow();
  return (
    <Card style={styles.grid}>
      {RECORD_KINDS.map(({ key, singular, plural }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={formatter.formatCount(counts[key], singular, plural)}
          style={isNarrow ? styles.row : styles.cell}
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
  cell: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
