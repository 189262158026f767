import {
  revalidateLogic,
  useForm,
  useStore,
  type ReactFormExtendedApi,
} from '@tanstack/react-form';

import type { Checkup } from '@/models/checkup';
import {
  checkupFormSchema,
  createCheckupFormValues,
  type CheckupEdits,
  type CheckupFormValues,
} from '@/models/checkup-form';

type EditsHandler = (edits: CheckupEdits) => unknown;

/** The type parameters between the values and the submit meta are the form's validators. */
export type CheckupFormApi = ReactFormExtendedApi<
  CheckupFormValues,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  typeof checkupFormSchema,
  undefined,
  undefined,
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
