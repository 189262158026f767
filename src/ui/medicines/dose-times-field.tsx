import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { LocalTime } from '@/models/local-date';
import { MAX_TIMES_PER_DAY } from '@/models/medicine';
import { useNativeComponents } from '@/providers/services-context';
import { AppText } from '@/ui/components/app-text';
import { Chip, ChipRow } from '@/ui/components/chip';
import { Field } from '@/ui/components/field';
import { Icon } from '@/ui/components/icon';
import { Touchable } from '@/ui/components/touchable';
import { createStylesHook } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/ui/tokens/layout';

/** The picker opens on the first of these that is not in use. */
const SUGGESTED_TIMES = ['08:00', '20:00', '13:00', '22:00', '17:00', '10:00'];

interface Props {
  times: LocalTime[];
  error?: string;
  onChange: (times: LocalTime[]) => void;
}

export function DoseTimesField({ times, error, onChange }: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { TimePicker } = useNativeComponents();
  /** An index equal to `times.length` adds a time. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const excludeTime = (excludedIndex: number): LocalTime[] =>
    times.filter((_, index) => index !== excludedIndex);
  const suggestedTime = SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? '12:00';

  function openPicker(index: number): void {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  return (
    <Field label="Times" error={error}>
      <ChipRow>
        {times.map((time, index) => (
          <View key={index} style={styles.chip}>
            <Touchable
              aria-label={`Change ${formatter.formatTime(time)}`}
              onPress={() => openPicker(index)}
              style={styles.time}
            >
              <AppText variant="label" tabular>
                {formatter.formatTime(time)}
              </AppText>
            </Touchable>
            <Touchable
              aria-label={`Remove ${formatter.formatTime(time)}`}
              onPress={() => onChange(excludeTime(index))}
              style={styles.remove}
            >
              <Icon name="close" size={18} color="textMuted" />
            </Touchable>
          </View>
        ))}
        {times.length < MAX_TIMES_PER_DAY && (
          <Chip
            label="Add time"
            icon="add"
            color="primary"
            onPress={() => openPicker(times.length)}
          />
        )}
      </ChipRow>
      {editedIndex !== null && (
        <TimePicker
          title="Time of dose"
          value={times[editedIndex] ?? suggestedTime}
          onConfirm={(time) => {
            setEditedIndex(null);
            onChange([...excludeTime(editedIndex), time].sort());
          }}
          onCancel={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.fill },
  time: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.lg },
  remove: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
