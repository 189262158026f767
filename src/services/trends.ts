import { calculateAdherence } from '@/models/adherence';
import { getPeriodRange, type TrendPeriod, type Trends } from '@/models/trends';
import {
  findFirstDoseDate,
  hasFinalDose,
  listDayCounts,
  listMedicineCounts,
} from '@/storage/adherence-repository';
import { listMedicines } from '@/storage/medicine-repository';

import type { Services } from './services';

/** Returns null until some dose, in any period, is no longer pending. */
export function loadTrends(services: Services, period: TrendPeriod): Trends | null {
  const database = services.getDatabase();
  const firstDate = findFirstDoseDate(database);
  if (firstDate === null || !hasFinalDose(database)) return null;

  const range = getPeriodRange(period);
  const medicineCounts = listMedicineCounts(database, range);
  const medicines = listMedicines(database).flatMap((medicine) => {
    const counts = medicineCounts.find(({ medicineId }) => medicineId === medicine.id);
    return counts && calculateAdherence(counts).finalCount > 0 ? [{ medicine, counts }] : [];
  });
  return { period, firstDate, days: listDayCounts(database, range), medicines };
}
