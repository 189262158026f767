import { calculateAdherence } from '@/models/adherence';
import { addDaysToDate, type DateRange, type LocalDate } from '@/models/local-date';
import type { Medicine } from '@/models/medicine';
import {
  createMedicineHistory,
  isMedicinePlannedIn,
  type MedicineRecords,
} from '@/models/medicine-history';
import type { MedicineAdherence, ReportMedicine } from '@/models/report-data';
import type { ReportOptions } from '@/models/report-options';
import { SCHEDULE_CONTEXT_DAY_COUNT } from '@/models/schedule-history';
import { findLongestUntakenRun } from '@/models/untaken-run';
import { listMedicineCounts } from '@/storage/adherence-repository';
import type { Database } from '@/storage/database';
import {
  findLastDose,
  listPauses,
  listPlannedDays,
  listSnapshotDoses,
  listUntakenDoses,
} from '@/storage/dose-history-repository';
import { listMedicines } from '@/storage/medicine-repository';

type CountedMedicine = { medicine: Medicine } & Pick<MedicineAdherence, 'counts'>;

/** Returns each medicine that has doses in `range` or was part of the plan then, oldest first. */
export function listMedicinesInRange(database: Database, range: DateRange): CountedMedicine[] {
  const countsById = new Map(
    listMedicineCounts(database, range).map((counts) => [counts.medicineId, counts]),
  );
  return listMedicines(database).flatMap((medicine) => {
    const counts = countsById.get(medicine.id);
    if (!counts) return [];
    const hasDoses = calculateAdherence(counts).finalCount + counts.pending > 0;
    return hasDoses || isMedicinePlannedIn(medicine, range) ? [{ medicine, counts }] : [];
  });
}

function loadMedicineRecords(
  database: Database,
  medicine: Medicine,
  range: DateRange,
): MedicineRecords {
  const baselineDose = findLastDose(database, medicine.id, addDaysToDate(range.from, -1));
  const snapshotDoses = listSnapshotDoses(database, medicine.id, range);
  // A medicine that was paused throughout the range has the schedule of its last dose before it.
  const from = snapshotDoses.length === 0 && baselineDose ? baselineDose.doseDate : range.from;
  return {
    medicine,
    pauses: listPauses(database, medicine.id),
    baselineDose,
    snapshotDoses,
    plannedDays: listPlannedDays(database, medicine.id, {
      from: addDaysToDate(from, -SCHEDULE_CONTEXT_DAY_COUNT),
      to: addDaysToDate(range.to, SCHEDULE_CONTEXT_DAY_COUNT),
    }),
  };
}

export function gatherMedicines(
  database: Database,
  { range, sections }: ReportOptions,
  today: LocalDate,
): ReportMedicine[] {
  return listMedicinesInRange(database, range).map(({ medicine, counts }) => ({
    ...createMedicineHistory(loadMedicineRecords(database, medicine, range), range, today),
    adherence: sections.includes('adherence')
      ? {
          counts,
          longestUntakenRun: findLongestUntakenRun(listUntakenDoses(database, medicine.id, range)),
        }
      : null,
  }));
}
