import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/hooks/navigation';
import { useDataQuery } from '@/hooks/use-data-query';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter, useScheduleTime } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { describeEditEffect, type MedicineWithDoses } from '@/models/medicine-edit';
import { createMedicineValues } from '@/models/medicine-form';
import { useShowToast } from '@/providers/toast-provider';
import {
  deleteMedicine,
  editMedicine,
  loadMedicineWithDoses,
  pauseMedicine,
  resumeMedicine,
} from '@/services/medicines';
import { Banner } from '@/ui/components/banner';
import { EmptyState } from '@/ui/components/empty-state';
import { QueryView } from '@/ui/components/query-view';
import { StackScreen } from '@/ui/components/stack-screen';
import { ErrorIllustration } from '@/ui/illustrations/error-illustration';
import { MedicineActions } from '@/ui/medicines/medicine-actions';
import { MedicineForm } from '@/ui/medicines/medicine-form';

const TITLE = 'Edit medicine';

function MedicineEditor({ plan }: { plan: MedicineWithDoses }): ReactElement {
  const editor = useEditor();
  const formatter = useFormatter();
  const time = useScheduleTime();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const { id, name, paused } = plan.medicine;

  function togglePause(): void {
    void runWrite((services) => {
      if (paused) resumeMedicine(services, id);
      else pauseMedicine(services, id);
      showToast({ message: `${name} ${paused ? 'resumed' : 'paused'}` });
    });
  }

  return (
    <MedicineForm
      title={TITLE}
      editor={editor}
      initialValues={createMedicineValues(plan.medicine, formatter)}
      describeEffect={(input) => describeEditEffect(plan, input, time, formatter)}
      onSave={(input) =>
        void editor.commit((services) => editMedicine(services, id, input), {
          successMessage: `${input.name} saved`,
        })
      }
      header={
        paused && (
          <Banner
            icon="pause"
            tint="info"
            message="Paused: no doses or reminders. Tap to resume."
            onPress={togglePause}
          />
        )
      }
    >
      <MedicineActions
        medicine={plan.medicine}
        onTogglePause={togglePause}
        onDelete={() =>
          void editor.commit((services) => deleteMedicine(services, id), {
            successMessage: `${name} deleted`,
          })
        }
      />
    </MedicineForm>
  );
}

export default function EditMedicineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDataQuery(['schedule', 'medicineWithDoses', id], (services) =>
    loadMedicineWithDoses(services, id),
  );
  if (query.data) return <MedicineEditor plan={query.data} />;
  return (
    <StackScreen title={TITLE} exit="close">
      <QueryView query={query} errorTitle="This medicine could not be loaded">
        {() => (
          <EmptyState
            illustration={<ErrorIllustration />}
            title="This medicine was deleted"
            message="Its past doses are still in Trends."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
