import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ValidatedFormApi } from './validated-form-api';

/** `restored` is a new entry whose unsaved form outlived the app. */
export type EntryFormMode = 'new' | 'restored' | 'edit';

type EntryFormApi<Values> = ValidatedFormApi<Values, z.ZodType<Values>>;

interface Options<Values> {
  mode: EntryFormMode;
  /** Called once. */
  getInitialValues: () => Values;
  schema: z.ZodType<Values>;
  /** Valid values with a warning are saved only after a confirmation. */
  listWarnings: (values: Values) => string[];
  onSave: (values: Values) => void;
}

interface EntryForm<Values> {
  form: EntryFormApi<Values>;
  /** The props of `FormScreen` that follow the form's state. */
  screenProps: { isDirty: boolean; hasFieldErrors: boolean; onSave: () => void };
  /** The props of `PlausibilitySheet`, or null while no warning awaits a confirmation. */
  plausibilityProps: { warnings: string[]; onSave: () => void; onClose: () => void } | null;
}

/** The form of a lab result or an imaging exam. */
export function useEntryForm<Values>(options: Options<Values>): EntryForm<Values> {
  const { mode, getInitialValues, schema, listWarnings, onSave } = options;
  const [defaultValues] = useState(getInitialValues);
  const [warnings, setWarnings] = useState<string[]>([]);
  const form: EntryFormApi<Values> = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => {
      Keyboard.dismiss();
      const currentWarnings = listWarnings(value);
      if (currentWarnings.length > 0) setWarnings(currentWarnings);
      else onSave(value);
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const hasFieldErrors = useStore(form.store, (state) => !state.isFieldsValid);

  return {
    form,
    screenProps: {
      isDirty: isEdited || mode === 'restored',
      hasFieldErrors,
      onSave: () => void form.handleSubmit(),
    },
    plausibilityProps:
      warnings.length === 0
        ? null
        : { warnings, onSave: () => onSave(form.state.values), onClose: () => setWarnings([]) },
  };
}
