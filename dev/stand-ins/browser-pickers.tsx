import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps, TimePickerProps } from '@/platform/native-components';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { useColors } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/ui/tokens/typography';

function PickerSheet(props: DatePickerProps & { type: 'date' | 'time' }): ReactElement {
  const { type, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const colors = useColors();
  const [draft, setDraft] = useState({ value, isValid: true });
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        required
        aria-label="Picker value"
        type={type}
        min={minimumDate}
        max={type === 'date' ? (maximumDate ?? '9999-12-31') : undefined}
        value={draft.value}
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
        style={{
          ...INPUT_STYLE,
          background: colors.card,
          color: colors.text,
          borderColor: draft.isValid ? colors.outline : colors.error,
        }}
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

const INPUT_STYLE: CSSProperties = {
  padding: SPACING.lg,
  borderStyle: 'solid',
  borderWidth: 1.5,
  borderRadius: RADII.field,
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: TEXT_VARIANTS.title.fontSize,
};
