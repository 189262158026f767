import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { RecordCounts } from '@/models/record-counts';
import { AppText } from '@/ui/components/app-text';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { SPACING } from '@/ui/tokens/layout';

import { RECORD_KINDS } from './backup-text';

/** The window width that the three columns need at the default text size. */
const MIN_TABLE_WIDTH = 300;

interface Props {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

/** What is on the phone now beside what an import would replace it with. */
export function RecordCountComparison({ currentCounts, backupCounts }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_TABLE_WIDTH * fontScale;
  const rows = RECORD_KINDS.map(({ key, plural }) => {
    const currentCount = formatNumber(currentCounts[key]);
    const backupCount = formatNumber(backupCounts[key]);
    const comparison = `${currentCount} on this phone, ${backupCount} in the back-up`;
    return isNarrow ? (
      <ListRow key={key} title={plural} subtitle={comparison} />
    ) : (
      <View
        key={key}
        accessible
        role="group"
        aria-label={`${plural}: ${comparison}`}
        style={styles.row}
      >
        <AppText style={styles.name}>{plural}</AppText>
        <AppText tabular align="right" color="textMuted" style={styles.number}>
          {currentCount}
        </AppText>
        <AppText tabular align="right" weight="semibold" style={styles.number}>
          {backupCount}
        </AppText>
      </View>
    );
  });
  return (
    <ListGroup>
      {!isNarrow && (
        <View aria-hidden style={styles.row}>
          <View style={styles.name} />
          <AppText variant="caption" align="right" color="textMuted" style={styles.number}>
            This phone
          </AppText>
          <AppText
            variant="caption"
            align="right"
            weight="semibold"
            color="primary"
            style={styles.number}
          >
            Back-up
          </AppText>
        </View>
      )}
      {rows}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  name: { flex: 4 },
  number: { flex: 3 },
});
