import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { RecordCounts } from '@/models/record-counts';
import { AppText } from '@/ui/components/app-text';
import { ListGroup } from '@/ui/components/list-group';
import { SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { RECORD_KINDS } from './backup-text';

interface Props {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

const NUMBER_CELL_PROPS = {
  align: 'right',
  tabular: true,
  maxFontSizeMultiplier: COMPACT_MAX_SCALE,
} as const;

/** What is on the phone now beside what an import would replace it with. */
export function RecordCountComparison({ currentCounts, backupCounts }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText {...NUMBER_CELL_PROPS} variant="caption" color="textMuted" style={styles.number}>
          This phone
        </AppText>
        <AppText
          {...NUMBER_CELL_PROPS}
          variant="caption"
          weight="semibold"
          color="primary"
          style={styles.number}
        >
          Back-up
        </AppText>
      </View>
      {RECORD_KINDS.map(({ key, plural }) => {
        const currentCount = formatNumber(currentCounts[key]);
        const backupCount = formatNumber(backupCounts[key]);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${plural}: ${currentCount} on this phone, ${backupCount} in the back-up`}
            style={styles.row}
          >
            <AppText maxFontSizeMultiplier={COMPACT_MAX_SCALE} style={styles.name}>
              {plural}
            </AppText>
            <AppText {...NUMBER_CELL_PROPS} color="textMuted" style={styles.number}>
              {currentCount}
            </AppText>
            <AppText {...NUMBER_CELL_PROPS} weight="semibold" style={styles.number}>
              {backupCount}
            </AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  name: { flex: 4 },
  number: { flex: 3 },
});
