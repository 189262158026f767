import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useSettings } from '@/hooks/use-session';
import { patientLabelSchema } from '@/models/patient-label-form';
import { updateSettings } from '@/services/settings';
import { TextFormScreen } from '@/ui/components/text-form-screen';

export default function PatientLabelRoute(): ReactElement {
  const editor = useEditor();
  const { patientLabel } = useSettings();
  return (
    <TextFormScreen
      title="Name on PDF"
      saveLabel="Save name"
      editor={editor}
      initialText={patientLabel ?? ''}
      schema={patientLabelSchema}
      fieldProps={{
        label: 'Name or patient number',
        hint: 'Printed at the top of the PDF, so that your doctor knows whose it is. Leave it empty to print no name.',
        autoCapitalize: 'words',
        autoCorrect: false,
      }}
      onSave={(text) =>
        void editor.commit((services) => updateSettings(services, { patientLabel: text || null }))
      }
    />
  );
}
