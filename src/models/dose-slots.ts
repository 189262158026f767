import type { Dose } from './dose';
import { getDoseDate, type ScheduleTime } from './dose-day';
import { PENDING_OUTCOME } from './dose-state';
import {
  addDaysToDate,
  getWeekday,
  listDates,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './local-date';
import type { Medicine, MedicineInput } from './medicine';

const GENERATED_DAY_COUNT = 14;

/** A date and time at which a medicine's plan calls for a dose. */
export type DoseSlot = Pick<Dose, 'plannedDate' | 'plannedTime' | 'doseDate' | 'scheduledAt'>;

function isSameSlot(first: DoseSlot, second: DoseSlot): boolean {
  return first.plannedDate === second.plannedDate && first.plannedTime === second.plannedTime;
}

export function excludeSlots<Slot extends DoseSlot>(slots: Slot[], excluded: DoseSlot[]): Slot[] {
  return slots.filter((slot) => !excluded.some((other) => isSameSlot(slot, other)));
}

/** Returns the last calendar date for which doses are generated in advance. */
export function getGenerationHorizon({ now }: ScheduleTime): LocalDate {
  return addDaysToDate(toLocalDate(now), GENERATED_DAY_COUNT);
}

/** Returns the slots of the calendar dates in `range`, in chronological order. */
export function listSlots(
  medicine: MedicineInput,
  range: DateRange,
  dayBoundaryHour: number,
): DoseSlot[] {
  const from = range.from > medicine.startDate ? range.from : medicine.startDate;
  const to = medicine.endDate !== null && medicine.endDate < range.to ? medicine.endDate : range.to;
  return listDates({ from, to })
    .filter((date) => medicine.weekdays.includes(getWeekday(date)))
    .flatMap((plannedDate) =>
      medicine.times.map((plannedTime) => ({
        plannedDate,
        plannedTime,
        doseDate: getDoseDate(plannedDate, plannedTime, dayBoundaryHour),
        scheduledAt: toInstant(plannedDate, plannedTime),
      })),
    );
}

/** Returns the slots from the start of the current dose day to `medicine.lastGeneratedDate`. */
export function listOpenDaySlots(medicine: Medicine, time: ScheduleTime): DoseSlot[] {
  const range = { from: time.today, to: medicine.lastGeneratedDate };
  return listSlots(medicine, range, time.dayBoundaryHour).filter(
    (slot) => slot.doseDate >= time.today,
  );
}

export function getMedicineSnapshot(
  medicine: Medicine,
): Pick<Dose, 'medicineName' | 'doseAmount' | 'doseUnit'> {
  const { name, doseAmount, doseUnit } = medicine;
  return { medicineName: name, doseAmount, doseUnit };
}

export function createDose(id: string, medicine: Medicine, slot: DoseSlot): Dose {
  return {
    id,
    medicineId: medicine.id,
    ...slot,
    ...PENDING_OUTCOME,
    ...getMedicineSnapshot(medicine),
    snoozedUntil: null,
    notificationIds: [],
  };
}
