import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { MarkerDrafts } from '@/models/lab-form';
import { MARKERS, type Marker } from '@/models/lab-result';
import { ListGroup } from '@/ui/components/list-group';

import { MarkerField } from './marker-field';

const [VIRAL_LOAD_MARKER, ...OTHER_MARKERS] = MARKERS;

interface Props {
  drafts: MarkerDrafts;
  hasSaveAttempt: boolean;
  onChange: (drafts: MarkerDrafts) => void;
}

/** All seven markers. The keyboard's Next key steps through their values. */
export function MarkerFields({ drafts, hasSaveAttempt, onChange }: Props): ReactElement {
  const inputs = useRef<Partial<Record<Marker, TextInput | null>>>({});

  function renderField(marker: Marker): ReactElement {
    const nextMarker = MARKERS[MARKERS.indexOf(marker) + 1];
    return (
      <MarkerField
        key={marker}
        marker={marker}
        draft={drafts[marker]}
        hasSaveAttempt={hasSaveAttempt}
        inputRef={(input) => {
          inputs.current[marker] = input;
        }}
        onChange={(draft) => onChange({ ...drafts, [marker]: draft })}
        onNext={nextMarker && (() => inputs.current[nextMarker]?.focus())}
      />
    );
  }

  return (
    <>
      <ListGroup>{renderField(VIRAL_LOAD_MARKER)}</ListGroup>
      <ListGroup>{OTHER_MARKERS.map(renderField)}</ListGroup>
    </>
  );
}
