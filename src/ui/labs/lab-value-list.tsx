import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import type { LabValue, Marker } from '@/models/lab-result';
import { formatFlaggedValue, formatValueNote } from '@/models/lab-value-format';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';

interface Props {
  values: readonly LabValue[];
  onOpenMarker: (marker: Marker) => void;
}

export function LabValueList({ values, onOpenMarker }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <ListGroup>
      {values.map((labValue) => (
        <ListRow
          key={labValue.marker}
          title={MARKER_DEFINITIONS[labValue.marker].label}
          subtitle={formatValueNote(labValue, formatter) ?? 'No range'}
          value={formatFlaggedValue(labValue, formatter)}
          isValueEmphasized
          onPress={() => onOpenMarker(labValue.marker)}
        />
      ))}
    </ListGroup>
  );
}
