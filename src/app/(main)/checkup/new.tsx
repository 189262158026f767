import type { ReactElement } from 'react';

import { useCheckupForm } from '@/hooks/use-checkup-form';
import { useEditor } from '@/hooks/use-editor';
import type { CheckupInput } from '@/models/checkup';
import { addCheckup } from '@/services/checkups';
import { CheckupFields } from '@/ui/checkups/checkup-fields';
import { FormScreen } from '@/ui/components/form-screen';

export default function NewCheckupRoute(): ReactElement {
  const editor = useEditor();
  const { form, isDirty, hasFieldErrors, submitForm } = useCheckupForm(null);
  const saveCheckup = (input: CheckupInput): Promise<void> =>
    editor.commit((services) => addCheckup(services, input), { successMessage: 'Check-up added' });

  return (
    <FormScreen
      title="Add check-up"
      saveLabel="Save check-up"
      editor={editor}
      isDirty={isDirty}
      hasFieldErrors={hasFieldErrors}
      onSave={() => submitForm(saveCheckup)}
    >
      <CheckupFields form={form} isDone={false} />
    </FormScreen>
  );
}
