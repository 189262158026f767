import { useState, type ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/platform/native-components';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';

import { DateTimeInput } from './date-time-input';

function PickerSheet(props: DatePickerProps & { type: 'date' | 'time' }): ReactElement {
  const { type, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [draft, setDraft] = useState({ value, isValid: true });
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimeInput
        {...draft}
        type={type}
        label="Picker value"
        minimum={minimumDate}
        maximum={maximumDate}
        onChange={setDraft}
      />
      <Button label="Done" disabled={!draft.isValid} onPress={() => onConfirm(draft.value)} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return <PickerSheet type="date" {...props} />;
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return <PickerSheet type="time" {...props} />;
}
