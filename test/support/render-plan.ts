import type { DoseState } from '@/models/dose';
import type { MedicineInput } from '@/models/medicine';
import { addMedicine } from '@/services/medicines';
import { updateDose } from '@/storage/dose-repository';

import { buildMedicineInput } from './medicine-builders';
import { createOnboardedServices, renderApp } from './render-app';
import { listAllDoses, reopenAt } from './schedule-driver';

interface PlanOptions {
  /** When the medicine was added. The default is 05:00 on the day of `now`. */
  addedAt?: string;
  now: string;
  medicine?: Partial<MedicineInput>;
  /** The recorded states of the first doses, in chronological order. */
  history?: DoseState[];
  url?: string;
}

/** Renders the app with one medicine and its history. */
export async function renderPlan({ addedAt, now, medicine, history = [], url }: PlanOptions) {
  const services = await createOnboardedServices(addedAt ?? `${now.slice(0, 10)} 05:00`);
  const medicineId = addMedicine(services, buildMedicineInput(medicine));
  await reopenAt(services, now);
  const doses = listAllDoses(services);
  history.forEach((state, index) => {
    const { id, scheduledAt } = doses[index]!;
    updateDose(services.getDatabase(), id, { state, recordedAt: scheduledAt });
  });
  await renderApp(services, url);
  return { services, medicineId };
}
