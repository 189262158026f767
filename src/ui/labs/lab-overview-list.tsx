import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { formatAttachmentCounts } from '@/models/attachment';
import type { Marker } from '@/models/lab-result';
import type { LabOverview } from '@/models/record-views';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { ListRow } from '@/ui/components/list-row';
import { ScreenBody } from '@/ui/components/screen-body';
import { LabIllustration } from '@/ui/illustrations/lab-illustration';
import { CardList } from '@/ui/records/card-list';
import { SPACING } from '@/ui/tokens/layout';

import { MarkerTile } from './marker-tile';

const COLLAPSED_TILE_COUNT = 4;

interface Props {
  overview: LabOverview;
  onAdd: () => void;
  onEndReached: () => void;
  onOpenMarker: (marker: Marker) => void;
  onOpenResult: (id: string) => void;
}

export function LabOverviewList(props: Props): ReactElement {
  const { overview, onAdd, onEndReached, onOpenMarker, onOpenResult } = props;
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { recentSeries, results } = overview;

  if (results.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration={<LabIllustration />}
          title="No lab results yet"
          message="Enter the values as your lab sheet prints them, and see how each changes over time."
          action={{ label: 'Add your first result', icon: 'add', onPress: onAdd }}
        />
      </ScreenBody>
    );
  }

  const header = (
    <>
      <View style={styles.tiles}>
        {recentSeries.slice(0, isExpanded ? undefined : COLLAPSED_TILE_COUNT).map((series) => (
          <MarkerTile
            key={series.marker}
            series={series}
            onPress={() => onOpenMarker(series.marker)}
          />
        ))}
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          Results
        </AppText>
        {recentSeries.length > COLLAPSED_TILE_COUNT && (
          <Button
            label={isExpanded ? 'Fewer markers' : 'All markers'}
            variant="text"
            size="medium"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
    </>
  );
  return (
    <CardList
      items={results}
      initialRowCount={6}
      header={header}
      onEndReached={onEndReached}
      getKey={({ id }) => id}
      renderRow={({ id, date, labName, valueCount, attachments }) => (
        <ListRow
          title={formatter.formatDate(date)}
          subtitle={[
            labName,
            formatter.formatCount(valueCount, 'value'),
            ...formatAttachmentCounts(attachments, formatter),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpenResult(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  toggle: { marginVertical: -SPACING.sm, marginRight: -SPACING.lg },
});
