import type { ReactElement } from 'react';

import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';

interface Props {
  warnings: readonly string[];
  onSave: () => void;
  onClose: () => void;
}

/** Asks for a second look at values that suggest a typing or unit error. */
export function PlausibilitySheet({ warnings, onSave, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Is this what the report says?"
      message="A missing decimal point or a different unit is easy to overlook."
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Banner key={warning} icon="warning" message={warning} />
      ))}
      <Button label="Check my entry" onPress={onClose} />
      <Button
        label="Save as entered"
        variant="neutral"
        onPress={() => {
          onClose();
          onSave();
        }}
      />
    </Sheet>
  );
}
