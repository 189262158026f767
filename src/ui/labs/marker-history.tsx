import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import type { Marker } from '@/models/lab-result';
import { formatFlaggedValue, formatValueNote } from '@/models/lab-value-format';
import { getRecentRange } from '@/models/local-date';
import { buildReadingSeries, type MarkerReading } from '@/models/marker-series';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { AppText } from '@/ui/components/app-text';
import { EmptyState } from '@/ui/components/empty-state';
import { ListRow } from '@/ui/components/list-row';
import { ScreenBody } from '@/ui/components/screen-body';
import { SegmentedControl } from '@/ui/components/segmented-control';
import { LabIllustration } from '@/ui/illustrations/lab-illustration';
import { CardList } from '@/ui/records/card-list';

import { MarkerChart } from './marker-chart';

const PERIODS = [
  { value: 12, label: '1 year' },
  { value: 36, label: '3 years' },
  { value: null, label: 'All' },
];

interface Props {
  marker: Marker;
  /** Newest first. */
  readings: readonly MarkerReading[];
  onAdd: () => void;
  onOpenResult: (id: string) => void;
}

export function MarkerHistory({ marker, readings, onAdd, onOpenResult }: Props): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const [monthCount, setMonthCount] = useState<number | null>(null);
  const periodReadings = useMemo(() => {
    const firstDate = monthCount === null ? '' : getRecentRange(today, monthCount).from;
    return readings.filter(({ date }) => date >= firstDate);
  }, [readings, monthCount, today]);
  const seriesList = useMemo(
    () => buildReadingSeries(periodReadings, marker),
    [periodReadings, marker],
  );
  const [latest] = readings;

  if (!latest) {
    return (
      <ScreenBody>
        <EmptyState
          illustration={<LabIllustration />}
          title={`No ${MARKER_DEFINITIONS[marker].label} values yet`}
          message="Its chart appears once a lab result includes it."
          action={{ label: 'Add lab result', icon: 'add', onPress: onAdd }}
        />
      </ScreenBody>
    );
  }

  const header = (
    <>
      <View>
        <AppText variant="caption" color="textMuted">
          {`Latest · ${formatter.formatDate(latest.date)}`}
        </AppText>
        <AppText variant="display">{formatFlaggedValue(latest.labValue, formatter)}</AppText>
      </View>
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={monthCount}
        onChange={setMonthCount}
      />
      {seriesList.length === 0 && (
        <EmptyState
          illustration={<LabIllustration />}
          title="No values in this period"
          message="Your earlier results are still here."
          action={{ label: 'Show all', onPress: () => setMonthCount(null) }}
        />
      )}
      {seriesList.map((series) => (
        <MarkerChart key={series.unit} series={series} />
      ))}
      {seriesList.length > 1 && (
        <AppText variant="caption" color="textMuted">
          These units have separate charts, because their conversion depends on the lab’s test.
        </AppText>
      )}
    </>
  );
  return (
    <CardList
      items={periodReadings}
      initialRowCount={6}
      header={header}
      getKey={({ labValue }) => labValue.id}
      renderRow={({ date, labName, labValue }) => (
        <ListRow
          title={formatter.formatDate(date)}
          subtitle={formatValueNote(labValue, formatter) ?? labName ?? 'No range'}
          value={formatFlaggedValue(labValue, formatter)}
          isValueEmphasized
          onPress={() => onOpenResult(labValue.labResultId)}
        />
      )}
    />
  );
}
