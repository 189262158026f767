import type { Dose } from './dose';
import { getDoseDate, type ScheduleTime } from './dose-day';
import { excludeSlots, listOpenDaySlots, type DoseSlot } from './dose-slots';
import { groupBy } from './group-by';
import { isMedicineActive, type Medicine } from './medicine';

export interface Replan {
  /** Slots that need a new dose. */
  addedSlots: DoseSlot[];
  /** Future pending doses that stay, with their ids and snoozes. */
  keptDoses: Dose[];
  /** Future pending doses that the plan no longer calls for. */
  removedDoses: Dose[];
}

function takeLatest<Item>(items: Item[], count: number): Item[] {
  return count > 0 ? items.slice(-count) : [];
}

/**
 * Fits one day's doses to its slots. Doses that are due or recorded stay and count toward the
 * day's total, so a change of times neither doubles a dose nor drops one.
 */
function replanDay(slots: DoseSlot[], doses: Dose[], now: number): Replan {
  const futureDoses = doses.filter((dose) => dose.state === 'pending' && dose.scheduledAt > now);
  const retainedDoses = excludeSlots(doses, futureDoses);
  const freeSlots = excludeSlots(slots, retainedDoses).filter((slot) => slot.scheduledAt > now);

  // A skipped dose never displaces one whose time the edit left unchanged.
  const unchangedCount = futureDoses.length - excludeSlots(futureDoses, slots).length;
  const unskippedCount = retainedDoses.filter((dose) => dose.state !== 'skipped').length;
  const remainingCount = Math.max(
    slots.length - retainedDoses.length,
    Math.min(slots.length - unskippedCount, unchangedCount),
  );
  const chosenSlots = takeLatest(freeSlots, remainingCount);
  const displacedDoses = excludeSlots(futureDoses, chosenSlots);
  const fallbackDoses = takeLatest(displacedDoses, remainingCount - chosenSlots.length);
  const removedDoses = excludeSlots(displacedDoses, fallbackDoses);

  return {
    addedSlots: excludeSlots(chosenSlots, futureDoses),
    keptDoses: excludeSlots(futureDoses, removedDoses),
    removedDoses,
  };
}

/**
 * Returns the changes that fit a medicine's doses to its edited, paused, resumed or deleted plan.
 * `doses` are its doses planned for today or later, in chronological order.
 */
export function replanDoses(medicine: Medicine, doses: Dose[], time: ScheduleTime): Replan {
  const slots = isMedicineActive(medicine) ? listOpenDaySlots(medicine, time) : [];
  const slotsByDay = groupBy(slots, (slot) => slot.doseDate);
  // A stored doseDate can predate a boundary change; the day's total uses the current boundary.
  const dosesByDay = groupBy(doses, (dose) =>
    getDoseDate(dose.plannedDate, dose.plannedTime, time.dayBoundaryHour),
  );
  const dayReplans = [...new Set([...slotsByDay.keys(), ...dosesByDay.keys()])].map((date) =>
    replanDay(slotsByDay.get(date) ?? [], dosesByDay.get(date) ?? [], time.now),
  );
  return {
    addedSlots: dayReplans.flatMap((replan) => replan.addedSlots),
    keptDoses: dayReplans.flatMap((replan) => replan.keptDoses),
    removedDoses: dayReplans.flatMap((replan) => replan.removedDoses),
  };
}
