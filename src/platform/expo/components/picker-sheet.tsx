import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { ColorSchemeContext } from '@/ui/theme';

import type { SystemPickerProps } from './system-picker-props';

/** The iOS wheels in a sheet. The year has its own wheel, and iOS applies the 12/24-hour setting. */
export function PickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: SystemPickerProps): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const [selection, setSelection] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant={colorScheme}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.wheels}
      />
      <Button label="Done" onPress={() => onConfirm(selection)} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
