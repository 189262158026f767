import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/models/local-date';
import { hasMedicineEnded, type Medicine } from '@/models/medicine';
import { EmptyState } from '@/ui/components/empty-state';
import { RestIllustration } from '@/ui/illustrations/rest-illustration';

const DESCRIPTIONS = {
  ended: {
    sign: 'tick',
    title: 'Your plan has ended',
    message: 'Every medicine has reached its end date.',
  },
  paused: {
    sign: 'pause',
    title: 'All medicines are paused',
    message: 'Doses and reminders return when you resume a medicine.',
  },
  nothingDue: {
    sign: 'leaf',
    title: 'Nothing due today',
    message: 'Your plan has no doses for this day.',
  },
} as const;

function getNoDosesReason(medicines: Medicine[], today: LocalDate): keyof typeof DESCRIPTIONS {
  const currentMedicines = medicines.filter((medicine) => !hasMedicineEnded(medicine, today));
  if (currentMedicines.length === 0) return 'ended';
  return currentMedicines.every((medicine) => medicine.paused) ? 'paused' : 'nothingDue';
}

interface Props {
  medicines: Medicine[];
  today: LocalDate;
}

/** Explains why a plan that has medicines has no dose today. */
export function NoDosesState({ medicines, today }: Props): ReactElement {
  const { sign, ...texts } = DESCRIPTIONS[getNoDosesReason(medicines, today)];
  return (
    <EmptyState
      illustration={<RestIllustration sign={sign} />}
      {...texts}
      action={{ label: 'View medicines', onPress: () => router.push('/medicines') }}
    />
  );
}
