import type { ReactElement } from 'react';

import { Icon } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import type { Option } from './segmented-control';
import { Sheet } from './sheet';

interface Props<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. Selecting an option also calls `onClose`. */
export function ChoiceSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
