import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useRestoredForm } from '@/hooks/use-interrupted-pick';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import { createImagingFormValues } from '@/models/imaging-form';
import { saveImagingExam } from '@/services/imaging-exams';
import { ImagingForm } from '@/ui/imaging/imaging-form';

const BLANK_EXAM = { type: 'ultrasound', findings: '', stiffnessKpa: null, capDbm: null } as const;

export default function NewImagingExamRoute(): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const editor = useEditor();
  const restoredForm = useRestoredForm();
  return (
    <ImagingForm
      mode={restoredForm ? 'restored' : 'new'}
      getInitialValues={() =>
        restoredForm?.kind === 'imagingForm'
          ? restoredForm.values
          : createImagingFormValues({ ...BLANK_EXAM, date: today }, formatter)
      }
      editor={editor}
      onSave={(input, attachmentIds) =>
        void editor.commit((services) => saveImagingExam(services, input, { attachmentIds }), {
          successMessage: 'Examination saved',
        })
      }
    />
  );
}
