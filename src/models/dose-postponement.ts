import type { Dose } from './dose';
import { getDoseDate, type ScheduleTime } from './dose-day';
import { excludeSlots, listSlots, type DoseSlot } from './dose-slots';
import { addDaysToDate } from './local-date';
import type { Medicine } from './medicine';

/**
 * An edit that moves a time later leaves today's overdue dose where it is, and its new slot without
 * a dose. Returns that slot by dose id, so that the dose can be reminded of at its new time.
 * `doses` are in chronological order and may include other days and medicines.
 */
export function findPostponedSlots(
  medicine: Medicine,
  doses: Dose[],
  { today, dayBoundaryHour }: ScheduleTime,
): Map<string, DoseSlot> {
  const isToday = ({ plannedDate, plannedTime }: DoseSlot): boolean =>
    getDoseDate(plannedDate, plannedTime, dayBoundaryHour) === today;
  const range = { from: today, to: addDaysToDate(today, 1) };
  const slots = listSlots(medicine, range, dayBoundaryHour).filter(isToday);
  const todaysDoses = doses.filter((dose) => dose.medicineId === medicine.id && isToday(dose));

  const vacantSlots = excludeSlots(slots, todaysDoses);
  const slotsByDoseId = new Map<string, DoseSlot>();
  for (const dose of excludeSlots(todaysDoses, slots).reverse()) {
    const slot = vacantSlots.pop();
    if (slot && dose.state === 'pending' && slot.scheduledAt > dose.scheduledAt) {
      slotsByDoseId.set(dose.id, slot);
    }
  }
  return slotsByDoseId;
}
