import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/ui/components/chip';
import { TextField } from '@/ui/components/text-field';
import { SPACING } from '@/ui/tokens/layout';

interface Props {
  value: string;
  suggestions: readonly string[];
  error?: string;
  onChange: (labName: string) => void;
}

export function LabNameField({ value, suggestions, error, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Lab"
        placeholder="Hospital or lab (optional)"
        autoCapitalize="words"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((labName) => (
            <Chip
              key={labName}
              label={labName}
              aria-label={`Use ${labName}`}
              onPress={() => onChange(labName)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
