import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Field } from './field';
import { TextBox } from './text-box';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: Props): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
