import type { Dose } from './dose';
import type { ScheduleTime } from './dose-day';
import { replanDoses } from './dose-replan';
import { formatUpcomingTime } from './dose-timing';
import type { Formatter } from './formatter';
import type { Medicine, MedicineInput } from './medicine';

export interface MedicineWithDoses {
  medicine: Medicine;
  /** Its doses from today on. */
  doses: Dose[];
}

/** Tells the user when saving `input` would take effect. */
export function describeEditEffect(
  { medicine, doses }: MedicineWithDoses,
  input: MedicineInput,
  time: ScheduleTime,
  formatter: Formatter,
): string {
  if (medicine.paused) return 'Changes apply when you resume this medicine.';

  const { addedSlots, keptDoses } = replanDoses({ ...medicine, ...input }, doses, time);
  const nextDoseAt = Math.min(...[...addedSlots, ...keptDoses].map((slot) => slot.scheduledAt));
  if (nextDoseAt === Infinity) return 'With these changes, no dose is due in the next two weeks.';

  const describeTime = (instant: number): string =>
    formatUpcomingTime(instant, time.now, formatter);
  const firstNewAt = addedSlots[0]?.scheduledAt ?? nextDoseAt;
  return [
    `Changes apply from the next dose, ${describeTime(nextDoseAt)}.`,
    firstNewAt > nextDoseAt && `The first dose on the new schedule is ${describeTime(firstNewAt)}.`,
    'Earlier doses stay as they are.',
  ]
    .filter(Boolean)
    .join(' ');
}
