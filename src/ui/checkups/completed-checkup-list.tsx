import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Checkup } from '@/models/checkup';
import { formatCheckupItems } from '@/models/checkup-text';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { CheckupIllustration } from '@/ui/illustrations/checkup-illustration';

import { CheckupSummary } from './checkup-summary';

interface Props {
  checkups: Checkup[];
  onOpen: (checkup: Checkup) => void;
  onBack: () => void;
}

export function CompletedCheckupList({ checkups, onOpen, onBack }: Props): ReactElement {
  return (
    <FlatList
      data={checkups}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      renderItem={({ item }) => (
        <Card>
          <CheckupSummary checkup={item} onPress={() => onOpen(item)}>
            {item.items.length > 0 && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {formatCheckupItems(item.items)}
              </AppText>
            )}
          </CheckupSummary>
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<CheckupIllustration badge="done" />}
          title="Nothing completed yet"
          message="When you mark a check-up done, it moves to this list."
          action={{ label: 'Back to check-ups', onPress: onBack }}
        />
      }
    />
  );
}
