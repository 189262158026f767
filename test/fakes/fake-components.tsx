import { useEffect, type ReactElement } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type {
  DatePickerProps,
  NativeComponents,
  PdfViewerProps,
} from '@/platform/native-components';

/** Confirms whatever is typed into it. Like the phone's picker, it cannot leave its limits. */
function FakePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  function confirmValue(text: string): void {
    if (text < (minimumDate ?? text) || text > (maximumDate ?? text)) {
      throw new Error(`${text} is outside the picker's range ${minimumDate} to ${maximumDate}.`);
    }
    onConfirm(text);
  }
  return (
    <View>
      <TextInput aria-label="Picker value" value={value} onChangeText={confirmValue} />
      <Pressable role="button" aria-label="Cancel picker" onPress={onCancel} />
    </View>
  );
}

function FakePdfViewer({ uri, onPageChange }: PdfViewerProps): ReactElement {
  useEffect(() => onPageChange?.(1, 1), [onPageChange]);
  return <Text aria-label="PDF viewer">{uri}</Text>;
}

export const fakeComponents: NativeComponents = {
  DatePicker: FakePicker,
  TimePicker: FakePicker,
  PdfViewer: FakePdfViewer,
};
