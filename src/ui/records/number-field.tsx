import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { createTypedDraft, getDraftEcho, type NumericDraft } from '@/models/numeric-draft';
import { AmbiguityChoice } from '@/ui/components/ambiguity-choice';
import { TextField } from '@/ui/components/text-field';
import { SPACING } from '@/ui/tokens/layout';

const MIN_WIDTH = 110;

interface Props {
  label: string;
  /** The spoken label, where `label` alone does not name the subject. */
  spokenLabel?: string;
  unit: string;
  draft: NumericDraft;
  error?: string;
  onChange: (draft: NumericDraft) => void;
}

/** A plain decimal field that shares a wrapping row with others. */
export function NumberField(props: Props): ReactElement {
  const { label, spokenLabel = label, unit, draft, error, onChange } = props;
  const { fontScale } = useWindowDimensions();
  const echo = getDraftEcho(draft, useFormatter());
  return (
    <View style={[styles.field, { flexBasis: MIN_WIDTH * fontScale }]}>
      <TextField
        label={`${label} (${unit})`}
        aria-label={`${spokenLabel} (${unit})`}
        inputMode="decimal"
        value={draft.text}
        error={error}
        hint={echo === null ? undefined : `Saved as ${echo} ${unit}`}
        onChangeText={(text) => onChange(createTypedDraft(text))}
      />
      <AmbiguityChoice draft={draft} unit={unit} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: SPACING.sm },
});
