import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useDoseDate } from '@/hooks/use-session';
import { createBlankMedicineValues } from '@/models/medicine-form';
import { addMedicine } from '@/services/medicines';
import { MedicineForm } from '@/ui/medicines/medicine-form';

export default function NewMedicineRoute(): ReactElement {
  const editor = useEditor();
  const today = useDoseDate();
  return (
    <MedicineForm
      title="Add medicine"
      editor={editor}
      initialValues={createBlankMedicineValues(today)}
      describeEffect={({ startDate }) =>
        startDate < today ? 'Doses are tracked from today. Earlier days stay empty.' : null
      }
      onSave={(input) =>
        void editor.commit((services) => addMedicine(services, input), {
          successMessage: `${input.name} added`,
        })
      }
    />
  );
}
