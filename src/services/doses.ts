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
import { findDose, updateDose } from '@/storage/dose-repository';

import type { Services } from './services';
import { commitScheduleWrite } from './sync-schedule';

// Each exported function returns the doses as they were before, which `restoreDoses` accepts.

function changeOutcomes(
  services: Services,
  doseIds: string[],
  createOutcome: (dose: Dose, time: ScheduleTime) => DoseOutcome,
): Dose[] {
  return commitScheduleWrite(services, (database, time) =>
    doseIds.map((doseId) => {
      const dose = findDose(database, doseId);
      if (!dose) throw new UserError('This dose is no longer in your plan.');
      if (!isDayEditable(dose.doseDate, time.today)) {
        throw new UserError(`Only today and the last ${EDITABLE_DAY_COUNT} days can be changed.`);
      }
      const { state, takenAt, recordedAt } = createOutcome(dose, time);
      const changedDose = { ...dose, state, takenAt, recordedAt };
      updateDose(
        database,
        doseId,
        recordedAt === null ? advanceDose(changedDose, time) : changedDose,
      );
      return dose;
    }),
  );
}

/**
 * Marks a dose as taken now. Once its day is over and it is too late to be taking it, the mark
 * corrects the history and records no time. A dose that is already taken keeps its time.
 */
export function markDose(services: Services, doseId: string): Dose[] {
  return changeOutcomes(services, [doseId], (dose, time) => {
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
  return changeOutcomes(services, [doseId], (dose, { now, dayBoundaryHour }) => {
    const takenAt = resolveTakenAt(dose, takenTime, dayBoundaryHour);
    if (takenAt > now) throw new UserError('That time is still to come. Pick an earlier one.');
    return createTakenOutcome(dose, takenAt, now);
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
