import { useState, type ReactElement } from 'react';

import { useCheckupEditor } from '@/hooks/use-checkup-editor';
import { useCheckupForm } from '@/hooks/use-checkup-form';
import { isCheckupCompleted, type Checkup } from '@/models/checkup';
import type { CheckupEdits } from '@/models/checkup-form';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { ConfirmationSheet } from '@/ui/components/confirmation-sheet';
import { FormScreen } from '@/ui/components/form-screen';

import { CheckupFields } from './checkup-fields';
import { CheckupSummary } from './checkup-summary';
import { MarkDoneSheet } from './mark-done-sheet';

/** Edits a stored check-up. Marking it done or not done also saves the form. */
export function CheckupEditor({ checkup }: { checkup: Checkup }): ReactElement {
  const { editor, saveEdits, markDone, markNotDone, removeCheckup } = useCheckupEditor(checkup.id);
  const { form, isDirty, hasFieldErrors, submitForm } = useCheckupForm(checkup);
  const [editsToComplete, setEditsToComplete] = useState<CheckupEdits | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isDone = isCheckupCompleted(checkup);

  return (
    <FormScreen
      title="Check-up"
      saveLabel="Save changes"
      editor={editor}
      isDirty={isDirty}
      hasFieldErrors={hasFieldErrors}
      onSave={() => submitForm(saveEdits)}
    >
      <Card>
        <CheckupSummary checkup={checkup} />
        <Button
          label={isDone ? 'Mark as not done' : 'Mark done'}
          aria-label={`${isDone ? 'Mark as not done' : 'Mark done'}: ${checkup.title}`}
          icon={isDone ? 'undo' : 'check'}
          variant="tonal"
          size="medium"
          onPress={() => submitForm(isDone ? markNotDone : setEditsToComplete)}
        />
      </Card>
      <CheckupFields form={form} isDone={isDone} />
      <Button
        label="Delete check-up"
        icon="delete"
        variant="destructive"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {editsToComplete && (
        <MarkDoneSheet
          checkup={{ ...checkup, ...editsToComplete }}
          errorMessage={editor.errorMessage}
          onConfirm={(completion) => markDone(completion, editsToComplete)}
          onClose={() => setEditsToComplete(null)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmationSheet
          title="Delete this check-up?"
          message={`“${checkup.title}” ${isDone ? 'leaves your history' : 'and its reminders are removed'}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirmingDelete(false);
            removeCheckup();
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
