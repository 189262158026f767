import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/hooks/navigation';
import { useEditor } from '@/hooks/use-editor';
import { useRestoredForm } from '@/hooks/use-interrupted-pick';
import { useLabFormData } from '@/hooks/use-records';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import { createLabFormValues, type LabFormValues } from '@/models/lab-form';
import type { LabResult, LabResultInput } from '@/models/lab-result';
import { useShowToast } from '@/providers/toast-provider';
import { saveLabResult } from '@/services/lab-results';
import { LabForm } from '@/ui/labs/lab-form';
import { RecordQueryView } from '@/ui/records/record-query-view';

/** With `?previousId=`, the form starts from that result's lab and date, for a stack of old sheets. */
export default function NewLabResultRoute(): ReactElement {
  const { previousId } = useLocalSearchParams<{ previousId?: string }>();
  const formatter = useFormatter();
  const today = useCalendarDate();
  const editor = useEditor();
  const showToast = useShowToast();
  const restoredForm = useRestoredForm();

  function createValues(previous: LabResult | null, history: LabResult[]): LabFormValues {
    if (restoredForm?.kind === 'labForm') return restoredForm.values;
    const { date = today, labName = null } = previous ?? {};
    return createLabFormValues({ date, labName, notes: null, values: [] }, history, formatter);
  }

  function saveResult(input: LabResultInput, attachmentIds: string[]): void {
    let savedId = '';
    const addAnother = (): void => router.push(`/lab/new?previousId=${savedId}`);
    void editor.commit(
      (services) => (savedId = saveLabResult(services, input, { attachmentIds })),
      {
        exit: () => {
          goBack();
          showToast({
            message: 'Result saved',
            action: { label: 'Add another', onPress: addAnother },
          });
        },
      },
    );
  }

  return (
    <RecordQueryView title="Add lab result" query={useLabFormData(previousId)}>
      {({ result, history }) => (
        <LabForm
          mode={restoredForm ? 'restored' : 'new'}
          getInitialValues={() => createValues(result, history)}
          history={history}
          editor={editor}
          onSave={saveResult}
        />
      )}
    </RecordQueryView>
  );
}
