import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IMAGING_TYPE_LABELS, IMAGING_TYPES, type ImagingType } from '@/models/imaging-exam';
import { Chip, ChipRow } from '@/ui/components/chip';
import { Field } from '@/ui/components/field';
import { IMAGING_ICONS } from '@/ui/records/entry-icons';

/** The two routine examinations share the first row. */
const FIRST_ROW_COUNT = 2;

interface Props {
  value: ImagingType;
  onChange: (type: ImagingType) => void;
}

export function ImagingTypeField({ value, onChange }: Props): ReactElement {
  return (
    <Field label="Type">
      <ChipRow role="radiogroup" aria-label="Type">
        {IMAGING_TYPES.map((type, index) => (
          <Chip
            key={type}
            role="radio"
            label={IMAGING_TYPE_LABELS[type]}
            icon={IMAGING_ICONS[type]}
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={[styles.chip, index < FIRST_ROW_COUNT && styles.wideChip]}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  wideChip: { minWidth: '45%' },
});
