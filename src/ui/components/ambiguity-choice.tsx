import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import { formatUngroupedNumber, type NumericDraft } from '@/models/numeric-draft';
import { parseNumericInput } from '@/models/numeric-input';

import { ChipChoice } from './chip';
import { Field } from './field';

interface Props {
  draft: NumericDraft;
  unit: string;
  onChange: (draft: NumericDraft) => void;
}

/** Offers both readings of text such as `20,000`. It renders nothing for unambiguous text. */
export function AmbiguityChoice({ draft, unit, onChange }: Props): ReactElement | null {
  const formatter = useFormatter();
  const input = parseNumericInput(draft.text);
  if (input.kind !== 'ambiguous') return null;

  // Digit grouping is left out: it would show one reading exactly as the ambiguous text.
  const options = input.candidates.map((value) => ({
    value,
    label: `${input.comparator ?? ''}${formatUngroupedNumber(value, formatter)} ${unit}`,
  }));
  const question = 'Which number do you mean?';
  return (
    <Field label={question}>
      <ChipChoice
        label={question}
        options={options}
        value={draft.chosenValue}
        onChange={(chosenValue) => onChange({ ...draft, chosenValue })}
      />
    </Field>
  );
}
