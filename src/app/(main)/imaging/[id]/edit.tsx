import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useImagingExam } from '@/hooks/use-records';
import { useFormatter } from '@/hooks/use-session';
import { createImagingFormValues } from '@/models/imaging-form';
import { saveImagingExam } from '@/services/imaging-exams';
import { ImagingForm } from '@/ui/imaging/imaging-form';
import { RecordQueryView } from '@/ui/records/record-query-view';

export default function EditImagingExamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const editor = useEditor();
  return (
    <RecordQueryView title="Edit examination" query={useImagingExam(id)}>
      {(exam) => (
        <ImagingForm
          mode="edit"
          getInitialValues={() => createImagingFormValues(exam, formatter)}
          editor={editor}
          onSave={(input) =>
            void editor.commit((services) => saveImagingExam(services, input, { existingId: id }), {
              successMessage: 'Examination saved',
            })
          }
        />
      )}
    </RecordQueryView>
  );
}
