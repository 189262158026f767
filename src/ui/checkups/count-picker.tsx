import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useFormatter } from '@/hooks/use-session';
import { AppText } from '@/ui/components/app-text';
import { IconButton } from '@/ui/components/icon-button';
import { SegmentedControl } from '@/ui/components/segmented-control';
import { SPACING } from '@/ui/tokens/layout';

interface Props {
  /** The spoken name of the presets. */
  label: string;
  /** The current value in words. */
  description: string;
  unit: 'day' | 'month';
  value: number;
  minimum: number;
  maximum: number;
  presets: number[];
  onChange: (value: number) => void;
}

/** A bounded integer: a preset takes one tap, and the stepper reaches the values between. */
export function CountPicker(props: Props): ReactElement {
  const { label, description, unit, value, minimum, maximum, presets, onChange } = props;
  const formatter = useFormatter();
  const isNarrow = useIsLayoutNarrow();
  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <AppText
          aria-live="polite"
          style={isNarrow ? styles.fullWidthDescription : styles.description}
        >
          {description}
        </AppText>
        <IconButton
          icon="remove"
          label={`One ${unit} fewer`}
          variant="filled"
          disabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon="add"
          label={`One ${unit} more`}
          variant="filled"
          disabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <SegmentedControl
        label={label}
        options={presets.map((preset) => ({
          value: preset,
          label: String(preset),
          spokenLabel: formatter.formatCount(preset, unit),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1 },
  fullWidthDescription: { width: '100%' },
});
