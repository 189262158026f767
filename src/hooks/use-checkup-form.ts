import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import type { Checkup } from '@/models/checkup';
import {
  checkupFormSchema,
  createCheckupFormValues,
  type CheckupEdits,
  type CheckupFormValues,
} from '@/models/checkup-form';

import type { ValidatedFormApi } from './validated-form-api';

type EditsHandler = (edits: CheckupEdits) => unknown;

export type CheckupFormApi = ValidatedFormApi<
  CheckupFormValues,
  typeof checkupFormSchema,
  { onValid: EditsHandler }
>;

interface CheckupForm {
  form: CheckupFormApi;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** Calls `onValid` with the stored form of the values, or shows the fields' errors. */
  submitForm: (onValid: EditsHandler) => void;
}

/** Pass null for a new check-up. */
export function useCheckupForm(checkup: Checkup | null): CheckupForm {
  const form: CheckupFormApi = useForm({
    defaultValues: createCheckupFormValues(checkup),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: checkupFormSchema },
    onSubmit: ({ value, meta }) => meta.onValid(checkupFormSchema.parse(value)),
  });
  return {
    form,
    isDirty: useStore(form.store, (state) => !state.isDefaultValue),
    hasFieldErrors: useStore(form.store, (state) => !state.isFieldsValid),
    submitForm: (onValid) => void form.handleSubmit({ onValid }),
  };
}
