import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import type { LocalDate } from '@/models/local-date';
import { useNativeComponents } from '@/providers/services-context';
import { SPACING } from '@/ui/tokens/layout';

import { FieldError } from './field';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';

interface Props {
  title: string;
  value: LocalDate | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  error?: string;
  onChange: (value: LocalDate) => void;
  /** Adds a button that removes the date. */
  clearAction?: { label: string; onPress: () => void };
}

/** A list row that opens the phone's date picker. */
export function DateRow({
  title,
  value,
  placeholder,
  minimumDate,
  maximumDate,
  error,
  onChange,
  clearAction,
}: Props): ReactElement {
  const { DatePicker } = useNativeComponents();
  const formatter = useFormatter();
  const today = useCalendarDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canClear = clearAction !== undefined && value !== null;

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.row}>
          <ListRow
            title={title}
            value={value === null ? placeholder : formatter.formatDate(value)}
            isValueEmphasized={value !== null}
            trailing={canClear ? null : undefined}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        </View>
        {canClear && (
          <View style={styles.clear}>
            <IconButton icon="close" color="textMuted" {...clearAction} />
          </View>
        )}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      {isPickerOpen && (
        <DatePicker
          title={title}
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clear: { marginRight: -SPACING.md },
  error: { paddingBottom: SPACING.md },
});
