import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useSettings } from '@/hooks/use-session';
import { patientLabelFormSchema } from '@/models/patient-label-form';
import { updateSettings } from '@/services/settings';
import { getFieldError } from '@/ui/components/field';
import { FormScreen } from '@/ui/components/form-screen';
import { TextField } from '@/ui/components/text-field';

export default function PatientLabelRoute(): ReactElement {
  const editor = useEditor();
  const form = useForm({
    defaultValues: { patientLabel: useSettings().patientLabel ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: patientLabelFormSchema },
    onSubmit: ({ value }) =>
      editor.commit((services) => updateSettings(services, patientLabelFormSchema.parse(value))),
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <FormScreen
      title="Name on PDF"
      saveLabel="Save name"
      editor={editor}
      isDirty={isDirty}
      hasFieldErrors={false}
      onSave={submitForm}
    >
      <form.Field name="patientLabel">
        {(field) => (
          <TextField
            label="Name or patient number"
            hint="Printed at the top of the PDF, so that your doctor knows whose it is. Leave it empty to print no name."
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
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
