import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataQuery } from '@/hooks/use-data-query';
import { MARKERS, type Marker } from '@/models/lab-result';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { loadMarkerReadings } from '@/services/lab-results';
import { StackScreen } from '@/ui/components/stack-screen';
import { MarkerHistory } from '@/ui/labs/marker-history';
import { ListQueryView } from '@/ui/records/list-query-view';

function MarkerScreen({ marker }: { marker: Marker }): ReactElement {
  const query = useDataQuery(['records', 'markerReadings', marker], (services) =>
    loadMarkerReadings(services, marker),
  );
  return (
    <StackScreen title={MARKER_DEFINITIONS[marker].label} isScrollable={false}>
      <ListQueryView query={query} errorTitle="This chart could not be loaded">
        {(readings) => (
          <MarkerHistory
            marker={marker}
            readings={readings}
            onAdd={() => router.push('/lab/new')}
            onOpenResult={(id) => router.push(`/lab/${id}`)}
          />
        )}
      </ListQueryView>
    </StackScreen>
  );
}

export default function MarkerRoute(): ReactElement {
  const params = useLocalSearchParams<{ marker: string }>();
  const marker = MARKERS.find((candidate) => candidate === params.marker);
  return marker ? <MarkerScreen marker={marker} /> : <Redirect href="/records" />;
}
