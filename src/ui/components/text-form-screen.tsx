import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { z } from 'zod';

import type { Editor } from '@/hooks/use-editor';

import { getFieldError } from './field';
import { FormScreen } from './form-screen';
import { TextField } from './text-field';

interface Props {
  title: string;
  saveLabel: string;
  editor: Editor;
  initialText: string;
  schema: z.ZodType<string>;
  fieldProps: ComponentProps<typeof TextField>;
  /** Shown above the field. */
  children?: ReactNode;
  /** Receives the output of `schema`. */
  onSave: (text: string) => void;
}

/** A form with a single text field, which the keyboard's Done key also saves. */
export function TextFormScreen(props: Props): ReactElement {
  const { initialText, schema, fieldProps, children, onSave, ...screenProps } = props;
  const form = useForm({
    defaultValues: { text: initialText },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => onSave(schema.parse(value.text)),
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const submitForm = (): void => void form.handleSubmit();
  return (
    <FormScreen {...screenProps} isDirty={isDirty} hasFieldErrors={false} onSave={submitForm}>
      {children}
      <form.Field name="text" validators={{ onDynamic: schema }}>
        {(field) => (
          <TextField
            {...fieldProps}
            autoFocus
            enterKeyHint="done"
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
