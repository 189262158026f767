import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { DOSE_UNITS, type DoseUnit } from '@/models/medicine';
import { createTypedDraft, getDraftEcho, type NumericDraft } from '@/models/numeric-draft';
import { AmbiguityChoice } from '@/ui/components/ambiguity-choice';
import { ChipChoice } from '@/ui/components/chip';
import { Field } from '@/ui/components/field';
import { TextBox } from '@/ui/components/text-box';
import { SPACING } from '@/ui/tokens/layout';

const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

interface Props {
  amount: NumericDraft;
  unit: DoseUnit;
  error?: string;
  onAmountChange: (amount: NumericDraft) => void;
  onUnitChange: (unit: DoseUnit) => void;
}

export function DoseAmountField({
  amount,
  unit,
  error,
  onAmountChange,
  onUnitChange,
}: Props): ReactElement {
  const echo = getDraftEcho(amount, useFormatter());
  return (
    <Field label="Dose" error={error} hint={echo ? `Saved as ${echo} ${unit}` : undefined}>
      <View style={styles.row}>
        <TextBox
          aria-label="Dose amount"
          inputMode="decimal"
          selectTextOnFocus
          isInvalid={Boolean(error)}
          value={amount.text}
          onChangeText={(text) => onAmountChange(createTypedDraft(text))}
          style={styles.amount}
        />
        <View style={styles.units}>
          <ChipChoice
            label="Dose unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={onUnitChange}
          />
        </View>
      </View>
      <AmbiguityChoice draft={amount} unit={unit} onChange={onAmountChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  amount: { flexGrow: 1, width: 76 },
  units: { flexGrow: 5, maxWidth: '100%' },
});
