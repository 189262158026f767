import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMedicinesQuery } from '@/hooks/use-medicines-query';
import { useDoseDate } from '@/hooks/use-session';
import { hasMedicineEnded, type Medicine } from '@/models/medicine';
import { Button } from '@/ui/components/button';
import { QueryView } from '@/ui/components/query-view';
import { SectionHeading } from '@/ui/components/section-heading';
import { StackScreen } from '@/ui/components/stack-screen';
import { MedicineCard } from '@/ui/medicines/medicine-card';
import { NoPlanState } from '@/ui/medicines/no-plan-state';

function MedicineList({ medicines }: { medicines: Medicine[] }): ReactElement {
  const today = useDoseDate();
  const endedMedicines = medicines.filter((medicine) => hasMedicineEnded(medicine, today));
  const renderCard = (medicine: Medicine): ReactElement => (
    <MedicineCard
      key={medicine.id}
      medicine={medicine}
      today={today}
      onPress={() => router.push(`/medicine/${medicine.id}`)}
    />
  );
  return (
    <>
      {medicines.filter((medicine) => !endedMedicines.includes(medicine)).map(renderCard)}
      {endedMedicines.length > 0 && <SectionHeading title="Ended" />}
      {endedMedicines.map(renderCard)}
    </>
  );
}

export default function MedicinesRoute(): ReactElement {
  const query = useMedicinesQuery();
  const footer = query.data?.length ? (
    <Button label="Add medicine" icon="add" onPress={() => router.push('/medicine/new')} />
  ) : null;
  return (
    <StackScreen title="Medicines" footer={footer}>
      <QueryView query={query} errorTitle="Your medicines could not be loaded">
        {(medicines) =>
          medicines.length > 0 ? <MedicineList medicines={medicines} /> : <NoPlanState />
        }
      </QueryView>
    </StackScreen>
  );
}
