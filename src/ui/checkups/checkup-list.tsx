import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { Checkup } from '@/models/checkup';
import { EmptyState } from '@/ui/components/empty-state';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { CheckupIllustration } from '@/ui/illustrations/checkup-illustration';
import { SPACING } from '@/ui/tokens/layout';

import { CheckupCard } from './checkup-card';
import { ExportCard } from './export-card';

interface Props {
  planned: Checkup[];
  completedCount: number;
  onAdd: () => void;
  onOpen: (checkup: Checkup) => void;
  onMarkDone: (checkup: Checkup) => void;
  onOpenCompleted: () => void;
  onExport: () => void;
}

export function CheckupList(props: Props): ReactElement {
  const { planned, completedCount, onAdd, onOpen, onMarkDone, onOpenCompleted, onExport } = props;
  const formatter = useFormatter();
  return (
    <FlatList
      data={planned}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      renderItem={({ item }) => (
        <CheckupCard
          checkup={item}
          onOpen={() => onOpen(item)}
          onMarkDone={() => onMarkDone(item)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<CheckupIllustration badge="add" />}
          title="No check-ups planned"
          message="Add your next visit or test, and Jadewell reminds you before it is due."
          action={{ label: 'Add check-up', icon: 'add', onPress: onAdd }}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ExportCard isPrimary={planned.length > 0} onExport={onExport} />
          {completedCount > 0 && (
            <ListGroup>
              <ListRow
                title="Completed"
                value={formatter.formatNumber(completedCount)}
                onPress={onOpenCompleted}
              />
            </ListGroup>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md },
});
