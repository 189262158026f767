import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataQuery } from '@/hooks/use-data-query';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-session';
import { createLabFormValues } from '@/models/lab-form';
import { loadLabHistory, loadLabResult, saveLabResult } from '@/services/lab-results';
import { LabForm } from '@/ui/labs/lab-form';
import { RecordQueryView } from '@/ui/records/record-query-view';

export default function EditLabResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const editor = useEditor();
  const query = useDataQuery(['records', 'labEditor', id], (services) => {
    const result = loadLabResult(services, id);
    return result && { result, history: loadLabHistory(services) };
  });
  return (
    <RecordQueryView title="Edit lab result" query={query}>
      {({ result, history }) => (
        <LabForm
          mode="edit"
          getInitialValues={() => createLabFormValues(result, history, formatter)}
          history={history}
          editor={editor}
          onSave={(input) =>
            void editor.commit((services) => saveLabResult(services, input, { existingId: id }), {
              successMessage: 'Result saved',
            })
          }
        />
      )}
    </RecordQueryView>
  );
}
