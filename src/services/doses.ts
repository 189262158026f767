import { isDoseTaken, type Dose, type DoseOutcome, type FinalDoseState } from '@/models/dose';
import type { ScheduleTime } from '@/models/dose-day';
import {
  advanceDose,
  canStillBeTaken,
  createTakenOutcome,
  EDITABLE_DAY_COUNT,
  isDayEditable,
  PENDING_OUTCOME,
  resolveTakenAt,
} from '@/models/dose-state';
import type { LocalTime } from '@/models/local-date';
import { UserError } from '@/models/user-error';
import { findDose, updateDoseProgress } from '@/storage/dose-repository';
import { findMedicine } from '@/storage/medicine-repository';

import { commitWrite } from './changes';
import { advanceSchedule, replanMedicine } from './dose-generation';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

// Each exported function returns the doses as they were before, which `restoreDoses` accepts.

/** A dose that is in the future again follows the plan as it stands now, edits and pauses included. */
function replanUndoneDose(services: Services, dose: Dose, time: ScheduleTime): void {
  if (dose.recordedAt !== null || dose.scheduledAt <= time.now) return;
  advanceSchedule(services, time);
  const medicine = findMedicine(services.getDatabase(), dose.medicineId);
  if (medicine) replanMedicine(services, medicine, time);
}

function changeOutcomes(
  services: Services,
  doseIds: string[],
  createOutcome: (dose: Dose, time: ScheduleTime) => DoseOutcome,
): Dose[] {
  const time = getScheduleTime(services);
  const updateToNow = (dose: Dose): Dose =>
    dose.recordedAt === null ? advanceDose(dose, time) : dose;

  const previousDoses = commitWrite(services, 'schedule', (database) =>
    doseIds.map((doseId) => {
      const storedDose = findDose(database, doseId);
      if (!storedDose) throw new UserError('This dose is no longer in your plan.');
      const dose = updateToNow(storedDose);
      if (!isDayEditable(dose.doseDate, time.today)) {
        throw new UserError(`Only today and the last ${EDITABLE_DAY_COUNT} days can be changed.`);
      }
      const { state, takenAt, recordedAt } = createOutcome(dose, time);
      const changedDose = updateToNow({ ...dose, state, takenAt, recordedAt });
      updateDoseProgress(database, changedDose);
      replanUndoneDose(services, changedDose, time);
      return dose;
    }),
  );
  services.device.runAfterPaint(() => void syncSchedule(services));
  return previousDoses;
}

/**
 * Marks doses as taken now. Once a dose's day is over and it is too late to be taking it, the mark
 * corrects the history and records no time. A dose that is already taken keeps its time.
 */
export function markDose(services: Services, ...doseIds: string[]): Dose[] {
  return changeOutcomes(services, doseIds, (dose, time) => {
    if (isDoseTaken(dose)) return dose;
    return canStillBeTaken(dose, time)
      ? createTakenOutcome(dose, time.now, time.now)
      : { state: 'taken', takenAt: null, recordedAt: time.now };
  });
}

/** Sets a final state without a taken time. */
export function setDoseStates(
  services: Services,
  doseIds: string[],
  state: FinalDoseState,
): Dose[] {
  return changeOutcomes(services, doseIds, (_, { now }) => ({
    state,
    takenAt: null,
    recordedAt: now,
  }));
}

/** Sets the taken time, which decides between taken and late. */
export function setTakenTime(services: Services, doseId: string, takenTime: LocalTime): Dose[] {
  return changeOutcomes(services, [doseId], (dose, time) => {
    const takenAt = resolveTakenAt(dose, takenTime, time);
    if (takenAt > time.now) throw new UserError('That time is still to come. Pick an earlier one.');
    return createTakenOutcome(dose, takenAt, time.now);
  });
}

/** Clears what the user recorded. The dose is pending again, or missed if its day is over. */
export function undoDose(services: Services, doseId: string): Dose[] {
  return changeOutcomes(services, [doseId], () => PENDING_OUTCOME);
}

export function restoreDoses(services: Services, previousDoses: Dose[]): Dose[] {
  const previousById = new Map(previousDoses.map((dose) => [dose.id, dose]));
  return changeOutcomes(
    services,
    [...previousById.keys()],
    (dose) => previousById.get(dose.id) ?? dose,
  );
}
